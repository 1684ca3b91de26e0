import { createSentAgreement, findParticipant } from '@handfast/dev/scenarios/agreements';
import { createPerson } from '@handfast/dev/scenarios/users';
import { beforeEach } from 'vitest';
import type { TestServer } from '../support/server';
import { signUpWithPasskey, signWithPasskey } from './scenarios';

/** In foreign key order. */
const TABLES = ['agreements', 'versions', 'participants', 'invite_tokens', 'signatures', 'events', 'quotas'];

/** Copies the agreement tables and the mailbox, and restores both before each test. */
async function restoreBeforeEachTest(server: TestServer) {
  await server.waitForJobs();
  const messageCount = server.mailbox.messages.length;
  for (const table of TABLES) await server.queryRows(`create table snapshot_${table} as table ${table}`);
  beforeEach(async () => {
    await server.waitForJobs();
    const inserts = TABLES.map((table) => `insert into ${table} table snapshot_${table};`);
    await server.queryRows(`delete from agreements; delete from quotas; ${inserts.join('')}`);
    server.mailbox.messages.splice(messageCount);
  });
}

/** Creates a pending agreement. The owner and `cosigner` have signed with passkeys; `lastSigner` has not signed. */
export async function setUpTamperFixture(server: TestServer) {
  const owner = await signUpWithPasskey(server, 'Marta Okafor');
  const cosigner = await signUpWithPasskey(server, 'Priya Raman');
  const lastSigner = createPerson('Jonas Lindqvist');
  const agreement = await createSentAgreement(server, owner, { participants: [owner, cosigner, lastSigner] });
  await signWithPasskey(server, owner, agreement.id);
  await signWithPasskey(server, cosigner, agreement.id);
  await restoreBeforeEachTest(server);
  return {
    owner,
    lastSigner,
    agreementId: agreement.id,
    lastSignerId: findParticipant(agreement, lastSigner).id,
    getVerifyResult: async () => (await server.api.verify({ code: agreement.verificationCode! })).result,
  };
}
