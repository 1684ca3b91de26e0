import { splitHashIntoGroups } from '@handfast/core/evidence/format-hash';
import { formatVerificationCode } from '@handfast/core/evidence/verification-code';
import { glossary } from '@handfast/core/lang/glossary';
import { createFrozenDraft, createSentAgreement } from '@handfast/dev/scenarios/agreements';
import { signAsGuest, startGuestCeremony } from '@handfast/dev/scenarios/signing';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import { PDF } from '@libpdf/core';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { startServerForFile } from '../support/fixtures';
import { getPageTexts, getPdfText, sha256 } from './packages';
import {
  createCompletedAgreement,
  createPendingAgreement,
  createRevisedLoan,
  exportBytes,
} from './scenarios';

const server = await startServerForFile();
const author = await signUp(server, createPerson('Marta Okafor'));

async function renderBody(body: string, title?: string) {
  const { id } = await createFrozenDraft(author, { title, body });
  return exportBytes(author, id, 'pdf');
}

describe('A completed PDF', async () => {
  const { owner, agreement, agreementId, code } = await createRevisedLoan(server);
  const versionHash = agreement.currentVersion!.sha256;
  const pdf = await exportBytes(owner, agreementId, 'pdf');
  const pageTexts = await getPageTexts(pdf);

  test('has the version, hash, code and page number on every page', () => {
    expect(pageTexts.length).toBeGreaterThan(1);
    for (const [index, text] of pageTexts.entries()) {
      expect(text).toContain('Hash of version 3');
      expect(text).toContain(splitHashIntoGroups(versionHash).join(' '));
      expect(text).toContain(formatVerificationCode(code));
      expect(text).toContain(`Page ${index + 1} of ${pageTexts.length}`);
    }
  });

  test.each([
    glossary.en.disclaimer,
    'Checked by the server',
    'Reported by the device',
    'Declared by the person',
    'Signed version 2, no longer counts',
  ])('contains "%s"', (expectedText) => {
    expect(pageTexts.join(' ')).toContain(expectedText);
  });

  test('attaches the bytes that the version hash covers', async () => {
    expect(sha256((await PDF.load(pdf)).getAttachment('version.json')!)).toBe(versionHash);
  });
});

test('A pending PDF says on every page that it is not completed', async () => {
  const { owner, agreementId } = await createPendingAgreement(server);
  const pageTexts = await getPageTexts(await exportBytes(owner, agreementId, 'pdf'));
  expect(pageTexts).toEqual(Array(2).fill(expect.stringContaining('Not completed')));
});

test('The PDF uses the owner’s language', async () => {
  const { owner, agreementId } = await createPendingAgreement(server);
  await owner.api.updateMe({ language: 'fr' });
  expect(await getPdfText(await exportBytes(owner, agreementId, 'pdf'))).toContain('Certificat de signature');
});

test.each([
  ['a tab as white space', '10\t500', '10 500'],
  ['a control character as its code point', 'ring\u0007ring', 'ring[U+0007]ring'],
  ['a private-use character as its code point', 'logo\uE000', 'logo[U+E000]'],
  [
    'a stack of marks that would cover other lines as code points',
    `x${'\u0301'.repeat(20)}`,
    'x[U+0301][U+0301]',
  ],
  ['a mark with no base letter as its code point', 'a \u0BCD', '[U+0BCD]'],
  ['Typst markup literally', '#panic("x") $a^2$ *b* @c', '#panic("x") $a^2$ *b* @c'],
  ['HTML literally', '<b>bold</b> &amp;', '<b>bold</b> &amp;'],
])('The PDF prints %s', async (_name, body, expectedText) => {
  expect(await getPdfText(await renderBody(body))).toContain(expectedText);
});

test('A long unbroken run wraps within the page', async () => {
  const [page] = (await PDF.load(await renderBody('w'.repeat(600)))).extractText();
  const visibleLines = page.lines.filter(({ bbox }) => bbox.x + bbox.width < page.width);
  expect(visibleLines.flatMap(({ text }) => text.match(/w{6}/g) ?? [])).toHaveLength(100);
});

test.each([
  ['one heading of 45,000 characters', `# ${'word '.repeat(9_000)}`],
  ['a run of 22,000 em spaces', `a${'\u2003'.repeat(22_000)}b`],
  ['100 nested bidi isolates', '\u2067a'.repeat(100)],
  ['a run of 22,000 zero-width joiners', `a${'\u200D'.repeat(22_000)}`],
])('A body with %s can be exported', async (_name, body) => {
  expect((await PDF.load(await renderBody(body))).getPageCount()).toBeGreaterThan(1);
});

