import type {Database} from '../../database/pool.js';
import {getOnlyRow} from '../../database/rows.js';
import {
  createPage,
  decodeCursor,
  timeSortKeySchema,
  type Page,
  type PageQuery,
} from '../../http/pagination.js';
import {createNotFoundError, ProblemError} from '../../http/problem.js';
import {USER_SUMMARY_OBJECT} from '../users/queries.js';
import type {Comment} from './schemas.js';

type CommentOwnership = Pick<Comment, 'postId' | 'authorUserId'>;

const COMMENT_COLUMNS = `
  id, post_id AS "postId", author_user_id AS "authorUserId", text, created_at AS "createdAt",
  (SELECT ${USER_SUMMARY_OBJECT} FROM users WHERE users.id = comments.author_user_id) AS author`;

/** Lists newest first, without the comments of users whom the viewer blocks. */
export async function listComments(
  database: Database,
  viewerId: string | undefined,
  postId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<Comment>> {
  const [beforeCreatedAt, beforeId] =
    decodeCursor(cursor, timeSortKeySchema) ?? [];
  const {rows} = await database.query<Comment>(
    `SELECT ${COMMENT_COLUMNS} FROM comments
     WHERE post_id = $2 AND NOT deleted
       AND ($3::timestamptz IS NULL OR (created_at, id) < ($3, $4))
       AND author_user_id NOT IN (SELECT blocked_user_id FROM blocks WHERE user_id = $1)
     ORDER BY created_at DESC, id DESC
     LIMIT $5`,
    [viewerId, postId, beforeCreatedAt, beforeId, limit + 1],
  );
  return createPage(rows, limit, comment => [comment.createdAt, comment.id]);
}

/** Also finds a deleted comment. */
export async function findCommentOwnership(
  database: Database,
  commentId: string,
): Promise<CommentOwnership | undefined> {
  const {rows} = await database.query<CommentOwnership>(
    'SELECT post_id AS "postId", author_user_id AS "authorUserId" FROM comments WHERE id = $1',
    [commentId],
  );
  return rows[0];
}

/** Requires the post's lock. */
export async function upsertComment(
  transaction: Database,
  {id, postId, authorUserId, text}: Omit<Comment, 'author' | 'createdAt'>,
): Promise<Comment> {
  const {rows} = await transaction.query<Comment>(
    `INSERT INTO comments (id, post_id, author_user_id, text) VALUES ($1, $2, $3, $4)
     ON CONFLICT (id) DO UPDATE SET text = excluded.text
     WHERE comments.post_id = excluded.post_id AND comments.author_user_id = excluded.author_user_id
       AND NOT comments.deleted
     RETURNING ${COMMENT_COLUMNS}`,
    [id, postId, authorUserId, text],
  );
  if (rows[0]) {
    return rows[0];
  }
  const ownership = await findCommentOwnership(transaction, id);
  throw ownership?.postId === postId && ownership.authorUserId === authorUserId
    ? new ProblemError(410, 'commentDeleted', `comment ${id} is deleted`)
    : createNotFoundError('comment', id);
}

/** Requires the post's lock. */
export async function deleteComment(
  transaction: Database,
  commentId: string,
): Promise<void> {
  await transaction.query(
    `UPDATE comments SET deleted = true, text = '' WHERE id = $1`,
    [commentId],
  );
}

export async function getCommentCount(
  database: Database,
  postId: string,
): Promise<number> {
  return getOnlyRow(
    await database.query<{commentCount: number}>(
      'SELECT comment_count AS "commentCount" FROM posts WHERE id = $1',
      [postId],
    ),
  ).commentCount;
}
