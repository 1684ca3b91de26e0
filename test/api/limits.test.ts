import { randomBytes } from 'node:crypto';
import { MINUTE } from '@handfast/core/time';
import { createHttpClient } from '@handfast/core/api/http-client';
import { createMemoryApi } from '@handfast/dev/memory-api/index';
import { addParticipant, createFrozenDraft } from '@handfast/dev/scenarios/agreements';
import { startGuestCeremony } from '@handfast/dev/scenarios/signing';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { setUpAgreement, startServerForFile } from '../support/fixtures';
import { countOutcomes, getOutcome, getWrongCode } from '../support/outcomes';

const server = await startServerForFile();

async function setUpDraft(participants = []) {
  const owner = await signUp(server, createPerson('Marta'));
  const { id: agreementId } = await createFrozenDraft(owner, { participants });
  return { owner, agreementId };
}

function createClientAt(address: string) {
  return createHttpClient(server.url, (url, init) =>
    fetch(url, { ...init, headers: { ...init?.headers, 'x-forwarded-for': address } }),
  );
}

async function freezeWithFields(fields) {
  const { owner, agreementId } = await setUpDraft();
  return owner.api.freeze({ agreementId, number: 2, title: 'Loan', body: 'Text.', ...fields });
}

async function declineWithNote(note: string) {
  const ana = createPerson('Ana');
  const { agreementId } = await setUpAgreement(server, [ana]);
  return (await startGuestCeremony(server, ana)).api.decline({ agreementId, note });
}

describe.each([
  ['title', 120, (title) => freezeWithFields({ title })],
  ['body', 50_000, (body) => freezeWithFields({ body })],
  ['name', 200, (name) => setUpDraft([{ name, contact: 'sam@example.org' }])],
  ['note', 1_000, declineWithNote],
])('the %s limit of %i code points', (field, limit, submitValue) => {
  test('accepts a value at the limit', async () => {
    expect(await getOutcome(submitValue('🤝'.repeat(limit)))).toBe('ok');
  });

  test('refuses a longer value and names the field and the limit', async () => {
    await expect(submitValue('a'.repeat(limit + 1))).rejects.toMatchObject({
      code: 'too_long',
      details: { field, limit },
    });
  });
});

test('a request body over 1 MB is refused', async () => {
  expect(await getOutcome(freezeWithFields({ body: 'a'.repeat(1_000_000) }))).toBe('request_too_large');
});

test('the 51st participant is refused', async () => {
  const { owner, agreementId } = await setUpDraft();
  const requests = Array.from({ length: 51 }, () => addParticipant(owner, agreementId, createPerson('Sam')));
  expect(await countOutcomes(requests)).toEqual({ ok: 50, too_many_participants: 1 });
});

test('the 101st version is refused', async () => {
  const { owner, agreementId } = await setUpDraft();
  const freezeVersion = (number) =>
    owner.api.freeze({ agreementId, number, title: 'Loan', body: `Text ${number}.` });
  for (let number = 2; number <= 100; number++) await freezeVersion(number);
  expect(await getOutcome(freezeVersion(101))).toBe('too_many_versions');
});

test('the 6th resend to one person in a day is refused', async () => {
  const ana = createPerson('Ana');
  const { owner, getParticipantKey } = await setUpAgreement(server, [ana]);
  const requests = Array.from({ length: 6 }, () => owner.api.resend(getParticipantKey(ana)));
  expect(await countOutcomes(requests)).toEqual({ ok: 5, too_many_resends: 1 });
});

test("an owner's 301st invitation in a day is refused", async () => {
  const { owner, agreementId } = await setUpDraft(Array.from({ length: 50 }, () => createPerson('Sam')));
  const { participants } = await owner.api.send({ agreementId });
  for (let number = 2; number <= 6; number++) {
    await owner.api.revise({ agreementId });
    await owner.api.freeze({ agreementId, number, title: 'Loan', body: `Text ${number}.` });
  }
  expect(await getOutcome(owner.api.resend({ agreementId, participantId: participants[0].id }))).toBe(
    'too_many_invitations',
  );
});

