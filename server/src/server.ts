import { once } from 'node:events';
import { createServer as createHttpServer, type Server as HttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gt } from 'drizzle-orm';
import type { Context, Services } from './context';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { agreements } from './db/schema';
import { createSeal } from './evidence/seal';
import { createApp } from './http/app';
import { startBackgroundWork, type BackgroundWork } from './jobs/background';
import { redactError } from './redact-error';
import { StartError } from './settings';

export interface Server {
  context: Context;
  /** Migrates the database, starts the queue and listens. Gives the port. */
  start(): Promise<number>;
  /** Finishes the requests and jobs under way, then lets go of everything. */
  stop(): Promise<void>;
}

async function requireDatabase({ pool }: Context): Promise<void> {
  await pool.query('select 1').catch((error: NodeJS.ErrnoException) => {
    throw new StartError(
      `DATABASE_URL does not lead to a database that answers (${error.message || error.code}).`,
    );
  });
}

/** Steps along the index from one fingerprint to the next, so the number of agreements does not matter. */
async function requireKnownSeals(context: Context, after = ''): Promise<void> {
  const { sealFingerprint: fingerprint } = agreements;
  const [next] = await context.db
    .select({ fingerprint })
    .from(agreements)
    .where(gt(fingerprint, after))
    .orderBy(fingerprint)
    .limit(1);
  if (!next) return;
  if (!context.seal.trustedCertificates.has(next.fingerprint)) {
    throw new StartError(
      `SEAL_OLD_CERTS_FILE lacks the certificate ${next.fingerprint}, which sealed stored agreements.`,
    );
  }
  await requireKnownSeals(context, next.fingerprint);
}

async function listen(http: HttpServer, { host, port }: Services['settings']): Promise<number> {
  await once(http.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new StartError(
      `Cannot listen on ${host}:${port} (${error.code}). Free that port, or set another PORT or HOST.`,
    );
  });
  return (http.address() as AddressInfo).port;
}

async function drain(http: HttpServer): Promise<void> {
  // A kept-alive connection is closed as soon as its last answer is out.
  const closer = setInterval(() => http.closeIdleConnections(), 20);
  http.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  await new Promise((closed) => http.close(closed));
  clearInterval(closer);
}

export function createServer(services: Services): Server {
  const { settings, logger } = services;
  const database = openDatabase(settings.databaseUrl, (error) =>
    logger.warn({ fault: redactError(error) }, 'database connection lost'),
  );
  const context: Context = { ...services, ...database, seal: createSeal(settings.seal) };
  // Idle connections outlast a proxy's usual minute, so that it never reuses one that we are closing.
  const http = createHttpServer({ keepAliveTimeout: 65_000, requestTimeout: 60_000 }, createApp(context));
  let background: BackgroundWork | undefined;

  return {
    context,
    async start() {
      await requireDatabase(context);
      await migrateDatabase(context);
      await requireKnownSeals(context);
      background = startBackgroundWork(context);
      return listen(http, settings);
    },
    async stop() {
      await drain(http);
      await background?.stop();
      await services.pdf.stop();
      services.mail.close();
      await database.pool.end();
    },
  };
}
