import { showDate } from '@handfast/core/lang/dates';
import { terms } from '@handfast/core/lang/terms';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Avatar } from '@/components/disc';
import { LABEL_LOOKS, ParticipantPill } from '@/components/pill';
import { Text } from '@/components/text';
import { useColors, useLanguage, useWords } from '@/contexts/preferences';
import { participantsWords } from '@/lang/participants';
import { fullName } from '@/lang/people';
import { layout, radius, space } from '@/theme';
import { contactOf } from '../contact-of';
import type { PersonPageProps } from '../pages';
import { fixOf, troubleOf } from './remark';

export const PersonRow = memo(function PersonRow({ person, agreement, show }: PersonPageProps): ReactNode {
  const language = useLanguage();
  const words = useWords(participantsWords);
  const { background } = useColors();
  const { role, voided } = terms[language];
  const name = fullName(person.name, language);
  const signature = person.signedAt
    ? words.signedOn(showDate(person.signedAt, 'short', language))
    : person.voidedVersion && voided(person.voidedVersion);
  const trouble =
    (person.declineNote || (agreement.isOwner && !agreement.closedAt)) && troubleOf(person, language);
  const fix = fixOf(person, agreement, language);
  return (
    <View>
      <Pressable
        role="button"
        onPress={() => show({ name: 'person', participantId: person.id })}
        style={({ pressed }) => [styles.row, pressed && layout.pressed]}
      >
        <Avatar name={person.name} tone={LABEL_LOOKS[person.label].tone} />
        <View style={styles.words}>
          <View style={styles.headline}>
            <Text variant="strong" numberOfLines={2} style={styles.name}>
              {person.isYou ? words.you(name) : name}
            </Text>
            <ParticipantPill label={person.label} />
          </View>
          <Text variant="caption" color="muted">
            {[role[person.role], contactOf(person, agreement)].filter(Boolean).join(' · ')}
          </Text>
          {signature ? (
            <Text variant="caption" color="muted">
              {signature}
            </Text>
          ) : null}
        </View>
      </Pressable>
      {trouble ? (
        <View style={[styles.trouble, { backgroundColor: background }]}>
          <View style={styles.reason}>
            <Text variant="label" color="muted" numberOfLines={3}>
              {trouble}
            </Text>
          </View>
          {fix && (
            <Button
              kind="plain"
              small
              label={fix.label}
              spokenLabel={`${fix.label}, ${name}`}
              onPress={() => show(fix.page)}
            />
          )}
        </View>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { ...layout.row, paddingVertical: space.md },
  words: { flex: 1, gap: 2 },
  headline: { ...layout.spread, columnGap: space.sm },
  name: { ...layout.lead, flexBasis: 96 },
  trouble: {
    ...layout.spread,
    rowGap: 0,
    borderRadius: radius.field,
    paddingHorizontal: space.md,
    marginHorizontal: -space.sm,
    marginBottom: space.sm,
  },
  reason: { ...layout.lead, paddingVertical: space.sm },
});
