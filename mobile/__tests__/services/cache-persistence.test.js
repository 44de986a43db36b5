import AsyncStorage from '@react-native-async-storage/async-storage';
import { MutationObserver } from '@tanstack/react-query';

import { clearCache, startCachePersistence } from '../../services/cache-persistence';
import { queryClient } from '../../services/query-client';

const ANDROID_MAX_VALUE_BYTES = 2_000_000;
const USER_ID = 'first-user-id';

const readStoredCache = async () => {
  await jest.runAllTimersAsync();
  return AsyncStorage.getItem('query-cache');
};

const restartWithCache = async (storedCache, userId = USER_ID) => {
  await clearCache();
  await jest.runAllTimersAsync();
  await AsyncStorage.setItem('query-cache', storedCache);
  await startCachePersistence(userId);
};

const createLargePages = (pageCount) => ({
  pages: Array(pageCount).fill({ items: Array(50).fill({ body: 'ሰ'.repeat(2000) }) }),
  pageParams: Array(pageCount).fill('cursor'),
});

beforeEach(() => startCachePersistence(USER_ID));

it('restores a list after a restart', async () => {
  queryClient.setQueryData(['posts'], [{ id: 'post-id' }]);

  await restartWithCache(await readStoredCache());

  expect(queryClient.getQueryData(['posts'])).toEqual([{ id: 'post-id' }]);
});

it('restores a list whose last refresh failed', async () => {
  queryClient.setQueryData(['posts'], [{ id: 'post-id' }]);
  const queryFn = () => Promise.reject(new Error('Network Error'));
  await queryClient.prefetchQuery({ queryKey: ['posts'], queryFn, staleTime: 0 });

  await restartWithCache(await readStoredCache());

  expect(queryClient.getQueryData(['posts'])).toEqual([{ id: 'post-id' }]);
});

it('marks restored data for a refetch', async () => {
  queryClient.setQueryData(['posts'], []);

  await restartWithCache(await readStoredCache());

  expect(queryClient.getQueryState(['posts']).isInvalidated).toBe(true);
});

it("does not restore another user's cache", async () => {
  queryClient.setQueryData(['posts'], [{ id: 'post-id' }]);

  await restartWithCache(await readStoredCache(), 'second-user-id');

  expect(queryClient.getQueryData(['posts'])).toBeUndefined();
});

it('never stores otherPhone', async () => {
  queryClient.setQueryData(['connections'], [{ id: 'connection-id', otherPhone: '+251922334455' }]);

  await restartWithCache(await readStoredCache());

  expect(queryClient.getQueryData(['connections'])).toEqual([
    { id: 'connection-id', otherPhone: null },
  ]);
});

it('restores the first two pages of a long list', async () => {
  queryClient.setQueryData(['connections'], createLargePages(7));

  await restartWithCache(await readStoredCache());

  expect(queryClient.getQueryData(['connections']).pages).toHaveLength(2);
});

it('stays below the size that Android can read', async () => {
  for (let chatIndex = 0; chatIndex < 10; chatIndex += 1) {
    queryClient.setQueryData(['connections', chatIndex], createLargePages(7));
  }

  expect(Buffer.byteLength(await readStoredCache())).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
});

it('discards a write that is pending when the cache is cleared', async () => {
  queryClient.setQueryData(['posts'], [{ id: 'post-id' }]);

  await clearCache();

  expect(String(await readStoredCache())).not.toContain('post-id');
});

it('stops storing after the cache is cleared, also when the startup ran twice', async () => {
  await startCachePersistence(USER_ID);
  await clearCache();

  queryClient.setQueryData(['posts'], [{ id: 'post-id' }]);

  expect(String(await readStoredCache())).not.toContain('post-id');
});

it('does not restore a mutation that was waiting for its turn', async () => {
  const options = { scope: { id: 'me' }, mutationFn: () => new Promise(() => {}) };
  new MutationObserver(queryClient, options).mutate();
  new MutationObserver(queryClient, options).mutate();

  await restartWithCache(await readStoredCache());

  expect(queryClient.isMutating()).toBe(0);
});
