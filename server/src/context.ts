import type { Instant } from '@handfast/core/time';
import type { Logger } from 'pino';
import type { Database } from './db/database';
import type { Seal } from './evidence/seal';
import type { Mailer } from './messages/smtp';
import type { SmsSender } from './messages/sms';
import type { PdfRenderer } from './pdf/renderer';
import type { Settings } from './settings';

/** What an entry point hands in. */
export interface Services {
  settings: Settings;
  now(): Instant;
  logger: Logger;
  mail: Mailer;
  /** Null where there is no gateway. */
  sms: SmsSender | null;
  pdf: PdfRenderer;
  /** Other origins that serve the app to browsers. If there are any, /app leads to the first. */
  appOrigins: string[];
  paths: { migrations: string; web: string; app: string };
}

export interface Context extends Services, Database {
  seal: Seal;
}
