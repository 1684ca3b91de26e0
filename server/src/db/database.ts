import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';

export type Db = NodePgDatabase;

export interface Database {
  pool: pg.Pool;
  /** Runs each statement on any free connection. Inside a transaction, use only the `tx` given. */
  db: Db;
  transaction<T>(work: (tx: Db) => Promise<T>, config?: PgTransactionConfig): Promise<T>;
}

function memoize<K extends object, V>(make: (key: K) => V): (key: K) => V {
  const made = new WeakMap<K, V>();
  return (key) => {
    const value = made.get(key) ?? make(key);
    made.set(key, value);
    return value;
  };
}

/** Builds a hot statement once for each connection, so that inside a transaction it runs in that transaction. */
export const cachePerConnection: <Statement>(build: (db: Db) => Statement) => (db: Db) => Statement = memoize;

const getDrizzleInstance = memoize((client: pg.Pool | pg.PoolClient): Db =>
  drizzle(client, { casing: 'snake_case' }),
);

export function openDatabase(url: string, onLostConnection: (error: Error) => void): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: 12,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    // A server that vanishes mid-transaction must not keep an agreement locked.
    idle_in_transaction_session_timeout: 30_000,
  });
  // Unheard, a cut connection would end the process. The pool replaces it, and the statement on it fails.
  pool.on('error', onLostConnection).on('connect', (client) => client.on('error', onLostConnection));

  return {
    pool,
    db: getDrizzleInstance(pool),
    async transaction(work, config) {
      const client = await pool.connect();
      const tx = getDrizzleInstance(client);
      try {
        return await tx.transaction(() => work(tx), config);
      } finally {
        client.release();
      }
    },
  };
}
