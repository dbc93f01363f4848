import {expect, it} from 'vitest';
import {createPigeon} from '../factories/pigeons.js';
import {createOrganizerUser, createUser} from '../factories/users.js';
import {
  createRaceConsole,
  createRing,
  createRow,
} from '../support/raceConsole.js';
import {waitForEvent} from '../support/sockets.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

/** The race has provisional rows for ring 1 at 14:20 and ring 2 at 14:30; `resultPath` addresses the first. */
async function createRaceWithResults() {
  const raceConsole = await createRaceConsole(server);
  const {body} = await raceConsole
    .addResults(createRow(1, '14:20:00'), createRow(2, '14:30:00'))
    .expect(200);
  return {...raceConsole, resultPath: `/results/${body.items[0].id}`};
}

async function claimResult(resultPath: string) {
  const fancier = await createUser(server);
  await createPigeon(fancier, {ringNumber: createRing(1)});
  await fancier.api.put(`${resultPath}/claim`);
  return fancier;
}

async function createPublishedResult() {
  const {api, importResults, listResults} = await createRaceConsole(server);
  await importResults(
    'rank,ring,owner,arrival,speed\n1,2024-10-0000001,Li Wei,14:20:00,999.9876',
  );
  return {api, resultPath: `/results/${(await listResults())[0]?.id}`};
}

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
  const {addResults} = await createRaceWithResults();

  const {body} = await addResults(
    createRow(3, '14:40:00', {distanceM: 560_000}),
  );

  expect(body.items[0].rank).toBe(1);
});

it('gives equal speeds the same rank and skips the next', async () => {
  const {addResults, listResults} = await createRaceWithResults();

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
  const {addResults, listRanks} = await createRaceWithResults();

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
    const {api, path} = await createRaceWithResults();

    const response = await api
      .post(`${path}/results`)
      .send({rows: [createRow(1, time)], onConflict: 'refuse'});

    expect(response.status).toBe(expectedStatus);
  },
);

it('sends result:added for an arrival that moves no other row', async () => {
  const {addResults, joinRoom} = await createRaceWithResults();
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

it('previews the rank and speed of an arrival', async () => {
  const {api, path} = await createRaceWithResults();

  const {body} = await api
    .get(`${path}/results/preview`)
    .query({arrivalAt: '2026-11-14T14:20:00+08:00', distanceM: 495_000});

  expect(body).toEqual({rank: 2, speedMpm: 990, isSpeedTooHigh: false});
});

it.each([
  ['before every provisional row', '14:10:00', 2],
  ['together with two tied rows', '14:20:00', 2],
  ['after two tied rows', '14:25:00', 4],
])(
  'previews the rank of an arrival %s',
  async (_position, time, expectedRank) => {
    const {api, path, addResults} = await createRaceConsole(server);
    await addResults(
      createRow(1, '14:00:00', {rank: 1}),
      createRow(2, '14:20:00'),
      createRow(3, '14:20:00'),
    ).expect(200);

    const {body} = await api
      .get(`${path}/results/preview`)
      .query({arrivalAt: `2026-11-14T${time}+08:00`});

    expect(body.rank).toBe(expectedRank);
  },
);

it('tells the organizer that a row is claimed but not by whom', async () => {
  const {listResults, resultPath} = await createRaceWithResults();
  const fancier = await claimResult(resultPath);

  const results = await listResults();

  expect(results).toMatchObject([{isClaimed: true}, {isClaimed: false}]);
  expect(JSON.stringify(results)).not.toContain(fancier.id);
});

it.each([
  ['keeps', 1, true],
  ['changes', 3, false],
])(
  'sets the claim state when an edit %s the ring',
  async (_description, ringIndex, isClaimed) => {
    const {api, resultPath} = await createRaceWithResults();
    await claimResult(resultPath);

    const {body} = await api
      .put(resultPath)
      .send(createRow(ringIndex, '14:21:00'));

    expect(body).toMatchObject({ringNumber: createRing(ringIndex), isClaimed});
  },
);

it("refuses an edit to another row's ring", async () => {
  const {api, resultPath} = await createRaceWithResults();

  const {body} = await api.put(resultPath).send(createRow(2, '14:20:00'));

  expect(body.fieldErrors).toMatchObject([
    {field: 'ringNumber', code: 'ringHasResult'},
  ]);
});

it('keeps a published speed when only the owner is edited', async () => {
  const {api, resultPath} = await createPublishedResult();

  const {body} = await api
    .put(resultPath)
    .send(createRow(1, '14:20:00', {rank: 1, ownerName: 'Li Wen'}));

  expect(body).toMatchObject({speedMpm: 999.9876, isSpeedPublished: true});
});

it('recomputes a published speed when the arrival is edited', async () => {
  const {api, resultPath} = await createPublishedResult();

  const {body} = await api
    .put(resultPath)
    .send(createRow(1, '12:40:00', {rank: 1}));

  expect(body).toMatchObject({speedMpm: 1250, isSpeedPublished: false});
});

it("corrects the race's totals after a deletion", async () => {
  const {api, getRace, resultPath} = await createRaceWithResults();

  await api.delete(resultPath).expect(204);

  expect(await getRace()).toMatchObject({
    arrivalCount: 1,
    firstArrivalAt: '2026-11-14T06:30:00.000Z',
    resultsVersion: 2,
  });
});

it.each(['get', 'put', 'delete'] as const)(
  "refuses %s on another organizer's result",
  async method => {
    const {resultPath} = await createRaceWithResults();
    const {api} = await createOrganizerUser(server);

    expect(
      (await api[method](resultPath).send(createRow(1, '14:21:00'))).status,
    ).toBe(403);
  },
);
