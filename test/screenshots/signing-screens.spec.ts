import { signing } from '@handfast/core/lang/signing';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import { openApp } from '../browser/app-actions';
import {
  clickMessage,
  drawSignature,
  enterSigningCode,
  expectHeading,
  startSigningFromReview,
  unlockDevice,
} from '../browser/signing-actions';
import { createLoan } from '../browser/signing-scenarios';
import { APP_WALKTHROUGHS } from '../browser/signing-walkthroughs';
import { captureScreenshots, test } from './runner';

for (const [title, walkthrough] of Object.entries(APP_WALKTHROUGHS)) {
  test(title, ({ page, backend }) =>
    walkthrough(page, backend, (stateName) => captureScreenshots(page, `signing-${stateName}`)),
  );
}

test('an interrupted ceremony', async ({ page, backend }) => {
  const user = await signUp(backend, createPerson('Jonas Lindqvist'));
  const { owner, agreementId } = await createLoan(backend, { guest: user });
  await openApp(page, backend, user, `/agreements/${agreementId}/review`);
  await startSigningFromReview(page);
  await enterSigningCode(page, backend, user);
  await unlockDevice(page);
  await drawSignature(page);
  await clickMessage(page, signing, 'cancel');
  await captureScreenshots(page, 'signing-cancel');

  await clickMessage(page, signing, 'cancelKeep');
  await clickMessage(page, signing, 'continue');
  await expectHeading(page, signing, 'confirmTitle');
  await page.context().setOffline(true);
  await clickMessage(page, signing, 'confirm');
  await page.getByRole('alert').waitFor();
  await captureScreenshots(page, 'signing-offline');

  await owner.api.cancel({ agreementId });
  await page.context().setOffline(false);
  await clickMessage(page, signing, 'retry');
  await expectHeading(page, signing, 'blockedTitle');
  await captureScreenshots(page, 'signing-blocked');
});
