import AxeBuilder from '@axe-core/playwright';
import type { SignedInUser } from '@handfast/dev/scenarios/users';
import { expect, type Locator, type Page } from '@playwright/test';
import type { BrowserTestServer } from './fixtures';

/** Opens `path` in the app with the session of `user`, or with no session if `user` is null. */
export async function openApp(page: Page, backend: BrowserTestServer, user: SignedInUser | null, path = '/') {
  if (user) {
    // Any document of the app's origin can write its localStorage. This one loads no bundle.
    await page.goto(`${backend.appUrl}/metadata.json`);
    await page.evaluate(
      (session) => {
        localStorage.setItem('sign-in', JSON.stringify(session));
        localStorage.setItem('installed', 'yes');
      },
      { token: user.token, user: user.user },
    );
  }
  await page.goto(backend.appUrl + path);
}

export function getSheet(page: Page): Locator {
  return page.getByRole('dialog');
}

/** A string `name` must match the whole accessible name. */
export function clickButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function fillField(scope: Page | Locator, label: string, value: string) {
  return scope.getByRole('textbox', { name: label, exact: true }).fill(value);
}

/** Screens lower in the navigation stack stay in the DOM, so text locators must exclude hidden elements. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

/** Submits `email` on the Sign-in screen and returns the code that the server sent. */
export async function requestSignInCode(page: Page, backend: BrowserTestServer, email: string) {
  await fillField(page, 'E-mail address', email);
  await clickButton(page, 'Send me a code');
  await expect(page.getByRole('heading', { name: 'Enter your code' })).toBeVisible();
  return backend.mailbox.getLastCode(email);
}

export async function signInThroughScreens(page: Page, backend: BrowserTestServer, email: string) {
  await fillField(page, 'Six-digit code', await requestSignInCode(page, backend, email));
}

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Asserts that axe finds no WCAG 2.2 AA violation in the current state, in the dark and light color schemes. */
export async function expectNoAxeViolations(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await setColorScheme(page, colorScheme);
    // Legacy mode runs in the page itself instead of opening a second page for each analysis.
    const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).setLegacyMode().analyze();
    const descriptions = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
    );
    expect(descriptions, `axe violations in the ${colorScheme} scheme`).toEqual([]);
  }
}

/** Emulates `colorScheme` and waits until the page has rendered it. */
export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  // The app sets this property after it renders. The guest pages use a media query and leave it empty.
  await page.waitForFunction(
    (scheme) => [scheme, ''].includes(document.documentElement.style.colorScheme),
    colorScheme,
  );
}

/** Returns a live list of uncaught exceptions and console errors. Failed HTTP requests are not included. */
export function collectConsoleErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isFailedRequest = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isFailedRequest) errors.push(message.text());
  });
  return errors;
}
