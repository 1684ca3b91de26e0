import type { Input } from '../api/requests';
import { refuse } from '../errors';
import { GENESIS_HASH } from '../evidence/hashes';
import { VERIFICATION_CODE_LENGTH, verificationCodeFrom } from '../evidence/verification-code';
import { LIFETIME, LIMITS } from '../limits';
import { readLine } from '../text/clean';
import { later, type Instant } from '../time';
import { hasAccess } from './access';
import { Change, type RuleContext } from './change';
import { allow } from './guards';
import {
  canBeInvited,
  invite,
  liveInTurn,
  notifyParticipantsAndOwner,
  spendInvitationQuota,
} from './invitations';
import type { Agreement, Caller, Owner } from './model';
import { closedAt, statusOf } from './progress';
import { currentRows, sealRoster } from './roster';

export function createAgreement(
  context: RuleContext,
  ownerId: string,
  owner: Owner,
  input: { id: string; title: string },
): Change {
  const verificationCode = verificationCodeFrom(context.randomHex(VERIFICATION_CODE_LENGTH));
  const agreement: Agreement = {
    id: input.id,
    ownerId,
    title: readLine(input.title, 'title', LIMITS.title),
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
  change.log('agreement_created', { verificationCode });
  return change;
}

function openSigning(change: Change, deadline?: string | null): Instant {
  const { now, state } = change;
  const ahead = deadline ? Date.parse(deadline) - Date.parse(now) : LIFETIME.defaultDeadline;
  if (!(ahead > 0 && ahead <= LIFETIME.longestDeadline)) refuse('invalid_deadline', { field: 'expiresAt' });
  const expiresAt = later(now, ahead);
  change.setAgreement({
    status: 'pending',
    round: state.agreement.round + 1,
    firstSentAt: state.agreement.firstSentAt ?? now,
    expiresAt,
    // With a shorter deadline, the invitation is the reminder.
    remindAt: ahead > LIFETIME.reminderLead ? later(expiresAt, -LIFETIME.reminderLead) : null,
  });
  return expiresAt;
}

/** Seals the roster into the current version, starts the deadline and invites everyone who can be. */
export function sendVersion(change: Change, deadline?: string | null): void {
  const version = change.state.version ?? refuse('no_version');
  const expiresAt = openSigning(change, deadline);
  const sealed = sealRoster(change);
  change.set({ version: { ...version, ...sealed, sentAt: change.now } });
  change.log('version_sent', { number: version.number, rosterSha256: sealed.rosterSha256, expiresAt });
  invite(change, currentRows(change.state).filter(canBeInvited));
}

export function send(change: Change, caller: Caller, input: Input<'send'>): void {
  allow(change, caller, 'send');
  sendVersion(change, input.expiresAt);
}

export function revise(change: Change, caller: Caller): void {
  allow(change, caller, 'revise');
  change.setAgreement({
    status: 'draft',
    round: change.state.agreement.round + 1,
    expiresAt: null,
    remindAt: null,
  });
  change.log('revision_started', {});
}

export function resume(change: Change, caller: Caller, input: Input<'resume'>): void {
  allow(change, caller, 'resume');
  change.log('signing_resumed', { expiresAt: openSigning(change, input.expiresAt) });
  for (const id of liveInTurn(change)) change.tell(id, 'your_turn');
  spendInvitationQuota(change, change.messages.length);
  invite(
    change,
    currentRows(change.state).filter((row) => canBeInvited(row) && row.inviteState === 'not_sent'),
  );
}

function closeUnsigned(change: Change, status: 'cancelled' | 'expired'): void {
  change.setAgreement({
    status,
    closedAt: closedAt(change.state.agreement, change.now) ?? change.now,
    remindAt: null,
  });
  change.log(`agreement_${status}`, {});
}

export function cancel(change: Change, caller: Caller): void {
  allow(change, caller, 'cancel');
  closeUnsigned(change, 'cancelled');
  for (const { id } of change.state.participants.filter(hasAccess)) change.tell(id, 'cancelled');
}

/** Does what the clock has made due: the expiry, or the one reminder. */
export function passTime(change: Change): void {
  const { agreement } = change.state;
  if (agreement.status !== 'pending') return;
  if (statusOf(agreement, change.now) === 'expired') {
    closeUnsigned(change, 'expired');
    notifyParticipantsAndOwner(change, 'expired');
    return;
  }
  if (!agreement.remindAt || agreement.remindAt > change.now) return;
  change.setAgreement({ remindAt: null });
  const participantIds = liveInTurn(change);
  for (const id of participantIds) change.tell(id, 'reminder');
  if (participantIds.length > 0) change.log('reminders_sent', { participantIds });
}
