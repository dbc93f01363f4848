import {expect, it} from 'vitest';
import {
  createRaceConsole,
  createRaceWithResults,
  createRow,
} from '../support/raceConsole.js';
import {waitForEvent} from '../support/sockets.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

it('returns the stored row with its speed and provisional rank', async () => {
  const {addResults} = await createRaceConsole(server);

  const {body} = await addResults(
    createRow(1, '14:20:00', {ringNumber: '24.10.0123456'}),
  );

  expect(body.items).toMatchObject([
    {
      ringNumber: '2024-10-0123456',
      speedMpm: 1000,
      rank: 1,
      isProvisional: true,
    },
  ]);
});

it('ranks by speed rather than by arrival', async () => {
  const {addResults} = await createRaceWithResults(server);

  const {body} = await addResults(
    createRow(3, '14:40:00', {distanceM: 560_000}),
  );

  expect(body.items[0].rank).toBe(1);
});

it('gives equal speeds the same rank and skips the next', async () => {
  const {addResults, listResults} = await createRaceWithResults(server);

  await addResults(createRow(3, '14:20:00'));

  expect(await listResults()).toMatchObject([{rank: 1}, {rank: 1}, {rank: 3}]);
});

it.each([
  ['rows.1.arrivalAt', 'arrivalBeforeRelease', createRow(2, '06:00:00')],
  [
    'rows.1.arrivalAt',
    'arrivalOutOfRange',
    createRow(2, '', {arrivalAt: '2026-12-14T14:20:00+08:00'}),
  ],
  [
    'rows.1.distanceM',
    'implausibleDistance',
    createRow(2, '14:20:00', {distanceM: 512}),
  ],
  ['rows.1.ringNumber', 'ringHasResult', createRow(1, '14:21:00')],
])('refuses %s with %s', async (field, code, row) => {
  const {addResults} = await createRaceConsole(server);

  const {body} = await addResults(createRow(1, '14:20:00'), row);

  expect(body.fieldErrors).toMatchObject([{field, code}]);
});

it('refuses an arrival before the race is live', async () => {
  const {addResults} = await createRaceConsole(server, {status: 'upcoming'});

  expect((await addResults(createRow(1, '14:20:00'))).status).toBe(409);
});

it('updates the row of a ring that is sent again', async () => {
  const {addResults, listRanks} = await createRaceWithResults(server);

  await addResults(createRow(1, '14:40:00'));

  expect(await listRanks()).toEqual([
    [1, '2024-10-0000002'],
    [2, '2024-10-0000001'],
  ]);
});

it.each([
  ['another arrival', '14:40:00', 409],
  ['a repeated request', '14:20:00', 200],
])(
  'answers %s with onConflict=refuse',
  async (_description, time, expectedStatus) => {
    const {api, path} = await createRaceWithResults(server);

    const response = await api
      .post(`${path}/results`)
      .send({rows: [createRow(1, time)], onConflict: 'refuse'});

    expect(response.status).toBe(expectedStatus);
  },
);

it('sends result:added for an arrival that moves no other row', async () => {
  const {addResults, joinRoom} = await createRaceWithResults(server);
  const event = waitForEvent(await joinRoom(), 'result:added');

  await addResults(createRow(3, '14:40:00'));

  expect(await event).toMatchObject({resultsVersion: 2, entry: {rank: 3}});
});

it('sends results:changed for an arrival that moves another row', async () => {
  const {addResults, joinRoom, raceId} = await createRaceConsole(server);
  const event = waitForEvent(await joinRoom(), 'results:changed');
  await addResults(createRow(1, '14:30:00'));

  await addResults(createRow(2, '14:25:00'));

  expect(await event).toEqual({raceId, resultsVersion: 2});
});
