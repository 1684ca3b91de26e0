import type { AgreementView } from '@handfast/core/api/views';
import { splitJurisdiction } from '@handfast/core/text/draft';
import { router } from 'expo-router';
import { memo, useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { EmptyState, Pending } from '@/components/states';
import { useWords } from '@/contexts/preferences';
import { editorWords } from '@/lang/editor';
import { useAgreement } from '@/queries/agreement';
import { useDrafts, type Draft } from '@/queries/drafts';
import { Editor } from './editor';

// What the Editor starts from is settled once, when it opens: saving and freezing must not swap it for another.

function NextVersionEditor({ agreement, edits }: { agreement: AgreementView; edits?: Draft }): ReactNode {
  const words = useWords(editorWords);
  const { id, title, currentVersion, actions } = agreement;
  const [editable, setEditable] = useState(false);
  if (!editable && actions.includes('freeze')) setEditable(true);
  if (editable) {
    const frozen = {
      id,
      baseVersion: currentVersion?.number ?? 0,
      people: [],
      ...splitJurisdiction(currentVersion ?? { title, body: '' }),
    };
    return <Editor agreement={agreement} initial={edits ?? frozen} />;
  }
  return (
    <Screen title={words.draft}>
      <EmptyState icon="lock-closed" {...words.locked}>
        <Button label={words.openAgreement} onPress={() => router.dismissTo(`/agreements/${id}`)} />
      </EmptyState>
    </Screen>
  );
}

function FrozenAgreementEditor({ agreementId, edits }: { agreementId: string; edits?: Draft }): ReactNode {
  const words = useWords(editorWords);
  const agreement = useAgreement(agreementId);
  if (agreement.data) return <NextVersionEditor agreement={agreement.data} edits={edits} />;
  return (
    <Screen title={words.draft}>
      <Pending query={agreement} />
    </Screen>
  );
}

/** Memoized, because each autosave updates the drafts query of `EditorScreen`. */
const LoadedEditor = memo(function LoadedEditor({
  agreementId,
  draft,
}: {
  agreementId: string;
  draft?: Draft;
}): ReactNode {
  return draft?.baseVersion === 0 ? (
    <Editor agreement={null} initial={draft} />
  ) : (
    <FrozenAgreementEditor agreementId={agreementId} edits={draft} />
  );
});

export function EditorScreen({ agreementId }: { agreementId: string }): ReactNode {
  const words = useWords(editorWords);
  const draftsQuery = useDrafts();
  const [initialDrafts, setInitialDrafts] = useState(draftsQuery.data);
  if (!initialDrafts && draftsQuery.data) setInitialDrafts(draftsQuery.data);
  if (initialDrafts)
    return (
      <LoadedEditor agreementId={agreementId} draft={initialDrafts.find(({ id }) => id === agreementId)} />
    );
  return (
    <Screen title={words.draft}>
      <Pending query={draftsQuery} />
    </Screen>
  );
}
