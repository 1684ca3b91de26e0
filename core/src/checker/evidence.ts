import type { AgreementEvent } from '../agreement/events';
import type { Assertion, ChainHead, RosterCommitment, Signature, Status } from '../agreement/model';
import type { Statement, VersionContent } from '../evidence/hashes';
import type { Instant } from '../time';

// Evidence, format 1: what the checker reads, from the database or from a package. See docs/evidence-format.md.

export const EVIDENCE_FORMAT = 1;

/** A personal value with the salt of its commitment. Null once erased; left out where it is withheld. */
export type Opening = { value: string; salt: string } | null;

export interface RosterEvidence {
  versionNumber: number;
  sha256: string | null;
  entries: RosterCommitment[];
  /** By participant id. */
  names?: Record<string, Opening>;
}

interface AgreementEvidence {
  format: number;
  id: string;
  verificationCode: string;
  /** The status at `asOf`. */
  status: Status;
  asOf: Instant;
  expiresAt: Instant | null;
  rosters: RosterEvidence[];
  /** The seal is a DER signature in base64. */
  head: ChainHead & { seal: string };
}

type VersionEvidence = { number: number; sha256: string } | (VersionContent & { sha256: string });

export interface SignatureEvidence
  extends
    Pick<Signature, 'id' | 'versionNumber' | 'signedAt' | 'voidedAt' | 'consent' | 'factors' | 'skips'>,
    Pick<Signature, 'surface' | 'channel' | 'ipHash' | 'imageSha256' | 'assertion'> {
  statement: Statement;
  declaredName?: Opening;
  contact?: Opening;
  userAgent?: Opening;
}

export interface Evidence {
  agreement: AgreementEvidence;
  events: AgreementEvent[];
  versions: VersionEvidence[];
  signatures: SignatureEvidence[];
  /** The hash of a drawing as it is found now, or null if there is none. */
  drawingSha256(signatureId: string): string | null;
}

export interface CheckTools {
  sha256(data: string | Uint8Array): string;
  verifySeal(text: string, seal: string): boolean;
  verifyAssertion(assertion: Assertion, statementSha256: string): Promise<boolean>;
}
