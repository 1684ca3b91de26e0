import type { PasskeyView } from '@handfast/core/api/views';
import { formatDate } from '@handfast/core/lang/dates';
import { useState, type ReactNode } from 'react';
import { ErrorNotice } from '@/components/notice';
import { RoundButton } from '@/components/round-button';
import { Row, RowGroup } from '@/components/rows';
import { Sheet } from '@/components/sheet';
import { useToast } from '@/components/toast';
import { useLanguage, useWords } from '@/contexts/preferences';
import { useServices } from '@/contexts/services';
import { passkeyWords } from '@/lang/passkeys';
import { usePasskeys } from '@/queries/passkeys';
import { RegisterPasskeyPage, RemovePasskeyPage } from './passkey-pages';

export function PasskeyList(): ReactNode {
  const language = useLanguage();
  const words = useWords(passkeyWords);
  const { passkeys } = useServices();
  const list = usePasskeys();
  const toast = useToast();
  const [subject, setSubject] = useState<PasskeyView | 'new' | null>(null);
  const finish = (message: string) => (): void => {
    setSubject(null);
    toast({ message });
  };
  return (
    <>
      <RowGroup title={words.title}>
        {list.data?.items.map((passkey) => (
          <Row
            key={passkey.id}
            icon="key-outline"
            label={passkey.label}
            detail={words.added(formatDate(passkey.createdAt, 'day', language))}
            trailing={
              <RoundButton
                icon="trash-outline"
                label={words.remove(passkey.label)}
                onPress={() => setSubject(passkey)}
              />
            }
          />
        ))}
        {passkeys.isSupported() ? (
          <Row
            icon="add-circle-outline"
            tone="primary"
            label={words.register}
            onPress={() => setSubject('new')}
          />
        ) : (
          <Row icon="information-circle-outline" label={words.unsupported} />
        )}
      </RowGroup>
      <ErrorNotice error={list.error} onRetry={list.refetch} />
      <Sheet onClose={() => setSubject(null)}>
        {subject === 'new' ? (
          <RegisterPasskeyPage onDone={finish(words.registered)} />
        ) : (
          subject && <RemovePasskeyPage passkey={subject} onDone={finish(words.removed)} />
        )}
      </Sheet>
    </>
  );
}
