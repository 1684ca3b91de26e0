import { createPrivateKey, sign, verify, X509Certificate, type KeyObject } from 'node:crypto';
import type { Agreement } from '@handfast/core/agreement/model';
import { headJson } from '@handfast/core/evidence/hashes';
import { sha256 } from '../secrets';
import type { Settings } from '../settings';

export interface SealCertificate {
  /** Lower-case hex SHA-256 of the certificate's DER. */
  fingerprint: string;
  pem: string;
  publicKey: KeyObject;
}

export interface HeadSeal {
  sealSignature: string;
  sealFingerprint: string;
}

type Head = Pick<Agreement, 'id' | 'headSeq' | 'headHash'>;

export interface Seal {
  certificate: SealCertificate;
  /** The current certificate and the earlier ones, by fingerprint. */
  trusted: ReadonlyMap<string, SealCertificate>;
  /** ECDSA P-256 with SHA-256, in DER. */
  sign(data: string | Uint8Array): Buffer;
  sealHead(head: Head): HeadSeal;
  holds(head: Head, seal: HeadSeal): boolean;
}

function readCertificate(pem: string): SealCertificate {
  const { raw, publicKey } = new X509Certificate(pem);
  return { fingerprint: sha256(raw), pem, publicKey };
}

function headBytes({ id, headSeq, headHash }: Head): Buffer {
  return Buffer.from(headJson(id, { seq: headSeq, hash: headHash }));
}

export function createSeal({ keyPem, certificatePem, oldCertificatePems }: Settings['seal']): Seal {
  const key = createPrivateKey(keyPem);
  const certificate = readCertificate(certificatePem);
  const trusted = new Map(
    [certificate, ...oldCertificatePems.map(readCertificate)].map((one) => [one.fingerprint, one]),
  );
  const signData: Seal['sign'] = (data) => sign('sha256', Buffer.from(data), key);
  return {
    certificate,
    trusted,
    sign: signData,
    sealHead: (head) => ({
      sealSignature: signData(headBytes(head)).toString('base64'),
      sealFingerprint: certificate.fingerprint,
    }),
    holds(head, { sealSignature, sealFingerprint }) {
      const sealer = trusted.get(sealFingerprint);
      return (
        sealer !== undefined &&
        verify('sha256', headBytes(head), sealer.publicKey, Buffer.from(sealSignature, 'base64'))
      );
    },
  };
}
