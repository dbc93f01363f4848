import type {Database} from '../../database/pool.js';
import {getOnlyRow} from '../../database/rows.js';
import type {ResultRow} from './resultRows.js';

function findFirstArrival(rows: ResultRow[]): Date | undefined {
  const firstArrivalMs = rows.reduce(
    (minimum, row) => Math.min(minimum, row.arrivalMs),
    Infinity,
  );
  return rows.length > 0 ? new Date(firstArrivalMs) : undefined;
}

/**
 * Updates the race after `newRows` replaced `oldRows`, and returns its incremented resultsVersion.
 * The race's other results are read only when `oldRows` include its first arrival.
 */
export async function updateRaceTotals(
  transaction: Database,
  raceId: string,
  {oldRows, newRows}: {oldRows: ResultRow[]; newRows: ResultRow[]},
): Promise<number> {
  const result = await transaction.query<{resultsVersion: number}>(
    `UPDATE races
     SET arrival_count = arrival_count + $2,
       first_arrival_at = CASE
         WHEN first_arrival_at = $3 THEN (SELECT min(arrival_at) FROM result_entries WHERE race_id = $1)
         ELSE least(first_arrival_at, $4)
       END,
       results_version = results_version + 1
     WHERE id = $1
     RETURNING results_version AS "resultsVersion"`,
    [
      raceId,
      newRows.length - oldRows.length,
      findFirstArrival(oldRows),
      findFirstArrival(newRows),
    ],
  );
  return getOnlyRow(result).resultsVersion;
}
