import type {
  MyRaceDetail,
  MyRacePage,
  MyResult,
  ResultAddedEvent,
} from './api/generated';
import {
  getMyRaceOptions,
  listMyRacesInfiniteOptions,
} from './api/generated/@tanstack/react-query.gen';
import {queryClient} from './queryClient';
import {applyArrivalToRace, hasVersionGap} from './raceState';

/** Does nothing when the list is not cached. */
export function updateMyRacePages(
  updatePage: (page: MyRacePage, pageIndex: number) => MyRacePage,
): void {
  queryClient.setQueryData(
    listMyRacesInfiniteOptions().queryKey,
    data => data && {...data, pages: data.pages.map(updatePage)},
  );
}

export function updateMyResults(
  raceId: string,
  updateResult: (result: MyResult) => MyResult,
): void {
  queryClient.setQueryData<MyRaceDetail>(
    getMyRaceOptions({path: {id: raceId}}).queryKey,
    detail => detail && {...detail, results: detail.results.map(updateResult)},
  );
}

/** Counts an arrival in the list's copies of its race. Returns false when the list must be refetched instead. */
export function cacheMyRaceArrival(event: ResultAddedEvent): boolean {
  const pages =
    queryClient.getQueryData(listMyRacesInfiniteOptions().queryKey)?.pages ??
    [];
  const races = pages.flatMap(({items, latestLiveRace}) => [
    ...items.map(({race}) => race),
    latestLiveRace,
  ]);
  if (races.some(race => race && hasVersionGap(race, event))) {
    return false;
  }
  updateMyRacePages(({items, latestLiveRace, ...page}) => ({
    ...page,
    items: items.map(myRace => ({
      ...myRace,
      race: applyArrivalToRace(myRace.race, event),
    })),
    latestLiveRace: latestLiveRace && applyArrivalToRace(latestLiveRace, event),
  }));
  return true;
}
