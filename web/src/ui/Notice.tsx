import type { Tone } from '@handfast/core/palette';
import type { VNode } from 'preact';
import { Icon } from './Icon';
import { TONE_ICONS } from './tone-icons';

export function Notice({
  tone = 'danger',
  text,
}: {
  tone?: Tone;
  text?: string | false | null;
}): VNode | null {
  return text ? (
    <p class={`notice ${tone}`} role={tone === 'danger' ? 'alert' : 'status'}>
      <Icon name={tone === 'danger' ? 'alert-circle' : TONE_ICONS[tone]} />
      <span>{text}</span>
    </p>
  ) : null;
}
