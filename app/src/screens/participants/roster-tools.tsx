import type { ReactNode } from 'react';
import { Problem } from '@/components/notice';
import { Row, RowGroup } from '@/components/rows';
import { useWords } from '@/contexts/preferences';
import { orderWords } from '@/lang/order';
import { participantsWords } from '@/lang/participants';
import { stepsOf } from './order/steps';
import type { PageProps } from './pages';
import { useAddMe } from './person/use-save-person';

export function RosterTools({ agreement, show }: PageProps): ReactNode {
  const messages = useWords(participantsWords);
  const orderMessages = useWords(orderWords);
  const addMeMutation = useAddMe(agreement);
  const stepCount = stepsOf(agreement.participants).length;
  return (
    <>
      <Problem error={addMeMutation.error} onRetry={addMeMutation.mutate} />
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
          onPress={() => show({ name: 'add' })}
        />
        {agreement.requiredCount > 1 && (
          <Row
            icon="swap-vertical"
            label={orderMessages.title}
            value={stepCount ? orderMessages.stepCount(stepCount) : orderMessages.off}
            onPress={() => show({ name: 'order' })}
          />
        )}
      </RowGroup>
    </>
  );
}
