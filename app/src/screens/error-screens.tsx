import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useColors, useWords } from '@/contexts/preferences';
import { common } from '@/lang/common';
import { layout } from '@/theme';

export function NotFoundScreen(): ReactNode {
  const words = useWords(common);
  return (
    <Screen leading={null}>
      <EmptyState icon="compass" level={1} {...words.notFound}>
        <Button label={words.home} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}

/** It stands in for a whole layout, so it cannot count on what `Screen` needs. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const words = useWords(common);
  const goHome = (): void => {
    router.dismissTo('/');
    void retry();
  };
  return (
    <View role="main" style={[layout.fill, { backgroundColor: useColors().background }]}>
      <EmptyState icon="warning" tone="warning" level={1} {...words.crash}>
        <Button label={words.retry} onPress={retry} />
        <Button kind="plain" label={words.home} onPress={goHome} />
      </EmptyState>
    </View>
  );
}
