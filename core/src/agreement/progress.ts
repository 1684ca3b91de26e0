import type { Instant } from '../time';
import type { Agreement, AgreementState, Phase, RosterEntry, SignatureSummary, Status } from './model';

/** A deadline takes effect at its instant, whether or not that has been logged yet. */
export function statusOf(
  { status, expiresAt }: Pick<Agreement, 'status' | 'expiresAt'>,
  now: Instant,
): Status {
  return status === 'pending' && expiresAt !== null && expiresAt <= now ? 'expired' : status;
}

export function phaseOf(
  agreement: Pick<Agreement, 'status' | 'expiresAt' | 'firstSentAt'>,
  now: Instant,
): Phase {
  return agreement.status === 'draft' && agreement.firstSentAt ? 'revising' : statusOf(agreement, now);
}

export function closedAt(agreement: Agreement, now: Instant): Instant | null {
  return statusOf(agreement, now) === 'expired' ? agreement.expiresAt : agreement.closedAt;
}

export function sealedRoster({ version }: AgreementState): RosterEntry[] {
  return version?.roster ?? [];
}

/** A signature counts only while it stands, and only for the hash that it signed. */
export function findCurrentSignature<T extends SignatureSummary>(
  { signatures, version }: Pick<AgreementState, 'version'> & { signatures: T[] },
  participantId: string,
): T | undefined {
  return signatures.find(
    (signature) =>
      signature.participantId === participantId &&
      !signature.voidedAt &&
      signature.versionSha256 === version?.sha256,
  );
}

export function listUnsignedParties(state: AgreementState): RosterEntry[] {
  return sealedRoster(state).filter(({ id }) => !findCurrentSignature(state, id));
}

/** Those of the earliest step that is not finished. With order off, that is everyone left. */
export function listPartiesInTurn(state: AgreementState): RosterEntry[] {
  const left = listUnsignedParties(state);
  const step = Math.min(...left.map(({ order }) => order ?? 0));
  return left.filter(({ order }) => (order ?? 0) === step);
}
