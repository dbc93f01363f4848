import {z} from 'zod';
import type {Database} from '../../database/pool.js';
import {getOnlyRow} from '../../database/rows.js';
import {
  createPage,
  decodeCursor,
  type Page,
  type PageQuery,
} from '../../http/pagination.js';
import type {Follow, FollowTarget} from './schemas.js';

const FOLLOW_COLUMNS = `
  id, user_id AS "userId", target_type AS "targetType", target_id AS "targetId", created_at AS "createdAt"`;

const TARGET_QUERIES: Record<FollowTarget['targetType'], string> = {
  race: `SELECT 1 FROM races WHERE id = $1 AND status <> 'draft'`,
  organizer: `SELECT 1 FROM organizers WHERE id = $1 AND status = 'approved'`,
  user: 'SELECT 1 FROM users WHERE id = $1',
};

export async function isTargetVisible(
  database: Database,
  {targetType, targetId}: FollowTarget,
): Promise<boolean> {
  const {rowCount} = await database.query(TARGET_QUERIES[targetType], [
    targetId,
  ]);
  return rowCount === 1;
}

export async function listFollows(
  database: Database,
  userId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<Follow>> {
  const [afterId] = decodeCursor(cursor, z.tuple([z.uuid()])) ?? [];
  const {rows} = await database.query<Follow>(
    `SELECT ${FOLLOW_COLUMNS} FROM follows
     WHERE user_id = $1 AND ($2::uuid IS NULL OR id > $2)
     ORDER BY id
     LIMIT $3`,
    [userId, afterId, limit + 1],
  );
  return createPage(rows, limit, follow => [follow.id]);
}

export async function upsertFollow(
  database: Database,
  userId: string,
  target: FollowTarget,
): Promise<Follow> {
  return getOnlyRow(
    await database.query<Follow>(
      `INSERT INTO follows (user_id, target_type, target_id) VALUES ($1, $2, $3)
       ON CONFLICT (user_id, target_type, target_id) DO UPDATE SET target_id = excluded.target_id
       RETURNING ${FOLLOW_COLUMNS}`,
      [userId, target.targetType, target.targetId],
    ),
  );
}

export async function deleteFollow(
  database: Database,
  userId: string,
  target: FollowTarget,
): Promise<void> {
  await database.query(
    'DELETE FROM follows WHERE user_id = $1 AND target_type = $2 AND target_id = $3',
    [userId, target.targetType, target.targetId],
  );
}
