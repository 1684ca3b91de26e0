import type { ParticipantAction } from '@handfast/core/api/views';
import { getDisplayName, glossary } from '@handfast/core/lang/glossary';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Labelled } from '@/components/card';
import { Notice, ErrorNotice } from '@/components/notice';
import { getLabelStyle, ParticipantPill } from '@/components/pill';
import { Row, RowGroup } from '@/components/rows';
import { SheetPage } from '@/components/sheet';
import { Text } from '@/components/text';
import { useLanguage, useWords } from '@/contexts/preferences';
import { participantsWords } from '@/lang/participants';
import { personWords } from '@/lang/person';
import { layout } from '@/theme';
import { formatParticipantContact } from '../format-contact';
import { groupBySigningStep } from '../order/steps';
import type { PersonPageProps } from '../sheet-page-types';
import { PersonHistory } from './person-history';
import { describeProblem } from './participant-problem';
import { useRemove } from './use-remove';

const ACTION_LOOKS = {
  edit: { icon: 'create-outline' },
  correct_contact: { icon: 'at' },
  resend: { icon: 'refresh' },
  revoke: { icon: 'ban-outline', tone: 'danger' },
  remove: { icon: 'trash-outline', tone: 'danger' },
} as const;

export function PersonPage(props: PersonPageProps): ReactNode {
  const { agreement, person, showPage } = props;
  const language = useLanguage();
  const words = useWords(personWords);
  const removing = useRemove(props);
  const { role, roleExplained } = glossary[language];
  const steps = groupBySigningStep(agreement.participants);
  const step = steps.findIndex((people) => people.includes(person)) + 1;
  const trouble = (agreement.isOwner || person.declineNote) && describeProblem(person, language);
  // Editing covers the contact too.
  const actions = person.actions.filter(
    (action) => action !== 'correct_contact' || !person.actions.includes('edit'),
  );
  const run = (action: ParticipantAction): void =>
    action === 'remove' && !person.wasInvited
      ? removing.mutate()
      : showPage({ name: action, participantId: person.id });

  return (
    <SheetPage title={getDisplayName(person.name, language)}>
      <Card>
        <View style={layout.tight}>
          <View style={layout.spread}>
            <Text variant="strong">
              {[role[person.role], step && words.step(step, steps.length)].filter(Boolean).join(' · ')}
            </Text>
            <ParticipantPill label={person.label} />
          </View>
          <Text variant="caption" color="muted">
            {roleExplained[person.role]}
          </Text>
        </View>
        {person.contact ? (
          <Labelled label={words.contact[person.channel]}>
            {formatParticipantContact(person, agreement)}
          </Labelled>
        ) : null}
      </Card>
      {trouble ? <Notice {...getLabelStyle(person.label)} message={trouble} /> : null}
      <RowGroup>
        {actions.map((action) => (
          <Row
            key={action}
            {...ACTION_LOOKS[action]}
            label={
              action === 'correct_contact'
                ? participantsWords[language].fix.correct_contact[person.channel]
                : words.actions[action]
            }
            busy={action === 'remove' && removing.isPending}
            onPress={() => run(action)}
          />
        ))}
      </RowGroup>
      <ErrorNotice error={removing.error} onRetry={removing.mutate} />
      {agreement.actions.includes('read_history') && (
        <PersonHistory agreement={agreement} participantId={person.id} />
      )}
    </SheetPage>
  );
}
