import { readFile } from 'node:fs/promises';
import { glossary } from '@handfast/core/lang/glossary';
import { LIFETIME } from '@handfast/core/limits';
import { buildLoanBody } from '@handfast/dev/samples/texts';
import { sendNextVersion } from '@handfast/dev/scenarios/agreements';
import { signAsGuest } from '@handfast/dev/scenarios/signing';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import { expect, test } from './app-fixtures';
import {
  drawAndConfirm,
  drawSignature,
  getButton,
  getHeading,
  openGuestReview,
  registerVirtualPasskey,
  scrollReviewToEnd,
  signOnGuestPages,
  startSigningFromReview,
  verifyGuestCode,
} from './signing-actions';
import { createLoan, createPhonePerson, replaceInResponses, runWithClockOffset } from './signing-scenarios';

test('Acceptance check 5: a guest signs from a link with a code and a drawn signature', async ({
  page,
  backend,
}) => {
  const loan = await createLoan(backend);
  await signOnGuestPages(page, backend, loan.guest);
  expect(await loan.getGuestParticipant()).toMatchObject({ inviteState: 'signed' });
  expect(await loan.listSignatures()).toMatchObject([
    { factors: ['otp', 'drawn'], skips: [{ step: 'passkey' }, { step: 'browser_auth' }] },
  ]);
});

test('the last signer downloads the PDF and the evidence package without reloading', async ({
  page,
  backend,
}) => {
  await signOnGuestPages(page, backend, (await createLoan(backend)).guest);
  for (const [label, magicBytes] of [
    ['Download PDF', /^%PDF/],
    ['Download evidence package', /^PK/],
  ] as const) {
    const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, label).click()]);
    expect(await readFile(await download.path(), 'latin1')).toMatch(magicBytes);
  }
});

test('a witness invited by SMS waits on Review, then signs when the turn comes', async ({
  page,
  backend,
}) => {
  const witness = { ...createPhonePerson('Priya Raman'), role: 'witness', order: 2 } as const;
  const { guest } = await createLoan(backend, { participants: [witness] });
  await page.clock.install();
  await openGuestReview(page, backend, witness);
  await expect(page.getByText('Waiting for Jonas Lindqvist.')).toBeVisible();
  await expect(getButton(page, 'Sign')).toBeHidden();

  await signAsGuest(backend, guest);
  await page.clock.fastForward(5_000);
  await startSigningFromReview(page);
  await drawSignature(page);
  await getButton(page, 'Continue').click();
  await expect(page.getByText(glossary.en.consent.witness)).toBeInViewport();
  await getButton(page, 'Confirm and sign').click();
  await expect(getHeading(page, 'You signed version 1 as a witness')).toBeVisible();
});

test('a new version replaces an open receipt with a pointer to the newer link', async ({ page, backend }) => {
  const { owner, guest, agreementId } = await createLoan(backend, { participants: [createPerson('Sam')] });
  await page.clock.install();
  await signOnGuestPages(page, backend, guest);
  await sendNextVersion(backend, owner, agreementId, buildLoanBody('€200', 'twelve'));
  await page.clock.fastForward(5_000);
  await expect(page.getByRole('heading', { name: 'There is a newer link' })).toBeVisible();
});

test('a guest whose address has a passkey signs with it', async ({ page, backend }) => {
  const user = await signUp(backend, createPerson('Jonas Lindqvist'));
  const loan = await createLoan(backend, { guest: user });
  await openGuestReview(page, backend, user);
  await registerVirtualPasskey(page, user);
  await startSigningFromReview(page);
  await getButton(page, 'Use my passkey').click();
  await drawAndConfirm(page);
  expect(await loan.listSignatures()).toMatchObject([{ factors: ['otp', 'passkey', 'drawn'], skips: [] }]);
});

test('a passkey that fails in the browser can be skipped, and the receipt gives the reason', async ({
  page,
  backend,
}) => {
  const user = await signUp(backend, createPerson('Jonas Lindqvist'));
  await createLoan(backend, { guest: user });
  await openGuestReview(page, backend, user);
  const { cdp, authenticatorId } = await registerVirtualPasskey(page, user);
  await cdp.send('WebAuthn.clearCredentials', { authenticatorId });
  await startSigningFromReview(page);
  await getButton(page, 'Use my passkey').click();
  await getButton(page, 'Continue without it').click();
  await drawAndConfirm(page);
  await expect(page.getByText('registered, but could not be used in this browser')).toBeVisible();
});

test('Retry after a 5xx response submits the same drawing', async ({ page, backend }) => {
  await openGuestReview(page, backend, (await createLoan(backend)).guest);
  await startSigningFromReview(page);
  await drawSignature(page);
  await getButton(page, 'Continue').click();
  await page.route(`${backend.url}/signatures`, (route) => route.fulfill({ status: 502 }), { times: 1 });
  const [failedRequest] = await Promise.all([
    page.waitForRequest('**/signatures'),
    getButton(page, 'Confirm and sign').click(),
  ]);
  await expect(page.getByRole('alert')).toContainText('Nothing is lost');
  const [retryRequest] = await Promise.all([
    page.waitForRequest('**/signatures'),
    getButton(page, 'Retry').click(),
  ]);
  expect(retryRequest.postData()).toBe(failedRequest.postData());
  await expect(getHeading(page, 'You signed version 1')).toBeVisible();
});

test('a second signature shows "Already signed" with the first receipt', async ({ page, backend }) => {
  const { guest } = await createLoan(backend);
  await openGuestReview(page, backend, guest);
  await startSigningFromReview(page);
  await getHeading(page, 'Draw your signature').waitFor();
  await signAsGuest(backend, guest);
  await drawAndConfirm(page);
  await expect(page.getByText('Already signed')).toBeVisible();
});

test('text that does not match the version hash cannot be signed', async ({ page, backend }) => {
  const { guest, agreementId } = await createLoan(backend, { body: 'Jonas repays €250.' });
  await replaceInResponses(page, `${backend.url}/agreements/${agreementId}`, '€250', '€25');
  await openGuestReview(page, backend, guest);
  await expect(page.getByRole('alert')).toContainText('does not give this version’s hash');
  await expect(page.getByText('End of version 1')).toBeInViewport();
  await expect(getButton(page, 'Sign')).toBeDisabled();
});

test('a decline stores its note and is confirmed on screen', async ({ page, backend }) => {
  const loan = await createLoan(backend);
  await openGuestReview(page, backend, loan.guest);
  await scrollReviewToEnd(page);
  await getButton(page, 'Decline').click();
  await page.getByLabel('Reason (optional)').fill('<b>€250</b> is too much');
  await getButton(page, 'Decline').last().click();
  await expect(page.getByText('You declined to sign.')).toBeInViewport();
  expect(await loan.getGuestParticipant()).toMatchObject({
    label: 'declined',
    declineNote: '<b>€250</b> is too much',
  });
});

test('a download after the idle timeout asks for a new code', async ({ page, backend }) => {
  const viewer = { ...createPerson('Théo Bernard'), role: 'viewer' } as const;
  await createLoan(backend, { participants: [viewer] });
  await openGuestReview(page, backend, viewer);
  await runWithClockOffset(backend, LIFETIME.idleCeremony, async () => {
    await getButton(page, 'Download PDF').click();
    await expect(page.getByRole('alert')).toContainText('Ask for a new code');
    await verifyGuestCode(page, backend, viewer);
    await expect(page.getByText('As a viewer, you have nothing to sign.')).toBeVisible();
  });
});
