import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {createComment, createPost, listTexts} from '../factories/posts.js';
import {createUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

async function createThread() {
  const postAuthor = await createUser(server);
  const commentAuthor = await createUser(server, {displayName: 'Wang Xiulan'});
  const admin = await createUser(server, {role: 'admin'});
  const post = await createPost(postAuthor);
  const comment = await createComment(commentAuthor, post);
  const commentPath = `/posts/${post.id}/comments/${comment.id}`;
  return {postAuthor, commentAuthor, admin, post, comment, commentPath};
}

it('shows a visitor the comment with its author', async () => {
  const {post} = await createThread();

  const response = await server.api.get(`/posts/${post.id}/comments`);

  expect(response.body.items).toMatchObject([
    {text: 'Well flown!', author: {displayName: 'Wang Xiulan'}},
  ]);
});

it('pages from the newest comment to the oldest', async () => {
  const {post, postAuthor, comment} = await createThread();
  await server.database.query(
    `UPDATE comments SET created_at = created_at - interval '1 hour' WHERE id = $1`,
    [comment.id],
  );
  await createComment(postAuthor, post, 'Thank you');

  const texts = await listTexts(server, `/posts/${post.id}/comments?limit=1`);

  expect(texts).toEqual(['Thank you', 'Well flown!']);
});

it.each([
  {codePointCount: 0, expectedStatus: 422},
  {codePointCount: 500, expectedStatus: 200},
  {codePointCount: 501, expectedStatus: 422},
])(
  'returns $expectedStatus for $codePointCount code points',
  async ({codePointCount, expectedStatus}) => {
    const {post, postAuthor} = await createThread();

    const response = await postAuthor.api
      .put(`/posts/${post.id}/comments/${randomUUID()}`)
      .send({text: '🕊'.repeat(codePointCount)});

    expect(response.status).toBe(expectedStatus);
  },
);

it('counts a comment once when two devices send it', async () => {
  const user = await createUser(server);
  const post = await createPost(user);
  const path = `/posts/${post.id}/comments/${randomUUID()}`;

  const responses = await Promise.all([
    user.api.put(path).send({text: 'Once'}),
    user.api.put(path).send({text: 'Once'}),
  ]);

  expect(responses.map(response => response.body.commentCount)).toEqual([1, 1]);
});

it('subtracts a comment once when two users delete it', async () => {
  const {post, postAuthor, commentAuthor, commentPath} = await createThread();
  await createComment(postAuthor, post);

  const responses = await Promise.all([
    postAuthor.api.delete(commentPath),
    commentAuthor.api.delete(commentPath),
  ]);

  expect(responses.map(response => response.body.commentCount)).toEqual([1, 1]);
});

it.each(['commentAuthor', 'postAuthor', 'admin'] as const)(
  'lets the %s delete a comment',
  async role => {
    const thread = await createThread();

    await thread[role].api.delete(thread.commentPath);

    expect(
      await listTexts(server, `/posts/${thread.post.id}/comments`),
    ).toEqual([]);
  },
);

it("keeps a comment whose id is sent under the caller's own post", async () => {
  const {post, comment} = await createThread();
  const otherUser = await createUser(server);
  const otherPost = await createPost(otherUser);

  await otherUser.api.delete(`/posts/${otherPost.id}/comments/${comment.id}`);

  expect(await listTexts(server, `/posts/${post.id}/comments`)).toEqual([
    'Well flown!',
  ]);
});

it("returns 404 for a PUT on another user's comment", async () => {
  const {postAuthor, commentPath} = await createThread();

  const response = await postAuthor.api
    .put(commentPath)
    .send({text: 'Replaced'});

  expect(response.status).toBe(404);
});

it('returns 410 when a deleted comment is sent again', async () => {
  const {postAuthor, commentAuthor, commentPath} = await createThread();
  await postAuthor.api.delete(commentPath);

  const response = await commentAuthor.api
    .put(commentPath)
    .send({text: 'Well flown!'});

  expect(response.body).toMatchObject({status: 410, code: 'commentDeleted'});
});
