import {expect, it} from 'vitest';
import {createUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

async function countDeviceTokens(token: string) {
  const {rowCount} = await server.database.query(
    'SELECT 1 FROM device_tokens WHERE token = $1',
    [token],
  );
  return rowCount;
}

it('stores a repeated device token once', async () => {
  const user = await createUser(server);
  await user.api.put('/me/device-token').send({token: 'first-phone'});

  await user.api
    .put('/me/device-token')
    .send({token: 'first-phone'})
    .expect(204);

  expect(await countDeviceTokens('first-phone')).toBe(1);
});

it('deletes the device token at sign-out', async () => {
  const user = await createUser(server);
  await user.api
    .put('/me/device-token')
    .send({token: 'second-phone'})
    .expect(204);

  await user.api.delete('/auth/session');

  expect(await countDeviceTokens('second-phone')).toBe(0);
});
