import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useColors } from '@/contexts/preferences';
import { layout, space, typography } from '@/theme';
import { FieldFrame, useFieldBox, type FieldTextProps } from './field';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface PickerFieldProps<T> extends FieldTextProps {
  options: readonly { value: T; label: string; icon?: IconName }[];
  value: T;
  onChange(value: T): void;
}

/** On iOS the wheel expands below the field. Elsewhere a transparent native picker covers the field. */
export function PickerField<T extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps<T>): ReactNode {
  const colors = useColors();
  const [isActive, setIsActive] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  // Android's menu keeps the theme that the activity started with, so its colors are set explicitly.
  const androidItemStyle = { color: colors.text, backgroundColor: colors.card };
  const items = options.map((option) => (
    <Picker.Item key={option.value} value={option.value} label={option.label} style={androidItemStyle} />
  ));
  const labelWithValue = `${fieldProps.label}, ${selectedOption?.label}`;
  const pickerProps = {
    // TalkBack reads the label instead of the selected item.
    accessibilityLabel: Platform.OS === 'android' ? labelWithValue : fieldProps.label,
    selectedValue: value,
    onValueChange: (next: T) => onChange(next),
  };
  const valueBox = (
    <View aria-hidden style={[useFieldBox(isActive, Boolean(fieldProps.error)), styles.valueBox]}>
      {selectedOption?.icon && <Icon name={selectedOption.icon} color="primary" />}
      <Text variant="input" style={layout.fill}>
        {selectedOption?.label}
      </Text>
      <Icon name="chevron-down" size={18} color="muted" />
    </View>
  );

  if (Platform.OS !== 'ios') {
    return (
      <FieldFrame {...fieldProps}>
        <View>
          {valueBox}
          <Picker
            {...pickerProps}
            mode="dropdown"
            onFocus={() => setIsActive(true)}
            onBlur={() => setIsActive(false)}
            style={styles.transparent}
          >
            {items}
          </Picker>
        </View>
      </FieldFrame>
    );
  }
  const toggleWheel = (): void => {
    Keyboard.dismiss();
    setIsActive(!isActive);
  };
  return (
    <FieldFrame {...fieldProps}>
      <Pressable role="button" aria-label={labelWithValue} aria-expanded={isActive} onPress={toggleWheel}>
        {valueBox}
      </Pressable>
      {isActive && (
        <Picker {...pickerProps} itemStyle={{ ...typography.input, color: colors.text }}>
          {items}
        </Picker>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  valueBox: { ...layout.row, gap: space.sm, paddingVertical: space.sm },
  transparent: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    // TalkBack skips a view whose opacity is 0.
    opacity: Platform.OS === 'android' ? 0.01 : 0,
    fontSize: 16,
  },
});
