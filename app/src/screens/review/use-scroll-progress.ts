import { useCallback, useRef, useState } from 'react';
import { Animated, type ScrollViewProps } from 'react-native';
import { space } from '@/theme';

interface ScrollProgress {
  /** Stays true once the end has been visible, and is true without scrolling if the content fits. */
  hasReachedEnd: boolean;
  /** From 0 to 1. */
  fraction: Animated.Value;
  scrollProps: ScrollViewProps;
  /** The end does not count while the text is still rendering in batches. */
  setFullyRendered(isFullyRendered: boolean): void;
}

/** Exceeds the padding below the last line, because a screen reader scrolls only until that line is visible. */
const END_TOLERANCE = space.xl + space.sm;

export function useScrollProgress(): ScrollProgress {
  const [hasReachedEnd, setReachedEnd] = useState(false);
  const [fraction] = useState(() => new Animated.Value(0));
  const metricsRef = useRef({ offset: 0, viewportHeight: 0, contentHeight: 0, isFullyRendered: false });

  const updateMetrics = useCallback(
    (change: Partial<typeof metricsRef.current>) => {
      const { offset, viewportHeight, contentHeight, isFullyRendered } = Object.assign(
        metricsRef.current,
        change,
      );
      if (hasReachedEnd || !viewportHeight || !contentHeight) return;
      const isAtEnd = isFullyRendered && offset + viewportHeight >= contentHeight - END_TOLERANCE;
      fraction.setValue(isAtEnd ? 1 : (offset + viewportHeight) / contentHeight);
      if (isAtEnd) setReachedEnd(true);
    },
    [fraction, hasReachedEnd],
  );

  return {
    hasReachedEnd,
    fraction,
    setFullyRendered: useCallback((isFullyRendered) => updateMetrics({ isFullyRendered }), [updateMetrics]),
    scrollProps: {
      scrollEventThrottle: 16,
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_width, contentHeight) => updateMetrics({ contentHeight }),
      onScroll: ({ nativeEvent: { contentOffset, layoutMeasurement, contentSize } }) =>
        updateMetrics({
          offset: contentOffset.y,
          viewportHeight: layoutMeasurement.height,
          contentHeight: contentSize.height,
        }),
    },
  };
}
