import type pg from 'pg';
import type {ImageStorage} from '../../clients/imageStorage.js';
import type {Database} from '../../database/pool.js';
import {runTransaction} from '../../database/transaction.js';
import {
  createFieldError,
  createNotFoundError,
  ProblemError,
} from '../../http/problem.js';
import {deleteUnusedImages} from '../uploads/cleanup.js';
import {assertOwnUploads} from '../uploads/queries.js';
import type {PostInput} from './schemas.js';

/** Also finds the author of a deleted post. */
export async function findPostAuthorId(
  database: Database,
  postId: string,
): Promise<string | undefined> {
  const {rows} = await database.query<{authorUserId: string}>(
    'SELECT author_user_id AS "authorUserId" FROM posts WHERE id = $1',
    [postId],
  );
  return rows[0]?.authorUserId;
}

/**
 * Every change to a post's likes or comments takes this lock first, so none can follow the post's deletion.
 * Throws a 404 problem for an absent or deleted post.
 */
export async function lockPost(
  transaction: Database,
  postId: string,
): Promise<{authorUserId: string}> {
  const {rows} = await transaction.query<{authorUserId: string}>(
    'SELECT author_user_id AS "authorUserId" FROM posts WHERE id = $1 AND NOT deleted FOR NO KEY UPDATE',
    [postId],
  );
  if (!rows[0]) {
    throw createNotFoundError('post', postId);
  }
  return rows[0];
}

async function tagPigeon(
  transaction: Database,
  postId: string,
  pigeonId: string,
): Promise<void> {
  const {rowCount} = await transaction.query(
    `UPDATE posts SET pigeon_id = pigeons.id FROM pigeons
     WHERE posts.id = $1 AND pigeons.id = $2 AND pigeons.user_id = posts.author_user_id`,
    [postId, pigeonId],
  );
  if (rowCount === 0) {
    throw createFieldError({
      field: 'pigeonId',
      code: 'invalidPigeonTag',
      detail: `pigeonId must name one of the caller's pigeons, received ${pigeonId}`,
    });
  }
}

/** Returns the URLs that the post had. */
async function deletePostPhotos(
  transaction: Database,
  postId: string,
): Promise<string[]> {
  const {rows} = await transaction.query<{url: string}>(
    'DELETE FROM post_photos WHERE post_id = $1 RETURNING url',
    [postId],
  );
  return rows.map(row => row.url);
}

/** Creates the post or replaces its content. Its time, likes and comments are kept. */
export async function upsertPost(
  transaction: Database,
  authorUserId: string,
  postId: string,
  {text, photoUrls, pigeonId, organizerId}: PostInput,
): Promise<void> {
  const {rowCount} = await transaction.query(
    `INSERT INTO posts (id, author_user_id, organizer_id, text) VALUES ($1, $2, $3, $4)
     ON CONFLICT (id) DO UPDATE
     SET organizer_id = excluded.organizer_id, text = excluded.text, pigeon_id = NULL
     WHERE posts.author_user_id = excluded.author_user_id AND NOT posts.deleted`,
    [postId, authorUserId, organizerId, text],
  );
  if (rowCount === 0) {
    throw (await findPostAuthorId(transaction, postId)) === authorUserId
      ? new ProblemError(410, 'postDeleted', `post ${postId} is deleted`)
      : createNotFoundError('post', postId);
  }
  if (pigeonId) {
    await tagPigeon(transaction, postId, pigeonId);
  }
  await assertOwnUploads(transaction, authorUserId, 'photoUrls', photoUrls);
  await deletePostPhotos(transaction, postId);
  await transaction.query(
    `INSERT INTO post_photos (post_id, url, position)
     SELECT $1, url, position FROM unnest($2::text[]) WITH ORDINALITY AS photo (url, position)`,
    [postId, photoUrls],
  );
}

/** Sets `deleted`, and removes the post's likes, its comments and the photos that no other row uses. */
export async function deletePost(
  pool: pg.Pool,
  imageStorage: ImageStorage,
  postId: string,
): Promise<void> {
  const photoUrls = await runTransaction(pool, async transaction => {
    await transaction.query('UPDATE posts SET deleted = true WHERE id = $1', [
      postId,
    ]);
    await transaction.query('DELETE FROM likes WHERE post_id = $1', [postId]);
    await transaction.query('DELETE FROM comments WHERE post_id = $1', [
      postId,
    ]);
    return deletePostPhotos(transaction, postId);
  });
  await deleteUnusedImages(pool, imageStorage, photoUrls);
}
