import type { ExportedFile } from '@handfast/core/api/verify-views';
import type { Language } from '@handfast/core/lang/language';

export interface Fact {
  label: string;
  value: string;
  format?: 'code' | 'hash';
}

export interface LabelledLink {
  label: string;
  url: string;
}

/** What a message says, as plain text, before it is laid out for e-mail or SMS. */
export interface MessageContent {
  language: Language;
  subject: string;
  /** The subject, unless given. */
  heading?: string;
  paragraphs: string[];
  code?: string;
  quote?: string;
  facts: Fact[];
  action?: LabelledLink;
  footnotes: string[];
  privacy: LabelledLink;
  attachments: ExportedFile[];
  smsText: string;
}
