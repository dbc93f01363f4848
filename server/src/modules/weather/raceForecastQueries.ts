import type {Database} from '../../database/pool.js';
import type {Race} from '../races/schemas.js';
import type {LineForecast} from './lineForecast.js';

export type RaceRelease = Pick<
  Race,
  'id' | 'releaseAt' | 'releaseLat' | 'releaseLng' | 'endLat' | 'endLng'
>;

export const RACE_RELEASE_COLUMNS = `
  id, release_at AS "releaseAt", release_lat AS "releaseLat", release_lng AS "releaseLng",
  end_lat AS "endLat", end_lng AS "endLng"`;

/**
 * The source has no past hours. Selecting a race just before its release covers one at the end of an hour,
 * and after an hour no retry can succeed.
 */
export async function listReleasesWithoutForecast(
  database: Database,
): Promise<RaceRelease[]> {
  const {rows} = await database.query<RaceRelease>(
    `SELECT ${RACE_RELEASE_COLUMNS} FROM races
     WHERE status IN ('upcoming', 'live')
       AND release_at BETWEEN now() - interval '1 hour' AND now() + interval '2 minutes'
       AND NOT EXISTS (
         SELECT 1 FROM race_forecasts
         WHERE race_id = races.id AND race_forecasts.release_at = races.release_at
           AND coordinates = ARRAY[release_lat, release_lng, end_lat, end_lng]::double precision[]
       )
     ORDER BY release_at`,
  );
  return rows;
}

function listCoordinates(race: RaceRelease): number[] {
  return [race.releaseLat, race.releaseLng, race.endLat, race.endLng];
}

/** Finds the forecast that was stored for the race's current line, for a release at most 12 hours before its current one. */
export async function findRaceForecast(
  database: Database,
  race: RaceRelease,
): Promise<LineForecast | undefined> {
  const {rows} = await database.query<{forecast: LineForecast}>(
    `SELECT forecast FROM race_forecasts
     WHERE race_id = $1 AND release_at + interval '12 hours' >= $2 AND coordinates = $3`,
    [race.id, race.releaseAt, listCoordinates(race)],
  );
  return rows[0]?.forecast;
}

export async function upsertRaceForecast(
  database: Database,
  race: RaceRelease,
  forecast: LineForecast,
): Promise<void> {
  await database.query(
    `INSERT INTO race_forecasts (race_id, release_at, coordinates, forecast) VALUES ($1, $2, $3, $4)
     ON CONFLICT (race_id) DO UPDATE
     SET release_at = excluded.release_at, coordinates = excluded.coordinates, forecast = excluded.forecast`,
    [race.id, race.releaseAt, listCoordinates(race), forecast],
  );
}
