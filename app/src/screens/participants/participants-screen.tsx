import { useState, type ReactNode } from 'react';
import { RoundButton } from '@/components/round-button';
import { Screen } from '@/components/screen';
import { Pending, StaleBanner } from '@/components/states';
import { useWords } from '@/contexts/preferences';
import { participantsWords } from '@/lang/participants';
import { personWords } from '@/lang/person';
import { useAgreement } from '@/queries/agreement';
import { NextStepFooter } from './next-step-footer';
import { Overview } from './overview';
import type { Page } from './sheet-page-types';
import { ParticipantsSheet } from './participants-sheet';
import { PeopleList } from './people-list';
import { RosterTools } from './roster-tools';

export function ParticipantsScreen({ agreementId }: { agreementId: string }): ReactNode {
  const words = useWords(participantsWords);
  const { addParticipant, addViewer } = useWords(personWords);
  const query = useAgreement(agreementId, { live: true });
  const [page, show] = useState<Page | null>(null);
  const agreement = query.data;

  if (!agreement) {
    return (
      <Screen title={words.title}>
        <Pending query={query} />
      </Screen>
    );
  }
  const rosterOpen = agreement.actions.includes('add_participant');
  const add = agreement.actions.includes('add_viewer') && (
    <RoundButton
      icon="person-add-outline"
      label={rosterOpen ? addParticipant : addViewer}
      onPress={() => show({ name: 'add' })}
    />
  );
  return (
    <Screen
      title={words.title}
      trailing={add}
      footer={<NextStepFooter agreement={agreement} showPage={show} />}
    >
      <StaleBanner query={query} />
      <Overview agreement={agreement} showPage={show} />
      <PeopleList agreement={agreement} showPage={show} />
      {rosterOpen && <RosterTools agreement={agreement} showPage={show} />}
      <ParticipantsSheet agreement={agreement} page={page} showPage={show} />
    </Screen>
  );
}
