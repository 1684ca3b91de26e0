import type { Language } from '../lang/language';
import type { Instant } from '../time';

export const STATUSES = ['draft', 'pending', 'completed', 'cancelled', 'expired'] as const;
export const ROLES = ['signer', 'witness', 'viewer'] as const;
export const CHANNELS = ['email', 'phone'] as const;
export const FACTORS = ['otp', 'passkey', 'device_auth', 'drawn'] as const;

export type Status = (typeof STATUSES)[number];
/** A status, with a draft that was once sent told apart. */
export type Phase = Status | 'revising';
export type Role = (typeof ROLES)[number];
export type SigningRole = Exclude<Role, 'viewer'>;
export type Channel = (typeof CHANNELS)[number];
export type Factor = (typeof FACTORS)[number];
export type InviteState = 'not_sent' | 'sent' | 'opened' | 'signed' | 'declined' | 'revoked';
export type Surface = 'app' | 'web';
export type DeliveryFailure = 'refused' | 'unreachable';

export interface ChainHead {
  seq: number;
  hash: string;
}

export interface Agreement {
  id: string;
  ownerId: string;
  title: string;
  /** As stored: `phaseOf` also knows that a deadline has passed. */
  status: Status;
  currentVersionId: string | null;
  verificationCode: string;
  createdAt: Instant;
  updatedAt: Instant;
  firstSentAt: Instant | null;
  expiresAt: Instant | null;
  remindAt: Instant | null;
  closedAt: Instant | null;
  /** Rises at each Revise, Resume and Send; a ceremony from an earlier round cannot sign. */
  round: number;
  headSeq: number;
  headHash: string;
}

/** Name and address are null once the account is deleted. */
export interface Owner {
  legalName: string | null;
  email: string | null;
  language: Language;
}

/** What the roster's hash covers of one person. */
export interface RosterCommitment {
  id: string;
  role: SigningRole;
  order: number | null;
  nameCommitment: string;
}

/** Name and salt are null once erased. */
export interface RosterEntry extends RosterCommitment {
  name: string | null;
  nameSalt: string | null;
}

export interface Version {
  id: string;
  agreementId: string;
  number: number;
  title: string;
  body: string;
  sha256: string;
  frozenAt: Instant;
  createdBy: string;
  /** These three are set when the version is sent. */
  sentAt: Instant | null;
  roster: RosterEntry[] | null;
  rosterSha256: string | null;
}

export interface DeclineNote {
  /** The event that holds its commitment. */
  seq: number;
  text: string;
  salt: string;
}

/** Name, contact and their salts are null once erased. */
export interface Participant {
  id: string;
  agreementId: string;
  /** The account that a phone row joined. An e-mail row belongs to whichever account has its address. */
  userId: string | null;
  /** The event that added the row, which orders the list. */
  addedSeq: number;
  name: string | null;
  nameSalt: string | null;
  role: Role;
  channel: Channel;
  contact: string | null;
  contactSalt: string | null;
  order: number | null;
  inviteState: InviteState;
  /** Why a declined row cannot simply be invited again. */
  bar: 'wrong_contact' | 'cannot_sign' | null;
  /** Given with the eligibility answers, so set only once those have passed. */
  declaredName: string | null;
  language: Language | null;
  declineNotes: DeclineNote[];
  deliveryFailure: DeliveryFailure | null;
  /** Links and queued messages from an earlier link epoch are dead. */
  linkEpoch: number;
  /** Links, codes and ceremonies from an earlier access epoch are dead. */
  accessEpoch: number;
  linkSentAt: Instant | null;
  codePassedAt: Instant | null;
  removedAt: Instant | null;
  /** When the person's account was deleted. */
  erasedAt: Instant | null;
}

export interface Skip {
  step: 'passkey' | 'browser_auth';
  reason: 'not_registered' | 'unusable_in_browser' | 'unavailable';
}

/** A checked WebAuthn assertion. Bytes are base64url; the public key is COSE. */
export interface Assertion {
  rpId: string;
  credentialId: string;
  publicKey: string;
  authenticatorData: string;
  clientDataJSON: string;
  signature: string;
}

/** What the rules and a receipt need to know of a signature. */
export interface SignatureSummary {
  id: string;
  participantId: string;
  versionNumber: number;
  versionSha256: string;
  role: SigningRole;
  factors: Factor[];
  skips: Skip[];
  signedAt: Instant;
  voidedAt: Instant | null;
  /** The chain's head and the sealing certificate when it was made. */
  headSeq: number;
  headHash: string;
  sealFingerprint: string;
}

/** Values with a salt are null, as is the salt, once erased. The image is stored beside it. */
export interface Signature extends SignatureSummary {
  agreementId: string;
  versionId: string;
  rosterSha256: string;
  surface: Surface;
  consent: string;
  nonce: string;
  assertion: Assertion | null;
  imageSha256: string;
  channel: Channel;
  contact: string | null;
  contactSalt: string | null;
  declaredName: string | null;
  declaredNameSalt: string | null;
  userAgent: string | null;
  userAgentSalt: string | null;
  ipHash: string;
}

/** All that the rules read. Once an agreement has been sent, its current version is always a sent one. */
export interface AgreementState {
  agreement: Agreement;
  owner: Owner;
  version: Version | null;
  participants: Participant[];
  signatures: SignatureSummary[];
}

export interface AccountCaller {
  kind: 'account';
  userId: string;
  email: string;
}

/** Someone who passed a ceremony's code. */
export interface GuestCaller {
  kind: 'guest';
  participantId: string;
  accessEpoch: number;
  /** The version that was current when the ceremony started. */
  versionId: string;
}

export type Caller = AccountCaller | GuestCaller;

export interface Link {
  id: string;
  agreementId: string;
  participantId: string;
  linkEpoch: number;
  accessEpoch: number;
  expiresAt: Instant;
}

export interface Ceremony {
  id: string;
  agreementId: string;
  participantId: string;
  versionId: string;
  linkId: string | null;
  round: number;
  accessEpoch: number;
  surface: Surface;
  language: Language;
  nonce: string;
  /** The factors that the server saw pass, in order. */
  factors: Factor[];
  skips: Skip[];
  assertion: Assertion | null;
  lastActiveAt: Instant;
  abandonedAt: Instant | null;
}
