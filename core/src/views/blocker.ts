import { AGREEMENT_GUARDS, PARTICIPANT_GUARDS, type Situation } from '../agreement/guards';
import { rosterChanged, findRosterError } from '../agreement/roster';
import type { Blocker, ParticipantLabel } from '../api/views';
import type { Place } from './participants';

type Remedy = 'resend' | 'correct_contact' | 'revise';

/** The labels that waiting will not cure, each with what usually does. */
const REMEDIES: Partial<Record<ParticipantLabel, Remedy>> = {
  declined: 'revise',
  erased: 'revise',
  cannot_sign: 'revise',
  wrong_contact: 'correct_contact',
  not_delivered: 'correct_contact',
  revoked: 'resend',
  link_expired: 'resend',
};

/** The first signer or witness who cannot sign as things stand. Someone in the app needs no link of their own. */
export function firstInTrouble(at: Situation, places: Place[]): Place | undefined {
  const canSignHere = AGREEMENT_GUARDS.sign(at) ? null : at.row?.id;
  return places.find(({ row, label }) => row.role !== 'viewer' && row.id !== canSignHere && REMEDIES[label]);
}

function remedyFor(at: Situation, { row, label }: Place): Remedy | null {
  if (!at.isOwner) return null;
  const onlyUnreachable = label === 'not_delivered' && row.deliveryFailure === 'unreachable';
  const remedy = onlyUnreachable ? 'resend' : (REMEDIES[label] ?? 'resend');
  return remedy === 'revise' || PARTICIPANT_GUARDS[remedy](at, row) ? 'revise' : remedy;
}

function pendingBlocker(at: Situation, places: Place[]): Blocker | null {
  const trouble = firstInTrouble(at, places);
  // A signature made now would be voided by the revision that the owner has to make.
  const mustRevise = trouble && remedyFor(at, trouble) === 'revise';
  if (!AGREEMENT_GUARDS.sign(at) && !mustRevise) return { kind: 'your_turn' };
  const place = trouble ?? places.find(({ theirTurn }) => theirTurn);
  return place ? { kind: 'participant', participantId: place.row.id, remedy: remedyFor(at, place) } : null;
}

function findDraftBlocker({ state, phase }: Situation): Blocker {
  if (!state.version) return { kind: 'no_version' };
  const rosterError = findRosterError(state);
  if (rosterError) return { kind: rosterError };
  if (phase === 'draft') return { kind: 'not_sent' };
  return { kind: rosterChanged(state) ? 'roster_changed' : 'being_revised' };
}

export function findBlocker(situation: Situation, places: Place[]): Blocker | null {
  if (situation.phase === 'pending') return pendingBlocker(situation, places);
  if (situation.state.agreement.status !== 'draft') return null;
  return situation.isOwner ? findDraftBlocker(situation) : { kind: 'being_revised' };
}
