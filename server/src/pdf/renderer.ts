import type { PdfJob, SealKey } from './content';
import { createWorkerQueue, type WorkerOptions } from './worker-queue';

export interface PdfRenderer {
  /** Starts the process ahead of need, so that the first PDF does not wait for it. */
  warmUp(): void;
  /** The sealed file. */
  render(job: PdfJob): Promise<Uint8Array>;
  stop(): Promise<void>;
}

/** A queue this long takes about as long as starting a second process. */
const LONG_QUEUE = 6;
/** A process keeps the memory of its largest job, so the second one does not linger. */
const SECOND_IDLE_TIMEOUT = 5_000;

function isLarge({ versionJson, content, images }: PdfJob): boolean {
  return versionJson.length > 20_000 || content.blocks.length > 500 || images.length > 10;
}

/** Typst blocks and can run away with memory, so it works in child processes. Large jobs keep to the second. */
export function createPdfRenderer({ worker, ...key }: SealKey & { worker: WorkerOptions }): PdfRenderer {
  const [first, second] = [
    createWorkerQueue(worker),
    createWorkerQueue({ idleTimeout: SECOND_IDLE_TIMEOUT, ...worker }),
  ];
  const secondIsQuicker = (): boolean =>
    first.pendingRequests.size >= second.pendingRequests.size + LONG_QUEUE &&
    ![...second.pendingRequests].some(({ job }) => isLarge(job));
  return {
    warmUp: first.warmUp,
    render: (job) => (isLarge(job) || secondIsQuicker() ? second : first).run({ job, ...key }),
    async stop() {
      await Promise.all([first.stop(), second.stop()]);
    },
  };
}
