import type { Moment } from '../agreement/guards';
import type { SignatureMark } from '../agreement/model';
import { countingSignature, statusOf } from '../agreement/progress';
import type { Receipt } from '../api/views';

export function receiptFor({ state: { agreement }, now }: Moment, signature: SignatureMark): Receipt {
  const { participantId, role, versionNumber, versionSha256, factors, skips, signedAt, sealFingerprint } =
    signature;
  return {
    signatureId: signature.id,
    agreementId: agreement.id,
    participantId,
    title: agreement.title,
    role,
    versionNumber,
    versionSha256,
    factors,
    skips,
    signedAt,
    verificationCode: agreement.verificationCode,
    chainHead: { seq: signature.headSeq, hash: signature.headHash },
    sealFingerprint,
    status: statusOf(agreement, now),
  };
}

/** Null unless the person has a signature that counts. */
export function receiptOf(moment: Moment, participantId: string): Receipt | null {
  const signature = countingSignature(moment.state, participantId);
  return signature ? receiptFor(moment, signature) : null;
}
