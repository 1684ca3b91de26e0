import { createFrozenDraft } from '@handfast/dev/scenarios/agreements';
import { signAsGuest, startGuestCeremony } from '@handfast/dev/scenarios/signing';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import { waitUntil } from '@handfast/dev/stack/wait';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { setUpAgreement } from '../support/fixtures';
import { countOutcomes, getOutcome, getWrongCode } from '../support/outcomes';
import { createDeployment } from '../support/server-process';

const deployment = await createDeployment();
const { mailbox } = deployment.inbox;
afterAll(() => deployment.dispose());

function startThreeServers() {
  return Promise.all([1, 2, 3].map(() => deployment.startServer()));
}

function countMessages(person, subjectPattern: RegExp) {
  return mailbox.getMessagesTo(person.contact).filter(({ subject }) => subjectPattern.test(subject)).length;
}

describe('three servers started together on an empty database', async () => {
  const servers = await startThreeServers();
  const sendToEachServer = (requestsPerServer, sendRequest) =>
    servers.flatMap(({ api }) => Array.from({ length: requestsPerServer }, () => sendRequest(api)));
  afterAll(() => deployment.killServers());

  test('apply each migration once', async () => {
    const rows = await deployment.queryRows(
      'select distinct count(*)::int from drizzle.__drizzle_migrations group by hash',
    );
    expect(rows).toEqual([{ count: 1 }]);
  });

  test('share the code send limit', async () => {
    const email = createPerson('Sam').contact;
    expect(await countOutcomes(sendToEachServer(4, (api) => api.requestSignInCode({ email })))).toEqual({
      ok: 3,
      too_many_codes: 9,
    });
  });

  test("share a code's attempts", async () => {
    const email = createPerson('Sam').contact;
    await servers[0].api.requestSignInCode({ email });
    const code = getWrongCode(mailbox.getLastCode(email));
    expect(await countOutcomes(sendToEachServer(17, (api) => api.signIn({ email, code })))).toEqual({
      wrong_code: 5,
      code_exhausted: 46,
    });
  });

  test('deliver each queued message once', async () => {
    const people = Array.from({ length: 30 }, () => createPerson('Sam'));
    await setUpAgreement(servers[0], people);
    expect(people.map((person) => countMessages(person, /invites you/))).toEqual(people.map(() => 1));
  });

  test('return the same sealed PDF', async () => {
    const ana = createPerson('Ana');
    const { agreementId } = await setUpAgreement(servers[0], [ana]);
    const { token, signRequest } = await startGuestCeremony(servers[1], ana);
    await servers[2].api.as(token).sign(signRequest);
    const files = await Promise.all(
      sendToEachServer(1, (api) => api.as(token).exportFile({ agreementId, kind: 'pdf' })),
    );
    expect(new Set(files.map(({ bytes }) => Buffer.from(bytes).toString('base64'))).size).toBe(1);
    await servers[0].waitForJobs();
  });
});

describe('stopping and restarting', () => {
  afterEach(async () => {
    mailbox.responseDelayMs = 0;
    await deployment.killServers();
  });

  test('three servers that find the same expired agreement log and announce it once', async () => {
    const firstServer = await deployment.startServer();
    const [owner, ana] = [await signUp(firstServer, createPerson('Marta')), createPerson('Ana')];
    const { id } = await createFrozenDraft(owner, { participants: [ana] });
    const expiresAt = new Date(Date.now() + 3_000).toISOString();
    await owner.api.send({ agreementId: id, expiresAt });
    await firstServer.kill('SIGTERM');
    await waitUntil(() => new Date().toISOString() > expiresAt);
    const servers = await startThreeServers();
    await waitUntil(() => countMessages(ana, /has expired/) > 0);
    await Promise.all(servers.map((server) => server.kill('SIGTERM')));
    const expiryEvents = await deployment.queryRows(
      "select from events where agreement_id = $1 and type = 'agreement_expired'",
      [id],
    );
    expect([expiryEvents.length, countMessages(ana, /has expired/)]).toEqual([1, 1]);
  });

  test('SIGTERM lets a running request finish', async () => {
    const server = await deployment.startServer();
    const sam = createPerson('Sam');
    mailbox.responseDelayMs = 500;
    const outcome = getOutcome(server.api.requestSignInCode({ email: sam.contact }));
    await waitUntil(() => countMessages(sam, /code/) > 0);
    expect([await server.kill('SIGTERM'), await outcome]).toEqual([0, 'ok']);
  });

  test('SIGTERM lets running jobs finish', async () => {
    const server = await deployment.startServer();
    const ana = createPerson('Ana');
    await setUpAgreement(server, [ana]);
    mailbox.responseDelayMs = 500;
    await signAsGuest(server, ana);
    await waitUntil(
      async () =>
        (await deployment.queryRows('select from graphile_worker.jobs where locked_at is null')).length === 0,
    );
    expect(await server.kill('SIGTERM')).toBe(0);
    expect(await deployment.queryRows('select from graphile_worker.jobs')).toEqual([]);
    expect(countMessages(ana, /Everyone has signed/)).toBe(1);
  });
});
