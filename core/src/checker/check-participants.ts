import type { ErasedPart } from '../agreement/events';
import { commitTo, type Sha256 } from '../evidence/hashes';
import { agrees, unless, unmatched, type Fault } from './faults';
import { opens, wasErased, type Ledger } from './ledger';
import { openingOf, type StoredRecord } from './record';

/** Compares the participant rows, which no package contains, with the state that `ledger` derives. */
export function checkParticipants({ participants }: StoredRecord, ledger: Ledger, sha256: Sha256): Fault[] {
  const ids = participants.map(({ id }) => id);
  // Someone who was removed before any invitation leaves no row.
  const expectedIds = [...ledger.participants].flatMap(([id, { removedAt, inviteState }]) =>
    removedAt && inviteState === 'not_sent' && !ids.includes(id) ? [] : id,
  );
  const altered = participants.flatMap((row) => {
    const expected = ledger.participants.get(row.id);
    if (!expected) return [];
    const { role, order, channel, removedAt } = expected;
    const getExemptions = (part: ErasedPart): { erased: boolean } => ({
      erased: wasErased(ledger, row.id, part),
    });
    const notes = row.declineNotes.map(({ text, salt }) => commitTo(sha256, text, salt));
    const isIntact =
      agrees(row, { role, order, channel, removedAt }) &&
      (row.inviteState === expected.inviteState ||
        (row.inviteState === 'declined' && ledger.erased.has(row.id))) &&
      opens(sha256, openingOf(row.name, row.nameSalt), expected.nameCommitment, getExemptions('name')) &&
      opens(
        sha256,
        openingOf(row.contact, row.contactSalt),
        expected.contactCommitment,
        getExemptions('contact'),
      ) &&
      (agrees(expected, { noteCommitments: notes }) || (notes.length === 0 && getExemptions('notes').erased));
    return unless(isIntact, 'participant_altered', row.id);
  });
  return [...unmatched(ids, expectedIds, 'participant_altered'), ...altered];
}
