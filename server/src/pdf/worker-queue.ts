import { fork, type ChildProcess } from 'node:child_process';
import type { WorkerReply, WorkerRequest } from './content';

export interface WorkerOptions {
  /** The built or source `worker` module, and the Node arguments that it needs. */
  path: string;
  execArgv: string[];
  /** Milliseconds after which a render is given up, and an unused process is ended. */
  timeout?: number;
  idleTimeout?: number;
}

interface WorkerQueue {
  warmUp(): void;
  run(request: WorkerRequest): Promise<Uint8Array>;
  /** Finishes what was asked for, then ends the process. */
  stop(): Promise<void>;
}

/** One child process and its queue. The process starts when needed, and again after it has ended for any reason. */
export function createWorkerQueue({
  path,
  execArgv,
  timeout = 60_000,
  idleTimeout = 300_000,
}: WorkerOptions): WorkerQueue {
  const pendingRequests = new Set<WorkerRequest>();
  let child: ChildProcess | null = null;
  let deliver: ((reply: WorkerReply) => void) | undefined;
  let timer: NodeJS.Timeout | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  function end(failure: string): void {
    child?.kill('SIGKILL');
    child = null;
    deliver?.({ failure });
  }

  function startWorker(): ChildProcess {
    const started = fork(path, {
      execArgv,
      // The worker inherits no settings. One Typst thread uses less CPU time and leaves the other cores free.
      env: { MALLOC_ARENA_MAX: '2', RAYON_NUM_THREADS: '1' },
      serialization: 'advanced',
      // A Typst panic quotes the agreement's text on stderr, which must not reach the server's log.
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    return started
      .on('message', (reply: WorkerReply) => child === started && deliver?.(reply))
      .on('error', (error) => child === started && end(error.message))
      .on('exit', (code, signal) => child === started && end(`its process ended with ${signal ?? code}`));
  }

  function endAfter(milliseconds: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => end('it took too long'), milliseconds).unref();
  }

  async function render(request: WorkerRequest): Promise<Uint8Array> {
    const reply = await new Promise<WorkerReply>((resolve) => {
      deliver = resolve;
      endAfter(timeout);
      (child ??= startWorker()).send(request);
    }).finally(() => pendingRequests.delete(request));
    endAfter(idleTimeout);
    if ('failure' in reply) throw new Error(`The PDF was not made: ${reply.failure}`);
    return reply.pdf;
  }

  return {
    warmUp() {
      if (pendingRequests.size > 0) return;
      child ??= startWorker();
      endAfter(idleTimeout);
    },
    run(request) {
      pendingRequests.add(request);
      const result = queue.then(() => render(request));
      queue = Promise.allSettled([result]);
      return result;
    },
    async stop() {
      await queue;
      clearTimeout(timer);
      end('the server stopped');
    },
  };
}
