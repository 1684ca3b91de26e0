import { eligibility } from '@handfast/core/lang/eligibility';
import { links } from '@handfast/core/lang/links';
import { review } from '@handfast/core/lang/review';
import { signing } from '@handfast/core/lang/signing';
import { buildLoanBody } from '@handfast/dev/samples/texts';
import { addParticipant, sendNextVersion } from '@handfast/dev/scenarios/agreements';
import { signAsGuest } from '@handfast/dev/scenarios/signing';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import type { Page } from '@playwright/test';
import { guest as guestMessages } from '../../web/src/lang/guest';
import {
  clickMessage,
  declareGuestEligibility,
  drawSignature,
  enterSigningCode,
  expectHeading,
  getButton,
  matchMessage,
  openGuestLink,
  openGuestReview,
  registerVirtualPasskey,
  scrollReviewToEnd,
  startSigningFromReview,
  verifyGuestCode,
} from './signing-actions';
import { createLoan, createPhonePerson, RIGHT_TO_LEFT_BODY, type Walkthrough } from './signing-scenarios';

function waitForTitle(page: Page) {
  return page.getByRole('heading', { level: 1 }).waitFor();
}

export const GUEST_WALKTHROUGHS: Record<string, Walkthrough> = {
  async 'a signer, from the link to the downloads'(page, backend, inspect) {
    const { guest } = await createLoan(backend);
    await openGuestLink(page, backend, guest);
    await waitForTitle(page);
    await inspect('landing');
    await clickMessage(page, links, 'sendCode');
    await page.getByRole('textbox').fill('481');
    await inspect('code');
    await enterSigningCode(page, backend, guest);
    await expectHeading(page, eligibility, 'title');
    await inspect('eligibility');
    await declareGuestEligibility(page, guest.name);
    await page.getByRole('article').waitFor();
    await inspect('review');
    await startSigningFromReview(page);
    await drawSignature(page);
    await inspect('draw');
    await clickMessage(page, signing, 'continue');
    await expectHeading(page, signing, 'confirmTitle');
    await inspect('confirm');
    await clickMessage(page, signing, 'confirm');
    await getButton(page, matchMessage(guestMessages, 'pdf')).waitFor();
    await inspect('done');
    await page.evaluate(() => sessionStorage.clear());
    await page.reload();
    await waitForTitle(page);
    await inspect('landing-completed');
  },

  async 'a witness by SMS and a viewer'(page, backend, inspect) {
    const witness = { ...createPhonePerson('Priya Raman'), role: 'witness', order: 2 } as const;
    const viewer = { ...createPerson('Théo Bernard'), role: 'viewer' } as const;
    await createLoan(backend, { participants: [witness, viewer], body: RIGHT_TO_LEFT_BODY });
    await openGuestLink(page, backend, witness);
    await clickMessage(page, links, 'notMe');
    await inspect('not-me');
    await openGuestReview(page, backend, witness);
    await inspect('review-waiting');
    await openGuestReview(page, backend, viewer);
    await page.locator('summary').click();
    await inspect('review-viewer');
  },

  async 'a new version, declined'(page, backend, inspect) {
    const { owner, guest, agreementId } = await createLoan(backend, {
      participants: [createPerson('Sam Whitlock')],
    });
    await signAsGuest(backend, guest);
    await sendNextVersion(backend, owner, agreementId, buildLoanBody('€200', 'twelve'));
    await owner.api.revise({ agreementId });
    await addParticipant(owner, agreementId, { ...createPerson('Priya Raman'), role: 'witness' });
    await owner.api.freeze({
      agreementId,
      number: 3,
      title: 'Family loan of €3,000',
      body: buildLoanBody('€200', 'fifteen'),
    });
    await openGuestReview(page, backend, guest);
    await page.getByRole('insertion').first().waitFor();
    await inspect('diff');
    await scrollReviewToEnd(page);
    await inspect('review-end');
    await clickMessage(page, review, 'decline');
    await page.getByRole('textbox').fill('€200 a month is still too much.');
    await inspect('decline');
    await clickMessage(page, review, 'decline');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    await inspect('declined');
  },

  async 'invalid answers and a minor'(page, backend, inspect) {
    const { guest } = await createLoan(backend);
    await openGuestLink(page, backend, guest);
    await verifyGuestCode(page, backend, guest);
    await clickMessage(page, eligibility, 'submit');
    await inspect('eligibility-errors');
    await declareGuestEligibility(page, guest.name, `${new Date().getFullYear() - 15}-03-02`);
    await inspect('minor');
    await clickMessage(page, guestMessages, 'underAgeConfirm');
    await page.getByRole('navigation').waitFor();
    await inspect('link-under-age');
  },

  async 'a replaced link and a cancelled agreement'(page, backend, inspect) {
    const { owner, guest, guestIds, agreementId } = await createLoan(backend);
    const replacedLink = backend.mailbox.getLastLink(guest.contact);
    await owner.api.resend(guestIds);
    await page.goto(replacedLink);
    await waitForTitle(page);
    await inspect('link-replaced');
    await clickMessage(page, links, 'renew');
    await expectHeading(page, links, 'renewedTitle');
    await inspect('link-renewed');
    await openGuestReview(page, backend, guest);
    await startSigningFromReview(page);
    await drawSignature(page);
    await clickMessage(page, signing, 'continue');
    await owner.api.cancel({ agreementId });
    await clickMessage(page, signing, 'confirm');
    await expectHeading(page, signing, 'blockedTitle');
    await inspect('blocked');
    await page.evaluate(() => sessionStorage.clear());
    await page.reload();
    await waitForTitle(page);
    await inspect('landing-cancelled');
  },

  async 'a failed passkey and the cancel confirmation'(page, backend, inspect) {
    const user = await signUp(backend, createPerson('Jonas Lindqvist'));
    await createLoan(backend, { guest: user });
    await openGuestReview(page, backend, user);
    const { cdp, authenticatorId } = await registerVirtualPasskey(page, user);
    await cdp.send('WebAuthn.clearCredentials', { authenticatorId });
    await startSigningFromReview(page);
    await clickMessage(page, signing, 'usePasskey');
    await page.getByRole('alert').waitFor();
    await inspect('passkey-failed');
    await clickMessage(page, signing, 'cancel');
    await inspect('cancel');
  },

  async 'the home page and the notices'(page, backend, inspect) {
    for (const path of ['', 'help', 'terms', 'privacy']) {
      await page.goto(`${backend.url}/${path}`);
      await waitForTitle(page);
      await inspect(path || 'home');
    }
  },
};
