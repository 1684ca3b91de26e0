import type { Landing } from '../api/views';
import { refuse, refuseIf, type ErrorCode } from '../errors';
import { LIFETIME } from '../limits';
import { maskContact } from '../people/contact';
import { later, type Instant } from '../time';
import { belongsTo, getSentName, lostAccess, sentRole } from './access';
import type { Change } from './change';
import { AGREEMENT_GUARDS, situate, type Moment, type Situation } from './guards';
import { newLinkUse } from './invitations';
import type { AccountCaller, Link, Participant } from './model';
import { bar } from './responses';

export type Invitee = Situation & { row: Participant; contact: string };

export function newLink(id: string, row: Participant, now: Instant): Link {
  const { agreementId, linkEpoch, accessEpoch } = row;
  return {
    id,
    agreementId,
    participantId: row.id,
    linkEpoch,
    accessEpoch,
    expiresAt: later(now, LIFETIME.link),
  };
}

/** The holder of a link or a ceremony. If they have lost access, the refusal says why. */
export function inviteeOf(moment: Moment, held: Pick<Link, 'participantId' | 'accessEpoch'>): Invitee {
  const row = moment.state.participants.find(({ id }) => id === held.participantId) ?? refuse('not_found');
  refuseIf(lostAccess(row, held.accessEpoch));
  const situation = situate(moment, { isOwner: false, row, role: sentRole(moment.state, row) });
  return { ...situation, row, contact: row.contact ?? refuse('not_found') };
}

function staleness({ row, now }: Invitee, link: Link): ErrorCode | null {
  if (link.linkEpoch !== row.linkEpoch) return 'link_replaced';
  return link.expiresAt <= now ? 'link_expired' : null;
}

export function followLink(moment: Moment, link: Link): Invitee {
  const invitee = inviteeOf(moment, link);
  refuseIf(staleness(invitee, link));
  return invitee;
}

/** Changes nothing and logs nothing: mail scanners load links. */
export function landingOf(moment: Moment, link: Link, account: AccountCaller | null): Landing {
  const { state, row, contact, phase } = followLink(moment, link);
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
  const invitee = inviteeOf(change, link);
  const { row, contact } = invitee;
  if (!staleness(invitee, link)) refuse('link_still_valid');
  change.quotaUses.push(newLinkUse(row));
  change.log('link_requested', { participantId: row.id }, row.id);
  change.tell(row.id, 'new_link');
  return { maskedContact: maskContact(row.channel, contact) };
}

export function disownLink(change: Change, link: Link): void {
  const invitee = followLink(change, link);
  refuseIf(AGREEMENT_GUARDS.disown(invitee));
  bar(change, invitee.row, 'wrong_contact');
}
