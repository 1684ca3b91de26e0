import type { AgreementSnapshot } from '../agreement/guards';
import type { SignatureSummary } from '../agreement/model';
import { findCurrentSignature, statusOf } from '../agreement/progress';
import type { Receipt, SignatureDetails } from '../api/views';

export function pickSignatureDetails(signature: SignatureSummary): SignatureDetails {
  const { participantId, role, versionNumber, versionSha256, factors, skips, signedAt } = signature;
  return { participantId, role, versionNumber, versionSha256, factors, skips, signedAt };
}

export function buildReceipt(
  { state: { agreement }, now }: AgreementSnapshot,
  signature: SignatureSummary,
): Receipt {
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
export function findReceipt(snapshot: AgreementSnapshot, participantId: string): Receipt | null {
  const signature = findCurrentSignature(snapshot.state, participantId);
  return signature ? buildReceipt(snapshot, signature) : null;
}
