import { isTransient } from '@handfast/core/api/transient';
import { needsNewCode } from '@handfast/core/ceremony/describe-ceremony';
import { getErrorMessage } from '@handfast/core/lang/errors';
import type { Instant } from '@handfast/core/time';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { CodeCountdown, CodeField } from '@/components/code-field';
import { Notice, ErrorNotice } from '@/components/notice';
import { useLanguage, useWords } from '@/contexts/preferences';
import { common } from '@/lang/common';
import { signInWords } from '@/lang/sign-in';

interface CodeEntryProps {
  expiresAt: Instant;
  check(code: string): Promise<unknown>;
  resend(): Promise<unknown>;
}

export function CodeEntry({ expiresAt, check, resend }: CodeEntryProps): ReactNode {
  const words = useWords(signInWords);
  const { newCode } = useWords(common);
  const language = useLanguage();
  const [code, setCode] = useState('');
  const checking = useMutation({
    mutationFn: check,
    onError(error) {
      if (!isTransient(error)) setCode('');
    },
  });
  const resending = useMutation({
    mutationFn: () => resend(),
    onSuccess() {
      setCode('');
      checking.reset();
    },
  });
  const submit = (whole: string): void => {
    resending.reset();
    checking.mutate(whole);
  };

  const refusal =
    checking.error && !isTransient(checking.error) ? getErrorMessage(checking.error, language) : null;
  return (
    <>
      <CodeField value={code} onChange={setCode} onComplete={submit} error={refusal} />
      {!needsNewCode(checking.error) && <CodeCountdown key={expiresAt} expiresAt={expiresAt} />}
      {!refusal && <ErrorNotice error={checking.error} onRetry={() => submit(code)} />}
      <ErrorNotice error={resending.error} onRetry={resending.mutate} />
      {resending.isSuccess && (
        <Notice alert tone="success" icon="checkmark-circle" message={words.codeSent} />
      )}
      <Button
        kind="plain"
        label={checking.isPending ? words.checking : newCode}
        busy={checking.isPending || resending.isPending}
        onPress={resending.mutate}
      />
    </>
  );
}
