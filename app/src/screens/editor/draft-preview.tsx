import type { Observable } from '@handfast/core/observable';
import { normalizeText } from '@handfast/core/text/normalize';
import { joinJurisdiction } from '@handfast/core/text/draft';
import type { ReactNode } from 'react';
import { AgreementBody } from '@/components/diff-view';
import { Heading, Text } from '@/components/text';
import { useLanguage } from '@/contexts/preferences';
import { agreementsWords } from '@/lang/agreements';
import { editorWords } from '@/lang/editor';
import { useDraftSelector, type DraftState } from './draft-state';

export function DraftPreview({ draftState }: { draftState: Observable<DraftState> }): ReactNode {
  const draft = useDraftSelector(draftState, (state) => state.draft);
  const language = useLanguage();
  const body = normalizeText(joinJurisdiction(draft, language));
  return (
    <>
      <Heading>{draft.title.trim() || agreementsWords[language].untitled}</Heading>
      {body ? (
        <AgreementBody body={body} />
      ) : (
        <Text color="muted">{editorWords[language].nothingToPreview}</Text>
      )}
    </>
  );
}
