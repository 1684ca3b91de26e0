import type { AgreementView } from '@handfast/core/api/views';
import { partiesOf } from '@handfast/core/ceremony/standing';
import { review } from '@handfast/core/lang/review';
import { terms } from '@handfast/core/lang/terms';
import type { ReactNode } from 'react';
import { ParticipantPill } from '@/components/pill';
import { Row, RowGroup } from '@/components/rows';
import { useWords } from '@/contexts/preferences';

export function Parties({ agreement }: { agreement: AgreementView }): ReactNode {
  const words = useWords(review);
  const shared = useWords(terms);
  return (
    <RowGroup title={`${words.parties} · ${words.progress(agreement.signedCount, agreement.requiredCount)}`}>
      {partiesOf(agreement).map(({ id, name, role, label, isYou }) => (
        <Row
          key={id}
          label={`${name ?? shared.erasedPerson}${isYou ? ` (${words.you})` : ''}`}
          detail={shared.role[role]}
          trailing={<ParticipantPill label={label} />}
        />
      ))}
    </RowGroup>
  );
}
