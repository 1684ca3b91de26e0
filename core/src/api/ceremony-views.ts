import type { Channel, Factor, Skip, Surface } from '../agreement/model';
import type { ErrorCode } from '../errors';
import type { Language } from '../lang/language';
import type { Instant } from '../time';
import type { Receipt } from './views';

export interface CodeSent {
  ceremonyId: string;
  channel: Channel;
  maskedContact: string;
  expiresAt: Instant;
}

export interface CeremonyView {
  ceremonyId: string;
  agreementId: string;
  participantId: string;
  versionId: string;
  surface: Surface;
  language: Language;
  /** What the server waits for. Drawing and confirming both happen during `drawn`. */
  step: 'eligibility' | 'passkey' | 'device_auth' | 'drawn' | 'signed';
  factors: Factor[];
  /** Those logged so far, and those that the server will log by itself. */
  skips: Skip[];
  declaredName: string | null;
  /** The sentence to show word for word at the confirmation; null for a viewer. */
  consent: string | null;
  /** Why this ceremony cannot sign now. It can still read. */
  blocked: ErrorCode | null;
  receipt: Receipt | null;
}

interface CredentialDescriptor {
  id: string;
  type: 'public-key';
}

/** WebAuthn's options in their JSON form, without extensions. */
export interface PasskeyRequestOptions {
  challenge: string;
  rpId: string;
  allowCredentials: CredentialDescriptor[];
  userVerification: 'required';
  timeout: number;
}

export interface PasskeyCreationOptions {
  challenge: string;
  rp: { id: string; name: string };
  user: { id: string; name: string; displayName: string };
  pubKeyCredParams: { type: 'public-key'; alg: number }[];
  excludeCredentials: CredentialDescriptor[];
  authenticatorSelection: { residentKey: 'preferred'; userVerification: 'required' };
  attestation: 'none';
  timeout: number;
}
