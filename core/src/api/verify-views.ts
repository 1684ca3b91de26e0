import type { Phase, SigningRole, Status } from '../agreement/model';
import type { Instant } from '../time';

export type ExportKind = 'pdf' | 'evidence';

export interface ExportedFile {
  name: string;
  mediaType: string;
  bytes: Uint8Array;
}

export type CheckName = 'versions' | 'chain' | 'seal' | 'roster' | 'signatures' | 'status';

export interface Verification {
  title: string;
  versionNumber: number;
  sha256: string;
  status: Status;
  phase: Phase;
  closedAt: Instant | null;
  /** Initials are null for an erased person. */
  signers: { initials: string | null; role: SigningRole; signedAt: Instant | null }[];
  result: 'match' | 'mismatch' | 'integrity_error';
  checks: { name: CheckName; passed: boolean }[];
  eventCount: number;
  sealFingerprint: string;
}

/** `file` is null when this server never made a file with that hash for this agreement. */
export interface CopyCheck {
  file: { kind: ExportKind; versionNumber: number; status: Status; createdAt: Instant } | null;
}
