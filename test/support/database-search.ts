import type { TestServer } from './server';

/** Returns the tables, in any schema, with a row that contains `value`. Binary columns are not decoded. */
export async function findTablesContaining({ queryRows }: TestServer, value: string): Promise<string[]> {
  const tables = await queryRows(`
    select tablename, format('%I.%I', schemaname, tablename) as identifier from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by tablename`);
  const matchingTables = [];
  for (const { tablename, identifier } of tables) {
    const rows = await queryRows(
      `select from ${identifier} as candidate where strpos(lower(candidate::text), lower($1)) > 0`,
      [value],
    );
    if (rows.length > 0) matchingTables.push(tablename);
  }
  return matchingTables;
}
