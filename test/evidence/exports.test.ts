import { sendNextVersion } from '@handfast/dev/scenarios/agreements';
import { getLinkToken, signAsGuest, startGuestCeremony } from '@handfast/dev/scenarios/signing';
import { createPerson } from '@handfast/dev/scenarios/users';
import { unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { startServerForFile } from '../support/fixtures';
import { getOutcome } from '../support/outcomes';
import { getFaultCodes, getPackageText, getPdfText, readJson, sha256 } from './packages';
import {
  createPendingAgreement,
  createRevisedLoan,
  DECLINE_NOTE,
  exportBytes,
  UNSENT_BODY,
} from './scenarios';

const server = await startServerForFile();
const loan = await createRevisedLoan(server);
const { owner, borrower, witness, viewer, agreementId, code } = loan;
const pdf = await exportBytes(owner, agreementId, 'pdf');
const zip = await exportBytes(owner, agreementId, 'evidence');

async function getAllText(packageZip: Uint8Array) {
  const files = unzipSync(packageZip);
  return getPackageText(files) + (await getPdfText(files['agreement.pdf']));
}

async function checkCopy(verificationCode: string, bytes: Uint8Array) {
  return (await server.api.checkCopy({ code: verificationCode, sha256: sha256(bytes) })).file;
}

function listAttachmentHashes({ contact }: { contact: string }) {
  const attachments = server.mailbox.getMessagesTo(contact).flatMap((message) => message.attachments);
  return attachments.map(({ bytes }) => sha256(bytes));
}

describe('On completion', () => {
  test.each([owner, borrower, witness])(
    '$name is mailed the same two files that an export returns',
    (party) => {
      expect(listAttachmentHashes(party)).toEqual([sha256(pdf), sha256(zip)]);
    },
  );

  test('a viewer is mailed only the PDF', () => {
    expect(listAttachmentHashes(viewer)).toEqual([sha256(pdf)]);
  });

  test('a guest can download the package again', async () => {
    const guest = await startGuestCeremony(server, witness);
    expect(sha256(await exportBytes(guest, agreementId, 'evidence'))).toBe(sha256(zip));
  });

  test('a viewer cannot download the package', async () => {
    const guest = await startGuestCeremony(server, viewer);
    expect(await getOutcome(exportBytes(guest, agreementId, 'evidence'))).toBe('role_forbids');
  });
});

describe('A completed package', () => {
  test.each([
    ['the text of an unsent version', UNSENT_BODY],
    ['a decline note', DECLINE_NOTE],
    ['a viewer’s name', viewer.name],
    ['a viewer’s contact', viewer.contact],
    ['a link token', getLinkToken(server, borrower)],
    ['a session token', owner.token],
  ])('omits %s', async (_name, privateValue) => {
    expect(await getAllText(zip)).not.toContain(privateValue);
  });

  test('lists an unsent version as a number and a hash', () => {
    expect(readJson(unzipSync(zip), 'versions.json')[0]).toEqual({ number: 1, sha256: expect.any(String) });
  });

  test('contains the contacts of the final roster', () => {
    expect(getPackageText(unzipSync(zip))).toContain(borrower.contact);
  });

  test('masks contacts in its PDF', async () => {
    expect((await getPdfText(pdf)).match(/\S+@example\.org/g)).toEqual(
      [...'mjp'].map((initial) => `${initial}•••@example.org`),
    );
  });
});

describe('Before completion, a package', async () => {
  const signer = createPerson('Jonas Lindqvist');
  const pending = await createPendingAgreement(server, {
    participants: [signer, createPerson('Priya Raman')],
  });
  const { participantId } = await signAsGuest(server, signer);
  const signerKey = { agreementId: pending.agreementId, participantId };
  const exportPackage = () => exportBytes(pending.owner, pending.agreementId, 'evidence');
  const pendingZip = await exportPackage();
  await pending.owner.api.revise(signerKey);
  await pending.owner.api.updateParticipant({ ...signerKey, name: 'Unsent Name' });
  const revisingZip = await exportPackage();
  await pending.owner.api.removeParticipant(signerKey);
  await pending.owner.api.freeze({ agreementId: pending.agreementId, number: 2, title: 'Loan', body: 'Two' });
  await pending.owner.api.cancel(signerKey);
  const cancelledZip = await exportPackage();

  test.each([
    ['pending', pendingZip],
    ['being revised', revisingZip],
    ['cancelled', cancelledZip],
  ])('has no faults while the agreement is %s', async (_phase, packageZip) => {
    expect(await getFaultCodes(packageZip)).toEqual([]);
  });

  test('omits the contact of someone who signed', async () => {
    expect(await getAllText(pendingZip)).not.toContain(signer.contact);
  });

  test('omits a name edited in a revision that is not yet frozen', async () => {
    expect(await getAllText(revisingZip)).not.toContain('Unsent Name');
  });

  test('omits the name of a removed signer', async () => {
    expect(await getAllText(cancelledZip)).not.toContain(signer.name);
  });
});

describe('Check my copy', () => {
  test.each([
    ['pdf', pdf],
    ['evidence', zip],
  ])('recognizes a true %s export', async (kind, bytes) => {
    expect(await checkCopy(code, bytes)).toMatchObject({ kind, versionNumber: 3, status: 'completed' });
  });

  test('rejects a PDF with one changed byte', async () => {
    expect(await checkCopy(code, pdf.with(100, pdf[100] ^ 1))).toBeNull();
  });

  test('rejects a true PDF of another agreement', async () => {
    const other = await createPendingAgreement(server);
    expect(await checkCopy(other.code, pdf)).toBeNull();
  });

  test('reports the version and status of an outdated export', async () => {
    const other = await createPendingAgreement(server);
    const outdatedPdf = await exportBytes(other.owner, other.agreementId, 'pdf');
    await sendNextVersion(server, other.owner, other.agreementId, 'The ladder comes back by Sunday.');
    expect(await checkCopy(other.code, outdatedPdf)).toMatchObject({ versionNumber: 1, status: 'pending' });
  });

  test('rejects a forged file whose hash was written into an export record', async () => {
    const other = await createPendingAgreement(server);
    const forgedPdf = Buffer.from('%PDF-1.7 forged');
    await exportBytes(other.owner, other.agreementId, 'pdf');
    await server.queryRows('update export_records set file_sha256 = $1 where agreement_id = $2', [
      sha256(forgedPdf),
      other.agreementId,
    ]);
    expect(await checkCopy(other.code, forgedPdf)).toBeNull();
  });
});

test('Verify returns no text, full name, contact or id', async () => {
  const response = JSON.stringify(await server.api.verify({ code }));
  expect(response).not.toMatch(/repays|Lindqvist|@|[\da-f]{8}-[\da-f]{4}-/);
});
