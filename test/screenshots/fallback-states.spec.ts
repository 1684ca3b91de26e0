import { createFrozenDraft, createSentAgreement } from '@handfast/dev/scenarios/agreements';
import { common } from '../../app/src/lang/common';
import { editorWords } from '../../app/src/lang/editor';
import { site } from '../../web/src/lang/site';
import { getVisibleText, openApp } from '../browser/app-actions';
import { openGuestLink } from '../browser/signing-actions';
import { createLoan } from '../browser/signing-scenarios';
import { captureScreenshots, test } from './runner';

test('Unknown route', async ({ page, backend, owner, language }) => {
  await openApp(page, backend, owner, '/unknown');
  await getVisibleText(page, common[language].notFound.title).waitFor();
  await captureScreenshots(page, 'app-not-found');
});

test('Locked Editor', async ({ page, backend, owner, language }) => {
  const { id } = await createSentAgreement(backend, owner, { participants: [owner] });
  await openApp(page, backend, owner, `/agreements/${id}/edit`);
  await getVisibleText(page, editorWords[language].locked.title).waitFor();
  await captureScreenshots(page, 'app-editor-locked');
});

test('Agreement that fails to load', async ({ page, backend, owner }) => {
  const { id } = await createFrozenDraft(owner);
  // A handler that does nothing leaves the request pending.
  await page.route(`**/api/agreements/${id}`, () => undefined);
  await openApp(page, backend, owner, `/agreements/${id}`);
  await page.getByRole('heading', { level: 1 }).waitFor();
  await page.getByRole('progressbar').waitFor();
  await captureScreenshots(page, 'app-participants-loading');

  await page.unrouteAll();
  await owner.api.deleteAgreement({ agreementId: id });
  await page.reload();
  await page.getByRole('alert').waitFor();
  await captureScreenshots(page, 'app-participants-not-found');
});

test('Crash screen', async ({ context, backend, owner, language }) => {
  // The `page` fixture would fail this test for the render error that it causes.
  const page = await context.newPage();
  const agreement = await createFrozenDraft(owner);
  await page.route(`**/api/agreements/${agreement.id}`, (route) =>
    route.fulfill({ json: { ...agreement, participants: null } }),
  );
  await openApp(page, backend, owner, `/agreements/${agreement.id}`);
  await getVisibleText(page, common[language].crash.title).waitFor();
  await captureScreenshots(page, 'app-crash');
});

test('Guest link that fails to load', async ({ page, backend, language }) => {
  const { guest } = await createLoan(backend);
  await page.route('**/links/read', () => undefined);
  await openGuestLink(page, backend, guest);
  await page.getByRole('progressbar').waitFor();
  await captureScreenshots(page, 'guest-loading');

  await page.route('**/links/read', (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await getVisibleText(page, site[language].failed).waitFor();
  await captureScreenshots(page, 'guest-error');
});
