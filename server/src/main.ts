import { join } from 'node:path';
import { pino } from 'pino';
import { createSmsSender } from './messages/sms';
import { createThreadedMailer } from './messages/threaded-mailer';
import { createPdfRenderer } from './pdf/renderer';
import { createServer } from './server';
import { readSettings, StartError } from './settings';

/** This file runs as server/dist/main.js. */
const resolveBuildPath = (path: string): string => join(import.meta.dirname, path);

async function main(): Promise<void> {
  const settings = readSettings();
  const logger = pino({ level: settings.logLevel });
  const server = createServer({
    settings,
    logger,
    now: () => new Date().toISOString(),
    mail: createThreadedMailer(resolveBuildPath('mail-worker.js'), settings),
    sms: settings.smsUrl ? createSmsSender(settings.smsUrl) : null,
    pdf: createPdfRenderer({
      worker: { path: resolveBuildPath('pdf-worker.js'), execArgv: [] },
      ...settings.seal,
    }),
    appOrigins: [],
    paths: {
      migrations: resolveBuildPath('../migrations'),
      web: resolveBuildPath('../../web/dist'),
      app: resolveBuildPath('../../app/dist'),
    },
  });
  const signal = new Promise((stop) => process.on('SIGTERM', stop).on('SIGINT', stop));
  logger.info(
    { host: settings.host, port: await server.start(), publicUrl: settings.publicUrl },
    'listening',
  );
  logger.info({ signal: await signal }, 'stopping');
  await server.stop();
}

await main().catch((error: unknown) => {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
});
