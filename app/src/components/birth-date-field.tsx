import { formatDate } from '@handfast/core/lang/dates';
import { LOCALES } from '@handfast/core/lang/language';
import { EARLIEST_BIRTH_DATE, formatLocalIsoDate } from '@handfast/core/people/age';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable } from 'react-native';
import { useLanguage } from '@/contexts/preferences';
import { layout } from '@/theme';
import { FieldFrame, useFieldBox, type FieldTextProps } from './field';
import { Icon } from './icon';
import { Text } from './text';

export interface BirthDateFieldProps extends FieldTextProps {
  /** YYYY-MM-DD, or empty. */
  value: string;
  onChange(day: string): void;
}

/** The iOS wheels reject any day after `maximumDate`, so starting at today would block most months and days. */
const INITIAL_PICKER_DATE = '1990-01-01';

const toUtcNoon = (day: string): string => `${day}T12:00:00.000Z`;

export function BirthDateField({ value, onChange, ...fieldProps }: BirthDateFieldProps): ReactNode {
  const language = useLanguage();
  const [isExpanded, setIsExpanded] = useState(false);
  const today = formatLocalIsoDate(new Date());
  const formattedDate = value && formatDate(toUtcNoon(value), 'day', language, 'UTC');
  const pickerProps = {
    value: new Date(toUtcNoon(value || INITIAL_PICKER_DATE)),
    // In UTC, the device's time zone cannot shift the picked date.
    timeZoneName: 'UTC',
    // Given only a maximum, Android's picker stops at 1970.
    minimumDate: new Date(toUtcNoon(EARLIEST_BIRTH_DATE)),
    maximumDate: new Date(toUtcNoon(today)),
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(0, 10)),
  };
  const openPicker = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open({ ...pickerProps, startOnYearSelection: true });
    else setIsExpanded(!isExpanded);
  };
  return (
    <FieldFrame {...fieldProps}>
      <Pressable
        role="button"
        aria-label={fieldProps.label}
        aria-valuetext={formattedDate}
        onPress={openPicker}
        style={[useFieldBox(isExpanded, Boolean(fieldProps.error)), layout.row]}
      >
        <Text variant="input" style={layout.fill}>
          {formattedDate}
        </Text>
        <Icon name="calendar-outline" color="muted" />
      </Pressable>
      {isExpanded && <DateTimePicker {...pickerProps} display="spinner" locale={LOCALES[language]} />}
    </FieldFrame>
  );
}
