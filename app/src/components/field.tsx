import { useEffect, useId, useRef, useState, type ReactNode } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { useColors } from '@/contexts/preferences';
import { MAX_FONT_SCALE, NO_OUTLINE, layout, radius, size, space, typography } from '@/theme';
import { Text } from './text';
import { useAnnounce } from './use-announce';

export interface FieldTextProps {
  label: string;
  hint?: string;
  error?: string | null;
}

/** The edge of anything that is filled in. It thickens without moving what is inside. */
export function useFieldBox(focused: boolean, invalid: boolean): ViewStyle & TextStyle {
  const colors = useColors();
  const borderWidth = focused ? 2 : 1;
  return {
    minHeight: size.control,
    borderRadius: radius.field,
    borderWidth,
    borderColor: invalid ? colors.danger : focused ? colors.primary : colors.outline,
    paddingHorizontal: space.lg - borderWidth,
  };
}

export function FieldError({
  error,
  id,
  center,
}: {
  error?: string | null;
  id?: string;
  center?: boolean;
}): ReactNode {
  useAnnounce(error);
  if (!error) return null;
  return (
    <Text id={id} role="alert" variant="label" color="danger" center={center}>
      {error}
    </Text>
  );
}

export function FieldFrame({
  label,
  hint,
  error,
  noteId,
  children,
}: FieldTextProps & { noteId?: string; children: ReactNode }): ReactNode {
  return (
    <View style={layout.tight}>
      <Text aria-hidden variant="label" color="muted">
        {label}
      </Text>
      {children}
      <FieldError id={noteId} error={error} />
      {hint && !error ? (
        <Text id={noteId} variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function Field({
  label,
  hint,
  error,
  onBlur,
  style,
  ...input
}: FieldTextProps & TextInputProps): ReactNode {
  const colors = useColors();
  const noteId = useId();
  const ref = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  // Focus also scrolls a field at fault into view.
  useEffect(() => {
    if (error) ref.current?.focus();
  }, [error]);
  return (
    <FieldFrame label={label} hint={hint} error={error} noteId={noteId}>
      <TextInput
        ref={ref}
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? noteId : undefined}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...input}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          useFieldBox(focused, Boolean(error)),
          styles.input,
          input.multiline && styles.multiline,
          { color: colors.text },
          style,
        ]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { ...typography.input, ...NO_OUTLINE },
  multiline: { minHeight: 2 * size.control, paddingVertical: space.md, textAlignVertical: 'top' },
});
