import { isRefusal } from '@handfast/core/errors';
import { getErrorMessage } from '@handfast/core/lang/errors';
import type { Tone } from '@handfast/core/palette';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useOnline } from '@/contexts/connection';
import { useColors, useLanguage, useWords } from '@/contexts/preferences';
import { common } from '@/lang/common';
import { space } from '@/theme';
import { Button } from './button';
import { Disc } from './disc';
import type { IconName } from './icon';
import { Notice, ErrorNotice } from './notice';
import { Heading, Text } from './text';
import { useAnnounce } from './use-announce';

interface HeroProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** 1 on a screen whose header has no title. */
  level?: number;
  focus?: boolean;
  children?: ReactNode;
}

/** An icon in a disc over a centred title: the top of a step or a result. */
export function Hero({ icon, tone, title, message, level, focus, children }: HeroProps): ReactNode {
  return (
    <View style={styles.hero}>
      <Disc icon={icon} tone={tone} />
      <Heading center level={level} focus={focus} style={styles.words}>
        {title}
      </Heading>
      {message ? (
        <Text color="muted" center style={styles.words}>
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function EmptyState({ children, ...hero }: HeroProps): ReactNode {
  return (
    <View style={styles.middle}>
      <Hero {...hero} />
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function Loading(): ReactNode {
  return (
    <View style={styles.middle}>
      <ActivityIndicator size="large" aria-label={useWords(common).loading} color={useColors().primary} />
    </View>
  );
}

function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const message = getErrorMessage(error, useLanguage());
  const messages = useWords(common);
  useAnnounce(message);
  return (
    <View style={styles.middle}>
      <View style={styles.hero}>
        <Disc icon={isRefusal(error, 'offline') ? 'cloud-offline' : 'alert-circle'} tone="warning" />
        <Text role="alert" variant="heading" center style={styles.words}>
          {message}
        </Text>
      </View>
      <View style={styles.actions}>
        {isRefusal(error, 'not_found') ? (
          <Button kind="tinted" label={messages.home} onPress={() => router.dismissTo('/')} />
        ) : (
          <Button kind="tinted" icon="refresh" label={messages.retry} onPress={onRetry} />
        )}
      </View>
    </View>
  );
}

interface QueryState {
  error: unknown;
  refetch(): unknown;
}

/** Stands in for data that a query does not have: a spinner, or the failure with Retry. */
export function Pending({ query }: { query: QueryState }): ReactNode {
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : <Loading />;
}

/** Goes above cached data: says that the device is offline, or why the data could not be refreshed. */
export function StaleBanner({ query }: { query: QueryState }): ReactNode {
  const words = useWords(common);
  if (useOnline()) return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  const action = { label: words.retry, onPress: query.refetch };
  return <Notice alert tone="warning" icon="cloud-offline" message={words.offline} action={action} />;
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  actions: { alignSelf: 'center', minWidth: 200, maxWidth: '100%', gap: space.sm, paddingTop: space.lg },
  words: { maxWidth: '100%' },
  middle: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.md, paddingVertical: space.xl },
});
