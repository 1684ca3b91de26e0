import { createSentAgreement } from '@handfast/dev/scenarios/agreements';
import { createPerson, signIn, signUp } from '@handfast/dev/scenarios/users';
import type { Page } from '@playwright/test';
import {
  clickButton,
  expectNoAxeViolations,
  fillField,
  getVisibleText,
  openApp,
  requestSignInCode,
  signInThroughScreens,
} from './app-actions';
import { expect, test } from './app-fixtures';

async function submitEligibility(page: Page, birthDate: string) {
  await fillField(page, 'Full legal name', 'Kit Moreau');
  await page.getByLabel('Date of birth').fill(birthDate);
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  await clickButton(page, 'Continue');
}

test('Acceptance check 1: an e-mail address and its code lead to Eligibility', async ({ page, backend }) => {
  await openApp(page, backend, null);
  await expect(page.getByRole('heading', { name: 'Agree in writing.' })).toBeVisible();
  await expectNoAxeViolations(page);

  await signInThroughScreens(page, backend, createPerson('Kit').contact);

  await expect(page.getByRole('heading', { name: 'About you' })).toBeVisible();
  await submitEligibility(page, '1990-05-17');
  await expect(page.getByRole('heading', { name: 'No agreements yet' })).toBeVisible();
  await expectNoAxeViolations(page);
});

test('Eligibility shows the errors of all fields at once', async ({ page, backend }) => {
  await openApp(page, backend, await signIn(backend, createPerson('Kit')));
  await clickButton(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveCount(3);
});

test('Acceptance check 2: a 17-year-old is blocked and cannot create an agreement', async ({
  page,
  backend,
}) => {
  const minor = await signIn(backend, createPerson('Kit'));
  const birthDate = new Date();
  birthDate.setUTCFullYear(birthDate.getUTCFullYear() - 17);
  await openApp(page, backend, minor);

  await submitEligibility(page, birthDate.toISOString().slice(0, 10));

  await expect(page.getByRole('alert')).toHaveText('You must be 18 or over to use Handfast.');
  await expectNoAxeViolations(page);
  await page.goto(backend.appUrl);
  await expect(page.getByRole('heading', { name: 'About you' })).toBeVisible();
  await expect(minor.api.createAgreement({ id: crypto.randomUUID(), title: 'Loan' })).rejects.toMatchObject({
    code: 'eligibility_needed',
  });
});

test('Acceptance check 12: five wrong codes invalidate the code until a resend', async ({
  page,
  backend,
  owner,
}) => {
  await openApp(page, backend, null);
  const code = await requestSignInCode(page, backend, owner.contact);
  const wrongCode = code === '000000' ? '111111' : '000000';

  for (const expectedMessage of ['4 tries', '3 tries', '2 tries', '1 try', 'no tries']) {
    await fillField(page, 'Six-digit code', wrongCode);
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  }
  await fillField(page, 'Six-digit code', code);
  await expect(page.getByRole('alert')).toHaveText('This code had too many wrong tries. Ask for a new code.');
  await expectNoAxeViolations(page);

  await clickButton(page, 'Send a new code');
  await expect(page.getByRole('alert')).toHaveText('A new code is on its way.');
  await fillField(page, 'Six-digit code', backend.mailbox.getLastCode(owner.contact));
  await expect(page.getByRole('heading', { name: 'No agreements yet' })).toBeVisible();
});

test('sign-in returns to the agreement whose URL was opened', async ({ page, backend, owner }) => {
  const jonas = await signUp(backend, createPerson('Jonas Lindqvist'));
  const { id, title } = await createSentAgreement(backend, owner, { participants: [jonas] });
  await openApp(page, backend, null, `/agreements/${id}`);

  await signInThroughScreens(page, backend, jonas.contact);

  await expect(page).toHaveURL(`${backend.appUrl}/agreements/${id}`);
  await expect(getVisibleText(page, title)).toBeVisible();
});
