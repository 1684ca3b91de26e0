import { isRefusal } from '@handfast/core/errors';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, notifyManager, QueryClient, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import type { Store } from '@/device/store';

/** Queries whose key starts with one of these can be read offline. */
const PERSISTED_KEY_PREFIXES = ['agreements', 'agreement', 'account', 'service'];

/** Android cannot read back a stored value over 2 MB, and a browser must keep room for drafts. */
const MAX_PERSISTED_LENGTH = 600_000;

/** Increment it when a persisted response changes shape. The stored responses are then fetched again. */
const CACHE_VERSION = '2';

/** Serializing blocks the JavaScript thread, so it waits until the new data has been drawn. */
const SAVE_DELAY_MS = 500;

// With the default, a timer, the second press of a double press can arrive before its button is shown as busy.
notifyManager.setScheduler(queueMicrotask);

export function createCache(): QueryClient {
  // Calls fail at once without a connection: nothing is ever queued to happen later.
  const cache = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, staleTime: 2_000 },
      mutations: { networkMode: 'always' },
    },
  });
  for (const subject of PERSISTED_KEY_PREFIXES) cache.setQueryDefaults([subject], { gcTime: Infinity });
  return cache;
}

function serializeNewest(client: PersistedClient): string {
  let room = MAX_PERSISTED_LENGTH;
  const queries = client.clientState.queries
    .map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null } }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function isPersisted({ queryKey }: Query): boolean {
  return PERSISTED_KEY_PREFIXES.includes(String(queryKey[0]));
}

/** Creates a query cache that is hydrated from `storage` and written back after each change of a persisted query. */
export async function restoreCache(storage: Store): Promise<QueryClient> {
  const queryClient = createCache();
  const persistOptions: PersistQueryClientOptions = {
    queryClient,
    persister: createAsyncStoragePersister({ storage, serialize: serializeNewest, throttleTime: 0 }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      // By default a query whose last refresh failed is dropped, which is every query once offline.
      // `not_found` means that access was revoked, so that data must not be readable after a restart.
      shouldDehydrateQuery: (query) =>
        isPersisted(query) && query.state.data !== undefined && !isRefusal(query.state.error, 'not_found'),
    },
  };
  // A rejection means that the stored cache was corrupt and has been removed.
  await Promise.allSettled([persistQueryClientRestore(persistOptions)]);
  // Restored data is refetched on first use, even if it is younger than `staleTime`.
  await queryClient.invalidateQueries();

  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  function saveCache(): void {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    void persistQueryClientSave(persistOptions);
  }
  focusManager.subscribe((isFocused) => {
    if (!isFocused && saveTimer) saveCache();
  });
  queryClient.getQueryCache().subscribe((event) => {
    const hasSettled = event.type === 'updated' && ['success', 'error'].includes(event.action.type);
    if (!isPersisted(event.query) || !(hasSettled || event.type === 'removed')) return;
    clearTimeout(saveTimer);
    saveTimer = setTimeout(saveCache, SAVE_DELAY_MS);
  });
  return queryClient;
}
