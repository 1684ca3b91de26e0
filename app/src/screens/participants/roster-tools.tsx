import { router } from 'expo-router';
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
  const words = useWords(participantsWords);
  const order = useWords(orderWords);
  const addMe = useAddMe(agreement);
  const { length: stepCount } = stepsOf(agreement.participants);
  return (
    <>
      <Problem error={addMe.error} onRetry={addMe.mutate} />
      <RowGroup>
        {!agreement.participants.some(({ isYou }) => isYou) && (
          <Row
            icon="person-circle-outline"
            tone="primary"
            label={words.addMe}
            aria-label={words.addMe}
            detail={words.addMeDetail}
            busy={addMe.isPending}
            onPress={addMe.mutate}
          />
        )}
        <Row
          icon="add-circle-outline"
          tone="primary"
          label={words.addOther}
          onPress={() => show({ name: 'add' })}
        />
      </RowGroup>
      <RowGroup>
        {agreement.requiredCount > 1 && (
          <Row
            icon="swap-vertical"
            label={order.title}
            value={stepCount ? order.stepCount(stepCount) : order.off}
            onPress={() => show({ name: 'order' })}
          />
        )}
        <Row
          icon="create-outline"
          label={words.editText}
          onPress={() => router.push(`/agreements/${agreement.id}/edit`)}
        />
      </RowGroup>
    </>
  );
}
