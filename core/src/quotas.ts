import { refuse, type ErrorCode } from './errors';
import { DAY, MINUTE, type Instant } from './time';

const QUOTAS = {
  codeSends: { limit: 3, window: 15 * MINUTE, refusal: 'too_many_codes' },
  codeMisses: { limit: 30, window: DAY, refusal: 'too_many_misses' },
  resends: { limit: 5, window: DAY, refusal: 'too_many_resends' },
  invitations: { limit: 300, window: DAY, refusal: 'too_many_invitations' },
  networkCodes: { limit: 200, window: 15 * MINUTE, refusal: 'too_many_requests' },
  verifyMisses: { limit: 100, window: 15 * MINUTE, refusal: 'too_many_requests' },
} satisfies Record<string, { limit: number; window: number; refusal: ErrorCode }>;

type QuotaName = keyof typeof QUOTAS;

/** No quota remembers anything for longer. */
export const LONGEST_WINDOW = DAY;

export interface QuotaUse {
  quota: QuotaName;
  /** Whose allowance it is. */
  subject: string;
  count?: number;
}

/** Takes the times, in milliseconds, of earlier uses, and gives those to keep. The window slides. */
export function consumeQuota({ quota, count = 1 }: QuotaUse, uses: number[], now: Instant): number[] {
  const { limit, window, refusal } = QUOTAS[quota];
  const time = Date.parse(now);
  const recent = uses.filter((use) => use > time - window);
  const excess = recent.length + count - limit;
  if (excess > 0) {
    const freeAt = (recent[excess - 1] ?? time) + window;
    refuse(refusal, { limit, retryAfterSeconds: Math.ceil((freeAt - time) / 1000) });
  }
  return [...recent, ...Array<number>(count).fill(time)];
}
