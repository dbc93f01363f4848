import type {Database} from '../../database/pool.js';
import {getOnlyRow} from '../../database/rows.js';
import {createNotFoundError} from '../../http/problem.js';
import type {ProfileUpdate, PublicProfile, User} from './schemas.js';

const USER_COLUMNS = `
  id, auth_subject AS "authSubject", display_name AS "displayName", avatar_url AS "avatarUrl",
  loft_lat AS "loftLat", loft_lng AS "loftLng", role, organizer_id AS "organizerId",
  (SELECT status FROM organizers WHERE organizers.id = users.organizer_id) AS "organizerStatus",
  created_at AS "createdAt"`;

/** The fields of a row of `users` that anyone may see. */
export const USER_SUMMARY_OBJECT = `
  json_build_object('id', users.id, 'displayName', users.display_name, 'avatarUrl', users.avatar_url)`;

/** Throws a 404 problem for an absent user. */
export async function getPublicProfile(
  database: Database,
  userId: string,
): Promise<PublicProfile> {
  const {rows} = await database.query<PublicProfile>(
    `SELECT id, display_name AS "displayName", avatar_url AS "avatarUrl", created_at AS "createdAt",
       "postCount", "likeCount",
       (SELECT count(*) FROM follows WHERE target_type = 'user' AND target_id = $1) AS "followerCount"
     FROM users, (
       SELECT count(*) AS "postCount", coalesce(sum(like_count), 0) AS "likeCount"
       FROM posts WHERE publisher_id = $1 AND NOT deleted
     ) AS totals
     WHERE id = $1`,
    [userId],
  );
  if (!rows[0]) {
    throw createNotFoundError('user', userId);
  }
  return rows[0];
}

export async function getUser(
  database: Database,
  userId: string,
): Promise<User> {
  return getOnlyRow(
    await database.query<User>(
      `SELECT ${USER_COLUMNS} FROM users WHERE id = $1`,
      [userId],
    ),
  );
}

export async function findOrCreateUser(
  database: Database,
  email: string,
): Promise<User> {
  return getOnlyRow(
    await database.query<User>(
      `INSERT INTO users (auth_subject) VALUES ($1)
       ON CONFLICT (auth_subject) DO UPDATE SET auth_subject = excluded.auth_subject
       RETURNING ${USER_COLUMNS}`,
      [email],
    ),
  );
}

/** A field that is absent from `update` keeps its value; null clears it. */
export async function updateUser(
  database: Database,
  userId: string,
  update: ProfileUpdate,
): Promise<User> {
  const {displayName, avatarUrl, loftLat, loftLng} = update;
  return getOnlyRow(
    await database.query<User>(
      `UPDATE users SET
         display_name = coalesce($2, display_name),
         avatar_url = CASE WHEN $3 THEN $4 ELSE avatar_url END,
         loft_lat = CASE WHEN $5 THEN $6 ELSE loft_lat END,
         loft_lng = CASE WHEN $5 THEN $7 ELSE loft_lng END
       WHERE id = $1
       RETURNING ${USER_COLUMNS}`,
      [
        userId,
        displayName,
        avatarUrl !== undefined,
        avatarUrl,
        loftLat !== undefined,
        loftLat,
        loftLng,
      ],
    ),
  );
}
