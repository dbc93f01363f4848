import type {HttpHandler} from 'msw';

export function createOrganizerApi(): {
  records: object;
  handlers: HttpHandler[];
} {
  return {records: {}, handlers: []};
}
