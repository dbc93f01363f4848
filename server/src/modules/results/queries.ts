import {z} from 'zod';
import type {Database} from '../../database/pool.js';
import {createPage, decodeCursor, type Page} from '../../http/pagination.js';
import {createNotFoundError} from '../../http/problem.js';
import {createTextSchema} from '../../http/schemas.js';
import {getRingKey} from '../rings/ringNumber.js';
import {
  createSearchCondition,
  createSearchPatterns,
} from '../rings/searchPatterns.js';
import type {ArrivalCurve, ResultEntry, ResultListQuery} from './schemas.js';

/** Selects a ResultEntry from `result_entries`. */
export const RESULT_COLUMNS = `
  result_entries.id, result_entries.race_id AS "raceId", result_entries.rank,
  result_entries.is_provisional AS "isProvisional", result_entries.ring_number AS "ringNumber",
  result_entries.owner_name AS "ownerName", result_entries.arrival_at AS "arrivalAt",
  result_entries.speed_mpm AS "speedMpm", result_entries.distance_m AS "distanceM",
  result_entries.is_speed_published AS "isSpeedPublished"`;

const MAX_CURVE_INTERVAL_COUNT = 60;
const sortKeySchema = z.tuple([z.int32(), createTextSchema(1, 64)]);

/** Throws a 404 problem for an unknown race and for a draft. */
export async function getResultsVersion(
  database: Database,
  raceId: string,
): Promise<number> {
  const {rows} = await database.query<{resultsVersion: number}>(
    `SELECT results_version AS "resultsVersion" FROM races WHERE id = $1 AND status <> 'draft'`,
    [raceId],
  );
  if (!rows[0]) {
    throw createNotFoundError('race', raceId);
  }
  return rows[0].resultsVersion;
}

/** Lists results by rank, and tied results by ring. */
export async function listResults(
  database: Database,
  raceId: string,
  {search, cursor, limit}: Omit<ResultListQuery, 'minVersion'>,
): Promise<Page<ResultEntry>> {
  const [cursorRank, cursorRingKey] = decodeCursor(cursor, sortKeySchema) ?? [];
  const {ringPattern, ownerPattern} = createSearchPatterns(search);
  const {rows} = await database.query<ResultEntry>(
    `SELECT ${RESULT_COLUMNS}
     FROM result_entries
     WHERE race_id = $1
       AND ($2::integer IS NULL OR (rank, ring_key) > ($2, $3::text))
       AND ${createSearchCondition('$4', '$5')}
     ORDER BY rank, ring_key
     LIMIT $6`,
    [raceId, cursorRank, cursorRingKey, ringPattern, ownerPattern, limit + 1],
  );
  return createPage(rows, limit, entry => [
    entry.rank,
    getRingKey(entry.ringNumber),
  ]);
}

/** Returns cumulative counts at evenly spaced whole minutes, from 0 before the first arrival to the total after the last. */
export async function listArrivalCurvePoints(
  database: Database,
  raceId: string,
): Promise<ArrivalCurve['points']> {
  const {rows} = await database.query<ArrivalCurve['points'][number]>(
    `WITH buckets AS (
       SELECT start_at, arrival_count FROM arrival_buckets WHERE race_id = $1 AND arrival_count > 0
     ), axis AS (
       SELECT min(start_at) AS first_at, max(start_at) AS last_at,
         date_trunc('minute', (max(start_at) - min(start_at)) / $2) + interval '1 minute' AS step
       FROM buckets
     ), intervals AS (
       SELECT date_bin(step, start_at, first_at) + step AS time, sum(arrival_count) AS arrival_count
       FROM buckets, axis GROUP BY 1
     )
     SELECT time, coalesce(sum(arrival_count) OVER (ORDER BY time), 0)::integer AS "arrivalCount"
     FROM axis CROSS JOIN generate_series(first_at, last_at + step, step) AS series (time)
       LEFT JOIN intervals USING (time)
     ORDER BY time`,
    [raceId, MAX_CURVE_INTERVAL_COUNT],
  );
  return rows;
}
