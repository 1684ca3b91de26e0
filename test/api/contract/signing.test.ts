import { randomUUID } from 'node:crypto';
import { MINUTE } from '@handfast/core/time';
import { sendNextVersion } from '@handfast/dev/scenarios/agreements';
import {
  getLinkToken,
  signAsGuest,
  signAsUser,
  startAppCeremony,
  startGuestCeremony,
} from '@handfast/dev/scenarios/signing';
import { buildAdultEligibility, createPerson, signUp } from '@handfast/dev/scenarios/users';
import { describe, expect, test } from 'vitest';
import { registerPasskey } from '../../support/authenticator';
import { setUpAgreement, startContractBackends } from '../../support/fixtures';
import { getOutcome } from '../../support/outcomes';

describe.each(await startContractBackends())('%s', (_name, backend) => {
  async function setUpGuests() {
    const [ana, ben] = [createPerson('Ana'), createPerson('Ben')];
    return { ...(await setUpAgreement(backend, [ana, ben])), ana, ben };
  }

  async function verifyCodeOnly(person) {
    const { ceremonyId } = await backend.api.startCeremony({
      surface: 'web',
      linkToken: getLinkToken(backend, person),
    });
    const { token } = await backend.api.passCode({
      ceremonyId,
      code: backend.mailbox.getLastCode(person.contact),
    });
    return backend.api.as(token);
  }

  describe('a guest', () => {
    test('signs with otp and drawn, and both skips are recorded', async () => {
      const { ana } = await setUpGuests();
      expect(await signAsGuest(backend, ana)).toMatchObject({
        status: 'pending',
        factors: ['otp', 'drawn'],
        skips: [
          { step: 'passkey', reason: 'not_registered' },
          { step: 'browser_auth', reason: 'unavailable' },
        ],
      });
    });

    test('completes the agreement with the last signature', async () => {
      const { ana, ben, getVerification } = await setUpGuests();
      await signAsGuest(backend, ana);
      expect((await signAsGuest(backend, ben)).status).toBe('completed');
      expect(await getVerification()).toMatchObject({ status: 'completed', result: 'match' });
    });

    test('cannot read the text before declaring eligibility', async () => {
      const { ana, agreementId } = await setUpGuests();
      const api = await verifyCodeOnly(ana);
      expect(await getOutcome(api.getAgreement({ agreementId }))).toBe('eligibility_needed');
    });

    test('who declares an age under 18 loses access', async () => {
      const { ana, agreementId, getParticipant } = await setUpGuests();
      const api = await verifyCodeOnly(ana);
      const birthDate = `${new Date().getFullYear() - 16}-01-01`;
      expect(await getOutcome(api.declareEligibility({ ...buildAdultEligibility('Ana'), birthDate }))).toBe(
        'under_age',
      );
      expect(await getOutcome(api.getAgreement({ agreementId }))).toBe('not_found');
      expect((await getParticipant(ana)).label).toBe('cannot_sign');
    });

    test("cannot use one ceremony's code in another ceremony", async () => {
      const { ana } = await setUpGuests();
      const request = { surface: 'web', linkToken: getLinkToken(backend, ana) } as const;
      const { ceremonyId: firstCeremonyId } = await backend.api.startCeremony(request);
      await backend.api.startCeremony(request);
      const secondCode = backend.mailbox.getLastCode(ana.contact);
      expect(await getOutcome(backend.api.passCode({ ceremonyId: firstCeremonyId, code: secondCode }))).toBe(
        'code_expired',
      );
    });

    test('can get a signing code after the sign-in code limit is reached', async () => {
      const { ana } = await setUpGuests();
      for (let count = 0; count < 3; count++) await backend.api.requestSignInCode({ email: ana.contact });
      expect(await getOutcome(signAsGuest(backend, ana))).toBe('ok');
    });
  });

  describe('sign', () => {
    test.each([
      [{ factors: ['otp', 'passkey', 'drawn'] }, 'factor_not_passed'],
      [{ factors: ['otp', 'device_auth', 'drawn'] }, 'factor_not_passed'],
      [{ factors: ['otp'] }, 'invalid_input'],
      [{ versionSha256: 'a'.repeat(64) }, 'hash_mismatch'],
      [{ versionId: randomUUID() }, 'hash_mismatch'],
      [{ strokePoints: 19 }, 'signature_too_short'],
    ])('with %o gives %s and logs nothing', async (fields, expected) => {
      const { ana, getEventTypes } = await setUpGuests();
      const { api, signRequest } = await startGuestCeremony(backend, ana);
      const eventTypesBefore = await getEventTypes();
      expect(await getOutcome(api.sign({ ...signRequest, ...fields }))).toBe(expected);
      expect(await getEventTypes()).toEqual(eventTypesBefore);
    });

    test('is refused before the code is verified', async () => {
      const { ana, ben } = await setUpGuests();
      const { signRequest } = await startGuestCeremony(backend, ben);
      const linkToken = getLinkToken(backend, ana);
      const { ceremonyId } = await backend.api.startCeremony({ surface: 'web', linkToken });
      expect(await getOutcome(backend.api.as(ceremonyId).sign(signRequest))).toBe('unauthorized');
      expect(await getOutcome(backend.api.as(linkToken).sign(signRequest))).toBe('unauthorized');
    });

    test('repeated gives already_signed with the receipt, before any other refusal', async () => {
      const { ana } = await setUpGuests();
      const { api, signRequest } = await startGuestCeremony(backend, ana);
      const receipt = await api.sign(signRequest);
      await expect(api.sign({ ...signRequest, drawnImagePng: '', strokePoints: 0 })).rejects.toMatchObject({
        code: 'already_signed',
        details: { receipt },
      });
    });

    test.each([
      [59, 'ok'],
      [60, 'ceremony_expired'],
    ])('after %i idle minutes gives %s', async (minutes, expected) => {
      const { ana } = await setUpGuests();
      const { api, signRequest } = await startGuestCeremony(backend, ana);
      await backend.advanceClock(minutes * MINUTE);
      expect(await getOutcome(api.sign(signRequest))).toBe(expected);
    });

    test('after 61 minutes of only polling the agreement gives ceremony_expired', async () => {
      const { ana } = await setUpGuests();
      const { api, agreementId, signRequest } = await startGuestCeremony(backend, ana);
      await backend.advanceClock(59 * MINUTE);
      await api.getAgreement({ agreementId });
      await backend.advanceClock(2 * MINUTE);
      expect(await getOutcome(api.sign(signRequest))).toBe('ceremony_expired');
    });

    test.each([
      ['cancel', 'agreement_cancelled'],
      ['revise', 'being_revised'],
      ['revoke', 'link_revoked'],
    ] as const)('after %s during the ceremony gives %s', async (operation, expected) => {
      const { owner, ana, getParticipantKey } = await setUpGuests();
      const { api, signRequest } = await startGuestCeremony(backend, ana);
      await owner.api[operation](getParticipantKey(ana));
      expect(await getOutcome(api.sign(signRequest))).toBe(expected);
    });

    test('from a ceremony of an earlier version is refused, even with the new hash', async () => {
      const { owner, ana, agreementId, getAgreement } = await setUpGuests();
      const { api, signRequest } = await startGuestCeremony(backend, ana);
      await sendNextVersion(backend, owner, agreementId, 'Other text.');
      const { id: versionId, sha256: versionSha256 } = (await getAgreement()).currentVersion!;
      expect(await getOutcome(api.sign({ ...signRequest, versionId, versionSha256 }))).toBe('ceremony_ended');
    });
  });

  test('abandon logs an event and ends the ceremony', async () => {
    const { ana, getEventTypes } = await setUpGuests();
    const { api, signRequest } = await startGuestCeremony(backend, ana);
    await api.abandon({ step: 'drawn' });
    expect((await getEventTypes()).at(-1)).toBe('ceremony_abandoned');
    expect(await getOutcome(api.sign(signRequest))).toBe('ceremony_ended');
  });

  describe('an app user', () => {
    async function setUpUser() {
      const user = await signUp(backend, createPerson('Jonas'));
      return { ...(await setUpAgreement(backend, [user])), user };
    }

    test('with a passkey signs with all four factors', async () => {
      const { user, agreementId } = await setUpUser();
      const authenticator = await registerPasskey(user);
      const { api, signRequest } = await startAppCeremony(backend, user, agreementId);
      await api.assertPasskey({ credential: authenticator.get(await api.challengePasskey()) });
      await api.reportDeviceAuth();
      expect((await api.sign(signRequest)).factors).toEqual(['otp', 'passkey', 'device_auth', 'drawn']);
    });

    test('without a passkey has the skip recorded', async () => {
      const { user, agreementId } = await setUpUser();
      expect((await signAsUser(backend, user, agreementId)).skips).toEqual([
        { step: 'passkey', reason: 'not_registered' },
      ]);
    });

    test.each(['skipPasskey', 'reportDeviceAuth', 'sign'] as const)(
      'with a passkey cannot call %s before the assertion',
      async (operation) => {
        const { user, agreementId } = await setUpUser();
        await registerPasskey(user);
        const { api, signRequest } = await startAppCeremony(backend, user, agreementId);
        expect(await getOutcome(api[operation](signRequest))).toBe('passkey_required');
      },
    );

    test('cannot sign before device authentication', async () => {
      const { user, agreementId } = await setUpUser();
      const { api, signRequest } = await startAppCeremony(backend, user, agreementId);
      expect(await getOutcome(api.sign(signRequest))).toBe('device_auth_required');
    });

    test('in a browser can skip a registered passkey, and the receipt records the reason', async () => {
      const { user } = await setUpUser();
      await registerPasskey(user);
      const { api, signRequest } = await startGuestCeremony(backend, user);
      await api.skipPasskey();
      expect((await api.sign(signRequest)).skips).toContainEqual({
        step: 'passkey',
        reason: 'unusable_in_browser',
      });
    });

    test('in a browser cannot report device authentication', async () => {
      const { user } = await setUpUser();
      const { api } = await startGuestCeremony(backend, user);
      expect(await getOutcome(api.reportDeviceAuth())).toBe('step_out_of_order');
    });
  });
});
