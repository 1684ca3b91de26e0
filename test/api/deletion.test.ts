import { createFrozenDraft, createSentAgreement, sendNextVersion } from '@handfast/dev/scenarios/agreements';
import { signAsGuest, signAsUser, startGuestCeremony } from '@handfast/dev/scenarios/signing';
import { buildAdultEligibility, createPerson, signIn, signUp } from '@handfast/dev/scenarios/users';
import { LIFETIME } from '@handfast/core/limits';
import { MINUTE } from '@handfast/core/time';
import { describe, expect, test } from 'vitest';
import { registerPasskey } from '../support/authenticator';
import { findTablesContaining } from '../support/database-search';
import { createPhonePerson, setUpAgreement, startServerForFile } from '../support/fixtures';
import { getOutcome } from '../support/outcomes';

const server = await startServerForFile();

/** Creates a user with agreements in every relation to them, then deletes the account. */
async function setUpDeletedUser() {
  const user = await signIn(server, createPerson('Zofia Quillfeather'));
  const phone = createPhonePerson(user.name);
  const guest = createPerson('Ana');
  await user.api.confirmEligibility({ ...buildAdultEligibility(user.name), birthDate: '1971-11-23' });

  const completed = await setUpAgreement(server, [user]);
  await sendNextVersion(server, completed.owner, completed.agreementId, 'Second text.');
  await signAsUser(server, user, completed.agreementId);
  const partlySigned = await setUpAgreement(server, [user, createPerson('Ben')]);
  await signAsUser(server, user, partlySigned.agreementId);
  const declined = await setUpAgreement(server, [user]);
  await user.api.decline({ agreementId: declined.agreementId, note: 'A private reason' });
  const byPhone = await setUpAgreement(server, [phone]);
  await user.api.claimInvitation({ ceremonyToken: (await startGuestCeremony(server, phone)).token });

  await server.advanceClock(15 * MINUTE);
  const ownCompleted = await createSentAgreement(server, user, { participants: [user, guest] });
  await signAsUser(server, user, ownCompleted.id);
  await signAsGuest(server, guest);
  const ownPending = await createSentAgreement(server, user, { participants: [user, createPerson('Cleo')] });
  const ownDraft = await createFrozenDraft(user, { participants: [user] });

  const reauthenticatedUser = await signIn(server, user);
  await registerPasskey(reauthenticatedUser);
  await reauthenticatedUser.api.deleteMe();
  await server.waitForJobs();
  return {
    user,
    phone,
    guest,
    completed,
    partlySigned,
    declined,
    byPhone,
    ownCompleted,
    ownPending,
    ownDraft,
  };
}

describe('after account deletion', async () => {
  const fixture = await setUpDeletedUser();
  const { user, completed, partlySigned } = fixture;

  test.each([
    ['e-mail address', user.contact],
    ['phone number', fixture.phone.contact],
    ['name', 'Quillfeather'],
    ['birth date', '1971-11-23'],
    ['decline note', 'A private reason'],
  ])('no table contains the %s', async (_name, value) => {
    expect(await findTablesContaining(server, value)).toEqual([]);
  });

  test('the database search finds a value that is still stored', async () => {
    expect(await findTablesContaining(server, fixture.guest.contact)).toEqual(['participants', 'signatures']);
  });

  test('every session is refused with accountDeleted', async () => {
    await expect(user.api.getMe()).rejects.toMatchObject({
      code: 'unauthorized',
      details: { accountDeleted: true },
    });
  });

  test('no passkey remains', async () => {
    expect(await server.queryRows('select from passkeys where user_id = $1', [user.user.id])).toEqual([]);
  });

  test.each(['completed', 'partlySigned', 'declined', 'byPhone'] as const)(
    'the %s agreement still verifies',
    async (name) => {
      expect((await fixture[name].getVerification()).result).toBe('match');
    },
  );

  test('a completed agreement keeps the signature without the initials', async () => {
    expect(await completed.getVerification()).toMatchObject({
      status: 'completed',
      signers: [{ initials: null, signedAt: expect.any(String) }],
    });
  });

  test.each(['completed', 'partlySigned'] as const)(
    'the other party can export the %s agreement',
    async (name) => {
      const { owner, agreementId } = fixture[name];
      expect(await getOutcome(owner.api.exportFile({ agreementId, kind: 'evidence' }))).toBe('ok');
    },
  );

  test("a guest can export the deleted owner's completed agreement", async () => {
    const { api, agreementId } = await startGuestCeremony(server, fixture.guest);
    expect(await getOutcome(api.exportFile({ agreementId, kind: 'evidence' }))).toBe('ok');
  });

  test('the signature in an open agreement no longer counts', async () => {
    expect(await partlySigned.getAgreement()).toMatchObject({
      status: 'pending',
      signedCount: 0,
      trouble: 'erased',
    });
  });

  test("the user's pending agreement is cancelled", async () => {
    expect(await server.api.verify({ code: fixture.ownPending.verificationCode! })).toMatchObject({
      status: 'cancelled',
      result: 'match',
    });
  });

  test("the user's unsent draft is deleted", async () => {
    expect(await findTablesContaining(server, fixture.ownDraft.id)).toEqual([]);
  });

  test('a new account with the same address has no agreements', async () => {
    const { api } = await signUp(server, user);
    expect((await api.listAgreements()).items).toEqual([]);
  });
});

