import type { Instant } from '../time';
import type { Channel, DeliveryFailure, Factor, Role, SigningRole, Skip, Surface } from './model';

export const CEREMONY_STEPS = ['otp', 'passkey', 'device_auth', 'drawn', 'confirm'] as const;
export type CeremonyStep = (typeof CEREMONY_STEPS)[number];

export type ErasedPart =
  'name' | 'contact' | 'declared_name' | 'user_agent' | 'notes' | 'image' | 'assertion';

type EmptyPayload = Record<string, never>;
type ParticipantReference = { participantId: string };
type CeremonyReference = { ceremonyId: string };

export type ParticipantSnapshot = ParticipantReference & {
  role: Role;
  order: number | null;
  channel: Channel;
  nameCommitment: string;
  contactCommitment: string;
};

/** Payloads hold ids, enums, hashes, deadlines and salted commitments, and never personal data. */
export interface EventPayloads {
  agreement_created: { verificationCode: string };
  version_frozen: { number: number; sha256: string };
  version_sent: { number: number; rosterSha256: string; expiresAt: Instant };
  revision_started: EmptyPayload;
  signing_resumed: { expiresAt: Instant };
  agreement_completed: { number: number; sha256: string };
  agreement_cancelled: EmptyPayload;
  agreement_expired: EmptyPayload;

  participant_added: ParticipantSnapshot;
  participant_updated: ParticipantSnapshot;
  contact_corrected: ParticipantSnapshot;
  participant_removed: ParticipantReference;
  order_changed: { orders: (ParticipantReference & { order: number | null })[] };

  invitations_sent: { participantIds: string[] };
  reminders_sent: { participantIds: string[] };
  invitation_resent: ParticipantReference;
  invitation_revoked: ParticipantReference;
  invitation_opened: ParticipantReference;
  link_requested: ParticipantReference;
  account_joined: ParticipantReference;
  delivery_failed: ParticipantReference & { cause: DeliveryFailure };
  eligibility_declared: ParticipantReference;
  declined: ParticipantReference & { noteCommitment: string };
  wrong_contact: ParticipantReference;
  cannot_sign: ParticipantReference;

  code_passed: CeremonyReference & { channel: Channel };
  passkey_passed: CeremonyReference;
  browser_auth_passed: CeremonyReference;
  device_auth_reported: CeremonyReference;
  step_skipped: CeremonyReference & Skip;
  ceremony_abandoned: CeremonyReference & { step: CeremonyStep };
  signed: CeremonyReference & {
    signatureId: string;
    versionNumber: number;
    versionSha256: string;
    rosterSha256: string;
    role: SigningRole;
    factors: Factor[];
    skips: Skip[];
    surface: Surface;
    channel: Channel;
    statementSha256: string;
    imageSha256: string;
    assertionSha256: string | null;
    contactCommitment: string;
    declaredNameCommitment: string;
    userAgentCommitment: string;
    ipHash: string;
  };
  signature_voided: ParticipantReference & { signatureId: string; versionNumber: number };

  person_erased: ParticipantReference & { parts: ErasedPart[] };
  owner_erased: EmptyPayload;
}

export type EventType = keyof EventPayloads;

export interface EventOf<T extends EventType> {
  agreementId: string;
  seq: number;
  type: T;
  /** Null for what the owner does as owner, and for what the server does. */
  actorParticipantId: string | null;
  payload: EventPayloads[T];
  at: Instant;
  prevEventHash: string;
  eventHash: string;
}

export type AgreementEvent = { [T in EventType]: EventOf<T> }[EventType];
