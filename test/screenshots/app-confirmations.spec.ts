import { LIFETIME } from '@handfast/core/limits';
import { createFrozenDraft, createSentAgreement } from '@handfast/dev/scenarios/agreements';
import { signAsGuest, signAsUser } from '@handfast/dev/scenarios/signing';
import { createPerson } from '@handfast/dev/scenarios/users';
import { accountWords } from '../../app/src/lang/account';
import { common } from '../../app/src/lang/common';
import { participantsWords } from '../../app/src/lang/participants';
import { personWords } from '../../app/src/lang/person';
import { sendingWords } from '../../app/src/lang/sending';
import { clickButton, fillField, getSheet, getVisibleText, openApp } from '../browser/app-actions';
import { createLoanInProgress } from '../browser/app-scenarios';
import { runWithClockOffset } from '../browser/signing-scenarios';
import { captureScreenshots, test } from './runner';

test('Sheets of a revision', async ({ page, backend, owner, language }) => {
  const { agreement, jonas } = await createLoanInProgress(backend, owner);
  await owner.api.revise({ agreementId: agreement.id });
  await openApp(page, backend, owner, `/agreements/${agreement.id}`);
  await clickButton(page, sendingWords[language].resume.open);
  await captureScreenshots(page, 'app-participants-resume');

  await page.keyboard.press('Escape');
  await getVisibleText(page, jonas.name).click();
  await clickButton(getSheet(page), personWords[language].actions.remove);
  await captureScreenshots(page, 'app-participants-remove');
});

test('Sheets and toast of a draft', async ({ page, backend, owner, language }) => {
  const messages = personWords[language];
  const jonas = createPerson('Jonas Lindqvist');
  const { id } = await createFrozenDraft(owner, { participants: [owner, jonas] });
  await openApp(page, backend, owner, `/agreements/${id}`);
  await clickButton(page, participantsWords[language].more);
  await clickButton(getSheet(page), sendingWords[language].delete.open);
  await captureScreenshots(page, 'app-participants-delete');

  await page.keyboard.press('Escape');
  await clickButton(page, messages.addParticipant);
  await fillField(page, messages.name, 'Priya');
  await page.keyboard.press('Escape');
  await captureScreenshots(page, 'app-participants-discard');

  await clickButton(page, common[language].discard);
  await getVisibleText(page, jonas.name).click();
  await clickButton(getSheet(page), messages.actions.remove);
  await getVisibleText(page, common[language].undo).waitFor();
  await captureScreenshots(page, 'app-participants-undo');
});

test('Participants of a completed agreement', async ({ page, backend, owner }) => {
  const jonas = createPerson('Jonas Lindqvist');
  const { id, title } = await createSentAgreement(backend, owner, { participants: [owner, jonas] });
  await signAsUser(backend, owner, id);
  await signAsGuest(backend, jonas);
  await openApp(page, backend, owner, `/agreements/${id}`);
  await getVisibleText(page, title).waitFor();
  await captureScreenshots(page, 'app-participants-completed');
});

test('The sheet that asks for a recent code', async ({ page, backend, owner, language }) => {
  const { title, confirm } = accountWords[language].deletion;
  await openApp(page, backend, owner, '/account');
  await clickButton(page, title);
  await runWithClockOffset(backend, LIFETIME.freshSignIn, async () => {
    await clickButton(page, confirm);
    await page.getByRole('textbox', { name: common[language].code }).waitFor();
  });
  await captureScreenshots(page, 'app-account-recent-code');
});
