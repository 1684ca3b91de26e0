import { randomUUID } from 'node:crypto';
import { DAY } from '@handfast/core/time';
import { addParticipant, createFrozenDraft } from '@handfast/dev/scenarios/agreements';
import { getLinkToken, signAsGuest, startGuestCeremony } from '@handfast/dev/scenarios/signing';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import { describe, expect, test } from 'vitest';
import { createPhonePerson, setUpAgreement, startContractBackends } from '../../support/fixtures';
import { getOutcome } from '../../support/outcomes';

describe.each(await startContractBackends())('%s', (_name, backend) => {
  const readLink = (linkToken) => getOutcome(backend.api.readLink({ linkToken }));

  async function setUpDraft(participants = []) {
    const owner = await signUp(backend, createPerson('Marta'));
    const { id: agreementId } = await createFrozenDraft(owner, { participants });
    return { owner, agreementId };
  }

  async function setUpGuests() {
    const [ana, ben] = [createPerson('Ana'), createPerson('Ben')];
    return { ...(await setUpAgreement(backend, [ana, ben])), ana, ben };
  }

  describe('in a draft', () => {
    test('a duplicate contact in another case is refused with the name of the first row', async () => {
      const { owner, agreementId } = await setUpDraft([{ name: 'Sam', contact: 'sam@example.org' }]);
      await expect(
        addParticipant(owner, agreementId, { name: 'Samuel', contact: 'Sam@Example.org' }),
      ).rejects.toMatchObject({ code: 'duplicate_contact', details: { field: 'contact', name: 'Sam' } });
    });

    test('addParticipant with an id is idempotent', async () => {
      const { owner, agreementId } = await setUpDraft();
      const request = {
        agreementId,
        id: randomUUID(),
        role: 'signer',
        channel: 'email',
        ...createPerson('Sam'),
      } as const;
      await owner.api.addParticipant(request);
      await owner.api.addParticipant(request);
      expect((await owner.api.getAgreement({ agreementId })).participants).toHaveLength(1);
    });

    test('a viewer can be added, given another role and removed', async () => {
      const { owner, agreementId } = await setUpDraft();
      const { id: participantId } = await addParticipant(owner, agreementId, {
        ...createPerson('Sam'),
        role: 'viewer',
      });
      expect((await owner.api.updateParticipant({ agreementId, participantId, role: 'witness' })).role).toBe(
        'witness',
      );
      await owner.api.removeParticipant({ agreementId, participantId });
      expect((await owner.api.getAgreement({ agreementId })).participants).toEqual([]);
    });

    test.each([
      ['only a witness and a viewer', [{ role: 'witness' }, { role: 'viewer' }], 'no_signer'],
      ['an order for one of two signers', [{ order: 1 }, {}], 'order_incomplete'],
    ])('send with %s is refused', async (_case, rows, expected) => {
      const { owner, agreementId } = await setUpDraft(
        rows.map((row) => ({ ...createPerson('Sam'), ...row })),
      );
      expect(await getOutcome(owner.api.send({ agreementId }))).toBe(expected);
    });
  });

  describe('links', () => {
    test('reading a link changes no state and sends no message', async () => {
      const { ana, getAgreement } = await setUpGuests();
      const agreementBefore = await getAgreement();
      expect(await readLink(getLinkToken(backend, ana))).toBe('ok');
      expect(await getAgreement()).toEqual(agreementBefore);
      expect(backend.mailbox.getMessagesTo(ana.contact)).toHaveLength(1);
    });

    test('a link resent on day 15 has its own 14 days', async () => {
      const { owner, ana, getParticipantKey } = await setUpGuests();
      const oldToken = getLinkToken(backend, ana);
      await backend.advanceClock(15 * DAY);
      expect(await readLink(oldToken)).toBe('link_expired');
      await owner.api.resend(getParticipantKey(ana));
      await backend.waitForJobs();
      const newToken = getLinkToken(backend, ana);
      await backend.advanceClock(13 * DAY);
      expect([await readLink(oldToken), await readLink(newToken)]).toEqual(['link_replaced', 'ok']);
    });

    test('an expired link of a completed agreement can be renewed to get the copy', async () => {
      const { ana, ben, agreementId } = await setUpGuests();
      await signAsGuest(backend, ana);
      await signAsGuest(backend, ben);
      await backend.advanceClock(20 * DAY);
      await backend.api.renewLink({ linkToken: getLinkToken(backend, ana) });
      const { api } = await startGuestCeremony(backend, ana);
      expect(await getOutcome(api.exportFile({ agreementId, kind: 'evidence' }))).toBe('ok');
    });

    test('a revoked link cannot be renewed', async () => {
      const { owner, ana, getParticipantKey } = await setUpGuests();
      await owner.api.revoke(getParticipantKey(ana));
      expect(await getOutcome(backend.api.renewLink({ linkToken: getLinkToken(backend, ana) }))).toBe(
        'link_revoked',
      );
    });

    test("a signed-in user who opens another person's link signs as that person", async () => {
      const [jonas, ana] = [await signUp(backend, createPerson('Jonas')), createPerson('Ana')];
      const { getParticipant } = await setUpAgreement(backend, [jonas, ana]);
      await signAsGuest({ ...backend, api: jonas.api }, ana);
      expect((await getParticipant(ana)).inviteState).toBe('signed');
      expect((await getParticipant(jonas)).inviteState).toBe('sent');
    });
  });

  describe('correcting a contact', () => {
    test("invalidates the old contact's link and ceremony", async () => {
      const { owner, ana, agreementId, getParticipantKey } = await setUpGuests();
      const { api } = await startGuestCeremony(backend, ana);
      await owner.api.updateParticipant({ ...getParticipantKey(ana), contact: createPerson('Ana').contact });
      expect(await readLink(getLinkToken(backend, ana))).toBe('link_corrected');
      expect(await getOutcome(api.getAgreement({ agreementId }))).toBe('not_found');
    });

    test('invites the new contact on its channel', async () => {
      const { owner, ana, getParticipantKey } = await setUpGuests();
      const anaByPhone = createPhonePerson('Ana');
      await owner.api.updateParticipant({
        ...getParticipantKey(ana),
        channel: 'phone',
        contact: anaByPhone.contact,
      });
      expect(await getOutcome(signAsGuest(backend, anaByPhone))).toBe('ok');
    });

    test('is refused once the contact has verified a code and another party has signed', async () => {
      const { owner, ana, ben, getParticipantKey } = await setUpGuests();
      await startGuestCeremony(backend, ana);
      await signAsGuest(backend, ben);
      expect(
        await getOutcome(
          owner.api.updateParticipant({ ...getParticipantKey(ana), contact: 'new@example.org' }),
        ),
      ).toBe('contact_locked');
    });
  });

  test('a rejected invitation is labelled not_delivered and the other is sent', async () => {
    const [ana, ben] = [{ name: 'Ana', contact: 'ana@example.invalid' }, createPerson('Ben')];
    const { getAgreement } = await setUpAgreement(backend, [ana, ben]);
    expect(await getAgreement()).toMatchObject({
      participants: [{ label: 'not_delivered', deliveryFailure: 'refused' }, { label: 'sent' }],
      blocker: { remedy: 'correct_contact' },
    });
  });

  test('revoking the last unsigned party does not complete the agreement', async () => {
    const { owner, ana, ben, getAgreement, getParticipantKey } = await setUpGuests();
    await signAsGuest(backend, ana);
    await owner.api.revoke(getParticipantKey(ben));
    expect(await getAgreement()).toMatchObject({ status: 'pending', signedCount: 1, requiredCount: 2 });
  });

  test('a later step can sign only after every party of the earlier step', async () => {
    const [ana, ben, cleo] = ['Ana', 'Ben', 'Cleo'].map(createPerson);
    await setUpAgreement(backend, [
      { ...ana, order: 1 },
      { ...ben, order: 1 },
      { ...cleo, order: 2 },
    ]);
    const { api, signRequest } = await startGuestCeremony(backend, cleo);
    await signAsGuest(backend, ben);
    expect(await getOutcome(api.sign(signRequest))).toBe('not_your_turn');
    await signAsGuest(backend, ana);
    expect(await getOutcome(api.sign(signRequest))).toBe('ok');
  });

  test('a viewer does not block completion', async () => {
    const ana = createPerson('Ana');
    await setUpAgreement(backend, [ana, { ...createPerson('Theo'), role: 'viewer' }]);
    expect((await signAsGuest(backend, ana)).status).toBe('completed');
  });

  test.each([
    ['signer', 'a•••@example.org'],
    ['witness', 'a•••@example.org'],
    ['viewer', null],
  ] as const)("a %s sees another party's contact as %s", async (role, expected) => {
    const reader = { ...createPerson('Theo'), role };
    const { agreementId } = await setUpAgreement(backend, [createPerson('Ana'), reader]);
    const { api } = await startGuestCeremony(backend, reader);
    expect((await api.getAgreement({ agreementId })).participants[0].contact).toBe(expected);
  });

  test('a phone invitation joins the account that claims it', async () => {
    const priya = createPhonePerson('Priya');
    const { agreementId } = await setUpAgreement(backend, [priya]);
    const user = await signUp(backend, createPerson('Priya'));
    await user.api.claimInvitation({ ceremonyToken: (await startGuestCeremony(backend, priya)).token });
    expect((await user.api.listAgreements()).items).toMatchObject([{ id: agreementId, yourTurn: true }]);
  });
});
