import type {HttpHandler} from 'msw';
import type {RaceRecords} from './raceApi';

export function createConsoleApi(_raceRecords: RaceRecords): {
  records: object;
  handlers: HttpHandler[];
} {
  return {records: {}, handlers: []};
}