test('after 30 wrong codes in a day the correct code is refused', async () => {
  const email = createPerson('Sam').contact;
  for (let codeIndex = 0; codeIndex < 6; codeIndex++) {
    await server.api.requestSignInCode({ email });
    const code = getWrongCode(server.mailbox.getLastCode(email));
    await countOutcomes(Array.from({ length: 5 }, () => server.api.signIn({ email, code })));
    await server.advanceClock(6 * MINUTE);
  }
  await server.api.requestSignInCode({ email });
  expect(await getOutcome(server.api.signIn({ email, code: server.mailbox.getLastCode(email) }))).toBe(
    'too_many_misses',
  );
});

test('the 201st code request from one network address is refused', async () => {
  const api = createClientAt('192.0.2.1');
  const requests = Array.from({ length: 201 }, () =>
    api.requestSignInCode({ email: createPerson('Sam').contact }),
  );
  expect(await countOutcomes(requests)).toEqual({ ok: 200, too_many_requests: 1 });
});

test('the 101st unknown verification code from one IPv6 /64 is refused', async () => {
  const requests = Array.from({ length: 101 }, (_, index) =>
    createClientAt(`2001:db8::${index}`).verify({ code: '0'.repeat(12) }),
  );
  expect(await countOutcomes(requests)).toEqual({ no_document: 100, too_many_requests: 1 });
});

describe('a signature image', async () => {
  const ana = createPerson('Ana');
  await setUpAgreement(server, [ana]);
  const { api, signRequest } = await startGuestCeremony(server, ana);
  const validPng = Buffer.from(signRequest.drawnImagePng, 'base64');
  const createSolidImage = (width, background) =>
    sharp({ create: { width, height: 200, channels: 4, background } });

  test.each([
    ['transparent', await createSolidImage(600, '#00000000').png().toBuffer(), 'image_blank'],
    ['white', await createSolidImage(600, 'white').png().toBuffer(), 'image_blank'],
    ['black', await createSolidImage(600, 'black').png().toBuffer(), 'image_blank'],
    ['truncated', validPng.subarray(0, validPng.length / 2), 'image_invalid'],
    ['a JPEG', await sharp(validPng).jpeg().toBuffer(), 'image_invalid'],
    ['empty', Buffer.alloc(0), 'image_invalid'],
    ['2,049 pixels wide', await createSolidImage(2_049, 'white').png().toBuffer(), 'image_too_large'],
    ['over 256 kB', Buffer.concat([validPng, randomBytes(256_000)]), 'image_too_large'],
  ])('that is %s is refused', async (_name, image, expected) => {
    expect(await getOutcome(api.sign({ ...signRequest, drawnImagePng: image.toString('base64') }))).toBe(
      expected,
    );
  });
});

test.each([
  ['opaque greyscale', (image) => image.flatten({ background: 'white' }).toColourspace('b-w')],
  ['greyscale with alpha', (image) => image.toColourspace('b-w')],
  ['opaque RGB', (image) => image.flatten({ background: 'white' })],
  ['16-bit RGBA', (image) => image.toColourspace('rgb16')],
])('a signature image in %s is accepted', async (_name, convertImage) => {
  const ana = createPerson('Ana');
  await setUpAgreement(server, [ana, createPerson('Ben')]);
  const { api, signRequest } = await startGuestCeremony(server, ana);
  const png = await convertImage(sharp(Buffer.from(signRequest.drawnImagePng, 'base64')))
    .png({ palette: false })
    .toBuffer();
  expect(await getOutcome(api.sign({ ...signRequest, drawnImagePng: png.toString('base64') }))).toBe('ok');
});

test('the messages sent by resume count towards the invitation limit', async () => {
  const { owner, agreementId } = await setUpAgreement(
    createMemoryApi(),
    Array.from({ length: 50 }, () => createPerson('Sam')),
  );
  const outcomes = [];
  for (let resumeCount = 0; resumeCount < 6; resumeCount++) {
    await owner.api.revise({ agreementId });
    outcomes.push(await getOutcome(owner.api.resume({ agreementId })));
  }
  expect(outcomes).toEqual(['ok', 'ok', 'ok', 'ok', 'ok', 'too_many_invitations']);
});
