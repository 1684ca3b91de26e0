import { workerData } from 'piscina';
import { createMailer, type Mail, type MailSettings } from './smtp';
import { DeliveryError } from './delivery-error';

/** The fields of `DeliveryError`, which structured cloning would drop from an error. Null means that the mail was accepted. */
export type SendResult = Pick<DeliveryError, 'failure' | 'code'> | null;

const mailer = createMailer(workerData as MailSettings);

export default async function sendMail(mail: Mail): Promise<SendResult> {
  try {
    await mailer.send(mail);
    return null;
  } catch (error) {
    if (error instanceof DeliveryError) return { failure: error.failure, code: error.code };
    throw error;
  }
}
