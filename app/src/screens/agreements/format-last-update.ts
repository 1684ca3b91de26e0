import { formatDate } from '@handfast/core/lang/dates';
import type { Language } from '@handfast/core/lang/language';
import type { Instant } from '@handfast/core/time';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { agreementsWords } from '@/lang/agreements';

export function formatLastUpdate(at: Instant, language: Language): string {
  const words = agreementsWords[language];
  const minutes = differenceInMinutes(Date.now(), at);
  if (minutes < 1) return words.justNow;
  if (minutes < 60) return words.minutesAgo(minutes);
  if (isToday(at)) return words.hoursAgo(Math.floor(minutes / 60));
  return isYesterday(at) ? words.yesterday : formatDate(at, 'day', language);
}
