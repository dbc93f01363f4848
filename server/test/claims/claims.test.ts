import {expect, it, vi} from 'vitest';
import {createPigeon} from '../factories/pigeons.js';
import {createRaceDay, createRingNumber} from '../factories/raceDay.js';
import {createUser} from '../factories/users.js';
import {lockTable} from '../support/tableLock.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

async function createUnclaimedResult() {
  const day = await createRaceDay(server);
  const result = await day.addResult(day.ringNumber, 4);
  return {...day, result, claimPath: `/results/${result.id}/claim`};
}

async function createClaimedResult() {
  const day = await createUnclaimedResult();
  await day.user.api.put(day.claimPath).expect(204);
  return day;
}

async function createUserWithRing(ringNumber: string) {
  const user = await createUser(server);
  await createPigeon(user, {ringNumber});
  return user;
}

async function getClaimantId(result: {id: string}) {
  const {rows} = await server.database.query(
    'SELECT claimed_by_user_id FROM result_entries WHERE id = $1',
    [result.id],
  );
  return rows[0].claimed_by_user_id;
}

it('follows the race of a claimed result', async () => {
  const day = await createClaimedResult();

  expect(await day.listMyRaces()).toMatchObject([{bestRank: 4}]);
});

it('accepts a repeated claim', async () => {
  const day = await createClaimedResult();

  const response = await day.user.api.put(day.claimPath);

  expect(response.status).toBe(204);
});

it("returns 403 when the ring is not one of the user's pigeons", async () => {
  const day = await createUnclaimedResult();
  const otherUser = await createUser(server);

  const response = await otherUser.api.put(day.claimPath);

  expect(response.body).toMatchObject({status: 403, code: 'ringNotOwned'});
});

it('grants one of two concurrent claims', async () => {
  const day = await createUnclaimedResult();
  const otherUser = await createUserWithRing(day.ringNumber);

  const responses = await Promise.all(
    [day.user, otherUser].map(({api}) => api.put(day.claimPath)),
  );

  expect(responses.map(({status}) => status).sort()).toEqual([204, 409]);
});

it("claims all of the user's results except another user's claim", async () => {
  const day = await createUnclaimedResult();
  const otherUser = await createUserWithRing(day.ringNumber);
  await otherUser.api.put(day.claimPath);
  const secondPigeon = await createPigeon(day.user, {
    ringNumber: createRingNumber(),
  });
  await day.addResult(secondPigeon.ringNumber, 6);

  await day.user.api.put(`/me/races/${day.race.id}/claims`);

  expect(await day.getMyRace()).toMatchObject({
    results: [{claimState: 'claimedByOther'}, {claimState: 'claimed'}],
  });
});

it.each(['user', 'organizer'] as const)(
  'lets the %s release a claim',
  async role => {
    const day = await createClaimedResult();

    await day[role].api.delete(day.claimPath);

    expect(await getClaimantId(day.result)).toBeNull();
  },
);

it('releases the claims of a deleted pigeon', async () => {
  const day = await createClaimedResult();

  await day.user.api.delete(`/me/pigeons/${day.pigeon.id}`);

  expect(await getClaimantId(day.result)).toBeNull();
});

it('releases the claims of a pigeon whose ring changes', async () => {
  const day = await createClaimedResult();

  await day.user.api
    .put(`/me/pigeons/${day.pigeon.id}`)
    .send({ringNumber: createRingNumber()});

  expect(await getClaimantId(day.result)).toBeNull();
});

it('keeps the claims of a renamed pigeon', async () => {
  const day = await createClaimedResult();

  await day.user.api
    .put(`/me/pigeons/${day.pigeon.id}`)
    .send({ringNumber: day.ringNumber, name: 'Comet'})
    .expect(200);

  expect(await getClaimantId(day.result)).toBe(day.user.id);
});

it('releases the claim of a result whose ring is corrected', async () => {
  const day = await createClaimedResult();

  await day.correctResult(day.result, {ringNumber: createRingNumber()});

  expect(await getClaimantId(day.result)).toBeNull();
});

it('serves other requests while more claims wait for an import than the pool has connections', async () => {
  const day = await createUnclaimedResult();
  const lock = await lockTable(server.database, 'pigeon_matches');
  const upload = day.importResults([createRingNumber()]);
  await lock.waitForBlockedStatement();
  const consumeRateLimit = vi.spyOn(server.context, 'consumeRateLimit');
  const claims = Promise.all(
    Array.from({length: 20}, () =>
      day.user.api.put(`/me/races/${day.race.id}/claims`).expect(204),
    ),
  );
  await expect.poll(() => consumeRateLimit).toHaveResolvedTimes(20);

  const response = await server.api.get('/races');

  await lock.releaseLock();
  await Promise.all([upload, claims]);
  expect(response.status).toBe(200);
});
