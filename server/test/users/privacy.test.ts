import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {routes} from '../../src/routes.js';
import {createPigeon} from '../factories/pigeons.js';
import {createComment, createPost} from '../factories/posts.js';
import {createRace} from '../factories/races.js';
import {createResult} from '../factories/results.js';
import {
  createOrganizerUser,
  createUser,
  type TestUser,
} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

const LOFT = {loftLat: 12.345678, loftLng: 98.765432};
const RING_NUMBER = '2024-10-0123456';

/** Creates a user with a loft who appears wherever another user can look. Returns the ids of their records. */
async function createVisibleUser() {
  const user = await createOrganizerUser(server);
  await user.api.patch('/me').send(LOFT).expect(200);
  const pigeon = await createPigeon(user, {ringNumber: RING_NUMBER});
  const race = await createRace(server, user);
  const result = await createResult(server, race, {
    ringNumber: RING_NUMBER,
    claimedByUserId: user.id,
  });
  const post = await createPost(user, {pigeonId: pigeon.id});
  await createPost(user, {organizerId: user.organizerId});
  await createComment(user, post);
  const recordId = randomUUID();
  await user.api
    .put(`/news/${recordId}`)
    .send({title: 'Title', body: 'Body'})
    .expect(200);
  await user.api
    .put(`/me/lines/${recordId}`)
    .send({
      name: 'Home',
      startLat: 13,
      startLng: 99,
      endLat: LOFT.loftLat,
      endLng: LOFT.loftLng,
    })
    .expect(200);
  await user.api
    .put(`/me/training-releases/${recordId}`)
    .send({
      releaseLat: 13,
      releaseLng: 99,
      releasedAt: '2025-11-14T06:00:00Z',
      birdCount: 12,
    })
    .expect(200);
  return {
    user,
    post,
    race,
    recordIds: [
      user.id,
      user.organizerId,
      pigeon.id,
      race.id,
      result.id,
      post.id,
      recordId,
    ],
  };
}

function containsPrivateData(text: string, user: TestUser) {
  return [user.email, LOFT.loftLat, LOFT.loftLng].some(value =>
    text.includes(String(value)),
  );
}

/** Requests every GET route with each of `recordIds`, and returns the paths that reveal private data of `user`. */
async function listRevealingPaths(
  reader: Pick<TestUser, 'api'>,
  {user, recordIds}: {user: TestUser; recordIds: string[]},
) {
  const paths = routes
    .filter(route => route.method === 'get')
    .flatMap(route =>
      recordIds.map(id =>
        route.path.replace(':ringNumber', RING_NUMBER).replace(/:\w+/g, id),
      ),
    );
  const revealingPaths: string[] = [];
  for (const path of new Set(paths)) {
    if (containsPrivateData((await reader.api.get(path)).text, user)) {
      revealingPaths.push(path);
    }
  }
  return revealingPaths.sort();
}

it('shows a user their own loft position and email', async () => {
  const subject = await createVisibleUser();

  expect(await listRevealingPaths(subject.user, subject)).toEqual([
    '/me',
    '/me/lines',
    '/me/training-releases',
  ]);
});

it("shows a visitor no user's loft position or email on any route", async () => {
  const subject = await createVisibleUser();

  expect(await listRevealingPaths(server, subject)).toEqual([]);
});

it.each(['fancier', 'admin'])(
  "shows a following %s no other user's loft position or email on any route",
  async role => {
    const subject = await createVisibleUser();
    const reader = await createUser(server, {role});
    await createPigeon(reader, {ringNumber: RING_NUMBER});
    await reader.api.put(`/me/follows/user/${subject.user.id}`).expect(200);
    await reader.api.put(`/me/follows/race/${subject.race.id}`).expect(200);

    expect(await listRevealingPaths(reader, subject)).toEqual([]);
  },
);

it("shows an organizer no claimant's loft position or email on any route", async () => {
  const {user} = await createVisibleUser();
  const organizer = await createOrganizerUser(server);
  const race = await createRace(server, organizer);
  await createResult(server, race, {claimedByUserId: user.id});

  expect(
    await listRevealingPaths(organizer, {user, recordIds: [race.id]}),
  ).toEqual([]);
});

it("answers a like without the author's loft position or email", async () => {
  const {user, post} = await createVisibleUser();
  const reader = await createUser(server);

  const response = await reader.api.put(`/posts/${post.id}/like`).expect(200);

  expect(containsPrivateData(response.text, user)).toBe(false);
});

it('shows only the name, avatar, join date and counts in a public profile', async () => {
  const {user, post} = await createVisibleUser();
  const reader = await createUser(server);
  await reader.api.put(`/me/follows/user/${user.id}`);
  await reader.api.put(`/posts/${post.id}/like`);

  const response = await server.api.get(`/users/${user.id}`);

  expect(response.body).toEqual({
    id: user.id,
    displayName: 'Li Wei',
    avatarUrl: null,
    createdAt: expect.any(String),
    postCount: 1,
    likeCount: 1,
    followerCount: 1,
  });
});
