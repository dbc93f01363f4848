import type {AppContext} from '../src/context.js';
import {addManualResults} from '../src/modules/arrivals/manualResults.js';
import type {Job} from '../src/scheduler.js';
import {RACE_IDS} from './seed/races.js';
import type {SampleEntry} from './seed/sampleEntries.js';
import {FANCIER_RINGS} from './seed/sampleRaces.js';
import {TEST_ORGANIZER_ID} from './testAccounts.js';

const ARRIVAL_INTERVAL_MS = 8000;

/** Adds a result for one pending entry of the seeded live race. FANCIER_RINGS are left for manual entry. */
async function addSimulatedArrival(context: AppContext): Promise<void> {
  const raceId = RACE_IDS.liveFinal;
  // An arrival more than 14 days after the release is refused.
  const {rows} = await context.database.query<
    SampleEntry & {arrivalAt: string}
  >(
    `SELECT race_entries.ring_number AS "ringNumber", race_entries.owner_name AS "ownerName", now() AS "arrivalAt"
     FROM race_entries
     JOIN races ON races.id = race_entries.race_id
     LEFT JOIN result_entries USING (race_id, ring_key)
     WHERE races.id = $1 AND races.status = 'live'
       AND now() BETWEEN races.release_at AND races.release_at + interval '13 days'
       AND result_entries.id IS NULL AND race_entries.ring_number <> ALL ($2)
     ORDER BY random()
     LIMIT 1`,
    [raceId, FANCIER_RINGS],
  );
  if (rows.length > 0) {
    await addManualResults(
      context,
      {raceId, organizerId: TEST_ORGANIZER_ID},
      {rows},
    );
  }
}

export const simulatorJobs: Job[] = [
  {
    name: 'addSimulatedArrival',
    intervalMs: ARRIVAL_INTERVAL_MS,
    execute: addSimulatedArrival,
  },
];
