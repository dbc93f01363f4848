import fc from 'fast-check';
import {expect, it, onTestFinished, vi} from 'vitest';
import {createPost, insertTimedPosts, listTexts} from '../factories/posts.js';
import {
  createOrganizerUser,
  createUser,
  type TestUser,
} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

async function createFollowedAuthor(reader: TestUser, minutes: number[]) {
  const author = await createUser(server);
  await insertTimedPosts(server, author, minutes);
  await reader.api.put(`/me/follows/user/${author.id}`).expect(200);
}

it('shows a visitor the newest post first', async () => {
  const author = await createUser(server);
  await insertTimedPosts(server, author, [1]);
  await createPost(author, {text: 'Newest'});

  const response = await server.api.get('/posts?limit=1');

  expect(response.body.items).toMatchObject([{text: 'Newest', isLiked: false}]);
});

it('pages through posts of the same time without a gap or a repeat', async () => {
  const author = await createUser(server);
  await insertTimedPosts(server, author, [1, 2, 2, 2, 3]);

  const texts = await listTexts(
    server,
    `/posts?authorUserId=${author.id}&limit=2`,
  );

  expect(texts).toEqual(['3', '2', '2', '2', '1']);
});

it('omits from Following the authors that the user does not follow', async () => {
  const reader = await createUser(server);
  await createFollowedAuthor(reader, [1]);
  await insertTimedPosts(server, await createUser(server), [2]);

  expect(await listTexts(reader, '/posts?feed=following')).toEqual(['1']);
});

it("shows an organizer's followers its posts and not its owner's personal ones", async () => {
  const owner = await createOrganizerUser(server);
  await createPost(owner, {text: 'Official', organizerId: owner.organizerId});
  await createPost(owner, {text: 'Personal'});
  const reader = await createUser(server);
  await reader.api.put(`/me/follows/organizer/${owner.organizerId}`);

  expect(await listTexts(reader, '/posts?feed=following')).toEqual([
    'Official',
  ]);
});

it("lists an organizer's posts", async () => {
  const owner = await createOrganizerUser(server);
  await createPost(owner, {text: 'Official', organizerId: owner.organizerId});
  await createPost(owner, {text: 'Personal'});

  expect(
    await listTexts(server, `/posts?organizerId=${owner.organizerId}`),
  ).toEqual(['Official']);
});

it("merges followed authors' posts by time, before and after 1,000 posts by others", async () => {
  await insertTimedPosts(
    server,
    await createUser(server),
    Array(1000).fill(-4),
  );
  const minutesByAuthor = fc.array(
    fc.array(fc.integer({min: -12, max: 0}), {maxLength: 5}),
    {maxLength: 7},
  );

  await fc.assert(
    fc.asyncProperty(
      minutesByAuthor,
      fc.integer({min: 1, max: 4}),
      async (authors, limit) => {
        const reader = await createUser(server);
        await Promise.all(
          authors.map(minutes => createFollowedAuthor(reader, minutes)),
        );

        const texts = await listTexts(
          reader,
          `/posts?feed=following&limit=${limit}`,
        );

        expect(texts.map(Number)).toEqual(
          authors.flat().sort((first, second) => second - first),
        );
      },
    ),
    {seed: 20261114, numRuns: 15},
  );
});

it.each([
  {feed: 'all', limit: 1},
  {feed: 'all', limit: 30},
  {feed: 'following', limit: 1},
  {feed: 'following', limit: 30},
])(
  'reads the session and $limit posts of $feed in two statements',
  async query => {
    const reader = await createUser(server);
    await createFollowedAuthor(reader, [...Array(30).keys()]);
    const querySpy = vi.spyOn(server.database, 'query');
    onTestFinished(() => querySpy.mockRestore());

    await reader.api.get('/posts').query(query).expect(200);

    expect(querySpy).toHaveBeenCalledTimes(2);
  },
);

it("returns 401 for a visitor's Following", async () => {
  const response = await server.api.get('/posts?feed=following');

  expect(response.status).toBe(401);
});

it('refuses two filters at once', async () => {
  const user = await createUser(server);

  const response = await user.api.get(
    `/posts?feed=following&authorUserId=${user.id}`,
  );

  expect(response.status).toBe(422);
});
