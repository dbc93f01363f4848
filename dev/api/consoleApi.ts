import type {HttpHandler} from 'msw';
import type * as Api from '../../src/services/api/generated';
import {createProblemResponse, handleOperation} from './handler';
import {createRace, type RaceRecords} from './raceApi';

interface ConsoleRecords {
  raceDefaults: Api.RaceDefaults;
  timeZones: Api.TimeZone[];
}

export function createConsoleApi(raceRecords: RaceRecords): {
  records: ConsoleRecords;
  handlers: HttpHandler[];
} {
  const records: ConsoleRecords = {
    raceDefaults: {
      timeZone: 'Asia/Shanghai',
      utcOffset: '+08:00',
      neutralization: {startTime: '17:28', endTime: '06:26'},
    },
    timeZones: [],
  };

  function updateRace(
    raceId: string,
    fields: Partial<Api.Race>,
  ): Api.Race | Response {
    const race = raceRecords.races.find(({id}) => id === raceId);
    return race
      ? Object.assign(race, fields)
      : createProblemResponse(404, 'notFound');
  }

  const handlers = [
    handleOperation<Api.CreateRaceData, Api.Race>(
      'post',
      '/races',
      ({body}) => {
        const race = createRace({...body, status: 'draft'});
        raceRecords.races.push(race);
        return race;
      },
    ),
    handleOperation<Api.UpdateRaceData, Api.Race>(
      'put',
      '/races/{id}',
      ({path, body}) => updateRace(path.id, body),
    ),
    handleOperation<Api.SetRaceStatusData, Api.Race>(
      'put',
      '/races/{id}/status',
      ({path, body}) => updateRace(path.id, body),
    ),
    handleOperation<Api.PostponeRaceData, Api.Race>(
      'post',
      '/races/{id}/postponement',
      ({path, body}) => updateRace(path.id, {...body, status: 'upcoming'}),
    ),
    handleOperation<Api.DeleteRaceData>('delete', '/races/{id}', ({path}) => {
      raceRecords.races = raceRecords.races.filter(({id}) => id !== path.id);
    }),
    handleOperation<Api.GetRaceDefaultsData, Api.RaceDefaults>(
      'get',
      '/race-defaults',
      ({query}) => ({
        ...records.raceDefaults,
        timeZone: query.get('timeZone') ?? records.raceDefaults.timeZone,
      }),
    ),
    handleOperation<Api.ListTimeZonesData, Api.TimeZone[]>(
      'get',
      '/time-zones',
      () => records.timeZones,
    ),
  ];
  return {records, handlers};
}
