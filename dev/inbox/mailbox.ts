import type { Channel } from '@handfast/core/agreement/model';
import type { ExportedFile } from '@handfast/core/api/verify-views';
import type { Instant } from '@handfast/core/time';

export interface ReceivedMessage {
  channel: Channel;
  to: string;
  subject: string;
  text: string;
  html: string | null;
  attachments: ExportedFile[];
  at: Instant;
}

export function extractCode({ subject }: ReceivedMessage): string | undefined {
  return /^\d{6}(?= )/.exec(subject)?.[0];
}

export function extractLink({ text }: ReceivedMessage): string | undefined {
  return /https?:\S+\/s#[\w-]+/.exec(text)?.[0];
}

/** Stores every e-mail and SMS received, oldest first. */
export class Mailbox {
  readonly messages: ReceivedMessage[] = [];
  /** Delivery to these contacts fails permanently (SMTP 550, HTTP 400). */
  readonly rejectedContacts = new Set<string>();
  /** While true, every delivery fails temporarily (SMTP 451, HTTP 503). */
  isUnavailable = false;
  /** Delay before each SMTP or SMS response. */
  responseDelayMs = 0;
  /** An e-mail is received whole, but only this prefix of it is parsed. */
  maxParsedBytes = Infinity;

  getMessagesTo(contact: string): ReceivedMessage[] {
    return this.messages.filter(({ to }) => to === contact);
  }

  getLastCode(contact: string): string {
    return this.findLastValue(contact, extractCode);
  }

  getLastLink(contact: string): string {
    return this.findLastValue(contact, extractLink);
  }

  /** Also rejects addresses that end in `.invalid` and numbers that end in `0000`, for manual testing. */
  isRejected(contact: string): boolean {
    return this.rejectedContacts.has(contact) || /\.invalid$|0000$/.test(contact);
  }

  private findLastValue(contact: string, extract: (message: ReceivedMessage) => string | undefined): string {
    const value = this.getMessagesTo(contact).map(extract).filter(Boolean).at(-1);
    if (!value) throw new Error(`${extract.name} matched no message sent to ${contact}.`);
    return value;
  }
}
