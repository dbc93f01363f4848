import {expect, it} from 'vitest';
import {createPigeon} from '../factories/pigeons.js';
import {createUser} from '../factories/users.js';
import {
  createRaceConsole,
  createResultsCsv,
  createRing,
  createRow,
} from '../support/raceConsole.js';
import {waitForEvent} from '../support/sockets.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

const FIRST_LINE = '1,2024-10-0000001,Li Wei,14:20:00';
const SECOND_LINE = '2,2024-10-0000002,Ma Jun,14:21:00';

async function createRaceWithResults() {
  const raceConsole = await createRaceConsole(server);
  await raceConsole
    .importResults(createResultsCsv(FIRST_LINE, SECOND_LINE))
    .expect(200);
  return raceConsole;
}

it("updates the race's totals and version", async () => {
  const {getRace} = await createRaceWithResults();

  expect(await getRace()).toMatchObject({
    arrivalCount: 2,
    firstArrivalAt: '2026-11-14T06:20:00.000Z',
    resultsVersion: 1,
  });
});

it('stores nothing in a dry run', async () => {
  const {importResults, listResults} = await createRaceConsole(server);

  await importResults(createResultsCsv(FIRST_LINE), {dryRun: true}).expect(200);

  expect(await listResults()).toEqual([]);
});

it('reports added, changed and absent rows', async () => {
  const {importResults} = await createRaceWithResults();

  const {body} = await importResults(
    createResultsCsv(
      '1,2024-10-0000001,Li Wen,14:20:00',
      '3,2024-10-0000003,Ma Jun,14:22:00',
    ),
    {dryRun: true},
  );

  expect(body).toMatchObject({
    addedCount: 1,
    changedCount: 1,
    absentCount: 1,
    absentRows: [{ringNumber: '2024-10-0000002'}],
  });
});

it('counts arrivals after the release day', async () => {
  const {importResults} = await createRaceConsole(server);

  const {body} = await importResults(
    createResultsCsv(
      '1,2024-10-0000001,Li Wei,23:59:59',
      '2,2024-10-0000002,Ma Jun,2026-11-15 00:00:00',
    ),
  );

  expect(body.laterDayArrivalCount).toBe(1);
});

it('keeps absent rows by default', async () => {
  const {importResults, listResults} = await createRaceWithResults();

  await importResults(createResultsCsv(SECOND_LINE)).expect(200);

  expect(await listResults()).toHaveLength(2);
});

it('removes absent rows from the totals in replace mode', async () => {
  const {importResults, getRace} = await createRaceWithResults();

  await importResults(createResultsCsv(SECOND_LINE), {mode: 'replace'});

  expect(await getRace()).toMatchObject({
    arrivalCount: 1,
    firstArrivalAt: '2026-11-14T06:21:00.000Z',
  });
});

it('refuses an import whose preview is outdated', async () => {
  const {importResults} = await createRaceWithResults();

  const {body} = await importResults(createResultsCsv(SECOND_LINE), {
    mode: 'replace',
    expectedVersion: 0,
  });

  expect(body).toMatchObject({status: 409, code: 'previewOutdated'});
});

it('keeps the version when the same file is imported again', async () => {
  const {importResults} = await createRaceWithResults();

  const {body} = await importResults(createResultsCsv(FIRST_LINE, SECOND_LINE));

  expect(body).toMatchObject({
    addedCount: 0,
    changedCount: 0,
    resultsVersion: 1,
  });
});

it('keeps the claim of an updated row', async () => {
  const {importResults, listResults} = await createRaceWithResults();
  const fancier = await createUser(server);
  await createPigeon(fancier, {ringNumber: createRing(1)});
  const [result] = await listResults();
  await fancier.api.put(`/results/${result?.id}/claim`);

  await importResults(createResultsCsv('1,24-10-0000001,Li Wen,14:19:00'), {
    mode: 'replace',
  });

  expect(await listResults()).toMatchObject([
    {ownerName: 'Li Wen', isClaimed: true},
  ]);
});

it("asks for the date in a second day's file with bare times", async () => {
  const {importResults} = await createRaceWithResults();

  const {body} = await importResults(
    createResultsCsv('3,2024-10-0000003,Ma Jun,09:30:00'),
  );

  expect(body.errors).toMatchObject([{lineNumber: 2, code: 'dateRequired'}]);
});

it('moves provisional rows behind the imported ranks', async () => {
  const {addResults, importResults, listRanks} =
    await createRaceConsole(server);
  await addResults(createRow(9, '14:30:00'));

  await importResults(createResultsCsv(SECOND_LINE));

  expect(await listRanks()).toEqual([
    [2, '2024-10-0000002'],
    [3, '2024-10-0000009'],
  ]);
});

it('warns of a ring that was not basketed', async () => {
  const {importEntries, importResults} = await createRaceConsole(server);
  await importEntries('ring,owner\n2024-10-0000001,Li Wei');

  const {body} = await importResults(createResultsCsv(FIRST_LINE, SECOND_LINE));

  expect(body.warnings).toEqual([
    {
      lineNumber: 3,
      column: 'ring',
      code: 'notBasketed',
      value: '2024-10-0000002',
    },
  ]);
});

it('sends results:changed with the new version', async () => {
  const {importResults, joinRoom, raceId} = await createRaceConsole(server);
  const event = waitForEvent(await joinRoom(), 'results:changed');

  await importResults(createResultsCsv(FIRST_LINE));

  expect(await event).toEqual({raceId, resultsVersion: 1});
});

it("notifies a pigeon's owner of its arrival", async () => {
  const {importResults} = await createRaceConsole(server);
  const fancier = await createUser(server);
  await createPigeon(fancier, {ringNumber: createRing(1)});

  await importResults(createResultsCsv(FIRST_LINE));

  expect((await fancier.api.get('/me/notifications')).body.items).toMatchObject(
    [{kind: 'arrived'}],
  );
});

it.each(['draft', 'upcoming', 'cancelled'])(
  'refuses results while the race is %s',
  async status => {
    const {importResults} = await createRaceConsole(server, {status});

    const {body} = await importResults(createResultsCsv(FIRST_LINE));

    expect(body).toMatchObject({status: 409, code: 'raceStatusConflict'});
  },
);
