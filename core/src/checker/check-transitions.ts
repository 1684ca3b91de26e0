import type { AgreementEvent, EventOf, EventType } from '../agreement/events';
import type { Phase, RosterCommitment } from '../agreement/model';
import { phaseOf } from '../agreement/progress';
import type { Evidence } from './evidence';
import { hasExpectedFields, createFaultUnless, type Fault } from './faults';
import { applyEvent, createReplayedState, wasErased, type ReplayedState } from './replay';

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

function listUnsignedEntries(roster: RosterCommitment[], replayed: ReplayedState): RosterCommitment[] {
  const signerIds = [...replayed.signatures.values()]
    .filter(
      ({ event, voidedAt }) => !voidedAt && event.payload.versionNumber === replayed.currentVersionNumber,
    )
    .map(({ event }) => event.actorParticipantId);
  return roster.filter(({ id }) => !signerIds.includes(id));
}

function matchesParticipants(roster: RosterCommitment[], replayed: ReplayedState): boolean {
  const parties = [...replayed.participants.values()].filter(
    ({ role, removedAt }) => role !== 'viewer' && !removedAt,
  );
  return (
    roster.length === parties.length &&
    parties.every((party) => {
      const entry = roster.find(({ id }) => id === party.participantId);
      if (!entry || !hasExpectedFields(party, { role: entry.role, order: entry.order })) return false;
      return party.nameCommitment === entry.nameCommitment || wasErased(replayed, entry.id, 'name');
    })
  );
}

/** Requires a live invitation, the invited contact, the roster's role, and no unsigned entry of lower order. */
function isSignaturePermitted(
  { actorParticipantId, payload }: EventOf<'signed'>,
  roster: RosterCommitment[],
  replayed: ReplayedState,
): boolean {
  const unsignedEntries = listUnsignedEntries(roster, replayed);
  const entry = unsignedEntries.find(({ id }) => id === actorParticipantId);
  const participant = entry && replayed.participants.get(entry.id);
  if (!entry || !participant) return false;
  return (
    ['sent', 'opened'].includes(participant.inviteState) &&
    payload.contactCommitment === participant.contactCommitment &&
    payload.role === entry.role &&
    unsignedEntries.every(({ order }) => (order ?? 0) >= (entry.order ?? 0))
  );
}

/** `replayed` and `roster` are the state immediately before `event`. */
function isEventPermitted(
  event: AgreementEvent,
  roster: RosterCommitment[],
  replayed: ReplayedState,
): boolean {
  const allowedPhases = ALLOWED_PHASES[event.type];
  if (allowedPhases && !allowedPhases.includes(phaseOf(replayed.agreement, event.at))) return false;
  switch (event.type) {
    case 'version_sent':
      return matchesParticipants(roster, replayed);
    case 'signed':
      return isSignaturePermitted(event, roster, replayed);
    case 'agreement_completed':
      return listUnsignedEntries(roster, replayed).length === 0;
    case 'invitation_opened':
      return replayed.participants.get(event.payload.participantId)?.inviteState === 'sent';
    default:
      return true;
  }
}

export function checkTransitions({ agreement, events }: Evidence): Fault[] {
  const rosters = new Map(agreement.rosters.map(({ versionNumber, entries }) => [versionNumber, entries]));
  const replayed = createReplayedState();
  const faults: Fault[] = [];
  for (const event of events) {
    const roster = rosters.get(replayed.currentVersionNumber) ?? [];
    faults.push(
      ...createFaultUnless(isEventPermitted(event, roster, replayed), 'event_not_permitted', event.seq),
    );
    applyEvent(replayed, event);
  }
  return faults;
}
