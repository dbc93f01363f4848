import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {createComment, createPost, listTexts} from '../factories/posts.js';
import {createUpload} from '../factories/uploads.js';
import {createUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

async function createDeletedPost() {
  const author = await createUser(server);
  const photoUrl = await createUpload(author);
  const post = await createPost(author, {
    text: 'Deleted text',
    photoUrls: [photoUrl],
  });
  await createComment(await createUser(server), post);
  await author.api.delete(`/posts/${post.id}`).expect(204);
  return {author, post, photoUrl};
}

it('keeps the row with deleted set, and none of its comments', async () => {
  const {post} = await createDeletedPost();

  const {rows} = await server.database.query(
    'SELECT deleted, (SELECT count(*) FROM comments WHERE post_id = $1) AS "commentCount" FROM posts WHERE id = $1',
    [post.id],
  );

  expect(rows).toEqual([{deleted: true, commentCount: 0}]);
});

it.each([
  ['get', '/posts/:id'],
  ['get', '/posts/:id/comments'],
  ['put', '/posts/:id/like'],
  ['delete', '/posts/:id/like'],
  ['put', '/posts/:id/comments/:commentId'],
  ['put', '/me/reports/post/:id'],
] as const)(
  'returns 404 for %s %s of a deleted post',
  async (method, pattern) => {
    const {author, post} = await createDeletedPost();
    const path = pattern
      .replace(':id', post.id)
      .replace(':commentId', randomUUID());

    const response = await author.api[method](path).send({
      text: 'Late',
      reason: 'spam',
    });

    expect(response.body.detail).toBe(`post ${post.id} does not exist`);
  },
);

it.each(['feed=all', 'feed=following', 'authorUserId=:id'])(
  'omits a deleted post from the list %s',
  async filter => {
    const {author} = await createDeletedPost();
    const reader = await createUser(server);
    await reader.api.put(`/me/follows/user/${author.id}`).expect(200);

    const texts = await listTexts(
      reader,
      `/posts?${filter.replace(':id', author.id)}`,
    );

    expect(texts).not.toContain('Deleted text');
  },
);

it.each(['full', 'thumbnail'])(
  "stops serving a deleted post's %s photo",
  async size => {
    const {photoUrl} = await createDeletedPost();

    const response = await server.api.get(photoUrl).query({size});

    expect(response.status).toBe(404);
  },
);

it('keeps a photo that another post uses', async () => {
  const author = await createUser(server);
  const photoUrl = await createUpload(author);
  await createPost(author, {photoUrls: [photoUrl]});
  const post = await createPost(author, {photoUrls: [photoUrl]});
  await author.api.delete(`/posts/${post.id}`).expect(204);

  const response = await server.api.get(photoUrl);

  expect(response.status).toBe(200);
});

it('returns 410 when a deleted post is sent again', async () => {
  const {author, post} = await createDeletedPost();

  const response = await author.api.put(`/posts/${post.id}`).send(post);

  expect(response.body).toMatchObject({status: 410, code: 'postDeleted'});
});

it('accepts a repeated deletion', async () => {
  const {author, post} = await createDeletedPost();

  const response = await author.api.delete(`/posts/${post.id}`);

  expect(response.status).toBe(204);
});

it('lets an administrator delete any post', async () => {
  const post = await createPost(await createUser(server));
  const admin = await createUser(server, {role: 'admin'});

  await admin.api.delete(`/posts/${post.id}`);

  expect((await server.api.get(`/posts/${post.id}`)).status).toBe(404);
});
