import type { ApiClient } from '@handfast/core/api/client';
import type { Mailbox } from '../inbox/mailbox';

/** The real server or the in-memory API, as sample data and tests control it. */
export interface Backend {
  api: ApiClient;
  mailbox: Mailbox;
  /** Resolves when no queued job is running or due. */
  waitForJobs(): Promise<void>;
  /** Adds `milliseconds` to the backend's clock, then runs the reminders and expirations that became due. */
  advanceClock(milliseconds: number): Promise<void>;
}
