import { createFrozenDraft, createSentAgreement } from '@handfast/dev/scenarios/agreements';
import { createPerson } from '@handfast/dev/scenarios/users';
import {
  clickButton,
  expectNoAxeViolations,
  fillField,
  getSheet,
  getVisibleText,
  openApp,
} from './app-actions';
import { expect, test } from './app-fixtures';
import {
  chooseMenuItem,
  fillParticipantForm,
  getAgreementId,
  getParticipantRow,
  submitSheet,
} from './app-owner-actions';

const jonas = createPerson('Jonas Lindqvist');
const priya = createPerson('Priya Raman');

test.beforeEach(async ({ page, backend, owner }) => {
  const { id } = await createFrozenDraft(owner, { participants: [jonas, priya] });
  await openApp(page, backend, owner, `/agreements/${id}`);
});

test('Acceptance check 4: sending to two signers makes the agreement pending', async ({ page, owner }) => {
  await clickButton(page, 'Send invitations');
  await expect(getSheet(page)).toContainText(`To sign · by e-mail to ${jonas.contact}`);
  await expect(getSheet(page)).toContainText('You are not signing this yourself.');
  await expectNoAxeViolations(page);

  await submitSheet(page, 'Send now');

  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  await expect(getParticipantRow(page, jonas)).toContainText('Sent');
  await expect(getParticipantRow(page, priya)).toContainText('Sent');
  const history = await owner.api.getHistory({ agreementId: getAgreementId(page) });
  expect(history.items.map(({ type }) => type)).toContain('invitations_sent');
});

test('a duplicate contact is refused at its field, and the input is kept', async ({ page }) => {
  await clickButton(page, 'Add a participant');
  await fillParticipantForm(page, { name: 'Jo', contact: jonas.contact.toUpperCase() });
  await clickButton(page, 'Add signer');

  const contactInput = page.getByRole('textbox', { name: 'E-mail address' });
  await expect(contactInput).toHaveAccessibleDescription(/^Jonas Lindqvist already has this contact/);
  await expect(contactInput).toHaveValue(jonas.contact.toUpperCase());
  await expectNoAxeViolations(page);
});

test('closing a form with unsaved input asks for confirmation', async ({ page }) => {
  await clickButton(page, 'Add a participant');
  await fillField(page, 'Full name', 'Sam');
  await page.keyboard.press('Escape');
  await clickButton(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Full name' })).toHaveValue('Sam');
});

test("the browser's Back button does not discard unsaved input", async ({ page, backend }) => {
  await page.goto(backend.appUrl);
  await getVisibleText(page, 'Loan of a ladder').click();
  await clickButton(page, 'Back');
  await clickButton(page, /^Loan of a ladder/);
  await clickButton(page, 'Add a participant');
  await fillField(page, 'Full name', 'Sam');
  await page.evaluate(() => history.back());
  await clickButton(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Full name' })).toHaveValue('Sam');
  await expect(page).toHaveURL(/\/agreements\//);
});

test('a double click on "Send invitations" leaves its sheet open', async ({ page }) => {
  await page.getByRole('button', { name: 'Send invitations' }).dblclick({ delay: 60 });
  await expect(page.getByRole('button', { name: 'Send now' })).toBeVisible();
});

test('a double click on "Send now" sends one request', async ({ page }) => {
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await clickButton(page, 'Send invitations');
  await page.getByRole('button', { name: 'Send now' }).dblclick();
  await expect(getVisibleText(page, 'Pending')).toBeVisible();
  expect(requestUrls.filter((url) => url.endsWith('/send'))).toHaveLength(1);
});

test('a previously invited person can be added from the suggestions', async ({ page, backend, owner }) => {
  const sam = createPerson('Sam Whitlock');
  await createSentAgreement(backend, owner, { participants: [sam] });
  await clickButton(page, 'Add a participant');
  await clickButton(getSheet(page), /^Sam Whitlock/);
  await submitSheet(page, 'Add signer');
  await expect(getParticipantRow(page, sam)).toContainText(sam.contact);
});

test('removing an uninvited participant can be undone', async ({ page }) => {
  await getParticipantRow(page, jonas).click();
  await submitSheet(page, 'Remove');
  await expect(getParticipantRow(page, jonas)).toBeHidden();
  await clickButton(page, 'Undo');
  await expect(getParticipantRow(page, jonas)).toContainText(jonas.contact);
});

test('the signing order can be rearranged with the keyboard', async ({ page }) => {
  await chooseMenuItem(page, 'Signing order');
  await page.getByRole('radio', { name: 'In steps' }).press('Space');
  await page.getByRole('button', { name: 'Move Jonas Lindqvist later' }).press('Enter');
  await expect(page.getByRole('heading', { name: 'Step 1 · side by side' })).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(getSheet(page).getByRole('status')).toHaveText('Jonas Lindqvist signs at step 2 of 2.');
  await expectNoAxeViolations(page);

  await submitSheet(page, 'Save the order');

  await expect(page.getByRole('main')).toContainText(/Signs first.*Priya Raman.*Signs last.*Jonas Lindqvist/);
});

test('focus returns to the button that opened a sheet', async ({ page }) => {
  await page.getByRole('button', { name: 'More' }).press('Enter');
  await expect(getSheet(page).locator(':focus')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'More' })).toBeFocused();
});

test('a frozen draft that was never sent can be deleted', async ({ page, owner }) => {
  await chooseMenuItem(page, 'Delete draft');
  await expectNoAxeViolations(page);
  await submitSheet(page, 'Delete for good');
  await expect(page.getByRole('heading', { name: 'No agreements yet' })).toBeVisible();
  expect((await owner.api.listAgreements({})).items).toEqual([]);
});
