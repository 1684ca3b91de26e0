import { DEAD_LINKS, type DeadLink } from '@handfast/core/review/landing';
import { links } from '@handfast/core/lang/links';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/button';
import { ErrorNotice } from '@/components/notice';
import { CloseButton } from '@/components/round-button';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { useWords } from '@/contexts/preferences';
import { useServices } from '@/contexts/services';

export function DeadLinkScreen({ why, linkToken }: { why: DeadLink; linkToken: string }): ReactNode {
  const words = useWords(links);
  const { api } = useServices();
  const renewal = useMutation({ mutationFn: () => api.renewLink({ linkToken }) });
  const { icon, renewable } = DEAD_LINKS[why];
  const footer = renewable && !renewal.data && (
    <>
      <ErrorNotice error={renewal.error} onRetry={renewal.mutate} />
      <Button label={words.renew} busy={renewal.isPending} onPress={renewal.mutate} />
    </>
  );
  return (
    <Screen leading={<CloseButton />} footer={footer}>
      {renewal.data ? (
        <EmptyState
          focus
          level={1}
          icon="mail-unread"
          tone="success"
          title={words.renewedTitle}
          message={words.renewedText(renewal.data.maskedContact)}
        />
      ) : (
        <EmptyState
          focus
          level={1}
          icon={icon}
          tone="warning"
          title={words.dead[why].title}
          message={words.dead[why].text}
        />
      )}
    </Screen>
  );
}
