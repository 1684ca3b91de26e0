import { isRefusal } from '@handfast/core/errors';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient, type PersistedClient } from '@tanstack/react-query-persist-client';
import type { Store } from '@/device/store';

/** Queries whose key starts with one of these can be read offline. */
const PERSISTED_KEY_PREFIXES = ['agreements', 'agreement', 'account', 'service'];

/** Android cannot read back a stored value over 2 MB, and a browser must keep room for drafts. */
const MOST_CHARACTERS = 600_000;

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
  let room = MOST_CHARACTERS;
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

/** Creates a query cache that is hydrated from `storage` and persisted to it on each change. */
export async function restoreCache(storage: Store): Promise<QueryClient> {
  const queryClient = createCache();
  const [, restored] = persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage, serialize: serializeNewest, throttleTime: 250 }),
    maxAge: Infinity,
    dehydrateOptions: {
      // By default a query whose last refresh failed is dropped, which is every query once offline.
      // `not_found` means that access was revoked, so that data must not be readable after a restart.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        PERSISTED_KEY_PREFIXES.includes(String(queryKey[0])) &&
        state.data !== undefined &&
        !isRefusal(state.error, 'not_found'),
    },
  });
  // A rejection means that the stored cache was corrupt and has been removed.
  await Promise.allSettled([restored]);
  // Restored data is refetched on first use, even if it is younger than `staleTime`.
  await queryClient.invalidateQueries();
  return queryClient;
}
