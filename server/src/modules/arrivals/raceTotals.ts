import type {Database} from '../../database/pool.js';
import {getOnlyRow} from '../../database/rows.js';

/** Recounts the race's arrivals and returns its incremented resultsVersion. */
export async function recountArrivals(
  transaction: Database,
  raceId: string,
): Promise<number> {
  const result = await transaction.query<{resultsVersion: number}>(
    `UPDATE races
     SET (arrival_count, first_arrival_at) =
         (SELECT count(*), min(arrival_at) FROM result_entries WHERE race_id = $1),
       results_version = results_version + 1
     WHERE id = $1
     RETURNING results_version AS "resultsVersion"`,
    [raceId],
  );
  return getOnlyRow(result).resultsVersion;
}

/** Counts new arrivals without reading the stored ones and returns the incremented resultsVersion. */
export async function countAddedArrivals(
  transaction: Database,
  raceId: string,
  addedRows: {arrivalMs: number}[],
): Promise<number> {
  const firstArrivalMs = addedRows.reduce(
    (minimum, row) => Math.min(minimum, row.arrivalMs),
    Infinity,
  );
  const result = await transaction.query<{resultsVersion: number}>(
    `UPDATE races
     SET arrival_count = arrival_count + $2, first_arrival_at = least(first_arrival_at, $3),
       results_version = results_version + 1
     WHERE id = $1
     RETURNING results_version AS "resultsVersion"`,
    [raceId, addedRows.length, new Date(firstArrivalMs)],
  );
  return getOnlyRow(result).resultsVersion;
}
