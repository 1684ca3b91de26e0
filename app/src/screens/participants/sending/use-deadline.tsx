import { showDate } from '@handfast/core/lang/dates';
import { LIFETIME } from '@handfast/core/limits';
import { DAY, later, type Instant } from '@handfast/core/time';
import { useState, type ReactNode } from 'react';
import { PickerField } from '@/components/picker-field';
import { useLanguage, useWords } from '@/contexts/preferences';
import { sendingWords } from '@/lang/sending';

const USUAL_DAYS = LIFETIME.defaultDeadline / DAY;
const DAY_CHOICES = [3, 7, 14, USUAL_DAYS, 60, 90, 180, 365];

export function useDeadline(): { expiresAt?: Instant; field: ReactNode } {
  const language = useLanguage();
  const words = useWords(sendingWords);
  const [days, setDays] = useState(USUAL_DAYS);
  const deadline = later(new Date().toISOString(), days * DAY);
  return {
    // The usual deadline is left to the server, whose clock is surer than a phone's.
    expiresAt: days === USUAL_DAYS ? undefined : deadline,
    field: (
      <PickerField
        label={words.deadline}
        hint={words.expiresOn(showDate(deadline, 'day', language))}
        options={DAY_CHOICES.map((count) => ({ value: String(count), label: words.inDays(count) }))}
        value={String(days)}
        onChange={(value) => setDays(Number(value))}
      />
    ),
  };
}
