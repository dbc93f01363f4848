import {expect, it} from 'vitest';
import {createRaceConsole, createRow} from '../support/raceConsole.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

it('writes UTF-8 with a byte order mark and Chinese headers', async () => {
  const {api, path, addResults} = await createRaceConsole(server);
  await addResults(createRow(1, '14:20:00', {ownerName: '东岭鸽舍'}));

  const {text} = await api.get(`${path}/results/export?language=zh-Hans`);

  expect(text).toBe(
    '\ufeff名次,足环号,鸽主,归巢时间,计算分速(米/分)\r\n1,2024-10-0000001,东岭鸽舍,2026-11-14 14:20:00+08:00,1000.000\r\n',
  );
});

it.each(['=1+1', '+86 Loft', '-Loft', '@Loft', '＝1+1'])(
  'keeps the owner %s from becoming a formula',
  async ownerName => {
    const {api, path, addResults} = await createRaceConsole(server);
    await addResults(createRow(1, '14:20:00', {ownerName}));

    const {text} = await api.get(`${path}/results/export`);

    expect(text).toContain(`,"'${ownerName}",`);
  },
);

it('names the attachment after the race', async () => {
  const {api, path} = await createRaceConsole(server, {name: 'Final "A"/2026'});

  const {headers} = await api.get(`${path}/results/export`);

  expect(headers['content-disposition']).toMatch(
    /^attachment; filename="?Final-A-2026\.csv"?$/,
  );
});

it.each(['en', 'zh-Hans'])(
  'imports its %s export to the same rows',
  async language => {
    const raceFields = {timeZone: 'America/St_Johns'};
    const source = await createRaceConsole(server, raceFields);
    const copy = await createRaceConsole(server, raceFields);
    await source.importResults(
      'rank,ring,owner,arrival,speed\n1,NL14-1234567,东岭鸽舍,2026-11-14T14:19:00+08:00,1002.00417',
    );
    await source.addResults(
      createRow(1, '14:20:00.312', {
        rank: 2,
        ownerName: '=1+1',
        distanceM: 498_765.4,
      }),
      createRow(2, '14:21:00', {rank: 2, ownerName: "'=guarded"}),
      createRow(3, '14:22:00', {rank: 5, ownerName: 'Hill, "Senior"; & Sons'}),
    );

    const {text} = await source.api
      .get(`${source.path}/results/export`)
      .query({language});
    await copy.importResults(text).expect(200);

    const expectedRows = (await source.listResults()).map(
      ({id, raceId, ...fields}) => fields,
    );
    expect(expectedRows).toHaveLength(4);
    expect(await copy.listResults()).toMatchObject(expectedRows);
  },
);
