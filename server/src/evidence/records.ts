import type { AgreementEvent } from '@handfast/core/agreement/events';
import type { CheckTools } from '@handfast/core/checker/evidence';
import type { StoredRecord } from '@handfast/core/checker/record';
import { refuse } from '@handfast/core/errors';
import { eq, sql } from 'drizzle-orm';
import { prepared, type Db } from '../db/database';
import { agreements, events, signatures, versions } from '../db/schema';
import { packageTools } from './package-tools';
import type { Seal } from './seal';

/** One statement, and so one snapshot. PostgreSQL hashes the drawings, so that they need not travel. */
const selectRecord = prepared((db) =>
  db.query.agreements
    .findFirst({
      where: eq(agreements.verificationCode, sql.placeholder('code')),
      with: {
        versions: { orderBy: versions.number },
        participants: true,
        events: { columns: { id: false }, orderBy: events.seq },
        signatures: {
          columns: { drawnImagePng: false },
          extras: ({ drawnImagePng }) => ({
            drawing: sql<string | null>`encode(sha256(${drawnImagePng}), 'hex')`.as('drawing'),
          }),
          orderBy: signatures.headSeq,
        },
      },
    })
    .prepare('read_record'),
);

export async function readRecord(db: Db, code: string): Promise<StoredRecord> {
  const row = (await selectRecord(db).execute({ code })) ?? refuse('no_document');
  const { versions, participants, events, signatures, sealSignature, sealFingerprint, ...agreement } = row;
  return {
    agreement,
    seal: { signature: sealSignature, fingerprint: sealFingerprint },
    versions,
    participants,
    signatures,
    events: events as AgreementEvent[],
    drawingSha256: (signatureId) => signatures.find(({ id }) => id === signatureId)?.drawing ?? null,
  };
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
    sealHolds: (text, signature) => seal.verifySignature(fingerprint, text, signature),
  };
}
