import { serializeVersion } from '@handfast/core/evidence/hashes';
import { addParticipant, sendNextVersion } from '@handfast/dev/scenarios/agreements';
import { signAsGuest } from '@handfast/dev/scenarios/signing';
import { createPerson } from '@handfast/dev/scenarios/users';
import { describe, expect, test } from 'vitest';
import { startServerForFile } from '../support/fixtures';
import { getOutcome } from '../support/outcomes';
import { rehashEvents, sha256 } from './packages';
import { setUpTamperFixture } from './tamper-fixture';

const server = await startServerForFile();
const { owner, lastSigner, lastSignerId, agreementId, getVerifyResult } = await setUpTamperFixture(server);
const lastSignerKey = { agreementId, participantId: lastSignerId };

const runSql = (statement: string) => () => server.queryRows(statement);
const updateLastSigner = (assignments: string) =>
  runSql(`update participants set ${assignments} where id = '${lastSignerId}'`);
const updateFirstRosterEntry = (fields: object) =>
  runSql(`update versions set roster = jsonb_set(roster, '{0}', roster -> 0 || '${JSON.stringify(fields)}')`);

/** Changes the text and recomputes every hash that depends on it, as someone without the seal key can. */
async function rewriteChain() {
  const version = {
    ...(await owner.api.getVersion({ agreementId, number: 1 })),
    body: 'The ladder is a gift.',
  };
  const versionHash = sha256(serializeVersion(version));
  const { items } = await owner.api.getHistory({ agreementId });
  const events = JSON.parse(JSON.stringify(items).replaceAll(version.sha256, versionHash));
  const head = rehashEvents(events);
  for (const { seq, payload, prevEventHash, eventHash } of events) {
    await server.queryRows(
      'update events set payload = $2, prev_event_hash = $3, event_hash = $4 where seq = $1',
      [seq, payload, prevEventHash, eventHash],
    );
  }
  await server.queryRows('update versions set body = $1, sha256 = $2', [version.body, versionHash]);
  await server.queryRows('update signatures set version_sha256 = $1', [versionHash]);
  await server.queryRows('update agreements set head_hash = $1', [head.hash]);
}

const VERSION_TAMPERINGS = {
  'changing a word': runSql("update versions set body = replace(body, 'Friday', 'Monday')"),
  'changing the version title': runSql("update versions set title = 'Gift of a ladder'"),
};

const RECORD_TAMPERINGS = {
  'changing the agreement title': runSql("update agreements set title = 'Gift of a ladder'"),
  'changing a roster name': updateFirstRosterEntry({ name: 'Eve Mallory' }),
  'changing a roster role': updateFirstRosterEntry({ role: 'witness' }),
  'blanking a roster name': updateFirstRosterEntry({ name: null, nameSalt: null }),
  'changing a participant name': updateLastSigner("name = 'Eve Mallory'"),
  'changing a participant role': updateLastSigner("role = 'witness'"),
  'blanking a participant name': updateLastSigner('name = null, name_salt = null'),
  'changing an invitation state': updateLastSigner("invite_state = 'declined'"),
  'changing a declared name': runSql("update signatures set declared_name = 'Eve Mallory'"),
  'changing a signing time': runSql("update signatures set signed_at = signed_at - interval '1 day'"),
  'changing an event time': runSql("update events set at = at - interval '1 day' where seq = 3"),
  'changing the deadline': runSql("update agreements set expires_at = expires_at + interval '1 day'"),
  'removing a factor': runSql("update signatures set factors = factors - 'passkey'"),
  'changing an image': runSql("update signatures set drawn_image_png = drawn_image_png || '\\x00'::bytea"),
  'voiding a signature': runSql('update signatures set voided_at = now()'),
  'swapping two assertions': runSql(
    'update signatures s set assertion = (select assertion from signatures where id <> s.id)',
  ),
  'setting the status to completed': runSql("update agreements set status = 'completed'"),
  'setting the status to draft': runSql("update agreements set status = 'draft'"),
  'dropping an event': runSql('delete from events where seq = 4'),
  'reordering two events': runSql(
    'update events set seq = -seq where seq in (3, 4); update events set seq = 7 + seq where seq < 0',
  ),
  'truncating the events': runSql('delete from events where seq = (select head_seq from agreements)'),
  'truncating the events and moving the head': runSql(`
    delete from signatures where head_seq = (select head_seq from agreements);
    delete from events where seq = (select head_seq from agreements);
    update agreements set (head_seq, head_hash) = (select seq, event_hash from events order by seq desc limit 1)`),
  'rewriting the chain without the key': rewriteChain,
};

