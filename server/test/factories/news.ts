import {randomUUID} from 'node:crypto';
import type {NewsInput, NewsItem} from '../../src/modules/news/schemas.js';
import type {TestOrganizerUser} from './users.js';

export async function createNewsItem(
  organizer: TestOrganizerUser,
  fields: Partial<NewsInput> = {},
): Promise<NewsItem> {
  const response = await organizer.api
    .put(`/news/${randomUUID()}`)
    .send({title: 'Autumn program', body: 'Five races.', ...fields})
    .expect(200);
  return response.body;
}
