import type {Database} from '../../database/pool.js';
import {getOnlyRow} from '../../database/rows.js';
import {
  createPage,
  decodeCursor,
  timeSortKeySchema,
  type Page,
  type PageQuery,
} from '../../http/pagination.js';
import {NAMED_PIGEON_COUNT, type Notification} from './schemas.js';

/** Lists newest first. Pigeons and ranks are read from the current rows, so a corrected result shows here too. */
export async function listNotifications(
  database: Database,
  userId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<Notification>> {
  const [cursorCreatedAt, cursorId] =
    decodeCursor(cursor, timeSortKeySchema) ?? [];
  const {rows} = await database.query<Notification>(
    `SELECT notifications.id, notifications.kind, races.id AS "raceId", races.name AS "raceName",
       notifications.release_at AS "releaseAt",
       format_utc_offset(notifications.release_at, races.time_zone) AS "utcOffset",
       matches.*, notifications.is_read AS "isRead", notifications.created_at AS "createdAt"
     FROM notifications
     JOIN races ON races.id = notifications.race_id
     CROSS JOIN LATERAL (
       SELECT count(*) AS "pigeonCount", min(rank) AS "bestRank", coalesce(
         (array_agg(coalesce(pigeons.name, pigeons.ring_number) ORDER BY rank, pigeons.name, pigeons.ring_key))[:$5],
         '{}'
       ) AS "pigeonLabels"
       FROM pigeon_matches
       JOIN pigeons ON pigeons.id = pigeon_matches.pigeon_id
       LEFT JOIN result_entries ON result_entries.id = pigeon_matches.result_id
       WHERE pigeon_matches.notification_id = notifications.id
     ) AS matches
     WHERE notifications.user_id = $1
       AND ($2::timestamptz IS NULL OR (notifications.created_at, notifications.id) < ($2, $3::uuid))
     ORDER BY notifications.created_at DESC, notifications.id DESC
     LIMIT $4`,
    [userId, cursorCreatedAt, cursorId, limit + 1, NAMED_PIGEON_COUNT],
  );
  return createPage(rows, limit, ({createdAt, id}) => [createdAt, id]);
}

export async function countUnreadNotifications(
  database: Database,
  userId: string,
): Promise<number> {
  return getOnlyRow(
    await database.query<{count: number}>(
      'SELECT count(*) FROM notifications WHERE user_id = $1 AND NOT is_read',
      [userId],
    ),
  ).count;
}

export async function markNotificationsRead(
  database: Database,
  userId: string,
  lastCreatedAt: string,
): Promise<void> {
  await database.query(
    'UPDATE notifications SET is_read = true WHERE user_id = $1 AND NOT is_read AND created_at <= $2',
    [userId, lastCreatedAt],
  );
}

export async function upsertDeviceToken(
  database: Database,
  sessionId: string,
  token: string,
): Promise<void> {
  await database.query(
    `INSERT INTO device_tokens (session_id, token) VALUES ($1, $2)
     ON CONFLICT (session_id) DO UPDATE SET token = excluded.token`,
    [sessionId, token],
  );
}
