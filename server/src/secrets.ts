import { createHmac, hash, randomBytes } from 'node:crypto';
import type { Settings } from './settings';

export function sha256(data: string | Uint8Array): string {
  return hash('sha256', data);
}

/** For values too easy to guess to be stored as a plain hash: codes, contacts and network addresses. */
export function hmac({ secret }: Settings, ...parts: (string | null)[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex');
}

/** 32 random bytes for the holder, and the hash that is all we keep. */
export function mintToken(prefix = ''): { token: string; tokenHash: string } {
  const token = prefix + randomBytes(32).toString('base64url');
  return { token, tokenHash: sha256(token) };
}
