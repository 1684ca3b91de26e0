import { sign } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { serializeChainHead } from '@handfast/core/evidence/hashes';
import { ensureSealKey } from '@handfast/dev/stack/seal-key';
import { strToU8, unzipSync, type Unzipped } from 'fflate';
import { describe, expect, test } from 'vitest';
import { startServerForFile } from '../support/fixtures';
import { getFaultCodes, packFiles, readJson, rehashEvents, rewriteChecksums } from './packages';
import { createRevisedLoan, exportBytes } from './scenarios';

const server = await startServerForFile();
const { owner, agreementId } = await createRevisedLoan(server);
const originalZip = await exportBytes(owner, agreementId, 'evidence');
const { sealFingerprint } = await server.api.getService();

const editJson = (name: string, edit) => (files: Unzipped) => {
  const value = readJson(files, name);
  edit(value);
  files[name] = strToU8(JSON.stringify(value));
};
const editAgreement = (edit) => editJson('agreement.json', edit);
const editEvents = (edit) => editJson('events.json', edit);
const editRoster = (edit) => editAgreement(({ rosters }) => edit(rosters.at(-1)));
const setLastItemFields = (name: string, fields: object) =>
  editJson(name, (items) => Object.assign(items.at(-1), fields));
const listImageNames = (files: Unzipped) => Object.keys(files).filter((name) => name.endsWith('.png'));

function replaceImage(files: Unzipped) {
  const imageNames = listImageNames(files);
  files[imageNames[0]] = files[imageNames[0]].slice(0, -1);
}

function swapAssertions(signatures) {
  const [first, second] = signatures.filter(({ assertion }) => assertion);
  [first.assertion, second.assertion] = [second.assertion, first.assertion];
}

/** Removes the decline from the history and recomputes the chain and its head. */
function rewriteChain(files: Unzipped) {
  const events = readJson(files, 'events.json').filter(({ type }) => type !== 'declined');
  const head = rehashEvents(events);
  files['events.json'] = strToU8(JSON.stringify(events));
  editAgreement((agreement) => Object.assign(agreement.head, head))(files);
}

const TAMPERINGS: [name: string, expectedFault: string, tamper: (files: Unzipped) => unknown][] = [
  ['a changed text', 'version_altered', setLastItemFields('versions.json', { body: 'It is a gift.' })],
  ['a changed title', 'version_altered', setLastItemFields('versions.json', { title: 'Gift' })],
  ['a sent text removed', 'version_altered', setLastItemFields('versions.json', { body: undefined })],
  [
    'a changed name',
    'name_altered',
    editRoster(({ names, entries }) => (names[entries[0].id].value = 'Eve')),
  ],
  ['a blanked name', 'name_altered', editRoster(({ names, entries }) => (names[entries[0].id] = null))],
  ['a changed role', 'roster_altered', editRoster(({ entries }) => (entries[0].role = 'witness'))],
  ['a changed time', 'signature_altered', setLastItemFields('signatures.json', { signedAt: new Date(0) })],
  ['a changed factor', 'signature_altered', setLastItemFields('signatures.json', { factors: ['passkey'] })],
  ['a changed consent', 'signature_altered', setLastItemFields('signatures.json', { consent: 'I object.' })],
  ['a blanked contact', 'signer_altered', setLastItemFields('signatures.json', { contact: null })],
  ['a dropped signature', 'signature_unmatched', editJson('signatures.json', (items) => items.pop())],
  ['swapped assertions', 'assertion_invalid', editJson('signatures.json', swapAssertions)],
  ['a changed image', 'drawing_altered', replaceImage],
  ['a dropped image', 'drawing_altered', (files) => delete files[listImageNames(files)[0]]],
  ['a changed status', 'agreement_altered', editAgreement((agreement) => (agreement.status = 'cancelled'))],
  ['a changed event', 'event_altered', editEvents((events) => (events[3].at = new Date(0)))],
  ['a dropped event', 'event_misplaced', editEvents((events) => events.splice(9, 1))],
  ['reordered events', 'event_misplaced', editEvents((events) => events.splice(3, 2, events[4], events[3]))],
  ['truncated events', 'head_differs', editEvents((events) => events.pop())],
  ['a rewritten chain', 'seal_invalid', rewriteChain],
];

test('An untampered package has no faults', async () => {
  expect(await getFaultCodes(originalZip, sealFingerprint)).toEqual([]);
});

describe.each(TAMPERINGS)('A package with %s', (_name, expectedFault, tamper) => {
  test('fails the file checksums', async () => {
    const files = unzipSync(originalZip);
    tamper(files);
    expect((await getFaultCodes(packFiles(files)))[0]).toMatch(/^file_(altered|missing)$/);
  });

  test(`reports ${expectedFault} even with validly signed checksums`, async () => {
    const files = unzipSync(originalZip);
    tamper(files);
    rewriteChecksums(files, server.server.context.seal.sign);
    expect(await getFaultCodes(packFiles(files))).toContain(expectedFault);
  });
});

test('A replaced PDF with recomputed checksums fails the checksum signature', async () => {
  const files = { ...unzipSync(originalZip), 'agreement.pdf': strToU8('%PDF-1.7') };
  rewriteChecksums(files, () => files['SHA256SUMS.sig']);
  expect(await getFaultCodes(packFiles(files))).toEqual(['list_unsealed']);
});

test('An added file is reported as unlisted', async () => {
  const files = { ...unzipSync(originalZip), 'addendum.txt': strToU8('The loan is forgiven.') };
  expect(await getFaultCodes(packFiles(files))).toEqual(['file_unlisted']);
});

test('A package rewritten and sealed with another key fails the expected fingerprint', async () => {
  const { SEAL_KEY_FILE, SEAL_CERT_FILE } = await ensureSealKey(join(server.tempDirectory, 'other-key'));
  const otherKey = await readFile(SEAL_KEY_FILE);
  const signWithOtherKey = (data: string) => sign('sha256', Buffer.from(data), otherKey);
  const files = { ...unzipSync(originalZip), 'seal.pem': await readFile(SEAL_CERT_FILE) };
  rewriteChain(files);
  editAgreement(
    ({ id, head }) => (head.seal = signWithOtherKey(serializeChainHead(id, head)).toString('base64')),
  )(files);
  rewriteChecksums(files, signWithOtherKey);
  expect(await getFaultCodes(packFiles(files), sealFingerprint)).toEqual(['other_certificate']);
});
