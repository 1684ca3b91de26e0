import { randomInt, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createHttpClient } from '@handfast/core/api/http-client';
import { startInbox } from '@handfast/dev/inbox/start';
import { findFreePort } from '@handfast/dev/stack/ports';
import { dropDatabase, ensureDatabase } from '@handfast/dev/stack/postgres';
import { ensureSealKey } from '@handfast/dev/stack/seal-key';
import { ROOT_DIRECTORY, startStack, type StackOptions } from '@handfast/dev/stack/start';
import { buildServer } from '@handfast/server/build';

/** Returns a value for X-Forwarded-For from the range reserved for benchmarks. */
export function generateClientAddress(): string {
  return `198.18.${randomInt(256)}.${randomInt(256)}`;
}

/** Adds a random X-Forwarded-For header, so that per-address rate limits treat each request as another client. */
export function fetchWithRandomAddress(url: string | URL | Request, init?: RequestInit): Promise<Response> {
  return fetch(url, { ...init, headers: { 'x-forwarded-for': generateClientAddress(), ...init?.headers } });
}

/** Creates a database, a seal key, an inbox, a server build and a temporary directory for one test file. */
export async function createTestResources() {
  const databaseName = `handfast_test_${randomUUID().slice(0, 8)}`;
  const tempDirectory = await mkdtemp(join(tmpdir(), 'handfast-'));
  const buildDirectory = await mkdtemp(join(ROOT_DIRECTORY, 'server/dist-'));
  const [inbox] = await Promise.all([startInbox(), buildServer(buildDirectory)]);
  return {
    buildDirectory,
    tempDirectory,
    inbox,
    databaseUrl: await ensureDatabase(databaseName),
    sealFiles: await ensureSealKey(tempDirectory),
    async dispose() {
      await inbox.stop();
      await dropDatabase(databaseName);
      await rm(tempDirectory, { recursive: true });
      await rm(buildDirectory, { recursive: true });
    },
  };
}

/** Starts the real server in this process, on a free port, with PostgreSQL, SMTP and all rate limits enabled. */
export async function startTestServer(options: Partial<StackOptions> = {}) {
  const resources = await createTestResources();
  const logLines: string[] = [];
  const stack = await startStack({
    ...resources,
    port: await findFreePort(),
    webDirectory: resources.tempDirectory,
    pdfWorker: { path: join(resources.buildDirectory, 'pdf-worker.js'), execArgv: [] },
    logDestination: { write: (line) => void logLines.push(line) },
    ...options,
    env: { TRUST_PROXY: '1', ...options.env },
  });
  const { pool } = stack.server.context;
  return {
    ...resources,
    ...stack,
    logLines,
    api: createHttpClient(stack.url, fetchWithRandomAddress),
    queryRows: async (sql: string, values?: unknown[]) => (await pool.query(sql, values)).rows,
    /** Runs failed jobs now instead of after their backoff delay. */
    async retryJobs() {
      await stack.waitForJobs();
      await pool.query(`
        select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at := now());
        notify "jobs:insert", '{"count":8}'`);
      await stack.waitForJobs();
    },
    async stop() {
      await stack.server.stop();
      await resources.dispose();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
