import {describe, expect, it} from 'vitest';
import {
  createRace,
  createRaceInput,
  FUTURE_RELEASE_AT,
  PAST_RELEASE_AT,
} from '../factories/races.js';
import {createResult} from '../factories/results.js';
import {createOrganizerUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();
const organizer = await createOrganizerUser(server);

function putStatus(raceId: string, status: string) {
  return organizer.api.put(`/races/${raceId}/status`).send({status});
}

function postponeRace(raceId: string, releaseAt: string) {
  return organizer.api.post(`/races/${raceId}/postponement`).send({releaseAt});
}

describe('status', () => {
  it.each([
    ['draft', 'upcoming'],
    ['upcoming', 'cancelled'],
    ['live', 'finished'],
    ['live', 'cancelled'],
  ])('changes from %s to %s', async (status, nextStatus) => {
    const race = await createRace(server, organizer, {
      status,
      releaseAt: FUTURE_RELEASE_AT,
    });

    await putStatus(race.id, nextStatus).expect(200);

    const response = await server.api.get(`/races/${race.id}`);
    expect(response.body.status).toBe(nextStatus);
  });

  it.each([
    ['draft', 'live'],
    ['draft', 'cancelled'],
    ['upcoming', 'draft'],
    ['upcoming', 'live'],
    ['upcoming', 'finished'],
    ['live', 'upcoming'],
    ['finished', 'live'],
    ['finished', 'cancelled'],
    ['cancelled', 'upcoming'],
  ])('cannot change from %s to %s', async (status, nextStatus) => {
    const race = await createRace(server, organizer, {status});

    const response = await putStatus(race.id, nextStatus);

    expect(response.body).toMatchObject({
      status: 409,
      code: 'raceStatusConflict',
    });
  });

  it('becomes live when a race is published after its release time', async () => {
    const race = await createRace(server, organizer, {
      status: 'draft',
      releaseAt: PAST_RELEASE_AT,
    });

    const response = await putStatus(race.id, 'upcoming');

    expect(response.body.status).toBe('live');
  });

  it('accepts one of two concurrent, conflicting transitions', async () => {
    const race = await createRace(server, organizer);

    const responses = await Promise.all([
      putStatus(race.id, 'finished'),
      putStatus(race.id, 'cancelled'),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 409,
    ]);
  });
});

describe('postponement', () => {
  it('returns a live race to upcoming', async () => {
    const race = await createRace(server, organizer);

    const response = await postponeRace(race.id, '2126-11-15T00:00:00.000Z');

    expect(response.body).toMatchObject({
      status: 'upcoming',
      releaseAt: '2126-11-15T00:00:00.000Z',
    });
  });

  it('moves the closing time by the same delay', async () => {
    const {body: race} = await organizer.api.post('/races').send(
      createRaceInput({
        releaseAt: '2126-11-14T00:00:00Z',
        closingAt: '2126-11-15T10:00:00Z',
      }),
    );
    await putStatus(race.id, 'upcoming');

    const response = await postponeRace(race.id, '2126-11-16T01:00:00Z');

    expect(response.body.closingAt).toBe('2126-11-17T11:00:00.000Z');
  });

  it('is refused after the first result', async () => {
    const race = await createRace(server, organizer);
    await createResult(server, race);

    const response = await postponeRace(race.id, FUTURE_RELEASE_AT);

    expect(response.body).toMatchObject({status: 409, code: 'raceHasResults'});
  });

  it.each([
    ['is not later', 'upcoming', FUTURE_RELEASE_AT, FUTURE_RELEASE_AT],
    ['has passed', 'live', PAST_RELEASE_AT, '2025-11-16T06:00:00+08:00'],
  ])(
    'is refused when the new time %s',
    async (_reason, status, releaseAt, nextReleaseAt) => {
      const race = await createRace(server, organizer, {status, releaseAt});

      const response = await postponeRace(race.id, nextReleaseAt);

      expect(response.body).toMatchObject({
        status: 422,
        code: 'releaseNotLater',
      });
    },
  );

  it.each(['draft', 'finished', 'cancelled'])(
    'is refused for a %s race',
    async status => {
      const race = await createRace(server, organizer, {status});

      const response = await postponeRace(race.id, FUTURE_RELEASE_AT);

      expect(response.status).toBe(409);
    },
  );
});

describe('deletion', () => {
  it('removes a draft', async () => {
    const race = await createRace(server, organizer, {status: 'draft'});

    await organizer.api.delete(`/races/${race.id}`).expect(204);

    const response = await organizer.api.get(`/races/${race.id}`);
    expect(response.status).toBe(404);
  });

  it('is refused for a published race', async () => {
    const race = await createRace(server, organizer, {status: 'upcoming'});

    const response = await organizer.api.delete(`/races/${race.id}`);

    expect(response.status).toBe(409);
  });
});
