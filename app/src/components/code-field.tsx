import { parseCodeInput } from '@handfast/core/ceremony/code-input';
import { formatCodeCountdown } from '@handfast/core/lang/code-countdown';
import { CODE_LENGTH } from '@handfast/core/people/one-time-code';
import type { Instant } from '@handfast/core/time';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useLanguage, useWords } from '@/contexts/preferences';
import { common } from '@/lang/common';
import { layout, space } from '@/theme';
import { FieldError, useFieldBox } from './field';
import { Text } from './text';

function Box({ digit, active, invalid }: { digit?: string; active: boolean; invalid: boolean }): ReactNode {
  return (
    <View aria-hidden style={[useFieldBox(active, invalid), styles.box]}>
      <Text variant="title" maxFontSizeMultiplier={1.5}>
        {digit}
      </Text>
    </View>
  );
}

interface CodeFieldProps {
  value: string;
  onChange(digits: string): void;
  /** Called when the sixth digit arrives. */
  onComplete(code: string): void;
  error?: string | null;
}

/** One transparent input covers the six boxes, so autofill, paste and screen readers use a standard field. */
export function CodeField({ value, onChange, onComplete, error }: CodeFieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const handleChangeText = (text: string): void => {
    const code = parseCodeInput(text, value);
    onChange(code);
    if (code.length === CODE_LENGTH && code !== value) onComplete(code);
  };
  const cursorIndex = Math.min(value.length, CODE_LENGTH - 1);
  return (
    <View style={layout.stack}>
      <View style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <Box
            key={index}
            digit={value[index]}
            active={focused && index === cursorIndex}
            invalid={Boolean(error)}
          />
        ))}
        <TextInput
          aria-label={useWords(common).code}
          aria-invalid={Boolean(error)}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError error={error} center />
    </View>
  );
}

export function CodeCountdown({ expiresAt }: { expiresAt: Instant }): ReactNode {
  const language = useLanguage();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1_000);
    return () => clearInterval(timer);
  }, []);
  return (
    <Text variant="label" color="muted" center>
      {formatCodeCountdown(Date.parse(expiresAt) - now, language)}
    </Text>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: space.sm, width: '100%', maxWidth: 380, alignSelf: 'center' },
  box: { flex: 1, minHeight: 60, paddingHorizontal: 0, alignItems: 'center', justifyContent: 'center' },
  // iOS sends no touch, and so offers no Paste, to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent', fontSize: 16 },
});
