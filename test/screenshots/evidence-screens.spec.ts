import { verifyWords } from '@handfast/core/lang/verify';
import { signUp } from '@handfast/dev/scenarios/users';
import QRCode from 'qrcode';
import { caseFileWords } from '../../app/src/lang/case-file';
import { participantsWords } from '../../app/src/lang/participants';
import { clickButton, fillField, getSheet, getVisibleText, openApp } from '../browser/app-actions';
import { denyCamera, pickFile, runWithFakeCamera } from '../browser/evidence-actions';
import { createPendingAgreement, createRevisedLoan, exportBytes } from '../evidence/scenarios';
import { captureScreenshots, test } from './runner';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const ALTER_BODY_SQL = "update versions set body = body || '!' where agreement_id = $1";

test('Case file', async ({ page, backend, language }) => {
  const words = caseFileWords[language];
  const { owner, viewer, agreementId } = await createRevisedLoan(backend);
  const path = `/agreements/${agreementId}/case-file`;
  await openApp(page, backend, owner, path);
  await page.getByText(/intact/).waitFor();
  await captureScreenshots(page, 'case-file-timeline');
  await page.getByRole('button', { name: /Priya/ }).click();
  await page.getByText(/250/).scrollIntoViewIfNeeded();
  await page.getByRole('button', { name: /Marta/ }).first().click();
  await captureScreenshots(page, 'case-file-steps');
  await page.getByRole('tab', { name: words.tabs.versions }).click();
  await getVisibleText(page, words.versionState.replaced).scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'case-file-versions');
  await page.getByRole('tab', { name: words.tabs.signatures }).click();
  await getVisibleText(page, words.factors).nth(3).scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'case-file-signatures');
  await clickButton(page, words.enlargeQrCode);
  await captureScreenshots(page, 'case-file-qr-code');
  await page.reload();
  await clickButton(page, participantsWords[language].more);
  await captureScreenshots(page, 'case-file-menu');
  await openApp(page, backend, await signUp(backend, viewer), path);
  await page.getByText(/intact/).waitFor();
  await captureScreenshots(page, 'case-file-viewer');
  await page.context().setOffline(true);
  await clickButton(page, words.export.pdf);
  await captureScreenshots(page, 'case-file-offline');
});

test('Verify scanner', async ({ backend, language, owner }) => {
  const words = verifyWords[language];
  await runWithFakeCamera(await QRCode.toBuffer('Menu of the day, table 12'), async (page) => {
    await openApp(page, backend, owner, '/verify');
    await getVisibleText(page, words.scan.notOurs).waitFor();
    await captureScreenshots(page, 'verify-scanner');
    await page.goto(`${backend.url}/v`);
    await clickButton(page, words.scan.open);
    await getVisibleText(page, words.scan.notOurs).waitFor();
    await captureScreenshots(page, 'public-verify-scanner');
  });
});

test('Verify code entry', async ({ page, backend, language, owner }) => {
  const words = verifyWords[language];
  await openApp(page, backend, null, '/v');
  await getVisibleText(page, words.scan.ask).waitFor();
  await captureScreenshots(page, 'verify-permission');
  await clickButton(page, words.type.open);
  await fillField(page, words.type.label, '7KQ2-M9XD');
  await clickButton(getSheet(page), words.type.submit);
  await captureScreenshots(page, 'verify-invalid-code');
  await denyCamera(page);
  await openApp(page, backend, owner, '/verify');
  await fillField(page, words.type.label, '7KQ2-M9XD-4HTB');
  await captureScreenshots(page, 'verify-camera-denied');
  await page.context().setOffline(true);
  await clickButton(page, words.type.submit);
  await captureScreenshots(page, 'verify-offline');
  await page.context().setOffline(false);
  await page.goto(`${backend.url}/v`);
  await captureScreenshots(page, 'public-verify-entry');
});

for (const [prefix, urlKey] of [
  ['verify', 'appUrl'],
  ['public-verify', 'url'],
] as const) {
  test(`Results of ${prefix}`, async ({ page, backend, language }) => {
    const words = verifyWords[language];
    const loan = await createRevisedLoan(backend);
    const pending = await createPendingAgreement(backend);

    async function captureResult(code: string, result: keyof typeof words.result, name: string) {
      await page.goto(`${backend[urlKey]}/v/${code}`);
      await getVisibleText(page, words.result[result].title).waitFor();
      await captureScreenshots(page, `${prefix}-${name}`);
    }

    await captureResult(loan.code, 'match', 'match');
    await pickFile(page, words.copy.action, await exportBytes(loan.owner, loan.agreementId, 'pdf'));
    await getVisibleText(page, words.copy.genuine.pdf).waitFor();
    await captureScreenshots(page, `${prefix}-true-copy`);
    await captureResult(pending.code, 'match', 'pending');
    await pickFile(page, words.copy.action, Buffer.from('altered'));
    await getVisibleText(page, words.copy.altered.title).waitFor();
    await captureScreenshots(page, `${prefix}-altered-copy`);
    await backend.queryRows(ALTER_BODY_SQL, [pending.agreementId]);
    await captureResult(pending.code, 'mismatch', 'mismatch');
    await captureResult('7KQ2M9XD4HTB', 'no_document', 'not-found');
  });
}
