import {expect, it} from 'vitest';
import {createRaceDay, createRingNumber} from '../factories/raceDay.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

async function listCareerRaces(ringNumber: string) {
  const response = await server.api
    .get(`/rings/${ringNumber}/career`)
    .expect(200);
  return response.body.races;
}

it('lists the results and entries of every organizer, latest first', async () => {
  const finishedDay = await createRaceDay(server, {status: 'finished'});
  const upcomingDay = await createRaceDay(server, {status: 'upcoming'});
  const ringNumber = createRingNumber();
  await finishedDay.addResult(ringNumber, 4);
  await upcomingDay.importEntries([ringNumber]);

  expect(await listCareerRaces(ringNumber)).toMatchObject([
    {status: 'upcoming', rank: null, speedMpm: null},
    {status: 'finished', rank: 4, speedMpm: 1000},
  ]);
});

it.each([
  {rank: 1, entryCount: 101, percentile: 100},
  {rank: 26, entryCount: 101, percentile: 75},
  {rank: 101, entryCount: 101, percentile: 0},
  {rank: 40, entryCount: 0, percentile: 0},
  {rank: 1, entryCount: 1, percentile: null},
])(
  'gives rank $rank of $entryCount entries the percentile $percentile',
  async ({rank, entryCount, percentile}) => {
    const day = await createRaceDay(server, {entryCount});

    await day.addResult(day.ringNumber, rank);

    expect(await listCareerRaces(day.ringNumber)).toMatchObject([{percentile}]);
  },
);

it('shows a corrected rank', async () => {
  const day = await createRaceDay(server);
  const result = await day.addResult(day.ringNumber, 4);

  await day.correctResult(result, {rank: 7});

  expect(await listCareerRaces(day.ringNumber)).toMatchObject([{rank: 7}]);
});

it('drops a result whose ring is corrected', async () => {
  const day = await createRaceDay(server);
  const result = await day.addResult(day.ringNumber);

  await day.correctResult(result, {ringNumber: createRingNumber()});

  expect(await listCareerRaces(day.ringNumber)).toEqual([]);
});

it('drops a deleted result', async () => {
  const day = await createRaceDay(server);
  const result = await day.addResult(day.ringNumber);

  await day.organizer.api.delete(`/results/${result.id}`);

  expect(await listCareerRaces(day.ringNumber)).toEqual([]);
});

it("omits a draft's basketing list", async () => {
  const day = await createRaceDay(server, {status: 'draft'});

  await day.importEntries([day.ringNumber]);

  expect(await listCareerRaces(day.ringNumber)).toEqual([]);
});

it('returns the stored form of a typed ring', async () => {
  const response = await server.api.get('/rings/chn%2024.10.0123456/career');

  expect(response.body.ringNumber).toBe('2024-10-0123456');
});

it('refuses part of a ring', async () => {
  const response = await server.api.get('/rings/0123456/career');

  expect(response.body.fieldErrors).toMatchObject([
    {field: 'ringNumber', code: 'invalidRingNumber'},
  ]);
});
