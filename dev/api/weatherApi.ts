import type {HttpHandler} from 'msw';

export function createWeatherApi(): {records: object; handlers: HttpHandler[]} {
  return {records: {}, handlers: []};
}
