import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ConfirmPage } from '@/components/confirm-page';
import { Notice } from '@/components/notice';
import { useWords } from '@/contexts/preferences';
import { useSession } from '@/contexts/session';
import { sendingWords } from '@/lang/sending';
import { AGREEMENT_LISTS_KEY } from '@/queries/agreement-list';
import { getAgreementQueryKey } from '@/queries/agreement';
import { useDraftStore, useTextEdits } from '@/queries/drafts';
import { ignoreRefusal } from '@/queries/ignore-refusal';
import type { PageProps } from '../sheet-page-types';
import { usePageChange } from '../use-page-change';
import { useDeadline } from './use-deadline';

function DropsEdits(): ReactNode {
  return <Notice tone="warning" icon="warning" message={useWords(sendingWords).dropsEdits} />;
}

export function RevisePage(props: PageProps): ReactNode {
  const action = usePageChange(props, (api) =>
    api.revise({ agreementId: props.agreement.id }).catch(ignoreRefusal('being_revised')),
  );
  return <ConfirmPage {...useWords(sendingWords).revise} action={action} />;
}

export function ResumePage(props: PageProps): ReactNode {
  const { id: agreementId, versionNumber } = props.agreement;
  const words = useWords(sendingWords).resume;
  const drafts = useDraftStore();
  const edits = useTextEdits(props.agreement);
  const { expiresAt, field } = useDeadline();
  const action = usePageChange(props, async (api) => {
    await api.resume({ agreementId, expiresAt }).catch(ignoreRefusal('out_for_signature'));
    await drafts.remove(agreementId);
  });
  return (
    <ConfirmPage
      title={words.title}
      message={words.message(versionNumber ?? 1)}
      confirm={edits ? words.confirmDropping : words.confirm}
      danger={edits !== null}
      action={action}
    >
      {edits && <DropsEdits />}
      {field}
    </ConfirmPage>
  );
}

export function CancelPage(props: PageProps): ReactNode {
  const agreementId = props.agreement.id;
  const drafts = useDraftStore();
  const edits = useTextEdits(props.agreement);
  const action = usePageChange(props, async (api) => {
    await api.cancel({ agreementId }).catch(ignoreRefusal('agreement_cancelled'));
    await drafts.remove(agreementId);
  });
  return (
    <ConfirmPage {...useWords(sendingWords).cancel} danger action={action}>
      {edits && <DropsEdits />}
    </ConfirmPage>
  );
}

export function DeletePage({ agreement: { id: agreementId }, showPage }: PageProps): ReactNode {
  const { api, cache } = useSession();
  const drafts = useDraftStore();
  const action = useMutation({
    async mutationFn() {
      await api.deleteAgreement({ agreementId }).catch(ignoreRefusal('not_found'));
      await drafts.remove(agreementId);
    },
    onSuccess() {
      showPage(null);
      router.dismissTo('/');
      cache.removeQueries({ queryKey: getAgreementQueryKey(agreementId) });
      void cache.invalidateQueries({ queryKey: AGREEMENT_LISTS_KEY });
    },
  });
  return <ConfirmPage {...useWords(sendingWords).delete} danger action={action} />;
}
