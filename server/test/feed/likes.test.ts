import {expect, it} from 'vitest';
import {createPost} from '../factories/posts.js';
import {createUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

async function createLikedPost(likeCount: number) {
  const post = await createPost(await createUser(server));
  const users = await Promise.all(
    Array.from({length: likeCount}, () => createUser(server)),
  );
  await Promise.all(
    users.map(user => user.api.put(`/posts/${post.id}/like`).expect(200)),
  );
  return {path: `/posts/${post.id}`, users};
}

it('returns the post with the new like', async () => {
  const {path} = await createLikedPost(1);
  const user = await createUser(server);

  const response = await user.api.put(`${path}/like`);

  expect(response.body).toMatchObject({likeCount: 2, isLiked: true});
});

it("does not show another user's like as the caller's", async () => {
  const {path} = await createLikedPost(1);
  const user = await createUser(server);

  const response = await user.api.get(path);

  expect(response.body).toMatchObject({likeCount: 1, isLiked: false});
});

it('counts each user once when all like from two devices at once', async () => {
  const {path} = await createLikedPost(0);
  const users = await Promise.all(
    Array.from({length: 8}, () => createUser(server)),
  );

  await Promise.all(
    [...users, ...users].map(user => user.api.put(`${path}/like`).expect(200)),
  );

  expect((await server.api.get(path)).body.likeCount).toBe(8);
});

it('subtracts each user once when some unlike from two devices at once', async () => {
  const {path, users} = await createLikedPost(8);
  const unlikingUsers = users.slice(0, 5);

  await Promise.all(
    [...unlikingUsers, ...unlikingUsers].map(user =>
      user.api.delete(`${path}/like`).expect(200),
    ),
  );

  expect((await server.api.get(path)).body.likeCount).toBe(3);
});
