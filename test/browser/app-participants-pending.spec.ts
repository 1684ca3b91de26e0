import { glossary } from '@handfast/core/lang/glossary';
import { buildLoanBody } from '@handfast/dev/samples/texts';
import { createSentAgreement } from '@handfast/dev/scenarios/agreements';
import { getLinkToken, signAsGuest, signAsUser } from '@handfast/dev/scenarios/signing';
import { createPerson } from '@handfast/dev/scenarios/users';
import { clickButton, expectNoAxeViolations, getSheet, getVisibleText, openApp } from './app-actions';
import { expect, test as appTest } from './app-fixtures';
import {
  chooseMenuItem,
  editRevisedText,
  fillParticipantForm,
  freezeDraft,
  getParticipantRow,
  startRevision,
  submitSheet,
} from './app-owner-actions';
import { REJECTED_PHONE_NUMBER, createLoanInProgress, createLongNamedSigners } from './app-scenarios';

/** Using `loan` also opens its Participants screen as the owner. */
const test = appTest.extend<{ loan: Awaited<ReturnType<typeof createLoanInProgress>> }>({
  loan: async ({ page, backend, owner }, provideFixture) => {
    const loan = await createLoanInProgress(backend, owner);
    await openApp(page, backend, owner, `/agreements/${loan.agreement.id}`);
    await provideFixture(loan);
  },
});

test('Acceptance check 6: version 2 voids a signature, re-invites the signer and shows a diff', async ({
  page,
  backend,
  owner,
}) => {
  const jonas = createPerson('Jonas Lindqvist');
  const { id } = await createSentAgreement(backend, owner, {
    body: buildLoanBody('€250', 'twelve'),
    participants: [jonas, owner],
  });
  await signAsGuest(backend, jonas);
  await backend.waitForJobs();
  const previousLink = backend.mailbox.getLastLink(jonas.contact);
  await openApp(page, backend, owner, `/agreements/${id}`);

  await startRevision(page);
  await editRevisedText(page, buildLoanBody('€200', 'twelve'));
  await expect(getSheet(page)).toContainText('These signatures will no longer count: Jonas Lindqvist.');
  await expectNoAxeViolations(page);
  await submitSheet(page, 'Freeze and send');

  await expect(getVisibleText(page, '0 of 2 signed · Version 2')).toBeVisible();
  await expect(getParticipantRow(page, jonas)).toContainText('Signed version 1, no longer counts');
  await expect.poll(() => backend.mailbox.getLastLink(jonas.contact)).not.toBe(previousLink);
  await clickButton(page, 'Read');
  await page.getByRole('tab', { name: 'With changes (1)' }).click();
  await expect(page.getByRole('deletion')).toHaveText('€250');
  await expect(page.getByRole('insertion')).toHaveText('€200');
});

test('the screen shows a new signature without a reload', async ({ page, backend, loan }) => {
  await expect(getParticipantRow(page, loan.jonas)).toContainText('Opened');
  await signAsUser(backend, loan.jonas, loan.agreement.id);
  await expectNoAxeViolations(page);
  await expect(getParticipantRow(page, loan.jonas)).toContainText('Signed');
});

test('a participant who is not the owner sees masked contacts and no actions', async ({
  page,
  backend,
  owner,
}) => {
  const { agreement, jonas } = await createLoanInProgress(backend, owner);
  await openApp(page, backend, jonas, `/agreements/${agreement.id}`);
  await getParticipantRow(page, owner).click();
  await expect(getSheet(page)).toContainText('m•••@example.org');
  await expect(getSheet(page).getByRole('button')).toHaveAccessibleName('Close');
  await expect(page.locator('body')).not.toContainText(owner.contact);
});

