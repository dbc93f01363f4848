import type {Database} from '../../database/pool.js';
import {
  createPage,
  decodeCursor,
  timeSortKeySchema,
  type Page,
  type PageQuery,
} from '../../http/pagination.js';
import {computeDistanceM, type GeoPoint} from '../geometry/greatCircle.js';
import type {TrainingRelease, TrainingReleaseInput} from './schemas.js';

type ReleaseKey = Pick<TrainingRelease, 'id' | 'userId'>;

const RELEASE_COLUMNS = `
  id, user_id AS "userId", release_lat AS "releaseLat", release_lng AS "releaseLng",
  loft_lat AS "loftLat", loft_lng AS "loftLng", released_at AS "releasedAt", bird_count AS "birdCount",
  first_arrival_at AS "firstArrivalAt", distance_m AS "distanceM", speed_mpm AS "speedMpm", note`;

/** Lists the latest release first. */
export async function listTrainingReleases(
  database: Database,
  userId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<TrainingRelease>> {
  const [cursorReleasedAt, cursorId] =
    decodeCursor(cursor, timeSortKeySchema) ?? [];
  const {rows} = await database.query<TrainingRelease>(
    `SELECT ${RELEASE_COLUMNS} FROM training_releases
     WHERE user_id = $1 AND ($2::timestamptz IS NULL OR (released_at, id) < ($2, $3::uuid))
     ORDER BY released_at DESC, id DESC
     LIMIT $4`,
    [userId, cursorReleasedAt, cursorId, limit + 1],
  );
  return createPage(rows, limit, release => [release.releasedAt, release.id]);
}

/** Returns the loft that is stored with the release or, for a new release, the profile's. */
export async function findDefaultLoft(
  database: Database,
  {id, userId}: ReleaseKey,
): Promise<GeoPoint | undefined> {
  const {rows} = await database.query<GeoPoint>(
    `SELECT coalesce(stored.loft_lat, users.loft_lat) AS lat, coalesce(stored.loft_lng, users.loft_lng) AS lng
     FROM users LEFT JOIN training_releases AS stored ON stored.user_id = users.id AND stored.id = $1
     WHERE users.id = $2 AND coalesce(stored.loft_lat, users.loft_lat) IS NOT NULL`,
    [id, userId],
  );
  return rows[0];
}

/** Returns undefined when `id` belongs to another user. */
export async function upsertTrainingRelease(
  database: Database,
  {id, userId}: ReleaseKey,
  input: TrainingReleaseInput,
  loft: GeoPoint,
): Promise<TrainingRelease | undefined> {
  const distanceM = computeDistanceM(
    {lat: input.releaseLat, lng: input.releaseLng},
    loft,
  );
  const {rows} = await database.query<TrainingRelease>(
    `INSERT INTO training_releases (id, user_id, release_lat, release_lng, loft_lat, loft_lng,
       released_at, bird_count, first_arrival_at, distance_m, note)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, nullif($11, ''))
     ON CONFLICT (id) DO UPDATE
     SET release_lat = excluded.release_lat, release_lng = excluded.release_lng,
       loft_lat = excluded.loft_lat, loft_lng = excluded.loft_lng, released_at = excluded.released_at,
       bird_count = excluded.bird_count, first_arrival_at = excluded.first_arrival_at,
       distance_m = excluded.distance_m, note = excluded.note
     WHERE training_releases.user_id = excluded.user_id
     RETURNING ${RELEASE_COLUMNS}`,
    [
      id,
      userId,
      input.releaseLat,
      input.releaseLng,
      loft.lat,
      loft.lng,
      input.releasedAt,
      input.birdCount,
      input.firstArrivalAt,
      distanceM,
      input.note,
    ],
  );
  return rows[0];
}
