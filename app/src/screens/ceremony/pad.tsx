import { PAD, strokePath, type Drawing, type Stroke } from '@handfast/core/ceremony/drawing';

import type { PenController } from '@handfast/core/ceremony/pen';
import { signing } from '@handfast/core/lang/signing';
import { palette, PAPER } from '@handfast/core/palette';
import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Text } from '@/components/text';
import { useColors, useWords } from '@/contexts/preferences';
import { ceremonyWords } from '@/lang/ceremony';
import { radius, space } from '@/theme';
import { StepHint } from './step-hint';
import { usePen } from './use-pen';

interface PadProps {
  drawing: Drawing;
  name: string | null;
  onStroke(stroke: Stroke): void;
}

/** The only component that renders on every touch event. */
function ActiveStroke({
  controller,
  isCursorVisible,
}: {
  controller: PenController;
  isCursorVisible: boolean;
}): ReactNode {
  const { cursor, stroke } = useSyncExternalStore(controller.subscribe, controller.getState);
  return (
    <>
      <Path d={strokePath(stroke)} />
      {isCursorVisible && <Circle cx={cursor[0]} cy={cursor[1]} r={stroke.length ? 2 : 8} />}
    </>
  );
}

export function Pad({ drawing, name, onStroke }: PadProps): ReactNode {
  const messages = { ...useWords(signing), ...useWords(ceremonyWords) };
  const { controller, isCursorVisible, gesture, viewProps } = usePen(onStroke);

  const completedPath = useMemo(() => drawing.map(strokePath).join(''), [drawing]);
  // The outline is a shadow because a border would offset the SVG from the gesture's coordinates.
  const frameStyle = {
    maxWidth: useWindowDimensions().height * 0.8,
    boxShadow: `0 0 0 1px ${useColors().outline}`,
  };
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          {...viewProps}
          accessible
          role="application"
          aria-label={messages.pad}
          accessibilityHint={messages.padHint}
          tabIndex={0}
          style={[styles.pad, frameStyle]}
        >
          <View style={styles.baseline}>
            <Text variant="caption" numberOfLines={1} style={{ color: palette.light.muted }}>
              {name}
            </Text>
          </View>
          <Svg
            aria-hidden
            viewBox={`0 0 ${PAD.width} ${PAD.height}`}
            width="100%"
            height="100%"
            style={styles.canvas}
          >
            <G
              fill="none"
              stroke={PAPER.ink}
              strokeWidth={PAD.penWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              <Path d={completedPath} />
              <ActiveStroke controller={controller} isCursorVisible={isCursorVisible} />
            </G>
          </Svg>
        </View>
      </GestureDetector>
      <StepHint text={isCursorVisible && messages.padKeys} />
    </>
  );
}

const styles = StyleSheet.create({
  pad: {
    width: '100%',
    aspectRatio: PAD.width / PAD.height,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    borderRadius: radius.card,
    backgroundColor: PAPER.sheet,
  },
  baseline: {
    marginHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: palette.light.line,
  },
  canvas: { position: 'absolute', pointerEvents: 'none' },
});
