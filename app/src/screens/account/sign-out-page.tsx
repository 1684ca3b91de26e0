import { isDraftEmpty } from '@handfast/core/text/draft';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { ConfirmPage } from '@/components/confirm-page';
import { Notice } from '@/components/notice';
import { useWords } from '@/contexts/preferences';
import { useServices } from '@/contexts/services';
import { useAccount, useSession } from '@/contexts/session';
import { accountWords } from '@/lang/account';
import { useDrafts } from '@/queries/drafts';
import { ignoreRefusal } from '@/queries/ignore-refusal';

export function SignOutPage(): ReactNode {
  const words = useWords(accountWords).signOut;
  const { endSession } = useSession();
  const { token } = useAccount();
  // Not the session's client, which would take a 401 for an expired sign-in and keep the drafts.
  const { api } = useServices();
  const draftCount = useDrafts().data?.filter((draft) => !isDraftEmpty(draft)).length ?? 0;
  const action = useMutation({
    mutationFn: () => api.as(token).signOut().catch(ignoreRefusal('unauthorized')),
    onSuccess: () => endSession('signed_out'),
  });
  return (
    <ConfirmPage
      title={words.question}
      message={words.message}
      confirm={words.title}
      danger={draftCount > 0}
      action={action}
    >
      {draftCount > 0 && <Notice tone="warning" icon="warning" message={words.drafts(draftCount)} />}
      {action.isError && (
        <Button kind="tinted" danger label={words.hereOnly} onPress={() => endSession('signed_out')} />
      )}
    </ConfirmPage>
  );
}
