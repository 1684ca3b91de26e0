import type { Backend } from '@handfast/dev/scenarios/backend';
import type { Person } from '@handfast/dev/scenarios/users';
import { expect, type Page } from '@playwright/test';

// The guest pages and the app use the same labels, so the step functions work on both.

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

export function getSignaturePad(page: Page) {
  return page.getByRole('application');
}

/** Opens the last link that `person` received. */
export async function openGuestLink(page: Page, backend: Backend, person: Person) {
  await backend.waitForJobs();
  // A navigation that changes only the fragment would not load a new document.
  await page.goto('about:blank');
  await page.goto(backend.mailbox.getLastLink(person.contact));
}

/** Waits for the code step, then enters the last code that `person` received. */
export async function enterSigningCode(page: Page, backend: Backend, person: Person) {
  const codeInput = page.locator('input[autocomplete="one-time-code"]:visible');
  await codeInput.waitFor();
  await codeInput.fill(backend.mailbox.getLastCode(person.contact));
}

export async function verifyGuestCode(page: Page, backend: Backend, person: Person) {
  await getButton(page, /^Send a code to/).click();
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
  const eligibilityHeading = getHeading(page, 'About you');
  await eligibilityHeading.or(page.getByRole('article')).waitFor();
  if (await eligibilityHeading.isVisible()) await declareGuestEligibility(page, person.name);
  await page.getByRole('article').waitFor();
}

/** Scrolls Review until Sign is enabled. Repeats because the app renders a long text in batches. */
export async function scrollReviewToEnd(page: Page) {
  await expect(async () => {
    await page.getByText(/^End of version/).evaluate((element) => element.scrollIntoView());
    await expect(getButton(page, 'Sign')).toBeEnabled({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
}

export async function startSigningFromReview(page: Page) {
  await scrollReviewToEnd(page);
  await getButton(page, 'Sign').click();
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
  await getButton(page, 'Continue').click();
  await getButton(page, 'Confirm and sign').click();
  await expect(getHeading(page, /^You signed version/)).toBeVisible();
}

/** Signs from the last link that `person` received. `person` must have no passkey. Ends on Done. */
export async function signOnGuestPages(page: Page, backend: Backend, person: Person) {
  await openGuestReview(page, backend, person);
  await startSigningFromReview(page);
  await drawAndConfirm(page);
}

/** Passes the app's device unlock step through the dev entry's prompt. */
export async function unlockDevice(page: Page) {
  await getButton(page, 'Unlock').click();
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
  if (hasPasskey) await getButton(page, 'Use my passkey').click();
  await unlockDevice(page);
  await drawAndConfirm(page);
}
