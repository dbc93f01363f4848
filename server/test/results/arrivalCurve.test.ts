import {expect, it} from 'vitest';
import type {ArrivalCurve} from '../../src/modules/results/schemas.js';
import {createRace} from '../factories/races.js';
import {createResults} from '../factories/results.js';
import {createOrganizerUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();
const organizer = await createOrganizerUser(server);

async function createRaceWithArrivals(arrivalTimes: string[]) {
  const race = await createRace(server, organizer);
  const results = await createResults(
    server,
    race,
    arrivalTimes.map(arrivalAt => ({arrivalAt})),
  );
  return {race, firstResultId: results[0]?.id};
}

async function listPoints(race: {id: string}): Promise<ArrivalCurve['points']> {
  const response = await server.api
    .get(`/races/${race.id}/arrival-curve`)
    .expect(200);
  return response.body.points;
}

it('accumulates arrivals by minute, including a minute without any', async () => {
  const {race} = await createRaceWithArrivals([
    '2026-11-14T06:00:10Z',
    '2026-11-14T06:00:59Z',
    '2026-11-14T06:02:00Z',
  ]);

  expect(await listPoints(race)).toEqual([
    {time: '2026-11-14T06:00:00.000Z', arrivalCount: 0},
    {time: '2026-11-14T06:01:00.000Z', arrivalCount: 2},
    {time: '2026-11-14T06:02:00.000Z', arrivalCount: 2},
    {time: '2026-11-14T06:03:00.000Z', arrivalCount: 3},
  ]);
});

it('covers several days with 61 points', async () => {
  const {race} = await createRaceWithArrivals([
    '2026-11-14T06:00:00Z',
    '2026-11-19T09:17:00Z',
  ]);

  const points = await listPoints(race);

  expect(points).toHaveLength(61);
  expect(points.at(-1)?.arrivalCount).toBe(2);
});

it('has no points before the first arrival', async () => {
  expect(await listPoints(await createRace(server, organizer))).toEqual([]);
});

it('moves a corrected arrival', async () => {
  const {race, firstResultId} = await createRaceWithArrivals([
    '2026-11-14T06:00:00Z',
  ]);

  await server.database.query(
    `UPDATE result_entries SET arrival_at = '2026-11-14T07:30:00Z' WHERE id = $1`,
    [firstResultId],
  );

  expect(await listPoints(race)).toEqual([
    {time: '2026-11-14T07:30:00.000Z', arrivalCount: 0},
    {time: '2026-11-14T07:31:00.000Z', arrivalCount: 1},
  ]);
});

it('omits a deleted arrival', async () => {
  const {race, firstResultId} = await createRaceWithArrivals([
    '2026-11-14T06:00:00Z',
    '2026-11-14T06:05:00Z',
  ]);

  await organizer.api.delete(`/results/${firstResultId}`).expect(204);

  expect(await listPoints(race)).toEqual([
    {time: '2026-11-14T06:05:00.000Z', arrivalCount: 0},
    {time: '2026-11-14T06:06:00.000Z', arrivalCount: 1},
  ]);
});

it('returns 404 for a draft', async () => {
  const race = await createRace(server, organizer, {status: 'draft'});

  const response = await server.api.get(`/races/${race.id}/arrival-curve`);

  expect(response.status).toBe(404);
});
