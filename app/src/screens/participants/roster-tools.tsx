import type { ReactNode } from 'react';
import { ErrorNotice } from '@/components/notice';
import { Row, RowGroup } from '@/components/rows';
import { useWords } from '@/contexts/preferences';
import { orderWords } from '@/lang/order';
import { participantsWords } from '@/lang/participants';
import { groupBySigningStep } from './order/steps';
import type { PageProps } from './sheet-page-types';
import { useAddMe } from './person/use-save-person';

export function RosterTools({ agreement, showPage }: PageProps): ReactNode {
  const messages = useWords(participantsWords);
  const orderMessages = useWords(orderWords);
  const addMeMutation = useAddMe(agreement);
  const stepCount = groupBySigningStep(agreement.participants).length;
  return (
    <>
      <ErrorNotice error={addMeMutation.error} onRetry={addMeMutation.mutate} />
      <RowGroup>
        {!agreement.participants.some(({ isYou }) => isYou) && (
          <Row
            icon="person-circle-outline"
            tone="primary"
            label={messages.addMe}
            aria-label={messages.addMe}
            detail={messages.addMeDetail}
            busy={addMeMutation.isPending}
            onPress={addMeMutation.mutate}
          />
        )}
        <Row
          icon="add-circle-outline"
          tone="primary"
          label={messages.addOther}
          onPress={() => showPage({ name: 'add' })}
        />
        {agreement.requiredCount > 1 && (
          <Row
            icon="swap-vertical"
            label={orderMessages.title}
            value={stepCount ? orderMessages.stepCount(stepCount) : orderMessages.off}
            onPress={() => showPage({ name: 'order' })}
          />
        )}
      </RowGroup>
    </>
  );
}
