import type { AgreementView } from '@handfast/core/api/views';
import { listParties } from '@handfast/core/review/describe-agreement';
import { review } from '@handfast/core/lang/review';
import { getDisplayName, glossary } from '@handfast/core/lang/glossary';
import type { ReactNode } from 'react';
import { ParticipantPill } from '@/components/pill';
import { Row, RowGroup } from '@/components/rows';
import { useLanguage, useWords } from '@/contexts/preferences';

export function Parties({ agreement }: { agreement: AgreementView }): ReactNode {
  const words = useWords(review);
  const language = useLanguage();
  return (
    <RowGroup title={`${words.parties} · ${words.progress(agreement.signedCount, agreement.requiredCount)}`}>
      {listParties(agreement).map(({ id, name, role, label, isYou }) => (
        <Row
          key={id}
          label={`${getDisplayName(name, language)}${isYou ? ` (${words.you})` : ''}`}
          detail={glossary[language].role[role]}
          trailing={<ParticipantPill label={label} />}
        />
      ))}
    </RowGroup>
  );
}
