import {LRUCache} from 'lru-cache';
import pLimit, {type LimitFunction} from 'p-limit';
import type pg from 'pg';
import type {Database} from '../../database/pool.js';
import {runTransaction} from '../../database/transaction.js';
import {getOwnRace, RACE_COLUMNS} from './queries.js';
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

async function lockOwnRace(
  transaction: Database,
  {raceId, organizerId}: OwnRace,
): Promise<Race> {
  const {rows} = await transaction.query<Race>({
    name: 'lockOwnRace',
    text: `SELECT ${RACE_COLUMNS}
     FROM races JOIN organizers ON organizers.id = races.organizer_id
     WHERE races.id = $1 AND races.organizer_id = $2
     FOR NO KEY UPDATE OF races`,
    values: [raceId, organizerId],
  });
  // Without a row, getOwnRace throws the 403 or 404 problem that applies.
  return rows[0] ?? getOwnRace(transaction, raceId, organizerId);
}

/** Delays `task`, which waits for the race's lock, until it may take a connection. */
export function limitRaceConnections<Result>(
  raceId: string,
  task: () => Promise<Result>,
): Promise<Result> {
  return limitersByRaceId.memo(raceId)(task);
}

/** Runs `callback` under the race's lock, which serializes every write to it, its entries and its results. */
export function runRaceTransaction<Result>(
  pool: pg.Pool,
  ownRace: OwnRace,
  callback: (transaction: Database, race: Race) => Promise<Result>,
): Promise<Result> {
  return limitRaceConnections(ownRace.raceId, () =>
    runTransaction(pool, async transaction =>
      callback(transaction, await lockOwnRace(transaction, ownRace)),
    ),
  );
}
