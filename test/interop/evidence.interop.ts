import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { createRevisedLoan, exportBytes } from '../evidence/scenarios';
import { startServerForFile } from '../support/fixtures';

const server = await startServerForFile();
const { owner, agreement, agreementId } = await createRevisedLoan(server);
const packageDirectory = join(server.tempDirectory, 'package');

/** Runs `command` in the extracted package and returns its stdout. Throws on a non-zero exit code. */
function runCommand(command: string) {
  const env = { ...process.env, LC_ALL: 'C' };
  return execFileSync('sh', ['-ec', command], {
    cwd: packageDirectory,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

mkdirSync(packageDirectory);
writeFileSync(join(server.tempDirectory, 'package.zip'), await exportBytes(owner, agreementId, 'evidence'));
runCommand('unzip ../package.zip');

test('unzip -t accepts the package', () => {
  expect(runCommand('unzip -t ../package.zip')).toContain('No errors detected');
});

test('sha256sum -c accepts SHA256SUMS', () => {
  expect(runCommand('sha256sum --strict -c SHA256SUMS')).toContain('agreement.pdf: OK');
});

test('openssl dgst -verify, run as README.txt gives it, accepts SHA256SUMS.sig', () => {
  const commands = readFileSync(join(packageDirectory, 'README.txt'), 'utf8').match(/^ +openssl .+$/gm)!;
  expect(runCommand(commands.join('\n'))).toContain('Verified OK');
});

test('openssl computes the fingerprint that the server publishes', async () => {
  const output = runCommand('openssl x509 -in seal.pem -noout -fingerprint -sha256');
  expect(output.replaceAll(':', '').toLowerCase()).toContain((await server.api.getService()).sealFingerprint);
});

test('qpdf --check accepts the PDF', () => {
  expect(runCommand('qpdf --check agreement.pdf')).toContain('No syntax or stream encoding errors');
});

test('pdfsig finds a valid PAdES signature over the whole PDF', () => {
  expect(runCommand('pdfsig -nocert agreement.pdf')).toMatch(
    /ETSI\.CAdES\.detached[^]*Total document signed[^]*Signature is Valid/,
  );
});

test('pdfinfo reports a tagged PDF', () => {
  expect(runCommand('pdfinfo agreement.pdf')).toMatch(/Tagged: +yes/);
});

test('The PDF metadata declares PDF/A-3', () => {
  expect(runCommand('pdfinfo -meta agreement.pdf')).toContain('<pdfaid:part>3</pdfaid:part>');
});

test('zbarimg reads the verification URL on every page', () => {
  const pageCount = Number(/Pages: +(\d+)/.exec(runCommand('pdfinfo agreement.pdf'))![1]);
  runCommand('pdftoppm -r 150 -png agreement.pdf ../page');
  const urls = runCommand('zbarimg --quiet --raw --nodbus -Sdisable -Sqrcode.enable ../page-*.png');
  expect(urls.trim().split('\n')).toEqual(Array(pageCount).fill(agreement.verifyUrl));
});
