import { addParticipant, createFrozenDraft, createSentAgreement } from '@handfast/dev/scenarios/agreements';
import { nextStepWords } from '../../app/src/lang/next-step';
import { orderWords } from '../../app/src/lang/order';
import { participantsWords } from '../../app/src/lang/participants';
import { personWords } from '../../app/src/lang/person';
import { sendingWords } from '../../app/src/lang/sending';
import { clickButton, fillField, getSheet, getVisibleText, openApp } from '../browser/app-actions';
import { createLoanInProgress, createLongNamedSigners } from '../browser/app-scenarios';
import { captureScreenshots, test } from './runner';

test('Participants of a draft', async ({ page, backend, owner, language }) => {
  const messages = personWords[language];
  const { jonas } = await createLoanInProgress(backend, owner);
  const { id } = await createFrozenDraft(owner, { title: 'Loan of €3,000' });
  await openApp(page, backend, owner, `/agreements/${id}`);
  await getVisibleText(page, nextStepWords[language].no_signer).waitFor();
  await captureScreenshots(page, 'app-participants-empty');

  await clickButton(page, messages.addParticipant);
  await getVisibleText(page, messages.invitedBefore).waitFor();
  await captureScreenshots(page, 'app-participants-suggestions');

  await clickButton(getSheet(page), messages.add.signer);
  await page.getByRole('alert').first().waitFor();
  await captureScreenshots(page, 'app-participants-add-errors');

  await addParticipant(owner, id, { ...owner, order: 1 });
  await addParticipant(owner, id, { ...jonas, order: 2 });
  await fillField(page, messages.name, 'Priya Raman');
  await page.getByRole('combobox', { name: messages.role }).selectOption('witness');
  await page.getByRole('combobox', { name: messages.channel }).selectOption('phone');
  await fillField(page, messages.contact.phone, '+447700900123');
  await page.getByRole('combobox', { name: orderWords[language].signs }).waitFor();
  await captureScreenshots(page, 'app-participants-add');

  await clickButton(page, messages.add.witness);
  await getSheet(page).waitFor({ state: 'hidden' });
  await getVisibleText(page, messages.added('Priya Raman')).waitFor({ state: 'hidden' });
  await captureScreenshots(page, 'app-participants-draft');

  await getVisibleText(page, orderWords[language].title).click();
  await captureScreenshots(page, 'app-participants-order');

  await page.keyboard.press('Escape');
  await clickButton(page, sendingWords[language].send.open);
  await captureScreenshots(page, 'app-participants-send');
});

test('Participants of a pending agreement', async ({ page, backend, owner, language }) => {
  const { agreement, jonas } = await createLoanInProgress(backend, owner);
  await openApp(page, backend, jonas, `/agreements/${agreement.id}`);
  await getVisibleText(page, agreement.title).waitFor();
  await captureScreenshots(page, 'app-participants-read-only');

  await openApp(page, backend, owner, `/agreements/${agreement.id}`);
  await getVisibleText(page, agreement.title).waitFor();
  await captureScreenshots(page, 'app-participants');

  await getVisibleText(page, jonas.name).click();
  await getVisibleText(page, personWords[language].history).waitFor();
  await captureScreenshots(page, 'app-participants-person');

  await page.keyboard.press('Escape');
  await clickButton(page, participantsWords[language].more);
  await captureScreenshots(page, 'app-participants-menu');

  await page.keyboard.press('Escape');
  await jonas.api.decline({ agreementId: agreement.id, note: '€250 a month is too much.' });
  await getVisibleText(page, sendingWords[language].revise.open).waitFor();
  await captureScreenshots(page, 'app-participants-declined');

  await owner.api.revise({ agreementId: agreement.id });
  await owner.api.setOrder({ agreementId: agreement.id, steps: null });
  await getVisibleText(page, sendingWords[language].newVersion.open(2)).waitFor();
  await captureScreenshots(page, 'app-participants-revising');

  await clickButton(page, sendingWords[language].newVersion.open(2));
  await captureScreenshots(page, 'app-participants-new-version');
});

test('Sheets of a pending agreement', async ({ page, backend, owner, language }) => {
  const { agreement, jonas } = await createLoanInProgress(backend, owner);
  await openApp(page, backend, owner, `/agreements/${agreement.id}`);
  const labels = {
    ...personWords[language].actions,
    correct_contact: participantsWords[language].fix.correct_contact.email,
  };
  for (const action of ['correct_contact', 'resend', 'revoke'] as const) {
    await getVisibleText(page, jonas.name).click();
    await clickButton(getSheet(page), labels[action]);
    await captureScreenshots(page, `app-participants-${action.replace('_', '-')}`);
    await page.reload();
  }
  for (const action of ['revise', 'cancel'] as const) {
    await clickButton(page, participantsWords[language].more);
    await clickButton(getSheet(page), sendingWords[language][action].open);
    await captureScreenshots(page, `app-participants-${action}`);
    await page.reload();
  }
});

test('Participants with 50 long names', async ({ page, backend, owner }) => {
  const { id, title } = await createSentAgreement(backend, owner, {
    title: 'Sharing the cost of the new roof at Mill Road among all the residents',
    participants: createLongNamedSigners(50),
  });
  await openApp(page, backend, owner, `/agreements/${id}`);
  await getVisibleText(page, title).waitFor();
  await captureScreenshots(page, 'app-participants-50');
});
