import type { AgreementView, VersionListing } from '@handfast/core/api/views';
import { formatDate } from '@handfast/core/lang/dates';
import { verifyWords } from '@handfast/core/lang/verify';
import { findPreviousReadableNumber } from '@handfast/core/views/versions';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Card, Labelled } from '@/components/card';
import { Hash } from '@/components/hash';
import { Pill } from '@/components/pill';
import { Pending } from '@/components/states';
import { Heading, Text } from '@/components/text';
import { useLanguage } from '@/contexts/preferences';
import { caseFileWords } from '@/lang/case-file';
import { useVersions } from '@/queries/case-file';
import { layout } from '@/theme';

interface VersionCardProps {
  agreement: AgreementView;
  version: VersionListing;
  /** Whether the caller can read an earlier version, against which Review shows a diff. */
  hasDiff?: boolean;
}

export function VersionCard({ agreement, version, hasDiff }: VersionCardProps): ReactNode {
  const language = useLanguage();
  const words = caseFileWords[language];
  const { number, title, sha256, frozenAt, sentAt } = version;
  const heading = verifyWords[language].version(number);
  const readLabel = hasDiff ? words.readTextAndChanges : words.readText;
  return (
    <Card>
      <View style={layout.spread}>
        <Heading level={3} variant="heading">
          {heading}
        </Heading>
        {number === agreement.versionNumber ? (
          <Pill tone="primary" icon="lock-closed" label={words.versionState.current} />
        ) : (
          <Pill tone="neutral" icon="archive" label={words.versionState[sentAt ? 'replaced' : 'unsent']} />
        )}
      </View>
      <Labelled label={words.frozenAt}>{formatDate(frozenAt, 'full', language)}</Labelled>
      <Labelled label={verifyWords[language].versionHash}>
        <Hash value={sha256} />
      </Labelled>
      {title === null ? (
        <Text variant="caption" color="muted">
          {words.ownerOnlyText}
        </Text>
      ) : (
        <Button
          kind="tinted"
          small
          icon="reader-outline"
          label={readLabel}
          spokenLabel={`${readLabel}, ${heading}`}
          onPress={() => router.push(`/agreements/${agreement.id}/review?version=${number}`)}
        />
      )}
    </Card>
  );
}

export function VersionList({ agreement }: { agreement: AgreementView }): ReactNode {
  const query = useVersions(agreement.id);
  if (!query.data) return <Pending query={query} />;
  const newestFirst = [...query.data].sort((a, b) => b.number - a.number);
  return newestFirst.map((version) => (
    <VersionCard
      key={version.number}
      agreement={agreement}
      version={version}
      hasDiff={findPreviousReadableNumber(query.data, version.number) !== undefined}
    />
  ));
}
