import type pg from 'pg';
import type {ImageStorage} from '../../clients/imageStorage.js';
import type {Database} from '../../database/pool.js';
import {runTransaction} from '../../database/transaction.js';
import {deleteUnusedImages} from '../uploads/cleanup.js';
import {closeOwnedOrganizer, type ClosureEvents} from './organizerClosure.js';

/** The deletion changes these posts. Locking them in one order keeps two deletions from deadlocking. */
async function lockAffectedPosts(
  transaction: Database,
  userId: string,
): Promise<void> {
  await transaction.query(
    `SELECT 1 FROM posts
     WHERE id IN (
       SELECT id FROM posts WHERE author_user_id = $1
       UNION SELECT post_id FROM likes WHERE user_id = $1
       UNION SELECT post_id FROM comments WHERE author_user_id = $1
     )
     ORDER BY id
     FOR NO KEY UPDATE`,
    [userId],
  );
}

/** Foreign keys cascade to the user's other rows. Returns the URLs of the user's uploads. */
async function deleteUserRows(
  transaction: Database,
  userId: string,
): Promise<string[]> {
  const {rows: uploads} = await transaction.query<{url: string}>(
    'SELECT url FROM uploads WHERE user_id = $1',
    [userId],
  );
  await transaction.query(
    `DELETE FROM follows WHERE target_type = 'user' AND target_id = $1`,
    [userId],
  );
  await transaction.query(
    'DELETE FROM sign_in_codes USING users WHERE users.id = $1 AND email = auth_subject',
    [userId],
  );
  await transaction.query('DELETE FROM users WHERE id = $1', [userId]);
  return uploads.map(upload => upload.url);
}

export async function deleteAccount(
  pool: pg.Pool,
  imageStorage: ImageStorage,
  userId: string,
): Promise<ClosureEvents> {
  const {events, uploadUrls} = await runTransaction(pool, async transaction => {
    await lockAffectedPosts(transaction, userId);
    return {
      events: await closeOwnedOrganizer(transaction, userId),
      uploadUrls: await deleteUserRows(transaction, userId),
    };
  });
  await deleteUnusedImages(pool, imageStorage, uploadUrls);
  return events;
}
