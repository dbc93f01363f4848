import type {Database} from '../../database/pool.js';
import {getUserRoom} from '../../realtime/rooms.js';
import type {Realtime} from '../../realtime/types.js';
import type {Notification} from './schemas.js';

// Each notify function is one statement, runs in the transaction of its cause, and returns the recipients' user ids.

export type RaceNotificationKind = Exclude<
  Notification['kind'],
  'basketed' | 'arrived'
>;

interface Recipient {
  userId: string;
}

/**
 * Makes each user whose pigeon is new in the basketing list a follower and, unless the race has ended,
 * gives them one notification. Does nothing for a draft, so call it again when the race is published.
 */
export async function notifyEntries(
  transaction: Database,
  raceId: string,
): Promise<string[]> {
  const {rows} = await transaction.query<Recipient>(
    `WITH new_matches AS (
       SELECT pigeons.id AS pigeon_id, pigeons.user_id
       FROM races
       JOIN race_entries ON race_entries.race_id = races.id
       JOIN pigeons USING (ring_key)
       WHERE races.id = $1 AND races.status <> 'draft' AND NOT EXISTS (
         SELECT 1 FROM pigeon_matches WHERE pigeon_id = pigeons.id AND race_id = $1 AND result_id IS NULL
       )
       FOR KEY SHARE OF pigeons
     ), recipients AS (
       SELECT DISTINCT user_id FROM new_matches
     ), new_follows AS (
       INSERT INTO follows (user_id, target_type, target_id)
       SELECT user_id, 'race', $1 FROM recipients
       ON CONFLICT DO NOTHING
     ), new_notifications AS (
       INSERT INTO notifications (user_id, race_id, kind, release_at)
       SELECT user_id, races.id, 'basketed', races.release_at
       FROM recipients JOIN races ON races.id = $1 AND races.status IN ('upcoming', 'live')
       RETURNING id, user_id
     ), recorded_matches AS (
       INSERT INTO pigeon_matches (pigeon_id, race_id, notification_id)
       SELECT pigeon_id, $1, new_notifications.id
       FROM new_matches FULL JOIN new_notifications USING (user_id)
       ON CONFLICT DO NOTHING
     )
     SELECT user_id AS "userId" FROM recipients`,
    [raceId],
  );
  return rows.map(row => row.userId);
}

/**
 * Gives one notification to each user who has a pigeon that is new in the race's results.
 * `ringKeys` limits the search to the rows that were written; without it every result is checked.
 */
export async function notifyArrivals(
  transaction: Database,
  raceId: string,
  ringKeys?: string[],
): Promise<string[]> {
  // A FULL JOIN is never a nested loop, which the planner would choose for rows that have no statistics yet.
  const {rows} = await transaction.query<Recipient>(
    `WITH new_matches AS (
       SELECT pigeons.id AS pigeon_id, pigeons.user_id, result_entries.id AS result_id
       FROM result_entries JOIN pigeons USING (ring_key)
       WHERE race_id = $1 AND ($2::text[] IS NULL OR ring_key = ANY ($2)) AND NOT EXISTS (
         SELECT 1 FROM pigeon_matches
         WHERE pigeon_id = pigeons.id AND race_id = $1 AND result_id = result_entries.id
       )
       FOR KEY SHARE OF pigeons
     ), new_notifications AS (
       INSERT INTO notifications (user_id, race_id, kind, release_at)
       SELECT DISTINCT user_id, races.id, 'arrived', races.release_at
       FROM new_matches JOIN races ON races.id = $1
       RETURNING id, user_id
     ), recorded_matches AS (
       INSERT INTO pigeon_matches (pigeon_id, race_id, result_id, notification_id)
       SELECT pigeon_id, $1, result_id, new_notifications.id
       FROM new_matches FULL JOIN new_notifications USING (user_id)
       ON CONFLICT DO NOTHING
     )
     SELECT user_id AS "userId" FROM new_notifications`,
    [raceId, ringKeys],
  );
  return rows.map(row => row.userId);
}

/** Notifies the followers of each race. Call it after the update, so that a postponement names the new time. */
export async function notifyFollowers(
  transaction: Database,
  raceIds: string[],
  kind: RaceNotificationKind,
): Promise<string[]> {
  const {rows} = await transaction.query<Recipient>(
    `INSERT INTO notifications (user_id, race_id, kind, release_at)
     SELECT users.id, races.id, $2, races.release_at
     FROM races
     JOIN follows ON follows.target_type = 'race' AND follows.target_id = races.id
     JOIN users ON users.id = follows.user_id
     WHERE races.id = ANY ($1)
     FOR KEY SHARE OF users
     RETURNING user_id AS "userId"`,
    [raceIds, kind],
  );
  return rows.map(row => row.userId);
}

/** Call after the commit, with the user ids that the notify functions returned. */
export function publishNotifications(
  realtime: Realtime,
  userIds: string[],
): void {
  // An empty room list would broadcast to every socket.
  if (userIds.length > 0) {
    realtime.to(userIds.map(getUserRoom)).emit('notifications:changed');
  }
}
