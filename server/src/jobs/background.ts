import { setTimeout as pause } from 'node:timers/promises';
import { finishErasure } from '../accounts/deletion';
import { findAgreement } from '../agreements/store';
import type { Context } from '../context';
import { completedFiles } from '../evidence/completed-files';
import { faultOf } from '../log';
import { deliver } from '../messages/deliver';
import { runQueue } from './queue';
import { sweep } from './sweep';

export interface BackgroundWork {
  /** Waits for what is under way. */
  stop(): Promise<void>;
}

const SWEEP_EVERY = 30_000;

async function keepSweeping(context: Context, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await sweep(context).catch((error: unknown) =>
      context.logger.error({ fault: faultOf(error) }, 'sweep failed'),
    );
    // The pause rejects only when it is aborted, which the loop then sees.
    await pause(SWEEP_EVERY, undefined, { signal }).catch(() => undefined);
  }
}

export async function startBackgroundWork(context: Context): Promise<BackgroundWork> {
  const queue = await runQueue(context, {
    deliver: (message, attempt) => deliver(context, message, attempt),
    async seal({ agreementId }) {
      if (!(await findAgreement(context.db, agreementId))) return;
      await completedFiles(context, agreementId);
      await finishErasure(context, agreementId);
    },
  });
  const stopping = new AbortController();
  const sweeping = keepSweeping(context, stopping.signal);
  return {
    async stop() {
      stopping.abort();
      await Promise.all([sweeping, queue.stop()]);
    },
  };
}
