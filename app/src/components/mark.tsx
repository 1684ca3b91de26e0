import { MARK } from '@handfast/core/palette';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

export function Mark({ size }: { size: number }): ReactNode {
  return (
    <View accessible role="img" aria-label="Handfast">
      <Svg width={size} height={size} viewBox={`0 0 ${MARK.size} ${MARK.size}`}>
        <Rect width={MARK.size} height={MARK.size} rx={MARK.cornerRadius} fill={MARK.ground} />
        {[MARK.posts, MARK.stroke].map(({ path, color, width }) => (
          <Path key={path} d={path} stroke={color} strokeWidth={width} strokeLinecap="round" fill="none" />
        ))}
      </Svg>
    </View>
  );
}
