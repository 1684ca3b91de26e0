import { KeyObject } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY } from '@handfast/core/time';
import { X509CertificateGenerator } from '@peculiar/x509';

export interface SealFiles {
  SEAL_KEY_FILE: string;
  SEAL_CERT_FILE: string;
}

const YEAR = 365 * DAY;

/** Makes a key and its self-signed certificate in the directory, unless they are there already. */
export async function ensureSealKey(directory: string): Promise<SealFiles> {
  const files = {
    SEAL_KEY_FILE: join(directory, 'seal-key.pem'),
    SEAL_CERT_FILE: join(directory, 'seal-cert.pem'),
  };
  if (existsSync(files.SEAL_CERT_FILE)) return files;
  const signingAlgorithm = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
  const keys = await crypto.subtle.generateKey(signingAlgorithm, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.createSelfSigned({
    name: 'CN=Handfast development seal',
    keys,
    signingAlgorithm,
    notBefore: new Date(Date.now() - YEAR),
    notAfter: new Date(Date.now() + 10 * YEAR),
  });
  await mkdir(directory, { recursive: true });
  await writeFile(
    files.SEAL_KEY_FILE,
    KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' }),
    { mode: 0o600 },
  );
  await writeFile(files.SEAL_CERT_FILE, certificate.toString('pem'));
  return files;
}
