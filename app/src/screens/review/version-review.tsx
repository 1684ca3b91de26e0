import type { AgreementView, VersionView } from '@handfast/core/api/views';
import { standingOf, yourRow } from '@handfast/core/ceremony/standing';
import { review } from '@handfast/core/lang/review';
import { terms } from '@handfast/core/lang/terms';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Scroller } from '@/components/scroller';
import { Heading, Text } from '@/components/text';
import { useColors, useLanguage } from '@/contexts/preferences';
import { ceremonyWords } from '@/lang/ceremony';
import { useComputedHash } from '@/queries/review';
import { Parties } from './parties';
import { PrintButton } from './print-button';
import { RefusalSheet, type RefusalKind } from './refusal-sheet';
import { ReviewActions } from './review-actions';
import { useReading } from './use-reading';
import { VersionCard } from './version-card';
import { VersionText } from './version-text';

interface VersionReviewProps {
  agreement: AgreementView;
  version: VersionView;
  banner: ReactNode;
}

export function VersionReview({ agreement, version, banner }: VersionReviewProps): ReactNode {
  const language = useLanguage();
  const words = ceremonyWords[language];
  const { primary } = useColors();
  const hash = useComputedHash(version);
  const reading = useReading();
  const [refusing, setRefusing] = useState<RefusalKind | null>(null);
  const isCurrent = version.id === agreement.currentVersion?.id;
  const answers =
    isCurrent && agreement.actions.some((action) => ['sign', 'decline', 'disown'].includes(action));
  const standing = standingOf(agreement, language);

  const footer = answers && (
    <ReviewActions
      agreement={agreement}
      version={version}
      intact={hash === version.sha256}
      reachedEnd={reading.reachedEnd}
      onRefuse={setRefusing}
    />
  );
  return (
    <Screen
      title={words.review}
      trailing={<PrintButton agreement={agreement} version={version} />}
      footer={footer}
      scroll={false}
    >
      <Scroller {...reading.scrollProps}>
        {banner}
        <Heading>{version.title}</Heading>
        {isCurrent ? (
          standing && <Notice tone={standing.tone} message={standing.text} />
        ) : (
          <Notice
            tone="warning"
            message={words.superseded(agreement.versionNumber ?? version.number)}
            action={{
              label: words.openCurrent,
              onPress: () => router.replace(`/agreements/${agreement.id}/review`),
            }}
          />
        )}
        <VersionCard version={version} computed={hash} />
        <VersionText
          version={version}
          signedVersion={(isCurrent && yourRow(agreement)?.voidedVersion) || null}
          onWhole={reading.onWhole}
        />
        {isCurrent && <Parties agreement={agreement} />}
        <Text variant="caption" color="muted">
          {terms[language].disclaimer}
        </Text>
        <Text variant="label" color="muted" center>
          {review[language].end(version.number)}
        </Text>
      </Scroller>
      {answers && (
        <Animated.View
          style={[styles.progress, { backgroundColor: primary, transform: [{ scaleX: reading.share }] }]}
        />
      )}
      <RefusalSheet agreementId={agreement.id} kind={refusing} onClose={() => setRefusing(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { height: 3, transformOrigin: 'left' } });
