import type {HttpHandler} from 'msw';
import type * as Api from '../../src/services/api/generated';
import {createEmptyMyRace} from '../../src/services/myRaceChanges';
import {createPage, handleOperation} from './handler';
import type {NotificationRecords} from './notificationApi';
import {createRace} from './raceApi';

interface MyRaceRecords {
  myRaces: Api.MyRace[];
  latestLiveRace: Api.Race | null;
  myResults: Api.MyResult[];
  pendingEntries: Api.PendingEntry[];
}

export function createMyRace(fields: Partial<Api.MyRace> = {}): Api.MyRace {
  return {...createEmptyMyRace(createRace()), ...fields};
}

export function createMyRaceApi(notificationRecords: NotificationRecords): {
  records: MyRaceRecords;
  handlers: HttpHandler[];
} {
  const records: MyRaceRecords = {
    myRaces: [],
    latestLiveRace: null,
    myResults: [],
    pendingEntries: [],
  };
  function setClaimState(
    isSelected: (result: Api.MyResult) => boolean,
    claimState: Api.MyResult['claimState'],
  ): void {
    records.myResults = records.myResults.map(result =>
      isSelected(result) ? {...result, claimState} : result,
    );
  }
  const handlers = [
    handleOperation<Api.ListMyRacesData, Api.MyRacePage>(
      'get',
      '/me/races',
      ({query}) => ({
        ...createPage(records.myRaces, query),
        latestLiveRace: records.latestLiveRace,
        unreadNotificationCount: notificationRecords.notifications.filter(
          ({isRead}) => !isRead,
        ).length,
      }),
    ),
    handleOperation<Api.GetMyRaceData, Api.MyRaceDetail>(
      'get',
      '/me/races/{id}',
      ({path}) => ({
        results: records.myResults.filter(({raceId}) => raceId === path.id),
        pendingEntries: records.pendingEntries,
      }),
    ),
    handleOperation<Api.ClaimResultData>(
      'put',
      '/results/{id}/claim',
      ({path}) => setClaimState(({id}) => id === path.id, 'claimed'),
    ),
    handleOperation<Api.ClaimRaceResultsData>(
      'put',
      '/me/races/{id}/claims',
      ({path}) => setClaimState(({raceId}) => raceId === path.id, 'claimed'),
    ),
    handleOperation<Api.ReleaseClaimData>(
      'delete',
      '/results/{id}/claim',
      ({path}) => setClaimState(({id}) => id === path.id, 'claimable'),
    ),
  ];
  return {records, handlers};
}
