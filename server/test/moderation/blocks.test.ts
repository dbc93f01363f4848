import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {createComment, createPost, listTexts} from '../factories/posts.js';
import {createUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

async function createBlock() {
  const user = await createUser(server);
  const blockedUser = await createUser(server, {displayName: 'Ma Jun'});
  const blockedPost = await createPost(blockedUser, {text: randomUUID()});
  await user.api.put(`/me/blocks/${blockedUser.id}`).expect(204);
  return {user, blockedUser, blockedPost};
}

it('lists a user once after a repeated block', async () => {
  const {user, blockedUser} = await createBlock();
  await user.api.put(`/me/blocks/${blockedUser.id}`).expect(204);

  const response = await user.api.get('/me/blocks');

  expect(response.body.items).toEqual([
    {id: blockedUser.id, displayName: 'Ma Jun', avatarUrl: null},
  ]);
});

it.each(['feed=all', 'feed=following', 'authorUserId=:id'])(
  "omits a blocked user's post from the list %s",
  async filter => {
    const {user, blockedUser, blockedPost} = await createBlock();
    await user.api.put(`/me/follows/user/${blockedUser.id}`);

    const texts = await listTexts(
      user,
      `/posts?${filter.replace(':id', blockedUser.id)}`,
    );

    expect(texts).not.toContain(blockedPost.text);
  },
);

it("still shows a blocked user's post to others", async () => {
  const {blockedPost} = await createBlock();

  expect(await listTexts(await createUser(server), '/posts')).toContain(
    blockedPost.text,
  );
});

it("omits a blocked user's comments", async () => {
  const {user, blockedUser} = await createBlock();
  const post = await createPost(await createUser(server));
  await createComment(blockedUser, post);

  expect(await listTexts(user, `/posts/${post.id}/comments`)).toEqual([]);
});

it.each(['like', 'comments/:id'])(
  "refuses a blocked user's PUT of %s on the blocker's post",
  async pattern => {
    const {user, blockedUser} = await createBlock();
    const post = await createPost(user);

    const response = await blockedUser.api
      .put(`/posts/${post.id}/${pattern.replace(':id', randomUUID())}`)
      .send({text: 'Hello'});

    expect(response.body).toMatchObject({
      status: 403,
      code: 'interactionRefused',
    });
  },
);

it('ends the follows in both directions', async () => {
  const user = await createUser(server);
  const otherUser = await createUser(server);
  await user.api.put(`/me/follows/user/${otherUser.id}`).expect(200);
  await otherUser.api.put(`/me/follows/user/${user.id}`).expect(200);

  await user.api.put(`/me/blocks/${otherUser.id}`);

  const responses = await Promise.all([
    user.api.get('/me/follows'),
    otherUser.api.get('/me/follows'),
  ]);
  expect(responses.map(response => response.body.items)).toEqual([[], []]);
});

it("refuses a blocked user's follow of the blocker", async () => {
  const {user, blockedUser} = await createBlock();

  const response = await blockedUser.api.put(`/me/follows/user/${user.id}`);

  expect(response.body).toMatchObject({
    status: 403,
    code: 'interactionRefused',
  });
});

it('shows the posts again after an unblock', async () => {
  const {user, blockedUser, blockedPost} = await createBlock();

  await user.api.delete(`/me/blocks/${blockedUser.id}`);

  expect(await listTexts(user, '/posts')).toContain(blockedPost.text);
});

it('refuses to block the caller', async () => {
  const user = await createUser(server);

  const response = await user.api.put(`/me/blocks/${user.id}`);

  expect(response.status).toBe(422);
});

it('returns 404 for a block of an unknown user', async () => {
  const user = await createUser(server);

  const response = await user.api.put(`/me/blocks/${randomUUID()}`);

  expect(response.status).toBe(404);
});
