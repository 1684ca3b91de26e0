import { checkPackage } from '@handfast/core/checker/check-package';
import { GENESIS_HASH, hashEvent } from '@handfast/core/evidence/hashes';
import { packageTools } from '@handfast/server/evidence/package-tools';
import { PDF } from '@libpdf/core';
import { strFromU8, strToU8, zipSync, type Unzipped } from 'fflate';

export const { sha256 } = packageTools;

export function readJson(files: Unzipped, name: string) {
  return JSON.parse(strFromU8(files[name]));
}

/** Replaces SHA256SUMS with the current hashes of `files`, and its signature with the result of `sign`. */
export function rewriteChecksums(files: Unzipped, sign: (data: string) => Uint8Array) {
  const checksums = Object.keys(files)
    .filter((name) => !/^(SHA256SUMS|seal\.pem)/.test(name))
    .map((name) => `${sha256(files[name])}  ${name}\n`)
    .join('');
  files.SHA256SUMS = strToU8(checksums);
  files['SHA256SUMS.sig'] = sign(checksums);
}

/** Recomputes `seq`, `prevEventHash` and `eventHash` in place, and returns the new head. */
export function rehashEvents(events) {
  let head = { seq: 0, hash: GENESIS_HASH };
  for (const event of events) {
    Object.assign(event, { seq: head.seq + 1, prevEventHash: head.hash });
    event.eventHash = hashEvent(sha256, event);
    head = { seq: event.seq, hash: event.eventHash };
  }
  return head;
}

export function packFiles(files: Unzipped) {
  return zipSync(files, { level: 0 });
}

export async function getFaultCodes(zip: Uint8Array, expectedFingerprint?: string) {
  const { checks } = await checkPackage(zip, packageTools, expectedFingerprint);
  return checks.flatMap(({ faults }) => faults.map(({ code }) => code));
}

/** Concatenates the JSON and text files of a package. */
export function getPackageText(files: Unzipped) {
  return Object.keys(files)
    .filter((name) => /\.(json|txt)$/.test(name))
    .map((name) => strFromU8(files[name]))
    .join('\n');
}

/** Returns each page's text, with whitespace collapsed and zero-width spaces removed. */
export async function getPageTexts(pdf: Uint8Array) {
  const pages = (await PDF.load(pdf)).extractText();
  return pages.map(({ text }) => text.replaceAll('\u200B', '').replace(/\s+/g, ' '));
}

export async function getPdfText(pdf: Uint8Array) {
  return (await getPageTexts(pdf)).join(' ');
}
