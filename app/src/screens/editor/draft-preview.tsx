import { normalizeText } from '@handfast/core/text/clean';
import { joinJurisdiction, type DraftText } from '@handfast/core/text/draft';
import type { ReactNode } from 'react';
import { MarkedText } from '@/components/diff-view';
import { Heading, Text } from '@/components/text';
import { useLanguage } from '@/contexts/preferences';
import { agreementsWords } from '@/lang/agreements';
import { editorWords } from '@/lang/editor';

export function DraftPreview({ draft }: { draft: DraftText }): ReactNode {
  const language = useLanguage();
  const body = normalizeText(joinJurisdiction(draft, language));
  return (
    <>
      <Heading>{draft.title.trim() || agreementsWords[language].untitled}</Heading>
      {body ? (
        <MarkedText body={body} />
      ) : (
        <Text color="muted">{editorWords[language].nothingToPreview}</Text>
      )}
    </>
  );
}
