import { createPerson, signUp, type SignedInUser } from '@handfast/dev/scenarios/users';
import { collectConsoleErrors } from './app-actions';
import { expect, test as baseTest } from './fixtures';

export { expect };

/** Adds `owner`, a new eligible account, and fails any test whose page logs a console error. */
export const test = baseTest.extend<{ owner: SignedInUser }>({
  owner: async ({ backend }, provideFixture) => {
    await provideFixture(await signUp(backend, createPerson('Marta Okafor')));
  },
  page: async ({ page }, provideFixture) => {
    const consoleErrors = collectConsoleErrors(page);
    await provideFixture(page);
    expect(consoleErrors).toEqual([]);
  },
});
