import type { Observable } from '@handfast/core/observable';
import { useSyncExternalStore } from 'react';
import type { Draft } from '@/queries/drafts';

/** Held outside React, so that a key press renders only the components that show the changed value. */
export interface DraftState {
  draft: Draft;
  saveState: 'saving' | 'saved' | 'failed';
}

/** Renders the caller again only when the result of `select` changes. */
export function useDraftSelector<T>(draftState: Observable<DraftState>, select: (state: DraftState) => T): T {
  return useSyncExternalStore(draftState.subscribe, () => select(draftState.getState()));
}
