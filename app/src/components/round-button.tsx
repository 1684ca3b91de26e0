import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useColors, useWords } from '@/contexts/preferences';
import { common } from '@/lang/common';
import { goBack } from '@/navigation/go-back';
import { size } from '@/theme';
import { Icon, type IconName } from './icon';
import { RoundSurface } from './round-surface';

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  filled?: boolean;
  disabled?: boolean;
}

export function RoundButton({ icon, label, onPress, filled, disabled }: RoundButtonProps): ReactNode {
  const { primary } = useColors();
  const Surface = filled ? View : RoundSurface;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.round, pressed && styles.pressed]}
    >
      <Surface style={[styles.round, filled && { backgroundColor: primary }]}>
        <Icon name={icon} size={22} color={disabled ? 'line' : filled ? 'onPrimary' : 'text'} />
      </Surface>
    </Pressable>
  );
}

export function BackButton({ onPress = goBack }: { onPress?(): void }): ReactNode {
  return <RoundButton icon="chevron-back" label={useWords(common).back} onPress={onPress} />;
}

export function CloseButton({ onPress = goBack }: { onPress?(): void }): ReactNode {
  return <RoundButton icon="close" label={useWords(common).close} onPress={onPress} />;
}

const styles = StyleSheet.create({
  round: {
    width: size.target,
    height: size.target,
    borderRadius: size.target / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Glass stops rendering under a parent that is not fully opaque.
  pressed: { transform: [{ scale: 0.9 }] },
});
