import { createObservable, type Observable } from '../observable';
import { INITIAL_CEREMONY_STATE, type CeremonyState } from './state';

/** What outlives a reload. Each slot is apart because only `access` is secret, and only `drawing` is large. */
const PERSISTED_FIELDS = {
  code: ['code'],
  access: ['token', 'reviewed', 'confirming'],
  drawing: ['drawing'],
} as const satisfies Record<string, readonly (keyof CeremonyState)[]>;

export type Slot = keyof typeof PERSISTED_FIELDS;
const SLOTS = Object.keys(PERSISTED_FIELDS) as Slot[];

/** Holds one person's ceremony for one agreement. Writing null empties the slot. */
export interface CeremonyStorage {
  read(slot: Slot): Promise<string | null>;
  write(slot: Slot, value: string | null): Promise<void>;
}

export interface CeremonyStore extends Observable<CeremonyState> {
  /** Shows at once, and settles when the device has kept it. */
  update(change: Partial<CeremonyState>): Promise<void>;
  restore(): Promise<void>;
}

/** Storage that is full or forbidden costs only the ability to resume, so its failures never stop a signature. */
export function createStore(storage: CeremonyStorage): CeremonyStore {
  const { getState, subscribe, updateState } = createObservable(INITIAL_CEREMONY_STATE);

  function contentOf(slot: Slot): string | null {
    const state = getState();
    const filled = PERSISTED_FIELDS[slot].filter((key) => state[key] !== INITIAL_CEREMONY_STATE[key]);
    return filled.length ? JSON.stringify(Object.fromEntries(filled.map((key) => [key, state[key]]))) : null;
  }

  return {
    getState,
    subscribe,
    async update(change) {
      updateState(change);
      const touched = SLOTS.filter((slot) => PERSISTED_FIELDS[slot].some((key) => key in change));
      await Promise.allSettled(touched.map((slot) => storage.write(slot, contentOf(slot))));
    },
    async restore() {
      await Promise.allSettled(
        SLOTS.map(async (slot) => {
          updateState(JSON.parse((await storage.read(slot)) ?? '{}') as Partial<CeremonyState>);
        }),
      );
    },
  };
}
