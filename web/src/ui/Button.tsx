import type { ComponentChildren, VNode } from 'preact';
import { Icon } from './Icon';
import type { IconName } from './icon-names';

interface Props {
  children: ComponentChildren;
  /** Without it, the button submits its form. */
  onPress?: () => unknown;
  look?: 'filled' | 'tinted' | 'plain';
  tone?: 'primary' | 'danger';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
}

/** A busy button is not `disabled`, which would drop the keyboard's focus. */
export function Button({
  children,
  onPress,
  look = 'filled',
  tone = 'primary',
  icon,
  busy,
  disabled,
}: Props): VNode {
  return (
    <button
      type={onPress ? 'button' : 'submit'}
      class={`button ${look} ${tone}`}
      disabled={disabled}
      aria-disabled={busy}
      onClick={(event) => (busy ? event.preventDefault() : onPress?.())}
    >
      {busy ? <span class="spinner" /> : icon && <Icon name={icon} />}
      {children}
    </button>
  );
}
