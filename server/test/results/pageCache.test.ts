import {expect, it, vi} from 'vitest';
import {createResultPageCache} from '../../src/modules/results/pageCache.js';

function createVersionRows(resultsVersion: number) {
  return {rows: [{resultsVersion}]};
}

function createCache() {
  const query = vi.fn().mockResolvedValue(createVersionRows(1));
  const loadContent = vi.fn().mockResolvedValue({items: []});
  const cache = createResultPageCache({query});
  async function readPage(minVersion = 0) {
    const page = await cache.getPage({
      raceId: 'race',
      minVersion,
      pageKey: 'first',
      loadContent,
    });
    return JSON.parse(page.json.toString());
  }
  return {query, loadContent, readPage};
}

it('loads a page once for concurrent requests', async () => {
  const {loadContent, readPage} = createCache();

  await Promise.all(Array.from({length: 100}, () => readPage()));

  expect(loadContent).toHaveBeenCalledTimes(1);
});

it('reads a new version once for concurrent requests', async () => {
  const {query, readPage} = createCache();
  await readPage();
  query.mockClear().mockResolvedValue(createVersionRows(2));

  await Promise.all(Array.from({length: 100}, () => readPage(2)));

  expect(query).toHaveBeenCalledTimes(1);
});

it('satisfies minVersion when it joins a version query that predates the write', async () => {
  const {query, readPage} = createCache();
  await readPage();
  query
    .mockResolvedValueOnce(createVersionRows(1))
    .mockResolvedValue(createVersionRows(2));

  expect(await readPage(2)).toEqual({items: [], resultsVersion: 2});
});

it('does not cache a failed load', async () => {
  const {loadContent, readPage} = createCache();
  loadContent.mockRejectedValueOnce(new Error('connection lost'));
  await expect(readPage()).rejects.toThrow('connection lost');

  expect(await readPage()).toEqual({items: [], resultsVersion: 1});
});