test('a completed agreement is deleted with its last party', async () => {
  const user = await signUp(server, createPerson('Jonas'));
  const { owner, agreementId } = await setUpAgreement(server, [user]);
  await signAsUser(server, user, agreementId);
  await server.waitForJobs();
  await user.api.deleteMe();
  await owner.api.deleteMe();
  expect(await findTablesContaining(server, agreementId)).toEqual([]);
});

test('the drawing of a signer who was removed before completion is erased', async () => {
  const [user, ana] = [await signUp(server, createPerson('Jonas')), createPerson('Ana')];
  const { owner, agreementId, getParticipantKey, getVerification } = await setUpAgreement(server, [
    user,
    ana,
  ]);
  await signAsUser(server, user, agreementId);
  await owner.api.revise({ agreementId });
  await owner.api.removeParticipant(getParticipantKey(user));
  await owner.api.freeze({ agreementId, number: 2, title: 'Loan', body: 'Text.' });
  await signAsGuest(server, ana);
  await server.waitForJobs();
  await user.api.deleteMe();
  expect((await owner.api.listSignatures({ agreementId })).items[0]).toMatchObject({
    voided: true,
    drawnImagePng: null,
  });
  expect((await getVerification()).result).toBe('match');
});

test("correcting a contact deletes the previous contact's decline note", async () => {
  const user = await signUp(server, createPerson('Jonas'));
  const { owner, agreementId, getParticipantKey, getVerification } = await setUpAgreement(server, [user]);
  await user.api.decline({ agreementId, note: 'A note before the correction' });
  await owner.api.updateParticipant({ ...getParticipantKey(user), contact: 'corrected@example.org' });
  expect(await findTablesContaining(server, 'A note before the correction')).toEqual([]);
  expect((await getVerification()).result).toBe('match');
});

test('a signed-out session is not reported as a deleted account', async () => {
  const { api } = await signUp(server, createPerson('Jonas'));
  await api.signOut();
  await expect(api.getMe()).rejects.not.toHaveProperty('details.accountDeleted');
});

describe('when an owner who is the only signer deletes their account', () => {
  async function setUpDeletedOwner() {
    const [owner, viewer] = [await signUp(server, createPerson('Marta')), createPerson('Theo')];
    const { id } = await createSentAgreement(server, owner, {
      participants: [owner, { ...viewer, role: 'viewer' }],
    });
    await owner.api.deleteMe();
    await server.waitForJobs();
    return { viewer, agreementId: id };
  }

  test('a viewer is told of the cancellation', async () => {
    const { viewer } = await setUpDeletedOwner();
    expect(server.mailbox.getMessagesTo(viewer.contact).map(({ subject }) => subject)).toContainEqual(
      expect.stringContaining('cancelled'),
    );
  });

  test('the agreement is deleted after the delivery period', async () => {
    const { agreementId } = await setUpDeletedOwner();
    await server.advanceClock(LIFETIME.queuedMessage);
    await server.retryJobs();
    expect(await findTablesContaining(server, agreementId)).toEqual([]);
  });
});

describe('when the holder of a wrong contact deletes their account', async () => {
  const stranger = await signUp(server, createPerson('Stranger'));
  const intendedSigner = { name: 'Jonas Lindqvist', contact: stranger.contact };
  const fixture = await setUpAgreement(server, [intendedSigner]);
  await stranger.api.disown({ agreementId: fixture.agreementId });
  await stranger.api.deleteMe();
  await server.waitForJobs();

  test('no table contains the address', async () => {
    expect(await findTablesContaining(server, stranger.contact)).toEqual([]);
  });

  test("the agreement verifies with the intended signer's initials", async () => {
    expect(await fixture.getVerification()).toMatchObject({
      result: 'match',
      signers: [{ initials: expect.stringContaining('J') }],
    });
  });

  test('the owner can still correct the contact', async () => {
    const correction = { ...fixture.getParticipantKey(intendedSigner), contact: 'jonas@example.org' };
    expect(await fixture.owner.api.updateParticipant(correction)).toMatchObject({
      name: 'Jonas Lindqvist',
      inviteState: 'sent',
    });
  });
});

test('an erased wrong contact does not exempt its replacement from Verify', async () => {
  const stranger = await signUp(server, createPerson('Stranger'));
  const { owner, agreementId, getParticipantKey, getVerification } = await setUpAgreement(server, [stranger]);
  await stranger.api.disown({ agreementId });
  await stranger.api.deleteMe();
  await owner.api.updateParticipant({ ...getParticipantKey(stranger), contact: 'right@example.org' });
  await server.queryRows(
    'update participants set contact = null, contact_salt = null where agreement_id = $1',
    [agreementId],
  );
  expect((await getVerification()).result).toBe('integrity_error');
});
