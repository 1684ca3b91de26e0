import { deadLinkOf } from '@handfast/core/review/landing';
import { useQuery } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { CloseButton } from '@/components/round-button';
import { Screen } from '@/components/screen';
import { Pending } from '@/components/states';
import { useWords } from '@/contexts/preferences';
import { useSession } from '@/contexts/session';
import { ceremonyWords } from '@/lang/ceremony';
import { useSignInFirst } from '@/navigation/signed-in-only';
import { BrowserButton } from './browser-button';
import { ClaimNumber } from './claim-number';
import { DeadLinkScreen } from './dead-link-screen';
import { Invitation } from './invitation';

/** An invitation's link, opened in the app. Nothing is credited to an account that it was not sent to. */
export function LinkScreen({ linkToken }: { linkToken: string }): ReactNode {
  const messages = useWords(ceremonyWords);
  const { account, api } = useSession();
  const signInFirst = useSignInFirst();
  const user = account?.user.eligibilityConfirmedAt ? account.user : null;
  const query = useQuery({
    queryKey: ['link', linkToken, user?.id],
    queryFn: () => api.readLink({ linkToken }),
    gcTime: 0,
  });
  const { data: landing } = query;
  const invalidLinkReason = deadLinkOf(query.error);

  if (invalidLinkReason) return <DeadLinkScreen why={invalidLinkReason} linkToken={linkToken} />;
  if (!landing) {
    return (
      <Screen leading={<CloseButton />}>
        <Pending query={query} />
      </Screen>
    );
  }
  const invitation = { landing, disown: () => api.disownLink({ linkToken }).then(() => query.refetch()) };
  if (!user) {
    return (
      <Invitation {...invitation} advice={messages.browserNeedsNoAccount}>
        <Button label={messages.signIn} onPress={() => signInFirst(`/s#${linkToken}`)} />
        <BrowserButton kind="tinted" label={messages.useBrowser} linkToken={linkToken} />
      </Invitation>
    );
  }
  if (landing.agreementId) return <Redirect href={`/agreements/${landing.agreementId}`} />;
  if (landing.channel === 'phone') return <ClaimNumber {...invitation} linkToken={linkToken} />;
  return (
    <Invitation landing={landing} advice={messages.someoneElses(landing.maskedContact, user.email)}>
      <BrowserButton label={messages.useBrowser} linkToken={linkToken} />
    </Invitation>
  );
}
