import { refuse, type ErrorCode } from '../errors';
import { computeCommitment, hashEvent, type Sha256 } from '../evidence/hashes';
import type { QuotaUse } from '../quotas';
import type { Instant } from '../time';
import type { AgreementEvent, EventPayloads, EventType } from './events';
import { carriesLink, type Message, type MessageKind } from './messages';
import type { Agreement, AgreementState, Participant } from './model';

/** All that the rules take from the outside world. */
export interface RuleContext {
  publicUrl: string;
  now: Instant;
  newId(): string;
  randomHex(bytes: number): string;
  sha256: Sha256;
  /** Why this server will not text that number, if it will not. */
  findPhoneError(phone: string): ErrorCode | null;
}

const SALT_BYTES = 16;

/**
 * What one action does to one agreement: the next state, and the events, messages and quota uses that must be
 * stored with it or not at all. Records are replaced and never altered, so a store finds what changed by identity,
 * and a rule that refuses halfway leaves nothing behind.
 */
export class Change {
  readonly events: AgreementEvent[] = [];
  readonly messages: Message[] = [];
  readonly quotaUses: QuotaUse[] = [];
  readonly now: Instant;

  constructor(
    public state: AgreementState,
    readonly context: RuleContext,
  ) {
    this.now = context.now;
  }

  updateState(parts: Partial<AgreementState>): void {
    this.state = { ...this.state, ...parts };
  }

  setAgreement(fields: Partial<Agreement>): void {
    this.updateState({ agreement: { ...this.state.agreement, ...fields } });
  }

  getParticipant(id: string): Participant {
    return this.state.participants.find((participant) => participant.id === id) ?? refuse('not_found');
  }

  setParticipant(id: string, fields: Partial<Participant>): Participant {
    const next = { ...this.getParticipant(id), ...fields };
    this.updateState({ participants: this.state.participants.map((row) => (row.id === id ? next : row)) });
    return next;
  }

  appendEvent<T extends EventType>(
    type: T,
    payload: EventPayloads[T],
    actorParticipantId: string | null = null,
  ): void {
    const { id: agreementId, headSeq, headHash } = this.state.agreement;
    const event = {
      agreementId,
      seq: headSeq + 1,
      type,
      actorParticipantId,
      payload,
      at: this.now,
      prevEventHash: headHash,
    };
    const eventHash = hashEvent(this.context.sha256, event);
    this.events.push({ ...event, eventHash } as AgreementEvent);
    this.setAgreement({ headSeq: event.seq, headHash: eventHash, updatedAt: this.now });
  }

  notifyParticipant(participantId: string, kind: MessageKind, aboutId: string | null = null): void {
    if (carriesLink(kind))
      this.setParticipant(participantId, { linkSentAt: this.now, deliveryFailure: null });
    const to = { participantId, linkEpoch: this.getParticipant(participantId).linkEpoch };
    this.queueMessage({ kind, to, aboutId });
  }

  notifyOwner(kind: MessageKind, aboutId: string | null = null): void {
    this.queueMessage({ kind, to: null, aboutId });
  }

  private queueMessage(message: Pick<Message, 'kind' | 'to' | 'aboutId'>): void {
    const { agreementId, number: versionNumber } = this.state.version ?? refuse('no_version');
    this.messages.push({ ...message, agreementId, versionNumber });
  }

  newSalt(): string {
    return this.context.randomHex(SALT_BYTES);
  }

  /** An erased value has no salt, and gets a commitment that nobody can open. */
  computeCommitment(value: string | null, salt: string | null): string {
    return computeCommitment(this.context.sha256, value ?? '', salt ?? this.newSalt());
  }
}
