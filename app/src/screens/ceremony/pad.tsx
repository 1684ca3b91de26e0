import { PAD, strokePath, type Drawing, type Stroke } from '@handfast/core/ceremony/drawing';
import { RESTING_PEN } from '@handfast/core/ceremony/keyboard-pen';
import { signing } from '@handfast/core/lang/signing';
import { palette, PAPER } from '@handfast/core/palette';
import { useMemo, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Text } from '@/components/text';
import { useColors, useWords } from '@/contexts/preferences';
import { radius, space } from '@/theme';
import { Aside } from './device-steps';
import { usePen } from './use-pen';

interface PadProps {
  drawing: Drawing;
  name: string | null;
  onStroke(stroke: Stroke): void;
}

export function Pad({ drawing, name, onStroke }: PadProps): ReactNode {
  const words = useWords(signing);
  const { pen, gesture, handlers } = usePen(onStroke);
  // Only the stroke under the finger is worked out again at each move.
  const dried = useMemo(() => drawing.map(strokePath).join(''), [drawing]);
  // A shadow draws the edge, because a border would shift the ink away from the finger.
  const frame = {
    maxWidth: useWindowDimensions().height * 0.8,
    boxShadow: `0 0 0 1px ${useColors().outline}`,
  };
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          {...handlers}
          accessible
          role="application"
          aria-label={words.pad}
          tabIndex={0}
          style={[styles.pad, frame]}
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
            style={styles.ink}
          >
            <G
              fill="none"
              stroke={PAPER.ink}
              strokeWidth={PAD.penWidth}
              strokeLinecap="round"
              strokeLinejoin="round"
            >
              <Path d={dried} />
              <Path d={strokePath(pen.stroke)} />
              {pen.at !== RESTING_PEN.at && (
                <Circle cx={pen.at[0]} cy={pen.at[1]} r={pen.stroke.length ? 2 : 8} />
              )}
            </G>
          </Svg>
        </View>
      </GestureDetector>
      <Aside text={Platform.OS === 'web' && words.padKeys} />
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
  ink: { position: 'absolute', pointerEvents: 'none' },
});
