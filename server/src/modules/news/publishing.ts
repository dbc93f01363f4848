import type {Database} from '../../database/pool.js';
import {createNotFoundError, ProblemError} from '../../http/problem.js';
import type {Language} from '../../http/schemas.js';
import type {NewsInput, NewsText} from './schemas.js';

function createForeignNewsError(newsId: string): ProblemError {
  return new ProblemError(
    403,
    'forbidden',
    `news item ${newsId} belongs to another publisher`,
  );
}

/** Creates or replaces a news item, which keeps its publication time. A null `organizerId` makes it platform news. */
export async function upsertNewsItem(
  transaction: Database,
  organizerId: string | null,
  newsId: string,
  {title, body, coverUrl, imageUrls}: NewsInput,
): Promise<void> {
  const {rowCount} = await transaction.query(
    `INSERT INTO news (id, organizer_id, title, body, cover_url) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO UPDATE SET title = excluded.title, body = excluded.body, cover_url = excluded.cover_url
     WHERE news.organizer_id = excluded.organizer_id`,
    [newsId, organizerId, title, body, coverUrl],
  );
  if (rowCount === 0) {
    throw createForeignNewsError(newsId);
  }
  await transaction.query('DELETE FROM news_images WHERE news_id = $1', [
    newsId,
  ]);
  await transaction.query(
    `INSERT INTO news_images (news_id, url, position)
     SELECT $1, url, position FROM unnest($2::text[]) WITH ORDINALITY AS image (url, position)`,
    [newsId, imageUrls],
  );
}

/** Throws a 404 problem unless `newsId` names platform news or a guide. */
export async function upsertNewsTranslation(
  database: Database,
  newsId: string,
  language: Language,
  {title, body}: NewsText,
): Promise<void> {
  const {rowCount} = await database.query(
    `INSERT INTO news_translations (news_id, language, title, body)
     SELECT id, $2, $3, $4 FROM news WHERE id = $1 AND organizer_id IS NULL
     ON CONFLICT (news_id, language) DO UPDATE SET title = excluded.title, body = excluded.body`,
    [newsId, language, title, body],
  );
  if (rowCount === 0) {
    throw createNotFoundError('platform news item', newsId);
  }
}

/** Throws a 403 problem when the item exists and `organizerId` did not publish it. */
export async function assertOwnNewsItem(
  database: Database,
  organizerId: string,
  newsId: string,
): Promise<void> {
  const {rowCount} = await database.query(
    'SELECT 1 FROM news WHERE id = $1 AND organizer_id IS DISTINCT FROM $2',
    [newsId, organizerId],
  );
  if (rowCount !== 0) {
    throw createForeignNewsError(newsId);
  }
}

/** Returns the URLs of the deleted item's cover and images, or undefined when it does not exist. */
export async function deleteNewsItem(
  database: Database,
  newsId: string,
): Promise<string[] | undefined> {
  const {rows} = await database.query<{urls: string[]}>(
    `DELETE FROM news WHERE id = $1
     RETURNING array_remove(cover_url || ARRAY(SELECT url FROM news_images WHERE news_id = $1), NULL) AS urls`,
    [newsId],
  );
  return rows[0]?.urls;
}
