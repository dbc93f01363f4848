import {expect, it} from 'vitest';
import {createPigeon} from '../factories/pigeons.js';
import {createRaceDay, createRingNumber} from '../factories/raceDay.js';
import {createUser} from '../factories/users.js';
import {connectSocket, waitForEvent} from '../support/sockets.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

it('notifies the owner of a basketed pigeon once', async () => {
  const day = await createRaceDay(server, {status: 'upcoming'});
  await day.importEntries([day.ringNumber]);

  await day.importEntries([day.ringNumber, createRingNumber()]);

  expect(await day.listNotifications()).toMatchObject([
    {
      kind: 'basketed',
      raceName: 'Autumn Final',
      pigeonLabels: ['Silver Arrow'],
    },
  ]);
});

it("joins a user's arrivals of one import in one notification", async () => {
  const day = await createRaceDay(server);
  const secondPigeon = await createPigeon(day.user, {
    ringNumber: createRingNumber(),
    name: 'Comet',
  });

  await day.importResults([
    createRingNumber(),
    day.ringNumber,
    secondPigeon.ringNumber,
  ]);

  expect(await day.listNotifications()).toMatchObject([
    {
      kind: 'arrived',
      pigeonCount: 2,
      pigeonLabels: ['Silver Arrow', 'Comet'],
      bestRank: 2,
    },
  ]);
});

it('notifies only the new arrivals of a repeated import', async () => {
  const day = await createRaceDay(server);
  const secondPigeon = await createPigeon(day.user, {
    ringNumber: createRingNumber(),
    name: 'Comet',
  });
  await day.importResults([day.ringNumber]);

  await day.importResults([day.ringNumber, secondPigeon.ringNumber]);

  expect(await day.listNotifications()).toMatchObject([
    {pigeonLabels: ['Comet']},
    {pigeonLabels: ['Silver Arrow']},
  ]);
});

it('does not notify an arrival that predates the pigeon', async () => {
  const day = await createRaceDay(server);
  const ringNumber = createRingNumber();
  await day.importResults([ringNumber]);
  await createPigeon(day.user, {ringNumber});

  await day.importResults([createRingNumber(), ringNumber]);

  expect(await day.listNotifications()).toEqual([]);
});

it('withdraws the notification of a deleted result', async () => {
  const day = await createRaceDay(server);
  const result = await day.addResult(day.ringNumber);

  await day.organizer.api.delete(`/results/${result.id}`);

  expect(await day.listNotifications()).toEqual([]);
});

it('withdraws the notification of a ring that a corrected basketing list lacks', async () => {
  const day = await createRaceDay(server, {status: 'upcoming'});
  await day.importEntries([day.ringNumber]);

  await day.organizer.api
    .post(`/races/${day.race.id}/entries/import?mode=replace`)
    .attach(
      'file',
      Buffer.from(`ring,owner\n${createRingNumber()},Ma Jun`),
      'entries.csv',
    )
    .expect(200);

  expect(await day.listNotifications()).toEqual([]);
});

it("keeps a notification when another user edits a pigeon that has the result's id", async () => {
  const day = await createRaceDay(server);
  const result = await day.addResult(day.ringNumber);
  const {api} = await createUser(server);
  const path = `/me/pigeons/${result.id}`;
  await api.put(path).send({ringNumber: createRingNumber()}).expect(200);

  await api.put(path).send({ringNumber: createRingNumber()}).expect(200);

  expect(await day.listNotifications()).toMatchObject([{kind: 'arrived'}]);
});

it("replaces the notification of a mistyped ring with that of the pigeon's real arrival", async () => {
  const day = await createRaceDay(server);
  const mistypedResult = await day.addResult(day.ringNumber, 1);
  await day.correctResult(mistypedResult, {ringNumber: createRingNumber()});

  await day.addResult(day.ringNumber, 30);

  expect(await day.listNotifications()).toMatchObject([
    {kind: 'arrived', bestRank: 30},
  ]);
});

it('notifies the owner of the ring that a result is corrected to', async () => {
  const day = await createRaceDay(server);
  const result = await day.addResult(createRingNumber());

  await day.correctResult(result, {ringNumber: day.ringNumber});

  expect(await day.listNotifications()).toMatchObject([{kind: 'arrived'}]);
});

it('tells a follower the new time of a postponed release', async () => {
  const day = await createRaceDay(server);
  await day.followRace();

  await day.organizer.api
    .post(`/races/${day.race.id}/postponement`)
    .send({releaseAt: '2126-11-15T00:00:00Z'});

  expect(await day.listNotifications()).toMatchObject([
    {kind: 'postponed', releaseAt: '2126-11-15T00:00:00.000Z'},
  ]);
});

it("signals the owner's socket once the notification can be read", async () => {
  const day = await createRaceDay(server);
  const socket = await connectSocket(server.url, day.user.token);
  const notificationsAtEvent = waitForEvent(
    socket,
    'notifications:changed',
  ).then(day.listNotifications);

  await day.addResult(day.ringNumber);

  expect(await notificationsAtEvent).toHaveLength(1);
});

it('leaves a notification that is newer than the read marker unread', async () => {
  const day = await createRaceDay(server);
  await day.importEntries([day.ringNumber]);
  const [{createdAt}] = await day.listNotifications();
  await day.addResult(day.ringNumber);

  await day.user.api.put('/me/notifications/read-marker').send({createdAt});

  const response = await day.user.api.get('/me/races');
  expect(response.body.unreadNotificationCount).toBe(1);
});
