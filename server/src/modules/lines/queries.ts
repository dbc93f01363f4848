import type {Database} from '../../database/pool.js';
import {
  createPage,
  decodeCursor,
  timeSortKeySchema,
  type Page,
  type PageQuery,
} from '../../http/pagination.js';
import type {SavedLine} from './schemas.js';

const LINE_COLUMNS = `
  id, user_id AS "userId", name, start_lat AS "startLat", start_lng AS "startLng",
  end_lat AS "endLat", end_lng AS "endLng", distance_m AS "distanceM",
  bearing_deg AS "bearingDeg", created_at AS "createdAt"`;

/** Lists the newest line first. */
export async function listLines(
  database: Database,
  userId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<SavedLine>> {
  const [cursorCreatedAt, cursorId] =
    decodeCursor(cursor, timeSortKeySchema) ?? [];
  const {rows} = await database.query<SavedLine>(
    `SELECT ${LINE_COLUMNS} FROM saved_lines
     WHERE user_id = $1 AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3::uuid))
     ORDER BY created_at DESC, id DESC
     LIMIT $4`,
    [userId, cursorCreatedAt, cursorId, limit + 1],
  );
  return createPage(rows, limit, line => [line.createdAt, line.id]);
}

/** Returns undefined when `line.id` belongs to another user. */
export async function upsertLine(
  database: Database,
  line: Omit<SavedLine, 'createdAt'>,
): Promise<SavedLine | undefined> {
  const {rows} = await database.query<SavedLine>(
    `INSERT INTO saved_lines (id, user_id, name, start_lat, start_lng, end_lat, end_lng, distance_m, bearing_deg)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (id) DO UPDATE
     SET name = excluded.name, start_lat = excluded.start_lat, start_lng = excluded.start_lng,
       end_lat = excluded.end_lat, end_lng = excluded.end_lng,
       distance_m = excluded.distance_m, bearing_deg = excluded.bearing_deg
     WHERE saved_lines.user_id = excluded.user_id
     RETURNING ${LINE_COLUMNS}`,
    [
      line.id,
      line.userId,
      line.name,
      line.startLat,
      line.startLng,
      line.endLat,
      line.endLng,
      line.distanceM,
      line.bearingDeg,
    ],
  );
  return rows[0];
}
