import { createMailer } from '@handfast/server/messages/smtp';
import { startInbox } from '@handfast/dev/inbox/start';
import { expect, onTestFinished, test } from 'vitest';

test('mail is not sent without TLS to a host that SMTP_URL does not name as loopback', async () => {
  const inbox = await startInbox();
  // The IPv4-mapped form reaches the local inbox, which offers no STARTTLS, but `isLoopback` does not match it.
  const smtpUrl = inbox.smtpUrl.replace('127.0.0.1', '[::ffff:127.0.0.1]');
  const mailer = createMailer({ smtpUrl, mailFrom: 'hello@handfast.test' });
  onTestFinished(async () => {
    mailer.close();
    await inbox.stop();
  });
  const mail = { to: 'sam@example.org', subject: 'Code', text: '123456', html: '123456', attachments: [] };
  await expect(mailer.send(mail)).rejects.toMatchObject({
    failure: 'unreachable',
    code: expect.stringContaining('ETLS'),
  });
  expect(inbox.mailbox.messages).toEqual([]);
});
