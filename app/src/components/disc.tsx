import type { Tone } from '@handfast/core/palette';
import { initialLetters } from '@handfast/core/people/names';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/contexts/preferences';
import { TONES, radius } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface DiscProps {
  tone?: Tone;
  size?: number;
  icon?: IconName;
  /** A letter or two, in place of an icon. */
  text?: string;
}

export function Disc({ tone = 'primary', size = 68, icon, text }: DiscProps): ReactNode {
  const { ink, tint } = TONES[tone];
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: useColors()[tint] }]}
    >
      {text ? (
        <Text variant="labelStrong" color={ink} allowFontScaling={false}>
          {text}
        </Text>
      ) : (
        icon && <Icon name={icon} size={Math.round(size * 0.52)} color={ink} />
      )}
    </View>
  );
}

export function Avatar({
  name,
  tone,
  size = 40,
}: {
  name: string | null;
  tone?: Tone;
  size?: number;
}): ReactNode {
  return <Disc tone={tone} size={size} icon="person" text={initialLetters(name ?? '').join('')} />;
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
