import type { Phase } from '@handfast/core/agreement/model';
import type { ParticipantLabel } from '@handfast/core/api/views';
import { glossary } from '@handfast/core/lang/glossary';
import type { Tone } from '@handfast/core/palette';
import { LABEL_TONES } from '@handfast/core/views/label-tones';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors, useWords } from '@/contexts/preferences';
import { TONES, layout, radius, space } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface PillStyle {
  tone: Tone;
  icon: IconName;
}

export function Pill({
  label,
  tone,
  icon,
  large,
}: PillStyle & { label: string; large?: boolean }): ReactNode {
  const { ink, tint } = TONES[tone];
  return (
    <View style={[styles.pill, large && styles.large, { backgroundColor: useColors()[tint] }]}>
      <Icon name={icon} size={large ? 20 : 14} color={ink} />
      <Text variant={large ? 'heading' : 'captionStrong'} color={ink} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const PHASE_STYLES: Record<Phase, PillStyle> = {
  draft: { tone: 'neutral', icon: 'document-text' },
  revising: { tone: 'warning', icon: 'pause-circle' },
  pending: { tone: 'primary', icon: 'time' },
  completed: { tone: 'success', icon: 'checkmark-circle' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
  expired: { tone: 'warning', icon: 'hourglass' },
};

export function PhasePill({ phase }: { phase: Phase }): ReactNode {
  return <Pill label={useWords(glossary).phase[phase]} {...PHASE_STYLES[phase]} />;
}

const LABEL_ICONS: Record<ParticipantLabel, IconName> = {
  not_sent: 'ellipse-outline',
  sent: 'paper-plane',
  opened: 'mail-open',
  signed: 'checkmark-circle',
  declined: 'close-circle',
  revoked: 'ban',
  waiting: 'time',
  not_delivered: 'alert-circle',
  link_expired: 'hourglass',
  wrong_contact: 'help-circle',
  cannot_sign: 'remove-circle',
  must_sign_again: 'refresh-circle',
  erased: 'person-remove',
};

export function getLabelStyle(label: ParticipantLabel): PillStyle {
  return { tone: LABEL_TONES[label], icon: LABEL_ICONS[label] };
}

export function ParticipantPill({ label }: { label: ParticipantLabel }): ReactNode {
  return <Pill label={useWords(glossary).label[label]} {...getLabelStyle(label)} />;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    borderRadius: radius.round,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
  },
  large: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
