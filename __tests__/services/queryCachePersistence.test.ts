import {setPlatform} from '../../src/platform/appPlatform';
import {
  ESSENTIAL_QUERY_META,
  restoreQueryCache,
  startQueryCachePersistence,
} from '../../src/services/queryCachePersistence';
import {queryClient} from '../../src/services/queryClient';
import {flushQueryCache, platform} from '../support/environment';

const ANDROID_ROW_LIMIT_BYTES = 2_000_000;

beforeEach(() => setPlatform(platform));

function createResultPages(rowCount: number) {
  const row = {
    id: '0'.repeat(36),
    ringNumber: '2026-01-0123456',
    ownerName: '北京东岭赛鸽俱乐部',
    speedMpm: 1377.346123,
  };
  const pages = Array.from({length: rowCount / 50}, () => ({
    items: Array(50).fill(row),
    nextCursor: 'cursor',
  }));
  return {pages, pageParams: pages.map(() => 'cursor')};
}

async function persistChanges(changeCache: () => unknown) {
  const stopPersistence = startQueryCachePersistence('first');
  await changeCache();
  await flushQueryCache();
  stopPersistence();
  queryClient.clear();
}

function cacheManyRaces() {
  for (let index = 0; index < 300; index += 1) {
    queryClient.setQueryData(['results', index], createResultPages(100));
  }
}

async function getStoredByteCount() {
  return Buffer.byteLength(
    await platform.keyValueStorage.getItem('queryCache'),
  );
}

it("stays under Android's row limit after a 26,000-row race is scrolled", async () => {
  await persistChanges(() =>
    queryClient.setQueryData(['results'], createResultPages(26_000)),
  );

  expect(await getStoredByteCount()).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

it('restores the first two pages of a scrolled list', async () => {
  await persistChanges(() =>
    queryClient.setQueryData(['results'], createResultPages(26_000)),
  );

  await restoreQueryCache('first');

  expect(queryClient.getQueryData(['results']).pages).toHaveLength(2);
});

it("stays under Android's row limit after many races are opened", async () => {
  await persistChanges(cacheManyRaces);

  expect(await getStoredByteCount()).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

it("keeps the user's own records when newer queries fill the limit", async () => {
  const pigeons = 'p'.repeat(50_000);
  await persistChanges(async () => {
    await queryClient.prefetchQuery({
      queryKey: ['pigeons'],
      queryFn: () => pigeons,
      meta: ESSENTIAL_QUERY_META,
    });
    cacheManyRaces();
  });

  await restoreQueryCache('first');

  expect(queryClient.getQueryData(['pigeons'])).toHaveLength(50_000);
});

it('keeps the data of a query whose refetch failed', async () => {
  await persistChanges(async () => {
    queryClient.setQueryData(['races'], 'cached races');
    await queryClient.prefetchQuery({
      queryKey: ['races'],
      queryFn: () => Promise.reject(new Error('timeout')),
      staleTime: 0,
      retry: false,
    });
  });

  await restoreQueryCache('first');

  expect(queryClient.getQueryData(['races'])).toBe('cached races');
});

it("does not restore another account's cache", async () => {
  await persistChanges(() => queryClient.setQueryData(['pigeons'], 'private'));

  await restoreQueryCache('second');

  expect(queryClient.getQueryData(['pigeons'])).toBeUndefined();
});
