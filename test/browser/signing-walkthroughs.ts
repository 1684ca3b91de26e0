import { links } from '@handfast/core/lang/links';
import { review } from '@handfast/core/lang/review';
import { signing } from '@handfast/core/lang/signing';
import { buildLoanBody } from '@handfast/dev/samples/texts';
import { sendNextVersion } from '@handfast/dev/scenarios/agreements';
import { getLinkToken, signAsUser } from '@handfast/dev/scenarios/signing';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import { ceremonyWords } from '../../app/src/lang/ceremony';
import { openApp } from './app-actions';
import {
  clickMessage,
  drawSignature,
  enterSigningCode,
  expectHeading,
  getButton,
  getHeading,
  matchMessage,
  registerVirtualPasskey,
  startSigningFromReview,
  unlockDevice,
  verifyGuestCode,
} from './signing-actions';
import { createLoan, createPhonePerson, RIGHT_TO_LEFT_BODY, type Walkthrough } from './signing-scenarios';

export const APP_WALKTHROUGHS: Record<string, Walkthrough> = {
  async 'Review, the five steps and the receipt'(page, backend, inspect) {
    const user = await signUp(backend, createPerson('Jonas Lindqvist'));
    const witness = { ...createPerson('Priya Raman'), role: 'witness' } as const;
    const { agreementId } = await createLoan(backend, { guest: user, participants: [witness] });
    await openApp(page, backend, user, `/agreements/${agreementId}/review`);
    await registerVirtualPasskey(page, user);
    await getHeading(page, 'The loan').waitFor();
    await inspect('review');
    await startSigningFromReview(page);
    await page.getByRole('textbox').fill('481');
    await inspect('code');
    await enterSigningCode(page, backend, user);
    await expectHeading(page, signing, 'passkeyTitle');
    await inspect('passkey');
    await clickMessage(page, signing, 'usePasskey');
    await expectHeading(page, ceremonyWords, 'unlockTitle');
    await inspect('unlock');
    await unlockDevice(page);
    await drawSignature(page);
    await inspect('draw');
    await clickMessage(page, signing, 'continue');
    await expectHeading(page, signing, 'confirmTitle');
    await inspect('confirm');
    await clickMessage(page, signing, 'confirm');
    await page
      .getByRole('img', { name: matchMessage(signing, 'yourSignature') })
      .first()
      .waitFor();
    await inspect('receipt');
  },

  async 'a diff with right-to-left text, declined'(page, backend, inspect) {
    const user = await signUp(backend, createPerson('Jonas Lindqvist'));
    const { owner, agreementId } = await createLoan(backend, {
      guest: user,
      participants: [createPerson('محمد علي')],
    });
    await signAsUser(backend, user, agreementId);
    await sendNextVersion(backend, owner, agreementId, buildLoanBody('€200', 'twelve'));
    await sendNextVersion(
      backend,
      owner,
      agreementId,
      `${buildLoanBody('€200', 'fifteen')}\n\n${RIGHT_TO_LEFT_BODY}`,
    );
    await openApp(page, backend, user, `/agreements/${agreementId}/review`);
    await page.getByRole('insertion').first().waitFor();
    await inspect('diff');
    await page.getByText(matchMessage(review, 'end')).scrollIntoViewIfNeeded();
    await inspect('review-end');
    await clickMessage(page, review, 'decline');
    await page.getByRole('textbox').fill('€200 a month is still too much.');
    await inspect('decline');
    await clickMessage(page, review, 'decline');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    await inspect('declined');
  },

  async 'invitation links'(page, backend, inspect) {
    const { guest } = await createLoan(backend, { guest: createPhonePerson('Sam Whitlock') });
    await openApp(page, backend, null, '/s#malformed');
    await page.getByRole('heading').waitFor();
    await inspect('link-dead');
    const user = await signUp(backend, createPerson('Sam Whitlock'));
    await openApp(page, backend, user, `/s#${getLinkToken(backend, guest)}`);
    await getButton(page, matchMessage(links, 'sendCode')).waitFor();
    await inspect('link');
    await verifyGuestCode(page, backend, guest);
    await expectHeading(page, ceremonyWords, 'claimTitle');
    await inspect('link-claim');
  },
};
