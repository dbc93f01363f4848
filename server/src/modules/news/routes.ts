import {runTransaction} from '../../database/transaction.js';
import {createPageSchema} from '../../http/pagination.js';
import {defineRoute} from '../../http/route.js';
import {idParamsSchema} from '../../http/schemas.js';
import {deleteUnusedImages} from '../uploads/cleanup.js';
import {assertOwnUploads} from '../uploads/queries.js';
import {
  assertOwnNewsItem,
  deleteNewsItem,
  upsertNewsItem,
} from './publishing.js';
import {getNewsItem, listNews} from './queries.js';
import {
  newsInputSchema,
  newsItemSchema,
  newsLanguageQuerySchema,
  newsListQuerySchema,
  newsSummarySchema,
} from './schemas.js';

const listNewsRoute = defineRoute({
  method: 'get',
  path: '/news',
  operationId: 'listNews',
  summary: 'List news and guides, latest first',
  access: 'public',
  query: newsListQuerySchema,
  response: createPageSchema(newsSummarySchema),
  handler: ({query}, {database}) => listNews(database, query),
});

const getNewsItemRoute = defineRoute({
  method: 'get',
  path: '/news/:id',
  operationId: 'getNewsItem',
  summary: 'Get a news item',
  access: 'public',
  params: idParamsSchema,
  query: newsLanguageQuerySchema,
  response: newsItemSchema,
  problems: {404: 'The item does not exist, or its organizer is suspended.'},
  handler: ({params, query}, {database}) =>
    getNewsItem(database, params.id, query.language),
});

const saveNewsItemRoute = defineRoute({
  method: 'put',
  path: '/news/:id',
  operationId: 'saveNewsItem',
  summary: 'Publish or replace a news item',
  access: 'organizer',
  params: idParamsSchema,
  body: newsInputSchema,
  response: newsItemSchema,
  handler: ({caller, params, body}, {database}) =>
    runTransaction(database, async transaction => {
      await assertOwnUploads(transaction, caller.id, 'coverUrl', [
        body.coverUrl,
      ]);
      await assertOwnUploads(
        transaction,
        caller.id,
        'imageUrls',
        body.imageUrls,
      );
      await upsertNewsItem(transaction, caller.organizerId, params.id, body);
      return getNewsItem(transaction, params.id);
    }),
});

const deleteNewsItemRoute = defineRoute({
  method: 'delete',
  path: '/news/:id',
  operationId: 'deleteNewsItem',
  summary: 'Delete a news item',
  access: 'organizer',
  params: idParamsSchema,
  async handler({caller, params}, {database, imageStorage}) {
    await assertOwnNewsItem(database, caller.organizerId, params.id);
    const imageUrls = await deleteNewsItem(database, params.id);
    await deleteUnusedImages(database, imageStorage, imageUrls ?? []);
  },
});

export const newsRoutes = [
  listNewsRoute,
  getNewsItemRoute,
  saveNewsItemRoute,
  deleteNewsItemRoute,
];
