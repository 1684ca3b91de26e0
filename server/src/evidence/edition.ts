import type { RosterEntry, Signature, Version } from '@handfast/core/agreement/model';
import { countingSignature, phaseOf } from '@handfast/core/agreement/progress';
import type { StoredRecord } from '@handfast/core/checker/record';
import { showDate } from '@handfast/core/lang/dates';
import type { Language } from '@handfast/core/lang/language';
import { getDisplayName, terms } from '@handfast/core/lang/terms';
import { directionOf } from '@handfast/core/text/blocks';
import type { Instant } from '@handfast/core/time';
import type { Written } from '../pdf/content';
import { pdfWords } from './lang/pdf';

/** A record that has passed the checker, and the circumstances in which files are made from it. */
export interface Edition {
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
  name: Written;
  signature: Signature | undefined;
}

export function written(text: string): Written {
  return { text, direction: directionOf(text) };
}

export function showTime({ language }: Edition, instant: Instant): string {
  return showDate(instant, 'full', language, 'UTC');
}

export function statusLine(edition: Edition): string {
  const { record, language, madeAt } = edition;
  const phase = phaseOf(record.agreement, madeAt);
  return phase === 'completed' && record.agreement.closedAt
    ? pdfWords[language].completed(showTime(edition, record.agreement.closedAt))
    : pdfWords[language].notCompleted(terms[language].phase[phase]);
}

/** The current version's signers and witnesses, each with the signature that counts. */
export function partiesOf({ record, version, language }: Edition): Party[] {
  return (version.roster ?? []).map((entry) => ({
    ...entry,
    name: written(getDisplayName(entry.name, language)),
    signature: countingSignature({ signatures: record.signatures, version }, entry.id),
  }));
}
