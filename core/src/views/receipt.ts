import type { Moment } from '../agreement/guards';
import type { SignatureMark } from '../agreement/model';
import { countingSignature, statusOf } from '../agreement/progress';
import type { Receipt, SignatureDetails } from '../api/views';

export function pickSignatureDetails(signature: SignatureMark): SignatureDetails {
  const { participantId, role, versionNumber, versionSha256, factors, skips, signedAt } = signature;
  return { participantId, role, versionNumber, versionSha256, factors, skips, signedAt };
}

export function receiptFor({ state: { agreement }, now }: Moment, signature: SignatureMark): Receipt {
  return {
    ...pickSignatureDetails(signature),
    signatureId: signature.id,
    agreementId: agreement.id,
    title: agreement.title,
    verificationCode: agreement.verificationCode,
    chainHead: { seq: signature.headSeq, hash: signature.headHash },
    sealFingerprint: signature.sealFingerprint,
    status: statusOf(agreement, now),
  };
}

/** Null unless the person has a signature that counts. */
export function receiptOf(moment: Moment, participantId: string): Receipt | null {
  const signature = countingSignature(moment.state, participantId);
  return signature ? receiptFor(moment, signature) : null;
}
