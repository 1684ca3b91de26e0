import type { Message } from '@handfast/core/agreement/messages';
import { sql } from 'drizzle-orm';
import { Logger, run, runMigrations, type Runner, type RunnerOptions, type Task } from 'graphile-worker';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { faultOf } from '../log';

interface Payloads {
  deliver: Message;
  seal: { agreementId: string };
}

export type Job = { [T in keyof Payloads]: { task: T; payload: Payloads[T] } }[keyof Payloads];
/** A task that throws is tried again, 25 times over several days, each time after a longer wait. */
export type Tasks = { [T in keyof Payloads]: (payload: Payloads[T], attempt: number) => Promise<void> };

const CONCURRENCY = 8;

/** Joins the caller's transaction: the jobs exist exactly if it commits. */
export async function enqueue(tx: Db, jobs: Job[]): Promise<void> {
  if (jobs.length === 0) return;
  await tx.execute(sql`
    select count(graphile_worker.add_job(job ->> 'task', job -> 'payload'))
    from json_array_elements(${JSON.stringify(jobs)}::json) as job`);
}

function queueOptions({ pool, logger }: Context): RunnerOptions {
  // The queue's own lines can quote a statement, so only the fact of a fault is logged.
  const queueLogger = new Logger(() => (level, _message, meta) => {
    if (level === 'error') logger.warn({ fault: faultOf(meta?.error) }, 'queue fault');
  });
  return { pgPool: pool, logger: queueLogger, noHandleSignals: true, crontab: '' };
}

export function migrateQueue(context: Context): Promise<void> {
  return runMigrations(queueOptions(context));
}

/** The queue stores a failed job's error, so it is given one that quotes nothing. */
function discreet(
  context: Context,
  name: string,
  task: (payload: never, attempt: number) => Promise<void>,
): Task {
  return (payload, { job }) =>
    task(payload as never, job.attempts).catch((error: unknown) => {
      const fault = faultOf(error);
      context.logger.warn({ task: name, jobId: job.id, attempt: job.attempts, fault }, 'job failed');
      throw new Error([fault.type, fault.code].join(' '));
    });
}

export function runQueue(context: Context, tasks: Tasks): Promise<Runner> {
  const taskList = Object.fromEntries(
    Object.entries(tasks).map(([name, task]) => [name, discreet(context, name, task)]),
  );
  return run({ ...queueOptions(context), taskList, concurrency: CONCURRENCY });
}

/** Left to itself, the queue holds a killed server's jobs for four hours. No job of ours runs for two minutes. */
export async function releaseOrphanedJobs(db: Db): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_at < now() - interval '2 minutes'))`);
}
