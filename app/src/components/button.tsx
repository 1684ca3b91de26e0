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

function paint({ kind = 'filled', danger, disabled }: ButtonProps): { ink: ColorName; ground?: ColorName } {
  const tone = danger ? 'danger' : 'primary';
  if (kind === 'plain') return { ink: disabled ? 'muted' : tone };
  if (disabled) return { ink: 'muted', ground: 'line' };
  return kind === 'filled' ? { ink: 'onPrimary', ground: tone } : { ink: tone, ground: `${tone}Tint` };
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, icon, small, busy, disabled, spokenLabel } = props;
  const colors = useColors();
  const { ink, ground } = paint(props);
  const large = ground && !small;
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
        ground && { backgroundColor: colors[ground], paddingHorizontal: space.lg },
        large && { minHeight: size.control },
        pressed && layout.pressed,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text
        variant={small ? 'labelStrong' : large ? 'heading' : 'strong'}
        color={ink}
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
