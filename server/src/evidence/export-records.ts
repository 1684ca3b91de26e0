import type { Moment } from '@handfast/core/agreement/guards';
import { statusOf } from '@handfast/core/agreement/progress';
import type { CopyCheck, ExportKind } from '@handfast/core/api/verify-views';
import { refuse } from '@handfast/core/errors';
import { canonicalJson } from '@handfast/core/evidence/hashes';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from '../db/database';
import { agreements, exportRecords } from '../db/schema';
import { sha256 } from '../secrets';

type Subject = Pick<Moment['state'], 'agreement' | 'version'> & Pick<Moment, 'now'>;

/** Each record is sealed, or a row added to the table would make a forged file pass for a true copy. */
export async function recordExport(
  { db, seal }: Pick<Context, 'db' | 'seal'>,
  { agreement, version, now }: Subject,
  kind: ExportKind,
  bytes: Uint8Array,
): Promise<void> {
  const facts = {
    agreementId: agreement.id,
    kind,
    fileSha256: sha256(bytes),
    versionNumber: version?.number ?? refuse('no_version'),
    status: statusOf(agreement, now),
    createdAt: now,
  };
  await db
    .insert(exportRecords)
    .values({ ...facts, sealSignature: seal.sign(canonicalJson(facts)).toString('base64') });
}

const selectExport = prepared((db) =>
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
  const { id, sealSignature, ...facts } = record;
  const { kind, versionNumber, status, createdAt } = facts;
  const isSealed = [...seal.trusted.values()].some(({ signed }) =>
    signed(canonicalJson(facts), sealSignature),
  );
  return isSealed ? { kind, versionNumber, status, createdAt } : null;
}
