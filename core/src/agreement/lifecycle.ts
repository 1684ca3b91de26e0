import type { Input } from '../api/requests';
import { refuse } from '../errors';
import { GENESIS_HASH } from '../evidence/hashes';
import { VERIFICATION_CODE_LENGTH, encodeVerificationCode } from '../evidence/verification-code';
import { LIFETIME, LIMITS } from '../limits';
import { parseSingleLine } from '../text/normalize';
import { addMilliseconds, type Instant } from '../time';
import { hasAccess } from './access';
import { Change, type RuleContext } from './change';
import { authorizeAction } from './guards';
import {
  canBeInvited,
  invite,
  listActiveIdsInTurn,
  notifyParticipantsAndOwner,
  spendInvitationQuota,
} from './invitations';
import type { Agreement, Caller, Owner } from './model';
import { closedAt, statusOf } from './progress';
import { listCurrentParticipants, sealRoster } from './roster';

export function createAgreement(
  context: RuleContext,
  ownerId: string,
  owner: Owner,
  input: { id: string; title: string },
): Change {
  const verificationCode = encodeVerificationCode(context.randomHex(VERIFICATION_CODE_LENGTH));
  const agreement: Agreement = {
    id: input.id,
    ownerId,
    title: parseSingleLine(input.title, 'title', LIMITS.title),
    status: 'draft',
    currentVersionId: null,
    verificationCode,
    createdAt: context.now,
    updatedAt: context.now,
    firstSentAt: null,
    expiresAt: null,
    remindAt: null,
    closedAt: null,
    round: 0,
    headSeq: 0,
    headHash: GENESIS_HASH,
  };
  const change = new Change({ agreement, owner, version: null, participants: [], signatures: [] }, context);
  change.appendEvent('agreement_created', { verificationCode });
  return change;
}

function openSigning(change: Change, deadline?: string | null): Instant {
  const { now, state } = change;
  const ahead = deadline ? Date.parse(deadline) - Date.parse(now) : LIFETIME.defaultDeadline;
  if (!(ahead > 0 && ahead <= LIFETIME.longestDeadline)) refuse('invalid_deadline', { field: 'expiresAt' });
  const expiresAt = addMilliseconds(now, ahead);
  change.setAgreement({
    status: 'pending',
    round: state.agreement.round + 1,
    firstSentAt: state.agreement.firstSentAt ?? now,
    expiresAt,
    // With a shorter deadline, the invitation is the reminder.
    remindAt: ahead > LIFETIME.reminderLead ? addMilliseconds(expiresAt, -LIFETIME.reminderLead) : null,
  });
  return expiresAt;
}

/** Seals the roster into the current version, starts the deadline and invites everyone who can be. */
export function sendVersion(change: Change, deadline?: string | null): void {
  const version = change.state.version ?? refuse('no_version');
  const expiresAt = openSigning(change, deadline);
  const sealed = sealRoster(change);
  change.updateState({ version: { ...version, ...sealed, sentAt: change.now } });
  change.appendEvent('version_sent', {
    number: version.number,
    rosterSha256: sealed.rosterSha256,
    expiresAt,
  });
  invite(change, listCurrentParticipants(change.state).filter(canBeInvited));
}

export function send(change: Change, caller: Caller, input: Input<'send'>): void {
  authorizeAction(change, caller, 'send');
  sendVersion(change, input.expiresAt);
}

export function revise(change: Change, caller: Caller): void {
  authorizeAction(change, caller, 'revise');
  change.setAgreement({
    status: 'draft',
    round: change.state.agreement.round + 1,
    expiresAt: null,
    remindAt: null,
  });
  change.appendEvent('revision_started', {});
}

export function resume(change: Change, caller: Caller, input: Input<'resume'>): void {
  authorizeAction(change, caller, 'resume');
  change.appendEvent('signing_resumed', { expiresAt: openSigning(change, input.expiresAt) });
  for (const id of listActiveIdsInTurn(change)) change.notifyParticipant(id, 'your_turn');
  spendInvitationQuota(change, change.messages.length);
  invite(
    change,
    listCurrentParticipants(change.state).filter(
      (row) => canBeInvited(row) && row.inviteState === 'not_sent',
    ),
  );
}

function closeUnsigned(change: Change, status: 'cancelled' | 'expired'): void {
  change.setAgreement({
    status,
    closedAt: closedAt(change.state.agreement, change.now) ?? change.now,
    remindAt: null,
  });
  change.appendEvent(`agreement_${status}`, {});
}

export function cancel(change: Change, caller: Caller): void {
  authorizeAction(change, caller, 'cancel');
  closeUnsigned(change, 'cancelled');
  for (const { id } of change.state.participants.filter(hasAccess)) change.notifyParticipant(id, 'cancelled');
}

/** Does what the clock has made due: the expiry, or the one reminder. */
export function applyDueDeadlines(change: Change): void {
  const { agreement } = change.state;
  if (agreement.status !== 'pending') return;
  if (statusOf(agreement, change.now) === 'expired') {
    closeUnsigned(change, 'expired');
    notifyParticipantsAndOwner(change, 'expired');
    return;
  }
  if (!agreement.remindAt || agreement.remindAt > change.now) return;
  change.setAgreement({ remindAt: null });
  const participantIds = listActiveIdsInTurn(change);
  for (const id of participantIds) change.notifyParticipant(id, 'reminder');
  if (participantIds.length > 0) change.appendEvent('reminders_sent', { participantIds });
}
