import type { Instant } from '../time';
import { hasActiveInvitation } from './access';
import type { AgreementState, Participant } from './model';
import { statusOf } from './progress';

/** These carry a link, minted when they are delivered. */
const LINK_KINDS = ['invitation', 'new_version', 'new_link', 'your_turn', 'reminder', 'completed'] as const;

export type MessageKind =
  | (typeof LINK_KINDS)[number]
  | 'receipt'
  | 'revoked'
  | 'removed'
  | 'cancelled'
  | 'expired'
  | 'someone_signed'
  | 'someone_declined'
  | 'someone_left'
  | 'contact_corrected'
  | 'wrong_contact'
  | 'cannot_sign'
  | 'not_delivered';

/** A queued message holds ids only: names and the contact are read when it is delivered. */
export interface Message {
  agreementId: string;
  kind: MessageKind;
  /** The current version when the message was queued. The recipient may have no access to later ones. */
  versionNumber: number;
  /** Null for the owner. */
  to: { participantId: string; linkEpoch: number } | null;
  /** The participant whom it is about or, for a receipt, the signature. */
  aboutId: string | null;
}

export function carriesLink(kind: MessageKind): boolean {
  return LINK_KINDS.some((linkKind) => linkKind === kind);
}

/** Null when a revoke, resend, correction, new version or erasure has overtaken the message. */
export function recipientOf(
  { owner, participants }: AgreementState,
  { to, kind }: Message,
): (Pick<Participant, 'channel'> & { contact: string; participant: Participant | null }) | null {
  if (!to) return owner.email ? { channel: 'email', contact: owner.email, participant: null } : null;
  const participant = participants.find(({ id }) => id === to.participantId);
  if (!participant?.contact || participant.erasedAt) return null;
  // A receipt is owed whatever happened since, and a row that has signed keeps its contact.
  if (participant.linkEpoch !== to.linkEpoch && kind !== 'receipt') return null;
  return { channel: participant.channel, contact: participant.contact, participant };
}

/** A call to sign that waited in the queue while the agreement closed, or while its reader answered. */
export function isOutdated(state: AgreementState, { kind, to }: Message, now: Instant): boolean {
  const status = statusOf(state.agreement, now);
  if (kind === 'invitation' || kind === 'new_version') return status === 'cancelled' || status === 'expired';
  if (kind !== 'your_turn' && kind !== 'reminder') return false;
  return (
    status !== 'pending' ||
    !state.participants.some((row) => row.id === to?.participantId && hasActiveInvitation(row))
  );
}
