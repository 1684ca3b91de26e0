import type { AgreementEvent } from '../agreement/events';
import type { Agreement, Participant, Signature, Version } from '../agreement/model';
import { statusOf } from '../agreement/progress';
import { rosterCommitments, buildSigningStatement, type Sha256 } from '../evidence/hashes';
import type { Instant } from '../time';
import {
  EVIDENCE_FORMAT,
  type Evidence,
  type Opening,
  type RosterEvidence,
  type SignatureEvidence,
} from './evidence';

/** All that is stored of one agreement, read at one instant. Lists are oldest first. */
export interface StoredRecord {
  agreement: Agreement;
  /** The seal on the chain's head, in base64, and the fingerprint of its certificate. */
  seal: { signature: string; fingerprint: string };
  versions: Version[];
  participants: Participant[];
  signatures: Signature[];
  events: AgreementEvent[];
  drawingSha256: Evidence['drawingSha256'];
}

export function toCommitmentOpening(value: string | null, salt: string | null): Opening {
  return value === null && salt === null ? null : { value: value ?? '', salt: salt ?? '' };
}

function rosterEvidence({ number, roster, rosterSha256 }: Version): RosterEvidence[] {
  if (!roster) return [];
  const names = Object.fromEntries(
    roster.map(({ id, name, nameSalt }) => [id, toCommitmentOpening(name, nameSalt)]),
  );
  return [{ versionNumber: number, sha256: rosterSha256, entries: rosterCommitments(roster), names }];
}

function signatureEvidence(sha256: Sha256, signature: Signature): SignatureEvidence {
  const { id, versionNumber, signedAt, voidedAt, consent, factors, skips } = signature;
  const { surface, channel, ipHash, imageSha256, assertion } = signature;
  return {
    ...{
      id,
      versionNumber,
      signedAt,
      voidedAt,
      statement: buildSigningStatement(sha256, signature),
      consent,
    },
    ...{ factors, skips, surface, channel, ipHash, imageSha256, assertion },
    declaredName: toCommitmentOpening(signature.declaredName, signature.declaredNameSalt),
    contact: toCommitmentOpening(signature.contact, signature.contactSalt),
    userAgent: toCommitmentOpening(signature.userAgent, signature.userAgentSalt),
  };
}

/** The record in the evidence format, with nothing withheld. */
export function buildEvidence(sha256: Sha256, record: StoredRecord, asOf: Instant): Evidence {
  const { id, verificationCode, expiresAt, headSeq, headHash } = record.agreement;
  return {
    agreement: {
      format: EVIDENCE_FORMAT,
      id,
      verificationCode,
      status: statusOf(record.agreement, asOf),
      asOf,
      expiresAt,
      rosters: record.versions.flatMap(rosterEvidence),
      head: { seq: headSeq, hash: headHash, seal: record.seal.signature },
    },
    events: record.events,
    versions: record.versions.map(({ agreementId, number, title, body, sha256 }) => ({
      agreementId,
      number,
      title,
      body,
      sha256,
    })),
    signatures: record.signatures.map((signature) => signatureEvidence(sha256, signature)),
    drawingSha256: record.drawingSha256,
  };
}
