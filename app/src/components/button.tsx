import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { useColors } from '@/contexts/preferences';
import { layout, size, space, type ColorName } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: 'filled' | 'tinted' | 'plain';
  danger?: boolean;
  icon?: IconName;
  /** For a button inside a card or a line of text. */
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** What a screen reader says, where the label leans on what is around it. It must contain the label. */
  spokenLabel?: string;
}

function getButtonColors({ kind = 'filled', danger, disabled }: ButtonProps): {
  foreground: ColorName;
  background?: ColorName;
} {
  const tone = danger ? 'danger' : 'primary';
  if (kind === 'plain') return { foreground: disabled ? 'muted' : tone };
  if (disabled) return { foreground: 'muted', background: 'line' };
  return kind === 'filled'
    ? { foreground: 'onPrimary', background: tone }
    : { foreground: tone, background: `${tone}Tint` };
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, icon, small, busy, disabled, spokenLabel } = props;
  const colors = useColors();
  const { foreground, background } = getButtonColors(props);
  const isLarge = background && !small;
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      // A busy button is not disabled, which would drop the keyboard's focus.
      onPress={() => busy || onPress()}
      style={({ pressed }) => [
        styles.button,
        background && { backgroundColor: colors[background], paddingHorizontal: space.lg },
        isLarge && { minHeight: size.control, paddingHorizontal: space.xl },
        pressed && layout.pressed,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={18} color={foreground} />
      )}
      <Text
        variant={small ? 'labelStrong' : isLarge ? 'heading' : 'strong'}
        color={foreground}
        center
        style={layout.shrink}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    padding: space.xs,
    borderRadius: size.control / 2,
  },
});
