import type {ForecastEntry} from '../../clients/forecastClient.js';
import type {Database} from '../../database/pool.js';
import type {GeoPoint} from '../geometry/greatCircle.js';

export interface StoredForecast {
  entries: ForecastEntry[];
  lastModified: string | null;
  fetchedAt: string;
  expiresAt: string;
}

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
