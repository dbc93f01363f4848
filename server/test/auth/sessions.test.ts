import {expect, it} from 'vitest';
import {createUser} from '../factories/users.js';
import {connectSocket, waitForEvent} from '../support/sockets.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

function ageSession(userId: string, dayCount: number) {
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
  await ageSession(user.id, 180);

  const response = await user.api.get('/me');

  expect(response.status).toBe(401);
});

it('extends the lifetime of a token at each use', async () => {
  const user = await createUser(server);
  await ageSession(user.id, 179);
  await user.api.get('/me');
  await ageSession(user.id, 179);

  const response = await user.api.get('/me');

  expect(response.status).toBe(200);
});

it('refuses a write by a suspended user', async () => {
  const user = await createUser(server);
  await server.database.query(
    'UPDATE users SET suspended_at = now() WHERE id = $1',
    [user.id],
  );

  const response = await user.api.patch('/me').send({displayName: 'New name'});

  expect(response.body).toMatchObject({status: 403, code: 'accountSuspended'});
});
