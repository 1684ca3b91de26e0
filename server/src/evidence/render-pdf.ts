import { PAPER } from '@handfast/core/palette';
import sharp from 'sharp';
import type { Context } from '../context';
import type { ExportSource } from './export-source';
import { buildPdfJob } from './pdf-job';

/** About 220 dpi in a signature block. */
const PRINT_SIZE = {
  width: 620,
  height: 160,
  fit: 'inside',
  kernel: 'linear',
  withoutEnlargement: true,
} as const;

/** Typst embeds a JPEG without decoding or compressing it again. The package keeps the original PNG. */
function convertToPrintJpeg(png: Uint8Array): Promise<Uint8Array> {
  return sharp(png).flatten({ background: PAPER.sheet }).resize(PRINT_SIZE).jpeg({ quality: 80 }).toBuffer();
}

export async function renderPdf({ pdf }: Context, source: ExportSource): Promise<Uint8Array> {
  const job = buildPdfJob(source);
  const images: Uint8Array[] = [];
  // Sequential, so that 50 drawings cannot fill the thread pool that also validates new signatures.
  for (const png of job.images) images.push(await convertToPrintJpeg(png));
  return pdf.render({ ...job, images });
}
