import type { AgreementAction } from '@handfast/core/api/views';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Row, RowGroup } from '@/components/rows';
import { SheetPage } from '@/components/sheet';
import { useWords } from '@/contexts/preferences';
import { orderWords } from '@/lang/order';
import { participantsWords } from '@/lang/participants';
import { sendingWords } from '@/lang/sending';
import { useCopyToDraft } from '@/queries/new-draft';
import type { PageProps } from './sheet-page-types';

export function MenuPage({ agreement, showPage }: PageProps): ReactNode {
  const messages = useWords(participantsWords);
  const orderMessages = useWords(orderWords);
  const sendingMessages = useWords(sendingWords);
  const copyMutation = useCopyToDraft();
  const isAllowed = (action: AgreementAction): boolean => agreement.actions.includes(action);
  const openCaseFile = (): void => {
    showPage(null);
    router.push(`/agreements/${agreement.id}/case-file`);
  };
  const copyAgreement = (): void => {
    showPage(null);
    copyMutation.mutate(agreement);
  };
  return (
    <SheetPage title={agreement.title}>
      <RowGroup>
        {isAllowed('add_participant') && agreement.requiredCount > 1 && (
          <Row icon="swap-vertical" label={orderMessages.title} onPress={() => showPage({ name: 'order' })} />
        )}
        {isAllowed('revise') && (
          <Row
            icon="create-outline"
            label={sendingMessages.revise.open}
            onPress={() => showPage({ name: 'revise' })}
          />
        )}
        {isAllowed('resume') && (
          <Row
            icon="play-outline"
            label={sendingMessages.resume.open}
            onPress={() => showPage({ name: 'resume' })}
          />
        )}
        {isAllowed('export_pdf') && (
          <Row icon="folder-outline" label={messages.caseFile} onPress={openCaseFile} />
        )}
        {isAllowed('copy') && <Row icon="copy-outline" label={messages.copy} onPress={copyAgreement} />}
        {isAllowed('cancel') && (
          <Row
            icon="close-circle-outline"
            tone="danger"
            label={sendingMessages.cancel.open}
            onPress={() => showPage({ name: 'cancel' })}
          />
        )}
        {isAllowed('delete') && (
          <Row
            icon="trash-outline"
            tone="danger"
            label={sendingMessages.delete.open}
            onPress={() => showPage({ name: 'delete' })}
          />
        )}
      </RowGroup>
    </SheetPage>
  );
}
