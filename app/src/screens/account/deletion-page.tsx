import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Card } from '@/components/card';
import { ConfirmPage } from '@/components/confirm-page';
import { Heading, Text } from '@/components/text';
import { useWords } from '@/contexts/preferences';
import { useSession } from '@/contexts/session';
import { accountWords } from '@/lang/account';
import { WithFreshCode } from './with-fresh-code';

function Consequences({ title, lines }: { title: string; lines: string[] }): ReactNode {
  return (
    <Card>
      <Heading level={3} variant="strong">
        {title}
      </Heading>
      {lines.map((line) => (
        <Text key={line} variant="label">
          {line}
        </Text>
      ))}
    </Card>
  );
}

export function DeletionPage(): ReactNode {
  const words = useWords(accountWords).deletion;
  const { api, endSession } = useSession();
  const action = useMutation({ mutationFn: () => api.deleteMe(), onSuccess: () => endSession('deleted') });
  return (
    <WithFreshCode action={action}>
      <ConfirmPage {...words} danger action={action}>
        <Consequences title={words.goes} lines={words.going} />
        <Consequences title={words.stays} lines={words.staying} />
      </ConfirmPage>
    </WithFreshCode>
  );
}
