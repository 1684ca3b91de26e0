import { getDisplayName } from '@handfast/core/lang/glossary';
import type { ReactNode } from 'react';
import { ConfirmPage } from '@/components/confirm-page';
import { Notice } from '@/components/notice';
import { useLanguage, useWords } from '@/contexts/preferences';
import { personWords } from '@/lang/person';
import { ignoreRefusal } from '@/queries/ignore-refusal';
import { formatParticipantContact } from '../format-contact';
import type { PersonPageProps } from '../sheet-page-types';
import { usePageChange } from '../use-page-change';
import { useRemove } from './use-remove';

export function ResendPage(props: PersonPageProps): ReactNode {
  const { agreement, person } = props;
  const words = useWords(personWords);
  const name = getDisplayName(person.name, useLanguage());
  const action = usePageChange(
    props,
    (api) => api.resend({ agreementId: agreement.id, participantId: person.id }),
    words.invited(name),
  );
  return (
    <ConfirmPage
      {...words.resend(name, formatParticipantContact(person, agreement))}
      icon="paper-plane"
      action={action}
    />
  );
}

export function RevokePage(props: PersonPageProps): ReactNode {
  const { agreement, person } = props;
  const words = useWords(personWords);
  const name = getDisplayName(person.name, useLanguage());
  const action = usePageChange(
    props,
    (api) =>
      api
        .revoke({ agreementId: agreement.id, participantId: person.id })
        .catch(ignoreRefusal('participant_revoked')),
    words.revoked(name),
  );
  return (
    <ConfirmPage {...words.revoke(name)} danger action={action}>
      {person.role !== 'viewer' && <Notice tone="warning" message={words.stillNeeded} />}
    </ConfirmPage>
  );
}

export function RemovePage(props: PersonPageProps): ReactNode {
  const name = getDisplayName(props.person.name, useLanguage());
  const words = useWords(personWords);
  const preventsResume = props.person.role !== 'viewer' && props.agreement.actions.includes('resume');
  return (
    <ConfirmPage {...words.remove(name)} danger action={useRemove(props)}>
      {preventsResume && <Notice tone="warning" message={words.removalNeedsNewVersion} />}
    </ConfirmPage>
  );
}
