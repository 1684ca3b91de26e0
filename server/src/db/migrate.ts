import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Context } from '../context';
import { migrateQueue } from '../jobs/runner';

const MIGRATION_LOCK = 0x48414e44;

/** Servers that start at the same instant take turns. */
export async function migrateDatabase(context: Context): Promise<void> {
  const client = await context.pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle(client), { migrationsFolder: context.paths.migrations });
    await migrateQueue(context);
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}
