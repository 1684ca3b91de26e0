import { createPrivateKey, sign, X509Certificate } from 'node:crypto';
import type { Agreement } from '@handfast/core/agreement/model';
import type { Certificate } from '@handfast/core/checker/check-package';
import { headJson } from '@handfast/core/evidence/hashes';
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
  trusted: ReadonlyMap<string, Certificate>;
  /** ECDSA P-256 with SHA-256, in DER. */
  sign(data: string): Buffer;
  sealHead(head: Head): HeadSeal;
  holds(head: Head, seal: HeadSeal): boolean;
}

function headText({ id, headSeq, headHash }: Head): string {
  return headJson(id, { seq: headSeq, hash: headHash });
}

export function createSeal({ keyPem, certificatePem, oldCertificatePems }: Settings['seal']): Seal {
  const key = createPrivateKey(keyPem);
  // Written anew, since it goes into every package and the operator's file may hold the key as well.
  const pem = new X509Certificate(certificatePem).toString();
  const certificate = { ...readCertificate(pem), pem };
  const trusted = new Map(
    [certificate, ...oldCertificatePems.map(readCertificate)].map((one) => [one.fingerprint, one]),
  );
  const signData: Seal['sign'] = (data) => sign('sha256', Buffer.from(data), key);
  return {
    certificate,
    trusted,
    sign: signData,
    sealHead: (head) => ({
      sealSignature: signData(headText(head)).toString('base64'),
      sealFingerprint: certificate.fingerprint,
    }),
    holds: (head, { sealSignature, sealFingerprint }) =>
      trusted.get(sealFingerprint)?.signed(headText(head), sealSignature) ?? false,
  };
}
