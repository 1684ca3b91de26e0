import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LOGO, renderLogoSvg } from '@handfast/core/logo';
import { palette } from '@handfast/core/palette';
import { NodeCompiler } from '@myriaddreamin/typst-ts-node-compiler';
import QRCode from 'qrcode';
import type { PdfJob } from './content';
import { facesFor, FONT_FILES, MONO, SANS } from './fonts';
import { createTextSanitizer } from './sanitize-text';
import { TEMPLATE } from './template';

/** Typst's root. Nothing is written there: the drawings are mapped into it from memory. */
const workspace = join(tmpdir(), 'handfast-pdf');
const compiler = NodeCompiler.create({ workspace, fontArgs: [{ fontPaths: FONT_FILES }] });

/** A tagged PDF/A-3a file, not yet sealed. */
export async function typeset(job: PdfJob): Promise<Uint8Array> {
  const printer = createTextSanitizer(facesFor(job.versionJson));
  const content = JSON.stringify(job.content, (_, value: unknown) =>
    typeof value === 'string' ? printer.sanitizeText(value) : value,
  );
  const serif = printer.getUsedFamilies();
  const [year, month, day, hour, minute, second] = job.madeAt.split(/\D/).map(Number);
  const setup = JSON.stringify({
    language: job.language,
    title: printer.sanitizeText(job.content.title.text),
    made: { year, month, day, hour, minute, second },
    url: job.verifyUrl,
    fonts: { serif, sans: [SANS.family, ...serif], mono: MONO.family },
    colors: palette.light,
    logo: renderLogoSvg(LOGO.size),
    qr: await QRCode.toString(job.verifyUrl, { type: 'svg', margin: 0 }),
  });
  try {
    job.images.forEach((jpeg, index) =>
      compiler.mapShadow(join(workspace, `${index}.jpg`), Buffer.from(jpeg)),
    );
    return compiler.pdf(
      { mainFileContent: TEMPLATE, inputs: { content, setup, version: job.versionJson } },
      { pdfStandard: 'a-3a', pdfTags: true },
    );
  } finally {
    compiler.resetShadow();
    compiler.evictCache(0);
  }
}
