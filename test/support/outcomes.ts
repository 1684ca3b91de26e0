import { isRefusal } from '@handfast/core/errors';

/** Resolves to 'ok' if `request` succeeds, or to the error code if it is refused. */
export async function getOutcome(request: Promise<unknown>): Promise<string> {
  try {
    await request;
    return 'ok';
  } catch (error) {
    if (isRefusal(error)) return error.code;
    throw error;
  }
}

/** Resolves to the number of `requests` for each outcome, such as `{ ok: 3, too_many_codes: 7 }`. */
export async function countOutcomes(requests: Promise<unknown>[]): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const outcome of await Promise.all(requests.map(getOutcome))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** Returns a six-digit code that differs from `correctCode`. */
export function getWrongCode(correctCode: string): string {
  return correctCode === '000000' ? '000001' : '000000';
}
