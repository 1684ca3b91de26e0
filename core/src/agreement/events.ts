import type { Instant } from '../time';
import type { Channel, DeliveryFailure, Factor, Role, SigningRole, Skip, Surface } from './model';

export const CEREMONY_STEPS = ['otp', 'passkey', 'device_auth', 'drawn', 'confirm'] as const;
export type CeremonyStep = (typeof CEREMONY_STEPS)[number];

export type ErasedPart =
  'name' | 'contact' | 'declared_name' | 'user_agent' | 'notes' | 'image' | 'assertion';

type Nothing = Record<string, never>;
type About = { participantId: string };
type During = { ceremonyId: string };

export type ParticipantFacts = About & {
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
  revision_started: Nothing;
  signing_resumed: { expiresAt: Instant };
  agreement_completed: { number: number; sha256: string };
  agreement_cancelled: Nothing;
  agreement_expired: Nothing;

  participant_added: ParticipantFacts;
  participant_updated: ParticipantFacts;
  contact_corrected: ParticipantFacts;
  participant_removed: About;
  order_changed: { orders: (About & { order: number | null })[] };

  invitations_sent: { participantIds: string[] };
  reminders_sent: { participantIds: string[] };
  invitation_resent: About;
  invitation_revoked: About;
  invitation_opened: About;
  link_requested: About;
  account_joined: About;
  delivery_failed: About & { cause: DeliveryFailure };
  eligibility_declared: About;
  declined: About & { noteCommitment: string };
  wrong_contact: About;
  cannot_sign: About;

  code_passed: During & { channel: Channel };
  passkey_passed: During;
  browser_auth_passed: During;
  device_auth_reported: During;
  step_skipped: During & Skip;
  ceremony_abandoned: During & { step: CeremonyStep };
  signed: During & {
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
  signature_voided: About & { signatureId: string; versionNumber: number };

  person_erased: About & { parts: ErasedPart[] };
  owner_erased: Nothing;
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
