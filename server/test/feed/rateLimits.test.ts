import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {createPost} from '../factories/posts.js';
import {createUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer({rateLimitMultiplier: 1});

it.each([
  {name: 'post', limit: 30, pattern: '/posts/:newId'},
  {name: 'comment', limit: 120, pattern: '/posts/:postId/comments/:newId'},
  {name: 'report', limit: 30, pattern: '/me/reports/post/:postId'},
] as const)(
  'allows $limit $name requests an hour',
  async ({name, limit, pattern}) => {
    const post = await createPost(await createUser(server));
    const user = await createUser(server);
    const sendRequest = () =>
      user.api
        .put(
          pattern.replace(':postId', post.id).replace(':newId', randomUUID()),
        )
        .send({text: 'Again', reason: 'spam'});
    await Promise.all(
      Array.from({length: limit - 1}, () =>
        server.context.consumeRateLimit(name, user.id),
      ),
    );

    const responses = [await sendRequest(), await sendRequest()];

    expect(responses).toMatchObject([{ok: true}, {status: 429}]);
  },
);
