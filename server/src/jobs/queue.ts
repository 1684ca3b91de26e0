import type { Message } from '@handfast/core/agreement/messages';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';

interface Payloads {
  deliver: Message;
  seal: { agreementId: string };
}

export type Job = { [T in keyof Payloads]: { task: T; payload: Payloads[T] } }[keyof Payloads];
/** A task that throws is retried with exponential backoff, up to 25 attempts over several days. */
export type Tasks = { [T in keyof Payloads]: (payload: Payloads[T], attempt: number) => Promise<void> };

/** Joins the caller's transaction: the jobs exist exactly if it commits. */
export async function enqueue(tx: Db, jobs: Job[]): Promise<void> {
  if (jobs.length === 0) return;
  await tx.execute(sql`
    select count(graphile_worker.add_job(job ->> 'task', job -> 'payload'))
    from json_array_elements(${JSON.stringify(jobs)}::json) as job`);
}

/** Left to itself, the queue holds a killed server's jobs for four hours. No job of ours runs for two minutes. */
export async function releaseOrphanedJobs(db: Db): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_at < now() - interval '2 minutes'))`);
}
