import { createHttpClient } from '@handfast/core/api/http-client';
import { extractCode, extractLink } from '@handfast/dev/inbox/mailbox';
import { startAppCeremony, startGuestCeremony } from '@handfast/dev/scenarios/signing';
import { createPerson, signUp } from '@handfast/dev/scenarios/users';
import { unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { findTablesContaining } from '../support/database-search';
import { createPhonePerson, setUpAgreement, startServerForFile } from '../support/fixtures';
import { getOutcome } from '../support/outcomes';

const TITLE = 'Confidential title';
const BODY = 'Confidential body';
const NETWORK_ADDRESS = '192.0.2.77';

const server = await startServerForFile();

/** Runs one agreement to completion, including failed deliveries and a failed query, and records all output. */
async function recordAgreementLifecycle() {
  const responseBodies: string[] = [];
  const api = createHttpClient(server.url, async (url, init) => {
    const response = await fetch(url, {
      ...init,
      headers: { ...init?.headers, 'x-forwarded-for': NETWORK_ADDRESS },
    });
    // The two routes that end in /verify return the caller's own token.
    if (!String(url).endsWith('/verify')) responseBodies.push(await response.clone().text());
    return response;
  });
  const backend = { ...server, api };
  const [user, guest] = [
    await signUp(backend, createPerson('Jonas Lindqvist')),
    createPhonePerson('Priya Raman'),
  ];
  const viewer = { name: 'Theo Bernard', contact: 'theo@example.invalid', role: 'viewer' } as const;
  const { owner, agreementId, getVerification } = await setUpAgreement(backend, [user, guest, viewer], {
    title: TITLE,
    body: BODY,
  });

  const userCeremony = await startAppCeremony(backend, user, agreementId);
  const guestCeremony = await startGuestCeremony(backend, guest);
  await userCeremony.api.reportDeviceAuth();
  server.mailbox.isUnavailable = true;
  await server.queryRows('alter table signatures add constraint force_failure check (false)');
  const failedQueryOutcome = await getOutcome(userCeremony.api.sign(userCeremony.signRequest));
  await server.queryRows('alter table signatures drop constraint force_failure');
  for (const ceremony of [userCeremony, guestCeremony]) await ceremony.api.sign(ceremony.signRequest);
  await server.waitForJobs();
  const queueRows = await server.queryRows('select * from graphile_worker._private_jobs');
  server.mailbox.isUnavailable = false;
  await server.retryJobs();

  for (const reader of [owner, user, guestCeremony]) {
    for (const operation of ['getAgreement', 'getHistory', 'listSignatures', 'listVersions'])
      await reader.api[operation]({ agreementId });
  }
  await getVerification();
  const { bytes } = await owner.api.exportFile({ agreementId, kind: 'evidence' });

  const { messages } = server.mailbox;
  const { secret, seal } = server.server.context.settings;
  return {
    failedQueryOutcome,
    queueRows,
    outputs: {
      responses: responseBodies.join('\n'),
      'log lines': server.logLines.join(''),
      'queue rows': JSON.stringify(queueRows),
      'exported files': Buffer.concat(Object.values(unzipSync(bytes))).toString('latin1'),
    },
    secrets: [
      ...[owner, user, userCeremony, guestCeremony].map(({ token }) => token),
      ...messages.flatMap((message) => extractLink(message)?.split('#')[1] ?? []),
      secret,
      seal.keyPem.split('\n')[2],
      NETWORK_ADDRESS,
    ],
    codes: messages.flatMap((message) => extractCode(message) ?? []),
    personalData: [
      TITLE,
      BODY,
      ...[owner, user, guest, viewer].flatMap(({ name, contact }) => [name, contact]),
    ],
  };
}

const recording = await recordAgreementLifecycle();

test('the recording includes a failed query and failed jobs', () => {
  expect(recording.failedQueryOutcome).toBe('server_error');
  expect(recording.queueRows).toContainEqual(expect.objectContaining({ last_error: expect.any(String) }));
});

describe.each(Object.entries(recording.outputs))('%s', (_name, output) => {
  test('contain no token, key or network address', () => {
    expect(recording.secrets.filter((secret) => output.includes(secret))).toEqual([]);
  });

  test('contain no one-time code', () => {
    expect(recording.codes.filter((code) => new RegExp(`["' ]${code}["' ]`).test(output))).toEqual([]);
  });
});

test.each(['log lines', 'queue rows'])('%s contain no agreement text, name or contact', (outputName) => {
  expect(recording.personalData.filter((value) => recording.outputs[outputName].includes(value))).toEqual([]);
});

test('the database contains no token, key or network address', async () => {
  for (const secret of recording.secrets) expect(await findTablesContaining(server, secret)).toEqual([]);
});

test('events contain no personal data', async () => {
  const events = JSON.stringify(await server.queryRows('select * from events'));
  expect(recording.personalData.filter((value) => events.includes(value))).toEqual([]);
});
