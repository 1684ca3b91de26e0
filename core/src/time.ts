/** UTC ISO 8601 with milliseconds, so that instants compare as strings. */
export type Instant = string;

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

export function addMilliseconds(instant: Instant, milliseconds: number): Instant {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}
