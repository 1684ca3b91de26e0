import { LANGUAGES, LOCALES } from '@handfast/core/lang/language';
import { defineConfig } from '@playwright/test';
import browserTestConfig from '../../playwright.config';

export default defineConfig({
  ...browserTestConfig,
  testDir: '.',
  globalSetup: '../browser/build.ts',
  outputDir: process.env.TEST_OUTPUT ?? '../../test-results',
  timeout: 300_000,
  projects: LANGUAGES.map((language) => ({ name: language, use: { locale: LOCALES[language] } })),
});
