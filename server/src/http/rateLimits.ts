import {createHash} from 'node:crypto';
import type pg from 'pg';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {ProblemError} from './problem.js';

interface RateLimit {
  requestCount: number;
  windowS: number;
}

const RATE_LIMITS = {
  codeRequestByEmail: {requestCount: 5, windowS: 3600},
  codeRequestByClient: {requestCount: 60, windowS: 3600},
  codeVerificationByClient: {requestCount: 120, windowS: 3600},
  userWrite: {requestCount: 120, windowS: 60},
  organizerWrite: {requestCount: 3000, windowS: 60},
  upload: {requestCount: 120, windowS: 3600},
  post: {requestCount: 30, windowS: 3600},
  comment: {requestCount: 120, windowS: 3600},
  report: {requestCount: 30, windowS: 3600},
  forecastPointByClient: {requestCount: 200, windowS: 600},
  routeByClient: {requestCount: 120, windowS: 60},
};

type RateLimitName = keyof typeof RATE_LIMITS;

/** Counts one request by `subject` (a user id, email or IP address) and throws a 429 problem past the limit. */
export type ConsumeRateLimit = (
  name: RateLimitName,
  subject: string,
) => Promise<void>;

/** The counters are stored in PostgreSQL, so every process shares them. */
export function createSharedLimiter(
  pool: pg.Pool,
  name: string,
  {requestCount, windowS}: RateLimit,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: requestCount,
    duration: windowS,
  });
}

export function createRateLimiter(
  pool: pg.Pool,
  limitMultiplier: number,
): ConsumeRateLimit {
  const limiters = Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, {requestCount, windowS}]) => [
      name,
      createSharedLimiter(pool, name, {
        requestCount: requestCount * limitMultiplier,
        windowS,
      }),
    ]),
  ) as Record<RateLimitName, RateLimiterPostgres>;

  return async (name, subject) => {
    try {
      await limiters[name].consume(
        createHash('sha256').update(subject).digest('hex'),
      );
    } catch (rejection) {
      if (rejection instanceof RateLimiterRes) {
        const retryAfterS = Math.ceil(rejection.msBeforeNext / 1000);
        throw new ProblemError(
          429,
          'rateLimited',
          `rate limit ${name} exceeded`,
          {retryAfterS},
        );
      }
      throw rejection;
    }
  };
}

export async function deleteExpiredRateLimits(pool: pg.Pool): Promise<void> {
  await pool.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}
