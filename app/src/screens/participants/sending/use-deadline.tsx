import { formatDate } from '@handfast/core/lang/dates';
import { LIFETIME } from '@handfast/core/limits';
import { DAY, addMilliseconds, type Instant } from '@handfast/core/time';
import { useState, type ReactNode } from 'react';
import { PickerField } from '@/components/picker-field';
import { useLanguage, useWords } from '@/contexts/preferences';
import { sendingWords } from '@/lang/sending';

const DEFAULT_DEADLINE_DAYS = LIFETIME.defaultDeadline / DAY;
const DAY_CHOICES = [3, 7, 14, DEFAULT_DEADLINE_DAYS, 60, 90, 180, 365];

export function useDeadline(): { expiresAt?: Instant; field: ReactNode } {
  const language = useLanguage();
  const words = useWords(sendingWords);
  const [days, setDays] = useState(DEFAULT_DEADLINE_DAYS);
  const deadline = addMilliseconds(new Date().toISOString(), days * DAY);
  return {
    // The usual deadline is left to the server, whose clock is surer than a phone's.
    expiresAt: days === DEFAULT_DEADLINE_DAYS ? undefined : deadline,
    field: (
      <PickerField
        label={words.deadline}
        hint={words.expiresOn(formatDate(deadline, 'day', language))}
        options={DAY_CHOICES.map((count) => ({ value: String(count), label: words.inDays(count) }))}
        value={String(days)}
        onChange={(value) => setDays(Number(value))}
      />
    ),
  };
}
