import type { ReactNode } from 'react';
import { ConfirmPage } from '@/components/confirm-page';
import { useWords } from '@/contexts/preferences';
import { sendingWords } from '@/lang/sending';
import { ignoreRefusal } from '@/queries/ignore-refusal';
import type { PageProps } from '../sheet-page-types';
import { usePageChange } from '../use-page-change';
import { Invitees } from './invitees';
import { useDeadline } from './use-deadline';

export function SendPage(props: PageProps): ReactNode {
  const { agreement } = props;
  const words = useWords(sendingWords);
  const { expiresAt, field } = useDeadline();
  const action = usePageChange(
    props,
    (api) => api.send({ agreementId: agreement.id, expiresAt }).catch(ignoreRefusal('out_for_signature')),
    words.send.done,
  );
  return (
    <ConfirmPage
      {...words.send}
      message={words.eachGets(agreement.versionNumber ?? 1)}
      icon="paper-plane"
      action={action}
    >
      <Invitees agreement={agreement} deadline={field} />
    </ConfirmPage>
  );
}
