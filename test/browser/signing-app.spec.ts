import { getLinkToken, signAsGuest } from '@handfast/dev/scenarios/signing';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import { getVisibleText, openApp, signInThroughScreens } from './app-actions';
import { expect, test } from './app-fixtures';
import {
  drawSignature,
  enterSigningCode,
  getButton,
  getHeading,
  registerVirtualPasskey,
  signInApp,
  startSigningFromReview,
  unlockDevice,
  verifyGuestCode,
} from './signing-actions';
import { createLoan, createPhonePerson, replaceInResponses } from './signing-scenarios';

async function createLoanForUser(backend, options = {}) {
  const user = await signUp(backend, createPerson('Jonas Lindqvist'));
  const loan = await createLoan(backend, { guest: user, ...options });
  return { ...loan, user, reviewPath: `/agreements/${loan.agreementId}/review` };
}

test('Acceptance check 7: the last signer passes all four factors in the app and completes the agreement', async ({
  page,
  backend,
}) => {
  const firstSigner = createPerson('Sam Whitlock');
  const { user, owner, agreementId, reviewPath, listSignatures } = await createLoanForUser(backend, {
    participants: [firstSigner],
  });
  await signAsGuest(backend, firstSigner);
  await openApp(page, backend, user, reviewPath);
  await registerVirtualPasskey(page, user);
  await signInApp(page, backend, user, { hasPasskey: true });
  await expect(getVisibleText(page, 'Everyone has signed. The agreement is completed.')).toBeVisible();
  expect(await owner.api.getAgreement({ agreementId })).toMatchObject({ status: 'completed' });
  expect((await listSignatures()).find(({ name }) => name === user.name)).toMatchObject({
    factors: ['otp', 'passkey', 'device_auth', 'drawn'],
    skips: [],
  });
});

test('a signature that fails offline can be retried with the same drawing', async ({
  page,
  context,
  backend,
}) => {
  const { user, reviewPath } = await createLoanForUser(backend);
  await openApp(page, backend, user, reviewPath);
  await startSigningFromReview(page);
  await enterSigningCode(page, backend, user);
  await unlockDevice(page);
  await drawSignature(page);
  await getButton(page, 'Continue').click();
  await context.setOffline(true);
  await getButton(page, 'Confirm and sign').click();
  await expect(getVisibleText(page, 'Connection needed')).toBeVisible();
  await context.setOffline(false);
  await getButton(page, 'Retry').click();
  await expect(getHeading(page, 'You signed version 1')).toBeVisible();
});

test('cancelling returns to Review and logs an abandoned attempt', async ({ page, backend }) => {
  const { user, reviewPath, listEventTypes } = await createLoanForUser(backend);
  await openApp(page, backend, user, reviewPath);
  await startSigningFromReview(page);
  await getButton(page, 'Cancel signing').click();
  await getButton(page, 'Stop signing').click();
  await expect(getButton(page, 'Sign')).toBeEnabled();
  expect(await listEventTypes()).toContain('ceremony_abandoned');
});

test('text that does not match the version hash cannot be signed in the app', async ({ page, backend }) => {
  const { user, agreementId, reviewPath } = await createLoanForUser(backend, { body: 'Jonas repays €250.' });
  await replaceInResponses(page, `**/api/agreements/${agreementId}`, '€250', '€25');
  await openApp(page, backend, user, reviewPath);
  await expect(page.getByText('does not give this version’s hash')).toBeVisible();
  await expect(page.getByText('Scroll to the end to sign')).toBeHidden();
  await expect(getButton(page, 'Sign')).toBeDisabled();
});

test('a link opened while signed out returns to its agreement after sign-in', async ({ page, backend }) => {
  const { user, agreementId } = await createLoanForUser(backend);
  await openApp(page, backend, null, `/s#${getLinkToken(backend, user)}`);
  await getButton(page, 'Sign in to continue').click();
  await signInThroughScreens(page, backend, user.contact);
  await expect(page).toHaveURL(`${backend.appUrl}/agreements/${agreementId}`);
});

test('the link of another person sends the code to that person and adds nothing to the account', async ({
  page,
  backend,
}) => {
  const { guest } = await createLoan(backend);
  const otherUser = await signUp(backend, createPerson('Sam Whitlock'));
  await openApp(page, backend, otherUser, `/s#${getLinkToken(backend, guest)}`);
  await getButton(page, 'Continue in the browser').click();
  await verifyGuestCode(page, backend, guest);
  await expect(getHeading(page, 'About you')).toBeVisible();
  expect((await otherUser.api.listAgreements()).items).toEqual([]);
});

test('a phone invitation joins the account after its code and a confirmation', async ({ page, backend }) => {
  const { guest, agreementId } = await createLoan(backend, { guest: createPhonePerson('Sam Whitlock') });
  const user = await signUp(backend, createPerson('Sam Whitlock'));
  await openApp(page, backend, user, `/s#${getLinkToken(backend, guest)}`);
  await verifyGuestCode(page, backend, guest);
  await getButton(page, 'Yes, it is mine').click();
  await expect(page).toHaveURL(`${backend.appUrl}/agreements/${agreementId}`);
  expect((await user.api.listAgreements()).items).toMatchObject([{ id: agreementId }]);
});
