import { MINUTE } from '@handfast/core/time';
import { createSentAgreement } from '@handfast/dev/scenarios/agreements';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import type { Page } from '@playwright/test';
import {
  clickButton,
  expectNoAxeViolations,
  fillField,
  getSheet,
  getVisibleText,
  openApp,
  signInThroughScreens,
} from './app-actions';
import { expect, test } from './app-fixtures';
import { submitSheet, writeDraft } from './app-owner-actions';
import { addVirtualAuthenticator } from './fixtures';
import { runWithClockOffset } from './signing-scenarios';

function getStorageKeys(page: Page) {
  return page.evaluate(() => Object.keys(localStorage));
}

test('a passkey can be registered and removed', async ({ page, backend, owner }) => {
  await addVirtualAuthenticator(page);
  await openApp(page, backend, owner, '/account');
  await clickButton(page, 'Register a passkey');
  await fillField(page, 'Name of this passkey', 'Work phone');
  await expectNoAxeViolations(page);
  await submitSheet(page, 'Create the passkey');
  expect((await owner.api.listPasskeys()).items).toMatchObject([{ label: 'Work phone' }]);
  await expectNoAxeViolations(page);

  await clickButton(page, 'Remove Work phone');
  await expectNoAxeViolations(page);
  await submitSheet(page, 'Remove the passkey');

  await expect(getVisibleText(page, 'Work phone')).toBeHidden();
  expect((await owner.api.listPasskeys()).items).toEqual([]);
});

test('deletion asks for a recent code, closes the account and clears the device', async ({
  page,
  backend,
  owner,
}) => {
  await openApp(page, backend, owner, '/account');
  await clickButton(page, 'Request data deletion');
  await expect(getSheet(page).getByRole('heading', { level: 3 })).toHaveText(['What goes', 'What stays']);
  await expectNoAxeViolations(page);

  await runWithClockOffset(backend, 11 * MINUTE, async () => {
    await clickButton(page, 'Delete my data');
    await expect(getSheet(page)).toContainText(`We sent six digits to ${owner.contact}`);
    await expectNoAxeViolations(page);
    await fillField(page, 'Six-digit code', backend.mailbox.getLastCode(owner.contact));
    await expect(page.getByRole('alert')).toHaveText('Your account is closed and your data deleted.');
  });

  await expect(owner.api.getMe()).rejects.toMatchObject({ code: 'unauthorized' });
  await expect.poll(() => getStorageKeys(page)).toEqual(['installed']);
});

test('sign-out warns about local drafts, ends the session and clears the device', async ({
  page,
  backend,
  owner,
}) => {
  await openApp(page, backend, owner);
  await writeDraft(page, 'Private draft', 'Not frozen yet.');
  await clickButton(page, 'Back');
  await page.getByRole('link', { name: 'Account' }).click();
  await clickButton(page, 'Sign out');
  await expect(getSheet(page)).toContainText('1 draft exists only on this device');
  await expectNoAxeViolations(page);

  await submitSheet(page, 'Sign out');

  await expect(owner.api.getMe()).rejects.toMatchObject({ code: 'unauthorized' });
  await expect.poll(() => getStorageKeys(page)).toEqual(['installed']);
});

test('a second account on the device sees neither the cache nor the drafts of the first', async ({
  page,
  backend,
  owner,
}) => {
  const jonas = await signUp(backend, createPerson('Jonas Lindqvist'));
  await createSentAgreement(backend, owner, { title: 'Private loan', participants: [owner] });
  await openApp(page, backend, owner);
  await expect(getVisibleText(page, 'Private loan')).toBeVisible();
  await writeDraft(page, 'Private draft', 'Not frozen yet.');
  await owner.api.signOut();
  await page.goto(backend.appUrl);
  await expect(page.getByRole('alert')).toContainText('Your sign-in has ended.');
  // Without a list response, anything shown would come from the device.
  await page.route('**/api/agreements?*', (route) => route.abort());

  await signInThroughScreens(page, backend, jonas.contact);

  for (const name of ['Awaiting signatures', 'Drafts']) {
    await page.getByRole('tab', { name }).click();
    await expect(page.getByRole('alert')).toHaveText('Connection needed');
    await expect(page.locator('body')).not.toContainText(/Private (loan|draft)/);
  }
});

test('the language setting persists and is sent to the server', async ({ page, backend, owner }) => {
  await openApp(page, backend, owner, '/account');
  await clickButton(page, /^Language/);
  await expectNoAxeViolations(page);
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect.poll(async () => (await owner.api.getMe()).language).toBe('fr');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Compte' })).toBeVisible();
});

test('the appearance setting overrides the system color scheme', async ({ page, backend, owner }) => {
  await openApp(page, backend, owner, '/account');
  await clickButton(page, /^Appearance/);
  await expectNoAxeViolations(page);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(11, 13, 16)');
});

test('the privacy notice names the operator and needs no sign-in', async ({ page, backend }) => {
  await openApp(page, backend, null);
  await clickButton(page, 'Privacy');
  await expect(page.getByRole('main')).toContainText((await backend.api.getService()).operator.name);
  await expectNoAxeViolations(page);
});

test('an unknown agreement shows an error instead of a spinner', async ({ page, backend, owner }) => {
  await openApp(page, backend, owner, `/agreements/${crypto.randomUUID()}`);
  await expect(page.getByRole('alert')).toHaveText(
    'This does not exist, or you no longer have access to it.',
  );
  await expectNoAxeViolations(page);
});

test('an unknown route links back to the list', async ({ page, backend, owner }) => {
  await openApp(page, backend, owner, '/no-such-route');
  await expect(page.getByRole('heading', { name: 'There is no such page' })).toBeVisible();
  await expectNoAxeViolations(page);
  await clickButton(page, 'Back to the start');
  await expect(page.getByRole('heading', { name: 'No agreements yet' })).toBeVisible();
});
