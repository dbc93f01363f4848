import type {AppContext} from '../../context.js';
import {runTransaction} from '../../database/transaction.js';
import type {Job} from '../../scheduler.js';
import {
  notifyFollowers,
  publishNotifications,
} from '../notifications/createNotifications.js';
import {emitRaceStatus} from './raceChanges.js';
import {markDueRacesLive} from './writeQueries.js';

/** Makes every upcoming race live whose release time has passed, however long ago. */
export async function startDueRaces({
  database,
  realtime,
}: AppContext): Promise<void> {
  const {raceIds, recipientIds} = await runTransaction(
    database,
    async transaction => {
      const ids = await markDueRacesLive(transaction, new Date());
      return {
        raceIds: ids,
        recipientIds: await notifyFollowers(transaction, ids, 'released'),
      };
    },
  );
  for (const id of raceIds) {
    emitRaceStatus(realtime, {id, status: 'live'});
  }
  publishNotifications(realtime, recipientIds);
}

export const raceJobs: Job[] = [
  {name: 'startDueRaces', intervalMs: 1000, execute: startDueRaces},
];
