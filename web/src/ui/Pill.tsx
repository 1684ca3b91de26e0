import type { Tone } from '@handfast/core/palette';
import type { VNode } from 'preact';
import { Icon } from './Icon';
import type { IconName } from './icon-names';
import { TONE_ICONS } from './tone-icons';

export function Pill({ tone, text, icon }: { tone: Tone; text: string; icon?: IconName }): VNode {
  return (
    <span class={`pill ${tone}`}>
      <Icon name={icon ?? (tone === 'neutral' ? 'time' : TONE_ICONS[tone])} />
      {text}
    </span>
  );
}
