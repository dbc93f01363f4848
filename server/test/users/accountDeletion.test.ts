import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {createPigeon} from '../factories/pigeons.js';
import {createComment, createPost} from '../factories/posts.js';
import {createRace} from '../factories/races.js';
import {createResult} from '../factories/results.js';
import {createUpload} from '../factories/uploads.js';
import {
  createOrganizerUser,
  createUser,
  type TestUser,
} from '../factories/users.js';
import {runAdmin} from '../support/admin.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

function deleteAccount(user: TestUser) {
  return user.api.delete('/me').expect(204);
}

/** Returns the names of the tables that hold the user's id or email in any column. */
async function listTablesWithUser({id, email}: TestUser) {
  const {rows: tables} = await server.database.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`,
  );
  const tableNames: string[] = [];
  for (const {tablename} of tables) {
    const {rowCount} = await server.database.query(
      `SELECT 1 FROM ${tablename} AS record WHERE record::text ~ $1`,
      [`${id}|${email}`],
    );
    if (rowCount !== 0) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}

async function createActiveUser() {
  const user = await createUser(server);
  const follower = await createUser(server);
  const blocker = await createUser(server);
  const followerPost = await createPost(follower);
  const pigeon = await createPigeon(user, {photoUrl: await createUpload(user)});
  await createComment(follower, await createPost(user, {pigeonId: pigeon.id}));
  await user.api.delete(`/posts/${(await createPost(user)).id}`).expect(204);
  await createComment(user, followerPost);
  await user.api.put(`/posts/${followerPost.id}/like`).expect(200);
  await follower.api.put(`/me/follows/user/${user.id}`).expect(200);
  await blocker.api.put(`/me/blocks/${user.id}`).expect(204);
  await blocker.api
    .put(`/me/reports/user/${user.id}`)
    .send({reason: 'spam'})
    .expect(204);
  await user.api
    .put(`/me/lines/${randomUUID()}`)
    .send({
      name: 'Hebi',
      startLat: 35.75,
      startLng: 114.3,
      endLat: 39.8,
      endLng: 116.8,
    })
    .expect(200);
  await server.api.post('/auth/request').send({email: user.email}).expect(204);
  return user;
}

it("leaves the user's id and email in no table", async () => {
  const user = await createActiveUser();
  expect(await listTablesWithUser(user)).toContain('follows');

  await deleteAccount(user);

  expect(await listTablesWithUser(user)).toEqual([]);
});

it('revokes the token', async () => {
  const user = await createUser(server);

  await deleteAccount(user);

  expect((await user.api.get('/me')).status).toBe(401);
});

it("deletes the user's photos at once", async () => {
  const user = await createUser(server);
  const url = await createUpload(user);
  await user.api.patch('/me').send({avatarUrl: url}).expect(200);
  await createPigeon(user, {photoUrl: url});
  await createPost(user, {photoUrls: [url]});

  await deleteAccount(user);

  expect((await server.api.get(url)).status).toBe(404);
});

it('leaves like and comment counts exact when several accounts are deleted at once', async () => {
  const author = await createUser(server);
  const post = await createPost(author);
  const users = await Promise.all([1, 2, 3].map(() => createUser(server)));
  const posts = [
    post,
    ...(await Promise.all(users.map(user => createPost(user)))),
  ];
  for (const user of [author, ...users]) {
    for (const {id} of posts) {
      await user.api.put(`/posts/${id}/like`).expect(200);
      await createComment(user, {id});
    }
  }

  await Promise.all(users.map(deleteAccount));

  expect((await server.api.get(`/posts/${post.id}`)).body).toMatchObject({
    likeCount: 1,
    commentCount: 1,
  });
});

it('does not subtract a comment that the user had deleted before', async () => {
  const author = await createUser(server);
  const post = await createPost(author);
  await createComment(author, post);
  const user = await createUser(server);
  const comment = await createComment(user, post);
  await user.api.delete(`/posts/${post.id}/comments/${comment.id}`).expect(200);

  await deleteAccount(user);

  expect((await server.api.get(`/posts/${post.id}`)).body.commentCount).toBe(1);
});

it("leaves an organizer's follower count exact", async () => {
  const {organizerId} = await createOrganizerUser(server);
  const user = await createUser(server);
  await user.api.put(`/me/follows/organizer/${organizerId}`).expect(200);

  await deleteAccount(user);

  expect(
    (await server.api.get(`/organizers/${organizerId}`)).body.followerCount,
  ).toBe(0);
});

it('keeps a claimed result without its claim', async () => {
  const user = await createUser(server);
  const race = await createRace(server, await createOrganizerUser(server));
  const result = await createResult(server, race, {claimedByUserId: user.id});

  await deleteAccount(user);

  const {rows} = await server.database.query(
    'SELECT claimed_by_user_id FROM result_entries WHERE id = $1',
    [result.id],
  );
  expect(rows).toEqual([{claimed_by_user_id: null}]);
});

it('lets a suspended user delete their account', async () => {
  const user = await createUser(server);
  await runAdmin(server, 'users', 'suspend', user.id);

  expect((await user.api.delete('/me')).status).toBe(204);
});

it('lets an administrator delete an account by its email address', async () => {
  const user = await createUser(server);

  await runAdmin(server, 'users', 'delete', user.email, '--permanently');

  expect((await server.api.get(`/users/${user.id}`)).status).toBe(404);
});

it("names the operator's contact on the deletion web page", async () => {
  const response = await server.api.get('/account-deletion');

  expect(response.text).toContain('<a href="mailto:operator@example.com">');
});

it("allows the deletion web page's own style", async () => {
  const {headers} = await server.api.get('/account-deletion');

  expect(headers['content-security-policy']).toContain(
    "style-src 'unsafe-inline'",
  );
});
