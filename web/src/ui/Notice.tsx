import type { Tone } from '@handfast/core/palette';
import type { VNode } from 'preact';
import { Icon } from './Icon';
import type { IconName } from './icon-names';

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  primary: 'time',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'close-circle',
};

interface Props {
  tone?: Tone;
  title?: string;
  text?: string | false | null;
}

export function Notice({ tone = 'danger', title, text }: Props): VNode | null {
  return text ? (
    <p class={`notice ${tone}`} role={tone === 'danger' ? 'alert' : 'status'}>
      <Icon name={tone === 'danger' ? 'alert-circle' : ICONS[tone]} />
      <span>
        {title && <strong>{title}</strong>}
        {text}
      </span>
    </p>
  ) : null;
}

export function Pill({ tone, text, icon }: { tone: Tone; text: string; icon?: IconName }): VNode {
  return (
    <span class={`pill ${tone}`}>
      <Icon name={icon ?? (tone === 'neutral' ? 'time' : ICONS[tone])} />
      {text}
    </span>
  );
}
