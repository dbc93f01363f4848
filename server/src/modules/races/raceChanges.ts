import {isAfter} from 'date-fns';
import type {AppContext} from '../../context.js';
import type {Database} from '../../database/pool.js';
import {getRaceRoom} from '../../realtime/rooms.js';
import type {Realtime} from '../../realtime/types.js';
import {
  notifyEntries,
  notifyFollowers,
  publishNotifications,
  type RaceNotificationKind,
} from '../notifications/createNotifications.js';
import {runRaceTransaction} from './raceTransaction.js';
import type {Race, RaceStatus} from './schemas.js';

const NOTIFICATION_KINDS_BY_STATUS: Partial<
  Record<RaceStatus, RaceNotificationKind>
> = {
  live: 'released',
  finished: 'final',
  cancelled: 'cancelled',
};

function getNotificationKind(
  previousRace: Race,
  race: Race,
): RaceNotificationKind | undefined {
  if (
    race.status === 'upcoming' &&
    isAfter(race.releaseAt, previousRace.releaseAt)
  ) {
    return 'postponed';
  }
  return race.status === previousRace.status
    ? undefined
    : NOTIFICATION_KINDS_BY_STATUS[race.status];
}

/** Stores the notifications that the change causes and returns their recipients' ids. */
async function notifyOfChange(
  transaction: Database,
  previousRace: Race,
  race: Race,
): Promise<string[]> {
  const isPublication =
    previousRace.status === 'draft' && race.status !== 'draft';
  const ownerIds = isPublication
    ? await notifyEntries(transaction, race.id)
    : [];
  const kind = getNotificationKind(previousRace, race);
  const followerIds = kind
    ? await notifyFollowers(transaction, [race.id], kind)
    : [];
  return [...ownerIds, ...followerIds];
}

/** Also sent after an edit that keeps the status, so that open apps read the race again. */
export function emitRaceStatus(
  realtime: Realtime,
  {id, status}: Pick<Race, 'id' | 'status'>,
): void {
  realtime.to(getRaceRoom(id)).emit('race:status', {id, status});
}

/** Commits `applyChange` and its notifications together under the race's lock, then emits their events. */
export async function changeOwnRace(
  {database, realtime}: AppContext,
  raceId: string,
  organizerId: string,
  applyChange: (transaction: Database, race: Race) => Promise<Race>,
): Promise<Race> {
  const {race, hasChangedResults, recipientIds} = await runRaceTransaction(
    database,
    {raceId, organizerId},
    async (transaction, previousRace) => {
      const changedRace = await applyChange(transaction, previousRace);
      return {
        race: changedRace,
        hasChangedResults:
          changedRace.resultsVersion !== previousRace.resultsVersion,
        recipientIds: await notifyOfChange(
          transaction,
          previousRace,
          changedRace,
        ),
      };
    },
  );
  emitRaceStatus(realtime, race);
  if (hasChangedResults) {
    realtime
      .to(getRaceRoom(raceId))
      .emit('results:changed', {raceId, resultsVersion: race.resultsVersion});
  }
  publishNotifications(realtime, recipientIds);
  return race;
}
