import { AGREEMENT_GUARDS, PARTICIPANT_GUARDS, type Situation } from '../agreement/guards';
import { rosterChanged, rosterFault } from '../agreement/roster';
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

export function blockerOf(at: Situation, places: Place[]): Blocker | null {
  const { state, phase } = at;
  if (phase === 'pending') return pendingBlocker(at, places);
  if (phase === 'draft') return { kind: state.version ? (rosterFault(state) ?? 'not_sent') : 'no_version' };
  if (phase !== 'revising') return null;
  if (!at.isOwner) return { kind: 'being_revised' };
  return { kind: rosterFault(state) ?? (rosterChanged(state) ? 'roster_changed' : 'being_revised') };
}
