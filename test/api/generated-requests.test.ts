import { REQUESTS } from '@handfast/core/api/requests';
import { OPERATIONS, ROUTES } from '@handfast/core/api/routes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startServerForFile } from '../support/fixtures';
import { buildAccessScenario } from './access-scenario';

const SEED = 20_270_108;
const SERVER_FAILURES = ['server_error', 'unavailable', 'offline', 'timeout'];

const server = await startServerForFile();

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.constantFrom('\0', '\n', '"', "'", '%', '\\', '@', '+', '1', '<', ' ', 'a@b.org'),
  ),
});
const valueArbitrary = fc.oneof(
  { arbitrary: textArbitrary, weight: 4 },
  fc.jsonValue({ maxDepth: 2 }).map((value) => JSON.parse(JSON.stringify(value))),
  fc.uuid(),
  fc.maxSafeInteger(),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc.constant(undefined),
);

/** Returns the caller with the most access to `operation`, so that requests reach its handler. */
function getCaller(operation: string) {
  if (operation.endsWith('Link')) return 'link';
  return ROUTES[operation][2] === 'ceremony' || ['decline', 'abandon'].includes(operation)
    ? 'guest'
    : 'owner';
}

const pendingScenario = await buildAccessScenario(server);
const revisingScenario = await buildAccessScenario(server);
await revisingScenario.sendRequest('owner', 'revise');

async function getScenario(operation: string) {
  if (['freeze', 'addParticipant', 'updateParticipant', 'setOrder', 'resume'].includes(operation)) {
    await revisingScenario.sendRequest('owner', 'revise');
    return revisingScenario;
  }
  return ['decline', 'abandon'].includes(operation) ? buildAccessScenario(server) : pendingScenario;
}

const operationsWithInput = OPERATIONS.filter(
  (operation) => Object.keys(REQUESTS[operation].shape).length > 0,
);

test.each(operationsWithInput)('%s never fails with a generated value in any field', async (operation) => {
  const scenario = await getScenario(operation);
  for (const field of Object.keys(REQUESTS[operation].shape)) {
    const property = fc.asyncProperty(valueArbitrary, async (value) => {
      const outcome = await scenario.sendRequest(getCaller(operation), operation, { [field]: value });
      expect(SERVER_FAILURES, `field ${field}`).not.toContain(outcome);
    });
    await fc.assert(property, { seed: SEED, numRuns: 20, examples: [['a\0'], [''], [-1], [2 ** 31]] });
  }
});

test.each([
  '{',
  'null',
  '[]',
  '"text"',
  '{"email":"\\ud800@example.org"}',
  '{"__proto__":{"email":"a@b.org"}}',
])('the raw body %s gives 422', async (body) => {
  expect((await fetch(`${server.url}/auth/code`, { method: 'POST', body })).status).toBe(422);
});

test.each(['/verify/%', '/v/%E0%A4%A', '/assets/%00', '/assets/%', '/app/%', '/app/assets/%00'])(
  'the malformed path %s gives a 4xx',
  async (path) => {
    expect(String((await fetch(server.url + path)).status)).toMatch(/^4/);
  },
);
