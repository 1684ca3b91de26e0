import type { ErasedPart } from '../agreement/events';
import { computeCommitment, type Sha256 } from '../evidence/hashes';
import { hasExpectedFields, createFaultUnless, findUnmatchedKeyFaults, type Fault } from './faults';
import { verifyCommitment, wasErased, type ReplayedState } from './replay';
import { toCommitmentOpening, type StoredRecord } from './record';

/** Compares the participant rows, which no package contains, with the state that `replayed` derives. */
export function checkParticipants(
  { participants }: StoredRecord,
  replayed: ReplayedState,
  sha256: Sha256,
): Fault[] {
  const ids = participants.map(({ id }) => id);
  // Someone who was removed before any invitation leaves no row.
  const expectedIds = [...replayed.participants].flatMap(([id, { removedAt, inviteState }]) =>
    removedAt && inviteState === 'not_sent' && !ids.includes(id) ? [] : id,
  );
  const altered = participants.flatMap((row) => {
    const expected = replayed.participants.get(row.id);
    if (!expected) return [];
    const { role, order, channel, removedAt } = expected;
    const getExemptions = (part: ErasedPart): { erased: boolean } => ({
      erased: wasErased(replayed, row.id, part),
    });
    const notes = row.declineNotes.map(({ text, salt }) => computeCommitment(sha256, text, salt));
    const isIntact =
      hasExpectedFields(row, { role, order, channel, removedAt }) &&
      (row.inviteState === expected.inviteState ||
        (row.inviteState === 'declined' && replayed.erased.has(row.id))) &&
      verifyCommitment(
        sha256,
        toCommitmentOpening(row.name, row.nameSalt),
        expected.nameCommitment,
        getExemptions('name'),
      ) &&
      verifyCommitment(
        sha256,
        toCommitmentOpening(row.contact, row.contactSalt),
        expected.contactCommitment,
        getExemptions('contact'),
      ) &&
      (hasExpectedFields(expected, { noteCommitments: notes }) ||
        (notes.length === 0 && getExemptions('notes').erased));
    return createFaultUnless(isIntact, 'participant_altered', row.id);
  });
  return [...findUnmatchedKeyFaults(ids, expectedIds, 'participant_altered'), ...altered];
}
