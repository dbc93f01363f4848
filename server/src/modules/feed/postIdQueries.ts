// Each exported query selects the ids of a list's newest $4 posts before the sort key ($2, $3).
// $1 is the viewer's id, or null for a visitor.

const RECENT_POST_COUNT = 1000;

const BLOCKED_USER_IDS =
  'SELECT blocked_user_id FROM blocks WHERE user_id = $1';

/**
 * Both arguments are SQL expressions. The two bounds on publisher_id amount to an equality. With `=`, the planner
 * could filter the index posts_newest instead, which reads the whole table for a publisher without recent posts.
 */
function createPublisherQuery(publisherId: string, limit: string): string {
  return `
    SELECT id, created_at FROM posts
    WHERE NOT deleted AND publisher_id >= ${publisherId}
      AND (publisher_id, created_at, id) < (${publisherId}, $2, $3)
    ORDER BY publisher_id DESC, created_at DESC, id DESC
    LIMIT ${limit}`;
}

export const ALL_POST_IDS = `
  SELECT id FROM posts
  WHERE NOT deleted AND (created_at, id) < ($2, $3) AND publisher_id NOT IN (${BLOCKED_USER_IDS})
  ORDER BY created_at DESC, id DESC
  LIMIT $4`;

/** $5 is the id of a user or an organizer. */
export const PUBLISHER_POST_IDS = `
  SELECT id FROM (${createPublisherQuery('$5', '$4')}) AS page
  WHERE $5 NOT IN (${BLOCKED_USER_IDS})`;

/**
 * The rows read do not grow with the table. When the followed publishers are active, the most recent posts
 * fill the page. Otherwise merged_page runs: it looks up each followed publisher's newest post, then merges
 * the $4 publishers with the newest ones, since no other can contribute to the page.
 */
export const FOLLOWED_POST_IDS = `
  WITH followed AS (
    SELECT target_id FROM follows
    WHERE user_id = $1 AND target_type IN ('organizer', 'user') AND target_id NOT IN (${BLOCKED_USER_IDS})
  ), recent_posts AS (
    SELECT id, created_at, publisher_id FROM posts
    WHERE NOT deleted AND (created_at, id) < ($2, $3)
    ORDER BY created_at DESC, id DESC
    LIMIT ${RECENT_POST_COUNT}
  ), recent_page AS (
    SELECT id FROM recent_posts
    -- IS TRUE gives a hash lookup; as a join, this can be planned as a nested loop.
    WHERE (publisher_id IN (SELECT target_id FROM followed)) IS TRUE
    ORDER BY created_at DESC, id DESC
    LIMIT $4
  ), newest_publishers AS (
    SELECT target_id FROM followed, LATERAL (${createPublisherQuery('target_id', '1')}) AS newest_post
    ORDER BY created_at DESC, id DESC
    LIMIT $4
  ), merged_page AS (
    SELECT id FROM newest_publishers, LATERAL (${createPublisherQuery('target_id', '$4')}) AS candidates
    ORDER BY created_at DESC, id DESC
    LIMIT $4
  )
  SELECT id FROM recent_page
  UNION
  SELECT id FROM merged_page WHERE (SELECT count(*) FROM recent_page) < $4`;
