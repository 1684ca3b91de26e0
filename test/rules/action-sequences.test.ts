import { MINUTE } from '@handfast/core/time';
import { createMemoryApi } from '@handfast/dev/memory-api/index';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../support/server';
import { ACTION_WEIGHTS, AgreementModel } from './agreement-model';

const SEED = 20_270_108;

const actionArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  targetIndex: fc.nat(11),
});

const caseArbitrary = fc.record({
  roles: fc.array(fc.constantFrom('signer', 'witness', 'viewer'), { minLength: 1, maxLength: 3 }),
  orders: fc.option(fc.array(fc.integer({ min: 1, max: 3 }), { minLength: 4, maxLength: 4 }), { freq: 3 }),
  actions: fc.array(actionArbitrary, { minLength: 8, maxLength: 30, size: 'max' }),
});

/** Runs `numRuns` generated sequences and returns how many of them completed the agreement. */
async function runSequences(getBackend, numRuns: number) {
  let completedRunCount = 0;
  const property = fc.asyncProperty(caseArbitrary, async ({ roles, orders, actions }) => {
    const backend = getBackend();
    const model = await AgreementModel.create(backend, ['signer', ...roles], orders);
    for (const { name, targetIndex } of actions) {
      await model[name](model.participants[targetIndex % model.participants.length]);
      // Keeps every contact under the limit of 3 codes in 15 minutes.
      await backend.advanceClock(6 * MINUTE);
      await model.assertInvariants();
    }
    if (model.phase === 'completed') completedRunCount++;
  });
  await fc.assert(property, { seed: SEED, numRuns, endOnFailure: true });
  return completedRunCount;
}

test('random action sequences on the in-memory API match the reference model', async () => {
  expect(await runSequences(createMemoryApi, 70)).toBeGreaterThan(7);
});

test('random action sequences on the server match the reference model', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.stop());
  expect(await runSequences(() => server, 12)).toBeGreaterThan(0);
});
