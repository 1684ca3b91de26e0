import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useColors } from '@/contexts/preferences';
import { radius, space } from '@/theme';

const MAX_FRAME_SIZE = 220;
const BRACKETS_PATH = 'M2 24v-8Q2 2 16 2h8M76 2h8q14 0 14 14v8M98 76v8q0 14-14 14h-8M24 98h-8Q2 98 2 84v-8';
/** Hex alpha that keeps text contrast above 4.5 when the camera points at white paper. */
const LABEL_BACKGROUND_ALPHA = 'B3';

interface ViewfinderProps {
  message: string;
  /** Draws a QR icon in the frame while there is no camera preview. */
  showsPlaceholder: boolean;
}

export function Viewfinder({ message, showsPlaceholder }: ViewfinderProps): ReactNode {
  const colors = useColors();
  const frameSize = Math.min(MAX_FRAME_SIZE, useWindowDimensions().height * 0.28);
  return (
    <View style={styles.container}>
      <View aria-hidden style={[styles.frame, { width: frameSize, height: frameSize }]}>
        <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Path d={BRACKETS_PATH} fill="none" stroke={colors.text} strokeWidth={3} strokeLinecap="round" />
        </Svg>
        {showsPlaceholder && <Icon name="qr-code" size={frameSize / 2} color="line" />}
      </View>
      <View style={[styles.label, { backgroundColor: colors.background + LABEL_BACKGROUND_ALPHA }]}>
        <Text role="status" center>
          {message}
        </Text>
      </View>
    </View>
  );
}

/** Darkens the camera preview, most at the top and bottom, where the title and the buttons are. */
export function PreviewScrim(): ReactNode {
  const { background } = useColors();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="scrim" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={background} stopOpacity={0.85} />
          <Stop offset="0.45" stopColor={background} stopOpacity={0.3} />
          <Stop offset="1" stopColor={background} stopOpacity={0.8} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#scrim)" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingTop: space.xl,
  },
  frame: { alignItems: 'center', justifyContent: 'center' },
  label: { borderRadius: radius.card, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
