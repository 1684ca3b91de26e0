import { EARLIEST_BIRTH_DATE, formatLocalIsoDate } from '@handfast/core/people/age';
import { useId, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '@/contexts/preferences';
import { typography } from '@/theme';
import type { BirthDateFieldProps } from './birth-date-field';
import { FieldFrame, useFieldBox } from './field';

const BARE = { flex: 1, padding: 0, border: 0, outline: 0, background: 'none', ...typography.input };

export function BirthDateField({ value, onChange, ...words }: BirthDateFieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const invalid = Boolean(words.error);
  return (
    <FieldFrame {...words} noteId={noteId}>
      <View style={useFieldBox(focused, invalid)}>
        <input
          type="date"
          aria-label={words.label}
          aria-invalid={invalid}
          aria-describedby={invalid ? noteId : undefined}
          autoComplete="bday"
          min={EARLIEST_BIRTH_DATE}
          max={formatLocalIsoDate(new Date())}
          value={value}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{ ...BARE, color: useColors().text }}
        />
      </View>
    </FieldFrame>
  );
}
