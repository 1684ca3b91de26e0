import { waitUntil } from '@handfast/dev/stack/wait';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createDeployment } from '../support/server-process';
import { injectFaults } from './fault-injection';
import { runSigningLoad } from './signing-load';

// `npm run test:faults` runs the long form: 1,000 signatures, with the queue's real backoff and lock timeout.
const IS_LONG_RUN = import.meta.env.MODE === 'long';
const MIN_SIGNATURE_COUNT = IS_LONG_RUN ? 1_000 : 40;

const deployment = await createDeployment();
const { mailbox } = deployment.inbox;
afterAll(() => deployment.dispose());

async function drainQueue() {
  await waitUntil(async () => {
    if (!IS_LONG_RUN) {
      await deployment.queryRows(`
        select graphile_worker.force_unlock_workers(array(
          select locked_by from graphile_worker.jobs where locked_at < now() - interval '5 seconds'))`);
      await deployment.queryRows(
        'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at := now())',
      );
    }
    return (await deployment.queryRows('select from graphile_worker.jobs limit 1')).length === 0;
  }, 500);
}

function hasMessage(contact: string, subjectText: string) {
  return mailbox.getMessagesTo(contact).some(({ subject }) => subject.includes(subjectText));
}

describe(`after ${MIN_SIGNATURE_COUNT} or more signatures on two servers with injected faults`, () => {
  let servers;
  let agreements;
  let unexpectedExits;

  beforeAll(
    async () => {
      servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
      const faults = injectFaults(deployment, servers);
      agreements = await runSigningLoad(
        servers,
        (signatureCount) => signatureCount >= MIN_SIGNATURE_COUNT && faults.hasInjectedEachType(),
      );
      const report = await faults.stop();
      unexpectedExits = report.unexpectedExits;
      await drainQueue();
      if (IS_LONG_RUN)
        console.log({
          signatureCount: agreements.length * 2,
          messageCount: mailbox.messages.length,
          faultCounts: report.faultCounts,
        });
    },
    IS_LONG_RUN ? 1_800_000 : 240_000,
  );

  test('no server exited by itself', () => {
    expect(unexpectedExits).toEqual([]);
  });

  test('the stored signatures are exactly the acknowledged ones', async () => {
    const storedIds = (await deployment.queryRows('select id from signatures')).map(({ id }) => id);
    const acknowledgedIds = agreements.flatMap(({ receipts }) =>
      receipts.map(({ signatureId }) => signatureId),
    );
    expect(storedIds.sort()).toEqual(acknowledgedIds.sort());
  });

  test('every agreement is completed and verifies', async () => {
    for (const { receipts } of agreements) {
      expect(await servers[0].api.verify({ code: receipts[0].verificationCode })).toMatchObject({
        status: 'completed',
        result: 'match',
      });
    }
  });

  test('every agreement has its sealed files', async () => {
    expect(await deployment.queryRows('select from sealed_files')).toHaveLength(agreements.length);
  });

  test('every receipt and completion message arrived or its failure is in the timeline', async () => {
    for (const { owner, agreementId } of agreements) {
      const { items: events } = await owner.api.getHistory({ agreementId });
      for (const { id, contact, signedAt } of (await owner.api.getAgreement({ agreementId })).participants) {
        const hasBothMessages = hasMessage(contact, 'Receipt') && hasMessage(contact, 'Everyone has signed');
        const hasFailure = events.some(
          ({ type, payload, at }) =>
            type === 'delivery_failed' && payload.participantId === id && at >= signedAt,
        );
        expect(hasBothMessages || hasFailure, contact).toBe(true);
      }
    }
  });
});
