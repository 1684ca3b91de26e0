import { refuse } from '../errors';
import { LIMITS } from '../limits';
import { readText } from '../text/clean';
import { isOwnersRow, standingOf, withoutAccess } from './access';
import type { Change } from './change';
import { allow } from './guards';
import { tellThoseWhoSigned } from './invitations';
import type { AgreementState, Caller, Participant } from './model';

export function markOpened(change: Change, participantId: string): void {
  if (change.participant(participantId).inviteState !== 'sent') return;
  change.setParticipant(participantId, { inviteState: 'opened' });
  change.log('invitation_opened', { participantId }, participantId);
}

/** The invitation that this caller opens by looking at the agreement. An owner looks for other reasons. */
export function invitationOpenedBy(state: AgreementState, caller: Caller): string | null {
  const { isOwner, row } = standingOf(state, caller);
  return caller.kind === 'account' && !isOwner && row?.inviteState === 'sent' ? row.id : null;
}

export function decline(change: Change, caller: Caller, input: { note?: string | null }): void {
  const row = allow(change, caller, 'decline').row ?? refuse('role_forbids');
  if (caller.kind === 'guest' && caller.versionId !== change.state.version?.id) refuse('ceremony_ended');
  const text = readText(input.note?.trim() ?? '', 'note', LIMITS.note);
  const salt = change.newSalt();
  change.log('declined', { participantId: row.id, noteCommitment: change.commit(text, salt) }, row.id);
  const declineNotes = [...row.declineNotes, { seq: change.state.agreement.headSeq, text, salt }];
  change.setParticipant(row.id, { inviteState: 'declined', declineNotes });
  if (!isOwnersRow(change.state, row)) change.tellOwner('someone_declined', row.id);
  tellThoseWhoSigned(change, 'someone_declined', row.id);
}

/** "This isn't me", or an age under 18. */
export function bar(change: Change, row: Participant, reason: NonNullable<Participant['bar']>): void {
  change.setParticipant(row.id, {
    inviteState: 'declined',
    bar: reason,
    declaredName: null,
    ...withoutAccess(row),
  });
  change.log(reason, { participantId: row.id }, row.id);
  change.tellOwner(reason, row.id);
}

export function disown(change: Change, caller: Caller): void {
  bar(change, allow(change, caller, 'disown').row ?? refuse('role_forbids'), 'wrong_contact');
}
