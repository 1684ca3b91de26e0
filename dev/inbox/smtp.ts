import { setTimeout as sleep } from 'node:timers/promises';
import { simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';
import type { Mailbox } from './mailbox';

function createSmtpError(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode });
}

async function storeMessage(
  mailbox: Mailbox,
  stream: SMTPServerDataStream,
  session: SMTPServerSession,
): Promise<void> {
  const chunks: Buffer[] = await stream.toArray();
  const source = Buffer.concat(chunks, Math.min(stream.byteLength, mailbox.maxParsedBytes));
  const parsed = await simpleParser(source, { skipTextToHtml: true, skipHtmlToText: true });
  const attachments = parsed.attachments.map(({ filename = '', contentType, content }) => ({
    name: filename,
    mediaType: contentType,
    bytes: content,
  }));
  for (const { address } of session.envelope.rcptTo) {
    mailbox.messages.push({
      channel: 'email',
      to: address,
      subject: parsed.subject ?? '',
      text: parsed.text ?? '',
      html: parsed.html || null,
      attachments,
      at: new Date().toISOString(),
    });
  }
  if (mailbox.responseDelayMs) await sleep(mailbox.responseDelayMs);
}

/** Creates an SMTP server that stores each message in `mailbox` and forwards nothing. */
export function createSmtpServer(mailbox: Mailbox): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      if (mailbox.isUnavailable) return callback(createSmtpError(451, 'Try again later'));
      callback(mailbox.isRejected(address) ? createSmtpError(550, 'No such mailbox') : undefined);
    },
    onData(stream, session, callback) {
      storeMessage(mailbox, stream, session).then(() => callback(), callback);
    },
  });
}
