import {z} from 'zod';
import type {Database} from '../../database/pool.js';
import {createPage, decodeCursor, type Page} from '../../http/pagination.js';
import {createTextSchema} from '../../http/schemas.js';
import {getRingKey} from '../rings/ringNumber.js';
import {
  createSearchCondition,
  createSearchPatterns,
} from '../rings/searchPatterns.js';
import type {RaceEntry, SearchPageQuery} from './schemas.js';

export async function listRaceEntries(
  database: Database,
  raceId: string,
  {search, cursor, limit}: SearchPageQuery,
): Promise<Page<RaceEntry>> {
  const [afterRingKey] =
    decodeCursor(cursor, z.tuple([createTextSchema(1, 64)])) ?? [];
  const {ringPattern, ownerPattern} = createSearchPatterns(search);
  const {rows} = await database.query<RaceEntry>(
    `SELECT page.ring_number AS "ringNumber", page.owner_name AS "ownerName",
       result_entries.rank, result_entries.arrival_at AS "arrivalAt"
     FROM (
       SELECT race_id, ring_key, ring_number, owner_name FROM race_entries
       WHERE race_id = $1 AND ($2::text IS NULL OR ring_key > $2)
         AND ${createSearchCondition('$4', '$3')}
       ORDER BY ring_key
       LIMIT $5
     ) AS page
     LEFT JOIN result_entries USING (race_id, ring_key)
     ORDER BY ring_key`,
    [raceId, afterRingKey, ownerPattern, ringPattern, limit + 1],
  );
  return createPage(rows, limit, entry => [getRingKey(entry.ringNumber)]);
}
