import type {HttpHandler} from 'msw';

export function createRoutingApi(): {records: object; handlers: HttpHandler[]} {
  return {records: {}, handlers: []};
}
