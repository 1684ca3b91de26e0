import type { AgreementEvent, ErasedPart, EventType, ParticipantFacts } from '../agreement/events';
import type { InviteState } from '../agreement/model';
import { commitTo, type Sha256 } from '../evidence/hashes';
import { peopleConcerned } from '../history/describe-event';
import type { Instant } from '../time';
import { agrees, unless, unmatched, type Fault } from './faults';
import { opens, wasErased, type Ledger } from './ledger';
import { openingOf, type StoredRecord } from './record';

interface Person extends ParticipantFacts {
  inviteState: InviteState;
  removedAt: Instant | null;
  noteCommitments: string[];
}

const STATE_AFTER: Partial<Record<EventType, InviteState>> = {
  contact_corrected: 'not_sent',
  invitations_sent: 'sent',
  invitation_resent: 'sent',
  invitation_opened: 'opened',
  invitation_revoked: 'revoked',
  signed: 'signed',
  declined: 'declined',
  wrong_contact: 'declined',
  cannot_sign: 'declined',
};

function replayPeople(events: AgreementEvent[]): Map<string, Person> {
  const people = new Map<string, Person>();
  for (const event of events) {
    const { type, payload } = event;
    if (type === 'participant_added')
      people.set(payload.participantId, {
        ...payload,
        inviteState: 'not_sent',
        removedAt: null,
        noteCommitments: [],
      });
    peopleConcerned(event).forEach((id, index) => {
      const person = people.get(id);
      if (!person) return;
      person.inviteState = STATE_AFTER[type] ?? person.inviteState;
      if (type === 'participant_updated' || type === 'contact_corrected') Object.assign(person, payload);
      if (type === 'order_changed') Object.assign(person, payload.orders[index]);
      if (type === 'participant_removed') person.removedAt = event.at;
      if (type === 'declined') person.noteCommitments.push(payload.noteCommitment);
    });
  }
  return people;
}

/** Holds the participants' rows, which no package carries, against the events. */
export function checkParticipants(
  { participants, events }: StoredRecord,
  ledger: Ledger,
  sha256: Sha256,
): Fault[] {
  const people = replayPeople(events);
  const ids = participants.map(({ id }) => id);
  // Someone who was removed before any invitation leaves no row.
  const expected = [...people].flatMap(([id, { removedAt, inviteState }]) =>
    removedAt && inviteState === 'not_sent' && !ids.includes(id) ? [] : id,
  );
  const altered = participants.flatMap((row) => {
    const person = people.get(row.id);
    if (!person) return [];
    const { role, order, channel, removedAt } = person;
    const mayBe = (part: ErasedPart): { erased: boolean } => ({ erased: wasErased(ledger, row.id, part) });
    const notes = row.declineNotes.map(({ text, salt }) => commitTo(sha256, text, salt));
    const holds =
      agrees(row, { role, order, channel, removedAt }) &&
      (row.inviteState === person.inviteState ||
        (row.inviteState === 'declined' && ledger.erased.has(row.id))) &&
      opens(sha256, openingOf(row.name, row.nameSalt), person.nameCommitment, mayBe('name')) &&
      opens(sha256, openingOf(row.contact, row.contactSalt), person.contactCommitment, mayBe('contact')) &&
      (agrees(person, { noteCommitments: notes }) || (notes.length === 0 && mayBe('notes').erased));
    return unless(holds, 'participant_altered', row.id);
  });
  return [...unmatched(ids, expected, 'participant_altered'), ...altered];
}
