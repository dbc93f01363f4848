import {round} from '@turf/helpers';
import type pg from 'pg';
import type {Logger} from 'pino';
import {RateLimiterQueue} from 'rate-limiter-flexible';
import type {ForecastClient} from '../../clients/forecastClient.js';
import {ProblemError} from '../../http/problem.js';
import {createSharedLimiter} from '../../http/rateLimits.js';
import type {GeoPoint} from '../geometry/greatCircle.js';
import {
  findForecast,
  upsertForecast,
  type StoredForecast,
} from './forecastQueries.js';

/** About 1 km: neighbouring lofts share a forecast, and the source never learns an exact position. */
const COORDINATE_DECIMAL_COUNT = 2;
/** For all processes together. Two adjacent windows stay within the source's 20 requests a second. */
const UPSTREAM_RATE_LIMIT = {requestCount: 10, windowS: 1};
const MAX_QUEUED_REQUEST_COUNT = 100;

type PointForecast = Pick<StoredForecast, 'entries' | 'fetchedAt'>;

/** Counts one upstream request against a client's quota, and rejects with a 429 problem past it. */
export type ConsumeQuota = () => Promise<void>;

export interface ForecastCache {
  /**
   * Returns the stored forecast until it expires, and also afterwards when it cannot be refreshed.
   * Without one, rejects with a 503 problem or with the problem of `consumeQuota`.
   */
  getForecast(
    point: GeoPoint,
    consumeQuota?: ConsumeQuota,
  ): Promise<PointForecast>;
}

export function createForecastCache(
  database: pg.Pool,
  forecastClient: ForecastClient,
  logger: Logger,
): ForecastCache {
  const upstreamQueue = new RateLimiterQueue(
    createSharedLimiter(database, 'forecastSource', UPSTREAM_RATE_LIMIT),
    {maxQueueSize: MAX_QUEUED_REQUEST_COUNT},
  );
  const pendingLoads = new Map<string, Promise<PointForecast>>();

  async function requestForecast(
    point: GeoPoint,
    stored: StoredForecast | undefined,
  ): Promise<StoredForecast> {
    try {
      await upstreamQueue.removeTokens(1);
      const {
        entries = stored?.entries,
        isDeprecated,
        ...cacheFields
      } = await forecastClient.fetchForecast(point, stored?.lastModified);
      if (!entries) {
        throw new Error(
          'forecast source returned 304 to an unconditional request',
        );
      }
      if (isDeprecated) {
        logger.warn('forecast API version is deprecated');
      }
      return {entries, ...cacheFields, fetchedAt: new Date().toISOString()};
    } catch (error) {
      logger.warn({error}, 'forecast request failed');
      throw new ProblemError(
        503,
        'weatherUnavailable',
        'forecast source is unavailable',
      );
    }
  }

  async function loadForecast(
    point: GeoPoint,
    consumeQuota?: ConsumeQuota,
  ): Promise<PointForecast> {
    const stored = await findForecast(database, point);
    if (stored && Date.parse(stored.expiresAt) > Date.now()) {
      return stored;
    }
    try {
      await consumeQuota?.();
      const forecast = await requestForecast(point, stored);
      await upsertForecast(database, point, forecast);
      return forecast;
    } catch (error) {
      if (stored && error instanceof ProblemError) {
        return stored;
      }
      throw error;
    }
  }

  return {
    getForecast({lat, lng}, consumeQuota) {
      const point = {
        lat: round(lat, COORDINATE_DECIMAL_COUNT),
        lng: round(lng, COORDINATE_DECIMAL_COUNT),
      };
      const key = `${point.lat},${point.lng}`;
      const pendingLoad =
        pendingLoads.get(key) ??
        loadForecast(point, consumeQuota).finally(() =>
          pendingLoads.delete(key),
        );
      pendingLoads.set(key, pendingLoad);
      return pendingLoad;
    },
  };
}
