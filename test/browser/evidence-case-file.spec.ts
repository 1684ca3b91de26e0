import { readFile } from 'node:fs/promises';
import { formatVerificationCode } from '@handfast/core/evidence/verification-code';
import { createSentAgreement } from '@handfast/dev/scenarios/agreements';
import { signAsGuest } from '@handfast/dev/scenarios/signing';
import { createPerson } from '@handfast/dev/scenarios/users';
import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { sha256 } from '../evidence/packages';
import { createCompletedAgreement, createRevisedLoan } from '../evidence/scenarios';
import { clickButton, expectNoAxeViolations, getVisibleText, openApp } from './app-actions';
import { expect, test } from './app-fixtures';
import { signInApp } from './signing-actions';

async function downloadFile(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await clickButton(page, buttonName);
  return readFile(await (await download).path());
}

test('Acceptance check 7: after the last signature, the Case file shows Completed, the QR code and the code', async ({
  page,
  backend,
  owner,
}) => {
  const guest = createPerson('Jonas Lindqvist');
  const agreement = await createSentAgreement(backend, owner, { participants: [guest, owner] });
  await signAsGuest(backend, guest);
  await openApp(page, backend, owner, `/agreements/${agreement.id}/review`);
  await signInApp(page, backend, owner);
  await clickButton(page, 'Open case file');

  await expect(getVisibleText(page, 'Completed')).toBeVisible();
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await expect(getVisibleText(page, formatVerificationCode(agreement.verificationCode!))).toBeVisible();
});

test('Acceptance check 10: the exported package has the PDF, JSON files and PNGs, and an export record', async ({
  page,
  backend,
}) => {
  const { owner, agreementId } = await createCompletedAgreement(backend);
  const listRecordHashes = () =>
    backend.queryRows(
      "select file_sha256 from export_records where agreement_id = $1 and kind = 'evidence'",
      [agreementId],
    );
  const earlierRecords = await listRecordHashes();
  await openApp(page, backend, owner, `/agreements/${agreementId}/case-file`);
  const zip = await downloadFile(page, 'Export evidence package');

  expect(Object.keys(unzipSync(zip))).toEqual(
    expect.arrayContaining([
      'agreement.pdf',
      'events.json',
      'versions.json',
      expect.stringMatching(/^signatures\/.+\.png$/),
    ]),
  );
  expect(await listRecordHashes()).toEqual([...earlierRecords, { file_sha256: sha256(zip) }]);
});

test('Each Case file tab has no axe violations', async ({ page, backend }) => {
  const { owner, agreementId } = await createRevisedLoan(backend);
  await openApp(page, backend, owner, `/agreements/${agreementId}/case-file`);
  await clickButton(page, /Marta Okafor signed version 3/);
  await expectNoAxeViolations(page);
  for (const [tabName, expectedText] of [
    ['Versions', 'Never sent'],
    ['Signatures', 'Signed version 2, no longer counts'],
  ]) {
    await page.getByRole('tab', { name: tabName }).click();
    await expect(getVisibleText(page, expectedText)).toBeVisible();
    await expectNoAxeViolations(page);
  }
});
