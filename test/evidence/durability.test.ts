import { join } from 'node:path';
import { parseVerificationCode } from '@handfast/core/evidence/verification-code';
import { signAsGuest, startGuestCeremony } from '@handfast/dev/scenarios/signing';
import { createPerson } from '@handfast/dev/scenarios/users';
import { findFreePort } from '@handfast/dev/stack/ports';
import { ensureSealKey } from '@handfast/dev/stack/seal-key';
import { startStack } from '@handfast/dev/stack/start';
import { unzipSync } from 'fflate';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { startServerForFile } from '../support/fixtures';
import { getOutcome } from '../support/outcomes';
import { createTestResources } from '../support/server';
import { getFaultCodes, getPackageText, sha256 } from './packages';
import {
  createCompletedAgreement,
  createPendingAgreement,
  exportBytes,
  signUpWithPasskey,
  signWithPasskey,
} from './scenarios';

const server = await startServerForFile();

describe('When the PDF renderer and the mail server fail at the last signature', () => {
  function restoreServices() {
    vi.restoreAllMocks();
    server.mailbox.isUnavailable = false;
  }
  afterEach(restoreServices);

  async function signDuringOutage() {
    const {
      participants: [signer],
    } = await createPendingAgreement(server);
    const { api, signRequest } = await startGuestCeremony(server, signer);
    vi.spyOn(server.server.context.pdf, 'render').mockRejectedValue(new Error('Renderer unavailable.'));
    server.mailbox.isUnavailable = true;
    const receipt = await api.sign(signRequest);
    await server.waitForJobs();
    return { signer, receipt };
  }

  test('the agreement completes immediately', async () => {
    expect((await signDuringOutage()).receipt.status).toBe('completed');
  });

  test('both files are mailed once after the services recover', async () => {
    const { signer } = await signDuringOutage();
    restoreServices();
    await server.retryJobs();
    const attachments = server.mailbox
      .getMessagesTo(signer.contact)
      .flatMap((message) => message.attachments);
    expect(attachments.map(({ mediaType }) => mediaType)).toEqual(['application/pdf', 'application/zip']);
  });
});

describe.each([
  ['a completed', []],
  ['a pending', [createPerson('Priya Raman')]],
])('After a signer of %s agreement deletes their account', async (_status, otherSigners) => {
  const signer = await signUpWithPasskey(server, 'Jonas Lindqvist');
  const { owner, agreementId, code } = await createPendingAgreement(server, {
    participants: [signer, ...otherSigners],
  });
  await signWithPasskey(server, signer, agreementId);
  await signer.api.deleteMe();
  await server.waitForJobs();

  test('Verify still matches', async () => {
    expect((await server.api.verify({ code })).result).toBe('match');
  });

  test('Verify omits their initials', async () => {
    expect((await server.api.verify({ code })).signers[0].initials).toBeNull();
  });

  test('an exported package has no faults', async () => {
    expect(await getFaultCodes(await exportBytes(owner, agreementId, 'evidence'))).toEqual([]);
  });

  test('the package contains their name only if the agreement completed', async () => {
    const text = getPackageText(unzipSync(await exportBytes(owner, agreementId, 'evidence')));
    expect(text.includes(signer.name)).toBe(otherSigners.length === 0);
  });
});

test('A guest can export a completed package after the owner deletes their account', async () => {
  const { owner, participants, agreementId } = await createCompletedAgreement(server);
  await owner.api.deleteMe();
  const guest = await startGuestCeremony(server, participants[0]);
  expect(await getFaultCodes(await exportBytes(guest, agreementId, 'evidence'))).toEqual([]);
});

test('A sealed PDF that was replaced in the database is not served', async () => {
  const { owner, agreementId } = await createCompletedAgreement(server);
  await server.queryRows("update sealed_files set pdf = 'forged' where agreement_id = $1", [agreementId]);
  expect(await getOutcome(exportBytes(owner, agreementId, 'pdf'))).toBe('integrity_error');
});

test('A QR code printed under an earlier public URL matches without a sign-in', async () => {
  const { code } = await createCompletedAgreement(server);
  const scannedCode = parseVerificationCode(`https://old.example.org/v/${code}`)!;
  expect((await server.api.verify({ code: scannedCode })).result).toBe('match');
});

describe('After the seal key is replaced and the old certificate is listed in SEAL_OLD_CERTS_FILE', async () => {
  const resources = await createTestResources();
  const startWithSettings = async (env: Record<string, string>) =>
    startStack({
      ...resources,
      env,
      port: await findFreePort(),
      webDirectory: resources.tempDirectory,
      logDestination: { write() {} },
    });
  const oldStack = await startWithSettings({});
  const completed = await createCompletedAgreement(oldStack);
  const pending = await createPendingAgreement(oldStack);
  const unchanged = await createPendingAgreement(oldStack);
  const oldZip = await exportBytes(completed.owner, completed.agreementId, 'evidence');
  await oldStack.server.stop();
  const newSealFiles = await ensureSealKey(join(resources.tempDirectory, 'new-key'));
  const stack = await startWithSettings({
    ...newSealFiles,
    SEAL_OLD_CERTS_FILE: resources.sealFiles.SEAL_CERT_FILE,
  });
  const { sealFingerprint } = await stack.api.getService();
  const exportPackage = ({ owner, agreementId }) =>
    exportBytes({ api: stack.api.as(owner.token) }, agreementId, 'evidence');
  afterAll(async () => {
    await stack.server.stop();
    await resources.dispose();
  });

  test('an agreement sealed with the old key matches', async () => {
    expect((await stack.api.verify({ code: completed.code })).result).toBe('match');
  });

  test('a completed agreement exports the same bytes', async () => {
    expect(sha256(await exportPackage(completed))).toBe(sha256(oldZip));
  });

  test('a new package verifies with the new certificate alone', async () => {
    expect(await getFaultCodes(await exportPackage(unchanged), sealFingerprint)).toEqual([]);
  });

  test('a pending agreement completes under the new key', async () => {
    await signAsGuest(stack, pending.participants[0]);
    expect(await stack.api.verify({ code: pending.code })).toMatchObject({
      result: 'match',
      status: 'completed',
      sealFingerprint,
    });
  });
});
