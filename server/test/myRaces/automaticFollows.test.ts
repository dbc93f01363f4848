import {expect, it} from 'vitest';
import {createPigeon} from '../factories/pigeons.js';
import {createRaceDay, createRingNumber} from '../factories/raceDay.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

it("follows a race when the user's ring appears in its basketing list", async () => {
  const day = await createRaceDay(server, {status: 'upcoming'});

  await day.importEntries([day.ringNumber]);

  expect(await day.listMyRaces()).toMatchObject([{race: {id: day.race.id}}]);
});

it('keeps an unfollow when the list is imported again', async () => {
  const day = await createRaceDay(server);
  await day.importEntries([day.ringNumber]);
  await day.unfollowRace();

  await day.importEntries([day.ringNumber, createRingNumber()]);

  expect(await day.listMyRaces()).toEqual([]);
});

it('does not follow a draft', async () => {
  const day = await createRaceDay(server, {status: 'draft'});

  await day.importEntries([day.ringNumber]);

  expect(await day.listMyRaces()).toEqual([]);
});

it('follows a basketed draft when it is published', async () => {
  const day = await createRaceDay(server, {status: 'draft'});
  await day.importEntries([day.ringNumber]);

  await day.organizer.api
    .put(`/races/${day.race.id}/status`)
    .send({status: 'upcoming'});

  expect(await day.listMyRaces()).toHaveLength(1);
});

it.each([
  {status: 'upcoming', followCount: 1},
  {status: 'live', followCount: 1},
  {status: 'finished', followCount: 0},
  {status: 'draft', followCount: 0},
])(
  'follows $followCount races for a new pigeon that is basketed in a $status race',
  async ({status, followCount}) => {
    const day = await createRaceDay(server, {status});
    const ringNumber = createRingNumber();
    await day.importEntries([ringNumber]);

    await createPigeon(day.user, {ringNumber});

    expect(await day.listMyRaces()).toHaveLength(followCount);
  },
);

it('keeps an unfollow when a basketed pigeon is renamed', async () => {
  const day = await createRaceDay(server);
  await day.importEntries([day.ringNumber]);
  await day.unfollowRace();

  await day.user.api
    .put(`/me/pigeons/${day.pigeon.id}`)
    .send({ringNumber: day.ringNumber, name: 'Comet'})
    .expect(200);

  expect(await day.listMyRaces()).toEqual([]);
});
