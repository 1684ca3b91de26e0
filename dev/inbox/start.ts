import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import { createServer } from 'node:http';
import express, { type Express } from 'express';
import { Mailbox } from './mailbox';
import { createInboxRouter, SMS_PATH } from './routes';
import { createSmtpServer } from './smtp';

export interface Inbox {
  mailbox: Mailbox;
  app: Express;
  url: string;
  smtpUrl: string;
  smsUrl: string;
  stop(): Promise<void>;
}

const getPort = (server: Server): number => (server.address() as AddressInfo).port;

export async function startInbox(port = 0, host = '127.0.0.1'): Promise<Inbox> {
  const mailbox = new Mailbox();
  const app = express().use(createInboxRouter(mailbox));
  const web = createServer(app).listen(port, host);
  // Ignores ECONNRESET from a sender that is killed during a message.
  const smtp = createSmtpServer(mailbox).on('error', () => undefined);
  const mail = smtp.listen(0, '127.0.0.1').on('connection', (socket) => socket.setNoDelay());
  await Promise.all([once(web, 'listening'), once(mail, 'listening')]);
  return {
    mailbox,
    app,
    url: `http://localhost:${getPort(web)}`,
    smtpUrl: `smtp://127.0.0.1:${getPort(mail)}`,
    smsUrl: `http://127.0.0.1:${getPort(web)}${SMS_PATH}`,
    async stop() {
      web.close().closeAllConnections();
      await new Promise<void>((closed) => smtp.close(closed));
    },
  };
}
