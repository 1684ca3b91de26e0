import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { deserialize, serialize } from 'node:v8';
import { users } from '@handfast/server/db/schema';
import { StartError } from '@handfast/server/settings';
import { buildWeb } from '@handfast/web/build';
import type { Mailbox, ReceivedMessage } from './inbox/mailbox';
import { startInbox } from './inbox/start';
import { createLoginRouter } from './samples/logins';
import { seedSamples, SAMPLE_PERIOD_MS } from './samples/seed';
import { runExpo } from './stack/expo';
import { requireFreePort } from './stack/ports';
import { ensureDatabase, getDevDatabaseName } from './stack/postgres';
import { ensureSealKey } from './stack/seal-key';
import { startStack } from './stack/start';
import { isUrlReady, waitUntil } from './stack/wait';

const DATA_DIRECTORY = process.env.DEV_DATA ?? join(import.meta.dirname, '.data');

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((info) => info?.family === 'IPv4' && !info.internal);
  if (!lanInterface)
    throw new StartError(
      'This computer has no network address that a phone could reach. Join a network, or leave out --phone.',
    );
  return lanInterface.address;
}

/** Saves messages on exit and restores them, because link tokens are stored nowhere else. */
function persistMessages({ messages }: Mailbox, isNewDatabase: boolean): void {
  const file = join(DATA_DIRECTORY, 'inbox.bin');
  if (!isNewDatabase && existsSync(file))
    messages.unshift(...(deserialize(readFileSync(file)) as ReceivedMessage[]));
  process.on('exit', () => writeFileSync(file, serialize(messages)));
}

async function printUrlWhenReady(label: string, url: string): Promise<void> {
  await waitUntil(() => isUrlReady(url), 200);
  console.log(`  ${label.padEnd(24)}${url}`);
}

async function main(): Promise<void> {
  const { phone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;
  const [host, publicHost] = phone ? ['0.0.0.0', findLanAddress()] : ['127.0.0.1', 'localhost'];
  const [port, appPort, inboxPort] = [
    await requireFreePort('PORT', 3000),
    await requireFreePort('APP_PORT', 8081),
    await requireFreePort('INBOX_PORT', 8025),
  ];
  const sealFiles = await ensureSealKey(DATA_DIRECTORY);
  const databaseUrl = await ensureDatabase(getDevDatabaseName(sealFiles));

  const expo = runExpo(
    ['start', '--dev-client', '--port', String(appPort), phone ? '--lan' : '--localhost'],
    {
      EXPO_PUBLIC_API_URL: `http://${publicHost}:${port}`,
      EXPO_PUBLIC_INBOX_URL: `http://${publicHost}:${inboxPort}`,
    },
  );
  process.on('exit', () => expo.kill());
  const expoExit = once(expo, 'exit');
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());

  const webDirectory = join(DATA_DIRECTORY, 'web');
  await buildWeb(webDirectory);
  const inbox = await startInbox(inboxPort, host);
  const appUrl = `http://localhost:${appPort}`;
  const stack = await startStack({
    ...{ port, databaseUrl, inbox, sealFiles, webDirectory },
    appOrigins: [appUrl, `http://${publicHost}:${appPort}`],
    env: { HOST: host, LOG_LEVEL: 'warn' },
  });
  const isNewDatabase = (await stack.server.context.db.$count(users)) === 0;
  persistMessages(inbox.mailbox, isNewDatabase);
  if (isNewDatabase) {
    await stack.advanceClock(-SAMPLE_PERIOD_MS);
    await seedSamples(stack);
  }
  inbox.app.use('/logins', createLoginRouter(stack.server.context));

  console.log('\nHandfast is running. Ctrl-C stops it.\n');
  await printUrlWhenReady('Server and guest pages', stack.url);
  await printUrlWhenReady('Inbox (e-mail and SMS)', inbox.url);
  await Promise.race([printUrlWhenReady('App in a browser', appUrl), expoExit]);
  console.log(
    `  ${'App on a phone'.padEnd(24)}${phone ? `http://${publicHost}:${appPort}, in a development build` : 'npm run dev -- --phone'}\n`,
  );
  console.log('The app is bundled when you first open it, which can take a minute.');
  expo.stdout?.pipe(process.stdout);

  const [exitCode] = (await expoExit) as [number | null];
  await stack.server.stop();
  process.exit(exitCode ?? 0);
}

await main().catch((error: unknown) => {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
});
