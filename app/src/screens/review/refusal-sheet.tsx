import { links } from '@handfast/core/lang/links';
import { review } from '@handfast/core/lang/review';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ConfirmPage } from '@/components/confirm-page';
import { Field } from '@/components/field';
import { Sheet } from '@/components/sheet';
import { useWords } from '@/contexts/preferences';
import { useSession } from '@/contexts/session';
import { AGREEMENT_LISTS_KEY } from '@/queries/agreement-list';
import { getAgreementQueryKey, useAgreementChange } from '@/queries/agreement';

export type RefusalKind = 'decline' | 'disown';

export function NotMePage({ disown }: { disown(): Promise<unknown> }): ReactNode {
  const words = useWords(links);
  const action = useMutation({ mutationFn: () => disown() });
  return (
    <ConfirmPage
      danger
      title={words.notMeTitle}
      message={words.notMeText}
      confirm={words.notMeConfirm}
      action={action}
    />
  );
}

interface RefusalSheetProps {
  agreementId: string;
  kind: RefusalKind | null;
  onClose(): void;
}

export function RefusalSheet({ agreementId, kind, onClose }: RefusalSheetProps): ReactNode {
  const words = useWords(review);
  const { api, cache } = useSession();
  const [note, setNote] = useState('');
  const decline = useAgreementChange(
    agreementId,
    (client) => client.decline({ agreementId, note }),
    clearNoteAndClose,
  );

  async function disown(): Promise<void> {
    await api.disown({ agreementId });
    onClose();
    router.dismissTo('/');
    cache.removeQueries({ queryKey: getAgreementQueryKey(agreementId) });
    await cache.invalidateQueries({ queryKey: AGREEMENT_LISTS_KEY });
  }

  function clearNoteAndClose(): void {
    setNote('');
    onClose();
  }

  const pages = {
    disown: <NotMePage disown={disown} />,
    decline: (
      <ConfirmPage
        danger
        title={words.declineTitle}
        message={words.declineText}
        confirm={words.decline}
        dirty={note !== ''}
        action={decline}
      >
        <Field label={words.declineNote} value={note} onChangeText={setNote} multiline />
      </ConfirmPage>
    ),
  };
  return <Sheet onClose={clearNoteAndClose}>{kind && pages[kind]}</Sheet>;
}
