import type {HttpHandler} from 'msw';
import {v4 as createUuid} from 'uuid';
import type * as Api from '../../src/services/api/generated';
import {createEmptyMyRace} from '../../src/services/myRaceChanges';
import {removeById, upsertById} from '../../src/utils/collections';
import {FAKE_USER_ID} from './accountApi';
import {createPage, handleOperation} from './handler';
import {createRace} from './raceApi';

interface PigeonRecords {
  pigeons: Api.Pigeon[];
  myRaces: Api.MyRace[];
  latestLiveRace: Api.Race | null;
  myResults: Api.MyResult[];
  pendingEntries: Api.PendingEntry[];
  notifications: Api.InboxNotification[];
  careerRaces: Api.CareerRace[];
  deviceToken: string | null;
}

export function createPigeon(fields: Partial<Api.Pigeon> = {}): Api.Pigeon {
  return {
    id: createUuid(),
    userId: FAKE_USER_ID,
    ringNumber: '2024-10-0123456',
    name: null,
    sex: 'unknown',
    color: null,
    photoUrl: null,
    ...fields,
  };
}

export function createMyRace(fields: Partial<Api.MyRace> = {}): Api.MyRace {
  return {...createEmptyMyRace(createRace()), ...fields};
}

export function createNotification(
  fields: Partial<Api.InboxNotification> = {},
): Api.InboxNotification {
  const race = createRace();
  return {
    id: createUuid(),
    kind: 'arrived',
    raceId: race.id,
    raceName: race.name,
    releaseAt: race.releaseAt,
    utcOffset: race.utcOffset,
    pigeonCount: 1,
    pigeonLabels: ['Silver Arrow'],
    bestRank: 4,
    isRead: false,
    createdAt: '2026-11-14T06:20:00.000Z',
    ...fields,
  };
}

function createMyRaceHandlers(records: PigeonRecords): HttpHandler[] {
  function setClaimState(
    isSelected: (result: Api.MyResult) => boolean,
    claimState: Api.MyResult['claimState'],
  ): void {
    records.myResults = records.myResults.map(result =>
      isSelected(result) ? {...result, claimState} : result,
    );
  }
  return [
    handleOperation<Api.ListMyRacesData, Api.MyRacePage>(
      'get',
      '/me/races',
      ({query}) => ({
        ...createPage(records.myRaces, query),
        latestLiveRace: records.latestLiveRace,
        unreadNotificationCount: records.notifications.filter(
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
}

function createNotificationHandlers(records: PigeonRecords): HttpHandler[] {
  return [
    handleOperation<
      Api.ListMyNotificationsData,
      Api.ListMyNotificationsResponse
    >('get', '/me/notifications', ({query}) =>
      createPage(records.notifications, query),
    ),
    handleOperation<Api.MarkNotificationsReadData>(
      'put',
      '/me/notifications/read-marker',
      () => {
        records.notifications = records.notifications.map(notification => ({
          ...notification,
          isRead: true,
        }));
      },
    ),
    handleOperation<Api.SaveDeviceTokenData>(
      'put',
      '/me/device-token',
      ({body}) => {
        records.deviceToken = body.token;
      },
    ),
  ];
}

export function createPigeonApi(): {
  records: PigeonRecords;
  handlers: HttpHandler[];
} {
  const records: PigeonRecords = {
    pigeons: [],
    myRaces: [],
    latestLiveRace: null,
    myResults: [],
    pendingEntries: [],
    notifications: [],
    careerRaces: [],
    deviceToken: null,
  };
  const handlers = [
    ...createMyRaceHandlers(records),
    ...createNotificationHandlers(records),
    handleOperation<Api.GetCareerData, Api.Career>(
      'get',
      '/rings/{ringNumber}/career',
      ({path}) => ({
        ringNumber: path.ringNumber,
        races: records.careerRaces,
      }),
    ),
    handleOperation<Api.AddOwnerPigeonsData, Api.AddOwnerPigeonsResponse>(
      'put',
      '/me/races/{id}/pigeons',
      () => ({addedPigeons: []}),
    ),
    handleOperation<Api.ListMyPigeonsData, Api.ListMyPigeonsResponse>(
      'get',
      '/me/pigeons',
      ({query}) => createPage(records.pigeons, query),
    ),
    handleOperation<Api.SavePigeonData, Api.Pigeon>(
      'put',
      '/me/pigeons/{id}',
      ({path, body}) => {
        const pigeon = createPigeon({...body, id: path.id});
        records.pigeons = upsertById(records.pigeons, pigeon);
        return pigeon;
      },
    ),
    handleOperation<Api.DeletePigeonData>(
      'delete',
      '/me/pigeons/{id}',
      ({path}) => {
        records.pigeons = removeById(records.pigeons, path.id);
      },
    ),
  ];
  return {records, handlers};
}
