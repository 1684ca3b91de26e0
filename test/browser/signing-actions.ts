import { eligibility } from '@handfast/core/lang/eligibility';
import type { Language } from '@handfast/core/lang/language';
import { links } from '@handfast/core/lang/links';
import { review } from '@handfast/core/lang/review';
import { signing } from '@handfast/core/lang/signing';
import type { Backend } from '@handfast/dev/scenarios/backend';
import type { Person, SignedInUser } from '@handfast/dev/scenarios/users';
import { expect, type Page } from '@playwright/test';
import { ceremonyWords } from '../../app/src/lang/ceremony';
import { addVirtualAuthenticator } from './fixtures';

// The guest pages and the app use the same labels, so the step functions work on both, in any language.

/** Matches the whole message `key` in any language, with any values for its parameters. */
export function matchMessage<Messages>(catalogue: Record<Language, Messages>, key: keyof Messages) {
  const patterns = Object.values(catalogue).map(({ [key]: message }) =>
    String(typeof message === 'function' ? message('%', '%') : message)
      .replace(/[.?()]/g, '\\$&')
      .replace(/\s/g, '\\s')
      .replaceAll('%', '.+'),
  );
  return new RegExp(`^(${patterns.join('|')})$`);
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

export function clickMessage<Messages>(
  page: Page,
  catalogue: Record<Language, Messages>,
  key: keyof Messages,
) {
  // An open sheet is later in the DOM than the button that opened it, which can have the same label.
  return getButton(page, matchMessage(catalogue, key)).last().click();
}

export function expectHeading<Messages>(
  page: Page,
  catalogue: Record<Language, Messages>,
  key: keyof Messages,
) {
  return expect(getHeading(page, matchMessage(catalogue, key))).toBeVisible();
}

export function getSignaturePad(page: Page) {
  return page.getByRole('application');
}

/** Opens the last link that `person` received. */
export async function openGuestLink(page: Page, backend: Backend, person: Person) {
  await backend.waitForJobs();
  const link = backend.mailbox.getLastLink(person.contact);
  // `goto` does not wait for the reload that follows a change of only the fragment.
  if (page.url().includes('#')) await page.goto(new URL('/health', link).href);
  await page.goto(link);
}

/** Waits for the code step, then enters the last code that `person` received. */
export async function enterSigningCode(page: Page, backend: Backend, person: Person) {
  const codeInput = page.locator('input[autocomplete="one-time-code"]:visible');
  await codeInput.waitFor();
  await codeInput.fill(backend.mailbox.getLastCode(person.contact));
}

export async function verifyGuestCode(page: Page, backend: Backend, person: Person) {
  await clickMessage(page, links, 'sendCode');
  await enterSigningCode(page, backend, person);
}

export async function declareGuestEligibility(page: Page, legalName: string, birthDate = '1988-04-12') {
  await page.locator('#legalName').fill(legalName);
  await page.locator('#birthDate').fill(birthDate);
  for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.check();
  await page.locator('button[type="submit"]').click();
}

/** Opens the link, verifies a code and, on a first visit, declares eligibility. Ends on Review. */
export async function openGuestReview(page: Page, backend: Backend, person: Person) {
  await openGuestLink(page, backend, person);
  await verifyGuestCode(page, backend, person);
  const eligibilityHeading = getHeading(page, matchMessage(eligibility, 'title'));
  await eligibilityHeading.or(page.getByRole('article')).waitFor();
  if (await eligibilityHeading.isVisible()) await declareGuestEligibility(page, person.name);
  await page.getByRole('article').waitFor();
}

/** Scrolls Review until Sign is enabled. Repeats because the app renders a long text in batches. */
export async function scrollReviewToEnd(page: Page) {
  await expect(async () => {
    await page.getByText(matchMessage(review, 'end')).evaluate((element) => element.scrollIntoView());
    await expect(getButton(page, matchMessage(review, 'sign'))).toBeEnabled({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
}

export async function startSigningFromReview(page: Page) {
  await scrollReviewToEnd(page);
  await clickMessage(page, review, 'sign');
}

/** Draws one looped stroke of `pointCount` points with the mouse. */
export async function drawSignature(page: Page, pointCount = 24) {
  await getSignaturePad(page).hover();
  const { x, y, width, height } = (await getSignaturePad(page).boundingBox())!;
  for (let index = 0; index < pointCount; index++) {
    await page.mouse.move(
      x + width * (0.2 + index * 0.025 + Math.cos(index) * 0.06),
      y + height * (0.45 - Math.sin(index) * (0.25 - index * 0.007)),
    );
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

/** Runs the drawing and confirmation steps. Ends on the receipt. */
export async function drawAndConfirm(page: Page) {
  await drawSignature(page);
  await clickMessage(page, signing, 'continue');
  await clickMessage(page, signing, 'confirm');
  await expectHeading(page, signing, 'signedTitle');
}

/** Signs from the last link that `person` received. `person` must have no passkey. Ends on Done. */
export async function signOnGuestPages(page: Page, backend: Backend, person: Person) {
  await openGuestReview(page, backend, person);
  await startSigningFromReview(page);
  await drawAndConfirm(page);
}

/** Passes the app's device unlock step through the dev entry's prompt. */
export async function unlockDevice(page: Page) {
  await clickMessage(page, ceremonyWords, 'unlock');
  await page.getByRole('dialog').getByRole('button', { name: 'Unlock', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/**
 * Signs in the app, starting on Review and ending on the receipt.
 * With `hasPasskey`, the page's virtual authenticator must hold the passkey of `user`.
 */
export async function signInApp(page: Page, backend: Backend, user: Person, { hasPasskey = false } = {}) {
  await startSigningFromReview(page);
  await enterSigningCode(page, backend, user);
  if (hasPasskey) await clickMessage(page, signing, 'usePasskey');
  await unlockDevice(page);
  await drawAndConfirm(page);
}

/** Registers a passkey for `user` on a new virtual authenticator. `page` must be on the app or a guest page. */
export async function registerVirtualPasskey(page: Page, user: SignedInUser) {
  const authenticator = await addVirtualAuthenticator(page);
  const credential = await page.evaluate(
    async (options) => {
      const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
      return ((await navigator.credentials.create({ publicKey })) as PublicKeyCredential).toJSON();
    },
    await user.api.beginPasskey(),
  );
  await user.api.addPasskey({ label: 'Phone', credential });
  return authenticator;
}
