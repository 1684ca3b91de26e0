import { getDisplayName } from '@handfast/core/lang/glossary';
import type { AgreementView } from '@handfast/core/api/views';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/disc';
import { Notice, ErrorNotice } from '@/components/notice';
import { Row, RowGroup } from '@/components/rows';
import { useLanguage, useWords } from '@/contexts/preferences';
import { participantsWords } from '@/lang/participants';
import { joinNames } from '@/lang/format-names';
import { sendingWords } from '@/lang/sending';
import { formatParticipantContact } from '../format-contact';
import { useAddMe } from '../person/use-save-person';

/** Who gets what and where, after a word on anyone who is left out. */
export function Invitees({
  agreement,
  deadline,
}: {
  agreement: AgreementView;
  deadline: ReactNode;
}): ReactNode {
  const language = useLanguage();
  const words = useWords(sendingWords);
  const addMe = useAddMe(agreement);
  const { participants } = agreement;
  const me = participants.find(({ isYou }) => isYou);
  const leftOut = participants
    .filter(({ role, willBeInvited }) => role !== 'viewer' && !willBeInvited)
    .map(({ name }) => getDisplayName(name, language));
  return (
    <>
      {(!me || me.role === 'viewer') && (
        <Notice
          tone="warning"
          message={words.notSigning}
          action={me ? undefined : { label: participantsWords[language].addMe, onPress: addMe.mutate }}
        />
      )}
      <ErrorNotice error={addMe.error} onRetry={addMe.mutate} />
      {leftOut.length > 0 && agreement.status === 'draft' && (
        <Notice tone="warning" message={words.notInvited(joinNames(leftOut, language))} />
      )}
      {deadline}
      <RowGroup title={words.invited}>
        {participants
          .filter(({ willBeInvited }) => willBeInvited)
          .map((person) => (
            <Row
              key={person.id}
              leading={<Avatar name={person.name} size={36} />}
              label={getDisplayName(person.name, language)}
              detail={`${words.asked[person.role]} · ${words.by[person.channel]}\n${formatParticipantContact(person, agreement)}`}
            />
          ))}
      </RowGroup>
    </>
  );
}
