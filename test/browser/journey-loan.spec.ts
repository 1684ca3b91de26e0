import { buildLoanBody } from '@handfast/dev/samples/texts';
import { createPerson } from '@handfast/dev/scenarios/users';
import { clickButton, getVisibleText, openApp } from './app-actions';
import { expect, test } from './app-fixtures';
import {
  addOwnerAsSigner,
  addParticipantInApp,
  chooseMenuItem,
  freezeDraft,
  getAgreementId,
  sendInvitations,
  submitSheet,
  writeDraft,
} from './app-owner-actions';
import {
  getButton,
  openGuestReview,
  registerVirtualPasskey,
  signInApp,
  signOnGuestPages,
} from './signing-actions';

test('a loan with a witness who signs last and a viewer', async ({ page, context, backend, owner }) => {
  const [borrower, witness, viewer] = ['Jonas Lindqvist', 'Priya Raman', 'Theo Bernard'].map(createPerson);
  await openApp(page, backend, owner);
  await registerVirtualPasskey(page, owner);

  await test.step('the owner writes, orders and sends the agreement', async () => {
    await writeDraft(page, 'Loan of €3,000', buildLoanBody('€250', 'twelve'));
    await freezeDraft(page);
    await addParticipantInApp(page, { ...witness, role: 'witness' });
    await addOwnerAsSigner(page);
    await addParticipantInApp(page, borrower);
    await addParticipantInApp(page, { ...viewer, role: 'viewer' });
    await chooseMenuItem(page, 'Signing order');
    await page.getByRole('radio', { name: 'In steps' }).click();
    await submitSheet(page, 'Save the order');
    await expect(page.getByRole('main')).toContainText(/Signs last.*Priya Raman.*Can read.*Theo Bernard/);
    await sendInvitations(page);
  });
  const agreementId = getAgreementId(page);

  await test.step('the witness can read but cannot sign yet', async () => {
    const witnessPage = await context.newPage();
    await openGuestReview(witnessPage, backend, witness);
    await expect(witnessPage.getByText('we will tell you when it is your turn')).toBeVisible();
    await expect(getButton(witnessPage, 'Sign')).toBeHidden();
    await witnessPage.close();
  });

  await test.step('the owner, the borrower and the witness sign in order', async () => {
    await clickButton(page, 'Review and sign');
    await signInApp(page, backend, owner, { hasPasskey: true });
    await signOnGuestPages(await context.newPage(), backend, borrower);
    await signOnGuestPages(await context.newPage(), backend, witness);
  });

  await test.step('the owner and the viewer see the agreement completed', async () => {
    await page.goto(`${backend.appUrl}/agreements/${agreementId}`);
    await expect(getVisibleText(page, /^Everyone has signed/)).toBeVisible();
    const viewerPage = await context.newPage();
    await openGuestReview(viewerPage, backend, viewer);
    await expect(viewerPage.getByText('The agreement is completed.')).toBeVisible();
  });

  const signatures = await owner.api.listSignatures({ agreementId });
  expect(signatures.items).toMatchObject([
    { role: 'signer', factors: ['otp', 'passkey', 'device_auth', 'drawn'] },
    { role: 'signer', factors: ['otp', 'drawn'] },
    { role: 'witness', factors: ['otp', 'drawn'] },
  ]);
});
