import { LIFETIME } from '@handfast/core/limits';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { buildStroke, getStage, setUpCeremony } from './setup';

afterEach(() => void vi.useRealTimers());

describe.each([
  ['start', 'startCeremony'],
  ['otp', 'passCode'],
  ['passkey', 'assertPasskey'],
  ['device_auth', 'reportDeviceAuth'],
  ['confirm', 'sign'],
] as const)('stage %s', (stage, operation) => {
  test('offline keeps the stage and logs no event', async () => {
    const { flow, backend, submitStage, listEvents } = await setUpCeremony(stage);
    const eventsBefore = await listEvents();
    backend.network.offline = true;
    await submitStage();
    backend.network.offline = false;
    expect([getStage(flow), flow.getState().problem]).toMatchObject([stage, { code: 'offline' }]);
    expect(await listEvents()).toEqual(eventsBefore);
  });

  test('a 5xx response keeps the stage, and a retry succeeds', async () => {
    const { flow, backend, submitStage } = await setUpCeremony(stage);
    backend.failNext(operation, 'server_error');
    expect([await submitStage(), getStage(flow)]).toEqual([false, stage]);
    expect(await submitStage()).toBe(true);
    expect(getStage(flow)).not.toBe(stage);
  });
});

describe('a lost response', () => {
  test.each([
    ['start', 'startCeremony'],
    ['passkey', 'assertPasskey'],
    ['device_auth', 'reportDeviceAuth'],
    ['confirm', 'sign'],
  ] as const)('at stage %s ends with one signature after a retry', async (stage, operation) => {
    const { backend, submitStage, advanceTo, listSignatures } = await setUpCeremony(stage);
    backend.failNext(operation, 'timeout', 'after');
    expect(await submitStage()).toBe(false);
    await advanceTo('done');
    expect(await listSignatures()).toMatchObject([{ factors: ['otp', 'passkey', 'device_auth', 'drawn'] }]);
  });

  test('at stage otp needs a new code, because a code works once', async () => {
    const { flow, backend, submitStage } = await setUpCeremony('otp');
    backend.failNext('passCode', 'timeout', 'after');
    await submitStage();
    await submitStage();
    expect(flow.getState().problem).toMatchObject({ code: 'code_expired' });
    await flow.sendCode();
    expect(await submitStage()).toBe(true);
  });
});

describe('a slow request', () => {
  test('ignores a second press', async () => {
    const { flow, backend } = await setUpCeremony('confirm');
    backend.network.delay = 5;
    expect(await Promise.all([flow.sign(), flow.sign()])).toEqual([true, false]);
    expect(flow.getState().wasAlreadySigned).toBe(false);
  });

  test('is busy for 15 seconds, then reports a timeout', async () => {
    const { flow, backend } = await setUpCeremony('confirm');
    vi.useFakeTimers();
    backend.network.delay = 60_000;
    void flow.sign();
    await vi.advanceTimersByTimeAsync(14_999);
    expect(flow.getState().busy).toBe(true);
    await vi.advanceTimersByTimeAsync(1);
    expect(flow.getState()).toMatchObject({
      busy: false,
      problem: { code: 'timeout' },
      drawing: [buildStroke()],
    });
  });
});

test('401 for a wrong code keeps the code step and reports the remaining attempts', async () => {
  const { flow, getLastCode } = await setUpCeremony('otp');
  await flow.enterCode(getLastCode() === '000000' ? '111111' : '000000');
  expect(getStage(flow)).toBe('otp');
  expect(flow.getState().problem).toMatchObject({ code: 'wrong_code', details: { attemptsLeft: 4 } });
});

test('401 for the ceremony token discards the token and keeps the drawing', async () => {
  const { flow, backend } = await setUpCeremony('confirm');
  backend.failNext('sign', 'unauthorized');
  await flow.sign();
  expect(flow.getState()).toMatchObject({ token: null, drawing: [buildStroke()] });
});

test('409 ends with the receipt of the first signature', async () => {
  const { flow, reloadFlow } = await setUpCeremony('confirm');
  const secondFlow = await reloadFlow();
  await flow.sign();
  await secondFlow.sign();
  expect(secondFlow.getState()).toMatchObject({ wasAlreadySigned: true, receipt: flow.getState().receipt });
});

test('410 after the idle timeout needs a new code and keeps the drawing', async () => {
  const { flow, backend, advanceTo } = await setUpCeremony('confirm');
  await backend.advanceClock(LIFETIME.idleCeremony);
  await flow.sign();
  expect([getStage(flow), flow.getState().problem]).toMatchObject(['start', { code: 'ceremony_expired' }]);
  await flow.sendCode();
  await advanceTo('drawn');
  expect(flow.getState().drawing).toEqual([buildStroke()]);
});

test.each([
  ['cancel', 'agreement_cancelled'],
  ['revise', 'being_revised'],
  ['revoke', 'link_revoked'],
])('%s by the owner during the ceremony rejects the signature with %s', async (operation, expectedCode) => {
  const { flow, owner, agreementId, participantId, listSignatures } = await setUpCeremony('confirm');
  await owner.api[operation]({ agreementId, participantId });
  await flow.sign();
  expect(flow.getState().problem).toMatchObject({ code: expectedCode });
  expect(await listSignatures()).toEqual([]);
});

test('after revise and resume, begin starts a new ceremony', async () => {
  const { flow, owner, agreementId, version } = await setUpCeremony('confirm');
  await owner.api.revise({ agreementId });
  await owner.api.resume({ agreementId });
  await flow.sign();
  expect(getStage(flow)).toBe('blocked');
  await flow.backToReview();
  await flow.beginSigning(version);
  expect(getStage(flow)).toBe('otp');
});
