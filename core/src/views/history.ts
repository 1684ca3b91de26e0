import { getSentName } from '../agreement/access';
import type { AgreementEvent } from '../agreement/events';
import { authorizeAction, type AgreementSnapshot, type GuardContext } from '../agreement/guards';
import type { Caller, Signature } from '../agreement/model';
import type { History, SignatureView } from '../api/views';
import { pickSignatureDetails } from './receipt';

/** Only the owner knows of people who were never invited, or of names changed in a revision under way. */
function getVisibleNames({ state, isOwner }: GuardContext): History['people'] {
  const known = state.participants.filter((row) => isOwner || row.linkSentAt);
  return Object.fromEntries(
    known.map((row) => {
      const name = isOwner ? row.name : getSentName(state, row);
      return [row.id, row.erasedAt ? null : name];
    }),
  );
}

export function historyView(snapshot: AgreementSnapshot, caller: Caller, events: AgreementEvent[]): History {
  const guardContext = authorizeAction(snapshot, caller, 'read_history');
  const notes = guardContext.state.participants.flatMap((row) => row.declineNotes).filter(({ text }) => text);
  return {
    items: events,
    people: getVisibleNames(guardContext),
    notes: Object.fromEntries(notes.map(({ seq, text }) => [seq, text])),
  };
}

export function buildSignatureViews(
  snapshot: AgreementSnapshot,
  caller: Caller,
  signatures: (Signature & Pick<SignatureView, 'drawnImagePng'>)[],
): SignatureView[] {
  const people = getVisibleNames(authorizeAction(snapshot, caller, 'read_history'));
  return signatures.map((signature) => {
    const name = people[signature.participantId] ?? null;
    return {
      ...pickSignatureDetails(signature),
      id: signature.id,
      name,
      declaredName: name && signature.declaredName,
      voided: signature.voidedAt !== null,
      drawnImagePng: signature.drawnImagePng,
    };
  });
}
