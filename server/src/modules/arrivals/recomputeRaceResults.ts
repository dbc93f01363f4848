import type {Database} from '../../database/pool.js';
import {rankProvisionalResults} from './provisionalRanks.js';
import {updateRaceTotals} from './raceTotals.js';
import {createFlightCalculator, type RaceTiming} from './speed.js';

/**
 * Recomputes unpublished speeds and provisional ranks from the updated `race` and returns the new resultsVersion.
 * The caller holds the race's lock and has checked that `race.releaseAt` precedes every arrival.
 */
export async function recomputeRaceResults(
  transaction: Database,
  race: RaceTiming & {id: string},
): Promise<number> {
  const {rows} = await transaction.query<{
    id: string;
    arrivalAt: string;
    distanceM: number | null;
  }>(
    `SELECT id, arrival_at AS "arrivalAt", distance_m AS "distanceM"
     FROM result_entries WHERE race_id = $1 AND NOT is_speed_published`,
    [race.id],
  );
  const computeFlight = createFlightCalculator(race);
  await transaction.query(
    `UPDATE result_entries SET speed_mpm = computed.speed_mpm
     FROM unnest($1::uuid[], $2::float8[]) AS computed (id, speed_mpm)
     WHERE result_entries.id = computed.id AND result_entries.speed_mpm <> computed.speed_mpm`,
    [
      rows.map(row => row.id),
      rows.map(
        row => computeFlight(Date.parse(row.arrivalAt), row.distanceM).speedMpm,
      ),
    ],
  );
  await rankProvisionalResults(transaction, race.id);
  return updateRaceTotals(transaction, race.id, {oldRows: [], newRows: []});
}
