import { DAY } from '@handfast/core/time';
import { addParticipant, createFrozenDraft } from '@handfast/dev/scenarios/agreements';
import { getLinkToken, startAppCeremony, startGuestCeremony } from '@handfast/dev/scenarios/signing';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { setUpAgreement, startServerForFile } from '../support/fixtures';
import { countOutcomes, getOutcome, getWrongCode } from '../support/outcomes';

const server = await startServerForFile();

/** Delays of the competing request, chosen so that each side wins in some runs. */
const DELAYS_MS = [0, 4, 8, 16, 32];

async function runAfterDelay(delayMs: number, sendRequest: () => Promise<unknown>) {
  await sleep(delayMs);
  return getOutcome(sendRequest());
}

test('the last two signatures at once produce one completion event', async () => {
  const people = ['Ana', 'Ben'].map(createPerson);
  const { getEventTypes, getVerification } = await setUpAgreement(server, people);
  const ceremonies = await Promise.all(people.map((person) => startGuestCeremony(server, person)));
  expect(await countOutcomes(ceremonies.map(({ api, signRequest }) => api.sign(signRequest)))).toEqual({
    ok: 2,
  });
  expect((await getEventTypes()).filter((type) => type === 'agreement_completed')).toHaveLength(1);
  expect(await getVerification()).toMatchObject({ status: 'completed', result: 'match' });
});

test('ten copies of one sign request store one signature', async () => {
  const ana = createPerson('Ana');
  await setUpAgreement(server, [ana, createPerson('Ben')]);
  const { api, signRequest } = await startGuestCeremony(server, ana);
  expect(await countOutcomes(Array.from({ length: 10 }, () => api.sign(signRequest)))).toEqual({
    ok: 1,
    already_signed: 9,
  });
});

describe.each(DELAYS_MS)('the last signature, with a competing request after %i ms', (delayMs) => {
  test.each([
    ['revise', 'being_revised', 'revising'],
    ['revoke', 'link_revoked', 'pending'],
    ['updateParticipant', 'link_corrected', 'pending'],
    ['cancel', 'agreement_cancelled', 'cancelled'],
  ] as const)('either it or %s takes effect', async (operation, signError, phaseIfRefused) => {
    const ana = createPerson('Ana');
    const { owner, getParticipantKey, getVerification } = await setUpAgreement(server, [ana]);
    const { api, signRequest } = await startGuestCeremony(server, ana);
    const ownerRequest = { ...getParticipantKey(ana), contact: createPerson('Ana').contact };
    const outcomes = await Promise.all([
      getOutcome(api.sign(signRequest)),
      runAfterDelay(delayMs, () => owner.api[operation](ownerRequest)),
    ]);
    const { phase, result } = await getVerification();
    expect([
      ['ok', 'agreement_completed', 'completed', 'match'],
      [signError, 'ok', phaseIfRefused, 'match'],
    ]).toContainEqual([...outcomes, phase, result]);
  });

  test.each(['owner', 'signer'])('deletion of the %s leaves a consistent record', async (deletedParty) => {
    const signer = await signUp(server, createPerson('Jonas'));
    const { owner, agreementId, getVerification } = await setUpAgreement(server, [signer]);
    const { api, signRequest } = await startAppCeremony(server, signer, agreementId);
    await api.reportDeviceAuth();
    const [signOutcome, deleteOutcome] = await Promise.all([
      getOutcome(api.sign(signRequest)),
      runAfterDelay(delayMs, () => (deletedParty === 'owner' ? owner : signer).api.deleteMe()),
    ]);
    await server.waitForJobs();
    const { status, result } = await getVerification();
    const sealedFiles = await server.queryRows('select from sealed_files where agreement_id = $1', [
      agreementId,
    ]);
    expect([deleteOutcome, result]).toEqual(['ok', 'match']);
    expect([status === 'completed', sealedFiles.length]).toEqual(
      signOutcome === 'ok' ? [true, 1] : [false, 0],
    );
  });

  test('either it or the expiry takes effect', async () => {
    const ana = createPerson('Ana');
    const { getVerification, getEventTypes } = await setUpAgreement(server, [ana], {
      expiresAt: new Date(Date.parse(server.server.context.now()) + DAY / 48).toISOString(),
    });
    const { api, signRequest } = await startGuestCeremony(server, ana);
    const [signOutcome] = await Promise.all([
      getOutcome(api.sign(signRequest)),
      runAfterDelay(delayMs, () => server.advanceClock(DAY / 48)),
    ]);
    expect([
      ['ok', 'agreement_completed', 'match'],
      ['agreement_expired', 'agreement_expired', 'match'],
    ]).toContainEqual([signOutcome, (await getEventTypes()).at(-1), (await getVerification()).result]);
  });
});

test('two different freezes of version 2 store one', async () => {
  const owner = await signUp(server, createPerson('Marta'));
  const { id: agreementId } = await createFrozenDraft(owner);
  const requests = ['First text.', 'Second text.'].map((body) =>
    owner.api.freeze({ agreementId, number: 2, title: 'Loan', body }),
  );
  expect(await countOutcomes(requests)).toEqual({ ok: 1, version_conflict: 1 });
});

test('twenty concurrent events form one chain', async () => {
  const owner = await signUp(server, createPerson('Marta'));
  const { id: agreementId, verificationCode } = await createFrozenDraft(owner);
  await Promise.all(
    Array.from({ length: 20 }, () => addParticipant(owner, agreementId, createPerson('Sam'))),
  );
  expect(await server.api.verify({ code: verificationCode! })).toMatchObject({
    result: 'match',
    eventCount: 22,
  });
});

describe.each([
  [
    'sign-in',
    async () => {
      const { contact } = createPerson('Sam');
      return {
        contact,
        requestCode: () => server.api.requestSignInCode({ email: contact }),
        submitCode: (_response, code) => server.api.signIn({ email: contact, code }),
      };
    },
  ],
  [
    'signing',
    async () => {
      const ana = createPerson('Ana');
      await setUpAgreement(server, [ana]);
      return {
        contact: ana.contact,
        requestCode: () => server.api.startCeremony({ surface: 'web', linkToken: getLinkToken(server, ana) }),
        submitCode: ({ ceremonyId }, code) => server.api.passCode({ ceremonyId, code }),
      };
    },
  ],
])('%s codes', (_purpose, setUpCodeRequests) => {
  test('five of fifty concurrent wrong codes count', async () => {
    const { contact, requestCode, submitCode } = await setUpCodeRequests();
    const response = await requestCode();
    const wrongCode = getWrongCode(server.mailbox.getLastCode(contact));
    expect(await countOutcomes(Array.from({ length: 50 }, () => submitCode(response, wrongCode)))).toEqual({
      wrong_code: 5,
      code_exhausted: 45,
    });
  });

  test('three of ten concurrent code requests are sent', async () => {
    const { contact, requestCode } = await setUpCodeRequests();
    expect(await countOutcomes(Array.from({ length: 10 }, requestCode))).toEqual({
      ok: 3,
      too_many_codes: 7,
    });
    expect(server.mailbox.getMessagesTo(contact).filter(({ subject }) => /code/.test(subject))).toHaveLength(
      3,
    );
  });
});
