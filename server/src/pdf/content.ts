import type { Language } from '@handfast/core/lang/language';
import type { Block } from '@handfast/core/text/blocks';
import type { Instant } from '@handfast/core/time';

/** Text that a person wrote, which may run right to left. */
export type DirectionalText = Pick<Block, 'text' | 'direction'>;

export interface Fact {
  label: string;
  lines: DirectionalText[];
  mono?: boolean;
}

export interface SignatureBlock {
  role: string;
  name: DirectionalText;
  note: string;
  /** `index` is the drawing's place in `PdfJob.images`. */
  drawing: { index: number; alt: string } | null;
}

/** Every word that the PDF prints. The template adds only the layout. */
export interface PdfContent {
  title: DirectionalText;
  subtitle: string;
  status: { completed: boolean; text: string };
  blocks: Block[];
  endOfText: string;
  signatures: { heading: string; blocks: SignatureBlock[] };
  disclaimer: string;
  certificate: {
    heading: string;
    intro: string;
    sections: { heading: DirectionalText; tag: string | null; facts: Fact[] }[];
  };
  footer: { hashLabel: string; hash: string; codeLabel: string; code: string; page: string; of: string };
}

export interface PdfJob {
  content: PdfContent;
  language: Language;
  madeAt: Instant;
  verifyUrl: string;
  /** The exact bytes that the version's hash covers, attached to the file. */
  versionJson: string;
  /** The drawn signatures, as JPEG. */
  images: Uint8Array[];
}

export interface SealKey {
  keyPem: string;
  certificatePem: string;
}

export interface WorkerRequest extends SealKey {
  job: PdfJob;
}

export type WorkerReply = { pdf: Uint8Array } | { failure: string };
