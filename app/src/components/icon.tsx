import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useColors } from '@/contexts/preferences';
import type { ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always beside a word or inside a named control, so screen readers skip it. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
