import type { PdfJob, SealKey } from './content';
import { createWorkerQueue, type WorkerOptions } from './worker-queue';

export interface PdfRenderer {
  /** Starts the process ahead of need, so that the first PDF does not wait for it. */
  warmUp(): void;
  /** The sealed file. */
  render(job: PdfJob): Promise<Uint8Array>;
  stop(): Promise<void>;
}

/** A process keeps the memory of its largest job, so the one for large jobs exits soon after its last. */
const LARGE_JOB_IDLE_TIMEOUT_MS = 5_000;

function isLarge({ versionJson, content, images }: PdfJob): boolean {
  return versionJson.length > 20_000 || content.blocks.length > 500 || images.length > 10;
}

/** Typst blocks its thread, so it runs in child processes. Large jobs have their own and cannot delay small ones. */
export function createPdfRenderer({ worker, ...key }: SealKey & { worker: WorkerOptions }): PdfRenderer {
  const smallJobQueue = createWorkerQueue(worker);
  const largeJobQueue = createWorkerQueue({ idleTimeout: LARGE_JOB_IDLE_TIMEOUT_MS, ...worker });
  return {
    warmUp: smallJobQueue.warmUp,
    render: (job) => (isLarge(job) ? largeJobQueue : smallJobQueue).run({ job, ...key }),
    async stop() {
      await Promise.all([smallJobQueue.stop(), largeJobQueue.stop()]);
    },
  };
}
