import type { AgreementAction } from '@handfast/core/api/views';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row, RowGroup } from '@/components/rows';
import { SheetPage } from '@/components/sheet';
import { useWords } from '@/contexts/preferences';
import { participantsWords } from '@/lang/participants';
import { sendingWords } from '@/lang/sending';
import { useCopyToDraft } from '@/queries/drafts';
import type { PageProps } from './pages';

export function MenuPage({ agreement, show }: PageProps): ReactNode {
  const words = useWords(participantsWords);
  const sending = useWords(sendingWords);
  const copying = useCopyToDraft();
  const may = (action: AgreementAction): boolean => agreement.actions.includes(action);
  const leaveFor = (go: () => void) => (): void => {
    show(null);
    go();
  };
  return (
    <SheetPage title={agreement.title}>
      <RowGroup>
        {may('freeze') && (
          <Row
            icon="create-outline"
            label={words.editText}
            onPress={leaveFor(() => router.push(`/agreements/${agreement.id}/edit`))}
          />
        )}
        {may('revise') && (
          <Row icon="create-outline" label={sending.revise.open} onPress={() => show({ name: 'revise' })} />
        )}
        {may('resume') && (
          <Row icon="play-outline" label={sending.resume.open} onPress={() => show({ name: 'resume' })} />
        )}
        {may('copy') && (
          <Row icon="copy-outline" label={words.copy} onPress={leaveFor(() => copying.mutate(agreement))} />
        )}
        {may('cancel') && (
          <Row
            icon="close-circle-outline"
            tone="danger"
            label={sending.cancel.open}
            onPress={() => show({ name: 'cancel' })}
          />
        )}
        {may('delete') && (
          <Row
            icon="trash-outline"
            tone="danger"
            label={sending.delete.open}
            onPress={() => show({ name: 'delete' })}
          />
        )}
      </RowGroup>
    </SheetPage>
  );
}
