import type { AgreementEvent } from '@handfast/core/agreement/events';
import type { Agreement, Participant } from '@handfast/core/agreement/model';
import { getTableColumns, sql } from 'drizzle-orm';
import { cachePerConnection, type Db } from '../db/database';
import { buildInputAssignments, buildInputTable } from '../db/json-rows';
import { agreements, participants } from '../db/schema';
import type { HeadSeal } from '../evidence/seal';
import { buildAddJobsCall, type Job } from '../jobs/queue';
import { buildEventInsert } from './event-log';

/** The rows that nearly every change writes. */
interface ChangeRows {
  updatedAgreements: (Agreement & HeadSeal)[];
  addedParticipants: Participant[];
  updatedParticipants: Participant[];
  events: AgreementEvent[];
  jobs: Job[];
}

const NO_ROWS: ChangeRows = {
  updatedAgreements: [],
  addedParticipants: [],
  updatedParticipants: [],
  events: [],
  jobs: [],
};

const agreementColumns = getTableColumns(agreements);
const participantColumns = getTableColumns(participants);

const getWriteStatement = cachePerConnection((db) => {
  const updateAgreement = db
    .update(agreements)
    .set(buildInputAssignments(agreementColumns))
    .from(buildInputTable(agreementColumns, 'updatedAgreements'))
    .where(sql`${agreements.id} = input.id and ${agreements.id} = ${sql.placeholder('agreementId')}`);
  const insertParticipants = db
    .insert(participants)
    .select(sql`select * from ${buildInputTable(participantColumns, 'addedParticipants')}`);
  const updateParticipants = db
    .update(participants)
    .set(buildInputAssignments(participantColumns))
    .from(buildInputTable(participantColumns, 'updatedParticipants'))
    .where(
      sql`${participants.id} = input.id and ${participants.agreementId} = ${sql.placeholder('agreementId')}`,
    );
  return db
    .with(
      db.$with('updated_agreement').as(updateAgreement),
      db.$with('added_participants').as(insertParticipants),
      db.$with('updated_participants').as(updateParticipants),
      db.$with('added_events', {}).as(buildEventInsert(db, 'events')),
    )
    .select({ jobCount: sql`count(*)` })
    .from(buildAddJobsCall('jobs'))
    .where(sql`json_array_length(${sql.placeholder('jobs')}) > 0`)
    .prepare('write_change');
});

/** Writes `rows` in one statement. */
export async function writeChangeRows(tx: Db, agreementId: string, rows: Partial<ChangeRows>): Promise<void> {
  const jsonValues = Object.entries({ ...NO_ROWS, ...rows }).map(([placeholderName, list]) => [
    placeholderName,
    JSON.stringify(list),
  ]);
  await getWriteStatement(tx).execute({ agreementId, ...Object.fromEntries(jsonValues) });
}
