import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useColors } from '@/contexts/preferences';
import { layout, space, typography } from '@/theme';
import { FieldFrame, useFieldBox, type FieldWords } from './field';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface PickerFieldProps<T> extends FieldWords {
  options: readonly { value: T; label: string; icon?: IconName }[];
  value: T;
  onChange(value: T): void;
}

/** iOS unfolds its wheel under the field. Elsewhere the platform's own menu lies unseen over it. */
export function PickerField<T extends string>({
  options,
  value,
  onChange,
  ...words
}: PickerFieldProps<T>): ReactNode {
  const colors = useColors();
  const [active, setActive] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const items = options.map((option) => (
    <Picker.Item key={option.value} value={option.value} label={option.label} />
  ));
  const picker = {
    accessibilityLabel: words.label,
    selectedValue: value,
    onValueChange: (next: T) => onChange(next),
  };
  const face = (
    <View aria-hidden style={[useFieldBox(active, Boolean(words.error)), styles.face]}>
      {chosen?.icon && <Icon name={chosen.icon} color="primary" />}
      <Text variant="input" style={layout.fill}>
        {chosen?.label}
      </Text>
      <Icon name="chevron-down" size={18} color="muted" />
    </View>
  );

  if (Platform.OS !== 'ios') {
    return (
      <FieldFrame {...words}>
        <View>
          {face}
          <Picker
            {...picker}
            mode="dropdown"
            onFocus={() => setActive(true)}
            onBlur={() => setActive(false)}
            style={styles.unseen}
          >
            {items}
          </Picker>
        </View>
      </FieldFrame>
    );
  }
  const unfold = (): void => {
    Keyboard.dismiss();
    setActive(!active);
  };
  return (
    <FieldFrame {...words}>
      <Pressable
        role="button"
        aria-label={`${words.label}, ${chosen?.label}`}
        aria-expanded={active}
        onPress={unfold}
      >
        {face}
      </Pressable>
      {active && (
        <Picker {...picker} itemStyle={{ ...typography.input, color: colors.text }}>
          {items}
        </Picker>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  face: { ...layout.row, gap: space.sm, paddingVertical: space.sm },
  unseen: { position: 'absolute', width: '100%', height: '100%', opacity: 0, fontSize: 16 },
});
