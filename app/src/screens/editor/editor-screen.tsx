import type { AgreementView } from '@handfast/core/api/views';
import { splitJurisdiction } from '@handfast/core/text/draft';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { EmptyState, Pending } from '@/components/states';
import { useWords } from '@/contexts/preferences';
import { editorWords } from '@/lang/editor';
import { useAgreement } from '@/queries/agreement';
import { useDrafts, type Draft } from '@/queries/drafts';
import { Editor } from './editor';

// What the Editor starts from is settled once, when it opens: saving and freezing must not swap it for another.

function NextVersion({ agreement, edits }: { agreement: AgreementView; edits?: Draft }): ReactNode {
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

function FromServer({ agreementId, edits }: { agreementId: string; edits?: Draft }): ReactNode {
  const words = useWords(editorWords);
  const agreement = useAgreement(agreementId);
  if (agreement.data) return <NextVersion agreement={agreement.data} edits={edits} />;
  return (
    <Screen title={words.draft}>
      <Pending query={agreement} />
    </Screen>
  );
}

function Opened({ agreementId, drafts }: { agreementId: string; drafts: Draft[] }): ReactNode {
  const [draft] = useState(() => drafts.find(({ id }) => id === agreementId));
  return draft?.baseVersion === 0 ? (
    <Editor agreement={null} initial={draft} />
  ) : (
    <FromServer agreementId={agreementId} edits={draft} />
  );
}

export function EditorScreen({ agreementId }: { agreementId: string }): ReactNode {
  const words = useWords(editorWords);
  const drafts = useDrafts();
  if (drafts.data) return <Opened agreementId={agreementId} drafts={drafts.data} />;
  return (
    <Screen title={words.draft}>
      <Pending query={drafts} />
    </Screen>
  );
}
