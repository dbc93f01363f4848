import {expect, it} from 'vitest';
import {createRaceDay, createRingNumber} from '../factories/raceDay.js';
import {startDatabaseProxy} from '../support/databaseProxy.js';
import {startServerProcess} from '../support/serverProcess.js';
import {connectSocket, waitForEvent} from '../support/sockets.js';
import {lockTable} from '../support/tableLock.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

it('answers 503 while every connection is dropped, and 200 from the same process afterwards', async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const {api} = await startServerProcess(proxy.databaseUrl);
  const before = await api.get('/races');

  proxy.startOutage();
  const during = await api.get('/races');
  proxy.endOutage();
  const after = await api.get('/races');

  expect([before.status, during.status, after.status]).toEqual([200, 503, 200]);
});

it('answers 503 to a request whose connection drops inside its transaction', async () => {
  const {race, organizer, ringNumber} = await createRaceDay(server);
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const {api} = await startServerProcess(proxy.databaseUrl);
  const lock = await lockTable(server.database, 'pigeon_matches');
  const request = api
    .post(`/races/${race.id}/results`)
    .auth(organizer.token, {type: 'bearer'})
    .send({
      rows: [
        {
          ringNumber,
          ownerName: 'Li Wei',
          arrivalAt: '2025-11-15T14:20:00+08:00',
        },
      ],
    })
    .then(response => response.status);
  await lock.waitForBlockedStatement();

  proxy.startOutage();
  await lock.releaseLock();

  expect(await request).toBe(503);
});

it('reconnects an open app after an outage, so that it refetches and receives events again', async () => {
  const {race, addResult} = await createRaceDay(server);
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const {url} = await startServerProcess(proxy.databaseUrl);
  const socket = await connectSocket(url);
  await socket.emitWithAck('race:join', race.id);

  proxy.startOutage();
  await addResult(createRingNumber(), 1);
  proxy.endOutage();
  await waitForEvent(socket, 'connect');
  await socket.emitWithAck('race:join', race.id);
  const nextEvent = waitForEvent(socket, 'result:added');
  await addResult(createRingNumber(), 2);

  expect(await nextEvent).toMatchObject({resultsVersion: 2});
});
