import type {Database} from '../../database/pool.js';
import {createPage, decodeCursor, type Page} from '../../http/pagination.js';
import {createNotFoundError} from '../../http/problem.js';
import {USER_SUMMARY_OBJECT} from '../users/queries.js';
import {feedCursorSchema, type Post, type PostQuery} from './schemas.js';

/** Sorts after every post. */
const FIRST_PAGE_KEY = ['infinity', 'ffffffff-ffff-ffff-ffff-ffffffffffff'];

/** $1 is the viewer's id, or null for a visitor. */
const POST_COLUMNS = `
  id, author_user_id AS "authorUserId", organizer_id AS "organizerId", text, pigeon_id AS "pigeonId",
  like_count AS "likeCount", comment_count AS "commentCount", created_at AS "createdAt",
  (SELECT ${USER_SUMMARY_OBJECT} FROM users WHERE users.id = posts.author_user_id) AS author,
  (SELECT json_build_object('id', id, 'name', name, 'logoUrl', logo_url)
   FROM organizers WHERE organizers.id = posts.organizer_id) AS organizer,
  (SELECT json_build_object('id', id, 'ringNumber', ring_number, 'name', name)
   FROM pigeons WHERE pigeons.id = posts.pigeon_id) AS pigeon,
  ARRAY(SELECT url FROM post_photos WHERE post_id = posts.id ORDER BY position) AS "photoUrls",
  EXISTS (SELECT 1 FROM likes WHERE post_id = posts.id AND user_id = $1) AS "isLiked"`;

// Each of the next three queries selects the ids of the newest $4 posts before the sort key ($2, $3).

const ALL_POST_IDS = `
  SELECT id FROM posts
  WHERE NOT deleted AND (created_at, id) < ($2, $3)
    AND publisher_id NOT IN (SELECT blocked_user_id FROM blocks WHERE user_id = $1)
  ORDER BY created_at DESC, id DESC
  LIMIT $4`;

/** $5 is the id of a user or an organizer. */
const PUBLISHER_POST_IDS = `
  SELECT id FROM posts
  WHERE publisher_id = $5 AND NOT deleted AND (created_at, id) < ($2, $3)
    AND NOT EXISTS (SELECT 1 FROM blocks WHERE user_id = $1 AND blocked_user_id = $5)
  ORDER BY created_at DESC, id DESC
  LIMIT $4`;

/**
 * Only the $4 publishers with the newest posts can contribute to a page. The query therefore reads one index
 * entry for each follow and at most $4 for each of those publishers, whatever the size of the table.
 */
const FOLLOWED_POST_IDS = `
  WITH recent_publishers AS (
    SELECT follows.target_id
    FROM follows
    CROSS JOIN LATERAL (
      SELECT id, created_at FROM posts
      WHERE publisher_id = follows.target_id AND NOT deleted AND (created_at, id) < ($2, $3)
      ORDER BY created_at DESC, id DESC
      LIMIT 1
    ) AS newest
    WHERE follows.user_id = $1 AND follows.target_type IN ('organizer', 'user')
      AND follows.target_id NOT IN (SELECT blocked_user_id FROM blocks WHERE user_id = $1)
    ORDER BY newest.created_at DESC, newest.id DESC
    LIMIT $4
  )
  SELECT candidate.id
  FROM recent_publishers
  CROSS JOIN LATERAL (
    SELECT id, created_at FROM posts
    WHERE publisher_id = recent_publishers.target_id AND NOT deleted AND (created_at, id) < ($2, $3)
    ORDER BY created_at DESC, id DESC
    LIMIT $4
  ) AS candidate
  ORDER BY candidate.created_at DESC, candidate.id DESC
  LIMIT $4`;

function createIdQuery({feed, organizerId, authorUserId}: PostQuery): {
  text: string;
  extraValues: string[];
} {
  const publisherId = organizerId ?? authorUserId;
  if (publisherId) {
    return {text: PUBLISHER_POST_IDS, extraValues: [publisherId]};
  }
  return {
    text: feed === 'following' ? FOLLOWED_POST_IDS : ALL_POST_IDS,
    extraValues: [],
  };
}

/** Lists newest first, in one statement. */
export async function listPosts(
  database: Database,
  viewerId: string | undefined,
  query: PostQuery,
): Promise<Page<Post>> {
  const sortKey =
    decodeCursor(query.cursor, feedCursorSchema) ?? FIRST_PAGE_KEY;
  const idQuery = createIdQuery(query);
  const {rows} = await database.query<Post>(
    `SELECT ${POST_COLUMNS} FROM posts
     WHERE id = ANY (ARRAY(${idQuery.text}))
     ORDER BY created_at DESC, id DESC`,
    [viewerId, ...sortKey, query.limit + 1, ...idQuery.extraValues],
  );
  return createPage(rows, query.limit, post => [post.createdAt, post.id]);
}

/** Throws a 404 problem for an absent or deleted post. */
export async function getPost(
  database: Database,
  viewerId: string | undefined,
  postId: string,
): Promise<Post> {
  const {rows} = await database.query<Post>(
    `SELECT ${POST_COLUMNS} FROM posts WHERE id = $2 AND NOT deleted`,
    [viewerId, postId],
  );
  if (!rows[0]) {
    throw createNotFoundError('post', postId);
  }
  return rows[0];
}
