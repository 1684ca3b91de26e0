import { EventEmitter, once } from 'node:events';
import { Logger, run, runMigrations, type RunnerOptions, type Task } from 'graphile-worker';
import type { Context } from '../context';
import { redactError } from '../redact-error';
import type { Tasks } from './queue';

// `localQueue` must stay off: a database error while it returns jobs is an unhandled rejection.
const WORKER_OPTIONS = {
  // Several jobs wait for each PDF, so a lower value would leave the renderer idle under load.
  concurrentJobs: 32,
  // Without batching, a database error while storing a job's result is an unhandled rejection in graphile-worker.
  completeJobBatchDelay: 10,
  failJobBatchDelay: 10,
};

function buildRunnerOptions({ pool, logger }: Context): RunnerOptions {
  // graphile-worker's messages can quote SQL parameters, so only the error's type and stack frames are logged.
  const queueLogger = new Logger(() => (level, _message, meta) => {
    if (level === 'error') logger.warn({ fault: redactError(meta?.error) }, 'queue error');
  });
  return { pgPool: pool, logger: queueLogger, noHandleSignals: true, crontab: '' };
}

export function migrateQueue(context: Context): Promise<void> {
  return runMigrations(buildRunnerOptions(context));
}

/** Replaces the task's error message, which is stored in `last_error` and could contain personal data. */
function redactTaskErrors(context: Context, taskName: string, task: Tasks[keyof Tasks]): Task {
  return (payload, { job }) =>
    task(payload as never, job.attempts).catch((error: unknown) => {
      const fault = redactError(error);
      context.logger.warn({ task: taskName, jobId: job.id, attempt: job.attempts, fault }, 'job failed');
      throw new Error([fault.type, fault.code].join(' '));
    });
}

/**
 * Runs jobs until `signal` aborts or the runner hits a database error. The caller must then start a new runner:
 * graphile-worker shuts down after failing to store a result, and caches a failed first query permanently.
 */
export async function runJobs(context: Context, tasks: Tasks, signal: AbortSignal): Promise<void> {
  const taskList = Object.fromEntries(
    Object.entries(tasks).map(([taskName, task]) => [taskName, redactTaskErrors(context, taskName, task)]),
  );
  const events = new EventEmitter();
  const fetchFailure = once(events, 'worker:getJob:error');
  const fatalFailure = once(events, 'pool:fatalError');
  const runner = await run({
    ...buildRunnerOptions(context),
    taskList,
    events,
    preset: { worker: WORKER_OPTIONS },
  });
  // Rejects when `signal` aborts, which is the normal way to stop.
  const stopEvent = once(events, 'stop', { signal }).catch(() => undefined);
  await Promise.race([stopEvent, fetchFailure, fatalFailure]);
  // After a fatal error the runner's shutdown may never settle.
  await Promise.race([runner.stop(), fatalFailure]);
}
