import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from '@/contexts/preferences';
import { radius, space } from '@/theme';
import { Text } from './text';

export function Card({ style, ...rest }: ViewProps): ReactNode {
  return <View {...rest} style={[styles.card, { backgroundColor: useColors().card }, style]} />;
}

/** A small label over a strong value. */
export function Labelled({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.labelled}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      {typeof children === 'string' ? (
        <Text variant="strong" selectable>
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColors().line }} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.lg, gap: space.md },
  labelled: { gap: 2 },
});
