import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createHttpClient } from '@handfast/core/api/http-client';
import { findFreePort } from '@handfast/dev/stack/ports';
import { dropDatabase, getDevDatabaseName } from '@handfast/dev/stack/postgres';
import { ensureSealKey } from '@handfast/dev/stack/seal-key';
import { ROOT_DIRECTORY } from '@handfast/dev/stack/start';
import { isUrlReady, waitUntil } from '@handfast/dev/stack/wait';
import { afterAll, expect, onTestFinished, test } from 'vitest';

const dataDirectory = await mkdtemp(join(tmpdir(), 'handfast-dev-'));
const ports = {
  PORT: await findFreePort(),
  APP_PORT: await findFreePort(),
  INBOX_PORT: await findFreePort(),
};
const api = createHttpClient(`http://localhost:${ports.PORT}`);

afterAll(async () => {
  await dropDatabase(getDevDatabaseName(await ensureSealKey(dataDirectory)));
  await rm(dataDirectory, { recursive: true });
});

function spawnLauncher(env = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...ports, DEV_DATA: dataDirectory, ...env },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (output.stdout += chunk));
  child.stderr.on('data', (chunk) => (output.stderr += chunk));
  const exitCode = once(child, 'close').then(([code]) => code);
  async function sendInterrupt() {
    child.kill('SIGINT');
    await exitCode;
  }
  onTestFinished(sendInterrupt);
  return { child, output, exitCode, sendInterrupt };
}

async function startLauncher() {
  const launcher = spawnLauncher();
  await waitUntil(
    () => launcher.output.stdout.includes('App on a phone') || launcher.child.exitCode !== null,
  );
  expect(launcher.child.exitCode, launcher.output.stderr).toBeNull();
  return launcher;
}

function checkEachPort() {
  return Promise.all(Object.values(ports).map((port) => isUrlReady(`http://localhost:${port}`)));
}

test('SIGINT stops the server, the app and the inbox', async () => {
  const launcher = await startLauncher();
  expect(await checkEachPort()).toEqual([true, true, true]);
  await launcher.sendInterrupt();
  expect(await checkEachPort()).toEqual([false, false, false]);
});

test('a test login and its sample agreements persist across runs', async () => {
  const firstRun = await startLauncher();
  const response = await fetch(`http://localhost:${ports.INBOX_PORT}/logins`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'marta@example.org' }),
  });
  const { token } = await response.json();
  await firstRun.sendInterrupt();
  await startLauncher();
  const { items } = await api.as(token).listAgreements();
  expect(new Set(items.map(({ status }) => status))).toEqual(
    new Set(['draft', 'pending', 'completed', 'cancelled', 'expired']),
  );
});

test('a port in use gives one line that names the setting', async () => {
  const occupant = createServer().listen(ports.APP_PORT, '127.0.0.1');
  onTestFinished(() => void occupant.close());
  const { exitCode, output } = spawnLauncher();
  expect(await exitCode).toBe(1);
  expect(output.stderr).toMatch(/^Port \d+ is taken\..*APP_PORT.*\n$/);
});

test('an unreachable database gives one line that names the setting', async () => {
  const { exitCode, output } = spawnLauncher({
    DATABASE_URL: `postgres://127.0.0.1:${await findFreePort()}`,
  });
  expect(await exitCode).toBe(1);
  expect(output.stderr).toMatch(/^PostgreSQL at .*DATABASE_URL.*\n$/);
});
