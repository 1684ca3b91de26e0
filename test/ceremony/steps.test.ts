import { CEREMONY_STEPS } from '@handfast/core/agreement/events';
import { LIFETIME } from '@handfast/core/limits';
import { sendNextVersion } from '@handfast/dev/scenarios/agreements';
import { describe, expect, test } from 'vitest';
import { buildStroke, getStage, setUpCeremony } from './setup';

test('the steps run in order', async () => {
  const { flow, submitStage } = await setUpCeremony('start');
  for (const expectedStage of ['otp', 'passkey', 'device_auth', 'drawn', 'confirm', 'done']) {
    await submitStage();
    expect(getStage(flow)).toBe(expectedStage);
  }
  expect(flow.getState().receipt?.factors).toEqual(['otp', 'passkey', 'device_auth', 'drawn']);
});

test('without an unlock service the signature has no device_auth factor', async () => {
  const { flow } = await setUpCeremony('done', { unlock: null });
  expect(flow.getState().receipt?.factors).toEqual(['otp', 'passkey', 'drawn']);
});

test.each(['title', 'body'])('begin sends no code if the %s does not match the hash', async (field) => {
  const { flow, version, countCodes } = await setUpCeremony('start');
  const codeCount = countCodes();
  await flow.beginSigning({ ...version, [field]: 'Altered' });
  expect(flow.getState().problem).toMatchObject({ code: 'hash_mismatch' });
  expect(countCodes()).toBe(codeCount);
});

test('a drawing of 19 points is too short', async () => {
  const { flow } = await setUpCeremony('drawn');
  flow.addStroke(buildStroke(19));
  await flow.finishDrawing();
  expect(flow.getState().problem).toMatchObject({ code: 'signature_too_short' });
});

test('undo removes only the last stroke', async () => {
  const { flow } = await setUpCeremony('drawn');
  flow.addStroke(buildStroke(3));
  flow.addStroke(buildStroke(4));
  flow.undo();
  expect(flow.getState().drawing).toEqual([buildStroke(3)]);
});

test('a cancelled passkey prompt keeps the step', async () => {
  const { flow, services } = await setUpCeremony('passkey');
  services.getPasskey.mockRejectedValueOnce(new Error('NotAllowedError'));
  await flow.presentPasskey();
  expect([getStage(flow), flow.getState().problem]).toEqual(['passkey', 'passkey_unused']);
});

test('a cancelled unlock prompt keeps the step', async () => {
  const { flow, services } = await setUpCeremony('device_auth');
  services.unlock.mockResolvedValueOnce('refused');
  await flow.unlock();
  expect([getStage(flow), flow.getState().problem]).toEqual(['device_auth', 'unlock_cancelled']);
});

test('a flow that signed version 1 signs version 2 with a new code', async () => {
  const { flow, backend, owner, agreementId, advanceTo } = await setUpCeremony('done');
  await sendNextVersion(backend, owner, agreementId, 'The ladder comes back by Monday.');
  await flow.beginSigning(await owner.api.getVersion({ agreementId, number: 2 }));
  expect(getStage(flow)).toBe('otp');
  await advanceTo('done');
  expect(flow.getState().receipt?.versionNumber).toBe(2);
});

describe('reload', () => {
  test.each([...CEREMONY_STEPS, 'done'])('returns to stage %s and sends no code', async (stage) => {
    const { flow, reloadFlow, countCodes } = await setUpCeremony(stage);
    const codeCount = countCodes();
    const reloadedFlow = await reloadFlow();
    expect(getStage(reloadedFlow)).toBe(stage);
    expect(reloadedFlow.getState().drawing).toEqual(flow.getState().drawing);
    expect(countCodes()).toBe(codeCount);
  });

  test('discards an expired code', async () => {
    const { reloadFlow, services } = await setUpCeremony('otp');
    services.now.mockReturnValue(Date.now() + LIFETIME.code);
    expect(getStage(await reloadFlow())).toBe('start');
  });

  test('can be retried after it failed offline', async () => {
    const { backend, reloadFlow } = await setUpCeremony('confirm');
    backend.failNext('getCeremony', 'offline');
    const flow = await reloadFlow();
    expect(getStage(flow)).toBe('loading');
    await flow.resume();
    expect(getStage(flow)).toBe('confirm');
  });
});

test('signing works when storage throws', async () => {
  const rejectAccess = () => Promise.reject(new Error('SecurityError'));
  const { listSignatures } = await setUpCeremony('done', {
    storage: { read: rejectAccess, write: rejectAccess },
  });
  expect(await listSignatures()).toHaveLength(1);
});

describe('cancel', () => {
  test.each(CEREMONY_STEPS)('logs an abandoned attempt at step %s', async (step) => {
    const { flow, listEvents } = await setUpCeremony(step);
    await flow.cancel();
    expect((await listEvents()).at(-1)).toMatchObject({ type: 'ceremony_abandoned', payload: { step } });
  });

  test('clears the stored token and drawing', async () => {
    const { flow, storedSlots } = await setUpCeremony('confirm');
    await flow.cancel();
    expect(Object.fromEntries(storedSlots)).toEqual({ code: null, access: null, drawing: null });
  });

  test('leaves the ceremony offline and logs nothing', async () => {
    const { flow, backend, listEvents } = await setUpCeremony('drawn');
    const eventsBefore = await listEvents();
    backend.failNext('abandon', 'offline');
    await flow.cancel();
    expect(getStage(flow)).toBe('start');
    expect(await listEvents()).toEqual(eventsBefore);
  });
});
