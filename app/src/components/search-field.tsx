import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useColors } from '@/contexts/preferences';
import { MAX_FONT_SCALE, NO_OUTLINE, layout, typography } from '@/theme';
import { useFieldBox } from './field';
import { Icon } from './icon';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[useFieldBox(isFocused, false), layout.row]}>
      <Icon name="search" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="always"
        enterKeyHint="search"
        style={[styles.input, { color: colors.text }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { ...typography.input, ...NO_OUTLINE, flex: 1, minWidth: 0, alignSelf: 'stretch', padding: 0 },
});
