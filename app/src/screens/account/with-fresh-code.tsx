import { isRefusal } from '@handfast/core/errors';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { SheetPage } from '@/components/sheet';
import { Pending } from '@/components/states';
import { Text } from '@/components/text';
import { useLanguage } from '@/contexts/preferences';
import { useAccount, useSession } from '@/contexts/session';
import { accountWords } from '@/lang/account';
import { signInWords } from '@/lang/sign-in';
import { useSendSignInCode } from '@/queries/sign-in-code';
import { CodeEntry } from '../sign-in/code-entry';

function FreshCodePage({ onPassed }: { onPassed(): void }): ReactNode {
  const language = useLanguage();
  const { api } = useSession();
  const { email } = useAccount().user;
  const [expiresAt, setExpiresAt] = useState<string>();
  const sendSignInCode = useSendSignInCode();
  const requestCode = (): Promise<void> => sendSignInCode(email).then(setExpiresAt);
  const { error, mutate: requestFirstCode } = useMutation({ mutationFn: requestCode });
  useEffect(() => requestFirstCode(), [requestFirstCode]);
  return (
    <SheetPage title={accountWords[language].confirmItIsYou}>
      {expiresAt ? (
        <>
          <Text color="muted">{signInWords[language].sentTo(email)}</Text>
          <CodeEntry
            expiresAt={expiresAt}
            check={(code) => api.confirmSignIn({ code }).then(onPassed)}
            resend={requestCode}
          />
        </>
      ) : (
        <Pending query={{ error, refetch: requestFirstCode }} />
      )}
    </SheetPage>
  );
}

/** Where the server wants a recent code for `action`, asks for one in place of the page, then tries again. */
export function WithFreshCode({
  action,
  children,
}: {
  action: { error: unknown; mutate(): void };
  children: ReactNode;
}): ReactNode {
  return isRefusal(action.error, 'fresh_code_needed') ? (
    <FreshCodePage onPassed={() => action.mutate()} />
  ) : (
    children
  );
}
