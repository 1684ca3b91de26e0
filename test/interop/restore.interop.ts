import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { signAsGuest } from '@handfast/dev/scenarios/signing';
import { createPerson } from '@handfast/dev/scenarios/users';
import { afterAll, describe, expect, test } from 'vitest';
import { setUpAgreement } from '../support/fixtures';
import { createDeployment } from '../support/server-process';

const runProgram = promisify(execFile);
const [source, target] = [await createDeployment(), await createDeployment()];
afterAll(() => Promise.all([source.dispose(), target.dispose()]));

describe('after pg_dump and pg_restore into another database', async () => {
  const sourceServer = await source.startServer();
  const [ana, ben] = [createPerson('Ana'), createPerson('Ben')];
  const completed = await setUpAgreement(sourceServer, [ana]);
  await setUpAgreement(sourceServer, [ben]);
  const { verificationCode } = await signAsGuest(sourceServer, ana);
  const exportRequest = { agreementId: completed.agreementId, kind: 'evidence' } as const;
  const originalPackage = await completed.owner.api.exportFile(exportRequest);
  await sourceServer.waitForJobs();

  const dumpFile = join(source.tempDirectory, 'handfast.dump');
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpFile}`, source.databaseUrl]);
  await runProgram('pg_restore', ['--no-owner', `--dbname=${target.databaseUrl}`, dumpFile]);
  const restoredServer = await target.startServer({ env: { ...source.sealFiles } });
  restoredServer.mailbox.messages.push(...sourceServer.mailbox.messages);

  test('a completed agreement verifies', async () => {
    expect(await restoredServer.api.verify({ code: verificationCode })).toMatchObject({
      status: 'completed',
      result: 'match',
    });
  });

  test('its evidence package has the same bytes', async () => {
    const restoredPackage = await restoredServer.api.as(completed.owner.token).exportFile(exportRequest);
    expect(Buffer.compare(restoredPackage.bytes, originalPackage.bytes)).toBe(0);
  });

  test('a link sent before the backup can complete its agreement', async () => {
    expect((await signAsGuest(restoredServer, ben)).status).toBe('completed');
  });
});
