import { splitHashIntoGroups } from '@handfast/core/evidence/format-hash';
import { clickButton, expectNoAxeViolations, fillField, getVisibleText, openApp } from './app-actions';
import { expect, test } from './app-fixtures';
import { freezeDraft, getAgreementId, submitSheet, writeDraft } from './app-owner-actions';

test.beforeEach(({ page, backend, owner }) => openApp(page, backend, owner));

test('Acceptance check 3: freezing a draft creates version 1 with a 64-character hash', async ({
  page,
  owner,
}) => {
  await clickButton(page, 'Create');
  await fillField(page, 'Title', 'Loan of a ladder');
  await fillField(page, 'Text of the agreement', 'The ladder comes back by Friday.');
  await expectNoAxeViolations(page);

  await freezeDraft(page);

  const { status, currentVersion } = await owner.api.getAgreement({ agreementId: getAgreementId(page) });
  expect(status).toBe('draft');
  expect(currentVersion.sha256).toMatch(/^[\da-f]{64}$/);
  await expect(getVisibleText(page, 'Version 1 · SHA-256')).toBeVisible();
  await expect(getVisibleText(page, splitHashIntoGroups(currentVersion.sha256).join(' '))).toBeVisible();
  await expect(getVisibleText(page, 'Draft')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('the preview shows headings and the jurisdiction note as sections', async ({ page }) => {
  await writeDraft(page, 'Loan of a ladder', 'The loan');
  await clickButton(page, 'Heading');
  await fillField(page, 'Jurisdiction note', 'Governed by the law of Ireland');

  await clickButton(page, 'Preview');

  await expect(page.getByRole('heading')).toHaveText([
    'Draft',
    'Loan of a ladder',
    'The loan',
    'Jurisdiction',
  ]);
  await expectNoAxeViolations(page);
});

test('Enter in the title moves to the body without adding a line', async ({ page }) => {
  await writeDraft(page, 'Loan of a ladder', '');
  await page.getByLabel('Title').press('Enter');
  await expect(page.getByLabel('Text of the agreement')).toBeFocused();
  await expect(page.getByLabel('Title')).toHaveValue('Loan of a ladder');
  await expect(page.getByLabel('Text of the agreement')).toHaveValue('');
});

test('text typed just before a reload is restored', async ({ page }) => {
  await writeDraft(page, 'Loan of a ladder', 'The ladder comes back by Friday.');
  await page.reload();
  await expect(page.getByLabel('Text of the agreement')).toHaveValue('The ladder comes back by Friday.');
});

test('the Editor shows the text saved in another tab', async ({ page, context }) => {
  await writeDraft(page, 'Loan of a ladder', 'First clause.');
  await expect(getVisibleText(page, 'Saved on this device')).toBeVisible();
  const otherTab = await context.newPage();
  await otherTab.goto(page.url());
  await fillField(otherTab, 'Text of the agreement', 'First clause. Second clause.');
  await expect(getVisibleText(otherTab, 'Saved on this device')).toBeVisible();
  await expect(page.getByLabel('Text of the agreement')).toHaveValue('First clause. Second clause.');
});

test('a body over the length limit is refused and kept', async ({ page }) => {
  const body = 'word '.repeat(10_001);
  await writeDraft(page, 'Long terms', body);
  await clickButton(page, 'Freeze version');
  await expect(page.getByRole('alert')).toHaveText('The text is over the limit of 50,000 characters.');
  await expect(page.getByLabel('Text of the agreement')).toHaveValue(body);
});

test('a deleted local draft leaves the list empty', async ({ page }) => {
  await writeDraft(page, 'Loan of a ladder', 'The ladder comes back by Friday.');
  await clickButton(page, 'Delete draft');
  await expectNoAxeViolations(page);
  await submitSheet(page, 'Delete draft');
  await expect(page.getByRole('heading', { name: 'No agreements yet' })).toBeVisible();
});

test('the preview keeps the scroll position of the text', async ({ page }) => {
  await writeDraft(page, 'Long terms', 'A clause.\n'.repeat(200));
  const bodyInput = page.getByLabel('Text of the agreement');
  await bodyInput.evaluate((element) => element.scrollTo(0, 1_000));
  await clickButton(page, 'Preview');
  await clickButton(page, 'Back to editing');
  await expect(bodyInput).toHaveJSProperty('scrollTop', 1_000);
});
