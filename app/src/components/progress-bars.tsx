import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/contexts/preferences';
import { radius, space } from '@/theme';

/** A larger `total` is drawn as one continuous bar. */
const MAX_SEGMENT_COUNT = 12;

interface ProgressBarsProps {
  total: number;
  done: number;
  /** Highlights the segment at index `done` as the current step. */
  current?: boolean;
}

/** One segment per signature or step. Hidden from screen readers, because callers also show the count as text. */
export function ProgressBars({ total, done, current }: ProgressBarsProps): ReactNode {
  const { success, primary, line } = useColors();
  if (total > MAX_SEGMENT_COUNT) {
    return (
      <View aria-hidden style={[styles.bar, { backgroundColor: line }]}>
        <View style={[styles.bar, { width: `${(100 * done) / total}%`, backgroundColor: success }]} />
      </View>
    );
  }
  const getSegmentColor = (index: number): string => {
    if (index < done) return success;
    return current && index === done ? primary : line;
  };
  return (
    <View aria-hidden style={styles.segments}>
      {Array.from({ length: Math.max(total, 1) }, (_, index) => (
        <View key={index} style={[styles.bar, { flex: 1, backgroundColor: getSegmentColor(index) }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', gap: space.xs },
  bar: { height: 5, borderRadius: radius.round },
});
