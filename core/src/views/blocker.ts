import { AGREEMENT_GUARDS, type GuardContext } from '../agreement/guards';
import { rosterChanged, findRosterError } from '../agreement/roster';
import type { Blocker, Remedy } from '../api/views';
import { isBlockedLabel } from './blocked-labels';
import { listAllowedRemedies, type ParticipantStatus } from './participants';

/** The first signer or witness who cannot sign as things stand. Someone in the app needs no link of their own. */
export function findBlockedParticipant(
  guardContext: GuardContext,
  statuses: ParticipantStatus[],
): ParticipantStatus | undefined {
  const canSignHere = AGREEMENT_GUARDS.sign(guardContext) ? null : guardContext.row?.id;
  return statuses.find(
    ({ row, label }) => row.role !== 'viewer' && row.id !== canSignHere && isBlockedLabel(label),
  );
}

function getRemedy(guardContext: GuardContext, participantStatus: ParticipantStatus): Remedy | null {
  // For a participant who is not blocked, resending serves as a reminder.
  return guardContext.isOwner ? (listAllowedRemedies(guardContext, participantStatus)[0] ?? 'resend') : null;
}

function pendingBlocker(guardContext: GuardContext, statuses: ParticipantStatus[]): Blocker | null {
  const trouble = findBlockedParticipant(guardContext, statuses);
  // A signature made now would be voided by the revision that the owner has to make.
  const mustRevise = trouble && getRemedy(guardContext, trouble) === 'revise';
  if (!AGREEMENT_GUARDS.sign(guardContext) && !mustRevise) return { kind: 'your_turn' };
  const participantStatus = trouble ?? statuses.find(({ theirTurn }) => theirTurn);
  return participantStatus
    ? {
        kind: 'participant',
        participantId: participantStatus.row.id,
        remedy: getRemedy(guardContext, participantStatus),
      }
    : null;
}

function findDraftBlocker({ state, phase }: GuardContext): Blocker {
  if (!state.version) return { kind: 'no_version' };
  const rosterError = findRosterError(state);
  if (rosterError) return { kind: rosterError };
  if (phase === 'draft') return { kind: 'not_sent' };
  return { kind: rosterChanged(state) ? 'roster_changed' : 'being_revised' };
}

export function findBlocker(guardContext: GuardContext, statuses: ParticipantStatus[]): Blocker | null {
  if (guardContext.phase === 'pending') return pendingBlocker(guardContext, statuses);
  if (guardContext.state.agreement.status !== 'draft') return null;
  return guardContext.isOwner ? findDraftBlocker(guardContext) : { kind: 'being_revised' };
}
