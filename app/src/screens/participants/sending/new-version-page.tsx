import { getDisplayName } from '@handfast/core/lang/glossary';
import type { AgreementView } from '@handfast/core/api/views';
import { EMPTY_DRAFT_TEXT, type DraftText } from '@handfast/core/text/draft';
import { useState, type ReactNode } from 'react';
import { ConfirmPage } from '@/components/confirm-page';
import { Notice } from '@/components/notice';
import { useLanguage, useWords } from '@/contexts/preferences';
import { joinNames } from '@/lang/format-names';
import { sendingWords } from '@/lang/sending';
import { useDraftStore } from '@/queries/drafts';
import { usePageChange } from '../use-page-change';
import { Invitees } from './invitees';
import { useDeadline } from './use-deadline';

interface NewVersionPageProps {
  agreement: AgreementView;
  /** Null where only the parties have changed. */
  edits: DraftText | null;
  onDone(): void;
}

/** During a revision, freezing also voids the signatures so far and sends the new version. */
export function NewVersionPage({ agreement, edits, onDone }: NewVersionPageProps): ReactNode {
  const language = useLanguage();
  const words = useWords(sendingWords);
  const drafts = useDraftStore();
  const { expiresAt, field } = useDeadline();
  // Settled once, so that Retry repeats the same request even if a refresh has brought the new version by then.
  const [number] = useState((agreement.versionNumber ?? 0) + 1);
  const { title, body } = edits ?? agreement.currentVersion ?? EMPTY_DRAFT_TEXT;
  const action = usePageChange(
    { agreement, showPage: onDone },
    async (api) => {
      await api.freeze({
        agreementId: agreement.id,
        number,
        title,
        body,
        jurisdiction: edits?.jurisdiction,
        language,
        expiresAt,
      });
      await drafts.remove(agreement.id);
    },
    words.newVersion.done(number),
  );
  const voided = agreement.participants
    .filter(({ signedAt }) => signedAt)
    .map(({ name }) => getDisplayName(name, language));
  return (
    <ConfirmPage
      title={words.newVersion.title(number)}
      message={words.eachGets(number)}
      confirm={words.newVersion.confirm}
      icon="lock-closed"
      action={action}
    >
      {voided.length > 0 && (
        <Notice tone="warning" icon="warning" message={words.newVersion.voids(joinNames(voided, language))} />
      )}
      <Invitees agreement={agreement} deadline={field} />
    </ConfirmPage>
  );
}
