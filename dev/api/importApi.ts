import type {HttpHandler} from 'msw';
import type {RaceRecords} from './raceApi';

export function createImportApi(_raceRecords: RaceRecords): {
  records: object;
  handlers: HttpHandler[];
} {
  return {records: {}, handlers: []};
}
