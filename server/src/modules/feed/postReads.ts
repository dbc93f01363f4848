import type {Database} from '../../database/pool.js';
import {
  createPage,
  decodeCursor,
  timeSortKeySchema,
  type Page,
} from '../../http/pagination.js';
import {createNotFoundError} from '../../http/problem.js';
import {USER_SUMMARY_OBJECT} from '../users/queries.js';
import {
  ALL_POST_IDS,
  FOLLOWED_POST_IDS,
  PUBLISHER_POST_IDS,
} from './postIdQueries.js';
import type {Post, PostQuery} from './schemas.js';

/** Sorts after every post. */
const FIRST_PAGE_KEY = ['infinity', 'ffffffff-ffff-ffff-ffff-ffffffffffff'];

/** $1 is the viewer's id, or null for a visitor. */
const POST_COLUMNS = `
  id, author_user_id AS "authorUserId", organizer_id AS "organizerId", text, pigeon_id AS "pigeonId",
  like_count AS "likeCount", comment_count AS "commentCount", created_at AS "createdAt",
  (SELECT ${USER_SUMMARY_OBJECT} FROM users WHERE users.id = posts.author_user_id) AS author,
  (SELECT json_build_object('id', id, 'name', name, 'logoUrl', CASE status WHEN 'approved' THEN logo_url END)
   FROM organizers WHERE organizers.id = posts.organizer_id) AS organizer,
  (SELECT json_build_object('id', id, 'ringNumber', ring_number, 'name', name)
   FROM pigeons WHERE pigeons.id = posts.pigeon_id) AS pigeon,
  ARRAY(SELECT url FROM post_photos WHERE post_id = posts.id ORDER BY position) AS "photoUrls",
  EXISTS (SELECT 1 FROM likes WHERE post_id = posts.id AND user_id = $1) AS "isLiked"`;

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
    decodeCursor(query.cursor, timeSortKeySchema) ?? FIRST_PAGE_KEY;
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
