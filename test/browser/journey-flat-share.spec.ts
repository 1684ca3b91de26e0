import { FLAT_SHARE } from '@handfast/dev/samples/texts';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import { clickButton, expectNoAxeViolations, getSheet, getVisibleText, openApp } from './app-actions';
import { expect, test } from './app-fixtures';
import {
  addOwnerAsSigner,
  addParticipantInApp,
  editRevisedText,
  freezeDraft,
  getParticipantRow,
  sendInvitations,
  startRevision,
  submitSheet,
  writeDraft,
} from './app-owner-actions';
import { openGuestReview, signInApp, signOnGuestPages } from './signing-actions';

const SECOND_BODY = FLAT_SHARE.replace('23:00', '22:00');
const THIRD_BODY = SECOND_BODY.replace('four nights', 'seven nights');

test('three flatmates over four versions, where one declines and one is replaced', async ({
  page,
  context,
  backend,
  owner,
}) => {
  const [jonas, theo] = ['Jonas Lindqvist', 'Theo Bernard'].map(createPerson);
  const priya = await signUp(backend, createPerson('Priya Raman'));

  await test.step('version 1 is sent and Theo signs it', async () => {
    await openApp(page, backend, owner);
    await writeDraft(page, 'Flat share', FLAT_SHARE);
    await freezeDraft(page);
    await addOwnerAsSigner(page);
    await addParticipantInApp(page, jonas);
    await addParticipantInApp(page, theo);
    await sendInvitations(page);
    const theoPage = await context.newPage();
    await signOnGuestPages(theoPage, backend, theo);
    await theoPage.close();
  });

  await test.step('version 2 voids that signature', async () => {
    await startRevision(page);
    await editRevisedText(page, SECOND_BODY);
    await submitSheet(page, 'Freeze and send');
    await expect(getParticipantRow(page, theo)).toContainText('Must sign again');
  });

  await test.step('Jonas declines with a note, and version 3 answers it', async () => {
    const jonasPage = await context.newPage();
    await openGuestReview(jonasPage, backend, jonas);
    await clickButton(jonasPage, 'Decline');
    await jonasPage.getByLabel('Reason (optional)').fill('My sister stays a week.');
    await submitSheet(jonasPage, 'Decline');
    await jonasPage.close();

    await expect(getVisibleText(page, '“My sister stays a week.”')).toBeVisible();
    await clickButton(page, 'Revise the agreement');
    await submitSheet(page, 'Pause and revise');
    await editRevisedText(page, THIRD_BODY);
    await submitSheet(page, 'Freeze and send');
  });

  await test.step('version 4 replaces Theo with Priya', async () => {
    await startRevision(page);
    await getParticipantRow(page, theo).click();
    await clickButton(getSheet(page), 'Remove');
    await expectNoAxeViolations(page);
    await submitSheet(page, 'Remove');
    await addParticipantInApp(page, priya);
    await clickButton(page, 'Freeze version 4');
    await submitSheet(page, 'Freeze and send');
    await expect(getVisibleText(page, '0 of 3 signed · Version 4')).toBeVisible();
  });

  await test.step('all three sign, Priya from her own list', async () => {
    await clickButton(page, 'Review and sign');
    await signInApp(page, backend, owner);
    await signOnGuestPages(page, backend, jonas);
    await openApp(page, backend, priya);
    await clickButton(page, /^Flat share Your turn/);
    await signInApp(page, backend, priya);
  });

  expect((await owner.api.listAgreements({})).items).toMatchObject([
    { status: 'completed', versionNumber: 4, signedCount: 3 },
  ]);
});
