import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {createPigeon} from '../factories/pigeons.js';
import {createPost, listTexts} from '../factories/posts.js';
import {createUpload} from '../factories/uploads.js';
import {
  createOrganizerUser,
  createUser,
  type TestUser,
} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

function sendPost(user: TestUser, body: object) {
  return user.api.put(`/posts/${randomUUID()}`).send(body);
}

function createUploads(user: TestUser, count: number) {
  return Promise.all(Array.from({length: count}, () => createUpload(user)));
}

it('keeps the order of nine photos in a post without text', async () => {
  const user = await createUser(server);
  const photoUrls = await createUploads(user, 9);

  const response = await sendPost(user, {photoUrls});

  expect(response.body).toMatchObject({text: '', photoUrls});
});

it('refuses a tenth photo', async () => {
  const user = await createUser(server);

  const response = await sendPost(user, {
    photoUrls: await createUploads(user, 10),
  });

  expect(response.body.fieldErrors).toMatchObject([
    {field: 'photoUrls', limit: 9},
  ]);
});

it('refuses a post with neither text nor a photo', async () => {
  const response = await sendPost(await createUser(server), {text: ' \n'});

  expect(response.body.fieldErrors).toMatchObject([
    {field: 'text', code: 'emptyPost'},
  ]);
});

it.each([
  {codePointCount: 1000, expectedStatus: 200},
  {codePointCount: 1001, expectedStatus: 422},
])(
  'returns $expectedStatus for $codePointCount code points',
  async ({codePointCount, expectedStatus}) => {
    const response = await sendPost(await createUser(server), {
      text: '🕊'.repeat(codePointCount),
    });

    expect(response.status).toBe(expectedStatus);
  },
);

it("refuses another user's upload", async () => {
  const photoUrl = await createUpload(await createUser(server));

  const response = await sendPost(await createUser(server), {
    photoUrls: [photoUrl],
  });

  expect(response.body.code).toBe('invalidUpload');
});

it('stores nothing of a refused post', async () => {
  const user = await createUser(server);

  await sendPost(user, {text: 'Mine', pigeonId: randomUUID()}).expect(422);

  expect(await listTexts(server, `/posts?authorUserId=${user.id}`)).toEqual([]);
});

it('shows only the id, ring and name of the tagged pigeon', async () => {
  const user = await createUser(server);
  const {id} = await createPigeon(user, {name: 'Red Maple', color: 'Red'});

  const post = await createPost(user, {pigeonId: id});

  expect(post.pigeon).toEqual({
    id,
    ringNumber: '2024-10-0123456',
    name: 'Red Maple',
  });
});

it("refuses to tag another user's pigeon", async () => {
  const pigeon = await createPigeon(await createUser(server));

  const response = await sendPost(await createUser(server), {
    text: 'Mine',
    pigeonId: pigeon.id,
  });

  expect(response.body.code).toBe('invalidPigeonTag');
});

it('keeps the post when its pigeon is deleted', async () => {
  const user = await createUser(server);
  const pigeon = await createPigeon(user);
  const post = await createPost(user, {pigeonId: pigeon.id});
  await user.api.delete(`/me/pigeons/${pigeon.id}`);

  const response = await server.api.get(`/posts/${post.id}`);

  expect(response.body).toMatchObject({text: 'First bird home', pigeon: null});
});

it("publishes in the name of the caller's organizer", async () => {
  const owner = await createOrganizerUser(server);

  const post = await createPost(owner, {organizerId: owner.organizerId});

  expect(post.organizer).toMatchObject({name: 'Jingyun One-Loft'});
});

it('returns 403 for a post in the name of another organizer', async () => {
  const {organizerId} = await createOrganizerUser(server);

  const response = await sendPost(await createOrganizerUser(server), {
    text: 'Cancelled',
    organizerId,
  });

  expect(response.status).toBe(403);
});

it.each(['pending', 'suspended'])(
  'returns 403 for a post in the name of a %s organizer',
  async status => {
    const owner = await createOrganizerUser(server, {status});

    const response = await sendPost(owner, {
      text: 'News',
      organizerId: owner.organizerId,
    });

    expect(response.status).toBe(403);
  },
);

it('publishes once when two devices send the same post', async () => {
  const user = await createUser(server);
  const path = `/posts/${randomUUID()}`;
  const body = {text: 'Once', photoUrls: await createUploads(user, 2)};

  await Promise.all([
    user.api.put(path).send(body).expect(200),
    user.api.put(path).send(body).expect(200),
  ]);

  expect(await listTexts(server, `/posts?authorUserId=${user.id}`)).toEqual([
    'Once',
  ]);
});

it('keeps the time and likes of a post that is sent again', async () => {
  const user = await createUser(server);
  const {id, text, createdAt} = await createPost(user);
  await user.api.put(`/posts/${id}/like`);

  const response = await user.api.put(`/posts/${id}`).send({text});

  expect(response.body).toMatchObject({createdAt, likeCount: 1});
});
