import { links } from '@handfast/core/lang/links';
import { isAccessLostError } from '@handfast/core/ceremony/session';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { ErrorNotice } from '@/components/notice';
import { BackButton, CloseButton } from '@/components/round-button';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useWords } from '@/contexts/preferences';
import { useSession } from '@/contexts/session';
import { ceremonyWords } from '@/lang/ceremony';
import { useRefreshAgreement } from '@/queries/agreement';
import { useCeremony } from '@/queries/ceremony';
import { AwaitedCode } from '../ceremony/code-step';
import { BrowserButton } from './browser-button';
import { Invitation, type InvitationProps } from './invitation';

/** An invitation by phone joins an account once its holder passes the code and says that the number is theirs. */
export function ClaimNumber({
  linkToken,
  ...invitation
}: InvitationProps & { linkToken: string }): ReactNode {
  const words = { ...useWords(links), ...useWords(ceremonyWords) };
  const { api } = useSession();
  const refresh = useRefreshAgreement();
  const { flow, state } = useCeremony({ linkToken });
  const { maskedContact } = invitation.landing;
  const { code, token } = state;
  const claiming = useMutation({
    mutationFn: (ceremonyToken: string) => api.claimInvitation({ ceremonyToken }),
    onSuccess({ agreementId }) {
      void refresh(agreementId);
      router.replace(`/agreements/${agreementId}`);
    },
    onError: (error) => isAccessLostError(error) && flow.reportError(error),
  });

  if (code) {
    return (
      <Screen leading={<BackButton onPress={flow.cancel} />}>
        <AwaitedCode flow={flow} state={state} level={1} />
      </Screen>
    );
  }
  if (!token) {
    return (
      <Invitation {...invitation}>
        <ErrorNotice error={state.problem} onRetry={flow.sendCode} />
        <Button label={words.sendCode(maskedContact)} busy={state.busy} onPress={flow.sendCode} />
        <BrowserButton kind="plain" label={words.useBrowser} linkToken={linkToken} />
      </Invitation>
    );
  }
  const footer = (
    <>
      <ErrorNotice
        error={claiming.variables === token && claiming.error}
        onRetry={() => claiming.mutate(token)}
      />
      <Button label={words.claim} busy={claiming.isPending} onPress={() => claiming.mutate(token)} />
      <BrowserButton kind="plain" label={words.notMine} linkToken={linkToken} />
    </>
  );
  return (
    <Screen leading={<CloseButton />} footer={footer}>
      <EmptyState
        focus
        level={1}
        icon="call"
        title={words.claimTitle}
        message={words.claimText(maskedContact)}
      />
    </Screen>
  );
}
