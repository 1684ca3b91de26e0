import type { AgreementEvent } from '../agreement/events';
import type {
  ChainHead,
  Channel,
  DeliveryFailure,
  Factor,
  InviteState,
  Phase,
  Role,
  SigningRole,
  Skip,
  Status,
  Version,
} from '../agreement/model';
import type { Language } from '../lang/language';
import type { Instant } from '../time';

// What the API answers. A null name always means an erased person: show it with `getDisplayName`.

export interface ServiceView {
  publicUrl: string;
  smsEnabled: boolean;
  operator: { name: string; contact: string };
  sealFingerprint: string;
}

export interface UserView {
  id: string;
  email: string;
  legalName: string | null;
  birthDate: string | null;
  eligibilityConfirmedAt: Instant | null;
  language: Language;
  createdAt: Instant;
}

export interface PasskeyView {
  id: string;
  label: string;
  createdAt: Instant;
}

export interface Suggestion {
  name: string;
  channel: Channel;
  contact: string;
}

export interface AgreementSummary {
  id: string;
  title: string;
  status: Status;
  phase: Phase;
  isOwner: boolean;
  versionNumber: number | null;
  signedCount: number;
  requiredCount: number;
  yourTurn: boolean;
  /** The names of those whose turn it is. */
  waitingFor: (string | null)[];
  /** What the owner has to put right, if anything. */
  trouble: ParticipantLabel | null;
  updatedAt: Instant;
  expiresAt: Instant | null;
}

/** The one word for a row: its stored state, or a derived label that says more. */
export type ParticipantLabel =
  | InviteState
  | 'waiting'
  | 'not_delivered'
  | 'link_expired'
  | 'wrong_contact'
  | 'cannot_sign'
  | 'must_sign_again'
  | 'erased';

/** `edit` covers name, role and order; `correct_contact` covers channel and contact. */
export type ParticipantAction = 'edit' | 'correct_contact' | 'remove' | 'resend' | 'revoke';

export type AgreementAction =
  | 'freeze'
  | 'add_participant'
  | 'add_viewer'
  | 'send'
  | 'revise'
  | 'resume'
  | 'cancel'
  | 'delete'
  | 'copy'
  | 'sign'
  | 'decline'
  | 'disown'
  | 'read_history'
  | 'export_pdf'
  | 'export_evidence';

/** An owner's action that unblocks a participant. */
export type Remedy = 'resend' | 'correct_contact' | 'revise';

export interface ParticipantView {
  id: string;
  name: string | null;
  role: Role;
  channel: Channel;
  /** Whole for the owner and for oneself, masked for other parties, and null for a viewer. */
  contact: string | null;
  order: number | null;
  inviteState: InviteState;
  label: ParticipantLabel;
  isYou: boolean;
  theirTurn: boolean;
  /** When they signed the current version. */
  signedAt: Instant | null;
  /** The last version that they signed, if that signature no longer counts. */
  voidedVersion: number | null;
  declineNote: string | null;
  deliveryFailure: DeliveryFailure | null;
  /** Whether any invitation was ever sent for this row, including to a contact that was since corrected. */
  wasInvited: boolean;
  /** Whether sending a version, or a copy of the agreement, would invite them. Always false for a non-owner. */
  willBeInvited: boolean;
  /** What the caller may do to this row now. */
  actions: ParticipantAction[];
  /** The caller's allowed remedies if this row is blocked, most suitable first. */
  remedies: Remedy[];
}

/** The one thing that most stands between the agreement and its completion. */
export type Blocker =
  | {
      kind:
        | 'no_version'
        | 'participant_erased'
        | 'no_signer'
        | 'order_incomplete'
        | 'not_sent'
        | 'being_revised'
        | 'roster_changed';
    }
  /** The row's label says what is wrong. `remedy` is null for everyone but the owner. */
  | { kind: 'participant'; participantId: string; remedy: Remedy | null }
  | { kind: 'your_turn' };

export type VersionView = Omit<Version, 'createdBy' | 'roster'>;

export interface AgreementView extends AgreementSummary {
  ownerName: string | null;
  /** Both null until the first freeze. */
  verificationCode: string | null;
  verifyUrl: string | null;
  createdAt: Instant;
  closedAt: Instant | null;
  currentVersion: VersionView | null;
  /** By signing order, then as added; viewers last. */
  participants: ParticipantView[];
  /** What the caller may do now. */
  actions: AgreementAction[];
  blocker: Blocker | null;
}

/** To anyone but the owner, a version that was never sent has no title, and its text is not found. */
export interface VersionListing {
  number: number;
  sha256: string;
  title: string | null;
  frozenAt: Instant;
  sentAt: Instant | null;
}

export interface DiffSpan {
  change: 'same' | 'added' | 'removed';
  text: string;
}

export interface Party {
  name: string | null;
  role: SigningRole;
  order: number | null;
}

export interface VersionDiff {
  from: number;
  to: number;
  /** Leaving out the removed spans gives version `to` exactly, `#` marks and line ends included. */
  title: DiffSpan[];
  body: DiffSpan[];
  /** Only those who were added, removed or changed. */
  parties: { before: Party | null; after: Party | null }[];
  changeCount: number;
}

export interface History {
  items: AgreementEvent[];
  /** Names by participant id. Someone whom the caller may not know of is absent. */
  people: Record<string, string | null>;
  /** Decline notes by the `seq` of their event. */
  notes: Record<number, string>;
}

export interface SignatureDetails {
  participantId: string;
  role: SigningRole;
  versionNumber: number;
  versionSha256: string;
  factors: Factor[];
  skips: Skip[];
  signedAt: Instant;
}

export interface SignatureView extends SignatureDetails {
  id: string;
  name: string | null;
  declaredName: string | null;
  voided: boolean;
  /** Base64; null once erased. */
  drawnImagePng: string | null;
}

/** What a live link shows before any code. A dead one is refused with a `link_…` code that says why. */
export interface Landing {
  title: string;
  phase: Phase;
  ownerName: string | null;
  /** Masked. */
  ownerEmail: string | null;
  name: string | null;
  role: Role;
  channel: Channel;
  maskedContact: string;
  inviteState: InviteState;
  linkExpiresAt: Instant;
  /** Set only when the caller is signed in to the account that this invitation belongs to. */
  agreementId: string | null;
}

export interface Receipt extends SignatureDetails {
  signatureId: string;
  agreementId: string;
  title: string;
  verificationCode: string;
  chainHead: ChainHead;
  sealFingerprint: string;
  /** The agreement's status now. */
  status: Status;
}
