import type {Database} from '../../database/pool.js';

export async function insertLike(
  transaction: Database,
  postId: string,
  userId: string,
): Promise<void> {
  await transaction.query(
    'INSERT INTO likes (post_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [postId, userId],
  );
}

export async function deleteLike(
  transaction: Database,
  postId: string,
  userId: string,
): Promise<void> {
  await transaction.query(
    'DELETE FROM likes WHERE post_id = $1 AND user_id = $2',
    [postId, userId],
  );
}
