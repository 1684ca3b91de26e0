import type { ExportedFile } from '@handfast/core/api/verify-views';
import { createTransport } from 'nodemailer';
import MailComposer from 'nodemailer/lib/mail-composer';
import type MimeNode from 'nodemailer/lib/mime-node';
import { isLoopback } from '../loopback';
import type { Settings } from '../settings';
import { DeliveryError } from './delivery-error';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments: ExportedFile[];
}

export type MailSettings = Pick<Settings, 'smtpUrl' | 'mailFrom'>;

export interface Mailer {
  /** Rejects with `DeliveryError`. */
  send(mail: Mail): Promise<void>;
  close(): void;
}

/** Short enough that a code which cannot be sent is reported before the app gives up waiting. */
const TIMEOUT = 10_000;

/** A 5xx to our login or our sender is the operator's to mend, and says nothing about the recipient. */
function throwDeliveryError({
  code = '',
  command,
  responseCode = 0,
}: {
  code?: string;
  command?: string;
  responseCode?: number;
}): never {
  const final = responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA');
  throw new DeliveryError(final ? 'refused' : 'unreachable', `${code} ${responseCode}`);
}

function composeMimeMessage(from: string, { to, attachments, ...content }: Mail): MimeNode {
  return new MailComposer({
    ...content,
    from,
    to: { name: '', address: to },
    headers: { 'Auto-Submitted': 'auto-generated' },
    attachments: attachments.map(({ name, mediaType, bytes }) => ({
      filename: name,
      contentType: mediaType,
      content: Buffer.from(bytes),
    })),
  }).compile();
}

export function createMailer({ smtpUrl, mailFrom }: MailSettings): Mailer {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const local = isLoopback(hostname);
  const transport = createTransport({
    pool: true,
    // Half the queue's concurrency, so that a one-time code waits for at most two messages on its connection.
    maxConnections: 16,
    // The queue does the retrying.
    maxRequeues: 1,
    host: hostname.replace(/^\[|\]$/g, ''),
    port: Number(port) || undefined,
    secure: protocol === 'smtps:',
    requireTLS: !local,
    ignoreTLS: local,
    auth: username ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) } : undefined,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  });
  return {
    async send(mail) {
      const message = composeMimeMessage(mailFrom, mail);
      // Sent as one buffer: streaming the message costs a socket write for every MIME header and boundary.
      await transport
        .sendMail({ envelope: message.getEnvelope(), raw: await message.build() })
        .catch(throwDeliveryError);
    },
    close: () => transport.close(),
  };
}
