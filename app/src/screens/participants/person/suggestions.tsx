import type { AgreementView, Suggestion } from '@handfast/core/api/views';
import { formatContact } from '@handfast/core/people/contact';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/disc';
import { Text } from '@/components/text';
import { useColors, useWords } from '@/contexts/preferences';
import { useSession } from '@/contexts/session';
import { personWords } from '@/lang/person';
import { layout, radius, space } from '@/theme';
import { matchesSearchText } from '../search';

const MAX_SUGGESTION_COUNT = 8;

interface SuggestionsProps {
  agreement: AgreementView;
  typed: string;
  onChoose(suggestion: Suggestion): void;
}

/** People whom this owner has invited before. The form works without them, so a failure here shows nothing. */
export function Suggestions({ agreement, typed, onChoose }: SuggestionsProps): ReactNode {
  const { api } = useSession();
  const { card } = useColors();
  const words = useWords(personWords);
  const { data } = useQuery({ queryKey: ['suggestions'], queryFn: () => api.listSuggestions() });
  const shown = (data?.items ?? [])
    .filter(
      (known) =>
        matchesSearchText(typed, known) &&
        !agreement.participants.some(({ contact }) => contact === known.contact),
    )
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((known) => ({ ...known, contact: formatContact(known.channel, known.contact) }));
  if (shown.length === 0) return null;
  return (
    <View style={layout.tight}>
      <Text variant="caption" color="muted">
        {words.invitedBefore}
      </Text>
      <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.chips}>
        {shown.map((known) => (
          <Pressable
            key={known.contact}
            role="button"
            onPress={() => onChoose(known)}
            style={({ pressed }) => [styles.chip, { backgroundColor: card }, pressed && layout.pressed]}
          >
            <Avatar name={known.name} size={36} />
            <View style={layout.shrink}>
              <Text variant="labelStrong" numberOfLines={1}>
                {known.name}
              </Text>
              <Text variant="caption" color="muted" numberOfLines={1}>
                {known.contact}
              </Text>
            </View>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: space.sm },
  chip: {
    ...layout.row,
    gap: space.sm,
    maxWidth: 260,
    borderRadius: radius.round,
    padding: 6,
    paddingRight: space.lg,
  },
});
