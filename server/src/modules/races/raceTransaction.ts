import {LRUCache} from 'lru-cache';
import pLimit, {type LimitFunction} from 'p-limit';
import type pg from 'pg';
import type {Database} from '../../database/pool.js';
import {runTransaction} from '../../database/transaction.js';
import {lockOwnRace} from './queries.js';
import type {Race} from './schemas.js';

export interface OwnRace {
  raceId: string;
  organizerId: string;
}

// One connection holds the race's lock and the others wait for it. Further writes wait without a connection,
// so those that arrive during a long import cannot exhaust the pool.
const MAX_CONNECTION_COUNT_PER_RACE = 4;

const limitersByRaceId = new LRUCache<string, LimitFunction>({
  max: 1000,
  memoMethod: () => pLimit(MAX_CONNECTION_COUNT_PER_RACE),
});

/** Runs `callback` under the race's lock, which serializes every write to it, its entries and its results. */
export function runRaceTransaction<Result>(
  pool: pg.Pool,
  {raceId, organizerId}: OwnRace,
  callback: (transaction: Database, race: Race) => Promise<Result>,
): Promise<Result> {
  const limitConcurrency = limitersByRaceId.memo(raceId);
  return limitConcurrency(() =>
    runTransaction(pool, async transaction =>
      callback(
        transaction,
        await lockOwnRace(transaction, raceId, organizerId),
      ),
    ),
  );
}
