import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import {beforeEach, expect, it} from 'vitest';
import {createNewsItem} from '../factories/news.js';
import {createImage} from '../factories/uploads.js';
import {createOrganizerUser} from '../factories/users.js';
import {runAdmin} from '../support/admin.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

beforeEach(async () => {
  await server.database.query('DELETE FROM news');
});

async function createFile(fileName: string, content: string | Buffer) {
  const filePath = path.join(server.uploadDirectory, fileName);
  await writeFile(filePath, content);
  return filePath;
}

/** Returns the id of the published item. */
async function publishNews(body: string | Buffer, ...options: string[]) {
  const bodyPath = await createFile('body.txt', body);
  const output = await runAdmin(
    server,
    'news',
    'publish',
    '--title=Welcome',
    `--body-file=${bodyPath}`,
    ...options,
  );
  return output.replace('Published ', '');
}

async function listItems(query = {}) {
  const response = await server.api.get('/news').query(query);
  return response.body.items;
}

it('publishes platform news from a text file', async () => {
  const newsId = await publishNews('The season is open.\n');

  const response = await server.api.get(`/news/${newsId}`);
  expect(response.body).toMatchObject({
    kind: 'platform',
    title: 'Welcome',
    body: 'The season is open.',
  });
});

it('serves the cover of platform news', async () => {
  const coverPath = await createFile(
    'cover.png',
    await createImage().png().toBuffer(),
  );

  await publishNews('The season is open.', `--cover=${coverPath}`);

  const [item] = await listItems();
  const response = await server.api.get(item.coverUrl);
  expect(response.type).toBe('image/jpeg');
});

it('refuses a body file that is not UTF-8', async () => {
  const gbkBytes = Buffer.from([0xb9, 0xab, 0xc5, 0xef]);

  await expect(publishNews(gbkBytes)).rejects.toThrow(
    'not valid for encoding utf-8',
  );
});

it('shows translated platform news to readers of that language', async () => {
  const newsId = await publishNews('The season is open.');
  const bodyPath = await createFile('chinese.txt', '新赛季开始了。');

  await runAdmin(
    server,
    'news',
    'translate',
    newsId,
    'zh-Hans',
    '--title=欢迎',
    `--body-file=${bodyPath}`,
  );

  const response = await server.api.get(`/news/${newsId}?language=zh-Hans`);
  expect(response.body).toMatchObject({title: '欢迎', body: '新赛季开始了。'});
});

it('lists the id of an item', async () => {
  const item = await createNewsItem(await createOrganizerUser(server));

  expect(await runAdmin(server, 'news', 'list')).toContain(item.id);
});

it("removes an organizer's news", async () => {
  const item = await createNewsItem(await createOrganizerUser(server));

  await runAdmin(server, 'news', 'remove', item.id);

  expect(await listItems()).toEqual([]);
});

it('publishes six guides with covers', async () => {
  await runAdmin(server, 'guides', 'publish');

  expect(await listItems()).toMatchObject(
    Array(6).fill({
      kind: 'guide',
      coverUrl: expect.stringMatching(/^\/uploads\//),
    }),
  );
});

it('changes nothing when the guides are published again', async () => {
  await runAdmin(server, 'guides', 'publish');
  const originalItems = await listItems();

  await runAdmin(server, 'guides', 'publish');

  expect(await listItems()).toEqual(originalItems);
});

it.each([
  ['en', 'How to read a pigeon’s ring'],
  ['zh-Hans', '看懂足环：赛鸽的身份证'],
])('lists the first guide in the language %s', async (language, title) => {
  await runAdmin(server, 'guides', 'publish');

  expect(await listItems({language, limit: 1})).toMatchObject([{title}]);
});
