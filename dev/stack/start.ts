import { join } from 'node:path';
import { createHttpClient } from '@handfast/core/api/http-client';
import { sweep } from '@handfast/server/jobs/sweep';
import { createSmsSender } from '@handfast/server/messages/sms';
import { createMailer } from '@handfast/server/messages/smtp';
import type { WorkerOptions } from '@handfast/server/pdf/worker-queue';
import { createPdfRenderer } from '@handfast/server/pdf/renderer';
import { createServer, type Server } from '@handfast/server/server';
import { readSettings } from '@handfast/server/settings';
import type { Pool } from 'pg';
import { pino, type DestinationStream } from 'pino';
import type { Inbox } from '../inbox/start';
import type { Backend } from '../scenarios/backend';
import type { SealFiles } from './seal-key';
import { waitUntil } from './wait';

export const ROOT_DIRECTORY = join(import.meta.dirname, '../..');

const SOURCE_PDF_WORKER = {
  path: join(ROOT_DIRECTORY, 'server/src/pdf/worker.ts'),
  execArgv: ['--import', 'tsx'],
};

export interface StackOptions {
  port: number;
  databaseUrl: string;
  inbox: Inbox;
  sealFiles: SealFiles;
  /** The output directory of `buildWeb`. */
  webDirectory: string;
  appOrigins?: string[];
  /** Overrides for the development settings. */
  env?: Record<string, string>;
  logDestination?: DestinationStream;
  /** Defaults to the worker's TypeScript source, which starts more slowly than a build. */
  pdfWorker?: WorkerOptions;
}

interface Stack extends Backend {
  url: string;
  server: Server;
}

export function buildDevEnvironment({
  port,
  databaseUrl,
  inbox,
  sealFiles,
  env,
}: Omit<StackOptions, 'webDirectory'>): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: `http://localhost:${port}`,
    PORT: String(port),
    SMTP_URL: inbox.smtpUrl,
    SMS_URL: inbox.smsUrl,
    MAIL_FROM: 'Handfast <hello@handfast.test>',
    SECRET: 'for development only, and no secret at all',
    OPERATOR_NAME: 'Example Operator',
    ...sealFiles,
    ...env,
  };
}

/** Resolves when no job in the queue is running or due. */
export function waitForJobs(pool: Pool): Promise<void> {
  const activeJobQuery = `
    select from graphile_worker.jobs
    where locked_at is not null or (run_at <= now() and attempts < max_attempts) limit 1`;
  return waitUntil(async () => (await pool.query(activeJobQuery)).rowCount === 0);
}

/** The real server, with the inbox for its mail and SMS, and a clock that can be moved. */
export async function startStack(options: StackOptions): Promise<Stack> {
  const settings = readSettings(buildDevEnvironment(options));
  let clockOffset = 0;
  const server = createServer({
    settings,
    logger: pino({ level: settings.logLevel }, options.logDestination),
    now: () => new Date(Date.now() + clockOffset).toISOString(),
    mail: createMailer(settings),
    sms: settings.smsUrl ? createSmsSender(settings.smsUrl) : null,
    pdf: createPdfRenderer({
      worker: options.pdfWorker ?? SOURCE_PDF_WORKER,
      ...settings.seal,
    }),
    appOrigins: options.appOrigins ?? [],
    paths: {
      migrations: join(ROOT_DIRECTORY, 'server/migrations'),
      web: options.webDirectory,
      app: join(ROOT_DIRECTORY, 'app/dist'),
    },
  });
  await server.start();

  const { pool } = server.context;

  return {
    server,
    url: settings.publicUrl,
    api: createHttpClient(`http://127.0.0.1:${options.port}`),
    mailbox: options.inbox.mailbox,
    waitForJobs: () => waitForJobs(pool),
    async advanceClock(milliseconds) {
      await waitForJobs(pool);
      clockOffset += milliseconds;
      await sweep(server.context);
      await waitForJobs(pool);
    },
  };
}
