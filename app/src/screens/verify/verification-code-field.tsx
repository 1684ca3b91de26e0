import { verifyWords } from '@handfast/core/lang/verify';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Field } from '@/components/field';
import { useWords } from '@/contexts/preferences';
import { font, typography } from '@/theme';

interface VerificationCodeFieldProps {
  text: string;
  isInvalid: boolean;
  autoFocus?: boolean;
  onChangeText(text: string): void;
  onSubmit(): void;
}

/** Has no `maxLength`, because a pasted verification URL is valid input. */
export function VerificationCodeField(props: VerificationCodeFieldProps): ReactNode {
  const words = useWords(verifyWords).type;
  return (
    <Field
      label={words.label}
      hint={words.hint}
      error={props.isInvalid ? words.invalid : null}
      value={props.text}
      placeholder="XXXX-XXXX-XXXX"
      autoFocus={props.autoFocus}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      clearButtonMode="while-editing"
      enterKeyHint="go"
      onChangeText={props.onChangeText}
      onSubmitEditing={props.onSubmit}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: font.mono, fontSize: typography.title.fontSize },
});
