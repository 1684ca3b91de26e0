import type { AgreementSnapshot } from '@handfast/core/agreement/guards';
import type { AgreementState, Version } from '@handfast/core/agreement/model';
import { refuse } from '@handfast/core/errors';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { cachePerConnection, type Db } from '../db/database';
import { buildJsonObject, selectJsonRow, selectJsonRows } from '../db/json-rows';
import { agreements, participants, signatures, users, versions } from '../db/schema';
import type { HeadSeal } from '../evidence/seal';

export interface StoredAgreement {
  state: AgreementState;
  seal: HeadSeal;
}

const { sealSignature, sealFingerprint, ...agreementColumns } = getTableColumns(agreements);

const signatureMarkColumns = {
  id: signatures.id,
  participantId: signatures.participantId,
  versionNumber: signatures.versionNumber,
  versionSha256: signatures.versionSha256,
  role: signatures.role,
  factors: signatures.factors,
  skips: signatures.skips,
  signedAt: signatures.signedAt,
  voidedAt: signatures.voidedAt,
  headSeq: signatures.headSeq,
  headHash: signatures.headHash,
  sealFingerprint: signatures.sealFingerprint,
};

const byId = eq(agreements.id, sql.placeholder('id'));

/** One statement, so that the whole state comes from one snapshot. */
const selectState = cachePerConnection((db) =>
  db
    .select({
      agreement: buildJsonObject(agreementColumns),
      owner: buildJsonObject({ legalName: users.legalName, email: users.email, language: users.language }),
      version: selectJsonRow(
        getTableColumns(versions),
        sql`from ${versions} where ${versions.id} = ${agreements.currentVersionId}`,
      ),
      participants: selectJsonRows(
        getTableColumns(participants),
        sql`from ${participants} where ${participants.agreementId} = ${agreements.id}`,
      ),
      signatures: selectJsonRows(
        signatureMarkColumns,
        sql`from ${signatures} where ${signatures.agreementId} = ${agreements.id}`,
      ),
      seal: buildJsonObject({ sealSignature, sealFingerprint }),
    })
    .from(agreements)
    .innerJoin(users, eq(users.id, agreements.ownerId))
    .where(byId)
    .prepare('read_agreement'),
);
const lockRow = cachePerConnection((db) =>
  db
    .select({ id: agreements.id })
    .from(agreements)
    .where(byId)
    .for('no key update')
    .prepare('lock_agreement'),
);

export async function findAgreement(db: Db, id: string): Promise<StoredAgreement | null> {
  const [row] = await selectState(db).execute({ id });
  if (!row) return null;
  const { seal, ...state } = row;
  return { state, seal };
}

export async function findVersion(db: Db, agreementId: string, number: number): Promise<Version | undefined> {
  const [version] = await db
    .select()
    .from(versions)
    .where(and(eq(versions.agreementId, agreementId), eq(versions.number, number)));
  return version;
}

/** Two statements: one that had waited for the lock would still read the rows as they were before. */
export async function lockAgreement(tx: Db, id: string): Promise<StoredAgreement | null> {
  const locked = await lockRow(tx).execute({ id });
  return locked.length > 0 ? findAgreement(tx, id) : null;
}

export async function loadAgreementSnapshot(context: Context, id: string): Promise<AgreementSnapshot> {
  const { state } = (await findAgreement(context.db, id)) ?? refuse('not_found');
  return { state, now: context.now() };
}
