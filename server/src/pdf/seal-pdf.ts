import { createPrivateKey, sign, X509Certificate } from 'node:crypto';
import type { Instant } from '@handfast/core/time';
import { PDF, type Signer } from '@libpdf/core';
import type { SealKey } from './content';

/** Room in the file for the signature's own structure, beside the certificate. */
const SIGNATURE_BYTES = 2_048;

export function createSigner({ keyPem, certificatePem }: SealKey): Signer {
  const key = createPrivateKey(keyPem);
  return {
    certificate: new Uint8Array(new X509Certificate(certificatePem).raw),
    keyType: 'EC',
    signatureAlgorithm: 'ECDSA',
    sign: async (data) => new Uint8Array(sign('sha256', data, key)),
  };
}

/** Adds a PAdES B-B seal over the whole file. */
export async function sealPdf(unsealed: Uint8Array, signer: Signer, at: Instant): Promise<Uint8Array> {
  const pdf = await PDF.load(unsealed);
  const { bytes } = await pdf.sign({
    signer,
    level: 'B-B',
    fieldName: 'Handfast',
    signingTime: new Date(at),
    estimatedSize: signer.certificate.length + SIGNATURE_BYTES,
  });
  return bytes;
}
