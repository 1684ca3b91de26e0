import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useColors } from '@/contexts/preferences';
import { layout, size, space } from '@/theme';
import { Text } from './text';
import { useNarrowWindow } from './use-narrow-window';

interface SegmentsProps<T> {
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: T): void;
}

/** Pill-shaped tabs. They scroll sideways where they do not fit. */
export function Segments<T extends string>({ options, value, onChange }: SegmentsProps<T>): ReactNode {
  const colors = useColors();
  const isNarrow = useNarrowWindow();
  return (
    <View style={[styles.track, { backgroundColor: colors.card }]}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        contentContainerStyle={styles.row}
      >
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              style={({ pressed }) => [
                styles.segment,
                selected && { backgroundColor: colors.primary },
                selected && isNarrow && styles.narrowSelected,
                pressed && layout.pressed,
              ]}
            >
              <Text variant="captionStrong" color={selected ? 'onPrimary' : 'muted'} center>
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: size.control / 2, overflow: 'hidden' },
  row: { flexGrow: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: size.target,
    paddingHorizontal: space.xs,
    borderRadius: size.target / 2,
  },
  narrowSelected: { paddingHorizontal: 10 },
});
