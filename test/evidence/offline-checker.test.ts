import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MAX_PACKAGE_BYTES, UncheckablePackageError } from '@handfast/core/checker/package-files';
import { canonicalJson } from '@handfast/core/evidence/hashes';
import { packageTools } from '@handfast/server/evidence/package-tools';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { getFaultCodes, packFiles, readJson, sha256 } from './packages';

/** Never regenerate this file: every later release must accept it. */
const FIXTURE_PATH = join(import.meta.dirname, 'fixtures/format-1.zip');
const FIXTURE_FINGERPRINT = '7eb0060bf75eacd1668487ceb5c132778136c8d23fee363f77b0a13322525f88';
const CLI_PATH = join(import.meta.dirname, '../../server/src/verify-cli.ts');
const fixtureZip = new Uint8Array(readFileSync(FIXTURE_PATH));

function runCli(...args: string[]) {
  return spawnSync(process.execPath, ['--import', 'tsx', CLI_PATH, ...args], {
    encoding: 'utf8',
    env: { ...process.env, LC_ALL: 'en_GB.UTF-8' },
  });
}

/** Returns a zip of one 300 kB file whose central directory declares `declaredSize` as its uncompressed size. */
function createZipWithDeclaredSize(declaredSize: number) {
  const UNCOMPRESSED_SIZE_OFFSET = 24;
  const zip = Buffer.from(zipSync({ 'agreement.json': randomBytes(300_000) }));
  zip.writeUInt32LE(declaredSize, zip.lastIndexOf('PK\x01\x02') + UNCOMPRESSED_SIZE_OFFSET);
  return zip;
}

describe('npm run verify', () => {
  test('accepts the format 1 fixture, given its fingerprint in groups as a receipt prints it', () => {
    expect(runCli(FIXTURE_PATH, '--fingerprint', ...FIXTURE_FINGERPRINT.match(/.{8}/g)!)).toMatchObject({
      status: 0,
      stdout: expect.stringContaining('This package is intact.'),
    });
  });

  test('exits with 1 and describes the failed check', () => {
    expect(runCli(FIXTURE_PATH, '--fingerprint', '0'.repeat(64))).toMatchObject({
      status: 1,
      stdout: expect.stringContaining('The certificate is not the one that you expected.'),
    });
  });

  test('exits with 2 for a file that is not a package', () => {
    expect(runCli(CLI_PATH)).toMatchObject({
      status: 2,
      stderr: expect.stringContaining('not a Handfast evidence package'),
    });
  });
});

describe('A stored passkey assertion', () => {
  const [first, second] = readJson(unzipSync(fixtureZip), 'signatures.json').filter(
    ({ assertion }) => assertion,
  );
  const statementHash = sha256(canonicalJson(first.statement));

  test('verifies against its statement', async () => {
    expect(await packageTools.verifyAssertion(first.assertion, statementHash)).toBe(true);
  });

  test('fails against another statement', async () => {
    expect(await packageTools.verifyAssertion(second.assertion, statementHash)).toBe(false);
  });

  test('fails with the signature of another assertion', async () => {
    const assertion = { ...first.assertion, signature: second.assertion.signature };
    expect(await packageTools.verifyAssertion(assertion, statementHash)).toBe(false);
  });
});

test('A package that was extracted and zipped again on macOS has no faults', async () => {
  const entries = Object.entries(unzipSync(fixtureZip)).map(([name, bytes]) => [`Loan/${name}`, bytes]);
  const files = {
    ...Object.fromEntries(entries),
    'Loan/.DS_Store': strToU8('view settings'),
    '__MACOSX/Loan/._agreement.pdf': strToU8('resource fork'),
  };
  expect(await getFaultCodes(packFiles(files))).toEqual([]);
});

test.each([
  ['an empty file', 'not_a_package', new Uint8Array()],
  ['a PDF', 'not_a_package', unzipSync(fixtureZip)['agreement.pdf']],
  ['an unrelated zip', 'not_a_package', packFiles({ 'notes.txt': strToU8('Buy milk') })],
  ['a truncated package', 'not_a_package', fixtureZip.slice(0, 5_000)],
  [
    'a zip that declares more than the size limit',
    'too_large',
    createZipWithDeclaredSize(MAX_PACKAGE_BYTES + 1),
  ],
  ['a zip that understates its size', 'not_a_package', createZipWithDeclaredSize(10)],
  ['a later format', 'unknown_format', packFiles({ 'agreement.json': strToU8('{"format":2}') })],
])('The checker rejects %s as %s', async (_name, reason, bytes) => {
  await expect(getFaultCodes(bytes)).rejects.toMatchObject({ reason });
});

describe('Generated packages', () => {
  test('arbitrary JSON in any file gives faults instead of an exception', async () => {
    const fileName = fc.constantFrom('agreement.json', 'events.json', 'versions.json', 'signatures.json');
    const property = fc.asyncProperty(fileName, fc.nat(), fc.jsonValue(), async (name, index, value) => {
      const files = unzipSync(fixtureZip);
      const content = readJson(files, name);
      const target = Array.isArray(content) ? content[index % content.length] : content;
      const keys = Object.keys(target).filter((key) => key !== 'format');
      target[keys[index % keys.length]] = value;
      files[name] = strToU8(JSON.stringify(content));
      expect(await getFaultCodes(packFiles(files))).toContain('file_altered');
    });
    await fc.assert(property, { seed: 4, numRuns: 100 });
  });

  test('a corrupted byte in the zip directory throws no error other than NotCheckable', async () => {
    const offsetFromEnd = fc.integer({ min: 1, max: 2_000 });
    const property = fc.asyncProperty(
      offsetFromEnd,
      fc.integer({ min: 1, max: 255 }),
      async (offset, mask) => {
        const zip = fixtureZip.slice();
        zip[zip.length - offset] ^= mask;
        const outcome = await getFaultCodes(zip).catch((error) => error);
        expect(outcome).toBeOneOf([expect.any(Array), expect.any(UncheckablePackageError)]);
      },
    );
    await fc.assert(property, { seed: 4, numRuns: 100 });
  });
});