test('a revoked signer is still required, and can be invited again', async ({ page, loan }) => {
  await getParticipantRow(page, loan.jonas).click();
  await expect(getSheet(page)).toContainText('Jonas Lindqvist opened the invitation');
  await expectNoAxeViolations(page);
  await clickButton(page, 'Revoke the invitation');
  await expectNoAxeViolations(page);
  await submitSheet(page, 'Revoke');
  await expect(getVisibleText(page, 'Jonas was revoked, and is still needed')).toBeVisible();

  await clickButton(page, 'Resend to Jonas');
  await expectNoAxeViolations(page);
  await submitSheet(page, 'Resend');
  await expect(getParticipantRow(page, loan.jonas)).toContainText('Sent');
});

test('a viewer added to a pending agreement is invited at once', async ({ page, backend, loan }) => {
  const sam = createPerson('Sam Whitlock');
  await clickButton(page, 'Add a viewer');
  await fillParticipantForm(page, sam);
  await expectNoAxeViolations(page);
  await submitSheet(page, 'Add and invite');
  await expect(getParticipantRow(page, sam)).toContainText(/Sent.*Viewer/);
  await expect
    .poll(() => backend.mailbox.getMessagesTo(sam.contact)[0]?.text)
    .toContain(loan.agreement.title);
});

test('resuming after a revision keeps the signatures', async ({ page, owner, loan }) => {
  await chooseMenuItem(page, 'Revise the agreement');
  await expectNoAxeViolations(page);
  await submitSheet(page, 'Pause and revise');
  await clickButton(page, 'Resume signing');
  await expectNoAxeViolations(page);
  await submitSheet(page, 'Resume');
  expect(await owner.api.getAgreement({ agreementId: loan.agreement.id })).toMatchObject({
    status: 'pending',
    versionNumber: 1,
    signedCount: 1,
  });
});

test('a cancelled agreement can be copied to a new draft with its participants', async ({ page, loan }) => {
  await clickButton(page, 'More');
  await expectNoAxeViolations(page);
  await clickButton(page, 'Cancel the agreement');
  await expectNoAxeViolations(page);
  await submitSheet(page, 'Cancel it for everyone');

  await clickButton(page, 'Copy to a new draft');
  await freezeDraft(page);

  await expect(page).not.toHaveURL(new RegExp(loan.agreement.id));
  await expect(getParticipantRow(page, loan.jonas)).toContainText('Not sent');
});

test('with 50 participants, the filter shows only those who need a fix', async ({ page, backend, owner }) => {
  const priya = { name: 'Priya Raman', contact: REJECTED_PHONE_NUMBER, order: 9 };
  const { id } = await createSentAgreement(backend, owner, {
    participants: [...createLongNamedSigners(49), priya],
  });
  await openApp(page, backend, owner, `/agreements/${id}`);
  const rows = page.getByRole('button', { name: 'Signer' });
  await expect(rows).toHaveCount(50);

  await page.getByRole('tab', { name: 'To fix (1)' }).click();

  await expect(rows).toHaveText([/Priya Raman/]);
  await expectNoAxeViolations(page);
});

test('saving an unchanged wrong contact explains how to invite it again', async ({
  page,
  backend,
  owner,
}) => {
  const jonas = createPerson('Jonas Lindqvist');
  const { id } = await createSentAgreement(backend, owner, { participants: [jonas] });
  await backend.api.disownLink({ linkToken: getLinkToken(backend, jonas) });
  await openApp(page, backend, owner, `/agreements/${id}`);
  await clickButton(page, 'Fix address');
  await clickButton(getSheet(page), 'Save and invite');
  await expect(getSheet(page).getByRole('alert')).toContainText('remove the person and add them again');
});

test('a rejected final copy is shown on the row of a signer', async ({ page, backend, owner }) => {
  const jonas = createPerson('Jonas Lindqvist');
  const { id } = await createSentAgreement(backend, owner, { participants: [jonas, owner] });
  await signAsGuest(backend, jonas);
  backend.mailbox.rejectedContacts.add(jonas.contact);
  await signAsUser(backend, owner, id);
  await backend.waitForJobs();
  await openApp(page, backend, owner, `/agreements/${id}`);
  await expect(getVisibleText(page, glossary.en.deliveryFailure.email.refused)).toBeVisible();
});
