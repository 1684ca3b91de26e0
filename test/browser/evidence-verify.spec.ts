import { splitHashIntoGroups } from '@handfast/core/evidence/format-hash';
import { formatVerificationCode } from '@handfast/core/evidence/verification-code';
import { formatDate } from '@handfast/core/lang/dates';
import type { Page } from '@playwright/test';
import QRCode from 'qrcode';
import { createCompletedAgreement, createPendingAgreement, exportBytes } from '../evidence/scenarios';
import { clickButton, expectNoAxeViolations, fillField, getVisibleText, openApp } from './app-actions';
import { expect, test } from './app-fixtures';
import { denyCamera, pickFile, runWithFakeCamera } from './evidence-actions';

const UNKNOWN_CODE = '7KQ2-M9XD-4HTB';

async function submitCode(page: Page, code: string) {
  await fillField(page, 'Verification code', code);
  await clickButton(page, 'Verify');
}

test('Acceptance check 8: scanning the Case file’s QR code shows Match, the hash and the signing date', async ({
  page,
  backend,
}) => {
  const { owner, agreementId } = await createCompletedAgreement(backend);
  const [signature] = (await owner.api.listSignatures({ agreementId })).items;
  await openApp(page, backend, owner, `/agreements/${agreementId}/case-file`);
  const qrCodePng = await page.getByRole('img', { name: 'QR code' }).screenshot();

  await runWithFakeCamera(qrCodePng, async (scannerPage) => {
    await openApp(scannerPage, backend, null, '/v');
    await expect(getVisibleText(scannerPage, 'Match')).toBeVisible();
    await expect(
      getVisibleText(scannerPage, splitHashIntoGroups(signature.versionSha256).join(' ')),
    ).toBeVisible();
    await expect(
      getVisibleText(scannerPage, formatDate(signature.signedAt, 'full', 'en', 'Europe/London')),
    ).toBeVisible();
  });
});

test('Acceptance check 9: a random code shows "No document found"', async ({ page, backend, owner }) => {
  await openApp(page, backend, owner, '/verify');
  await clickButton(page, 'Type the code instead');
  await submitCode(page, UNKNOWN_CODE);
  await expect(page.getByRole('heading', { name: 'No document found' })).toBeVisible();
});

test('The public page scans a QR code', async ({ backend }) => {
  const { code } = await createPendingAgreement(backend);
  await runWithFakeCamera(await QRCode.toBuffer(`${backend.url}/v/${code}`), async (page) => {
    await page.goto(`${backend.url}/v`);
    await clickButton(page, 'Scan the QR code');
    await expect(getVisibleText(page, 'Match')).toBeVisible();
  });
});

for (const [surface, urlKey] of [
  ['Verify in the app', 'appUrl'],
  ['The public verify page', 'url'],
] as const) {
  test.describe(surface, () => {
    test('falls back to a typed code when the camera is denied', async ({ page, backend }) => {
      const { code } = await createPendingAgreement(backend);
      await denyCamera(page);
      await page.goto(`${backend[urlKey]}/v`);
      await clickButton(page, 'Scan the QR code');
      await expect(page.getByText(/The camera .* Type the code instead/)).toBeVisible();
      await submitCode(page, ` ${formatVerificationCode(code).toLowerCase()} `);
      await expect(getVisibleText(page, 'Match')).toBeVisible();
    });

    test('shows "Connection needed" offline', async ({ page, backend }) => {
      await denyCamera(page);
      await page.goto(`${backend[urlKey]}/v`);
      await fillField(page, 'Verification code', UNKNOWN_CODE);
      await page.context().setOffline(true);
      await clickButton(page, 'Verify');
      await expect(getVisibleText(page, 'Connection needed')).toBeVisible();
    });

    test('recognizes a true copy from its hash alone', async ({ page, backend }) => {
      const { owner, agreementId, code } = await createCompletedAgreement(backend);
      await page.goto(`${backend[urlKey]}/v/${code}`);
      let uploadedByteCount = 0;
      page.on('request', (request) => (uploadedByteCount += request.postDataBuffer()?.length ?? 0));
      await pickFile(page, 'Check my copy', await exportBytes(owner, agreementId, 'pdf'));
      await expect(getVisibleText(page, 'This PDF is a true copy')).toBeVisible();
      expect(uploadedByteCount).toBeLessThan(100);
    });

    test('has no axe violations at entry, on a result and on an altered copy', async ({ page, backend }) => {
      const { code } = await createPendingAgreement(backend);
      await page.goto(`${backend[urlKey]}/v`);
      await expect(getVisibleText(page, 'Scan the QR code')).toBeVisible();
      await expectNoAxeViolations(page);
      await page.goto(`${backend[urlKey]}/v/${code}`);
      await page.getByText('Checks', { exact: true }).click();
      await expectNoAxeViolations(page);
      await pickFile(page, 'Check my copy', Buffer.from('altered'));
      await expect(getVisibleText(page, 'This file is not a true copy')).toBeVisible();
      await expectNoAxeViolations(page);
    });
  });
}
