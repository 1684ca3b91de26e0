import type { AgreementSummary } from '@handfast/core/api/views';
import type { Language } from '@handfast/core/lang/language';
import { DAY } from '@handfast/core/time';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/card';
import { ParticipantPill, PhasePill, Pill } from '@/components/pill';
import { ProgressBars } from '@/components/progress-bars';
import { Text } from '@/components/text';
import { useLanguage, useWords } from '@/contexts/preferences';
import { agreementsWords } from '@/lang/agreements';
import { shortNames } from '@/lang/format-names';
import { layout } from '@/theme';
import type { ListEntry } from './use-tabs';

const EXPIRY_WARNING_DAYS = 3;

/** Returns the most urgent of: a near deadline, the people whose turn it is, and the version number. */
function formatStatusDetail(summary: AgreementSummary, language: Language): string | null {
  const messages = agreementsWords[language];
  const { phase, expiresAt, versionNumber, waitingFor, yourTurn, isOwner, trouble } = summary;
  if (phase === 'pending' && expiresAt) {
    const remainingDays = Math.ceil((Date.parse(expiresAt) - Date.now()) / DAY);
    if (remainingDays <= EXPIRY_WARNING_DAYS) return messages.expiresIn(remainingDays);
  }
  if (!yourTurn && !(isOwner && trouble) && waitingFor.length > 0)
    return messages.waitingFor(shortNames(waitingFor, language));
  return versionNumber ? messages.version(versionNumber) : null;
}

function formatStatusLine(summary: AgreementSummary, language: Language): string {
  const { signedCount, requiredCount } = summary;
  const progress = requiredCount > 0 && agreementsWords[language].signed(signedCount, requiredCount);
  return [progress, formatStatusDetail(summary, language)].filter(Boolean).join(' · ');
}

function Badge({ summary }: { summary: AgreementSummary | null }): ReactNode {
  const words = useWords(agreementsWords);
  if (summary?.yourTurn) return <Pill tone="warning" icon="create" label={words.yourTurn} />;
  return summary?.isOwner && summary.trouble ? (
    <ParticipantPill label={summary.trouble} />
  ) : (
    <PhasePill phase={summary?.phase ?? 'draft'} />
  );
}

interface AgreementCardProps {
  entry: ListEntry;
  /** A prop, so that the memoized card shows the new relative time whenever the list renders. */
  lastUpdate: string;
  onOpen(entry: ListEntry): void;
}

export const AgreementCard = memo(function AgreementCard({
  entry,
  lastUpdate,
  onOpen,
}: AgreementCardProps): ReactNode {
  const words = useWords(agreementsWords);
  const language = useLanguage();
  const summary = 'phase' in entry ? entry : null;
  return (
    <Pressable role="button" onPress={() => onOpen(entry)} style={({ pressed }) => pressed && layout.pressed}>
      <Card>
        <View style={layout.spread}>
          <Text variant="heading" numberOfLines={3} style={layout.lead}>
            {entry.title.trim() || words.untitled}
          </Text>
          <Badge summary={summary} />
        </View>
        {summary && summary.requiredCount > 0 && (
          <ProgressBars total={summary.requiredCount} done={summary.signedCount} />
        )}
        <View style={layout.spread}>
          <Text variant="label" color="muted" style={layout.lead}>
            {summary ? formatStatusLine(summary, language) : words.onDevice}
          </Text>
          <Text variant="label" color="muted">
            {lastUpdate}
          </Text>
        </View>
      </Card>
    </Pressable>
  );
});
