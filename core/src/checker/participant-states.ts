import type { AgreementEvent, EventType, ParticipantSnapshot } from '../agreement/events';
import type { InviteState } from '../agreement/model';
import { getEventParticipantIds } from '../history/describe-event';
import type { Instant } from '../time';

/** A participant as derived from the events alone. */
interface ParticipantState extends ParticipantSnapshot {
  inviteState: InviteState;
  removedAt: Instant | null;
  noteCommitments: string[];
}

/** Keyed by participant id. */
export type ParticipantStates = Map<string, ParticipantState>;

const NEXT_INVITE_STATE: Partial<Record<EventType, InviteState>> = {
  contact_corrected: 'not_sent',
  invitations_sent: 'sent',
  invitation_resent: 'sent',
  invitation_opened: 'opened',
  invitation_revoked: 'revoked',
  signed: 'signed',
  declined: 'declined',
  wrong_contact: 'declined',
  cannot_sign: 'declined',
};

export function applyParticipantEvent(participants: ParticipantStates, event: AgreementEvent): void {
  const { type, payload } = event;
  if (type === 'participant_added') {
    participants.set(payload.participantId, {
      ...payload,
      inviteState: 'not_sent',
      removedAt: null,
      noteCommitments: [],
    });
  }
  for (const [index, id] of getEventParticipantIds(event).entries()) {
    const participant = participants.get(id);
    if (!participant) continue;
    participant.inviteState = NEXT_INVITE_STATE[type] ?? participant.inviteState;
    if (type === 'participant_updated' || type === 'contact_corrected') Object.assign(participant, payload);
    if (type === 'contact_corrected') participant.noteCommitments = [];
    if (type === 'order_changed') Object.assign(participant, payload.orders[index]);
    if (type === 'participant_removed') participant.removedAt = event.at;
    if (type === 'declined') participant.noteCommitments.push(payload.noteCommitment);
  }
}
