import type { Input } from '@handfast/core/api/requests';
import type { AgreementView } from '@handfast/core/api/views';
import { matchesVersionText, type DraftText } from '@handfast/core/text/draft';
import type { Instant } from '@handfast/core/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useAccount, useSession } from '@/contexts/session';
import { createPrefixedStore, readJson } from '@/device/store';

/** Text that exists only on this device: a new agreement, or edits to a frozen version. */
export interface Draft extends DraftText {
  /** The agreement's id, chosen here so that creating it can be retried. */
  id: string;
  /** The version that the edits started from; 0 for a new agreement. */
  baseVersion: number;
  /** Those of a copied agreement, who are added at the first freeze. */
  people: Omit<Input<'addParticipant'>, 'agreementId'>[];
}

export type SavedDraft = Draft & { updatedAt: Instant };

const KEY = ['drafts'];

/** Drafts whose write is pending or has failed. For these, the cache takes precedence over storage. */
const unwrittenDraftIds = new Set<string>();

interface DraftStore {
  readAll(): Promise<SavedDraft[]>;
  save(draft: Draft): Promise<void>;
  remove(id: string): Promise<void>;
}

export function useDraftStore(): DraftStore {
  const { storage } = useAccount();
  const { cache } = useSession();
  return useMemo(() => {
    const store = createPrefixedStore(storage, 'draft/');
    const replace = (id: string, ...next: SavedDraft[]): void =>
      void cache.setQueryData<SavedDraft[]>(
        KEY,
        (all) => all && [...next, ...all.filter((draft) => draft.id !== id)],
      );
    return {
      async readAll() {
        const drafts = await Promise.all(
          (await store.getAllKeys()).map((id) => readJson<SavedDraft>(store, id)),
        );
        const storedDrafts = drafts.filter((draft) => draft !== null);
        const unsavedDrafts =
          cache.getQueryData<SavedDraft[]>(KEY)?.filter(({ id }) => unwrittenDraftIds.has(id)) ?? [];
        return [
          ...unsavedDrafts,
          ...storedDrafts.filter(({ id }) => !unsavedDrafts.some((draft) => draft.id === id)),
        ];
      },
      async save(draft) {
        const saved = { ...draft, updatedAt: new Date().toISOString() };
        // In memory first: if the device is full, the text still lasts for as long as the app is open.
        replace(draft.id, saved);
        unwrittenDraftIds.add(draft.id);
        await store.setItem(draft.id, JSON.stringify(saved));
        unwrittenDraftIds.delete(draft.id);
      },
      async remove(id) {
        replace(id);
        await store.removeItem(id);
      },
    };
  }, [cache, storage]);
}

export function useDrafts(): UseQueryResult<SavedDraft[]> {
  return useQuery({
    queryKey: KEY,
    queryFn: useDraftStore().readAll,
    staleTime: Infinity,
    gcTime: Infinity,
    // Another browser tab may have saved a draft.
    refetchOnWindowFocus: 'always',
    // Otherwise each autosave would render the screens below the Editor again.
    notifyOnChangeProps: useIsFocused() ? undefined : [],
  });
}

/** The owner's edits to an agreement's text that are not frozen yet. */
export function useTextEdits({ id, currentVersion, actions }: AgreementView): Draft | null {
  const draft = useDrafts().data?.find((saved) => saved.id === id);
  return draft && actions.includes('freeze') && !matchesVersionText(draft, currentVersion) ? draft : null;
}
