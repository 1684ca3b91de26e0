import type { Surface } from '../agreement/model';
import type { PasskeyRequestOptions } from '../api/ceremony-views';
import type { ApiClient } from '../api/client';
import type { Input } from '../api/requests';
import type { VersionView } from '../api/views';
import type { Language } from '../lang/language';
import type { Stroke } from './drawing';
import type { Deflate } from './png-encoder';
import type { CeremonyStorage, CeremonyStore } from './store';

export type PasskeyCredential = Input<'assertPasskey'>['credential'];

export interface CeremonyServices {
  /** With an `agreementId`, the account's own client. */
  api: ApiClient;
  entry: { linkToken: string } | { agreementId: string };
  storage: CeremonyStorage;
  language(): Language;
  now(): number;
  sha256(text: string): Promise<string>;
  deflate: Deflate;
  /** Gives null, or fails, when no passkey was used. */
  getPasskey(options: PasskeyRequestOptions): Promise<PasskeyCredential | null>;
  /** Null where the device cannot be asked, as in a browser. */
  unlock: (() => Promise<'passed' | 'refused' | 'no_lock'>) | null;
}

/** Nothing here rejects: what goes wrong becomes the state's `problem`, and the answer is false. */
export interface CeremonyFlow extends Pick<CeremonyStore, 'getState' | 'subscribe'> {
  surface: Surface;
  /** Returns to where this device left off, and sends nothing. */
  resume(): Promise<boolean>;
  sendCode(): Promise<boolean>;
  enterCode(typed: string): Promise<boolean>;
  declareEligibility(answers: Input<'declareEligibility'>): Promise<boolean>;
  /** The person has read this text and pressed Sign. Sends a code unless one still serves. */
  beginSigning(version: VersionView): Promise<boolean>;
  presentPasskey(): Promise<boolean>;
  skipPasskey(): Promise<boolean>;
  unlock(): Promise<boolean>;
  addStroke(stroke: Stroke): void;
  undo(): void;
  clear(): void;
  finishDrawing(): Promise<boolean>;
  backToDrawing(): void;
  sign(): Promise<boolean>;
  /** Logs an abandoned attempt if the server can be reached, and leaves either way. */
  cancel(): Promise<boolean>;
  /** Leaves a ceremony that can go no further, and keeps the drawing. */
  backToReview(): Promise<void>;
  /** For a failure of another call that was made with this ceremony's token. */
  reportError(error: unknown): Promise<void>;
}
