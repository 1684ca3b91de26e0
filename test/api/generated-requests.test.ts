import { randomUUID } from 'node:crypto';
import { REQUESTS } from '@handfast/core/api/requests';
import { OPERATIONS, ROUTES } from '@handfast/core/api/routes';
import { createFrozenDraft } from '@handfast/dev/scenarios/agreements';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startServerForFile } from '../support/fixtures';
import { getOutcome } from '../support/outcomes';
import { buildAccessScenario } from './access-scenario';

const SEED = 20_270_108;
const EXAMPLES = ['a\0', '', "o'b@example.org", -1, 2 ** 31, null];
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
  return ROUTES[operation][2] === 'ceremony' ? 'guest' : 'owner';
}

const pendingScenario = await buildAccessScenario(server);

const owner = await signUp(server, createPerson('Marta'));

async function createDraft() {
  const { id: agreementId, participants } = await createFrozenDraft(owner, { participants: [owner] });
  return { api: owner.api, ids: { agreementId, participantId: participants[0].id } };
}

/** These operations store their input, so each request gets a new draft in which the input can succeed. */
const STORING_REQUESTS = {
  createAgreement: ({ api }, fields) => api.createAgreement({ id: randomUUID(), title: 'Loan', ...fields }),
  freeze: ({ api, ids }, fields) =>
    api.freeze({ ...ids, number: 2, title: 'Loan', body: 'Text.', ...fields }),
  addParticipant: ({ api, ids }, fields) =>
    api.addParticipant({ ...ids, ...createPerson('Sam'), role: 'signer', channel: 'email', ...fields }),
  updateParticipant: ({ api, ids }, fields) => api.updateParticipant({ ...ids, ...fields }),
  send: ({ api, ids }, fields) => api.send({ ...ids, ...fields }),
  decline: ({ api, ids }, fields) => api.send(ids).then(() => api.decline({ ...ids, ...fields })),
};

/** Sends `numRuns` requests and returns their outcomes, none of which may be a server failure. */
async function sendGeneratedValues(numRuns: number, sendValue: (value: unknown) => Promise<string>) {
  const outcomes: string[] = [];
  const property = fc.asyncProperty(valueArbitrary, async (value) => {
    outcomes.push(await sendValue(value));
    expect(SERVER_FAILURES).not.toContain(outcomes.at(-1));
  });
  await fc.assert(property, { seed: SEED, numRuns, examples: EXAMPLES.map((value) => [value]) });
  return outcomes;
}

test.each([
  ['createAgreement', 'title'],
  ['freeze', 'body'],
  ['freeze', 'jurisdiction'],
  ['addParticipant', 'name'],
  ['addParticipant', 'order'],
  ['updateParticipant', 'contact'],
  ['send', 'expiresAt'],
  ['decline', 'note'],
])('%s stores or refuses every generated %s', async (operation, field) => {
  const outcomes = await sendGeneratedValues(16, async (value) =>
    getOutcome(STORING_REQUESTS[operation](await createDraft(), { [field]: value })),
  );
  expect(outcomes).toContain('ok');
});

const operationsWithInput = OPERATIONS.filter(
  (operation) => Object.keys(REQUESTS[operation].shape).length > 0,
);

test.each(operationsWithInput)('%s never fails with a generated value in any field', async (operation) => {
  for (const field of Object.keys(REQUESTS[operation].shape)) {
    await sendGeneratedValues(12, (value) =>
      pendingScenario.sendRequest(getCaller(operation), operation, { [field]: value }),
    );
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
  'the malformed path %s gives no 5xx',
  async (path) => {
    expect((await fetch(server.url + path)).status).toBeLessThan(500);
  },
);
