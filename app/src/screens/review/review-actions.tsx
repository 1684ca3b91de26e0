import type { AgreementView, VersionView } from '@handfast/core/api/views';
import { links } from '@handfast/core/lang/links';
import { review } from '@handfast/core/lang/review';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { ErrorNotice } from '@/components/notice';
import { Text } from '@/components/text';
import { useAnnounce } from '@/components/use-announce';
import { useWords } from '@/contexts/preferences';
import { throwOnStepError, useFlowOpener } from '@/queries/ceremony';
import { layout } from '@/theme';
import type { RefusalKind } from './refusal-sheet';

interface ReviewActionsProps {
  agreement: AgreementView;
  version: VersionView;
  /** Whether the text on this device gives the version's hash. */
  intact: boolean;
  reachedEnd: boolean;
  onRefuse(kind: RefusalKind): void;
}

export function ReviewActions({
  agreement,
  version,
  intact,
  reachedEnd,
  onRefuse,
}: ReviewActionsProps): ReactNode {
  const messages = useWords(review);
  const { notMe } = useWords(links);
  const { id: agreementId, actions } = agreement;
  const openFlow = useFlowOpener();
  const canSign = actions.includes('sign');
  useAnnounce(canSign && intact && reachedEnd ? messages.readyToSign : null);

  const startMutation = useMutation({
    async mutationFn() {
      const flow = openFlow({ agreementId });
      if (!flow.getState().isRestored) await throwOnStepError(flow, flow.resume());
      await throwOnStepError(flow, flow.beginSigning(version));
    },
  });
  const startSigning = (): void =>
    startMutation.mutate(undefined, { onSuccess: () => router.push(`/agreements/${agreementId}/sign`) });

  return (
    <>
      <ErrorNotice error={startMutation.error} onRetry={startSigning} />
      {canSign && (
        <>
          <Text role="status" variant="label" color="muted" center>
            {reachedEnd ? intact && messages.readyToSign : messages.scrollToSign}
          </Text>
          <Button
            label={messages.sign}
            disabled={!reachedEnd || !intact}
            busy={startMutation.isPending}
            onPress={startSigning}
          />
        </>
      )}
      <View style={[layout.spread, { justifyContent: 'space-evenly' }]}>
        {actions.includes('decline') && (
          <Button kind="plain" label={messages.decline} onPress={() => onRefuse('decline')} />
        )}
        {actions.includes('disown') && (
          <Button kind="plain" label={notMe} onPress={() => onRefuse('disown')} />
        )}
      </View>
    </>
  );
}
