import type { Agreement } from '@handfast/core/agreement/model';
import type { ExportedFile, ExportKind } from '@handfast/core/api/verify-views';
import { checkRecord } from '@handfast/core/checker/check-record';
import { allPassed } from '@handfast/core/checker/faults';
import { refuse } from '@handfast/core/errors';
import { verifyUrl } from '@handfast/core/evidence/verification-code';
import type { Language } from '@handfast/core/lang/language';
import { PAPER } from '@handfast/core/palette';
import sharp from 'sharp';
import type { Context } from '../context';
import type { Edition } from './edition';
import { buildPdfJob } from './pdf-job';
import { readDrawings, readRecord, createCheckTools } from './records';

/** About 220 dpi in a signature block. */
const PRINT_SIZE = {
  width: 620,
  height: 160,
  fit: 'inside',
  kernel: 'linear',
  withoutEnlargement: true,
} as const;

/** Refuses a record that fails the checker: a seal on a file would vouch for it. */
export async function openEdition(
  context: Context,
  agreement: Agreement,
  language: Language,
): Promise<Edition> {
  const [record, drawings] = await context.transaction(
    async (tx) =>
      [await readRecord(tx, agreement.verificationCode), await readDrawings(tx, agreement.id)] as const,
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  const madeAt = context.now();
  if (!allPassed(await checkRecord(record, madeAt, createCheckTools(record, context.seal))))
    refuse('integrity_error');
  return {
    record,
    version: record.versions.at(-1) ?? refuse('no_version'),
    drawings,
    language,
    madeAt,
    verifyUrl: verifyUrl(context.settings.publicUrl, agreement.verificationCode),
    sealFingerprint: context.seal.certificate.fingerprint,
  };
}

/** Typst embeds a JPEG without decoding or compressing it again. The package keeps the original PNG. */
function convertToPrintJpeg(png: Uint8Array): Promise<Uint8Array> {
  return sharp(png).flatten({ background: PAPER.sheet }).resize(PRINT_SIZE).jpeg({ quality: 80 }).toBuffer();
}

export async function makePdf({ pdf }: Context, edition: Edition): Promise<Uint8Array> {
  const job = buildPdfJob(edition);
  const images: Uint8Array[] = [];
  // Sequential, so that 50 drawings cannot fill the thread pool that also validates new signatures.
  for (const png of job.images) images.push(await convertToPrintJpeg(png));
  return pdf.render({ ...job, images });
}

/** The name is plain ASCII, which every header, mail program and file system takes. */
export function asFile(
  { title, verificationCode }: Agreement,
  kind: ExportKind,
  bytes: Uint8Array,
): ExportedFile {
  const words = title
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .slice(0, 60)
    .match(/[a-z\d]+/g);
  const stem = [...(words ?? ['handfast']), verificationCode].join('-');
  const extension = kind === 'pdf' ? 'pdf' : 'zip';
  return { name: `${stem}.${extension}`, mediaType: `application/${extension}`, bytes };
}
