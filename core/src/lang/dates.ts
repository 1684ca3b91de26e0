import type { Instant } from '../time';
import { LOCALES, type Language } from './language';

const DAY = { day: 'numeric', month: 'long', year: 'numeric' } as const;
const TIME = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
const STYLES = {
  /** 7 January 2027 */
  day: DAY,
  /** 7 Jan 2027, 16:21 */
  short: { ...DAY, ...TIME, month: 'short' },
  /** 7 January 2027 at 16:21 GMT */
  full: { ...DAY, ...TIME, timeZoneName: 'short' },
} as const;

type DateStyle = keyof typeof STYLES;

// Making a formatter costs a hundred times more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** In the reader's own zone unless another is named. */
export function formatDate(
  instant: Instant,
  style: DateStyle,
  language: Language,
  timeZone?: string,
): string {
  const key = [style, language, timeZone].join();
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat(LOCALES[language], { ...STYLES[style], timeZone });
  formatters.set(key, formatter);
  return formatter.format(new Date(instant));
}
