import type { Landing } from '../api/views';
import { refuse, refuseIf, type ErrorCode } from '../errors';
import { LIFETIME } from '../limits';
import { maskContact } from '../people/contact';
import { addMilliseconds, type Instant } from '../time';
import { belongsTo, getSentName, findAccessError, sentRole } from './access';
import type { Change } from './change';
import { AGREEMENT_GUARDS, createGuardContext, type AgreementSnapshot, type GuardContext } from './guards';
import { createResendQuotaUse } from './invitations';
import type { AccountCaller, Link, Participant } from './model';
import { blockParticipant } from './invitee-actions';

export type InviteeContext = GuardContext & { row: Participant; contact: string };

export function newLink(id: string, row: Participant, now: Instant): Link {
  const { agreementId, linkEpoch, accessEpoch } = row;
  return {
    id,
    agreementId,
    participantId: row.id,
    linkEpoch,
    accessEpoch,
    expiresAt: addMilliseconds(now, LIFETIME.link),
  };
}

/** The holder of a link or a ceremony. If they have lost access, the refusal says why. */
export function requireInvitee(
  snapshot: AgreementSnapshot,
  held: Pick<Link, 'participantId' | 'accessEpoch'>,
): InviteeContext {
  const row = snapshot.state.participants.find(({ id }) => id === held.participantId) ?? refuse('not_found');
  refuseIf(findAccessError(row, held.accessEpoch));
  const situation = createGuardContext(snapshot, {
    isOwner: false,
    row,
    role: sentRole(snapshot.state, row),
  });
  return { ...situation, row, contact: row.contact ?? refuse('not_found') };
}

function findLinkError({ row, now }: InviteeContext, link: Link): ErrorCode | null {
  if (link.linkEpoch !== row.linkEpoch) return 'link_replaced';
  return link.expiresAt <= now ? 'link_expired' : null;
}

export function requireValidLink(snapshot: AgreementSnapshot, link: Link): InviteeContext {
  const invitee = requireInvitee(snapshot, link);
  refuseIf(findLinkError(invitee, link));
  return invitee;
}

/** Changes nothing and logs nothing: mail scanners load links. */
export function buildLandingView(
  snapshot: AgreementSnapshot,
  link: Link,
  account: AccountCaller | null,
): Landing {
  const { state, row, contact, phase } = requireValidLink(snapshot, link);
  return {
    title: state.agreement.title,
    phase,
    ownerName: state.owner.legalName,
    ownerEmail: state.owner.email && maskContact('email', state.owner.email),
    name: getSentName(state, row),
    role: sentRole(state, row),
    channel: row.channel,
    maskedContact: maskContact(row.channel, contact),
    inviteState: row.inviteState,
    linkExpiresAt: link.expiresAt,
    agreementId: account && belongsTo(row, account) ? row.agreementId : null,
  };
}

export function renewLink(change: Change, link: Link): { maskedContact: string } {
  const invitee = requireInvitee(change, link);
  const { row, contact } = invitee;
  if (!findLinkError(invitee, link)) refuse('link_still_valid');
  change.quotaUses.push(createResendQuotaUse(row));
  change.appendEvent('link_requested', { participantId: row.id }, row.id);
  change.notifyParticipant(row.id, 'new_link');
  return { maskedContact: maskContact(row.channel, contact) };
}

export function disownLink(change: Change, link: Link): void {
  const invitee = requireValidLink(change, link);
  refuseIf(AGREEMENT_GUARDS.disown(invitee));
  blockParticipant(change, invitee.row, 'wrong_contact');
}
