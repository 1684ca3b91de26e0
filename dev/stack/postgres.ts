import { readFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { sha256 } from '@handfast/server/secrets';
import { StartError } from '@handfast/server/settings';
import pg from 'pg';
import type { SealFiles } from './seal-key';

/** Returns DATABASE_URL with defaults for the host, the user and the maintenance database. */
function getAdminUrl(): URL {
  const databaseUrl = process.env.DATABASE_URL?.trim() || 'postgres://localhost';
  if (!/^postgres(ql)?:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new StartError(
      'DATABASE_URL must be an address such as postgres://user:password@localhost/postgres.',
    );
  }
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user'))
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  if (url.pathname.length <= 1) url.pathname = '/postgres';
  return url;
}

async function withAdminClient<T>(work: (client: pg.Client) => Promise<T>): Promise<T> {
  const url = getAdminUrl();
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: 5_000 });
  try {
    await client.connect();
    return await work(client);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartError(
      `PostgreSQL at ${url.host || 'its local socket'} cannot be used (${message || code}). Start it, or set DATABASE_URL to a server and a user that may create databases.`,
    );
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  await withAdminClient(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (!rowCount)
      await client.query(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
  });
  return Object.assign(getAdminUrl(), { pathname: `/${name}` }).href;
}

export async function dropDatabase(name: string): Promise<void> {
  await withAdminClient((client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
}

/** Derived from the certificate, because the server refuses a database sealed with another checkout's key. */
export function getDevDatabaseName({ SEAL_CERT_FILE }: SealFiles): string {
  return `handfast_dev_${sha256(readFileSync(SEAL_CERT_FILE)).slice(0, 8)}`;
}
