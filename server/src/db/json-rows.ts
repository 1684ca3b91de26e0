import { getTableColumns, getTableName, sql, type InferColumnsDataTypes, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { cachePerConnection, type Db } from './database';

// These fragments move any number of rows as one JSON value, so that one prepared statement serves every row count.
// Reading is also several times faster than Drizzle's relational queries, which map each value in JavaScript.

type Columns = Record<string, PgColumn>;

function mapColumns(columns: Columns, buildFragment: (key: string, column: PgColumn) => SQL): SQL {
  return sql.join(
    Object.entries(columns).map(([key, column]) => buildFragment(key, column)),
    sql`, `,
  );
}

/** Formats timestamps as `Date.prototype.toISOString` does. */
function buildSelectList(columns: Columns): SQL {
  return mapColumns(columns, (key, column) => {
    const value = column.getSQLType().startsWith('timestamp')
      ? sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
      : column;
    return sql`${value} as ${sql.identifier(key)}`;
  });
}

/** Builds a subquery that returns `select columns clauses` as an array of objects. */
export function selectJsonRows<C extends Columns>(columns: C, clauses: SQL): SQL<InferColumnsDataTypes<C>[]> {
  return sql`(select coalesce(json_agg(item), '[]') from (select ${buildSelectList(columns)} ${clauses}) as item)`;
}

/** Builds a subquery that returns `select columns clauses` as one object, or null if there is no row. */
export function selectJsonRow<C extends Columns>(
  columns: C,
  clauses: SQL,
): SQL<InferColumnsDataTypes<C> | null> {
  return sql`(select to_json(item) from (select ${buildSelectList(columns)} ${clauses}) as item)`;
}

/** Builds an object from `columns` of the enclosing query's current row. */
export function buildJsonObject<C extends Columns>(columns: C): SQL<InferColumnsDataTypes<C>> {
  return selectJsonRow(columns, sql.empty()) as SQL<InferColumnsDataTypes<C>>;
}

/** Builds a table named `input` from the placeholder `placeholderName`, which takes a JSON array of objects. */
export function buildInputTable(columns: Columns, placeholderName: string): SQL {
  const definitions = mapColumns(
    columns,
    (key, column) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`json_to_recordset(${sql.placeholder(placeholderName)}) as input(${definitions})`;
}

/** Builds the argument of `update().set()` that copies `columns` from the table of `buildInputTable`. */
export function buildInputAssignments(columns: Columns): Record<string, SQL> {
  return Object.fromEntries(Object.keys(columns).map((key) => [key, sql`input.${sql.identifier(key)}`]));
}

/** Returns a function that inserts one row into `table` with a prepared statement. Omitted columns are null. */
export function prepareInsert<T extends PgTable>(
  table: T,
): (db: Db, row: T['$inferInsert']) => Promise<unknown> {
  const inputRows = buildInputTable(getTableColumns(table), 'rows');
  const getStatement = cachePerConnection((db) =>
    db
      .insert(table)
      .select(sql`select * from ${inputRows}`)
      .prepare(`insert_${getTableName(table)}`),
  );
  return (db, row) => getStatement(db).execute({ rows: JSON.stringify([row]) });
}
