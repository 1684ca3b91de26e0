import type { RosterEntry, Signature, Version } from '@handfast/core/agreement/model';
import { findCurrentSignature, phaseOf } from '@handfast/core/agreement/progress';
import type { StoredRecord } from '@handfast/core/checker/record';
import { formatDate } from '@handfast/core/lang/dates';
import type { Language } from '@handfast/core/lang/language';
import { getDisplayName, glossary } from '@handfast/core/lang/glossary';
import { directionOf } from '@handfast/core/text/blocks';
import type { Instant } from '@handfast/core/time';
import type { DirectionalText } from '../pdf/content';
import { pdfWords } from './lang/pdf';

/** A record that has passed the checker, and the circumstances in which files are made from it. */
export interface ExportSource {
  record: StoredRecord;
  version: Version;
  /** PNG files by signature id. */
  drawings: Map<string, Uint8Array>;
  language: Language;
  madeAt: Instant;
  verifyUrl: string;
  sealFingerprint: string;
}

export interface Party extends Omit<RosterEntry, 'name'> {
  name: DirectionalText;
  signature: Signature | undefined;
}

export function toDirectionalText(text: string): DirectionalText {
  return { text, direction: directionOf(text) };
}

export function formatUtcTime({ language }: ExportSource, instant: Instant): string {
  return formatDate(instant, 'full', language, 'UTC');
}

export function formatExportStatus(source: ExportSource): string {
  const { record, language, madeAt } = source;
  const phase = phaseOf(record.agreement, madeAt);
  return phase === 'completed' && record.agreement.closedAt
    ? pdfWords[language].completed(formatUtcTime(source, record.agreement.closedAt))
    : pdfWords[language].notCompleted(glossary[language].phase[phase]);
}

/** The current version's signers and witnesses, each with the signature that counts. */
export function listExportParties({ record, version, language }: ExportSource): Party[] {
  return (version.roster ?? []).map((entry) => ({
    ...entry,
    name: toDirectionalText(getDisplayName(entry.name, language)),
    signature: findCurrentSignature({ signatures: record.signatures, version }, entry.id),
  }));
}
