import type { CopyCheck, Verification } from '@handfast/core/api/verify-views';
import { describeCopyCheck } from '@handfast/core/checker/describe-result';
import { verifyWords } from '@handfast/core/lang/verify';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice, ErrorNotice } from '@/components/notice';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { useLanguage, useWords } from '@/contexts/preferences';
import type { useCopyCheck } from '@/queries/verification';

export function CopyCheckResult({
  outcome,
  verification,
}: {
  outcome: CopyCheck;
  verification: Verification;
}): ReactNode {
  const { icon, tone, title, text } = describeCopyCheck(outcome, verification, useLanguage());
  return (
    <EmptyState focus level={1} icon={icon} tone={tone} title={title} message={text}>
      {outcome.file && (
        <Card>
          <Text variant="strong" center>
            {verification.title}
          </Text>
        </Card>
      )}
    </EmptyState>
  );
}

interface CopyCheckButtonProps {
  label: string;
  mutation: ReturnType<typeof useCopyCheck>;
}

export function CopyCheckButton({ label, mutation }: CopyCheckButtonProps): ReactNode {
  const words = useWords(verifyWords).copy;
  return (
    <>
      <ErrorNotice error={mutation.error} onRetry={mutation.mutate} />
      {mutation.data === 'unreadable' && (
        <Notice alert tone="danger" icon="alert-circle" message={words.unreadable} />
      )}
      <Button
        kind="tinted"
        icon="document-attach-outline"
        label={label}
        busy={mutation.isPending}
        onPress={mutation.mutate}
      />
    </>
  );
}
