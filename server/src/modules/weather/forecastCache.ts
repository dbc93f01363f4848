import type pg from 'pg';
import type {Logger} from 'pino';
import type {ForecastClient} from '../../clients/forecastClient.js';

export type ForecastCache = object;

export function createForecastCache(
  database: pg.Pool,
  forecastClient: ForecastClient,
  logger: Logger,
): ForecastCache {
  return {database, forecastClient, logger};
}
