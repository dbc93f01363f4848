import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {createComment, createPost} from '../factories/posts.js';
import {createUpload} from '../factories/uploads.js';
import {createUser} from '../factories/users.js';
import {runAdmin} from '../support/admin.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

it("refuses a suspended user's post", async () => {
  const user = await createUser(server);
  await runAdmin(server, 'users', 'suspend', user.id);

  const response = await user.api
    .put(`/posts/${randomUUID()}`)
    .send({text: 'Hello'});

  expect(response.body.code).toBe('accountSuspended');
});

it('lets a suspended user delete their post', async () => {
  const user = await createUser(server);
  const post = await createPost(user);
  await runAdmin(server, 'users', 'suspend', user.id);

  const response = await user.api.delete(`/posts/${post.id}`);

  expect(response.status).toBe(204);
});

it('lets a user post again after reinstatement by email address', async () => {
  const user = await createUser(server);
  await runAdmin(server, 'users', 'suspend', user.id);
  await runAdmin(server, 'users', 'reinstate', user.email.toUpperCase());

  const response = await user.api
    .put(`/posts/${randomUUID()}`)
    .send({text: 'Hello'});

  expect(response.status).toBe(200);
});

it("removes a suspended user's posts with --remove-content", async () => {
  const user = await createUser(server);
  const post = await createPost(user);

  await runAdmin(server, 'users', 'suspend', user.id, '--remove-content');

  expect((await server.api.get(`/posts/${post.id}`)).status).toBe(404);
});

it("removes a suspended user's comments with --remove-content", async () => {
  const user = await createUser(server);
  const post = await createPost(await createUser(server));
  await createComment(user, post);

  await runAdmin(server, 'users', 'suspend', user.id, '--remove-content');

  expect((await server.api.get(`/posts/${post.id}`)).body.commentCount).toBe(0);
});

it('resets the name and avatar of a profile', async () => {
  const user = await createUser(server);
  await user.api
    .patch('/me')
    .send({avatarUrl: await createUpload(user)})
    .expect(200);

  await runAdmin(
    server,
    'users',
    'reset-profile',
    user.id,
    '--name',
    'Fancier',
  );

  expect((await server.api.get(`/users/${user.id}`)).body).toMatchObject({
    displayName: 'Fancier',
    avatarUrl: null,
  });
});

it.each([
  {method: 'put', pattern: '/posts/:newId', field: 'text'},
  {method: 'put', pattern: '/posts/:postId/comments/:newId', field: 'text'},
  {method: 'patch', pattern: '/me', field: 'displayName'},
] as const)(
  'refuses a prohibited term in full-width capitals at $pattern',
  async ({method, pattern, field}) => {
    await runAdmin(server, 'terms', 'add', 'Casino');
    const user = await createUser(server);
    const post = await createPost(user);
    const path = pattern
      .replace(':postId', post.id)
      .replace(':newId', randomUUID());

    const response = await user.api[method](path).send({
      [field]: '来ＣＡＳＩＮＯ玩',
    });

    expect(response.body.fieldErrors).toMatchObject([
      {field, code: 'prohibitedText'},
    ]);
  },
);

it('lists a prohibited term', async () => {
  await runAdmin(server, 'terms', 'add', '博彩');

  expect(await runAdmin(server, 'terms', 'list')).toContain('博彩');
});

it('permits a term again after its removal', async () => {
  await runAdmin(server, 'terms', 'add', 'auction');
  await runAdmin(server, 'terms', 'remove', 'auction');

  const post = await createPost(await createUser(server), {
    text: 'Club auction',
  });

  expect(post.text).toBe('Club auction');
});
