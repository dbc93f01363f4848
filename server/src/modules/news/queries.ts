import type {Database} from '../../database/pool.js';
import {
  createPage,
  decodeCursor,
  timeSortKeySchema,
  type Page,
} from '../../http/pagination.js';
import {createNotFoundError} from '../../http/problem.js';
import type {Language} from '../../http/schemas.js';
import type {NewsItem, NewsListQuery, NewsSummary} from './schemas.js';

const SUMMARY_COLUMNS = `
  news.id, news.kind, news.organizer_id AS "organizerId", organizers.name AS "organizerName",
  organizers.logo_url AS "organizerLogoUrl", coalesce(translation.title, news.title) AS title,
  news.cover_url AS "coverUrl", news.published_at AS "publishedAt"`;

/** Leaves out the news of suspended organizers. Parameter $1 must be the reader's language, or null. */
const FROM_VISIBLE_NEWS = `
  FROM news
  LEFT JOIN organizers ON organizers.id = news.organizer_id
  LEFT JOIN news_translations AS translation ON translation.news_id = news.id AND translation.language = $1
  WHERE (news.organizer_id IS NULL OR organizers.status = 'approved')`;

/** Lists news latest first. */
export async function listNews(
  database: Database,
  {language, kind, organizerId, cursor, limit}: NewsListQuery,
): Promise<Page<NewsSummary>> {
  const [cursorPublishedAt, cursorId] =
    decodeCursor(cursor, timeSortKeySchema) ?? [];
  const {rows} = await database.query<NewsSummary>(
    `SELECT ${SUMMARY_COLUMNS}
     ${FROM_VISIBLE_NEWS}
       AND ($2::text IS NULL OR news.kind = $2)
       AND ($3::uuid IS NULL OR news.organizer_id = $3)
       AND ($4::timestamptz IS NULL OR (news.published_at, news.id) < ($4, $5::uuid))
     ORDER BY news.published_at DESC, news.id DESC
     LIMIT $6`,
    [language, kind, organizerId, cursorPublishedAt, cursorId, limit + 1],
  );
  return createPage(rows, limit, ({publishedAt, id}) => [publishedAt, id]);
}

export async function getNewsItem(
  database: Database,
  newsId: string,
  language?: Language,
): Promise<NewsItem> {
  const {rows} = await database.query<NewsItem>(
    `SELECT ${SUMMARY_COLUMNS}, coalesce(translation.body, news.body) AS body,
       ARRAY(SELECT url FROM news_images WHERE news_id = news.id ORDER BY position) AS "imageUrls"
     ${FROM_VISIBLE_NEWS} AND news.id = $2`,
    [language, newsId],
  );
  if (!rows[0]) {
    throw createNotFoundError('news item', newsId);
  }
  return rows[0];
}
