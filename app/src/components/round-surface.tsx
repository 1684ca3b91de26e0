import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useColors } from '@/contexts/preferences';
import { SHADOW } from '@/theme';

export function RoundSurface({ style, children }: ViewProps): ReactNode {
  const { background, line } = useColors();
  return (
    <View
      style={[style, { backgroundColor: background, borderColor: line, borderWidth: 1, boxShadow: SHADOW }]}
    >
      {children}
    </View>
  );
}
