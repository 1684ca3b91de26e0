import type { Tone } from '@handfast/core/palette';
import type { VNode } from 'preact';
import type { IconName } from './icon-names';

export function Icon({ name, tone }: { name: IconName; tone?: Tone }): VNode {
  return (
    <svg class={`icon ${tone ?? ''}`} aria-hidden="true">
      <use href={`#icon-${name}`} />
    </svg>
  );
}
