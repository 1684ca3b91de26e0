import type { ComponentChildren, VNode } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';

interface Props {
  look: 'sheet' | 'scanner';
  label: string;
  onClose: () => void;
  children: ComponentChildren;
}

/** Open for as long as it is rendered. The browser keeps the focus inside, and gives it back on closing. */
export function Modal({ look, label, onClose, children }: Props): VNode {
  const dialog = useRef<HTMLDialogElement>(null);
  useLayoutEffect(() => {
    const element = dialog.current;
    element?.showModal();
    // Left to itself the browser picks the first button, which a second Enter would then press.
    element?.focus();
    return () => element?.close();
  }, []);
  return (
    <dialog ref={dialog} class={look} aria-label={label} tabIndex={-1} onClose={onClose}>
      {children}
    </dialog>
  );
}
