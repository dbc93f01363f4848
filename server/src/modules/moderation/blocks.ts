import {z} from 'zod';
import type {Database} from '../../database/pool.js';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
} from '../../http/pagination.js';
import {ProblemError} from '../../http/problem.js';
import type {UserSummary} from '../users/schemas.js';

export async function listBlockedUsers(
  database: Database,
  userId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<UserSummary>> {
  const [afterId] = decodeCursor(cursor, z.tuple([z.uuid()])) ?? [];
  const {rows} = await database.query<UserSummary>(
    `SELECT users.id, display_name AS "displayName", avatar_url AS "avatarUrl"
     FROM blocks JOIN users ON users.id = blocked_user_id
     WHERE user_id = $1 AND ($2::uuid IS NULL OR blocked_user_id > $2)
     ORDER BY blocked_user_id
     LIMIT $3`,
    [userId, afterId, limit + 1],
  );
  return createPage(rows, limit, user => [user.id]);
}

/** Also ends the follows between the two users. */
export async function insertBlock(
  database: Database,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  await database.query(
    `WITH insertion AS (
       INSERT INTO blocks (user_id, blocked_user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING
     )
     DELETE FROM follows WHERE target_type = 'user' AND (user_id, target_id) IN (($1, $2), ($2, $1))`,
    [userId, blockedUserId],
  );
}

export async function deleteBlock(
  database: Database,
  userId: string,
  blockedUserId: string,
): Promise<void> {
  await database.query(
    'DELETE FROM blocks WHERE user_id = $1 AND blocked_user_id = $2',
    [userId, blockedUserId],
  );
}

/** Throws a 403 problem when `userId` blocks `callerId`. */
export async function assertNotBlocked(
  database: Database,
  userId: string,
  callerId: string,
): Promise<void> {
  const {rowCount} = await database.query(
    'SELECT 1 FROM blocks WHERE user_id = $1 AND blocked_user_id = $2',
    [userId, callerId],
  );
  if (rowCount !== 0) {
    throw new ProblemError(
      403,
      'interactionRefused',
      `user ${callerId} may not interact with user ${userId}`,
    );
  }
}
