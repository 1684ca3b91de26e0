import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { CAR_SALE, FLAT_SHARE } from '@handfast/dev/samples/texts';
import { createSentAgreement } from '@handfast/dev/scenarios/agreements';
import type { Backend } from '@handfast/dev/scenarios/backend';
import { signAsGuest, signAsUser } from '@handfast/dev/scenarios/signing';
import { createPerson, type SignedInUser } from '@handfast/dev/scenarios/users';
import { createLongNamedSigners } from '../browser/app-scenarios';
import { RIGHT_TO_LEFT_BODY } from '../browser/signing-scenarios';
import { exportBytes, signUpWithPasskey, signWithPasskey } from '../evidence/scenarios';
import { registerPasskey } from '../support/authenticator';
import { getOutputDirectory, test } from './runner';

const RESOLUTION_DPI = 100;
const SALE_TEXT = { title: 'Sale of a 2016 hatchback', body: CAR_SALE };

test.beforeEach(({ owner, language }) => owner.api.updateMe({ language }));

/** Saves each page of the agreement's PDF as screenshots/LANGUAGE/pdf-NAME-PAGE.png. */
async function capturePdfPages(backend: Backend, owner: SignedInUser, agreementId: string, name: string) {
  await backend.waitForJobs();
  const pdfBytes = await exportBytes(owner, agreementId, 'pdf');
  const directory = getOutputDirectory();
  mkdirSync(directory, { recursive: true });
  // An earlier run may have produced more pages than this one will overwrite.
  const staleFiles = readdirSync(directory).filter((file) => file.startsWith(`pdf-${name}-`));
  for (const file of staleFiles) rmSync(join(directory, file));
  execFileSync('pdftoppm', ['-png', '-r', String(RESOLUTION_DPI), '-', join(directory, `pdf-${name}`)], {
    input: pdfBytes,
  });
}

test('PDF of two signers', async ({ backend, owner }) => {
  const buyer = createPerson('Sam Whitlock');
  const { id } = await createSentAgreement(backend, owner, { ...SALE_TEXT, participants: [owner, buyer] });
  await signAsUser(backend, owner, id);
  await capturePdfPages(backend, owner, id, 'pending');

  await signAsGuest(backend, buyer);
  await capturePdfPages(backend, owner, id, 'two-signers');
});

test('PDF of two signers with passkeys', async ({ backend, owner }) => {
  const seller = { ...owner, authenticator: await registerPasskey(owner) };
  const buyer = await signUpWithPasskey(backend, 'Sam Whitlock');
  const { id } = await createSentAgreement(backend, owner, { ...SALE_TEXT, participants: [seller, buyer] });
  await signWithPasskey(backend, seller, id);
  await signWithPasskey(backend, buyer, id);
  await capturePdfPages(backend, owner, id, 'passkeys');
});

test('PDF of two signers and a witness', async ({ backend, owner }) => {
  const signer = createPerson('Jonas Lindqvist');
  const witness = { ...createPerson('Priya Raman'), role: 'witness' } as const;
  const { id } = await createSentAgreement(backend, owner, {
    title: 'Flat share, 14 Mill Road',
    body: FLAT_SHARE,
    jurisdiction: 'Governed by the law of Ireland',
    participants: [owner, signer, witness],
  });
  await signAsUser(backend, owner, id);
  await signAsGuest(backend, signer);
  await signAsGuest(backend, witness);
  await capturePdfPages(backend, owner, id, 'three-parties');
});

test('PDF with right-to-left text and long names', async ({ backend, owner }) => {
  const participants = createLongNamedSigners(5);
  const { id } = await createSentAgreement(backend, owner, {
    title: 'Sharing the cost of the new roof at Mill Road among all the residents',
    body: RIGHT_TO_LEFT_BODY,
    participants,
  });
  for (const participant of participants) await signAsGuest(backend, participant);
  await capturePdfPages(backend, owner, id, 'long-names');
});
