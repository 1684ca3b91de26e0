import { createPrivateKey, sign, X509Certificate } from 'node:crypto';
import type { Agreement } from '@handfast/core/agreement/model';
import type { Certificate } from '@handfast/core/checker/check-package';
import { serializeChainHead } from '@handfast/core/evidence/hashes';
import type { Settings } from '../settings';
import { readCertificate } from './certificate';

export interface HeadSeal {
  sealSignature: string;
  sealFingerprint: string;
}

type Head = Pick<Agreement, 'id' | 'headSeq' | 'headHash'>;

export interface Seal {
  certificate: Certificate & { pem: string };
  /** The current certificate and the earlier ones, by fingerprint. */
  trustedCertificates: ReadonlyMap<string, Certificate>;
  /** ECDSA P-256 with SHA-256, in DER. */
  sign(data: string): Buffer;
  /** False if no trusted certificate has `fingerprint`. `signature` is DER in base64. */
  verifySignature(fingerprint: string, data: string, signature: string): boolean;
  sealHead(head: Head): HeadSeal;
  verifyHead(head: Head, seal: HeadSeal): boolean;
}

function serializeHead({ id, headSeq, headHash }: Head): string {
  return serializeChainHead(id, { seq: headSeq, hash: headHash });
}

export function createSeal({ keyPem, certificatePem, oldCertificatePems }: Settings['seal']): Seal {
  const key = createPrivateKey(keyPem);
  // Re-encoded, because it goes into every package and `certificatePem` may also contain the private key.
  const pem = new X509Certificate(certificatePem).toString();
  const certificate = { ...readCertificate(pem), pem };
  const trustedCertificates = new Map(
    [certificate, ...oldCertificatePems.map(readCertificate)].map((entry) => [entry.fingerprint, entry]),
  );
  const signData: Seal['sign'] = (data) => sign('sha256', Buffer.from(data), key);
  const verifySignature: Seal['verifySignature'] = (fingerprint, data, signature) =>
    trustedCertificates.get(fingerprint)?.verifySignature(data, signature) ?? false;
  return {
    certificate,
    trustedCertificates,
    sign: signData,
    verifySignature,
    sealHead: (head) => ({
      sealSignature: signData(serializeHead(head)).toString('base64'),
      sealFingerprint: certificate.fingerprint,
    }),
    verifyHead: (head, { sealSignature, sealFingerprint }) =>
      verifySignature(sealFingerprint, serializeHead(head), sealSignature),
  };
}
