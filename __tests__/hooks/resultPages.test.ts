import fc from 'fast-check';
import {createResult} from '../../dev/api/raceApi';
import {
  applyResultAdded,
  flattenPages,
  type ResultPages,
} from '../../src/hooks/results/resultPages';
import {
  createResultsKey,
  refetchStaleRows,
} from '../../src/hooks/results/resultQueries';
import {listResults, type ResultEntry} from '../../src/services/api/generated';
import {queryClient} from '../../src/services/queryClient';

jest.mock('../../src/services/api/generated/sdk.gen');

const PAGE_SIZE = 4;
const VISIBLE_ROW_COUNT = 3;
const RACE_ID = 'race';
const QUERY_KEY = createResultsKey(RACE_ID, '');

const getSortKey = (entry: ResultEntry) =>
  `${String(entry.rank).padStart(4, '0')} ${entry.ringNumber}`;
const getCache = () => queryClient.getQueryData(QUERY_KEY) as ResultPages;
const listCachedRows = () => flattenPages(getCache().pages);

/** A server that ranks by speed, with ties, and pages by keyset; and an app that has loaded `pageCount` pages. */
function createModel(speeds: number[], pageCount: number) {
  let entries: ResultEntry[] = [];
  let resultsVersion = 0;

  function saveEntries(unranked: ResultEntry[]) {
    resultsVersion += 1;
    entries = unranked
      .map(entry => ({
        ...entry,
        rank:
          1 + unranked.filter(other => other.speedMpm > entry.speedMpm).length,
      }))
      .sort((first, second) =>
        getSortKey(first) < getSortKey(second) ? -1 : 1,
      );
  }

  function storeArrival(speedMpm: number) {
    const entry = createResult({
      speedMpm,
      ringNumber: `2024-10-${1_000_000 + ((resultsVersion * 389) % 1000)}`,
    });
    saveEntries([...entries, entry]);
    return entries.find(({id}) => id === entry.id) as ResultEntry;
  }

  function readPage(cursor: string) {
    const remaining = entries.filter(entry => getSortKey(entry) > cursor);
    const nextCursor =
      remaining.length > PAGE_SIZE
        ? getSortKey(remaining[PAGE_SIZE - 1])
        : null;
    return {items: remaining.slice(0, PAGE_SIZE), nextCursor, resultsVersion};
  }

  function loadNextPage() {
    const {pages, pageParams} = getCache();
    const cursor = pages.length === 0 ? '' : pages[pages.length - 1].nextCursor;
    if (cursor !== null) {
      queryClient.setQueryData(QUERY_KEY, {
        pages: [...pages, readPage(cursor)],
        pageParams: [...pageParams, cursor],
      });
    }
  }

  speeds.forEach(storeArrival);
  queryClient.setQueryData(QUERY_KEY, {pages: [], pageParams: []});
  Array.from({length: pageCount}).forEach(loadNextPage);
  jest
    .mocked(listResults)
    .mockReset()
    .mockImplementation(async ({query}) => ({data: readPage(query.cursor)}));

  return {
    loadNextPage,
    listStoredRows: () => entries,
    deleteResult: (index: number) =>
      saveEntries(entries.filter((_, entryIndex) => entryIndex !== index)),
    addArrival(speedMpm: number, {isEventLost = false} = {}) {
      const changesOtherRanks = entries.some(
        entry => entry.speedMpm < speedMpm,
      );
      const entry = storeArrival(speedMpm);
      if (!changesOtherRanks && !isEventLost) {
        const pages = applyResultAdded(getCache().pages, {
          raceId: RACE_ID,
          entry,
          resultsVersion,
        });
        queryClient.setQueryData(QUERY_KEY, {...getCache(), pages});
      }
    },
    /** Refetches until the cache stops changing, as the hook's effect does, and returns the visible rows. */
    async showRows(firstIndex: number) {
      const range = {firstIndex, lastIndex: firstIndex + VISIBLE_ROW_COUNT - 1};
      let previousCache;
      while (previousCache !== getCache()) {
        previousCache = getCache();
        await refetchStaleRows(
          {raceId: RACE_ID, search: '', resultsVersion},
          range,
        );
      }
      return listCachedRows().slice(firstIndex, range.lastIndex + 1);
    },
  };
}

type Model = ReturnType<typeof createModel>;

const speedArbitrary = fc.integer({min: 1, max: 12});
const indexArbitrary = fc.nat(24);
const stepArbitrary = fc.oneof(
  fc.tuple(speedArbitrary, fc.boolean()).map(
    ([speed, isEventLost]) =>
      (model: Model) =>
        model.addArrival(speed, {isEventLost}),
  ),
  fc.constant((model: Model) => model.addArrival(1)),
  fc.constant((model: Model) => model.loadNextPage()),
  indexArbitrary.map(index => (model: Model) => model.deleteResult(index)),
  indexArbitrary.map(index => (model: Model) => model.showRows(index)),
);

/** Runs `assertState` after random arrivals, lost events, deletions, paging and scrolling. */
function checkAfterRandomSteps(
  assertState: (model: Model, rowIndex: number) => Promise<void> | void,
) {
  return fc.assert(
    fc.asyncProperty(
      fc.array(speedArbitrary, {maxLength: 24, size: 'max'}),
      fc.array(stepArbitrary, {maxLength: 20, size: 'max'}),
      indexArbitrary,
      async (speeds, steps, rowIndex) => {
        const model = createModel(speeds, 4);
        for (const runStep of steps) {
          await runStep(model);
        }
        await assertState(model, rowIndex);
      },
    ),
    {seed: 20_261_114, numRuns: 300},
  );
}

const DESCENDING_SPEEDS = Array.from({length: 20}, (_, index) => 100 - index);

afterAll(() => queryClient.clear());

it('never lists a result twice', () =>
  checkAfterRandomSteps(() => {
    const ids = listCachedRows().map(entry => entry.id);

    expect(ids).toEqual([...new Set(ids)]);
  }));

it('shows consecutive rows with their current ranks at any scroll position', () =>
  checkAfterRandomSteps(async (model, rowIndex) => {
    const visibleRows = await model.showRows(rowIndex);

    const startIndex = model
      .listStoredRows()
      .findIndex(({id}) => id === visibleRows[0]?.id);
    expect(visibleRows).toEqual(
      model.listStoredRows().slice(startIndex, startIndex + visibleRows.length),
    );
  }));

it('skips no result when the list is read from the top to the end', () =>
  checkAfterRandomSteps(async model => {
    for (let index = 0; index <= model.listStoredRows().length; index += 1) {
      model.loadNextPage();
      await model.showRows(index);
    }

    expect(listCachedRows()).toEqual(model.listStoredRows());
  }));

it('appends an arrival without a request', async () => {
  const model = createModel(DESCENDING_SPEEDS, 5);

  model.addArrival(50);

  expect(await model.showRows(20)).toMatchObject([{rank: 21, speedMpm: 50}]);
  expect(listResults).not.toHaveBeenCalled();
});

it('refetches one of five loaded pages after every rank has changed', async () => {
  const model = createModel(DESCENDING_SPEEDS, 5);

  model.addArrival(200);
  await model.showRows(0);

  expect(listResults).toHaveBeenCalledTimes(1);
});
