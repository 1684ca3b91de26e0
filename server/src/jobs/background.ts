import { setTimeout as sleep } from 'node:timers/promises';
import { finishErasure } from '../accounts/deletion';
import { findAgreement } from '../agreements/store';
import type { Context } from '../context';
import { getOrCreateSealedFiles } from '../evidence/completed-files';
import { redactError } from '../redact-error';
import { deliverMessage } from '../messages/deliver';
import type { Tasks } from './queue';
import { runJobs } from './runner';
import { sweep } from './sweep';

export interface BackgroundWork {
  /** Waits for running jobs and the running sweep. */
  stop(): Promise<void>;
}

const SWEEP_INTERVAL_MS = 30_000;
const RUNNER_RESTART_DELAY_MS = 1_000;

function createTasks(context: Context): Tasks {
  return {
    deliver: (message, attempt) => deliverMessage(context, message, attempt),
    erase: ({ agreementId }) => finishErasure(context, agreementId),
    async seal({ agreementId }) {
      if (!(await findAgreement(context.db, agreementId))) return;
      await getOrCreateSealedFiles(context, agreementId);
      await finishErasure(context, agreementId);
    },
  };
}

export function startBackgroundWork(context: Context): BackgroundWork {
  const abortController = new AbortController();
  const { signal } = abortController;

  async function repeatUntilAborted(
    name: string,
    delayMs: number,
    runOnce: () => Promise<void>,
  ): Promise<void> {
    while (!signal.aborted) {
      await runOnce().catch((error: unknown) =>
        context.logger.error({ fault: redactError(error) }, `${name} failed`),
      );
      // `sleep` rejects only on abort, which the loop condition handles.
      await sleep(delayMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const loops = [
    repeatUntilAborted('job runner', RUNNER_RESTART_DELAY_MS, () =>
      runJobs(context, createTasks(context), signal),
    ),
    repeatUntilAborted('sweep', SWEEP_INTERVAL_MS, () => sweep(context)),
  ];
  return {
    async stop() {
      abortController.abort();
      await Promise.all(loops);
    },
  };
}
