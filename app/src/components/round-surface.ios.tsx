import { BlurView } from 'expo-blur';
import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useColors } from '@/contexts/preferences';

export function RoundSurface({ style, children }: ViewProps): ReactNode {
  const { line } = useColors();
  return isLiquidGlassAvailable() && isGlassEffectAPIAvailable() ? (
    <GlassView style={style}>{children}</GlassView>
  ) : (
    <BlurView
      tint="systemMaterial"
      intensity={90}
      style={[style, { overflow: 'hidden', borderColor: line, borderWidth: 1 }]}
    >
      {children}
    </BlurView>
  );
}
