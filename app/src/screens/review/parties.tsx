import type { AgreementView } from '@handfast/core/api/views';
import { listParties } from '@handfast/core/review/describe-agreement';
import { review } from '@handfast/core/lang/review';
import { getDisplayName, glossary } from '@handfast/core/lang/glossary';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ParticipantPill } from '@/components/pill';
import { Row, RowGroup } from '@/components/rows';
import { Heading, Text } from '@/components/text';
import { useLanguage, useWords } from '@/contexts/preferences';
import { layout, space } from '@/theme';

export function Parties({ agreement }: { agreement: AgreementView }): ReactNode {
  const words = useWords(review);
  const language = useLanguage();
  return (
    <View style={styles.section}>
      <View style={layout.spread}>
        <Heading variant="heading">{words.parties}</Heading>
        <Text variant="label" color="muted">
          {words.progress(agreement.signedCount, agreement.requiredCount)}
        </Text>
      </View>
      <RowGroup>
        {listParties(agreement).map(({ id, name, role, label, isYou }) => (
          <Row
            key={id}
            label={`${getDisplayName(name, language)}${isYou ? ` (${words.you})` : ''}`}
            detail={glossary[language].role[role]}
            trailing={<ParticipantPill label={label} />}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm, paddingTop: space.md } });
