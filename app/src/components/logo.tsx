import { LOGO } from '@handfast/core/logo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <View accessible role="img" aria-label="Handfast">
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
        <Rect width={LOGO.size} height={LOGO.size} rx={LOGO.cornerRadius} fill={LOGO.background} />
        {[LOGO.posts, LOGO.stroke].map(({ path, color, width }) => (
          <Path key={path} d={path} stroke={color} strokeWidth={width} strokeLinecap="round" fill="none" />
        ))}
      </Svg>
    </View>
  );
}
