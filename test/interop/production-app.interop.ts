import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import { chromium } from '@playwright/test';
import { expect, onTestFinished, test } from 'vitest';
import { clickButton, collectConsoleErrors, signInThroughScreens } from '../browser/app-actions';
import {
  addOwnerAsSigner,
  addParticipantInApp,
  freezeDraft,
  sendInvitations,
  writeDraft,
} from '../browser/app-owner-actions';
import {
  drawAndConfirm,
  enterSigningCode,
  signOnGuestPages,
  startSigningFromReview,
} from '../browser/signing-actions';
import { getChromiumLaunchOptions } from '../support/chromium';
import { createDeployment } from '../support/server-process';

// Reads the output of `npm run build`.

test('the production app and guest pages complete an agreement with no console error', async () => {
  const [deployment, browser] = await Promise.all([
    createDeployment(),
    chromium.launch(getChromiumLaunchOptions()),
  ]);
  onTestFinished(() => deployment.dispose());
  onTestFinished(() => browser.close());
  const server = await deployment.startServer();
  const [owner, guest] = [await signUp(server, createPerson('Marta Okafor')), createPerson('Ana Silva')];
  const page = await browser.newPage({ viewport: { width: 390, height: 844 }, locale: 'en-GB' });
  const consoleErrors = collectConsoleErrors(page);

  await page.goto(`http://localhost:${server.port}/app`);
  await signInThroughScreens(page, server, owner.contact);
  await writeDraft(page, 'Loan of a ladder', 'The ladder comes back by Friday.');
  await freezeDraft(page);
  await addOwnerAsSigner(page);
  await addParticipantInApp(page, guest);
  await sendInvitations(page);
  await clickButton(page, 'Review and sign');
  await startSigningFromReview(page);
  await enterSigningCode(page, server, owner);
  await drawAndConfirm(page);
  await signOnGuestPages(page, server, guest);

  expect((await owner.api.listAgreements()).items).toMatchObject([{ status: 'completed' }]);
  expect(consoleErrors).toEqual([]);
});
