import {randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';
import {createUser, type TestUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

/** The loft is one degree, 111,195 m, north of the default release point. */
async function createUserWithLoft() {
  const user = await createUser(server);
  await user.api.patch('/me').send({loftLat: 40, loftLng: 116});
  return user;
}

function saveRelease(user: TestUser, fields = {}, id: string = randomUUID()) {
  return user.api.put(`/me/training-releases/${id}`).send({
    releaseLat: 39,
    releaseLng: 116,
    releasedAt: '2026-10-03T08:00:00+08:00',
    birdCount: 40,
    ...fields,
  });
}

it('computes the distance to the loft and the speed over 100 minutes', async () => {
  const response = await saveRelease(await createUserWithLoft(), {
    firstArrivalAt: '2026-10-03T09:40:00+08:00',
  });

  expect(response.body).toMatchObject({distanceM: 111_195, speedMpm: 1111.95});
});

it('has no speed before the first arrival', async () => {
  const response = await saveRelease(await createUserWithLoft());

  expect(response.body.speedMpm).toBeNull();
});

it('refuses an arrival at the release time', async () => {
  const response = await saveRelease(await createUserWithLoft(), {
    firstArrivalAt: '2026-10-03T00:00:00Z',
  });

  expect(response.body.fieldErrors).toMatchObject([
    {field: 'firstArrivalAt', code: 'firstArrivalBeforeRelease'},
  ]);
});

it.each([1, 500])('accepts a birdCount of %d', async birdCount => {
  const response = await saveRelease(await createUserWithLoft(), {birdCount});

  expect(response.body.birdCount).toBe(birdCount);
});

it.each([0, 501, 1.5])('refuses a birdCount of %d', async birdCount => {
  const response = await saveRelease(await createUserWithLoft(), {birdCount});

  expect(response.body.fieldErrors).toMatchObject([{field: 'birdCount'}]);
});

it('requires a loft', async () => {
  const response = await saveRelease(await createUser(server));

  expect(response.body).toMatchObject({status: 422, code: 'loftRequired'});
});

it("prefers the request's loft to the profile's", async () => {
  const response = await saveRelease(await createUserWithLoft(), {
    loftLat: 41,
    loftLng: 116,
  });

  expect(response.body.distanceM).toBe(222_390);
});

it('refuses loftLat without loftLng', async () => {
  const response = await saveRelease(await createUserWithLoft(), {loftLat: 41});

  expect(response.body.fieldErrors).toMatchObject([{field: 'loftLng'}]);
});

it('keeps its loft when it is edited after the loft has moved', async () => {
  const user = await createUserWithLoft();
  const {id} = (await saveRelease(user)).body;
  await user.api.patch('/me').send({loftLat: 45, loftLng: 116});

  const response = await saveRelease(user, {birdCount: 39}, id);

  expect(response.body).toMatchObject({
    birdCount: 39,
    loftLat: 40,
    distanceM: 111_195,
  });
});

it('deletes a release', async () => {
  const user = await createUserWithLoft();
  const {id} = (await saveRelease(user)).body;

  await user.api.delete(`/me/training-releases/${id}`);

  expect((await user.api.get('/me/training-releases')).body.items).toEqual([]);
});

it('continues the list with earlier releases', async () => {
  const user = await createUserWithLoft();
  await saveRelease(user, {releasedAt: '2026-10-10T00:00:00Z'});
  await saveRelease(user, {releasedAt: '2026-10-03T00:00:00Z'});
  const {nextCursor} = (await user.api.get('/me/training-releases?limit=1'))
    .body;

  const response = await user.api.get(
    `/me/training-releases?limit=1&cursor=${nextCursor}`,
  );

  expect(response.body).toMatchObject({
    items: [{releasedAt: '2026-10-03T00:00:00.000Z'}],
    nextCursor: null,
  });
});
