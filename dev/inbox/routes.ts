import { setTimeout as sleep } from 'node:timers/promises';
import { Router } from 'express';
import type { Mailbox } from './mailbox';
import { renderMessageList, renderInboxPage } from './page';

export const SMS_PATH = '/cgi-bin/sendsms';

/** The inbox page, and a gateway that answers as Kannel does. */
export function createInboxRouter(mailbox: Mailbox): Router {
  const { messages } = mailbox;
  return Router()
    .get('/', (_request, response) => void response.send(renderInboxPage(messages)))
    .get('/list', (_request, response) => void response.send(renderMessageList(messages)))
    .get('/messages/:index', ({ params }, response, next) => {
      const html = messages[Number(params.index)]?.html;
      return html ? void response.send(html) : next();
    })
    .get('/messages/:index/files/:file', ({ params }, response, next) => {
      const file = messages[Number(params.index)]?.attachments[Number(params.file)];
      return file ? void response.attachment(file.name).send(file.bytes) : next();
    })
    .get(SMS_PATH, async ({ query }, response) => {
      const [to, text] = [String(query.to), String(query.text)];
      if (mailbox.isUnavailable) return void response.status(503).send('Temporal failure, try again later.');
      if (mailbox.isRejected(to)) return void response.status(400).send('Number(s) has/have been denied.');
      messages.push({
        channel: 'phone',
        to,
        subject: text.replace(/\n.*/s, ''),
        text,
        html: null,
        attachments: [],
        at: new Date().toISOString(),
      });
      if (mailbox.responseDelayMs) await sleep(mailbox.responseDelayMs);
      response.status(202).send('0: Accepted for delivery');
    });
}
