import type { VersionView } from '@handfast/core/api/views';
import { shortHash } from '@handfast/core/evidence/format-hash';
import { formatDate } from '@handfast/core/lang/dates';
import { review } from '@handfast/core/lang/review';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, Labelled } from '@/components/card';
import { Hash } from '@/components/hash';
import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useLanguage } from '@/contexts/preferences';
import { layout, size, space } from '@/theme';

/** At font scale 1. With less room for the label, the short hash wraps to its own line. */
const MIN_LABEL_WIDTH = 100;

/** `computed` is the hash that this device computed from the displayed text. */
export function VersionCard({ version, computed }: { version: VersionView; computed?: string }): ReactNode {
  const language = useLanguage();
  const messages = review[language];
  const [isExpanded, setExpanded] = useState(false);
  const { fontScale } = useWindowDimensions();
  const hasHashMismatch = computed !== undefined && computed !== version.sha256;
  return (
    <>
      <Card style={styles.card}>
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={() => setExpanded(!isExpanded)}
          style={({ pressed }) => [styles.summary, pressed && layout.pressed]}
        >
          <Icon name="lock-closed" color={hasHashMismatch ? 'danger' : 'primary'} />
          <View style={[layout.fill, layout.spread]}>
            <View style={[layout.lead, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
              <Text variant="strong">{messages.version(version.number)}</Text>
              <Text variant="caption" color="muted">
                {messages.frozen(formatDate(version.frozenAt, 'short', language))}
              </Text>
            </View>
            <Text variant="mono" color="muted">
              {shortHash(computed ?? '')}
            </Text>
          </View>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
        </Pressable>
        {isExpanded && computed && (
          <Labelled label={messages.hash}>
            <Hash value={computed} />
            {!hasHashMismatch && (
              <Text variant="caption" color="muted">
                {messages.hashMatches}
              </Text>
            )}
          </Labelled>
        )}
      </Card>
      {hasHashMismatch && <Notice alert tone="danger" icon="alert-circle" message={messages.hashDiffers} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  summary: { ...layout.row, minHeight: size.target },
});
