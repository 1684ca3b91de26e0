import { buildTimeline, type TimelineEntry, type TimelineStep } from '@handfast/core/history/timeline';
import { formatDate } from '@handfast/core/lang/dates';
import { useMemo, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Disc } from '@/components/disc';
import { Icon } from '@/components/icon';
import { Pending } from '@/components/states';
import { Text } from '@/components/text';
import { useColors, useLanguage } from '@/contexts/preferences';
import { caseFileWords } from '@/lang/case-file';
import { useHistory } from '@/queries/history';
import { layout, radius, size, space } from '@/theme';

const PAGE_SIZE = 40;

function EntryText({ sentence, at, detail }: TimelineEntry): ReactNode {
  const time = formatDate(at, 'short', useLanguage());
  return (
    <View style={layout.fill}>
      <Text variant="labelStrong" style={styles.sentence}>
        {sentence}
      </Text>
      <Text variant="caption" color="muted">
        {detail ? `${time} · ${detail}` : time}
      </Text>
    </View>
  );
}

function StepList({ steps }: { steps: TimelineStep[] }): ReactNode {
  const language = useLanguage();
  return (
    <Card style={styles.steps}>
      {steps.map(({ seq, icon, sentence, at }) => (
        <View key={seq} accessible style={layout.row}>
          <Icon name={icon} size={16} color="muted" />
          <View style={layout.fill}>
            <Text variant="label">{sentence}</Text>
            <Text variant="caption" color="muted">
              {formatDate(at, 'short', language)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

function EntryContent({ entry }: { entry: TimelineEntry }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (entry.steps.length === 0) {
    return (
      <View accessible style={styles.summary}>
        <EntryText {...entry} />
      </View>
    );
  }
  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={({ pressed }) => [styles.summary, pressed && layout.pressed]}
      >
        <EntryText {...entry} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
      </Pressable>
      {isExpanded && <StepList steps={entry.steps} />}
    </>
  );
}

export function Timeline({ agreementId }: { agreementId: string }): ReactNode {
  const language = useLanguage();
  const words = caseFileWords[language];
  const colors = useColors();
  const query = useHistory(agreementId);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const entries = useMemo(() => query.data && buildTimeline(query.data, language), [query.data, language]);
  if (!entries) return <Pending query={query} />;
  return (
    <>
      <View role="list" style={styles.list}>
        {entries.slice(0, visibleCount).map((entry, index) => (
          <View key={entry.seq} role="listitem" style={styles.entry}>
            <View style={styles.markerColumn}>
              <Disc icon={entry.icon} tone={entry.tone} size={30} />
              {index < entries.length - 1 && (
                <View style={[styles.connector, { backgroundColor: colors.line }]} />
              )}
            </View>
            <View style={layout.fill}>
              <EntryContent entry={entry} />
            </View>
          </View>
        ))}
      </View>
      {entries.length > visibleCount && (
        <Button
          kind="tinted"
          small
          label={words.showEarlier}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <Text variant="caption" color="muted" center>
        {words.timeZoneNote}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.xs },
  entry: { flexDirection: 'row', gap: space.md },
  markerColumn: { alignItems: 'center' },
  connector: { flexGrow: 1, width: 2 },
  summary: { flexDirection: 'row', gap: space.sm, minHeight: size.target, paddingBottom: space.lg },
  // A sentence that starts with a right-to-left name is still English or French.
  sentence: { writingDirection: 'ltr' },
  steps: { marginBottom: space.lg, padding: space.md, borderRadius: radius.field },
});
