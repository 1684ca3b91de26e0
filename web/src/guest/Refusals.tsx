import { links } from '@handfast/core/lang/links';
import { review } from '@handfast/core/lang/review';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Field } from '../ui/Field';
import { useWords } from '../ui/language';

export function NotMe({ onDisown }: { onDisown: () => Promise<void> }): VNode {
  const t = useWords(links);
  const { goBack } = useWords(review);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button look="plain" onPress={() => setAsking(true)}>
        {t.notMe}
      </Button>
      {asking && (
        <ConfirmSheet
          title={t.notMeTitle}
          text={t.notMeText}
          confirm={t.notMeConfirm}
          dismiss={goBack}
          onConfirm={onDisown}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function Decline({ onDecline }: { onDecline: (note: string) => Promise<void> }): VNode {
  const t = useWords(review);
  const [asking, setAsking] = useState(false);
  const [note, setNote] = useState('');
  return (
    <>
      <Button look="plain" onPress={() => setAsking(true)}>
        {t.decline}
      </Button>
      {asking && (
        <ConfirmSheet
          title={t.declineTitle}
          text={t.declineText}
          confirm={t.decline}
          dismiss={t.goBack}
          onConfirm={() => onDecline(note)}
          onClose={() => setAsking(false)}
        >
          <Field name="note" label={t.declineNote}>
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
