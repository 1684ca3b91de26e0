/** State that is held outside a view. `subscribe` and `getState` fit React's `useSyncExternalStore`. */
export interface Observable<State> {
  getState(): State;
  subscribe(listener: (state: State) => void): () => void;
}

export function createObservable<State extends object>(
  initialState: State,
): Observable<State> & { updateState(change: Partial<State>): void } {
  let state = initialState;
  const listeners = new Set<(state: State) => void>();
  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    updateState(change) {
      state = { ...state, ...change };
      listeners.forEach((listener) => listener(state));
    },
  };
}
