import { CryptoDigestAlgorithm, digest, digestStringAsync, randomUUID } from 'expo-crypto';

/** Hashes are lower-case hex. */
export const crypto = {
  randomId: (): string => randomUUID(),
  sha256: (text: string): Promise<string> => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  async sha256OfBytes(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
