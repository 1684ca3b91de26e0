import type { AgreementEvent } from '@handfast/core/agreement/events';
import type { CheckTools } from '@handfast/core/checker/evidence';
import type { StoredRecord } from '@handfast/core/checker/record';
import { refuse } from '@handfast/core/errors';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { cachePerConnection, type Db } from '../db/database';
import { buildJsonObject, selectJsonRows } from '../db/json-rows';
import { agreements, events, participants, signatures, versions } from '../db/schema';
import { packageTools } from './package-tools';
import type { Seal } from './seal';

const { sealSignature, sealFingerprint, ...agreementColumns } = getTableColumns(agreements);
const { drawnImagePng, ...signatureColumns } = getTableColumns(signatures);
const { id: eventId, ...eventColumns } = getTableColumns(events);

function buildChildClause(
  table: typeof versions | typeof participants | typeof signatures | typeof events,
): SQL {
  return sql`from ${table} where ${table.agreementId} = ${agreements.id}`;
}

/** One statement, so that all rows come from one snapshot. PostgreSQL hashes the drawings to avoid sending them. */
const selectRecord = cachePerConnection((db) =>
  db
    .select({
      agreement: buildJsonObject(agreementColumns),
      seal: buildJsonObject({ signature: sealSignature, fingerprint: sealFingerprint }),
      versions: selectJsonRows(
        getTableColumns(versions),
        sql`${buildChildClause(versions)} order by ${versions.number}`,
      ),
      participants: selectJsonRows(getTableColumns(participants), buildChildClause(participants)),
      signatures: selectJsonRows(
        signatureColumns,
        sql`${buildChildClause(signatures)} order by ${signatures.headSeq}`,
      ),
      events: selectJsonRows(eventColumns, sql`${buildChildClause(events)} order by ${events.seq}`) as SQL<
        AgreementEvent[]
      >,
      drawingHashes: sql<Record<string, string | null> | null>`(
        select json_object_agg(${signatures.id}, encode(sha256(${drawnImagePng}), 'hex'))
        ${buildChildClause(signatures)})`,
    })
    .from(agreements)
    .where(eq(agreements.verificationCode, sql.placeholder('code')))
    .prepare('read_record'),
);

export async function readRecord(db: Db, code: string): Promise<StoredRecord> {
  const [row] = await selectRecord(db).execute({ code });
  const { drawingHashes, ...record } = row ?? refuse('no_document');
  return { ...record, drawingSha256: (signatureId) => drawingHashes?.[signatureId] ?? null };
}

export async function readDrawings(db: Db, agreementId: string): Promise<Map<string, Uint8Array>> {
  const rows = await db
    .select({ id: signatures.id, png: signatures.drawnImagePng })
    .from(signatures)
    .where(eq(signatures.agreementId, agreementId));
  return new Map(rows.flatMap(({ id, png }) => (png ? [[id, png]] : [])));
}

export function createCheckTools(record: StoredRecord, seal: Seal): CheckTools {
  const { fingerprint } = record.seal;
  return {
    ...packageTools,
    verifySeal: (text, signature) => seal.verifySignature(fingerprint, text, signature),
  };
}
