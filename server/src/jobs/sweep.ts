import { applyDueDeadlines } from '@handfast/core/agreement/lifecycle';
import { LIFETIME } from '@handfast/core/limits';
import { LONGEST_WINDOW } from '@handfast/core/quotas';
import { addMilliseconds } from '@handfast/core/time';
import { lte, sql } from 'drizzle-orm';
import { changeAgreement } from '../agreements/save';
import type { Context } from '../context';
import { agreements, ceremonies, codes, quotas, sessions } from '../db/schema';
import { redactError } from '../redact-error';
import { releaseOrphanedJobs } from './queue';

async function remindAndExpire(context: Context): Promise<void> {
  const { id, status, remindAt, expiresAt } = agreements;
  const due = await context.db
    .select({ id })
    .from(agreements)
    .where(sql`${status} = 'pending' and coalesce(${remindAt}, ${expiresAt}) <= ${context.now()}`);
  for (const { id: agreementId } of due) {
    // One agreement with a broken seal must not hold up the rest.
    await changeAgreement(context, agreementId, applyDueDeadlines).catch((error: unknown) =>
      context.logger.error({ agreementId, fault: redactError(error) }, 'could not remind or expire'),
    );
  }
}

async function deleteExpiredRows({ db, now }: Context): Promise<void> {
  await db.delete(codes).where(lte(codes.expiresAt, now()));
  await db
    .delete(ceremonies)
    .where(lte(ceremonies.lastActiveAt, addMilliseconds(now(), -LIFETIME.idleCeremony)));
  await db.delete(sessions).where(lte(sessions.lastUsedAt, addMilliseconds(now(), -LIFETIME.idleSignIn)));
  await db.delete(quotas).where(lte(quotas.lastUsedAt, addMilliseconds(now(), -LONGEST_WINDOW)));
}

/** Does all that time makes due. Any number of servers may run it at once. */
export async function sweep(context: Context): Promise<void> {
  await releaseOrphanedJobs(context.db);
  await remindAndExpire(context);
  await deleteExpiredRows(context);
}
