import type {HttpHandler} from 'msw';

export function createFeedApi(): {records: object; handlers: HttpHandler[]} {
  return {records: {}, handlers: []};
}
