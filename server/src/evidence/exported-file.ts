import type { Agreement } from '@handfast/core/agreement/model';
import type { ExportedFile, ExportKind } from '@handfast/core/api/verify-views';

/** The name is plain ASCII, which every header, mail program and file system takes. */
export function toExportedFile(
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
