import { createFrozenDraft, createSentAgreement } from '@handfast/dev/scenarios/agreements';
import { expectNoAxeViolations, getVisibleText, openApp } from './app-actions';
import { expect, test } from './app-fixtures';

test('the locked Editor has no axe violations', async ({ page, backend, owner }) => {
  const { id } = await createSentAgreement(backend, owner, { participants: [owner] });
  await openApp(page, backend, owner, `/agreements/${id}/edit`);
  await expect(getVisibleText(page, 'This text cannot be edited now')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('the loading state has no axe violations', async ({ page, backend, owner }) => {
  const { id } = await createFrozenDraft(owner);
  // A handler that does nothing leaves the request pending.
  await page.route(`**/api/agreements/${id}`, () => undefined);
  await openApp(page, backend, owner, `/agreements/${id}`);
  await expect(page.getByRole('heading', { name: 'Participants' })).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('the crash screen has no axe violations', async ({ context, backend, owner }) => {
  // The `page` fixture would fail this test for the render error that it causes.
  const page = await context.newPage();
  const agreement = await createFrozenDraft(owner);
  await page.route(`**/api/agreements/${agreement.id}`, (route) =>
    route.fulfill({ json: { ...agreement, participants: null } }),
  );
  await openApp(page, backend, owner, `/agreements/${agreement.id}`);
  await expect(page.getByRole('heading', { name: 'This screen stopped working' })).toBeVisible();
  await expectNoAxeViolations(page);
});
