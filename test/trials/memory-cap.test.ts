import { createFrozenDraft } from '@handfast/dev/scenarios/agreements';
import { startGuestCeremony } from '@handfast/dev/scenarios/signing';
import { createPerson } from '@handfast/dev/scenarios/users';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { setUpAgreement } from '../support/fixtures';
import { countOutcomes } from '../support/outcomes';
import { createDeployment } from '../support/server-process';

const deployment = await createDeployment();
afterAll(() => deployment.dispose());

// The client's 15-second timeout is the time cap: a slow refusal gives the outcome `timeout`.
describe('the production server with a 128 MiB heap', async () => {
  const server = await deployment.startServer({ nodeArguments: ['--max-old-space-size=128'] });
  const ana = createPerson('Ana');
  const { owner } = await setUpAgreement(server, [ana]);
  const { id: agreementId } = await createFrozenDraft(owner);
  const guest = await startGuestCeremony(server, ana);
  const oversizedPng = await sharp({
    create: { width: 6_000, height: 6_000, channels: 3, background: 'black' },
  })
    .png()
    .toBuffer();

  const freezeVersion = (fields) =>
    owner.api.freeze({ agreementId, number: 2, title: 'Loan', body: 'Text.', ...fields });
  const addSigner = (fields) =>
    owner.api.addParticipant({ agreementId, ...ana, role: 'signer', channel: 'email', ...fields });

  test.each([
    ['a 5 MB body', () => freezeVersion({ body: 'a'.repeat(5_000_000) }), 'request_too_large'],
    ['900,000 characters of text', () => freezeVersion({ body: 'a '.repeat(450_000) }), 'too_long'],
    [
      '400,000 combining marks',
      () => freezeVersion({ body: `a${'\u0301\u0316'.repeat(200_000)}` }),
      'forbidden_character',
    ],
    ['a 900,000-character title', () => freezeVersion({ title: 'a '.repeat(450_000) }), 'too_long'],
    ['a 900,000-character name', () => addSigner({ name: 'a'.repeat(900_000) }), 'too_long'],
    ['a 900,000-character contact', () => addSigner({ contact: 'a.'.repeat(450_000) }), 'invalid_input'],
    [
      'a 900,000-character note',
      () => guest.api.decline({ agreementId: guest.agreementId, note: 'a'.repeat(900_000) }),
      'too_long',
    ],
    [
      'a small PNG of 36 megapixels',
      () => guest.api.sign({ ...guest.signRequest, drawnImagePng: oversizedPng.toString('base64') }),
      'image_too_large',
    ],
  ])('refuses 20 concurrent requests with %s', async (_name, sendRequest, expected) => {
    expect(await countOutcomes(Array.from({ length: 20 }, sendRequest))).toEqual({ [expected]: 20 });
  });
});
