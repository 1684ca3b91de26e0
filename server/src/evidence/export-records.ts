import { randomUUID } from 'node:crypto';
import type { AgreementSnapshot } from '@handfast/core/agreement/guards';
import { statusOf } from '@handfast/core/agreement/progress';
import type { CopyCheck, ExportKind } from '@handfast/core/api/verify-views';
import { refuse } from '@handfast/core/errors';
import { canonicalJson } from '@handfast/core/evidence/hashes';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { cachePerConnection } from '../db/database';
import { prepareInsert } from '../db/json-rows';
import { agreements, exportRecords } from '../db/schema';
import { sha256 } from '../secrets';

type Subject = Pick<AgreementSnapshot['state'], 'agreement' | 'version'> & Pick<AgreementSnapshot, 'now'>;

const insertExportRecord = prepareInsert(exportRecords);

/** Signs each record, so that a row written directly to the table cannot validate a forged file. */
export async function recordExport(
  { db, seal }: Pick<Context, 'db' | 'seal'>,
  { agreement, version, now }: Subject,
  kind: ExportKind,
  bytes: Uint8Array,
): Promise<void> {
  const signedFields = {
    agreementId: agreement.id,
    kind,
    fileSha256: sha256(bytes),
    versionNumber: version?.number ?? refuse('no_version'),
    status: statusOf(agreement, now),
    createdAt: now,
  };
  const sealSignature = seal.sign(canonicalJson(signedFields)).toString('base64');
  await insertExportRecord(db, { ...signedFields, id: randomUUID(), sealSignature });
}

const selectExport = cachePerConnection((db) =>
  db
    .select({ record: exportRecords })
    .from(agreements)
    .leftJoin(
      exportRecords,
      and(
        eq(exportRecords.agreementId, agreements.id),
        eq(exportRecords.fileSha256, sql.placeholder('fileSha256')),
      ),
    )
    .where(
      and(eq(agreements.verificationCode, sql.placeholder('code')), isNotNull(agreements.currentVersionId)),
    )
    .orderBy(exportRecords.createdAt)
    .limit(1)
    .prepare('read_export'),
);

export async function findExport(
  { db, seal }: Context,
  code: string,
  fileSha256: string,
): Promise<CopyCheck['file']> {
  const [row] = await selectExport(db).execute({ code, fileSha256 });
  const { record } = row ?? refuse('no_document');
  if (!record) return null;
  const { id, sealSignature, ...signedFields } = record;
  const { kind, versionNumber, status, createdAt } = signedFields;
  const isSealed = [...seal.trustedCertificates.values()].some(({ verifySignature }) =>
    verifySignature(canonicalJson(signedFields), sealSignature),
  );
  return isSealed ? { kind, versionNumber, status, createdAt } : null;
}
