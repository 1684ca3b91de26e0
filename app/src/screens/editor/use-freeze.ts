import { isTransient } from '@handfast/core/api/transient';
import { parseDraft } from '@handfast/core/text/draft';
import type { UseMutationResult } from '@tanstack/react-query';
import { useToast } from '@/components/toast';
import { useLanguage, useWords } from '@/contexts/preferences';
import { useServices } from '@/contexts/services';
import { editorWords } from '@/lang/editor';
import { joinNames } from '@/lang/format-names';
import { useAgreementChange } from '@/queries/agreement';
import type { Draft } from '@/queries/drafts';

/** Freezes a draft that was never sent. Each call can be repeated, so Retry simply starts again from the top. */
export function useFreeze(
  getDraft: () => Draft,
  onFrozen: () => void,
): UseMutationResult<string, Error, void> {
  const language = useLanguage();
  const words = useWords(editorWords);
  const { haptics } = useServices();
  const toast = useToast();
  const agreementId = getDraft().id;
  return useAgreementChange(
    agreementId,
    async (api) => {
      const draft = getDraft();
      const text = parseDraft(draft, language);
      const { currentVersion: last, phase } = await (draft.baseVersion === 0
        ? api.createAgreement({ id: agreementId, title: text.title })
        : api.getAgreement({ agreementId }));
      // A try whose answer was lost may have frozen this text, or an earlier one, already.
      const already = last?.title === text.title && last.body === text.body;
      const base = last && phase === 'draft' ? last.number : draft.baseVersion;
      const { number } = already ? last : await api.freeze({ agreementId, number: base + 1, ...text });

      const refused: string[] = [];
      for (const person of draft.people) {
        await api.addParticipant({ agreementId, ...person }).catch((error: unknown) => {
          if (isTransient(error)) throw error;
          refused.push(person.name);
        });
      }
      return refused.length > 0 ? words.notCopied(joinNames(refused, language)) : words.frozen(number);
    },
    (message) => {
      haptics.tap();
      toast({ message });
      onFrozen();
    },
  );
}
