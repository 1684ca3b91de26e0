import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

/**
 * Returns a placeholder for each column of `table`, named after its key. Values reach the driver unconverted, so a
 * table with a JSON column needs `prepareInsert` instead.
 */
export function buildPlaceholders<T extends PgTable>(table: T): Record<keyof T['$inferSelect'], SQL> {
  const entries = Object.keys(getTableColumns(table)).map((key) => [key, sql`${sql.placeholder(key)}`]);
  return Object.fromEntries(entries);
}
