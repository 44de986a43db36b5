import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { queryClient } from './query-client';
import { serializeCache } from '../utils/cache-serializer';

// Increment this when the shape of a cached response changes.
const CACHE_VERSION = 1;
const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'query-cache',
  serialize: serializeCache,
});

const dehydrateOptions = {
  // The default keeps successful queries only, which drops a list after one failed refresh.
  shouldDehydrateQuery: (query) => query.state.data !== undefined,
  // A restored mutation has no function to run, and would block the later ones of its scope.
  shouldDehydrateMutation: () => false,
};

let unsubscribeFromCache;

/** Restores the cache that was stored for `userId`, and stores each change from then on. */
export const startCachePersistence = async (userId) => {
  const options = { queryClient, persister, buster: `${CACHE_VERSION}:${userId}` };
  try {
    await persistQueryClientRestore({ ...options, maxAge: MAX_CACHE_AGE_MS });
  } catch {
    // The library has deleted the unreadable value, and the server has all of its data.
  }
  // Restored data lacks `otherPhone` and the events since it was stored, however recent it is.
  await queryClient.invalidateQueries({ refetchType: 'none' });
  // Android can recreate the activity in the same JavaScript runtime, which repeats the startup.
  unsubscribeFromCache?.();
  unsubscribeFromCache = persistQueryClientSubscribe({ ...options, dehydrateOptions });
};

export const clearCache = async () => {
  // Clearing while subscribed replaces the data of a throttled write that is still pending.
  queryClient.clear();
  unsubscribeFromCache?.();
  await persister.removeClient();
};
