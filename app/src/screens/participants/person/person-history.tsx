import type { AgreementView } from '@handfast/core/api/views';
import { buildTimeline } from '@handfast/core/history/timeline';
import { formatDate } from '@handfast/core/lang/dates';
import { useEffect, type ReactNode } from 'react';
import { Disc } from '@/components/disc';
import { Row, RowGroup } from '@/components/rows';
import { Pending } from '@/components/states';
import { useLanguage, useWords } from '@/contexts/preferences';
import { personWords } from '@/lang/person';
import { useHistory } from '@/queries/history';

export function PersonHistory({
  agreement,
  participantId,
}: {
  agreement: AgreementView;
  participantId: string;
}): ReactNode {
  const language = useLanguage();
  const words = useWords(personWords);
  const history = useHistory(agreement.id);
  const { refetch } = history;
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch, agreement.updatedAt]);

  if (!history.data) return <Pending query={history} />;
  const entries = buildTimeline(history.data, language).filter(({ participantIds }) =>
    participantIds.includes(participantId),
  );
  return (
    <RowGroup title={words.history}>
      {entries.map(({ seq, at, icon, tone, sentence, detail }) => (
        <Row
          key={seq}
          leading={<Disc size={30} icon={icon} tone={tone} />}
          label={sentence}
          detail={[formatDate(at, 'short', language), detail].filter(Boolean).join(' · ')}
        />
      ))}
    </RowGroup>
  );
}
