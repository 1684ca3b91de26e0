import { isRefusal } from '@handfast/core/errors';
import { spend, type QuotaUse } from '@handfast/core/quotas';
import { eq, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import type { Context } from './context';
import { prepared, type Db } from './db/database';
import { quotas } from './db/schema';
import { hmac } from './secrets';

const key = sql.placeholder('key');

const readUses = prepared((db) =>
  db.select({ uses: quotas.uses }).from(quotas).where(eq(quotas.key, key)).prepare('read_quota'),
);

const lockUses = prepared((db) =>
  db
    .insert(quotas)
    .values({ key, uses: [], lastUsedAt: sql.placeholder('now') })
    .onConflictDoUpdate({ target: quotas.key, set: { lastUsedAt: sql`excluded.last_used_at` } })
    .returning({ uses: quotas.uses })
    .prepare('lock_quota'),
);

const writeUses = prepared((db) =>
  db
    .update(quotas)
    .set({ uses: sql`${sql.placeholder('uses')}` })
    .where(eq(quotas.key, key))
    .prepare('write_quota'),
);

function keyOf({ settings }: Context, { quota, subject }: QuotaUse): { key: string } {
  return { key: hmac(settings, 'quota', quota, subject) };
}

async function rewrite(
  context: Context,
  tx: Db,
  use: QuotaUse,
  next: (uses: number[]) => number[],
): Promise<void> {
  const [row] = await lockUses(tx).execute({ ...keyOf(context, use), now: context.now() });
  await writeUses(tx).execute({ ...keyOf(context, use), uses: JSON.stringify(next(row?.uses ?? [])) });
}

/** Spends within the caller's transaction, so that a refused action costs nothing. */
export async function spendQuotas(context: Context, tx: Db, uses: QuotaUse[]): Promise<void> {
  for (const use of uses) await rewrite(context, tx, use, (earlier) => spend(use, earlier, context.now()));
}

export function refundQuota(context: Context, use: QuotaUse): Promise<void> {
  return context.transaction((tx) => rewrite(context, tx, use, (earlier) => earlier.slice(0, -1)));
}

/** Refuses if the quota is used up, and spends nothing. */
export async function requireQuota(context: Context, db: Db, use: QuotaUse): Promise<void> {
  const [row] = await readUses(db).execute(keyOf(context, use));
  spend(use, row?.uses ?? [], context.now());
}

/** An IPv6 household holds a whole /64. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

/** Runs a look-up by verification code. A network that has missed too often is not told even of a hit. */
export async function limitVerifyMisses<T>(
  context: Context,
  ip: string,
  lookUp: () => Promise<T>,
): Promise<T> {
  const use: QuotaUse = { quota: 'verifyMisses', subject: networkOf(ip) };
  await requireQuota(context, context.db, use);
  try {
    return await lookUp();
  } catch (error) {
    if (isRefusal(error, 'no_document')) await context.transaction((tx) => spendQuotas(context, tx, [use]));
    throw error;
  }
}
