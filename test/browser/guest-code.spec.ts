import { extractCode } from '@handfast/dev/inbox/mailbox';
import { expect, test } from './app-fixtures';
import { enterSigningCode, getButton, getHeading, openGuestLink } from './signing-actions';
import { createLoan, createPhonePerson } from './signing-scenarios';

async function openCodeStep(page, backend, options = {}) {
  const { guest } = await createLoan(backend, options);
  await openGuestLink(page, backend, guest);
  await getButton(page, /^Send a code/).click();
  const codeInput = page.getByLabel('Six-digit code');
  await expect(codeInput).toBeFocused();
  return { guest, codeInput, code: backend.mailbox.getLastCode(guest.contact) };
}

test('reopening the link in a new tab returns to the code step without a second code', async ({
  page,
  context,
  backend,
}) => {
  const { guest } = await openCodeStep(page, backend);
  const newTab = await context.newPage();
  await openGuestLink(newTab, backend, guest);
  await enterSigningCode(newTab, backend, guest);
  await expect(getHeading(newTab, 'About you')).toBeVisible();
  expect(backend.mailbox.getMessagesTo(guest.contact).filter(extractCode)).toHaveLength(1);
});

test('a code pasted with a space replaces the digits already typed', async ({ page, backend }) => {
  const { code } = await openCodeStep(page, backend);
  await page.keyboard.type('48');
  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(getHeading(page, 'About you')).toBeVisible();
});

test('a code from the WebOTP API is submitted', async ({ page, backend }) => {
  await page.addInitScript(() => {
    navigator.credentials.get = () =>
      new Promise((resolveCredential) => Object.assign(window, { resolveCredential }));
  });
  const { code } = await openCodeStep(page, backend, { guest: createPhonePerson('Sam Whitlock') });
  await page.evaluate((credential) => window.resolveCredential(credential), { code });
  await expect(getHeading(page, 'About you')).toBeVisible();
});

test('after five wrong codes only a new code works', async ({ page, backend }) => {
  const { guest, codeInput, code } = await openCodeStep(page, backend);
  for (const expectedMessage of ['4 tries', '3 tries', '2 tries', '1 try', 'no tries']) {
    await codeInput.fill(code === '000000' ? '111111' : '000000');
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
    await expect(codeInput).toBeEmpty();
  }
  await codeInput.fill(code);
  await expect(page.getByRole('alert')).toContainText('too many wrong tries');
  await getButton(page, 'Send a new code').click();
  await expect(codeInput).toBeEmpty();
  await enterSigningCode(page, backend, guest);
  await expect(getHeading(page, 'About you')).toBeVisible();
});
