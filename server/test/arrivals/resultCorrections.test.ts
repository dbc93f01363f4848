import {expect, it} from 'vitest';
import {createPigeon} from '../factories/pigeons.js';
import {createUser} from '../factories/users.js';
import {
  createRaceConsole,
  createRaceWithResults,
  createRing,
  createRow,
} from '../support/raceConsole.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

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

it('tells the organizer that a row is claimed but not by whom', async () => {
  const {listResults, resultPath} = await createRaceWithResults(server);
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
    const {api, resultPath} = await createRaceWithResults(server);
    await claimResult(resultPath);

    const {body} = await api
      .put(resultPath)
      .send(createRow(ringIndex, '14:21:00'));

    expect(body).toMatchObject({ringNumber: createRing(ringIndex), isClaimed});
  },
);

it("refuses an edit to another row's ring", async () => {
  const {api, resultPath} = await createRaceWithResults(server);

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
  const {api, getRace, resultPath} = await createRaceWithResults(server);

  await api.delete(resultPath).expect(204);

  expect(await getRace()).toMatchObject({
    arrivalCount: 1,
    firstArrivalAt: '2026-11-14T06:30:00.000Z',
    resultsVersion: 2,
  });
});

it('ranks the other rows again when an edit makes a row slower', async () => {
  const {api, listRanks, resultPath} = await createRaceWithResults(server);

  await api.put(resultPath).send(createRow(1, '14:40:00')).expect(200);

  expect(await listRanks()).toEqual([
    [1, '2024-10-0000002'],
    [2, '2024-10-0000001'],
  ]);
});
