import { join } from 'node:path';
import type { Language } from '@handfast/core/lang/language';
import type { Page } from '@playwright/test';
import { setColorScheme } from '../browser/app-actions';
import { test as appTest } from '../browser/app-fixtures';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../screenshots');

/** The last entry is the default viewport, so a test continues at the size that it started with. */
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 1200, height: 800 },
  { width: 390, height: 844 },
];

/** Each test runs once per language. `language` matches the browser's locale. */
export const test = appTest.extend<{ language: Language }>({
  language: async ({ locale: _locale }, provideFixture, { project }) => {
    await provideFixture(project.name as Language);
  },
});

/** Returns screenshots/LANGUAGE for the running test. */
export function getOutputDirectory() {
  return join(OUTPUT_DIRECTORY, test.info().project.name);
}

/** Saves the current state as screenshots/LANGUAGE/NAME-WIDTH-SCHEME.png, for each viewport and color scheme. */
export async function captureScreenshots(page: Page, name: string, { fullPage = false } = {}) {
  // Clears the hover state that the last click left.
  await page.mouse.move(0, 0);
  // The app can miss a color scheme change that arrives while it is still mounting.
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 })));
  for (const colorScheme of ['dark', 'light'] as const) {
    await setColorScheme(page, colorScheme);
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await page.evaluate(() => new Promise(requestAnimationFrame));
      const path = join(getOutputDirectory(), `${name}-${viewport.width}-${colorScheme}.png`);
      await page.screenshot({ path, fullPage, animations: 'disabled' });
    }
  }
}
