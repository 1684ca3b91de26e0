import { Piscina } from 'piscina';
import type { SendResult } from './mail-worker';
import type { Mail, Mailer, MailSettings } from './smtp';
import { DeliveryError } from './delivery-error';

/** Runs `createMailer` in a worker thread, because MIME encoding is a quarter of the server's work per signature. */
export function createThreadedMailer(workerFile: string, { smtpUrl, mailFrom }: MailSettings): Mailer {
  const threadPool = new Piscina<Mail, SendResult>({
    filename: workerFile,
    workerData: { smtpUrl, mailFrom },
    minThreads: 1,
    maxThreads: 1,
    concurrentTasksPerWorker: 100,
    resourceLimits: { maxYoungGenerationSizeMb: 6 },
    // Waiting with Atomics would block the thread's SMTP sockets between tasks.
    atomics: 'disabled',
  });
  return {
    async send(mail) {
      const result = await threadPool.run(mail);
      if (result) throw new DeliveryError(result.failure, result.code);
    },
    close: () => void threadPool.destroy(),
  };
}
