import type { ComponentChildren, VNode } from 'preact';
import { Button } from './Button';
import { Modal } from './Modal';
import { Notice } from './Notice';
import { useAction } from './use-action';

interface Props {
  title: string;
  text: string;
  confirm: string;
  dismiss: string;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
  children?: ComponentChildren;
}

/** Asks before something that cannot be undone. If that fails, the sheet stays and says why. */
export function ConfirmSheet({ title, text, confirm, dismiss, onConfirm, onClose, children }: Props): VNode {
  const action = useAction(() => onConfirm().then(onClose));
  return (
    <Modal look="sheet" label={title} onClose={onClose}>
      <div class="screen">
        <h2 class="centred">{title}</h2>
        <p class="muted centred">{text}</p>
        {children}
        <Notice text={action.errorMessage} />
        <div class="stack">
          <Button tone="danger" busy={action.busy} onPress={action.run}>
            {confirm}
          </Button>
          <Button look="plain" onPress={onClose}>
            {dismiss}
          </Button>
        </div>
      </div>
    </Modal>
  );
}
