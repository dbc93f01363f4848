import {expect, it} from 'vitest';
import {runTransaction} from '../../src/database/transaction.js';
import {deleteUnusedImages} from '../../src/modules/uploads/cleanup.js';
import {uploadJobs} from '../../src/modules/uploads/jobs.js';
import {createNewsItem} from '../factories/news.js';
import {createPigeon} from '../factories/pigeons.js';
import {createPost} from '../factories/posts.js';
import {createUpload} from '../factories/uploads.js';
import {
  createOrganizerUser,
  createUser,
  type TestOrganizerUser,
} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

const REFERENCE_CREATORS: Record<
  string,
  (owner: TestOrganizerUser, url: string) => Promise<unknown>
> = {
  'an avatar': (owner, avatarUrl) => owner.api.patch('/me').send({avatarUrl}),
  'a pigeon': (owner, photoUrl) => createPigeon(owner, {photoUrl}),
  'a post': (owner, url) => createPost(owner, {photoUrls: [url]}),
  'a news cover': (owner, coverUrl) => createNewsItem(owner, {coverUrl}),
  'a news image': (owner, url) => createNewsItem(owner, {imageUrls: [url]}),
  'a logo': (owner, url) =>
    server.database.query('UPDATE organizers SET logo_url = $1 WHERE id = $2', [
      url,
      owner.organizerId,
    ]),
};

async function createAgedUpload(ageHours: number) {
  const owner = await createOrganizerUser(server);
  const url = await createUpload(owner);
  await server.database.query(
    'UPDATE uploads SET created_at = now() - make_interval(hours => $2) WHERE url = $1',
    [url, ageHours],
  );
  return {owner, url};
}

async function runUploadJobs() {
  await Promise.all(uploadJobs.map(job => job.execute(server.context)));
}

async function isServed(url: string) {
  return (await server.api.get(url)).ok;
}

it.each(['full', 'thumbnail'])(
  'deletes the %s file of an unused upload after two days',
  async size => {
    const {url} = await createAgedUpload(49);

    await runUploadJobs();

    expect(await isServed(`${url}?size=${size}`)).toBe(false);
  },
);

it('keeps an unused upload for two days', async () => {
  const {url} = await createAgedUpload(47);

  await runUploadJobs();

  expect(await isServed(url)).toBe(true);
});

it.each(Object.entries(REFERENCE_CREATORS))(
  'keeps the upload of %s',
  async (_name, createReference) => {
    const {owner, url} = await createAgedUpload(49);
    await createReference(owner, url);

    await runUploadJobs();

    expect(await isServed(url)).toBe(true);
  },
);

it('keeps an upload that an open transaction refers to', async () => {
  const {owner, url} = await createAgedUpload(49);

  await runTransaction(server.database, async transaction => {
    await transaction.query('UPDATE users SET avatar_url = $1 WHERE id = $2', [
      url,
      owner.id,
    ]);
    await runUploadJobs();
  });

  expect(await isServed(url)).toBe(true);
});

it('deletes in a later run the files that storage failed to delete', async () => {
  const {url} = await createAgedUpload(49);
  const failingStorage = {
    ...server.context.imageStorage,
    deleteImage: () => Promise.reject(new Error('disk is read-only')),
  };
  await expect(
    deleteUnusedImages(server.database, failingStorage, [url]),
  ).rejects.toThrow('read-only');

  await runUploadJobs();

  expect(await isServed(url)).toBe(false);
});

it('deletes a replaced avatar at once', async () => {
  const user = await createUser(server);
  const avatarUrl = await createUpload(user);
  await user.api.patch('/me').send({avatarUrl});

  await user.api.patch('/me').send({avatarUrl: await createUpload(user)});

  expect(await isServed(avatarUrl)).toBe(false);
});

it('has a foreign key to uploads on every URL column, since the cleanup sees no other reference', async () => {
  const {rows} = await server.database.query(
    `SELECT table_name, column_name FROM information_schema.columns
     WHERE table_schema = 'public' AND table_name <> 'uploads' AND column_name ~ 'urls?$'
     EXCEPT
     SELECT conrelid::regclass::text, attname
     FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
     WHERE confrelid = 'uploads'::regclass`,
  );

  expect(rows).toEqual([]);
});
