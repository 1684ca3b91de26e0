import type { AgreementView } from '@handfast/core/api/views';
import { EMPTY_DRAFT_TEXT, splitJurisdiction, type DraftText } from '@handfast/core/text/draft';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useToast } from '@/components/toast';
import { useWords } from '@/contexts/preferences';
import { useServices } from '@/contexts/services';
import { editorWords } from '@/lang/editor';
import { useDraftStore, type Draft } from './drafts';

function useOpenNewDraft<Source>(
  getContent: (source: Source) => DraftText & Pick<Draft, 'people'>,
): UseMutationResult<string, Error, Source> {
  const { crypto } = useServices();
  const store = useDraftStore();
  const toast = useToast();
  const words = useWords(editorWords);
  return useMutation({
    async mutationFn(source) {
      const id = crypto.randomId();
      await store.save({ id, baseVersion: 0, ...getContent(source) });
      return id;
    },
    onSuccess: (id) => router.push(`/agreements/${id}/edit`),
    onError: () => toast({ message: words.deviceFull }),
  });
}

export function useCreateDraft(): UseMutationResult<string, Error, void> {
  return useOpenNewDraft(() => ({ ...EMPTY_DRAFT_TEXT, people: [] }));
}

/** Only the owner knows the contacts, so only the owner's copy brings the people along. */
export function useCopyToDraft(): UseMutationResult<string, Error, AgreementView> {
  const { crypto } = useServices();
  return useOpenNewDraft(({ currentVersion, participants }) => ({
    ...(currentVersion ? splitJurisdiction(currentVersion) : EMPTY_DRAFT_TEXT),
    people: participants.flatMap(({ name, role, channel, contact, order, willBeInvited }) =>
      willBeInvited && name && contact ? { id: crypto.randomId(), name, role, channel, contact, order } : [],
    ),
  }));
}
