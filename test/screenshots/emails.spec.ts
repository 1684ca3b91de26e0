import { buildLoanBody } from '@handfast/dev/samples/texts';
import { createSentAgreement } from '@handfast/dev/scenarios/agreements';
import type { Backend } from '@handfast/dev/scenarios/backend';
import { signAsGuest, signAsUser, startGuestCeremony } from '@handfast/dev/scenarios/signing';
import { createPerson, type Person, type SignedInUser } from '@handfast/dev/scenarios/users';
import type { Page } from '@playwright/test';
import { DECLINE_NOTE } from '../evidence/scenarios';
import { captureScreenshots, test } from './runner';

test.beforeEach(({ owner, language }) => owner.api.updateMe({ language }));

async function sendLoan(backend: Backend, owner: SignedInUser) {
  const guest = createPerson('Jonas Lindqvist');
  const { id: agreementId } = await createSentAgreement(backend, owner, {
    title: 'Loan of €3,000',
    body: buildLoanBody('€250', 'twelve'),
    participants: [owner, guest],
  });
  return { guest, agreementId };
}

async function captureLastEmail(page: Page, backend: Backend, recipient: Person, name: string) {
  await backend.waitForJobs();
  const html = backend.mailbox.getMessagesTo(recipient.contact).at(-1)?.html;
  if (!html) throw new Error(`No HTML e-mail was sent to ${recipient.contact}.`);
  await page.setContent(html);
  await captureScreenshots(page, `email-${name}`, { fullPage: true });
}

test('E-mails of a completed agreement', async ({ page, backend, owner }) => {
  const { guest, agreementId } = await sendLoan(backend, owner);
  await captureLastEmail(page, backend, guest, 'invitation');

  await signAsGuest(backend, guest);
  await captureLastEmail(page, backend, guest, 'receipt');
  await captureLastEmail(page, backend, owner, 'someone-signed');

  await signAsUser(backend, owner, agreementId);
  await captureLastEmail(page, backend, guest, 'completed');
});

test('E-mails of a declined agreement', async ({ page, backend, owner }) => {
  const { guest, agreementId } = await sendLoan(backend, owner);
  const ceremony = await startGuestCeremony(backend, guest);
  await captureLastEmail(page, backend, guest, 'code');

  await ceremony.api.decline({ agreementId, note: DECLINE_NOTE });
  await captureLastEmail(page, backend, owner, 'declined');

  await owner.api.cancel({ agreementId });
  await captureLastEmail(page, backend, guest, 'cancelled');
});
