import {expect, it} from 'vitest';
import {authJobs} from '../../src/modules/auth/jobs.js';
import {createUser} from '../factories/users.js';
import {connectSocket, waitForEvent} from '../support/sockets.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

function backdateSession(userId: string, dayCount: number) {
  return server.database.query(
    'UPDATE sessions SET last_used_at = last_used_at - make_interval(days => $2) WHERE user_id = $1',
    [userId, dayCount],
  );
}

it('returns 401 without a token', async () => {
  const response = await server.api.get('/me');

  expect(response.body).toMatchObject({status: 401, code: 'unauthorized'});
});

it('revokes the token at sign-out', async () => {
  const user = await createUser(server);
  await user.api.delete('/auth/session');

  const response = await user.api.get('/me');

  expect(response.status).toBe(401);
});

it("disconnects the session's socket at sign-out", async () => {
  const user = await createUser(server);
  const disconnection = waitForEvent(
    await connectSocket(server.url, user.token),
    'disconnect',
  );

  await user.api.delete('/auth/session');

  expect(await disconnection).toBe('io server disconnect');
});

it('expires a token 180 days after its last use', async () => {
  const user = await createUser(server);
  await backdateSession(user.id, 180);

  const response = await user.api.get('/me');

  expect(response.status).toBe(401);
});

it('extends the lifetime of a token at each use', async () => {
  const user = await createUser(server);
  await backdateSession(user.id, 179);
  await user.api.get('/me');
  await backdateSession(user.id, 179);

  const response = await user.api.get('/me');

  expect(response.status).toBe(200);
});

it('stores a token as its hash', async () => {
  const user = await createUser(server);

  const {rows} = await server.database.query(
    'SELECT user_id FROM sessions WHERE token_hash = sha256($1)',
    [user.token],
  );

  expect(rows).toEqual([{user_id: user.id}]);
});

it.each([
  {dayCount: 179, expectedCount: 1},
  {dayCount: 180, expectedCount: 0},
])(
  'keeps $expectedCount sessions in the cleanup after $dayCount idle days',
  async ({dayCount, expectedCount}) => {
    const user = await createUser(server);
    await backdateSession(user.id, dayCount);

    await Promise.all(authJobs.map(job => job.execute(server.context)));

    const {rows} = await server.database.query(
      'SELECT id FROM sessions WHERE user_id = $1',
      [user.id],
    );
    expect(rows).toHaveLength(expectedCount);
  },
);
