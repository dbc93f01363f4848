import type {Database} from '../../database/pool.js';
import {createFieldError} from '../../http/problem.js';

export async function insertUpload(
  database: Database,
  url: string,
  userId: string | null,
): Promise<void> {
  await database.query('INSERT INTO uploads (url, user_id) VALUES ($1, $2)', [
    url,
    userId,
  ]);
}

/** Throws a 422 problem for `field` unless `userId` uploaded every non-null URL. */
export async function assertOwnUploads(
  database: Database,
  userId: string,
  field: string,
  urls: (string | null | undefined)[],
): Promise<void> {
  const {rows} = await database.query<{url: string}>(
    `SELECT url FROM unnest($2::text[]) AS requested (url)
     WHERE url IS NOT NULL
       AND NOT EXISTS (SELECT 1 FROM uploads WHERE uploads.url = requested.url AND user_id = $1)`,
    [userId, urls],
  );
  if (rows[0]) {
    throw createFieldError({
      field,
      code: 'invalidUpload',
      detail: `${field} must name an upload by the caller, received ${rows[0].url}`,
    });
  }
}
