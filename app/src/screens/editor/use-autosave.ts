import type { VersionView } from '@handfast/core/api/views';
import { createObservable, type Observable } from '@handfast/core/observable';
import { isDraftEmpty, matchesVersionText, type DraftText } from '@handfast/core/text/draft';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { subscribeToExternalWrites } from '@/device/storage-events';
import { useDraftStore, type Draft } from '@/queries/drafts';
import type { DraftState } from './draft-state';

interface Autosave {
  draftState: Observable<DraftState>;
  updateDraft(text: Partial<DraftText>): void;
  saveDraft(): void;
  /** Removes the draft from the device, after a freeze or at the user's request. */
  discardDraft(): void;
}

/** Limits how often a text of up to 50,000 characters is written to storage. */
const AUTOSAVE_DELAY_MS = 500;

export function useAutosave(initialDraft: Draft, frozenVersion: VersionView | null): Autosave {
  const store = useDraftStore();
  const [draftState] = useState(() =>
    createObservable<DraftState>({ draft: initialDraft, saveState: 'saved' }),
  );
  const { getState, updateState } = draftState;
  const saveTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const saveDraft = useCallback(() => {
    clearTimeout(saveTimer.current);
    saveTimer.current = undefined;
    const { draft, saveState } = getState();
    if (saveState === 'saved') return;
    const pendingWrite = matchesVersionText(draft, frozenVersion)
      ? store.remove(draft.id)
      : store.save(draft);
    pendingWrite.then(
      () => {
        if (getState().draft === draft) updateState({ saveState: 'saved' });
      },
      () => updateState({ saveState: 'failed' }),
    );
  }, [frozenVersion, getState, store, updateState]);

  useEffect(() => {
    async function reloadDraft(): Promise<void> {
      const storedDraft = (await store.readAll()).find(({ id }) => id === getState().draft.id);
      if (storedDraft && getState().saveState === 'saved') updateState({ draft: storedDraft });
    }
    return subscribeToExternalWrites(reloadDraft);
  }, [getState, store, updateState]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveDraft);
    return () => {
      subscription.remove();
      clearTimeout(saveTimer.current);
      saveTimer.current = undefined;
      const { draft } = getState();
      if (isDraftEmpty(draft)) void store.remove(draft.id);
      else saveDraft();
    };
  }, [getState, saveDraft, store]);

  return {
    draftState,
    saveDraft,
    updateDraft(text) {
      updateState({ draft: { ...getState().draft, ...text }, saveState: 'saving' });
      saveTimer.current ??= setTimeout(saveDraft, AUTOSAVE_DELAY_MS);
    },
    discardDraft() {
      updateState({ saveState: 'saved' });
      void store.remove(initialDraft.id);
    },
  };
}
