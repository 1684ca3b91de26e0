import type { StoredCode } from '@handfast/core/accounts/codes';
import { eq, sql } from 'drizzle-orm';
import { cachePerConnection, type Db } from '../db/database';
import { buildPlaceholders } from '../db/placeholders';
import { codes } from '../db/schema';

const hasKey = eq(codes.key, sql.placeholder('key'));

const getStatements = cachePerConnection((db) => ({
  upsert: db
    .insert(codes)
    .values(buildPlaceholders(codes))
    .onConflictDoUpdate({ target: codes.key, set: buildPlaceholders(codes) })
    .prepare('upsert_code'),
  lock: db.select().from(codes).where(hasKey).for('update').prepare('lock_code'),
  delete: db.delete(codes).where(hasKey).prepare('delete_code'),
}));

/** Replaces any code that is stored under `key`. */
export async function saveCode(db: Db, key: string, code: StoredCode): Promise<void> {
  await getStatements(db).upsert.execute({ ...code, key });
}

export async function lockCode(tx: Db, key: string): Promise<StoredCode | undefined> {
  const [code] = await getStatements(tx).lock.execute({ key });
  return code;
}

export async function setAttemptsLeft(tx: Db, key: string, attemptsLeft: number): Promise<void> {
  await tx.update(codes).set({ attemptsLeft }).where(eq(codes.key, key));
}

export async function deleteCode(tx: Db, key: string): Promise<void> {
  await getStatements(tx).delete.execute({ key });
}
