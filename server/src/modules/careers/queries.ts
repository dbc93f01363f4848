import type {Database} from '../../database/pool.js';
import type {CareerRace} from './schemas.js';

/** Lists the races of any organizer whose basketing list or results have `ringKey`, except drafts and cancelled races. */
export async function listCareerRaces(
  database: Database,
  ringKey: string,
): Promise<CareerRace[]> {
  const {rows} = await database.query<CareerRace>(
    `SELECT races.id, races.name, organizers.name AS "organizerName", races.kind, races.status,
       races.release_at AS "releaseAt", format_utc_offset(races.release_at, races.time_zone) AS "utcOffset",
       races.distance_m AS "distanceM", races.speed_decimal_count AS "speedDecimalCount",
       coalesce(results.owner_name, entries.owner_name) AS "ownerName",
       competitor_count AS "competitorCount", results.rank, results.speed_mpm AS "speedMpm",
       100 * (competitor_count - results.rank)::float8 / nullif(competitor_count - 1, 0) AS percentile
     FROM (SELECT * FROM race_entries WHERE ring_key = $1) AS entries
     FULL JOIN (SELECT * FROM result_entries WHERE ring_key = $1) AS results USING (race_id)
     JOIN races ON races.id = race_id
     JOIN organizers ON organizers.id = races.organizer_id
     CROSS JOIN LATERAL (
       SELECT greatest(races.entry_count, races.arrival_count, max(rank))
       FROM result_entries WHERE result_entries.race_id = races.id
     ) AS competitors (competitor_count)
     WHERE races.status NOT IN ('draft', 'cancelled')
     ORDER BY races.release_at DESC, races.id`,
    [ringKey],
  );
  return rows;
}
