import { OPERATIONS } from '@handfast/core/api/routes';
import { createHttpClient } from '@handfast/core/api/http-client';
import { DAY } from '@handfast/core/time';
import { createFrozenDraft } from '@handfast/dev/scenarios/agreements';
import { startGuestCeremony } from '@handfast/dev/scenarios/signing';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import { findFreePort } from '@handfast/dev/stack/ports';
import { buildWeb } from '@handfast/web/build';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { setUpAgreement, startServerForFile } from '../support/fixtures';
import { countOutcomes, getOutcome } from '../support/outcomes';
import { fetchWithRandomAddress, startTestServer } from '../support/server';

const port = await findFreePort();
const localUrl = `http://127.0.0.1:${port}`;
const server = {
  ...(await startServerForFile({
    port,
    env: { PUBLIC_URL: 'https://localhost', TRUST_PROXY: '', SMS_COUNTRIES: 'fr, de' },
  })),
  api: createHttpClient(localUrl, fetchWithRandomAddress),
};
await buildWeb(server.tempDirectory);

describe('response headers', () => {
  test.each(['/', '/s', '/v/ABCDEFGHJKMN', '/me'])(
    '%s has HSTS, a strict CSP, no framing and no referrer',
    async (path) => {
      const headers = Object.fromEntries((await fetch(localUrl + path)).headers);
      expect(headers).toMatchObject({
        'strict-transport-security': expect.stringContaining('max-age=31536000'),
        'content-security-policy': expect.stringMatching(/default-src 'none'.*frame-ancestors 'none'/),
        'x-frame-options': 'DENY',
        'referrer-policy': 'no-referrer',
        'x-content-type-options': 'nosniff',
      });
    },
  );

  test('API responses are not cacheable', async () => {
    const { token } = await signUp(server, createPerson('Sam'));
    const response = await fetch(`${localUrl}/me`, { headers: { authorization: `Bearer ${token}` } });
    expect([response.status, response.headers.get('cache-control')]).toEqual([200, 'no-store']);
  });

  test('cross-origin reads are not allowed', async () => {
    const response = await fetch(`${localUrl}/service`, { headers: { origin: 'https://example.org' } });
    expect(response.headers.has('access-control-allow-origin')).toBe(false);
  });

  test('a 429 response has Retry-After', async () => {
    const body = JSON.stringify({ email: createPerson('Sam').contact });
    const responses = await Promise.all(
      Array.from({ length: 4 }, () => fetch(`${localUrl}/auth/code`, { method: 'POST', body })),
    );
    expect(
      Number(responses.find(({ status }) => status === 429)!.headers.get('retry-after')),
    ).toBeGreaterThan(800);
  });
});

test('each request is logged with the id in its X-Request-Id header', async () => {
  const requestId = (await fetch(`${localUrl}/health`)).headers.get('x-request-id');
  await vi.waitFor(() =>
    expect(server.logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ requestId, route: '/health', status: 200 }),
    ),
  );
});

test.each([
  ['text/html', 302],
  ['*/*', 404],
])('an unknown path with Accept %s gives %i', async (accept, expected) => {
  expect((await fetch(`${localUrl}/unknown`, { headers: { accept }, redirect: 'manual' })).status).toBe(
    expected,
  );
});

test('X-Forwarded-For is ignored unless TRUST_PROXY is set', async () => {
  const requests = Array.from({ length: 101 }, () => server.api.verify({ code: '0'.repeat(12) }));
  expect(await countOutcomes(requests)).toEqual({ no_document: 100, too_many_requests: 1 });
});

test('the OpenAPI document describes every route', async () => {
  const { paths } = await (await fetch(`${localUrl}/openapi.json`)).json();
  const operationIds = Object.values(paths).flatMap((methods) =>
    Object.values(methods).map(({ operationId }) => operationId),
  );
  expect(operationIds.sort()).toEqual([...OPERATIONS].sort());
});

test.each([
  ['+33612345678', 'ok'],
  ['+447400123456', 'sms_country_refused'],
])('with SMS_COUNTRIES set, adding %s gives %s', async (contact, expected) => {
  const owner = await signUp(server, createPerson('Marta'));
  expect(await getOutcome(createFrozenDraft(owner, { participants: [{ name: 'Sam', contact }] }))).toBe(
    expected,
  );
});

test('without SMS_URL, a phone participant is refused', async () => {
  const serverWithoutSms = await startTestServer({ env: { SMS_URL: '' } });
  onTestFinished(() => serverWithoutSms.stop());
  const owner = await signUp(serverWithoutSms, createPerson('Marta'));
  expect(
    await getOutcome(createFrozenDraft(owner, { participants: [{ name: 'Sam', contact: '+33612345678' }] })),
  ).toBe('sms_unavailable');
});

test('the sweep deletes expired codes, ceremonies, sessions and rate-limit rows', async () => {
  const ana = createPerson('Ana');
  await setUpAgreement(server, [ana]);
  await startGuestCeremony(server, ana);
  await server.api.requestSignInCode({ email: ana.contact });
  const countRows = () =>
    Promise.all(
      ['codes', 'ceremonies', 'sessions', 'quotas'].map(
        async (table) => (await server.queryRows(`select from ${table}`)).length,
      ),
    );
  expect(await countRows()).not.toContain(0);
  await server.advanceClock(30 * DAY);
  expect(await countRows()).toEqual([0, 0, 0, 0]);
});
