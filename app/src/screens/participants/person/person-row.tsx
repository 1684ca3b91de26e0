import { formatDate } from '@handfast/core/lang/dates';
import { getDisplayName, glossary } from '@handfast/core/lang/glossary';
import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Avatar } from '@/components/disc';
import { Icon } from '@/components/icon';
import { getLabelStyle, ParticipantPill } from '@/components/pill';
import { Text } from '@/components/text';
import { useNarrowWindow } from '@/components/use-narrow-window';
import { useColors, useLanguage, useWords } from '@/contexts/preferences';
import { participantsWords } from '@/lang/participants';
import { layout, radius, space } from '@/theme';
import { formatParticipantContact } from '../format-contact';
import type { PersonPageProps } from '../sheet-page-types';
import { CHANNEL_ICONS } from './icons';
import { findFixAction, describeProblem } from './participant-problem';

/** Shows why this participant cannot sign, with the action that resolves it. */
function BlockedReason({ person, agreement, showPage }: PersonPageProps): ReactNode {
  const language = useLanguage();
  const { background } = useColors();
  const isRelevantToOwner = !agreement.closedAt || person.deliveryFailure !== null;
  const isShown = person.declineNote !== null || (agreement.isOwner && isRelevantToOwner);
  const reason = describeProblem(person, language);
  if (!isShown || !reason) return null;
  const action = findFixAction(person, language);
  return (
    <View style={[styles.blocked, { backgroundColor: background }]}>
      <View style={styles.reason}>
        <Text variant="caption" numberOfLines={3}>
          {reason}
        </Text>
      </View>
      {action && (
        <Button
          kind="plain"
          small
          label={action.label}
          spokenLabel={`${action.label}, ${getDisplayName(person.name, language)}`}
          onPress={() => showPage(action.page)}
        />
      )}
    </View>
  );
}

export const PersonRow = memo(function PersonRow(props: PersonPageProps): ReactNode {
  const { person, agreement, showPage } = props;
  const language = useLanguage();
  const messages = useWords(participantsWords);
  const hasAvatar = !useNarrowWindow();
  const name = getDisplayName(person.name, language);
  const signatureStatus = person.signedAt
    ? messages.signedOn(formatDate(person.signedAt, 'short', language))
    : person.voidedVersion && glossary[language].voided(person.voidedVersion);
  return (
    <View>
      <Pressable
        role="button"
        onPress={() => showPage({ name: 'person', participantId: person.id })}
        style={({ pressed }) => [styles.row, pressed && layout.pressed]}
      >
        {hasAvatar && <Avatar name={person.name} tone={getLabelStyle(person.label).tone} />}
        <View style={styles.content}>
          <View style={styles.headline}>
            <Text variant="strong" numberOfLines={2} style={styles.name}>
              {person.isYou ? messages.you(name) : name}
            </Text>
            <ParticipantPill label={person.label} />
          </View>
          <View style={styles.details}>
            <Text variant="captionStrong" color="muted">
              {glossary[language].role[person.role]}
            </Text>
            {person.contact ? (
              <View style={styles.contact}>
                <Icon name={CHANNEL_ICONS[person.channel]} size={13} color="muted" />
                <Text
                  variant="caption"
                  color="muted"
                  numberOfLines={1}
                  ellipsizeMode="middle"
                  style={layout.shrink}
                >
                  {formatParticipantContact(person, agreement)}
                </Text>
              </View>
            ) : null}
          </View>
          {signatureStatus ? (
            <Text variant="caption" color="muted">
              {signatureStatus}
            </Text>
          ) : null}
        </View>
      </Pressable>
      <BlockedReason {...props} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { ...layout.row, paddingVertical: space.md },
  content: { flex: 1, gap: 3 },
  headline: { ...layout.spread, columnGap: space.sm },
  // A right-to-left name is aligned with the other rows.
  name: { ...layout.lead, flexBasis: 135, textAlign: 'left' },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  contact: { ...layout.row, gap: space.xs, flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  blocked: {
    ...layout.spread,
    rowGap: 0,
    borderRadius: radius.field,
    paddingHorizontal: space.md,
    marginHorizontal: -space.sm,
    marginBottom: space.sm,
  },
  reason: { ...layout.lead, paddingVertical: space.sm },
});
