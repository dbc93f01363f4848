import type {Database} from '../../database/pool.js';
import {
  createPage,
  decodeCursor,
  timeSortKeySchema,
  type Page,
} from '../../http/pagination.js';
import {createNotFoundError, ProblemError} from '../../http/problem.js';
import type {Race, RaceListQuery} from './schemas.js';

/** Selects a Race from `races JOIN organizers ON organizers.id = races.organizer_id`. */
export const RACE_COLUMNS = `
  races.id, races.organizer_id AS "organizerId", organizers.name AS "organizerName",
  organizers.province AS "organizerProvince", organizers.city AS "organizerCity",
  races.name, races.kind, races.status, races.release_site_name AS "releaseSiteName",
  races.release_lat AS "releaseLat", races.release_lng AS "releaseLng",
  races.end_lat AS "endLat", races.end_lng AS "endLng", races.release_at AS "releaseAt",
  races.basketing_at AS "basketingAt", races.closing_at AS "closingAt", races.time_zone AS "timeZone",
  format_utc_offset(races.release_at, races.time_zone) AS "utcOffset",
  find_offset_change(races.release_at, races.time_zone) AS "offsetChange",
  races.distance_m AS "distanceM", races.official_distance_m AS "officialDistanceM",
  CASE WHEN races.neutralization_start_time IS NOT NULL THEN json_build_object(
    'startTime', to_char(races.neutralization_start_time, 'HH24:MI'),
    'endTime', to_char(races.neutralization_end_time, 'HH24:MI')
  ) END AS neutralization,
  races.speed_decimal_count AS "speedDecimalCount", races.prize_count AS "prizeCount",
  races.entry_count AS "entryCount", races.has_entry_list AS "hasEntryList",
  races.arrival_count AS "arrivalCount", races.first_arrival_at AS "firstArrivalAt",
  races.results_version AS "resultsVersion"`;

/** Null or undefined for a caller who is not an approved organizer. */
type CallerOrganizerId = string | null | undefined;

/** Lists upcoming races soonest first, and any other selection latest first. */
export async function listRaces(
  database: Database,
  callerOrganizerId: CallerOrganizerId,
  {status, organizerId, cursor, limit}: RaceListQuery,
): Promise<Page<Race>> {
  const [cursorReleaseAt, cursorId] =
    decodeCursor(cursor, timeSortKeySchema) ?? [];
  const [comparison, direction] =
    status === 'upcoming' ? ['>', 'ASC'] : ['<', 'DESC'];
  const {rows} = await database.query<Race>(
    `SELECT ${RACE_COLUMNS}
     FROM races JOIN organizers ON organizers.id = races.organizer_id
     WHERE (races.status <> 'draft' OR races.organizer_id = $1)
       AND ($2::text IS NULL OR races.status = $2 OR ($2 = 'finished' AND races.status = 'cancelled'))
       AND ($3::uuid IS NULL OR races.organizer_id = $3)
       AND ($4::timestamptz IS NULL OR (races.release_at, races.id) ${comparison} ($4, $5::uuid))
     ORDER BY races.release_at ${direction}, races.id ${direction}
     LIMIT $6`,
    [
      callerOrganizerId,
      status,
      organizerId,
      cursorReleaseAt,
      cursorId,
      limit + 1,
    ],
  );
  return createPage(rows, limit, race => [race.releaseAt, race.id]);
}

/** Throws a 404 problem for an unknown race and for another organizer's draft. */
export async function getVisibleRace(
  database: Database,
  raceId: string,
  callerOrganizerId?: CallerOrganizerId,
): Promise<Race> {
  // Every open app reads the race after a change; a name lets each connection reuse the plan.
  const {rows} = await database.query<Race>({
    name: 'getVisibleRace',
    text: `SELECT ${RACE_COLUMNS}
     FROM races JOIN organizers ON organizers.id = races.organizer_id
     WHERE races.id = $1 AND (races.status <> 'draft' OR races.organizer_id = $2)`,
    values: [raceId, callerOrganizerId],
  });
  if (!rows[0]) {
    throw createNotFoundError('race', raceId);
  }
  return rows[0];
}

/** Throws a 403 problem for another organizer's published race. */
export async function getOwnRace(
  database: Database,
  raceId: string,
  organizerId: string,
): Promise<Race> {
  const race = await getVisibleRace(database, raceId, organizerId);
  if (race.organizerId !== organizerId) {
    throw new ProblemError(
      403,
      'forbidden',
      `race ${raceId} belongs to another organizer`,
    );
  }
  return race;
}
