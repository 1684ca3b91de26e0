import type { Tone } from '@handfast/core/palette';
import type { ComponentChildren, VNode } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import { Icon } from './Icon';
import type { IconName } from './icon-names';

/** A screen's title. It takes the focus as it appears, so that keyboards and screen readers follow the steps. */
export function Title({ text, look }: { text: string; look?: 'centred' | 'display' }): VNode {
  const heading = useRef<HTMLHeadingElement>(null);
  useLayoutEffect(() => {
    document.title = `${text} · Handfast`;
  }, [text]);
  useLayoutEffect(() => {
    scrollTo(0, 0);
    heading.current?.focus({ preventScroll: true });
  }, []);
  return (
    <h1 ref={heading} class={look} tabIndex={-1} dir="auto">
      {text}
    </h1>
  );
}

interface HeroProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text?: string | null;
  children?: ComponentChildren;
}

export function Hero({ icon, tone = 'primary', title, text, children }: HeroProps): VNode {
  return (
    <div class="hero">
      <span class={`disc ${tone}`}>
        <Icon name={icon} />
      </span>
      <Title text={title} />
      {text && (
        <p class="muted" aria-live="polite">
          {text}
        </p>
      )}
      {children}
    </div>
  );
}
