import type {MyRaceDetail, MyRacePage, MyResult, Race} from './api/generated';
import {
  getMyRaceOptions,
  listMyRacesInfiniteOptions,
} from './api/generated/@tanstack/react-query.gen';
import {queryClient} from './queryClient';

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

/** Counts one new arrival in the cached copies of the race. Returns false when they have missed an earlier change. */
export function incrementArrivalCount(
  raceId: string,
  resultsVersion: number,
): boolean {
  const cachedVersions: number[] = [];
  function updateRace(race: Race): Race {
    if (race.id !== raceId) {
      return race;
    }
    cachedVersions.push(race.resultsVersion);
    return race.resultsVersion === resultsVersion - 1
      ? {...race, resultsVersion, arrivalCount: race.arrivalCount + 1}
      : race;
  }
  updateMyRacePages(page => ({
    ...page,
    items: page.items.map(myRace => ({
      ...myRace,
      race: updateRace(myRace.race),
    })),
    latestLiveRace: page.latestLiveRace && updateRace(page.latestLiveRace),
  }));
  return cachedVersions.every(version => version >= resultsVersion - 1);
}
