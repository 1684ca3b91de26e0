import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/contexts/preferences';
import { radius, space } from '@/theme';

interface ProgressBarsProps {
  total: number;
  done: number;
  /** Marks the bar after the done ones as the step under way. */
  current?: boolean;
}

/** One bar for each signature or step. The same count always stands beside it in words. */
export function ProgressBars({ total, done, current }: ProgressBarsProps): ReactNode {
  const { success, primary, line } = useColors();
  const colorOf = (index: number): string =>
    index < done ? success : current && index === done ? primary : line;
  return (
    <View aria-hidden style={[styles.bars, { gap: total > 12 ? 2 : space.xs }]}>
      {Array.from({ length: Math.max(total, 1) }, (_, index) => (
        <View key={index} style={[styles.bar, { backgroundColor: colorOf(index) }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row' },
  bar: { flex: 1, height: 5, borderRadius: radius.round },
});
