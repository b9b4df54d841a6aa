import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { ApiError, isRefusal } from './apiError';

/** Android reads at most 2 MB from one stored value. */
const MAX_STORED_CHARACTERS = 1_000_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: Infinity,
      // The retry waits until the server is back, and the last data stays on screen meanwhile.
      retry: (failures, error) => error instanceof ApiError && error.kind === 'unreachable' && failures < 2,
    },
    // A gift or a pledge must fail at once while offline, never be sent later unasked.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Keeps what fits: the person's own lists first, then the most recently loaded. */
function serialize(client: PersistedClient): string {
  const isOwn = (queryKey: readonly unknown[]): number => Number(queryKey[0] === 'me');
  let room = MAX_STORED_CHARACTERS;
  const queries = client.clientState.queries
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .sort((a, b) => isOwn(b.queryKey) - isOwn(a.queryKey) || b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: 'lists', serialize });

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && !isRefusal(state.error) && meta?.persist !== false,
  },
};

/** Reloads what is on screen. The rest reloads when it is next shown. */
export function refreshQueries(): Promise<void> {
  return queryClient.invalidateQueries();
}

export async function forgetQueries(): Promise<void> {
  queryClient.removeQueries({ type: 'inactive' });
  await Promise.all([queryClient.resetQueries(), persister.removeClient()]);
}
