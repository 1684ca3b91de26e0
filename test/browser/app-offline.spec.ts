import { createFrozenDraft, createSentAgreement } from '@handfast/dev/scenarios/agreements';
import type { Page } from '@playwright/test';
import { clickButton, expectNoAxeViolations, getSheet, getVisibleText, openApp } from './app-actions';
import { expect, test } from './app-fixtures';
import { getParticipantRow, writeDraft } from './app-owner-actions';
import { scrollReviewToEnd } from './signing-actions';

const OFFLINE_BANNER = 'You are offline. This is what was last saved here.';

/** A phone has its bundle installed, so only API requests fail. */
async function restartOffline(page: Page, url: string) {
  await page.route('**/api/**', (route) => route.abort('internetdisconnected'));
  await page.goto(url);
}

test('Acceptance check 11: Sign shows "Connection needed" offline and logs no event', async ({
  page,
  backend,
  owner,
}) => {
  const { id: agreementId } = await createSentAgreement(backend, owner, { participants: [owner] });
  await openApp(page, backend, owner, `/agreements/${agreementId}/review`);
  await scrollReviewToEnd(page);
  const expectedHistory = await owner.api.getHistory({ agreementId });

  await page.context().setOffline(true);
  await clickButton(page, 'Sign');

  await expect(getVisibleText(page, 'Connection needed')).toBeVisible();
  await page.context().setOffline(false);
  await expect(getVisibleText(page, OFFLINE_BANNER)).toBeHidden();
  expect(await owner.api.getHistory({ agreementId })).toEqual(expectedHistory);
});

test('the list and an opened agreement are readable offline after a restart', async ({
  page,
  backend,
  owner,
}) => {
  const { title, currentVersion } = await createSentAgreement(backend, owner, { participants: [owner] });
  await openApp(page, backend, owner);
  await getVisibleText(page, title).click();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(currentVersion.sha256);

  await restartOffline(page, backend.appUrl);

  await expect(getVisibleText(page, OFFLINE_BANNER)).toBeVisible();
  await expectNoAxeViolations(page);
  await getVisibleText(page, title).click();
  await expect(getParticipantRow(page, owner)).toBeVisible();
  await clickButton(page, 'Read');
  await expect(getVisibleText(page, 'The ladder comes back by Friday.')).toBeVisible();
});

test('a draft written offline is frozen by Retry once online', async ({ page, backend, owner }) => {
  await openApp(page, backend, owner);
  await expect(page.getByRole('heading', { name: 'No agreements yet' })).toBeVisible();
  await page.context().setOffline(true);
  await writeDraft(page, 'Loan of a ladder', 'The ladder comes back by Friday.');
  await clickButton(page, 'Freeze version');
  await expect(page.getByRole('alert')).toHaveText('Connection needed');

  await page.context().setOffline(false);
  await clickButton(page, 'Retry');

  await expect(getVisibleText(page, 'Version 1 · SHA-256')).toBeVisible();
});

test('sending offline shows "Connection needed" and is not queued', async ({ page, backend, owner }) => {
  const { id: agreementId } = await createFrozenDraft(owner, { participants: [owner] });
  await openApp(page, backend, owner, `/agreements/${agreementId}`);
  await clickButton(page, 'Send invitations');
  await page.context().setOffline(true);
  await clickButton(page, 'Send now');
  await expect(getSheet(page).getByRole('alert')).toHaveText('Connection needed');

  await page.context().setOffline(false);

  await expect(getSheet(page).getByRole('alert')).toHaveText('You are back online. Try again.');
  expect((await owner.api.getAgreement({ agreementId })).status).toBe('draft');
});
