import type { Instant } from '../time';
import type { CeremonyView, CodeSent, PasskeyCreationOptions, PasskeyRequestOptions } from './ceremony-views';
import type { Input } from './requests';
import { OPERATIONS, type Operation } from './routes';
import type { CopyCheck, ExportedFile, Verification } from './verify-views';
import type {
  AgreementSummary,
  AgreementView,
  History,
  Landing,
  ParticipantView,
  PasskeyView,
  Receipt,
  ServiceView,
  SignatureView,
  Suggestion,
  UserView,
  VersionDiff,
  VersionListing,
  VersionView,
} from './views';

type EmptyObject = Record<string, never>;

export interface Outputs {
  getService: ServiceView;

  requestSignInCode: { expiresAt: Instant };
  signIn: { token: string; user: UserView };
  confirmSignIn: EmptyObject;
  signOut: EmptyObject;
  getMe: UserView;
  updateMe: UserView;
  deleteMe: EmptyObject;
  confirmEligibility: UserView;
  listPasskeys: { items: PasskeyView[] };
  beginPasskey: PasskeyCreationOptions;
  addPasskey: PasskeyView;
  removePasskey: EmptyObject;
  listSuggestions: { items: Suggestion[] };

  createAgreement: AgreementView;
  listAgreements: { items: AgreementSummary[]; nextCursor: string | null };
  getAgreement: AgreementView;
  deleteAgreement: EmptyObject;
  freeze: VersionView;
  listVersions: { items: VersionListing[] };
  getVersion: VersionView;
  /** Null when there is no earlier version to compare with. */
  getDiff: { diff: VersionDiff | null };
  send: AgreementView;
  revise: AgreementView;
  resume: AgreementView;
  cancel: AgreementView;
  decline: AgreementView;
  disown: EmptyObject;
  getHistory: History;
  listSignatures: { items: SignatureView[] };
  exportFile: ExportedFile;

  addParticipant: ParticipantView;
  updateParticipant: ParticipantView;
  removeParticipant: EmptyObject;
  resend: ParticipantView;
  revoke: ParticipantView;
  setOrder: AgreementView;

  readLink: Landing;
  renewLink: { maskedContact: string };
  disownLink: EmptyObject;

  startCeremony: CodeSent;
  passCode: { token: string; agreementId: string; ceremony: CeremonyView };
  abandon: EmptyObject;
  claimInvitation: { agreementId: string };
  getCeremony: CeremonyView;
  declareEligibility: CeremonyView;
  challengePasskey: PasskeyRequestOptions;
  assertPasskey: CeremonyView;
  skipPasskey: CeremonyView;
  reportDeviceAuth: CeremonyView;
  sign: Receipt;

  verify: Verification;
  checkCopy: CopyCheck;
}

type Calls = {
  [N in Operation]: EmptyObject extends Input<N>
    ? (input?: Input<N>) => Promise<Outputs[N]>
    : (input: Input<N>) => Promise<Outputs[N]>;
};

/** One method for each route. Every failure is a `Refusal`. */
export interface ApiClient extends Calls {
  /** The same client with a sign-in's or a ceremony's token as its bearer. */
  as(token: string): ApiClient;
}

type Transport = (operation: Operation, input: object, token: string | null) => Promise<unknown>;

export function createClient(transport: Transport, token: string | null = null): ApiClient {
  const calls = Object.fromEntries(
    OPERATIONS.map((operation) => [operation, (input: object = {}) => transport(operation, input, token)]),
  ) as unknown as Calls;
  return { ...calls, as: (bearer) => createClient(transport, bearer) };
}
