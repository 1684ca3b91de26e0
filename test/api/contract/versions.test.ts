import { createHash, randomUUID } from 'node:crypto';
import { addParticipant, createFrozenDraft, sendNextVersion } from '@handfast/dev/scenarios/agreements';
import { getLinkToken, signAsGuest, startGuestCeremony } from '@handfast/dev/scenarios/signing';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import { describe, expect, test } from 'vitest';
import { setUpAgreement, startContractBackends } from '../../support/fixtures';
import { getOutcome } from '../../support/outcomes';

describe.each(await startContractBackends())('%s', (_name, backend) => {
  async function createDraft() {
    const owner = await signUp(backend, createPerson('Marta'));
    const { id: agreementId } = await owner.api.createAgreement({ id: randomUUID(), title: 'Loan' });
    const freezeVersion = (fields = {}) =>
      owner.api.freeze({ agreementId, number: 1, title: 'Loan', body: 'Ten euros.', ...fields });
    return { owner, agreementId, freezeVersion };
  }

  async function setUpPartlySignedAgreement() {
    const [ana, ben] = [createPerson('Ana'), createPerson('Ben')];
    const fixture = await setUpAgreement(backend, [ana, ben], { title: 'Loan', body: 'Ten euros.' });
    await signAsGuest(backend, ana);
    return { ...fixture, ana, ben };
  }

  test('a ceremony of an earlier version cannot decline the current one', async () => {
    const { owner, agreementId, ben } = await setUpPartlySignedAgreement();
    const { api } = await startGuestCeremony(backend, ben);
    await sendNextVersion(backend, owner, agreementId, 'Twenty euros.');
    expect(await getOutcome(api.decline({ agreementId }))).toBe('ceremony_ended');
  });

  test('saving the same sequence over sealed orders 1 and 3 does not change the roster', async () => {
    const participants = [
      { ...createPerson('Ana'), order: 1 },
      { ...createPerson('Ben'), order: 3 },
    ];
    const { owner, agreementId } = await setUpAgreement(backend, participants);
    const revision = await owner.api.revise({ agreementId });
    await owner.api.setOrder({ agreementId, steps: revision.participants.map(({ id }) => [id]) });
    expect(await getOutcome(owner.api.resume({ agreementId }))).toBe('ok');
  });

  describe('freeze', () => {
    test('hashes the canonical JSON of the version', async () => {
      const { agreementId, freezeVersion } = await createDraft();
      const canonicalJson = `{"agreementId":"${agreementId}","body":"Ten euros.","number":1,"title":"Loan"}`;
      expect((await freezeVersion()).sha256).toBe(createHash('sha256').update(canonicalJson).digest('hex'));
    });

    test('leaves the status at draft', async () => {
      const owner = await signUp(backend, createPerson('Marta'));
      expect(await createFrozenDraft(owner)).toMatchObject({ status: 'draft', versionNumber: 1 });
    });

    test('normalizes the byte-order mark, line ends and Unicode form', async () => {
      const { freezeVersion } = await createDraft();
      expect((await freezeVersion({ body: '\uFEFFCafe\u0301\r\none\rtwo' })).body).toBe('Café\none\ntwo');
    });

    test('appends the jurisdiction note to the body', async () => {
      const { freezeVersion } = await createDraft();
      expect((await freezeVersion({ jurisdiction: 'Irish law' })).body).toBe(
        'Ten euros.\n\n# Jurisdiction\nIrish law',
      );
    });

    test('is idempotent', async () => {
      const { freezeVersion } = await createDraft();
      expect(await freezeVersion()).toEqual(await freezeVersion());
    });

    test.each([
      [{ number: 2 }, 'nothing_changed'],
      [{ number: 1, body: 'Other text.' }, 'version_conflict'],
      [{ number: 3, body: 'Other text.' }, 'version_conflict'],
    ])('with %o after version 1 gives %s', async (fields, expected) => {
      const { freezeVersion } = await createDraft();
      await freezeVersion();
      expect(await getOutcome(freezeVersion(fields))).toBe(expected);
    });
  });

  test('createAgreement is idempotent', async () => {
    const { owner, agreementId } = await createDraft();
    await owner.api.createAgreement({ id: agreementId, title: 'Loan' });
    expect((await owner.api.listAgreements()).items).toHaveLength(1);
  });

  test("createAgreement refuses another owner's id", async () => {
    const { agreementId } = await createDraft();
    const stranger = await signUp(backend, createPerson('Sam'));
    expect(await getOutcome(stranger.api.createAgreement({ id: agreementId, title: 'Loan' }))).toBe(
      'invalid_input',
    );
  });

  test('a participant cannot read or diff a version that was never sent', async () => {
    const { owner, agreementId, freezeVersion } = await createDraft();
    const ana = createPerson('Ana');
    await freezeVersion({ title: 'Private title' });
    await freezeVersion({ number: 2, body: 'Twenty euros.' });
    await addParticipant(owner, agreementId, ana);
    await owner.api.send({ agreementId });
    const { api } = await startGuestCeremony(backend, ana);
    expect((await api.listVersions({ agreementId })).items.map(({ title }) => title)).toEqual([null, 'Loan']);
    expect(await getOutcome(api.getVersion({ agreementId, number: 1 }))).toBe('not_found');
    expect(await getOutcome(api.getDiff({ agreementId, number: 2, from: 1 }))).toBe('not_found');
    expect(await api.getDiff({ agreementId, number: 2 })).toEqual({ diff: null });
  });

  describe('freezing version 2 of a sent agreement', () => {
    test('voids the signature on version 1', async () => {
      const { owner, agreementId, ana, getAgreement, getParticipant } = await setUpPartlySignedAgreement();
      await sendNextVersion(backend, owner, agreementId, 'Twenty euros.');
      expect(await getAgreement()).toMatchObject({ status: 'pending', signedCount: 0 });
      expect(await getParticipant(ana)).toMatchObject({ label: 'must_sign_again', voidedVersion: 1 });
      expect((await owner.api.listSignatures({ agreementId })).items).toMatchObject([{ voided: true }]);
    });

    test('replaces every link', async () => {
      const { owner, agreementId, ben } = await setUpPartlySignedAgreement();
      const oldToken = getLinkToken(backend, ben);
      await sendNextVersion(backend, owner, agreementId, 'Twenty euros.');
      expect(await getOutcome(backend.api.readLink({ linkToken: oldToken }))).toBe('link_replaced');
      expect(await getOutcome(backend.api.readLink({ linkToken: getLinkToken(backend, ben) }))).toBe('ok');
    });

    test('produces a word-level diff', async () => {
      const { owner, agreementId } = await setUpPartlySignedAgreement();
      await sendNextVersion(backend, owner, agreementId, 'Twenty euros.');
      expect((await owner.api.getDiff({ agreementId, number: 2 })).diff?.body).toEqual([
        { change: 'removed', text: 'Ten' },
        { change: 'added', text: 'Twenty' },
        { change: 'same', text: ' euros.' },
      ]);
    });

    test('does not re-invite a revoked signer', async () => {
      const { owner, agreementId, ben, getParticipant, getParticipantKey } =
        await setUpPartlySignedAgreement();
      await owner.api.revoke(getParticipantKey(ben));
      await sendNextVersion(backend, owner, agreementId, 'Twenty euros.');
      expect((await getParticipant(ben)).inviteState).toBe('revoked');
    });
  });

  describe('during a revision', () => {
    test('resume keeps the signatures', async () => {
      const { owner, agreementId } = await setUpPartlySignedAgreement();
      await owner.api.revise({ agreementId });
      expect(await owner.api.resume({ agreementId })).toMatchObject({ status: 'pending', signedCount: 1 });
    });

    test('a changed roster cannot be resumed', async () => {
      const { owner, agreementId, ben, getParticipantKey } = await setUpPartlySignedAgreement();
      await owner.api.revise({ agreementId });
      await owner.api.removeParticipant(getParticipantKey(ben));
      expect(await getOutcome(owner.api.resume({ agreementId }))).toBe('roster_changed');
    });

    test('removing the last unsigned party does not complete the agreement', async () => {
      const { owner, agreementId, ben, getAgreement, getParticipantKey } = await setUpPartlySignedAgreement();
      await owner.api.revise({ agreementId });
      await owner.api.removeParticipant(getParticipantKey(ben));
      await owner.api.freeze({ agreementId, number: 2, title: 'Loan', body: 'Ten euros.' });
      expect(await getAgreement()).toMatchObject({ status: 'pending', signedCount: 0, requiredCount: 1 });
    });

    test('a roster with a deleted account cannot be frozen', async () => {
      const user = await signUp(backend, createPerson('Jonas'));
      const { owner, agreementId } = await setUpAgreement(backend, [user]);
      await user.api.deleteMe();
      expect((await owner.api.revise({ agreementId })).blocker).toEqual({ kind: 'participant_erased' });
      expect(
        await getOutcome(owner.api.freeze({ agreementId, number: 2, title: 'Loan', body: 'Text.' })),
      ).toBe('participant_erased');
    });

    test('a participant sees the sent roster, not the edits', async () => {
      const { owner, agreementId, ana, ben, getParticipantKey } = await setUpPartlySignedAgreement();
      await owner.api.revise({ agreementId });
      await owner.api.updateParticipant({ ...getParticipantKey(ben), name: 'Benjamin', role: 'witness' });
      await addParticipant(owner, agreementId, createPerson('Cleo'));
      const { api } = await startGuestCeremony(backend, ana);
      expect(await api.getAgreement({ agreementId })).toMatchObject({
        phase: 'revising',
        participants: [{ name: 'Ana' }, { name: 'Ben', role: 'signer' }],
      });
    });
  });
});
