import { accountWords } from '../../app/src/lang/account';
import { agreementsWords } from '../../app/src/lang/agreements';
import { common } from '../../app/src/lang/common';
import { editorWords } from '../../app/src/lang/editor';
import { passkeyWords } from '../../app/src/lang/passkeys';
import { signInWords } from '../../app/src/lang/sign-in';
import { eligibility } from '@handfast/core/lang/eligibility';
import { CAR_SALE, FLAT_SHARE, buildLoanBody } from '@handfast/dev/samples/texts';
import { createFrozenDraft, createSentAgreement } from '@handfast/dev/scenarios/agreements';
import { signAsUser } from '@handfast/dev/scenarios/signing';
import { createPerson } from '@handfast/dev/scenarios/users';
import { clickButton, fillField, getSheet, getVisibleText, openApp } from '../browser/app-actions';
import { createLoanInProgress } from '../browser/app-scenarios';
import { addVirtualAuthenticator } from '../browser/fixtures';
import { RIGHT_TO_LEFT_BODY } from '../browser/signing-scenarios';
import { captureScreenshots, test } from './runner';

test('Sign-in and Eligibility', async ({ page, backend, language }) => {
  const { contact } = createPerson('Marta');
  await openApp(page, backend, null);
  await fillField(page, signInWords[language].email, contact);
  await captureScreenshots(page, 'app-sign-in');

  await clickButton(page, signInWords[language].sendCode);
  await fillField(page, common[language].code, '481');
  await captureScreenshots(page, 'app-sign-in-code');

  const code = backend.mailbox.getLastCode(contact);
  await fillField(page, common[language].code, code === '000000' ? '111111' : '000000');
  await page.getByRole('alert').waitFor();
  await captureScreenshots(page, 'app-sign-in-wrong-code');

  await fillField(page, common[language].code, code);
  await fillField(page, eligibility[language].legalName, 'Marta Okafor');
  await page.getByRole('checkbox').first().click();
  await captureScreenshots(page, 'app-eligibility');

  await fillField(page, eligibility[language].legalName, '');
  await clickButton(page, eligibility[language].submit);
  await page.getByRole('alert').first().waitFor();
  await captureScreenshots(page, 'app-eligibility-errors');
});

test('Agreements list', async ({ page, backend, owner, language }) => {
  await page.route('**/api/agreements?*', () => undefined);
  await openApp(page, backend, owner);
  await page.getByRole('progressbar').waitFor();
  await captureScreenshots(page, 'app-list-loading');

  await page.route('**/api/agreements?*', (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await page.getByRole('alert').waitFor();
  await captureScreenshots(page, 'app-list-error');

  await page.unrouteAll();
  await page.reload();
  await getVisibleText(page, agreementsWords[language].none.title).waitFor();
  await captureScreenshots(page, 'app-list-empty');

  const { jonas } = await createLoanInProgress(backend, owner);
  const participants = [owner, jonas];
  const sale = await createSentAgreement(backend, owner, {
    title: 'Sale of a 2016 hatchback',
    body: CAR_SALE,
    participants,
  });
  await signAsUser(backend, owner, sale.id);
  const flatShare = await createSentAgreement(backend, jonas, {
    title: 'Flat share, 14 Mill Road',
    body: FLAT_SHARE,
    participants,
  });
  await signAsUser(backend, jonas, flatShare.id);
  await page.reload();
  await getVisibleText(page, flatShare.title).waitFor();
  await captureScreenshots(page, 'app-list');

  await page.context().setOffline(true);
  await page.getByRole('alert').waitFor();
  await captureScreenshots(page, 'app-list-offline');
});

test('Drafts, Completed and Cancelled tabs', async ({ page, backend, owner, language }) => {
  const participants = [owner];
  const agreements = {
    draft: await createFrozenDraft(owner, { title: 'Dog sitting in March' }),
    completed: await createSentAgreement(backend, owner, { title: 'Loan of €3,000', participants }),
    cancelled: await createSentAgreement(backend, owner, { title: 'Sale of a 2016 hatchback', participants }),
  };
  await signAsUser(backend, owner, agreements.completed.id);
  await owner.api.cancel({ agreementId: agreements.cancelled.id });
  await openApp(page, backend, owner);
  for (const tab of ['draft', 'completed', 'cancelled'] as const) {
    await page.getByRole('tab', { name: agreementsWords[language].tabs[tab] }).click();
    await getVisibleText(page, agreements[tab].title).waitFor();
    await captureScreenshots(page, `app-list-${tab}`);
  }
});

test('Editor', async ({ page, backend, owner, language }) => {
  const messages = editorWords[language];
  await openApp(page, backend, owner);
  await clickButton(page, agreementsWords[language].newAgreement);
  await clickButton(page, messages.freeze);
  await page.getByRole('alert').waitFor();
  await captureScreenshots(page, 'app-editor-empty');

  await fillField(page, messages.title, 'Loan of €3,000');
  await fillField(page, messages.jurisdiction, 'Governed by the law of Ireland');
  await fillField(page, messages.body, buildLoanBody('€250', 'twelve'));
  await page.getByText(messages.saveState.saved).waitFor();
  await captureScreenshots(page, 'app-editor');

  await clickButton(page, messages.preview);
  await captureScreenshots(page, 'app-editor-preview');

  await clickButton(page, messages.edit);
  await fillField(page, messages.title, 'Sharing the cost of the new roof at Mill Road');
  await fillField(page, messages.body, RIGHT_TO_LEFT_BODY);
  await captureScreenshots(page, 'app-editor-right-to-left');

  await page.context().setOffline(true);
  await clickButton(page, messages.freeze);
  await page.getByRole('alert').waitFor();
  await captureScreenshots(page, 'app-editor-offline');

  await page.context().setOffline(false);
  await getVisibleText(page, common[language].backOnline).waitFor();
  await captureScreenshots(page, 'app-editor-back-online');

  await clickButton(page, messages.deleteDraft.confirm);
  await captureScreenshots(page, 'app-editor-delete');
});

test('Account', async ({ page, backend, owner, language }) => {
  const messages = accountWords[language];
  await addVirtualAuthenticator(page);
  await openApp(page, backend, owner, '/account');
  await clickButton(page, passkeyWords[language].register);
  await captureScreenshots(page, 'app-account-passkey');

  await clickButton(page, passkeyWords[language].create);
  await getSheet(page).waitFor({ state: 'hidden' });
  await getVisibleText(page, passkeyWords[language].registered).waitFor({ state: 'hidden' });
  await captureScreenshots(page, 'app-account');

  for (const [name, label] of [
    ['appearance', messages.appearance],
    ['language', messages.language],
    ['sign-out', messages.signOut.title],
    ['deletion', messages.deletion.title],
  ]) {
    await getVisibleText(page, label).click();
    await captureScreenshots(page, `app-account-${name}`);
    await page.keyboard.press('Escape');
  }

  await clickButton(page, new RegExp(passkeyWords[language].remove('.+')));
  await captureScreenshots(page, 'app-account-remove-passkey');
  await page.keyboard.press('Escape');

  await clickButton(page, messages.notices);
  await page.getByRole('heading', { level: 2 }).first().waitFor();
  await captureScreenshots(page, 'app-help');
});
