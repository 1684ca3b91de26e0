import type { VersionView } from '@handfast/core/api/views';
import type { DraftText } from '@handfast/core/text/draft';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { isEmpty, isSameText, useDraftStore, type Draft } from '@/queries/drafts';

export type SaveState = 'saving' | 'saved' | 'failed';

interface Autosave {
  draft: Draft;
  saveState: SaveState;
  change(text: Partial<DraftText>): void;
  saveNow(): void;
  /** Takes the draft off the device, once it is frozen or no longer wanted. */
  discard(): void;
}

/** Writing 50,000 characters at each key press would be felt. */
const SAVE_EVERY = 500;

export function useAutosave(initial: Draft, frozen: VersionView | null): Autosave {
  const store = useDraftStore();
  const [draft, setDraft] = useState(initial);
  const [saveState, setSaveState] = useState<SaveState>('saved');
  const latest = useRef(initial);
  const unsaved = useRef(false);

  const saveNow = useCallback(() => {
    if (!unsaved.current) return;
    const written = latest.current;
    (isSameText(written, frozen) ? store.remove(written.id) : store.save(written)).then(
      () => {
        if (latest.current !== written) return;
        unsaved.current = false;
        setSaveState('saved');
      },
      () => setSaveState('failed'),
    );
  }, [frozen, store]);

  useEffect(() => {
    if (saveState !== 'saving') return;
    const timer = setInterval(saveNow, SAVE_EVERY);
    return () => clearInterval(timer);
  }, [saveNow, saveState]);

  useEffect(() => {
    // Another browser tab may have saved this draft while this one was hidden.
    async function reloadDraft(): Promise<void> {
      const storedDraft = (await store.readAll()).find(({ id }) => id === latest.current.id);
      if (!storedDraft || unsaved.current) return;
      latest.current = storedDraft;
      setDraft(storedDraft);
    }
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void reloadDraft();
      else saveNow();
    });
    return () => {
      subscription.remove();
      if (isEmpty(latest.current)) void store.remove(latest.current.id);
      else saveNow();
    };
  }, [saveNow, store]);

  return {
    draft,
    saveState,
    saveNow,
    change(text) {
      latest.current = { ...latest.current, ...text };
      unsaved.current = true;
      setDraft(latest.current);
      setSaveState('saving');
    },
    discard() {
      unsaved.current = false;
      void store.remove(initial.id);
    },
  };
}
