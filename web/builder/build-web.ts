import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { bundle } from './bundle';
import { logoSvg } from './drawings';
import { pageHtml } from './page';

const PAGES = ['index', 'sign', 'verify', 'notices'];

async function writeServed(path: string, contents: Uint8Array | string): Promise<void> {
  await writeFile(path, contents);
  if (/\.woff2?$/.test(path)) return;
  // Brotli's best takes seconds on the megabyte of the QR decoder.
  const params = { [constants.BROTLI_PARAM_QUALITY]: path.endsWith('.wasm') ? 6 : 11 };
  await writeFile(`${path}.br`, await promisify(brotliCompress)(contents, { params }));
  await writeFile(`${path}.gz`, await promisify(gzip)(contents, { level: 9 }));
}

/** Writes each page, and under `assets/` the files that they load, named by their content. */
export async function buildWeb(outDir: string): Promise<void> {
  const styles = await bundle('styles/index.css');
  const icon = `assets/icon-${createHash('sha256').update(logoSvg).digest('hex').slice(0, 8)}.svg`;
  const files = new Map<string, Uint8Array | string>([[icon, logoSvg], ...styles.others]);
  for (const page of PAGES) {
    const { path, text, others } = await bundle(`pages/${page}.tsx`);
    others.forEach(([name, contents]) => files.set(name, contents));
    files.set(path, text).set(`${page}.html`, pageHtml({ script: path, icon, css: styles.text }));
  }
  await mkdir(join(outDir, 'assets'), { recursive: true });
  await Promise.all([...files].map(([name, contents]) => writeServed(join(outDir, name), contents)));
}
