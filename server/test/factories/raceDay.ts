import type {ResultEntry} from '../../src/modules/results/schemas.js';
import type {TestServer} from '../support/testServer.js';
import {createPigeon} from './pigeons.js';
import {createRace, FUTURE_RELEASE_AT, PAST_RELEASE_AT} from './races.js';
import {createOrganizerUser, createUser} from './users.js';

const ARRIVAL_AT = '2025-11-15T14:20:00+08:00';

let lastRingSerial = 0;

/** A ring matches across races, so tests that share a database need rings of their own. */
export function createRingNumber() {
  lastRingSerial += 1;
  return `2025-03-${String(lastRingSerial).padStart(7, '0')}`;
}

/** Creates a race, a fancier with the pigeon Silver Arrow, and the organizer's writes as functions. */
export async function createRaceDay(
  server: TestServer,
  {status = 'live', entryCount = 0} = {},
) {
  const organizer = await createOrganizerUser(server);
  const releaseAt = ['draft', 'upcoming'].includes(status)
    ? FUTURE_RELEASE_AT
    : PAST_RELEASE_AT;
  const race = await createRace(server, organizer, {
    status,
    releaseAt,
    entryCount,
  });
  const user = await createUser(server);
  const pigeon = await createPigeon(user, {
    ringNumber: createRingNumber(),
    name: 'Silver Arrow',
  });

  async function importCsv(target: 'entries' | 'results', lines: string[]) {
    await organizer.api
      .post(`/races/${race.id}/${target}/import`)
      .attach('file', Buffer.from(lines.join('\n')), `${target}.csv`)
      .expect(200);
  }

  return {
    organizer,
    race,
    user,
    pigeon,
    ringNumber: pigeon.ringNumber,
    importEntries: (ringNumbers: string[], ownerName = 'Li Wei') =>
      importCsv('entries', [
        'ring,owner',
        ...ringNumbers.map(ringNumber => `${ringNumber},${ownerName}`),
      ]),
    /** Ranks the rings from 1 in the given order. */
    importResults: (ringNumbers: string[]) =>
      importCsv('results', [
        'rank,ring,owner,arrival',
        ...ringNumbers.map(
          (ringNumber, index) =>
            `${index + 1},${ringNumber},Li Wei,${ARRIVAL_AT}`,
        ),
      ]),
    async addResult(ringNumber: string, rank = 1): Promise<ResultEntry> {
      const response = await organizer.api
        .post(`/races/${race.id}/results`)
        .send({
          rows: [
            {ringNumber, rank, ownerName: 'Li Wei', arrivalAt: ARRIVAL_AT},
          ],
        })
        .expect(200);
      return response.body.items[0];
    },
    async correctResult(result: ResultEntry, fields: Partial<ResultEntry>) {
      await organizer.api
        .put(`/results/${result.id}`)
        .send({...result, ...fields})
        .expect(200);
    },
    followRace: () => user.api.put(`/me/follows/race/${race.id}`).expect(200),
    unfollowRace: () =>
      user.api.delete(`/me/follows/race/${race.id}`).expect(204),
    listMyRaces: async () =>
      (await user.api.get('/me/races').expect(200)).body.items,
    getMyRace: async () =>
      (await user.api.get(`/me/races/${race.id}`).expect(200)).body,
    listNotifications: async () =>
      (await user.api.get('/me/notifications').expect(200)).body.items,
  };
}
