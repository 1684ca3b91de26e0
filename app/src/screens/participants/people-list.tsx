import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Disc } from '@/components/disc';
import { RowGroup } from '@/components/rows';
import { SearchField } from '@/components/search-field';
import { Segments } from '@/components/segments';
import { Heading, Text } from '@/components/text';
import { useLanguage, useWords } from '@/contexts/preferences';
import { participantsWords } from '@/lang/participants';
import { layout, space } from '@/theme';
import { groupParticipants, type Group } from './groups';
import { matchesSearchText } from './search';
import type { PageProps } from './sheet-page-types';
import { STATE_FILTERS, matchesStateFilter, type StateFilter } from './participant-filter';
import { PersonRow } from './person/person-row';

const MIN_COUNT_FOR_FILTERS = 10;
/** Enough rows to fill a phone's screen. The others follow in a deferred render. */
const INITIAL_ROW_COUNT = 6;

function ParticipantGroup({ group, ...props }: PageProps & { group: Group }): ReactNode {
  if (group.people.length === 0) return null;
  return (
    <View style={styles.group}>
      <View style={styles.header}>
        <Disc size={24} tone={group.tone} {...group.badge} />
        <View style={[layout.fill, layout.spread]}>
          <Heading level={3} variant="labelStrong">
            {group.title}
          </Heading>
          <Text variant="caption" color="muted" numberOfLines={1} style={layout.shrink}>
            {group.note}
          </Text>
        </View>
      </View>
      <RowGroup>
        {group.people.map((person) => (
          <PersonRow key={person.id} person={person} {...props} />
        ))}
      </RowGroup>
    </View>
  );
}

export function PeopleList(props: PageProps): ReactNode {
  const messages = useWords(participantsWords);
  const language = useLanguage();
  const [searchText, setSearchText] = useState('');
  const [stateFilter, setStateFilter] = useState<StateFilter>('all');
  const { participants, phase } = props.agreement;
  const rowCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  if (participants.length === 0) {
    return (
      <View style={styles.empty}>
        <Heading level={3} variant="heading">
          {messages.nobody.title}
        </Heading>
        <Text color="muted">{messages.nobody.message}</Text>
      </View>
    );
  }

  const hasSearch = participants.length >= MIN_COUNT_FOR_FILTERS;
  const hasStateFilter = hasSearch && phase === 'pending';
  const groups = groupParticipants(participants, language).map((group) => ({
    ...group,
    people: group.people
      .filter((person) => participants.indexOf(person) < rowCount)
      .filter((person) => !hasSearch || !searchText || matchesSearchText(searchText, person))
      .filter((person) => !hasStateFilter || matchesStateFilter(person, stateFilter)),
  }));
  const filterOptions = STATE_FILTERS.map((value) => {
    const matchCount = participants.filter((person) => matchesStateFilter(person, value)).length;
    return { value, label: `${messages.filters[value]} (${matchCount})` };
  });
  return (
    <>
      {hasStateFilter && (
        <Segments<StateFilter> options={filterOptions} value={stateFilter} onChange={setStateFilter} />
      )}
      {hasSearch && <SearchField label={messages.search} value={searchText} onChangeText={setSearchText} />}
      {groups.map((group, index) => (
        <ParticipantGroup key={index} group={group} {...props} />
      ))}
      {groups.every(({ people }) => people.length === 0) && (
        <Text role="status" color="muted" center>
          {messages.noMatch}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  header: { ...layout.row, gap: space.sm, paddingHorizontal: space.xs },
  empty: { gap: space.xs, paddingHorizontal: space.xs, paddingTop: space.md },
});
