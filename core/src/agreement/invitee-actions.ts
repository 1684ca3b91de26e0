import { refuse } from '../errors';
import { LIMITS } from '../limits';
import { parseMultilineText } from '../text/normalize';
import { isOwnerParticipant, requireCallerAccess, getNextEpochs } from './access';
import type { Change } from './change';
import { authorizeAction } from './guards';
import { notifySignedParticipants } from './invitations';
import type { AgreementState, Caller, Participant } from './model';

export function markOpened(change: Change, participantId: string): void {
  if (change.getParticipant(participantId).inviteState !== 'sent') return;
  change.setParticipant(participantId, { inviteState: 'opened' });
  change.appendEvent('invitation_opened', { participantId }, participantId);
}

/** The invitation that this caller opens by looking at the agreement. An owner looks for other reasons. */
export function findUnopenedInvitationId(state: AgreementState, caller: Caller): string | null {
  const { isOwner, row } = requireCallerAccess(state, caller);
  return caller.kind === 'account' && !isOwner && row?.inviteState === 'sent' ? row.id : null;
}

export function decline(change: Change, caller: Caller, input: { note?: string | null }): void {
  const row = authorizeAction(change, caller, 'decline').row ?? refuse('role_forbids');
  if (caller.kind === 'guest' && caller.versionId !== change.state.version?.id) refuse('ceremony_ended');
  const text = parseMultilineText(input.note?.trim() ?? '', 'note', LIMITS.note);
  const salt = change.newSalt();
  change.appendEvent(
    'declined',
    { participantId: row.id, noteCommitment: change.computeCommitment(text, salt) },
    row.id,
  );
  const declineNotes = [...row.declineNotes, { seq: change.state.agreement.headSeq, text, salt }];
  change.setParticipant(row.id, { inviteState: 'declined', declineNotes });
  if (!isOwnerParticipant(change.state, row)) change.notifyOwner('someone_declined', row.id);
  notifySignedParticipants(change, 'someone_declined', row.id);
}

/** "This isn't me", or an age under 18. */
export function blockParticipant(
  change: Change,
  row: Participant,
  reason: NonNullable<Participant['bar']>,
): void {
  change.setParticipant(row.id, {
    inviteState: 'declined',
    bar: reason,
    declaredName: null,
    ...getNextEpochs(row),
  });
  change.appendEvent(reason, { participantId: row.id }, row.id);
  change.notifyOwner(reason, row.id);
}

export function reportWrongContact(change: Change, caller: Caller): void {
  blockParticipant(
    change,
    authorizeAction(change, caller, 'disown').row ?? refuse('role_forbids'),
    'wrong_contact',
  );
}
