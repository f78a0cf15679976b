import { Buffer } from 'node:buffer';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import { createOrder, createPage, MISTRI } from '../../jest/factories';
import { persistOptions } from './cachePersistence';
import { queryClient } from './queryClient';

async function cacheQuery(queryKey, data, meta) {
  jest.advanceTimersByTime(1);
  await queryClient.prefetchQuery({ queryKey, queryFn: () => data, meta });
}

/** Caches about 3 MB of orders, oldest first. */
async function cacheHindiOrders() {
  for (let index = 0; index < 1000; index += 1) {
    await cacheQuery(
      ['orders', index],
      createOrder({ address: 'क'.repeat(300), note: 'ख'.repeat(500) }),
    );
  }
}

async function saveCache() {
  const savePromise = persistQueryClientSave({ queryClient, ...persistOptions });
  await jest.advanceTimersToNextTimerAsync();
  await savePromise;
  return AsyncStorage.getItem('query-cache');
}

async function restoreCache() {
  const restoredClient = new QueryClient();
  await persistQueryClientRestore({ queryClient: restoredClient, ...persistOptions });
  return restoredClient;
}

beforeEach(() => queryClient.clear());

test('the stored cache stays under 1 MB when nearly all of its text is Hindi', async () => {
  for (let index = 0; index < 100; index += 1) {
    await cacheQuery(['text', index], 'क'.repeat(10_000));
  }

  expect(Buffer.byteLength(await saveCache())).toBeLessThan(1_000_000);
});

test('a full cache keeps what offline work needs, however old', async () => {
  await cacheQuery(['profile'], MISTRI, { isRequiredOffline: true });
  await cacheHindiOrders();

  await saveCache();

  expect((await restoreCache()).getQueryData(['profile'])).toEqual(MISTRI);
});

test('a full cache drops the oldest of the other queries', async () => {
  await cacheHindiOrders();

  await saveCache();

  const restoredClient = await restoreCache();
  expect(restoredClient.getQueryData(['orders', 0])).toBeUndefined();
  expect(restoredClient.getQueryData(['orders', 999])).toBeDefined();
});

test('cached data survives a failed refetch', async () => {
  await cacheQuery(['profile'], MISTRI);
  await queryClient.prefetchQuery({
    queryKey: ['profile'],
    queryFn: () => Promise.reject(new Error('Network Error')),
    staleTime: 0,
  });

  await saveCache();

  expect((await restoreCache()).getQueryState(['profile'])).toMatchObject({
    data: MISTRI,
    status: 'success',
  });
});

test('cached data is restored after a year', async () => {
  await cacheQuery(['profile'], MISTRI);
  await saveCache();

  jest.setSystemTime(new Date('2028-03-10'));

  expect((await restoreCache()).getQueryData(['profile'])).toEqual(MISTRI);
});

test('only the first page of a list is stored', async () => {
  await cacheQuery(['orders'], {
    pages: [createPage(['a'], 'cursor-2'), createPage(['b'])],
    pageParams: [null, 'cursor-2'],
  });

  await saveCache();

  expect((await restoreCache()).getQueryData(['orders'])).toEqual({
    pages: [{ items: ['a'], nextCursor: 'cursor-2' }],
    pageParams: [null],
  });
});

test('a temporary query is not stored', async () => {
  await cacheQuery(['allowance'], { remainingToday: 0 }, { isTemporary: true });

  expect(await saveCache()).not.toContain('remainingToday');
});

test('a paused mutation and its account number are not stored', async () => {
  const mutation = queryClient
    .getMutationCache()
    .build(queryClient, { mutationFn: jest.fn(), networkMode: 'online', gcTime: Infinity });
  onlineManager.setOnline(false);
  mutation.execute({ accountNumber: '001234564821' });

  const storedCache = await saveCache();
  onlineManager.setOnline(true);

  expect(storedCache).not.toContain('001234564821');
});
