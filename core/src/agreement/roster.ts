import type { ErrorCode } from '../errors';
import { hashRoster } from '../evidence/hashes';
import type { Change } from './change';
import type { AgreementState, Participant, RosterEntry, SigningRole } from './model';
import { sealedRoster } from './progress';

export function listCurrentParticipants({ participants }: AgreementState): Participant[] {
  return participants.filter((row) => !row.removedAt).sort((a, b) => a.addedSeq - b.addedSeq);
}

/** The signers and witnesses as the owner has them now, by signing order and then as added. */
export function draftRoster(state: AgreementState): (Participant & { role: SigningRole })[] {
  return listCurrentParticipants(state)
    .filter((row): row is Participant & { role: SigningRole } => row.role !== 'viewer')
    .sort((a, b) => (a.order ?? 0) - (b.order ?? 0));
}

export function rosterChanged(state: AgreementState): boolean {
  const terms = (roster: (Participant | RosterEntry)[]): string =>
    JSON.stringify(roster.map(({ id, name, role, order }) => [id, name, role, order]));
  return terms(draftRoster(state)) !== terms(sealedRoster(state));
}

/** Returns the error code that prevents sending the draft roster, or null. */
export function findRosterError(
  state: AgreementState,
): Extract<ErrorCode, 'participant_erased' | 'no_signer' | 'order_incomplete'> | null {
  const roster = draftRoster(state);
  if (roster.some(({ erasedAt }) => erasedAt)) return 'participant_erased';
  if (!roster.some(({ role }) => role === 'signer')) return 'no_signer';
  return new Set(roster.map(({ order }) => order === null)).size > 1 ? 'order_incomplete' : null;
}

export function sealRoster(change: Change): { roster: RosterEntry[]; rosterSha256: string } {
  const roster = draftRoster(change.state).map(({ id, role, order, name, nameSalt }) => ({
    id,
    role,
    order,
    name,
    nameSalt,
    nameCommitment: change.computeCommitment(name, nameSalt),
  }));
  return { roster, rosterSha256: hashRoster(change.context.sha256, roster) };
}
