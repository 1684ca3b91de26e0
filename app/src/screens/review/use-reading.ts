import { useCallback, useRef, useState } from 'react';
import { Animated, type ScrollViewProps } from 'react-native';
import { space } from '@/theme';

interface Reading {
  reachedEnd: boolean;
  /** How much has been in view, from 0 to 1. */
  share: Animated.Value;
  scrollProps: ScrollViewProps;
  onWhole(whole: boolean): void;
}

/** The padding below the last line, which also absorbs the rounding of a zoomed screen. */
const SLACK = space.xl;

/** Follows a scroller to its end. A text that needs no scrolling is at its end from the start. */
export function useReading(): Reading {
  const [reachedEnd, setReachedEnd] = useState(false);
  const [share] = useState(() => new Animated.Value(0));
  const known = useRef({ offset: 0, window: 0, content: 0, whole: false });

  function measure(change: Partial<typeof known.current>): void {
    const { offset, window, content, whole } = Object.assign(known.current, change);
    if (!window || !content) return;
    const atEnd = reachedEnd || (whole && offset + window >= content - SLACK);
    share.setValue(atEnd ? 1 : (offset + window) / content);
    if (atEnd) setReachedEnd(true);
  }

  return {
    reachedEnd,
    share,
    onWhole: useCallback((whole) => void (known.current.whole = whole), []),
    scrollProps: {
      scrollEventThrottle: 16,
      onLayout: ({ nativeEvent }) => measure({ window: nativeEvent.layout.height }),
      onContentSizeChange: (_, content) => measure({ content }),
      onScroll: ({ nativeEvent: { contentOffset, layoutMeasurement, contentSize } }) =>
        measure({ offset: contentOffset.y, window: layoutMeasurement.height, content: contentSize.height }),
    },
  };
}
