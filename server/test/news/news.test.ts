import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {createNewsItem} from '../factories/news.js';
import {createUpload} from '../factories/uploads.js';
import {createOrganizerUser, createUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();
const TEXT = {title: 'Spring program', body: 'Six races.'};

async function setPublishedAt(newsId: string, publishedAt: string) {
  await server.database.query(
    'UPDATE news SET published_at = $2 WHERE id = $1',
    [newsId, publishedAt],
  );
}

it("shows a visitor the item with its organizer's name", async () => {
  const organizer = await createOrganizerUser(server, {
    name: 'Langfang Flyers',
  });
  const item = await createNewsItem(organizer, TEXT);

  const response = await server.api.get(`/news/${item.id}`);

  expect(response.body).toMatchObject({
    ...TEXT,
    kind: 'organizer',
    organizerName: 'Langfang Flyers',
  });
});

it('keeps the order of the images', async () => {
  const organizer = await createOrganizerUser(server);
  const imageUrls = [
    await createUpload(organizer),
    await createUpload(organizer),
  ]
    .sort()
    .reverse();

  const item = await createNewsItem(organizer, {imageUrls});

  expect(item.imageUrls).toEqual(imageUrls);
});

it('puts a title on one line', async () => {
  const item = await createNewsItem(await createOrganizerUser(server), {
    title: 'Spring\nprogram',
  });

  expect(item.title).toBe('Spring program');
});

it("pages from an organizer's latest item to its oldest", async () => {
  const organizer = await createOrganizerUser(server);
  const olderItem = await createNewsItem(organizer, {title: 'Older'});
  await setPublishedAt(olderItem.id, '2020-01-01T00:00:00Z');
  await createNewsItem(organizer, {title: 'Newer'});
  await createNewsItem(await createOrganizerUser(server));
  const query = {organizerId: organizer.organizerId, limit: 1};
  const firstPage = await server.api.get('/news').query(query);

  const response = await server.api
    .get('/news')
    .query({...query, cursor: firstPage.body.nextCursor});

  expect(response.body).toMatchObject({
    items: [{title: 'Older'}],
    nextCursor: null,
  });
});

it("leaves an organizer's news out of the guides", async () => {
  await createNewsItem(await createOrganizerUser(server));

  const response = await server.api.get('/news?kind=guide');

  expect(response.body.items).toEqual([]);
});

it('keeps the publication time of an edited item', async () => {
  const organizer = await createOrganizerUser(server);
  const item = await createNewsItem(organizer);
  await setPublishedAt(item.id, '2020-01-01T00:00:00Z');

  const response = await organizer.api.put(`/news/${item.id}`).send(TEXT);

  expect(response.body).toMatchObject({
    ...TEXT,
    publishedAt: '2020-01-01T00:00:00.000Z',
  });
});

it('removes the images that an edit leaves out', async () => {
  const organizer = await createOrganizerUser(server);
  const item = await createNewsItem(organizer, {
    imageUrls: [await createUpload(organizer)],
  });

  const response = await organizer.api
    .put(`/news/${item.id}`)
    .send({...TEXT, imageUrls: []});

  expect(response.body.imageUrls).toEqual([]);
});

it("refuses another user's upload as an image", async () => {
  const organizer = await createOrganizerUser(server);
  const imageUrls = [await createUpload(await createUser(server))];

  const response = await organizer.api
    .put(`/news/${randomUUID()}`)
    .send({...TEXT, imageUrls});

  expect(response.body.fieldErrors).toMatchObject([
    {field: 'imageUrls', code: 'invalidUpload'},
  ]);
});

it.each(['pending', 'suspended'])(
  'refuses news from a %s organizer',
  async status => {
    const organizer = await createOrganizerUser(server, {status});

    const response = await organizer.api
      .put(`/news/${randomUUID()}`)
      .send(TEXT);

    expect(response.status).toBe(403);
  },
);

it('deletes an item with its cover and images', async () => {
  const organizer = await createOrganizerUser(server);
  const coverUrl = await createUpload(organizer);
  const imageUrl = await createUpload(organizer);
  const item = await createNewsItem(organizer, {
    coverUrl,
    imageUrls: [imageUrl],
  });

  await organizer.api.delete(`/news/${item.id}`);

  const responses = await Promise.all(
    [`/news/${item.id}`, coverUrl, imageUrl].map(url => server.api.get(url)),
  );
  expect(responses.map(response => response.status)).toEqual([404, 404, 404]);
});

it('accepts the deletion of an item that is already deleted', async () => {
  const organizer = await createOrganizerUser(server);

  const response = await organizer.api.delete(`/news/${randomUUID()}`);

  expect(response.status).toBe(204);
});
