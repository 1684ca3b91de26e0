import { randomUUID } from 'node:crypto';
import { DAY } from '@handfast/core/time';
import { addParticipant, createFrozenDraft } from '@handfast/dev/scenarios/agreements';
import { signAsUser, startGuestCeremony } from '@handfast/dev/scenarios/signing';
import { createPerson, signIn, signUp } from '@handfast/dev/scenarios/users';
import { describe, expect, test } from 'vitest';
import { createPhonePerson, setUpAgreement, startContractBackends } from '../../support/fixtures';

/** Returns the status filters under which `user` has at least one agreement. */
async function getNonEmptyTabs(user) {
  const tabs = [];
  for (const status of ['draft', 'pending', 'completed', 'cancelled']) {
    if ((await user.api.listAgreements({ status })).items.length > 0) tabs.push(status);
  }
  return tabs;
}

describe.each(await startContractBackends())('%s', (_name, backend) => {
  async function setUpInvitedUser() {
    const user = await signUp(backend, createPerson('Jonas'));
    return { ...(await setUpAgreement(backend, [user])), user };
  }

  test.each([
    ['revise', ['draft'], ['pending']],
    ['cancel', ['cancelled'], ['cancelled']],
    ['resend', ['pending'], ['pending']],
    ['revoke', ['pending'], []],
  ] as const)(
    'after %s the owner has it under %j and the participant under %j',
    async (operation, ownerTabs, userTabs) => {
      const { owner, user, getParticipantKey } = await setUpInvitedUser();
      await owner.api[operation](getParticipantKey(user));
      expect([await getNonEmptyTabs(owner), await getNonEmptyTabs(user)]).toEqual([ownerTabs, userTabs]);
    },
  );

  test('a completed agreement is listed under completed', async () => {
    const { user, agreementId } = await setUpInvitedUser();
    await signAsUser(backend, user, agreementId);
    expect(await getNonEmptyTabs(user)).toEqual(['completed']);
  });

  test('an expired agreement is listed under cancelled with status expired', async () => {
    const { user } = await setUpInvitedUser();
    await backend.advanceClock(30 * DAY);
    const { api } = await signIn(backend, user);
    expect((await api.listAgreements({ status: 'cancelled' })).items).toMatchObject([{ status: 'expired' }]);
  });

  test('an unsent draft is not listed for its participants', async () => {
    const user = await signUp(backend, createPerson('Jonas'));
    await createFrozenDraft(await signUp(backend, createPerson('Marta')), { participants: [user] });
    expect((await user.api.listAgreements()).items).toEqual([]);
  });

  test('an invitation marked as a wrong contact is not listed', async () => {
    const { user, agreementId } = await setUpInvitedUser();
    await user.api.disown({ agreementId });
    expect((await user.api.listAgreements()).items).toEqual([]);
  });

  test('a list item equals the summary fields of getAgreement', async () => {
    const [jonas, sam] = [
      await signUp(backend, createPerson('Jonas')),
      await signUp(backend, createPerson('Sam')),
    ];
    const { owner, agreementId } = await setUpAgreement(backend, [jonas, sam, createPerson('Ana')]);
    await signAsUser(backend, jonas, agreementId);
    await sam.api.decline({ agreementId });
    for (const { api } of [owner, jonas, sam]) {
      const agreement = await api.getAgreement({ agreementId });
      expect(agreement).toMatchObject((await api.listAgreements()).items[0]);
    }
  });

  test('pages of 50 cover every agreement once', async () => {
    const { api } = await signUp(backend, createPerson('Marta'));
    const ids = Array.from({ length: 53 }, () => randomUUID());
    await Promise.all(ids.map((id) => api.createAgreement({ id, title: 'Loan' })));
    const firstPage = await api.listAgreements();
    const secondPage = await api.listAgreements({ cursor: firstPage.nextCursor! });
    expect([firstPage.items.length, secondPage.nextCursor]).toEqual([50, null]);
    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id).sort()).toEqual(ids.sort());
  });

  describe('an account that is a viewer by e-mail and a signer by phone', () => {
    async function setUpUserWithTwoRows(olderAgreementCount: number) {
      const [user, phone] = [await signUp(backend, createPerson('Priya')), createPhonePerson('Priya')];
      await Promise.all(
        Array.from({ length: olderAgreementCount }, () =>
          user.api.createAgreement({ id: randomUUID(), title: 'Loan' }),
        ),
      );
      const { owner, agreementId } = await setUpAgreement(backend, [phone]);
      await user.api.claimInvitation({ ceremonyToken: (await startGuestCeremony(backend, phone)).token });
      await addParticipant(owner, agreementId, { ...user, role: 'viewer' });
      await startGuestCeremony(backend, phone);
      return user;
    }

    test('is treated as the signer', async () => {
      const { api } = await setUpUserWithTwoRows(0);
      expect((await api.listAgreements()).items).toMatchObject([{ yourTurn: true }]);
    });

    test('gets a cursor for the second page', async () => {
      const { api } = await setUpUserWithTwoRows(50);
      expect((await api.listAgreements()).nextCursor).not.toBeNull();
    });
  });
});
