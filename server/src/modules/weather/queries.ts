import type {ForecastEntry} from '../../clients/forecastClient.js';
import type {Database} from '../../database/pool.js';
import type {GeoPoint} from '../geometry/greatCircle.js';
import type {Race} from '../races/schemas.js';
import type {ArrivalEstimate, LineWeather} from './schemas.js';

export interface StoredForecast {
  entries: ForecastEntry[];
  lastModified: string | null;
  fetchedAt: string;
  expiresAt: string;
}

export type RaceRelease = Pick<
  Race,
  'id' | 'releaseAt' | 'releaseLat' | 'releaseLng' | 'endLat' | 'endLng'
>;

interface RaceForecast {
  weather: LineWeather;
  arrivalEstimate: ArrivalEstimate;
}

export const RACE_RELEASE_COLUMNS = `
  id, release_at AS "releaseAt", release_lat AS "releaseLat", release_lng AS "releaseLng",
  end_lat AS "endLat", end_lng AS "endLng"`;

export async function findForecast(
  database: Database,
  {lat, lng}: GeoPoint,
): Promise<StoredForecast | undefined> {
  const {rows} = await database.query<StoredForecast>(
    `SELECT entries, last_modified AS "lastModified", fetched_at AS "fetchedAt", expires_at AS "expiresAt"
     FROM forecasts WHERE lat = $1 AND lng = $2`,
    [lat, lng],
  );
  return rows[0];
}

export async function upsertForecast(
  database: Database,
  {lat, lng}: GeoPoint,
  forecast: StoredForecast,
): Promise<void> {
  await database.query(
    `INSERT INTO forecasts (lat, lng, entries, last_modified, fetched_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (lat, lng) DO UPDATE
     SET entries = excluded.entries, last_modified = excluded.last_modified,
       fetched_at = excluded.fetched_at, expires_at = excluded.expires_at`,
    [
      lat,
      lng,
      JSON.stringify(forecast.entries),
      forecast.lastModified,
      forecast.fetchedAt,
      forecast.expiresAt,
    ],
  );
}

/** Deletes forecasts that are older than three days, and the oldest ones beyond `maxRowCount`. */
export async function evictForecasts(
  database: Database,
  maxRowCount: number,
): Promise<void> {
  await database.query(
    `DELETE FROM forecasts
     WHERE fetched_at <= greatest(
       now() - interval '3 days',
       (SELECT fetched_at FROM forecasts ORDER BY fetched_at DESC OFFSET $1 LIMIT 1)
     )`,
    [maxRowCount],
  );
}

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

export async function findRaceForecast(
  database: Database,
  race: RaceRelease,
): Promise<RaceForecast | undefined> {
  const {rows} = await database.query<RaceForecast>(
    `SELECT weather, arrival_estimate AS "arrivalEstimate"
     FROM race_forecasts WHERE race_id = $1 AND release_at = $2 AND coordinates = $3`,
    [race.id, race.releaseAt, listCoordinates(race)],
  );
  return rows[0];
}

export async function upsertRaceForecast(
  database: Database,
  race: RaceRelease,
  {weather, arrivalEstimate}: RaceForecast,
): Promise<void> {
  await database.query(
    `INSERT INTO race_forecasts (race_id, release_at, coordinates, weather, arrival_estimate)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (race_id) DO UPDATE
     SET release_at = excluded.release_at, coordinates = excluded.coordinates,
       weather = excluded.weather, arrival_estimate = excluded.arrival_estimate`,
    [race.id, race.releaseAt, listCoordinates(race), weather, arrivalEstimate],
  );
}
