import { PAD, padPoint, type Stroke } from '@handfast/core/ceremony/drawing';
import { createPenController, type PenController } from '@handfast/core/ceremony/pen';
import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';

interface PenBindings {
  controller: PenController;
  isCursorVisible: boolean;
  gesture: PanGesture;
  /** Props for the pad's view. Key events fire only in a browser. */
  viewProps: {
    onLayout(event: LayoutChangeEvent): void;
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault(): void }): void;
    onKeyUp(): void;
    onBlur(): void;
  };
}

interface PanEvent {
  x: number;
  y: number;
  pointerType: PointerType;
}

/**
 * Babel compiles gesture callbacks to worklets, which capture variables by value, so all mutable state is in
 * `controller`. In a browser, Space and Enter also arrive here as pointer events with `PointerType.KEY`.
 */
function createPanGesture(controller: PenController, padWidth: number): PanGesture {
  const addPoint = ({ x, y, pointerType }: PanEvent): void => {
    if (pointerType !== PointerType.KEY) controller.addPoint(padPoint(x, y, padWidth));
  };
  const endStroke = ({ pointerType }: PanEvent): void => {
    if (pointerType !== PointerType.KEY) controller.endStroke();
  };
  // With a minimum distance of 0 the gesture activates before the enclosing ScrollView starts to scroll.
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .withTestId('pad')
    .onBegin(addPoint)
    .onUpdate(addPoint)
    .onFinalize(endStroke);
}

export function usePen(onStrokeEnd: (stroke: Stroke) => void): PenBindings {
  const [padWidth, setPadWidth] = useState<number>(PAD.width);
  const [isCursorVisible, setCursorVisible] = useState(false);
  const controller = useMemo(() => createPenController(onStrokeEnd), [onStrokeEnd]);
  return {
    controller,
    isCursorVisible,
    gesture: useMemo(() => createPanGesture(controller, padWidth), [controller, padWidth]),
    viewProps: {
      onLayout: ({ nativeEvent }) => setPadWidth(nativeEvent.layout.width),
      onKeyDown(event) {
        if (controller.handleKey(event.nativeEvent.key)) event.preventDefault();
      },
      // Also fires for the Tab key that moved the focus to the pad.
      onKeyUp: () => setCursorVisible(true),
      onBlur() {
        setCursorVisible(false);
        controller.endStroke();
      },
    },
  };
}
