import type { Channel, DeliveryFailure } from '@handfast/core/agreement/model';
import type { Services } from '../context';
import { emailHtml, emailText } from './email-layout';
import type { MessageContent } from './message-content';
import { DeliveryError } from './delivery-error';

/** Sends a letter by the contact's channel. Gives the reason if it was not taken. */
export async function sendMessage(
  { mail, sms, settings, logger }: Services,
  { channel, contact }: { channel: Channel; contact: string },
  letter: MessageContent,
): Promise<DeliveryFailure | null> {
  try {
    if (channel === 'email') {
      const { subject, attachments } = letter;
      await mail.send({
        to: contact,
        subject,
        attachments,
        text: emailText(letter),
        html: emailHtml(letter, settings.publicUrl),
      });
    } else if (sms) await sms.send(contact, letter.smsText);
    else return 'unreachable';
    return null;
  } catch (error) {
    if (!(error instanceof DeliveryError)) throw error;
    logger.warn({ channel, failure: error.failure, code: error.code }, 'message not taken');
    return error.failure;
  }
}
