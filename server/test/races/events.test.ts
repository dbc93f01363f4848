import {expect, it} from 'vitest';
import {startDueRaces} from '../../src/modules/races/jobs.js';
import {
  createRace,
  createRaceInput,
  FUTURE_RELEASE_AT,
  PAST_RELEASE_AT,
} from '../factories/races.js';
import {createResult} from '../factories/results.js';
import {createOrganizerUser, createUser} from '../factories/users.js';
import {connectSocket, waitForEvent} from '../support/sockets.js';
import {startTestServer} from '../support/testServer.js';

// Every write goes to `server` and every socket connects to `secondServer`.
const server = await startTestServer();
const secondServer = await startTestServer({databaseUrl: server.databaseUrl});
const organizer = await createOrganizerUser(server);

async function joinRace(raceId: string) {
  const socket = await connectSocket(secondServer.url);
  await socket.emitWithAck('race:join', raceId);
  return socket;
}

it('emits race:status after a transition', async () => {
  const race = await createRace(server, organizer);
  const event = waitForEvent(await joinRace(race.id), 'race:status');

  await organizer.api
    .put(`/races/${race.id}/status`)
    .send({status: 'finished'});

  expect(await event).toEqual({id: race.id, status: 'finished'});
});

it('emits race:status when a race goes live', async () => {
  const race = await createRace(server, organizer, {
    status: 'upcoming',
    releaseAt: PAST_RELEASE_AT,
  });
  const event = waitForEvent(await joinRace(race.id), 'race:status');

  await startDueRaces(server.context);

  expect(await event).toEqual({id: race.id, status: 'live'});
});

it('emits race:status after a postponement', async () => {
  const race = await createRace(server, organizer);
  const event = waitForEvent(await joinRace(race.id), 'race:status');

  await organizer.api
    .post(`/races/${race.id}/postponement`)
    .send({releaseAt: FUTURE_RELEASE_AT});

  expect(await event).toEqual({id: race.id, status: 'upcoming'});
});

it('emits race:status after an edit that keeps the status', async () => {
  const race = await createRace(server, organizer, {status: 'finished'});
  const event = waitForEvent(await joinRace(race.id), 'race:status');

  await organizer.api
    .put(`/races/${race.id}`)
    .send(createRaceInput({name: 'Winter Open'}));

  expect(await event).toEqual({id: race.id, status: 'finished'});
});

it('emits results:changed after speeds are recomputed', async () => {
  const race = await createRace(server, organizer);
  await createResult(server, race);
  const event = waitForEvent(await joinRace(race.id), 'results:changed');

  await organizer.api
    .put(`/races/${race.id}`)
    .send(createRaceInput({officialDistanceM: 501_000}));

  expect(await event).toEqual({raceId: race.id, resultsVersion: 2});
});

it("emits notifications:changed to a follower's socket", async () => {
  const race = await createRace(server, organizer);
  const follower = await createUser(server);
  await follower.api.put(`/me/follows/race/${race.id}`);
  const event = waitForEvent(
    await connectSocket(secondServer.url, follower.token),
    'notifications:changed',
  );

  await organizer.api
    .put(`/races/${race.id}/status`)
    .send({status: 'cancelled'});

  await expect(event).resolves.toBeUndefined();
});

it("sends none of a race's events after race:leave", async () => {
  const leftRace = await createRace(server, organizer);
  const joinedRace = await createRace(server, organizer);
  const socket = await joinRace(joinedRace.id);
  await socket.emitWithAck('race:join', leftRace.id);
  await socket.emitWithAck('race:leave', leftRace.id);
  const firstEvent = waitForEvent(socket, 'race:status');

  for (const {id} of [leftRace, joinedRace]) {
    await organizer.api.put(`/races/${id}/status`).send({status: 'finished'});
  }

  expect(await firstEvent).toMatchObject({id: joinedRace.id});
});

it('refuses race:join for a value that is not a UUID', async () => {
  const socket = await connectSocket(secondServer.url);

  expect(await socket.emitWithAck('race:join', {id: 42})).toBe(false);
});
