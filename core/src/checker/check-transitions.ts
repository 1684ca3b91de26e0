import type { AgreementEvent, EventOf, EventType } from '../agreement/events';
import type { Phase, RosterCommitment } from '../agreement/model';
import { phaseOf } from '../agreement/progress';
import type { Evidence } from './evidence';
import { agrees, unless, type Fault } from './faults';
import { applyEvent, createLedger, wasErased, type Ledger } from './ledger';

// The server decides from its rows. A row that is altered, used by an ordinary action and then restored leaves a
// validly sealed event that the earlier events do not permit. This check finds such events.

const ALLOWED_PHASES: Partial<Record<EventType, Phase[]>> = {
  version_frozen: ['draft', 'revising'],
  version_sent: ['draft', 'revising'],
  participant_added: ['draft', 'revising', 'pending'],
  participant_updated: ['draft', 'revising'],
  participant_removed: ['draft', 'revising'],
  order_changed: ['draft', 'revising'],
  revision_started: ['pending'],
  signing_resumed: ['revising'],
  signed: ['pending'],
  agreement_completed: ['pending'],
  agreement_cancelled: ['pending', 'revising'],
  agreement_expired: ['expired'],
};

function listUnsignedEntries(roster: RosterCommitment[], ledger: Ledger): RosterCommitment[] {
  const signerIds = [...ledger.signatures.values()]
    .filter(({ event, voidedAt }) => !voidedAt && event.payload.versionNumber === ledger.currentNumber)
    .map(({ event }) => event.actorParticipantId);
  return roster.filter(({ id }) => !signerIds.includes(id));
}

function matchesParticipants(roster: RosterCommitment[], ledger: Ledger): boolean {
  const parties = [...ledger.participants.values()].filter(
    ({ role, removedAt }) => role !== 'viewer' && !removedAt,
  );
  return (
    roster.length === parties.length &&
    parties.every((party) => {
      const entry = roster.find(({ id }) => id === party.participantId);
      if (!entry || !agrees(party, { role: entry.role, order: entry.order })) return false;
      return party.nameCommitment === entry.nameCommitment || wasErased(ledger, entry.id, 'name');
    })
  );
}

/** Requires a live invitation, the invited contact, the roster's role, and no unsigned entry of lower order. */
function isSignaturePermitted(
  { actorParticipantId, payload }: EventOf<'signed'>,
  roster: RosterCommitment[],
  ledger: Ledger,
): boolean {
  const unsignedEntries = listUnsignedEntries(roster, ledger);
  const entry = unsignedEntries.find(({ id }) => id === actorParticipantId);
  const participant = entry && ledger.participants.get(entry.id);
  if (!entry || !participant) return false;
  return (
    ['sent', 'opened'].includes(participant.inviteState) &&
    payload.contactCommitment === participant.contactCommitment &&
    payload.role === entry.role &&
    unsignedEntries.every(({ order }) => (order ?? 0) >= (entry.order ?? 0))
  );
}

/** `ledger` and `roster` are the state immediately before `event`. */
function isEventPermitted(event: AgreementEvent, roster: RosterCommitment[], ledger: Ledger): boolean {
  const allowedPhases = ALLOWED_PHASES[event.type];
  if (allowedPhases && !allowedPhases.includes(phaseOf(ledger.agreement, event.at))) return false;
  switch (event.type) {
    case 'version_sent':
      return matchesParticipants(roster, ledger);
    case 'signed':
      return isSignaturePermitted(event, roster, ledger);
    case 'agreement_completed':
      return listUnsignedEntries(roster, ledger).length === 0;
    case 'invitation_opened':
      return ledger.participants.get(event.payload.participantId)?.inviteState === 'sent';
    default:
      return true;
  }
}

export function checkTransitions({ agreement, events }: Evidence): Fault[] {
  const rosters = new Map(agreement.rosters.map(({ versionNumber, entries }) => [versionNumber, entries]));
  const ledger = createLedger();
  const faults: Fault[] = [];
  for (const event of events) {
    const roster = rosters.get(ledger.currentNumber) ?? [];
    faults.push(...unless(isEventPermitted(event, roster, ledger), 'event_not_permitted', event.seq));
    applyEvent(ledger, event);
  }
  return faults;
}