test('Any generated text that can be frozen can be exported', async () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: 'grapheme' }),
    fc.string({
      unit: fc.integer({ min: 1, max: 0x2fff }).map((codePoint) => String.fromCodePoint(codePoint)),
    }),
    fc.constantFrom(
      '\n',
      '\n# ',
      '\n### ',
      '\n# \n',
      ' ',
      '\t',
      '\u200D',
      '\u200F',
      '\u00AD',
      '\uFE0F',
      '\u2067',
    ),
  );
  const createText = (maxLength: number) =>
    fc
      .array(fragment, { maxLength, size: 'max' })
      .map((parts) => `${parts.join('').replace(/[\0\u202D\u202E]/g, '')}.`);
  const property = fc.asyncProperty(createText(150), createText(1), async (body, title) => {
    expect((await PDF.load(await renderBody(body, title))).getPageCount()).toBeGreaterThan(1);
  });
  await fc.assert(property, { seed: 4, numRuns: 15 });
});

describe('Names in Japanese, Arabic and Czech', async () => {
  const participants = ['山田太郎', 'محمد علي', 'Antonín Dvořák'].map(createPerson);
  const { owner, agreementId, code } = await createCompletedAgreement(server, { participants });
  const pdfText = await getPdfText(await exportBytes(owner, agreementId, 'pdf'));

  // Extraction returns right-to-left text in visual order, so characters are compared as a set.
  test.each(participants)('the PDF has a glyph for each character of $name', ({ name }) => {
    expect([...pdfText]).toEqual(expect.arrayContaining([...name]));
  });

  test.each(participants)('an invitation e-mail from $name contains that name', async (sender) => {
    const invitee = createPerson('Jonas Lindqvist');
    await createSentAgreement(server, await signUp(server, sender), { participants: [invitee] });
    expect(server.mailbox.getMessagesTo(invitee.contact)[0].subject).toContain(sender.name);
  });

  test('Verify returns their initials', async () => {
    const { signers } = await server.api.verify({ code });
    expect(signers.map(({ initials }) => initials)).toEqual(['山.', 'م. ع.', 'A. D.']);
  });
});

describe('An invitation opened on Monday and signed on Tuesday at 23:30 in Chicago', () => {
  const EXPECTED_TIME = '7 January 2099 at 05:30 UTC';
  const signer = createPerson('Jonas Lindqvist');
  const setClock = (instant: string) =>
    server.advanceClock(Date.parse(instant) - Date.parse(server.server.context.now()));
  let code: string;

  beforeAll(async () => {
    await setClock('2099-01-05T10:00:00-06:00');
    ({ code } = await createPendingAgreement(server, { participants: [signer] }));
    await startGuestCeremony(server, signer);
    await setClock('2099-01-06T23:30:00-06:00');
    await signAsGuest(server, signer);
    await server.waitForJobs();
  });

  test('Verify returns the signing instant', async () => {
    expect((await server.api.verify({ code })).signers[0].signedAt).toMatch(/^2099-01-07T05:30/);
  });

  test('the receipt e-mail has the signing time with its zone', () => {
    expect(
      server.mailbox
        .getMessagesTo(signer.contact)
        .map(({ text }) => text)
        .join(),
    ).toContain(EXPECTED_TIME);
  });

  describe('the PDF', () => {
    const getMailedPdfText = () =>
      getPdfText(
        server.mailbox.getMessagesTo(signer.contact).flatMap(({ attachments }) => attachments)[0].bytes,
      );

    test('has the signing time', async () => {
      expect(await getMailedPdfText()).toContain(`Signed on ${EXPECTED_TIME}`);
    });

    test('has no time without a zone', async () => {
      expect(await getMailedPdfText()).not.toMatch(/\d\d:\d\d(?! UTC)/);
    });
  });
});

test('the signature block has the declared name, and the certificate also has the invited name', async () => {
  const [owner, invitee] = [await signUp(server, createPerson('Marta')), createPerson('Mum')];
  const { id } = await createSentAgreement(server, owner, { participants: [invitee] });
  await signAsGuest(server, { ...invitee, name: 'Helen Dupont' });
  const [signaturePage, certificatePage] = await getPageTexts(await exportBytes(owner, id, 'pdf'));
  expect(signaturePage).toContain('Helen Dupont');
  expect(certificatePage).toContain('Mum');
});
