import type {HttpHandler} from 'msw';
import {v4 as createUuid} from 'uuid';
import type * as Api from '../../src/services/api/generated';
import {removeById, upsertById} from '../../src/utils/collections';
import {FAKE_USER_ID} from './accountApi';
import {createPage, handleOperation} from './handler';

interface PigeonRecords {
  pigeons: Api.Pigeon[];
  careerRaces: Api.CareerRace[];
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

export function createCareerRace(
  race: Api.Race,
  result: Api.ResultEntry,
): Api.CareerRace {
  return {
    ...result,
    ...race,
    competitorCount: race.entryCount,
    percentile: null,
  };
}

export function createPigeonApi(): {
  records: PigeonRecords;
  handlers: HttpHandler[];
} {
  const records: PigeonRecords = {pigeons: [], careerRaces: []};
  const handlers = [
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