const ACTIONS = {
  'adding a viewer': () =>
    addParticipant(owner, agreementId, { ...createPerson('Tom Weller'), role: 'viewer' }),
  'a resend': () => owner.api.resend(lastSignerKey),
  'a contact correction': () =>
    owner.api.updateParticipant({ ...lastSignerKey, contact: 'jonas@example.net' }),
  'a new version': () => sendNextVersion(server, owner, agreementId, 'The ladder comes back by Sunday.'),
  'a cancellation': () => owner.api.cancel({ agreementId }),
  'the last signature': () => signAsGuest(server, lastSigner),
};

test.each(Object.entries(ACTIONS))('An untampered record matches after %s', async (_name, runAction) => {
  await runAction();
  expect(await getVerifyResult()).toBe('match');
});

describe.each([
  ...Object.entries(VERSION_TAMPERINGS).map((entry) => [...entry, 'mismatch'] as const),
  ...Object.entries(RECORD_TAMPERINGS).map((entry) => [...entry, 'integrity_error'] as const),
])('After %s in the database', (_name, tamper, expectedResult) => {
  test(`Verify returns ${expectedResult}`, async () => {
    await tamper();
    expect(await getVerifyResult()).toBe(expectedResult);
  });

  test('an export is refused', async () => {
    await tamper();
    expect(await getOutcome(owner.api.exportFile({ agreementId, kind: 'evidence' }))).toBe('integrity_error');
  });

  test.each(Object.entries(ACTIONS))('%s does not restore a match', async (_actionName, runAction) => {
    await tamper();
    await getOutcome(runAction());
    expect(await getVerifyResult()).toBe(expectedResult);
  });
});

describe('A signature made while a row was altered fails Verify after the row is restored', () => {
  test('on a cancelled agreement', async () => {
    await owner.api.cancel({ agreementId });
    await server.queryRows("update agreements set status = 'pending', closed_at = null");
    await signAsGuest(server, lastSigner);
    expect(await getVerifyResult()).toBe('integrity_error');
  });

  test('during a revision', async () => {
    await owner.api.revise({ agreementId });
    await server.queryRows("update agreements set status = 'pending'");
    await signAsGuest(server, lastSigner);
    expect(await getVerifyResult()).toBe('integrity_error');
  });

  test('by a revoked participant', async () => {
    await owner.api.revoke(lastSignerKey);
    await updateLastSigner("invite_state = 'sent', link_epoch = link_epoch - 1, access_epoch = 0")();
    await signAsGuest(server, lastSigner);
    expect(await getVerifyResult()).toBe('integrity_error');
  });

  test('from a substituted contact', async () => {
    const impostor = createPerson('Eve Mallory');
    const [invitation] = server.mailbox.getMessagesTo(lastSigner.contact);
    server.mailbox.messages.push({ ...invitation, to: impostor.contact });
    await updateLastSigner(`contact = '${impostor.contact}'`)();
    await signAsGuest(server, impostor);
    await updateLastSigner(`contact = '${lastSigner.contact}'`)();
    expect(await getVerifyResult()).toBe('integrity_error');
  });

  test('after the deadline', async () => {
    const expiresAt = new Date(Date.parse(server.server.context.now()) + 60_000).toISOString();
    await owner.api.revise({ agreementId });
    await owner.api.resume({ agreementId, expiresAt });
    await server.queryRows("update agreements set expires_at = expires_at + interval '1 day'");
    await server.advanceClock(61_000);
    await signAsGuest(server, lastSigner);
    await server.queryRows('update agreements set expires_at = $1', [expiresAt]);
    expect(await getVerifyResult()).toBe('integrity_error');
  });
});
