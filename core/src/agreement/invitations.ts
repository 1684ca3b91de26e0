import type { QuotaUse } from '../quotas';
import { hasAccess, hasActiveInvitation, isOwnerParticipant, getNextEpochs } from './access';
import type { Change } from './change';
import { authorizeParticipantAction } from './guards';
import { recipientOf, type Message, type MessageKind } from './messages';
import type { Caller, DeliveryFailure, Participant } from './model';
import { findCurrentSignature, listPartiesInTurn } from './progress';

export function canBeInvited(row: Participant): boolean {
  return !row.removedAt && !row.erasedAt && !row.bar && row.inviteState !== 'revoked';
}

export function createResendQuotaUse(row: Participant): QuotaUse {
  return { quota: 'resends', subject: `${row.agreementId} ${row.id} ${row.contact}` };
}

/** Counts `messageCount` messages towards the owner's daily limit. */
export function spendInvitationQuota(change: Change, messageCount: number): void {
  change.quotaUses.push({
    quota: 'invitations',
    subject: change.state.agreement.ownerId,
    count: messageCount,
  });
}

function sendFreshLinks(
  change: Change,
  rows: Participant[],
  kindFor: (row: Participant) => MessageKind,
): void {
  for (const row of rows) {
    change.setParticipant(row.id, { inviteState: 'sent', linkEpoch: row.linkEpoch + 1 });
    change.notifyParticipant(row.id, kindFor(row));
  }
  spendInvitationQuota(change, rows.length);
}

export function invite(change: Change, rows: Participant[]): void {
  if (rows.length === 0) return;
  sendFreshLinks(change, rows, (row) => (row.inviteState === 'not_sent' ? 'invitation' : 'new_version'));
  change.appendEvent('invitations_sent', { participantIds: rows.map(({ id }) => id) });
}

/** Those whose turn it is and who can take it. */
export function listActiveIdsInTurn(change: Change): string[] {
  return listPartiesInTurn(change.state)
    .map(({ id }) => id)
    .filter((id) => hasActiveInvitation(change.getParticipant(id)));
}

/** The owner is left out, being the cause of the news or told as owner. */
export function notifySignedParticipants(change: Change, kind: MessageKind, aboutId: string): void {
  const { state } = change;
  for (const row of state.participants) {
    if (hasAccess(row) && findCurrentSignature(state, row.id) && !isOwnerParticipant(state, row))
      change.notifyParticipant(row.id, kind, aboutId);
  }
}

/** Queues `kind` for each participant with access, and for the owner if they are not one of those. */
export function notifyParticipantsAndOwner(change: Change, kind: MessageKind): void {
  const recipients = change.state.participants.filter(hasAccess);
  for (const { id } of recipients) change.notifyParticipant(id, kind);
  if (!recipients.some((row) => isOwnerParticipant(change.state, row))) change.notifyOwner(kind);
}

export function resend(change: Change, caller: Caller, participantId: string): void {
  const row = authorizeParticipantAction(change, caller, 'resend', participantId);
  change.quotaUses.push(createResendQuotaUse(row));
  sendFreshLinks(change, [row], () => 'invitation');
  change.appendEvent('invitation_resent', { participantId });
}

/** A revoked signer or witness stays on the roster: only a signature completes an agreement. */
export function revoke(change: Change, caller: Caller, participantId: string): void {
  const row = authorizeParticipantAction(change, caller, 'revoke', participantId);
  change.setParticipant(row.id, { inviteState: 'revoked', ...getNextEpochs(row) });
  change.appendEvent('invitation_revoked', { participantId });
  if (hasAccess(row)) change.notifyParticipant(row.id, 'revoked');
}

export function recordDeliveryFailure(change: Change, message: Message, cause: DeliveryFailure): void {
  const row = recipientOf(change.state, message)?.participant;
  if (!row || !hasAccess(row) || row.deliveryFailure === cause) return;
  change.setParticipant(row.id, { deliveryFailure: cause });
  change.appendEvent('delivery_failed', { participantId: row.id, cause });
  if (!isOwnerParticipant(change.state, row)) change.notifyOwner('not_delivered', row.id);
}
