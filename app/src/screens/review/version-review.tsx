import type { AgreementView, VersionView } from '@handfast/core/api/views';
import { getStatusNotice, findOwnParticipant } from '@handfast/core/review/describe-agreement';
import { review } from '@handfast/core/lang/review';
import { glossary } from '@handfast/core/lang/glossary';
import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, StyleSheet, type ScrollView } from 'react-native';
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
import { useScrollProgress } from './use-scroll-progress';
import { VersionCard } from './version-card';
import { VersionText } from './version-text';

interface VersionReviewProps {
  agreement: AgreementView;
  version: VersionView;
  banner: ReactNode;
}

export function VersionReview({ agreement, version, banner }: VersionReviewProps): ReactNode {
  const language = useLanguage();
  const messages = ceremonyWords[language];
  const { primary } = useColors();
  const hash = useComputedHash(version);
  const scrollProgress = useScrollProgress();
  const [openSheet, setOpenSheet] = useState<RefusalKind | null>(null);
  const isCurrent = version.id === agreement.currentVersion?.id;
  const canRespond =
    isCurrent && agreement.actions.some((action) => ['sign', 'decline', 'disown'].includes(action));
  const standing = getStatusNotice(agreement, language);
  const participant = findOwnParticipant(agreement);
  const hasDeclined = participant?.inviteState === 'declined';

  // The notice that explains why signing stopped is at the top.
  const isSigningStopped = hasDeclined || agreement.phase !== 'pending';
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (isSigningStopped) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isSigningStopped]);

  const footer = canRespond && (
    <ReviewActions
      agreement={agreement}
      version={version}
      intact={hash === version.sha256}
      reachedEnd={scrollProgress.hasReachedEnd}
      onRefuse={setOpenSheet}
    />
  );
  return (
    <Screen
      title={messages.review}
      trailing={hash === version.sha256 && <PrintButton agreement={agreement} version={version} />}
      footer={footer}
      scroll={false}
    >
      <Scroller ref={scrollRef} {...scrollProgress.scrollProps}>
        {banner}
        <Heading>{version.title}</Heading>
        {isCurrent ? (
          standing && <Notice alert={hasDeclined} tone={standing.tone} message={standing.text} />
        ) : (
          <Notice
            tone="warning"
            message={messages.superseded(agreement.versionNumber ?? version.number)}
            action={{
              label: messages.openCurrent,
              onPress: () => router.replace(`/agreements/${agreement.id}/review`),
            }}
          />
        )}
        <VersionCard version={version} computed={hash} />
        <VersionText
          agreement={agreement}
          version={version}
          signedVersion={(isCurrent && participant?.voidedVersion) || null}
          onRenderProgress={scrollProgress.setFullyRendered}
        >
          {isCurrent && <Parties agreement={agreement} />}
        </VersionText>
        <Text variant="caption" color="muted">
          {glossary[language].disclaimer}
        </Text>
        <Text variant="label" color="muted" center>
          {review[language].end(version.number)}
        </Text>
      </Scroller>
      {isCurrent && agreement.actions.includes('sign') && (
        <Animated.View
          style={[
            styles.progress,
            { backgroundColor: primary, transform: [{ scaleX: scrollProgress.fraction }] },
          ]}
        />
      )}
      <RefusalSheet agreementId={agreement.id} kind={openSheet} onClose={() => setOpenSheet(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { height: 3, transformOrigin: 'left' } });
