import { links } from '@handfast/core/lang/links';
import { review } from '@handfast/core/lang/review';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Field } from '../ui/Field';
import { useWords } from '../ui/language';

export function NotMe({ onDisown }: { onDisown: () => Promise<void> }): VNode {
  const messages = useWords(links);
  const { goBack } = useWords(review);
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <Button look="plain" onPress={() => setSheetOpen(true)}>
        {messages.notMe}
      </Button>
      {isSheetOpen && (
        <ConfirmSheet
          title={messages.notMeTitle}
          text={messages.notMeText}
          confirm={messages.notMeConfirm}
          dismiss={goBack}
          onConfirm={onDisown}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}

interface DeclineProps {
  onOpen: () => unknown;
  onDecline: (note: string) => Promise<void>;
}

export function Decline({ onOpen, onDecline }: DeclineProps): VNode {
  const messages = useWords(review);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const [note, setNote] = useState('');

  function openSheet(): void {
    setSheetOpen(true);
    onOpen();
  }

  return (
    <>
      <Button look="plain" onPress={openSheet}>
        {messages.decline}
      </Button>
      {isSheetOpen && (
        <ConfirmSheet
          title={messages.declineTitle}
          text={messages.declineText}
          confirm={messages.decline}
          dismiss={messages.goBack}
          onConfirm={() => onDecline(note)}
          onClose={() => setSheetOpen(false)}
        >
          <Field name="note" label={messages.declineNote}>
            {(control) => (
              <textarea
                {...control}
                rows={3}
                dir="auto"
                value={note}
                onInput={(event) => setNote(event.currentTarget.value)}
              />
            )}
          </Field>
        </ConfirmSheet>
      )}
    </>
  );
}
