import {expect, it} from 'vitest';
import {createPigeon} from '../factories/pigeons.js';
import {createUser} from '../factories/users.js';
import {createRaceConsole, createRow} from '../support/raceConsole.js';
import {waitForEvent} from '../support/sockets.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

const ENTRIES_CSV =
  '足环号,鸽主\n2024-10-0000001幼,李伟\n2024-10-0772415,Ma Jun\nNL14-1234567,100% Loft';

async function createRaceWithEntries(fields = {}) {
  const raceConsole = await createRaceConsole(server, fields);
  await raceConsole.importEntries(ENTRIES_CSV).expect(200);
  const listEntries = async (query = {}) =>
    (await server.api.get(`${raceConsole.path}/entries`).query(query)).body;
  return {...raceConsole, listEntries};
}

it('replaces a typed entry count with the size of the list', async () => {
  const {getRace} = await createRaceWithEntries({
    status: 'upcoming',
    entryCount: 900,
  });

  expect(await getRace()).toMatchObject({entryCount: 3, hasEntryList: true});
});

it("updates an owner's name by ring", async () => {
  const {importEntries, listEntries} = await createRaceWithEntries();

  await importEntries('ring,owner\nNL141234567,De Wit');

  expect((await listEntries({search: 'NL'})).items).toMatchObject([
    {ringNumber: 'NL-14-1234567', ownerName: 'De Wit'},
  ]);
});

it('removes absent entries in replace mode', async () => {
  const {importEntries, getRace} = await createRaceWithEntries();

  await importEntries('ring,owner\n2024-10-0772415,Ma Jun', {mode: 'replace'});

  expect((await getRace()).entryCount).toBe(1);
});

it('stores nothing in a dry run', async () => {
  const {importEntries, getRace} = await createRaceConsole(server);

  await importEntries(ENTRIES_CSV, {dryRun: true}).expect(200);

  expect((await getRace()).hasEntryList).toBe(false);
});

it('names a last line that lacks its ring', async () => {
  const {importEntries} = await createRaceConsole(server);

  const {body} = await importEntries(`${ENTRIES_CSV}\n,Zhao Guiying`);

  expect(body.errors).toMatchObject([
    {lineNumber: 5, column: 'ring', code: 'missingValue'},
  ]);
});

it.each([
  ['2415', '2024-10-0772415'],
  ['CHN 24-10-0772415', '2024-10-0772415'],
  ['10-077', '2024-10-0772415'],
  ['ma j', '2024-10-0772415'],
  ['李', '2024-10-0000001'],
  ['%', 'NL-14-1234567'],
])('finds one entry for the search %s', async (search, ringNumber) => {
  const {listEntries} = await createRaceWithEntries();

  expect((await listEntries({search})).items).toMatchObject([{ringNumber}]);
});

it('continues after the cursor', async () => {
  const {listEntries} = await createRaceWithEntries();
  const {nextCursor} = await listEntries({limit: 2});

  expect(await listEntries({cursor: nextCursor})).toMatchObject({
    items: [{ringNumber: 'NL-14-1234567'}],
    nextCursor: null,
  });
});

it('gives the rank of an entry that has a result', async () => {
  const {addResults, listEntries} = await createRaceWithEntries();

  await addResults(createRow(1, '14:20:00'));

  expect((await listEntries()).items).toMatchObject([
    {rank: 1},
    {rank: null},
    {rank: null},
  ]);
});

it('tells open apps that the list changed', async () => {
  const {importEntries, joinRoom, raceId} = await createRaceConsole(server, {
    status: 'upcoming',
  });
  const event = waitForEvent(await joinRoom(), 'results:changed');

  await importEntries(ENTRIES_CSV);

  expect(await event).toEqual({raceId, resultsVersion: 1});
});

it("notifies a basketed pigeon's owner", async () => {
  const fancier = await createUser(server);
  await createPigeon(fancier, {ringNumber: '2024-10-0772415'});

  await createRaceWithEntries({status: 'upcoming'});

  expect((await fancier.api.get('/me/notifications')).body.items).toMatchObject(
    [{kind: 'basketed'}],
  );
});
