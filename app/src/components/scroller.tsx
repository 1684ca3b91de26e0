import type { ReactNode, Ref } from 'react';
import { Platform, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { layout, space } from '@/theme';

interface ScrollerProps extends ScrollViewProps {
  /** Takes only the height that its content needs. */
  fit?: boolean;
  ref?: Ref<ScrollView>;
}

/** A screen's centred column, for a list's `contentContainerStyle`. */
export const columnContent = {
  ...layout.column,
  flexGrow: 1,
  gap: space.md,
  paddingTop: space.xs,
  paddingBottom: space.xl,
};

export function Scroller({ fit, contentContainerStyle, ...rest }: ScrollerProps): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={!fit}
      // Safari lets a keyboard scroll only what it can focus.
      tabIndex={Platform.OS === 'web' && !fit ? 0 : undefined}
      style={fit && styles.fit}
      contentContainerStyle={[columnContent, contentContainerStyle]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ fit: { flexGrow: 0 } });
