import { CAR_SALE } from '@handfast/dev/samples/texts';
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
  addOwnerAsSigner,
  addParticipantInApp,
  freezeDraft,
  getParticipantRow,
  sendInvitations,
  submitSheet,
  writeDraft,
} from './app-owner-actions';
import { openGuestLink, signInApp, signOnGuestPages } from './signing-actions';

const BUYER = { name: 'Sam Whitlock', contact: '+447700900456' };
const MISTYPED_NUMBER = '+447700900465';

test('a car sale to a phone number that is mistyped, then corrected', async ({
  page,
  context,
  backend,
  owner,
}) => {
  await test.step('the owner sends the invitation to the wrong number', async () => {
    await openApp(page, backend, owner);
    await writeDraft(page, 'Sale of a 2016 hatchback', CAR_SALE);
    await freezeDraft(page);
    await addOwnerAsSigner(page);
    await addParticipantInApp(page, { ...BUYER, contact: '07700 900465' });
    await sendInvitations(page);
    await backend.waitForJobs();
  });

  await test.step('the owner corrects the number', async () => {
    await getParticipantRow(page, BUYER).click();
    await clickButton(page.getByRole('dialog'), 'Fix number');
    await fillField(page, 'Mobile number', '0044 7700 900-456');
    await expect(getSheet(page)).toContainText('The link and the codes go to +44 7700 900456.');
    await expectNoAxeViolations(page);
    await submitSheet(page, 'Save and invite');
  });

  await test.step('the link sent to the wrong number no longer works', async () => {
    const strangerPage = await context.newPage();
    await openGuestLink(strangerPage, backend, { ...BUYER, contact: MISTYPED_NUMBER });
    await expect(strangerPage.getByRole('heading', { name: 'This invitation has moved' })).toBeVisible();
    await strangerPage.close();
  });

  await test.step('the buyer signs by SMS and the owner completes the agreement', async () => {
    await signOnGuestPages(await context.newPage(), backend, BUYER);
    await page.bringToFront();
    await clickButton(page, 'Review and sign');
    await signInApp(page, backend, owner);
    await clickButton(page, 'Open case file');
    await expect(getVisibleText(page, 'Completed')).toBeVisible();
  });
});
