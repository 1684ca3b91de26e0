import { extendStroke, padPoint, type Stroke } from '@handfast/core/ceremony/drawing';
import { pressKey, RESTING_PEN, type Pen } from '@handfast/core/ceremony/keyboard-pen';
import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

interface PenControls {
  gesture: PanGesture;
  /** For the pad's view. Keys and focus reach it only in a browser. */
  handlers: {
    onLayout(event: LayoutChangeEvent): void;
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }): void;
    onBlur(): void;
  };
}

/** Touches can come faster than renders, so the pen is kept here and each change is passed on to be shown. */
function penControls(show: (pen: Pen) => void, onStroke: (stroke: Stroke) => void): PenControls {
  let pen = RESTING_PEN;
  let width: number | undefined;

  function move(next: Pen): void {
    if (pen.stroke.length && !next.stroke.length) onStroke(pen.stroke);
    show((pen = next));
  }
  const follow = ({ x, y }: { x: number; y: number }): void =>
    move({ ...pen, stroke: extendStroke(pen.stroke, padPoint(x, y, width)) });
  const lift = (): void => move({ ...pen, stroke: [] });

  return {
    // With no distance to travel first, the pad claims the touch before the screen can scroll.
    gesture: Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .withTestId('pad')
      .onBegin(follow)
      .onUpdate(follow)
      .onFinalize(lift),
    handlers: {
      onLayout: ({ nativeEvent }) => void (width = nativeEvent.layout.width),
      onKeyDown(event) {
        const next = pressKey(pen, event.nativeEvent.key);
        if (!next) return;
        event.preventDefault();
        move(next);
      },
      onBlur: lift,
    },
  };
}

export function usePen(onStroke: (stroke: Stroke) => void): PenControls & { pen: Pen } {
  const [pen, setPen] = useState(RESTING_PEN);
  return { pen, ...useMemo(() => penControls(setPen, onStroke), [onStroke]) };
}
