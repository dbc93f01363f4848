import type {AppContext} from '../../context.js';
import type {Job} from '../../scheduler.js';
import {emitRaceStatus} from './raceChanges.js';
import {markDueRacesLive} from './writeQueries.js';

/** Makes every upcoming race live whose release time has passed, however long ago. */
export async function startDueRaces({
  database,
  realtime,
}: AppContext): Promise<void> {
  for (const race of await markDueRacesLive(database, new Date())) {
    emitRaceStatus(realtime, race);
  }
}

export const raceJobs: Job[] = [
  {name: 'startDueRaces', intervalMs: 1000, execute: startDueRaces},
];
