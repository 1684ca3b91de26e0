import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Disc } from '@/components/disc';
import { Field } from '@/components/field';
import { RowGroup } from '@/components/rows';
import { Heading, Text } from '@/components/text';
import { useLanguage, useWords } from '@/contexts/preferences';
import { participantsWords } from '@/lang/participants';
import { layout, space } from '@/theme';
import { groupsOf, type Group } from './groups';
import { matches } from './matches';
import type { PageProps } from './pages';
import { PersonRow } from './person/person-row';

/** From this many people on, finding one by eye means scrolling. */
const SEARCH_FROM = 10;

function GroupOfPeople({ group, ...props }: PageProps & { group: Group }): ReactNode {
  if (group.people.length === 0) return null;
  return (
    <View style={styles.group}>
      <View style={styles.header}>
        <Disc size={24} tone={group.tone} {...group.mark} />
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
  const words = useWords(participantsWords);
  const language = useLanguage();
  const [typed, setTyped] = useState('');
  const { participants } = props.agreement;
  if (participants.length === 0) {
    return (
      <View style={styles.nobody}>
        <Heading level={3} variant="heading">
          {words.nobody.title}
        </Heading>
        <Text color="muted">{words.nobody.message}</Text>
      </View>
    );
  }
  const searchable = participants.length >= SEARCH_FROM;
  const groups = groupsOf(participants, language).map((group) =>
    searchable && typed
      ? { ...group, people: group.people.filter((person) => matches(typed, person)) }
      : group,
  );
  return (
    <>
      {searchable && (
        <Field
          label={words.search}
          value={typed}
          onChangeText={setTyped}
          autoCorrect={false}
          enterKeyHint="search"
        />
      )}
      {groups.map((group, index) => (
        <GroupOfPeople key={index} group={group} {...props} />
      ))}
      {groups.every(({ people }) => people.length === 0) && (
        <Text role="status" color="muted" center>
          {words.noMatch}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  header: { ...layout.row, gap: space.sm, paddingHorizontal: space.xs },
  nobody: { gap: space.xs, paddingHorizontal: space.xs, paddingTop: space.md },
});
