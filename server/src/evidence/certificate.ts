import { verify, X509Certificate } from 'node:crypto';
import type { Certificate } from '@handfast/core/checker/check-package';
import { sha256 } from '../secrets';

export function readCertificate(pem: string): Certificate {
  const { raw, publicKey } = new X509Certificate(pem);
  return {
    fingerprint: sha256(raw),
    verifySignature: (data, signature) =>
      verify(
        'sha256',
        Buffer.from(data),
        publicKey,
        typeof signature === 'string' ? Buffer.from(signature, 'base64') : signature,
      ),
  };
}
