import type { AgreementEvent } from '@handfast/core/agreement/events';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { cachePerConnection, type Db } from '../db/database';
import { buildInputTable } from '../db/json-rows';
import { events } from '../db/schema';

const { id, ...hashedColumns } = getTableColumns(events);

const selectEvents = cachePerConnection((db) =>
  db
    .select(hashedColumns)
    .from(events)
    .where(eq(events.agreementId, sql.placeholder('agreementId')))
    .orderBy(events.seq)
    .prepare('read_events'),
);

export async function readEvents(db: Db, agreementId: string): Promise<AgreementEvent[]> {
  return (await selectEvents(db).execute({ agreementId })) as AgreementEvent[];
}

/** Builds the insert of the events that the placeholder `placeholderName` holds as a JSON array. */
export function buildEventInsert(db: Db, placeholderName: string): SQL {
  const newEvents = sql`select gen_random_uuid(), * from ${buildInputTable(hashedColumns, placeholderName)}`;
  return db.insert(events).select(newEvents).getSQL();
}
