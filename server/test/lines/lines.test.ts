import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {createLineCoordinates} from '../factories/forecasts.js';
import {createUser, type TestUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

function saveLine(
  user: TestUser,
  {id = randomUUID() as string, name = 'North line', distanceM = 300_000} = {},
) {
  return user.api
    .put(`/me/lines/${id}`)
    .send({name, ...createLineCoordinates(distanceM)});
}

it('computes the distance and the bearing', async () => {
  const user = await createUser(server);

  const response = await user.api.put(`/me/lines/${randomUUID()}`).send({
    name: 'Date line',
    startLat: 0,
    startLng: 179.5,
    endLat: 0,
    endLng: -179.5,
  });

  expect(response.body).toMatchObject({distanceM: 111_195, bearingDeg: 90});
});

it('accepts a line that rounds to 1,000 m', async () => {
  const response = await saveLine(await createUser(server), {distanceM: 999.6});

  expect(response.body.distanceM).toBe(1000);
});

it('refuses a line that rounds to 999 m', async () => {
  const response = await saveLine(await createUser(server), {distanceM: 999.4});

  expect(response.body).toMatchObject({status: 422, code: 'lineTooShort'});
});

it('refuses a blank name', async () => {
  const response = await saveLine(await createUser(server), {name: '  '});

  expect(response.body.fieldErrors).toMatchObject([{field: 'name'}]);
});

it('renames a line that is saved again', async () => {
  const user = await createUser(server);
  const {id} = (await saveLine(user)).body;

  await saveLine(user, {id, name: 'Long toss'});

  expect((await user.api.get('/me/lines')).body.items).toMatchObject([
    {id, name: 'Long toss'},
  ]);
});

it('deletes a line', async () => {
  const user = await createUser(server);
  const {id} = (await saveLine(user)).body;

  await user.api.delete(`/me/lines/${id}`);

  expect((await user.api.get('/me/lines')).body.items).toEqual([]);
});

it("omits another user's lines", async () => {
  await saveLine(await createUser(server));
  const otherUser = await createUser(server);

  expect((await otherUser.api.get('/me/lines')).body.items).toEqual([]);
});

it('continues the list at the cursor', async () => {
  const user = await createUser(server);
  await saveLine(user, {
    id: '00000000-0000-4000-8000-000000000001',
    name: 'Older',
  });
  await saveLine(user, {
    id: '00000000-0000-4000-8000-000000000002',
    name: 'Newer',
  });
  const {nextCursor} = (await user.api.get('/me/lines?limit=1')).body;

  const response = await user.api.get(`/me/lines?limit=1&cursor=${nextCursor}`);

  expect(response.body).toMatchObject({
    items: [{name: 'Older'}],
    nextCursor: null,
  });
});
