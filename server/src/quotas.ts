import { isRefusal } from '@handfast/core/errors';
import { consumeQuota, type QuotaUse } from '@handfast/core/quotas';
import type { Instant } from '@handfast/core/time';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import type { Context } from './context';
import { cachePerConnection, type Db } from './db/database';
import { buildInputTable } from './db/json-rows';
import { quotas } from './db/schema';
import { hmac } from './secrets';

const readUses = cachePerConnection((db) =>
  db
    .select({ uses: quotas.uses })
    .from(quotas)
    .where(eq(quotas.key, sql.placeholder('key')))
    .prepare('read_quota'),
);

const inputRows = buildInputTable(getTableColumns(quotas), 'rows');

const getLockStatement = cachePerConnection((db) =>
  db
    .insert(quotas)
    .select(sql`select * from ${inputRows}`)
    .onConflictDoUpdate({ target: quotas.key, set: { lastUsedAt: sql`excluded.last_used_at` } })
    .returning({ key: quotas.key, uses: quotas.uses })
    .prepare('lock_quotas'),
);

const getWriteStatement = cachePerConnection((db) =>
  db
    .insert(quotas)
    .select(sql`select * from ${inputRows}`)
    .onConflictDoUpdate({ target: quotas.key, set: { uses: sql`excluded.uses` } })
    .prepare('write_quotas'),
);

function getQuotaKey({ settings }: Context, { quota, subject }: QuotaUse): string {
  return hmac(settings, 'quota', quota, subject);
}

/** Locks the row of each of `quotaUses` and replaces its timestamps. */
async function updateQuotas(
  context: Context,
  tx: Db,
  quotaUses: QuotaUse[],
  getNewTimestamps: (use: QuotaUse, timestamps: number[], now: Instant) => number[],
): Promise<void> {
  if (quotaUses.length === 0) return;
  const now = context.now();
  const keys = new Set(quotaUses.map((use) => getQuotaKey(context, use)));
  const emptyRows = [...keys].map((key) => ({ key, uses: [], lastUsedAt: now }));
  const storedRows = await getLockStatement(tx).execute({ rows: JSON.stringify(emptyRows) });
  const timestampsByKey = new Map(storedRows.map(({ key, uses }) => [key, uses]));
  for (const use of quotaUses) {
    const key = getQuotaKey(context, use);
    timestampsByKey.set(key, getNewTimestamps(use, timestampsByKey.get(key) ?? [], now));
  }
  const newRows = [...timestampsByKey].map(([key, uses]) => ({ key, uses, lastUsedAt: now }));
  await getWriteStatement(tx).execute({ rows: JSON.stringify(newRows) });
}

/** Spends within the caller's transaction, so that a refused action costs nothing. */
export function spendQuotas(context: Context, tx: Db, uses: QuotaUse[]): Promise<void> {
  return updateQuotas(context, tx, uses, consumeQuota);
}

export function refundQuota(context: Context, use: QuotaUse): Promise<void> {
  return context.transaction((tx) =>
    updateQuotas(context, tx, [use], (_use, timestamps) => timestamps.slice(0, -1)),
  );
}

/** Refuses if the quota is used up, and spends nothing. */
export async function requireQuota(context: Context, db: Db, use: QuotaUse): Promise<void> {
  const [row] = await readUses(db).execute({ key: getQuotaKey(context, use) });
  consumeQuota(use, row?.uses ?? [], context.now());
}

/** An IPv6 household holds a whole /64. */
export function getNetworkPrefix(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

/** Runs a look-up by verification code. A network that has missed too often is not told even of a hit. */
export async function limitVerifyMisses<T>(
  context: Context,
  ip: string,
  lookUp: () => Promise<T>,
): Promise<T> {
  const use: QuotaUse = { quota: 'verifyMisses', subject: getNetworkPrefix(ip) };
  await requireQuota(context, context.db, use);
  try {
    return await lookUp();
  } catch (error) {
    if (isRefusal(error, 'no_document')) await context.transaction((tx) => spendQuotas(context, tx, [use]));
    throw error;
  }
}
