import type { Channel, DeliveryFailure } from '@handfast/core/agreement/model';
import type { Services } from '../context';
import { emailHtml, emailText } from './email-layout';
import type { MessageContent } from './message-content';
import { DeliveryError } from './delivery-error';

/** Sends `content` to `contact` by `channel`. Returns the failure, or null if the message was accepted. */
export async function sendMessage(
  { mail, sms, settings, logger }: Services,
  { channel, contact }: { channel: Channel; contact: string },
  content: MessageContent,
): Promise<DeliveryFailure | null> {
  try {
    if (channel === 'email') {
      const { subject, attachments } = content;
      await mail.send({
        to: contact,
        subject,
        attachments,
        text: emailText(content),
        html: emailHtml(content, settings.publicUrl),
      });
    } else if (sms) await sms.send(contact, content.smsText);
    else return 'unreachable';
    return null;
  } catch (error) {
    if (!(error instanceof DeliveryError)) throw error;
    logger.warn({ channel, failure: error.failure, code: error.code }, 'message not taken');
    return error.failure;
  }
}
