export interface Store {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ListableStore extends Store {
  getAllKeys(): Promise<readonly string[]>;
}

export interface PrefixedStore extends ListableStore {
  /** Empties it for good: a write that was still on its way is dropped. */
  wipe(): Promise<void>;
}

/** The part of a store whose keys start with `prefix`. */
export function createPrefixedStore(store: ListableStore, prefix: string): PrefixedStore {
  let wiped = false;
  const removeItem = (key: string): Promise<void> => store.removeItem(prefix + key);
  const getAllKeys = async (): Promise<string[]> =>
    (await store.getAllKeys()).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  return {
    getAllKeys,
    removeItem,
    getItem: (key) => store.getItem(prefix + key),
    async setItem(key, value) {
      if (!wiped) await store.setItem(prefix + key, value);
    },
    async wipe() {
      wiped = true;
      await Promise.all((await getAllKeys()).map(removeItem));
    },
  };
}

export async function readJson<T>(store: Store, key: string): Promise<T | null> {
  return JSON.parse((await store.getItem(key)) ?? 'null') as T | null;
}
