import { showDate } from '@handfast/core/lang/dates';
import { LOCALES } from '@handfast/core/lang/language';
import { EARLIEST_BIRTH_DATE, localDay } from '@handfast/core/people/age';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable } from 'react-native';
import { useLanguage } from '@/contexts/preferences';
import { layout } from '@/theme';
import { FieldFrame, useFieldBox, type FieldWords } from './field';
import { Icon } from './icon';
import { Text } from './text';

export interface BirthDateFieldProps extends FieldWords {
  /** YYYY-MM-DD, or empty. */
  value: string;
  onChange(day: string): void;
}

const noon = (day: string): string => `${day}T12:00:00.000Z`;

export function BirthDateField({ value, onChange, ...words }: BirthDateFieldProps): ReactNode {
  const language = useLanguage();
  const [unfolded, setUnfolded] = useState(false);
  const today = localDay(new Date());
  const shown = value && showDate(noon(value), 'day', language, 'UTC');
  const picker = {
    value: new Date(noon(value || today)),
    // A birthday is a day, not an instant: in UTC no zone, and no zone's history, can move it.
    timeZoneName: 'UTC',
    // Given only a maximum, Android's picker stops at 1970.
    minimumDate: new Date(noon(EARLIEST_BIRTH_DATE)),
    maximumDate: new Date(noon(today)),
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(0, 10)),
  };
  const open = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...picker, startOnYearSelection: true });
    else setUnfolded(!unfolded);
  };
  return (
    <FieldFrame {...words}>
      <Pressable
        role="button"
        aria-label={words.label}
        aria-valuetext={shown}
        onPress={open}
        style={[useFieldBox(unfolded, Boolean(words.error)), layout.row]}
      >
        <Text variant="input" style={layout.fill}>
          {shown}
        </Text>
        <Icon name="calendar-outline" color="muted" />
      </Pressable>
      {unfolded && <DateTimePicker {...picker} display="spinner" locale={LOCALES[language]} />}
    </FieldFrame>
  );
}
