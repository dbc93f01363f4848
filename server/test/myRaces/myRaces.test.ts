import {expect, it} from 'vitest';
import type {MyRace} from '../../src/modules/myRaces/schemas.js';
import {createPigeon} from '../factories/pigeons.js';
import {createRaceDay, createRingNumber} from '../factories/raceDay.js';
import {createRace} from '../factories/races.js';
import {createOrganizerUser, createUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

it('pages through live races, then upcoming ones soonest first, then earlier ones latest first', async () => {
  const organizer = await createOrganizerUser(server);
  const user = await createUser(server);
  for (const [name, status, year] of [
    ['Oldest', 'finished', 2020],
    ['Later', 'upcoming', 2127],
    ['Live', 'live', 2019],
    ['Recent', 'cancelled', 2021],
    ['Next', 'upcoming', 2126],
  ] as const) {
    const race = await createRace(server, organizer, {
      name,
      status,
      releaseAt: `${year}-05-01T00:00:00Z`,
    });
    await user.api.put(`/me/follows/race/${race.id}`);
  }

  const firstPage = await user.api.get('/me/races?limit=2');
  const secondPage = await user.api.get(
    `/me/races?cursor=${firstPage.body.nextCursor}`,
  );

  const myRaces: MyRace[] = [...firstPage.body.items, ...secondPage.body.items];
  expect(myRaces.map(({race}) => race.name)).toEqual([
    'Live',
    'Next',
    'Later',
    'Recent',
    'Oldest',
  ]);
});

it("counts the user's entries and arrivals without a claim", async () => {
  const day = await createRaceDay(server);
  const pendingPigeon = await createPigeon(day.user, {
    ringNumber: createRingNumber(),
    name: 'Comet',
  });
  await day.importEntries([
    day.ringNumber,
    pendingPigeon.ringNumber,
    createRingNumber(),
  ]);

  await day.addResult(day.ringNumber, 4);

  expect(await day.listMyRaces()).toMatchObject([
    {
      entryCount: 2,
      arrivalCount: 1,
      topRanks: [4],
      pendingPigeonLabels: ['Comet'],
    },
  ]);
});

it('counts a result as an entry when the race has no basketing list', async () => {
  const day = await createRaceDay(server);
  await day.followRace();

  await day.addResult(day.ringNumber);

  expect(await day.listMyRaces()).toMatchObject([
    {entryCount: 1, arrivalCount: 1},
  ]);
});

it('takes the best rank from claimed results only', async () => {
  const day = await createRaceDay(server);
  const fasterPigeon = await createPigeon(day.user, {
    ringNumber: createRingNumber(),
  });
  await day.addResult(fasterPigeon.ringNumber, 2);
  const result = await day.addResult(day.ringNumber, 9);

  await day.user.api.put(`/results/${result.id}/claim`);

  expect(await day.listMyRaces()).toMatchObject([
    {bestRank: 9, claimableCount: 1, bestClaimableRank: 2},
  ]);
});

it('limits the arrays of a summary for 300 pigeons', async () => {
  const day = await createRaceDay(server);
  const ringNumbers = Array.from({length: 300}, createRingNumber);
  await day.importEntries(ringNumbers);
  await day.user.api
    .put(`/me/races/${day.race.id}/pigeons`)
    .send({ownerName: 'Li Wei'});

  await day.importResults(ringNumbers.slice(0, 120));

  expect(await day.listMyRaces()).toMatchObject([
    {
      entryCount: 300,
      arrivalCount: 120,
      topRanks: [1, 2, 3, 4, 5, 6, 7, 8],
      pendingPigeonLabels: ringNumbers.slice(120, 128),
    },
  ]);
});

it('counts a pigeon as pending again after its result is deleted', async () => {
  const day = await createRaceDay(server);
  await day.importEntries([day.ringNumber]);
  const result = await day.addResult(day.ringNumber);

  await day.organizer.api.delete(`/results/${result.id}`);

  expect(await day.listMyRaces()).toMatchObject([
    {entryCount: 1, arrivalCount: 0, pendingPigeonLabels: ['Silver Arrow']},
  ]);
});

it("counts a pigeon as pending again after its result's ring is corrected", async () => {
  const day = await createRaceDay(server);
  await day.importEntries([day.ringNumber]);
  const result = await day.addResult(day.ringNumber);

  await day.correctResult(result, {ringNumber: createRingNumber()});

  expect(await day.listMyRaces()).toMatchObject([
    {entryCount: 1, arrivalCount: 0},
  ]);
});

it('shows a corrected rank as the best rank', async () => {
  const day = await createRaceDay(server);
  const result = await day.addResult(day.ringNumber, 4);
  await day.user.api.put(`/results/${result.id}/claim`);

  await day.correctResult(result, {rank: 7});

  expect(await day.listMyRaces()).toMatchObject([{bestRank: 7}]);
});

it('names the latest live race to a user who follows none', async () => {
  await createRace(server, await createOrganizerUser(server), {
    name: 'Latest',
    releaseAt: '2100-01-01T00:00:00Z',
  });
  const user = await createUser(server);

  const response = await user.api.get('/me/races');

  expect(response.body).toMatchObject({
    items: [],
    latestLiveRace: {name: 'Latest'},
  });
});

it("lists the user's results and pending entries in one race", async () => {
  const day = await createRaceDay(server);
  const pendingPigeon = await createPigeon(day.user, {
    ringNumber: createRingNumber(),
    name: 'Comet',
  });
  await day.importEntries([day.ringNumber, pendingPigeon.ringNumber]);

  await day.importResults([createRingNumber(), day.ringNumber]);

  expect(await day.getMyRace()).toMatchObject({
    results: [{rank: 2, pigeonName: 'Silver Arrow', claimState: 'claimable'}],
    pendingEntries: [{pigeonName: 'Comet'}],
  });
});
