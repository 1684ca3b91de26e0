import { LIFETIME } from '@handfast/core/limits';
import { DAY } from '@handfast/core/time';
import { sendNextVersion } from '@handfast/dev/scenarios/agreements';
import { signAsGuest } from '@handfast/dev/scenarios/signing';
import { createPerson } from '@handfast/dev/scenarios/users';
import { expect, test } from './app-fixtures';
import type { BrowserTestServer } from './fixtures';
import {
  declareGuestEligibility,
  getButton,
  getHeading,
  openGuestLink,
  openGuestReview,
  startSigningFromReview,
  verifyGuestCode,
} from './signing-actions';
import { createLoan, runWithClockOffset, type Loan } from './signing-scenarios';

const INVITATION_HEADING = 'Marta Okafor invites you to sign';

test('loading a link by HEAD, by GET and in a browser sends no code and logs no event', async ({
  page,
  backend,
}) => {
  const loan = await createLoan(backend);
  const eventTypesBefore = await loan.listEventTypes();
  const link = backend.mailbox.getLastLink(loan.guest.contact);
  for (const method of ['HEAD', 'GET']) expect((await fetch(link, { method })).status).toBe(200);
  await page.goto(link, { waitUntil: 'networkidle' });
  await expect(getHeading(page, INVITATION_HEADING)).toBeVisible();
  expect(backend.mailbox.getMessagesTo(loan.guest.contact)).toHaveLength(1);
  expect(await loan.listEventTypes()).toEqual(eventTypesBefore);
  expect(await loan.getGuestParticipant()).toMatchObject({ inviteState: 'sent' });
});

const CHANGES_BY_HEADING: Record<string, (loan: Loan, backend: BrowserTestServer) => Promise<unknown>> = {
  'There is a newer link': ({ owner, guestIds }) => owner.api.resend(guestIds),
  'This invitation was withdrawn': ({ owner, guestIds }) => owner.api.revoke(guestIds),
  'This invitation has moved': ({ owner, guestIds }) =>
    owner.api.updateParticipant({ ...guestIds, contact: createPerson('Jonas').contact }),
  'This agreement is being revised': ({ owner, agreementId }) => owner.api.revise({ agreementId }),
  'This agreement was cancelled': ({ owner, agreementId }) => owner.api.cancel({ agreementId }),
  'You have signed this agreement': ({ guest }, backend) => signAsGuest(backend, guest),
};

for (const [expectedHeading, applyChange] of Object.entries(CHANGES_BY_HEADING)) {
  test(`a link that cannot sign shows "${expectedHeading}"`, async ({ page, backend }) => {
    const loan = await createLoan(backend, { participants: [createPerson('Sam')] });
    const link = backend.mailbox.getLastLink(loan.guest.contact);
    await applyChange(loan, backend);
    await page.goto(link);
    await expect(getHeading(page, expectedHeading)).toBeVisible();
  });
}

test('a link to an expired agreement says that it expired', async ({ page, backend }) => {
  const { guest } = await createLoan(backend, { expiresAt: new Date(Date.now() + DAY).toISOString() });
  await runWithClockOffset(backend, 2 * DAY, async () => {
    await openGuestLink(page, backend, guest);
    await expect(getHeading(page, 'This agreement has expired')).toBeVisible();
  });
});

test('an expired link sends a new link that works', async ({ page, backend }) => {
  const { guest } = await createLoan(backend);
  await runWithClockOffset(backend, LIFETIME.link, async () => {
    await openGuestLink(page, backend, guest);
    await expect(getHeading(page, 'This link has expired')).toBeVisible();
    await getButton(page, 'Send me a new link').click();
    await expect(getHeading(page, 'A new link is on its way')).toBeVisible();
    await openGuestLink(page, backend, guest);
    await expect(getHeading(page, INVITATION_HEADING)).toBeVisible();
  });
});

test('a link with a missing or truncated token says that it does not work', async ({ page, backend }) => {
  for (const path of ['/s', '/s?lang=en#truncated']) {
    await page.goto(backend.url + path);
    await expect(getHeading(page, 'This link does not work')).toBeVisible();
  }
});

test('a link with trailing punctuation works', async ({ page, backend }) => {
  const { guest } = await createLoan(backend);
  await page.goto(`${backend.mailbox.getLastLink(guest.contact)}).`);
  await expect(getHeading(page, INVITATION_HEADING)).toBeVisible();
});

test('a second link in the same tab asks for its own code', async ({ page, backend }) => {
  const otherGuest = createPerson('Sam Whitlock');
  const { guest } = await createLoan(backend, { participants: [otherGuest] });
  await openGuestReview(page, backend, guest);
  await page.goto(backend.mailbox.getLastLink(otherGuest.contact));
  await expect(getButton(page, 'Send a code to s•••@example.org')).toBeVisible();
});

test('a guest who is revoked on Review loses the text at the next request', async ({ page, backend }) => {
  const { owner, guest, guestIds } = await createLoan(backend);
  await openGuestReview(page, backend, guest);
  await owner.api.revoke(guestIds);
  await startSigningFromReview(page);
  await expect(getHeading(page, 'This invitation was withdrawn')).toBeVisible();
});

test('Sign points to the newer link if a new version was sent during Review', async ({ page, backend }) => {
  const { owner, guest, agreementId } = await createLoan(backend);
  await openGuestReview(page, backend, guest);
  await sendNextVersion(backend, owner, agreementId, 'Jonas repays €200.');
  await startSigningFromReview(page);
  await expect(getHeading(page, 'There is a newer link')).toBeVisible();
});

test('"This isn’t me" marks the contact as wrong after a confirmation', async ({ page, backend }) => {
  const loan = await createLoan(backend);
  await openGuestLink(page, backend, loan.guest);
  await getButton(page, 'This isn’t me').click();
  await getButton(page, 'Yes, it isn’t me').click();
  await expect(getHeading(page, 'This invitation is closed')).toBeVisible();
  expect(await loan.getGuestParticipant()).toMatchObject({ label: 'wrong_contact' });
});

test('a minor is marked as unable to sign after a confirmation', async ({ page, backend }) => {
  const loan = await createLoan(backend);
  await openGuestLink(page, backend, loan.guest);
  await verifyGuestCode(page, backend, loan.guest);
  await declareGuestEligibility(page, loan.guest.name, `${new Date().getFullYear() - 17}-01-01`);
  await getButton(page, 'Yes, I am under 18').click();
  await expect(getHeading(page, 'Handfast is for adults')).toBeVisible();
  expect(await loan.getGuestParticipant()).toMatchObject({ label: 'cannot_sign' });
});
