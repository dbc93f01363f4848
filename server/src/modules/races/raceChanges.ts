import type {AppContext} from '../../context.js';
import type {Database} from '../../database/pool.js';
import {runTransaction} from '../../database/transaction.js';
import {getRaceRoom} from '../../realtime/rooms.js';
import type {Realtime} from '../../realtime/types.js';
import {lockOwnRace} from './queries.js';
import type {Race} from './schemas.js';

/** Also sent after an edit that keeps the status, so that open apps read the race again. */
export function emitRaceStatus(realtime: Realtime, {id, status}: Race): void {
  realtime.to(getRaceRoom(id)).emit('race:status', {id, status});
}

/** Runs `applyChange` under the race's lock and emits its events after the commit. */
export async function changeOwnRace(
  {database, realtime}: AppContext,
  raceId: string,
  organizerId: string,
  applyChange: (transaction: Database, race: Race) => Promise<Race>,
): Promise<Race> {
  const race = await runTransaction(database, async transaction =>
    applyChange(
      transaction,
      await lockOwnRace(transaction, raceId, organizerId),
    ),
  );
  emitRaceStatus(realtime, race);
  return race;
}
