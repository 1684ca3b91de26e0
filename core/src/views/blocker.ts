import { AGREEMENT_GUARDS, type GuardContext } from '../agreement/guards';
import { rosterChanged, findRosterError } from '../agreement/roster';
import type { Blocker, Remedy } from '../api/views';
import { isBlockedLabel } from './blocked-labels';
import { listAllowedRemedies, type ParticipantStatus } from './participants';

/** The first signer or witness who cannot sign as things stand. Someone in the app needs no link of their own. */
export function findBlockedParticipant(
  at: GuardContext,
  places: ParticipantStatus[],
): ParticipantStatus | undefined {
  const canSignHere = AGREEMENT_GUARDS.sign(at) ? null : at.row?.id;
  return places.find(
    ({ row, label }) => row.role !== 'viewer' && row.id !== canSignHere && isBlockedLabel(label),
  );
}

function getRemedy(at: GuardContext, place: ParticipantStatus): Remedy | null {
  // For a participant who is not blocked, resending serves as a reminder.
  return at.isOwner ? (listAllowedRemedies(at, place)[0] ?? 'resend') : null;
}

function pendingBlocker(at: GuardContext, places: ParticipantStatus[]): Blocker | null {
  const trouble = findBlockedParticipant(at, places);
  // A signature made now would be voided by the revision that the owner has to make.
  const mustRevise = trouble && getRemedy(at, trouble) === 'revise';
  if (!AGREEMENT_GUARDS.sign(at) && !mustRevise) return { kind: 'your_turn' };
  const place = trouble ?? places.find(({ theirTurn }) => theirTurn);
  return place ? { kind: 'participant', participantId: place.row.id, remedy: getRemedy(at, place) } : null;
}

function findDraftBlocker({ state, phase }: GuardContext): Blocker {
  if (!state.version) return { kind: 'no_version' };
  const rosterError = findRosterError(state);
  if (rosterError) return { kind: rosterError };
  if (phase === 'draft') return { kind: 'not_sent' };
  return { kind: rosterChanged(state) ? 'roster_changed' : 'being_revised' };
}

export function findBlocker(situation: GuardContext, places: ParticipantStatus[]): Blocker | null {
  if (situation.phase === 'pending') return pendingBlocker(situation, places);
  if (situation.state.agreement.status !== 'draft') return null;
  return situation.isOwner ? findDraftBlocker(situation) : { kind: 'being_revised' };
}
