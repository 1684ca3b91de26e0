import type { AgreementEvent, ErasedPart, EventOf } from '../agreement/events';
import type { Agreement, Version } from '../agreement/model';
import { computeCommitment, type Sha256 } from '../evidence/hashes';
import type { Instant } from '../time';
import type { Opening } from './evidence';
import { applyParticipantEvent, type ParticipantStates } from './participant-states';

/** What the events alone say. Everything else is held against this. */
export interface ReplayedState {
  agreement: Pick<Agreement, 'status' | 'expiresAt' | 'firstSentAt'> & Partial<Agreement>;
  currentVersionNumber: number;
  versions: Map<number, Pick<Version, 'sha256' | 'frozenAt' | 'sentAt' | 'rosterSha256'>>;
  signatures: Map<string, { event: EventOf<'signed'>; voidedAt: Instant | null }>;
  participants: ParticipantStates;
  erased: Map<string, ErasedPart[]>;
}

function assignFields<T extends object>(entry: T | undefined, fields: Partial<T>): void {
  if (entry) Object.assign(entry, fields);
}

function applyAgreementEvent(replayed: ReplayedState, event: AgreementEvent): unknown {
  const { agreement, versions, signatures, erased } = replayed;
  const { type, payload, at } = event;
  switch (type) {
    case 'agreement_created':
      return assignFields(agreement, { verificationCode: payload.verificationCode, createdAt: at });
    case 'version_frozen':
      replayed.currentVersionNumber = payload.number;
      return versions.set(payload.number, {
        sha256: payload.sha256,
        frozenAt: at,
        sentAt: null,
        rosterSha256: null,
      });
    case 'version_sent':
      assignFields(versions.get(payload.number), { sentAt: at, rosterSha256: payload.rosterSha256 });
      agreement.firstSentAt ??= at;
      return assignFields(agreement, { status: 'pending', expiresAt: payload.expiresAt });
    case 'signing_resumed':
      return assignFields(agreement, { status: 'pending', expiresAt: payload.expiresAt });
    case 'revision_started':
      return assignFields(agreement, { status: 'draft', expiresAt: null });
    case 'agreement_completed':
      return assignFields(agreement, { status: 'completed', closedAt: at });
    case 'agreement_cancelled':
      return assignFields(agreement, { status: 'cancelled', closedAt: at });
    case 'agreement_expired':
      return assignFields(agreement, { status: 'expired', closedAt: agreement.expiresAt });
    case 'signed':
      return signatures.set(payload.signatureId, { event, voidedAt: null });
    case 'signature_voided':
      return assignFields(signatures.get(payload.signatureId), { voidedAt: at });
    case 'contact_corrected':
      return erased.delete(payload.participantId);
    case 'person_erased':
      return erased.set(payload.participantId, payload.parts);
  }
}

export function createReplayedState(): ReplayedState {
  return {
    agreement: { status: 'draft', expiresAt: null, firstSentAt: null, closedAt: null },
    currentVersionNumber: 0,
    versions: new Map(),
    signatures: new Map(),
    participants: new Map(),
    erased: new Map(),
  };
}

export function applyEvent(replayed: ReplayedState, event: AgreementEvent): void {
  applyAgreementEvent(replayed, event);
  applyParticipantEvent(replayed.participants, event);
}

/** Replays `events` at the first call, so that a malformed event throws inside the check that needs the state. */
export function createLazyReplay(events: AgreementEvent[]): () => ReplayedState {
  let cachedState: ReplayedState | undefined;
  function replayEvents(): ReplayedState {
    const replayed = createReplayedState();
    for (const event of events) applyEvent(replayed, event);
    return replayed;
  }
  return () => (cachedState ??= replayEvents());
}

export function wasErased({ erased }: ReplayedState, participantId: string, part: ErasedPart): boolean {
  return erased.get(participantId)?.includes(part) ?? false;
}

/** A personal value opens its commitment, unless an event says that it was erased or the format withholds it. */
export function verifyCommitment(
  sha256: Sha256,
  opening: Opening | undefined,
  commitment: string,
  mayBe: { erased: boolean; withheld?: boolean },
): boolean {
  if (opening === undefined) return mayBe.withheld ?? false;
  return opening === null
    ? mayBe.erased
    : computeCommitment(sha256, opening.value, opening.salt) === commitment;
}
