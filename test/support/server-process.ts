import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createHttpClient } from '@handfast/core/api/http-client';
import type { Backend } from '@handfast/dev/scenarios/backend';
import { findFreePort } from '@handfast/dev/stack/ports';
import { buildDevEnvironment, waitForJobs } from '@handfast/dev/stack/start';
import { isUrlReady, waitUntil } from '@handfast/dev/stack/wait';
import pg from 'pg';
import { createTestResources, fetchWithRandomAddress } from './server';

function spawnServerProcess(entryFile: string, env: Record<string, string>, nodeArguments: string[]) {
  const child = spawn(process.execPath, [...nodeArguments, entryFile], { env: { ...process.env, ...env } });
  const url = `http://127.0.0.1:${env.PORT}`;
  let errorOutput = '';
  child.stdout.resume();
  child.stderr.on('data', (chunk) => (errorOutput += chunk));
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  return {
    url,
    port: Number(env.PORT),
    pid: child.pid!,
    exitCode,
    api: createHttpClient(url, fetchWithRandomAddress),
    isRunning: () => child.exitCode === null && child.signalCode === null,
    getErrorOutput: () => errorOutput,
    /** Returns the process ids of the server's PDF workers. */
    getChildPids() {
      const rows = execFileSync('ps', ['-A', '-o', 'ppid=,pid=']).toString().trim().split('\n');
      const pidPairs = rows.map((row) => row.trim().split(/\s+/).map(Number));
      return pidPairs.filter(([parentPid]) => parentPid === child.pid).map(([, pid]) => pid!);
    },
    waitUntilHealthy: () =>
      waitUntil(() => {
        if (child.exitCode !== null)
          throw new Error(`The server exited with code ${child.exitCode}: ${errorOutput}`);
        return isUrlReady(`${url}/health`);
      }),
    /** Sends `signal` and resolves to the exit code. */
    kill(signal: NodeJS.Signals) {
      child.kill(signal);
      return exitCode;
    },
  };
}

export type ServerProcess = ReturnType<typeof spawnServerProcess>;

interface ServerOptions {
  port?: number;
  env?: Record<string, string>;
  nodeArguments?: string[];
}

/** Builds the production server and creates one database and one inbox for any number of its processes. */
export async function createDeployment() {
  const resources = await createTestResources();
  const pool = new pg.Pool({ connectionString: resources.databaseUrl, application_name: 'test' });
  const processes: ServerProcess[] = [];

  async function spawnServer({ port, env, nodeArguments = [] }: ServerOptions = {}) {
    const settings = buildDevEnvironment({
      ...resources,
      port: port ?? (await findFreePort()),
      env: { TRUST_PROXY: '1', ...env },
    });
    const serverProcess = spawnServerProcess(
      join(resources.buildDirectory, 'main.js'),
      settings,
      nodeArguments,
    );
    processes.push(serverProcess);
    return serverProcess;
  }

  async function killServers() {
    await Promise.all(processes.splice(0).map((serverProcess) => serverProcess.kill('SIGKILL')));
  }

  return {
    ...resources,
    pool,
    spawnServer,
    killServers,
    queryRows: async (sql: string, values?: unknown[]) => (await pool.query(sql, values)).rows,
    async startServer(options?: ServerOptions): Promise<ServerProcess & Backend> {
      const serverProcess = await spawnServer(options);
      await serverProcess.waitUntilHealthy();
      return {
        ...serverProcess,
        mailbox: resources.inbox.mailbox,
        waitForJobs: () => waitForJobs(pool),
        advanceClock: () => Promise.reject(new Error('The production build uses the system clock.')),
      };
    },
    async dispose() {
      await killServers();
      // Dropping the database terminates connections that are still closing.
      await pool.on('error', () => undefined).end();
      await resources.dispose();
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
