import type { Message } from '@handfast/core/agreement/messages';
import type { Instant } from '@handfast/core/time';
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database';

interface Payloads {
  deliver: Message;
  seal: { agreementId: string };
  erase: { agreementId: string };
}

export type Job = {
  [T in keyof Payloads]: { identifier: T; payload: Payloads[T]; run_at?: Instant };
}[keyof Payloads];
/** A task that throws is retried with exponential backoff, up to 25 attempts over several days. */
export type Tasks = { [T in keyof Payloads]: (payload: Payloads[T], attempt: number) => Promise<void> };

/** Builds a set-returning call that enqueues the jobs that the placeholder `placeholderName` holds as a JSON array. */
export function buildAddJobsCall(placeholderName: string): SQL {
  return sql`
    graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${sql.placeholder(placeholderName)})))`;
}

/**
 * By default, graphile-worker keeps a killed server's jobs locked for four hours. `locked_by` identifies a whole
 * server, so its newest lock is tested: one slow job must not release the other jobs of a running server.
 */
export async function releaseOrphanedJobs(db: Db): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_at is not null
      group by locked_by having max(locked_at) < now() - interval '2 minutes'))`);
}
