import type { AgreementEvent } from '@handfast/core/agreement/events';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { prepared, type Db } from '../db/database';
import { events } from '../db/schema';

const { id, ...hashedColumns } = getTableColumns(events);

const selectEvents = prepared((db) =>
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

export async function appendEvents(tx: Db, chained: AgreementEvent[]): Promise<void> {
  if (chained.length > 0) await tx.insert(events).values(chained);
}
