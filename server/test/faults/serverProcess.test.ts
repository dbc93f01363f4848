import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {expect, it} from 'vitest';
import {createRace, PAST_RELEASE_AT} from '../factories/races.js';
import {createOrganizerUser, createUser} from '../factories/users.js';
import {
  spawnServerProcess,
  startServerProcess,
} from '../support/serverProcess.js';
import {lockTable} from '../support/tableLock.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

it('stops with the name of a missing variable', async () => {
  const child = spawnServerProcess({
    DATABASE_URL: server.databaseUrl,
    CODE_SECRET: undefined,
  });

  const [message, [exitCode]] = await Promise.all([
    text(child.stderr),
    once(child, 'exit'),
  ]);

  expect({exitCode, message}).toEqual({
    exitCode: 1,
    message: 'CODE_SECRET: is required\n',
  });
});

it('stores none of a file when it is killed after inserting the rows', async () => {
  const organizer = await createOrganizerUser(server);
  const race = await createRace(server, organizer, {
    releaseAt: PAST_RELEASE_AT,
  });
  const lines = Array.from(
    {length: 1000},
    (_, index) => `${index + 1},2024-10-${1_000_000 + index},Li Wei,14:20:01`,
  );
  const {child, api} = await startServerProcess(server.databaseUrl);
  // An import reads pigeon_matches after it has inserted its rows.
  const lock = await lockTable(server.database, 'pigeon_matches');
  const upload = api
    .post(`/races/${race.id}/results/import`)
    .auth(organizer.token, {type: 'bearer'})
    .attach(
      'file',
      Buffer.from(['rank,ring,owner,arrival', ...lines].join('\n')),
      'results.csv',
    )
    .catch(error => error);
  await lock.waitForBlockedStatement();

  child.kill('SIGKILL');
  await upload;
  await lock.releaseLock();

  const response = await server.api.get(`/races/${race.id}/results`);
  expect(response.body).toEqual({
    items: [],
    nextCursor: null,
    resultsVersion: 0,
  });
});

it('completes a running request before it exits on SIGTERM', async () => {
  const {child, api, logLines} = await startServerProcess(server.databaseUrl);
  const lock = await lockTable(server.database, 'news_translations');
  const request = api.get('/news').then(response => response.status);
  const exit = once(child, 'exit');
  await lock.waitForBlockedStatement();

  child.kill('SIGTERM');
  await expect.poll(() => logLines.join()).toContain('server shutting down');
  await lock.releaseLock();

  expect({status: await request, exitCode: (await exit)[0]}).toEqual({
    status: 200,
    exitCode: 0,
  });
});

it('logs no token, email or coordinate', async () => {
  const user = await createUser(server);
  const {api, logLines} = await startServerProcess(server.databaseUrl);

  await api
    .patch('/me?lat=39.681234')
    .auth(user.token, {type: 'bearer'})
    .send({loftLat: 39.681234, loftLng: 116.4});
  await expect.poll(() => logLines.join()).toContain('"route":"/me"');

  expect(
    [user.token, user.email, '39.68'].filter(secret =>
      logLines.join().includes(secret),
    ),
  ).toEqual([]);
});
