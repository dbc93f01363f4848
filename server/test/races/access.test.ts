import {describe, expect, it} from 'vitest';
import {
  createRace,
  createRaceInput,
  FUTURE_RELEASE_AT,
} from '../factories/races.js';
import {createOrganizerUser} from '../factories/users.js';
import {connectSocket} from '../support/sockets.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();
const organizer = await createOrganizerUser(server);
const otherOrganizer = await createOrganizerUser(server);

it.each(['pending', 'rejected', 'suspended'])(
  'refuses a new race from a %s organizer',
  async status => {
    const user = await createOrganizerUser(server, {status});

    const response = await user.api.post('/races').send(createRaceInput());

    expect(response.status).toBe(403);
  },
);

describe.each([
  ['put', '', createRaceInput({name: 'Changed'})],
  ['put', '/status', {status: 'cancelled'}],
  ['post', '/postponement', {releaseAt: FUTURE_RELEASE_AT}],
  ['delete', '', undefined],
] as const)(
  '%s /races/{id}%s by another organizer',
  (method, subpath, body) => {
    it.each([
      [403, 'live'],
      [404, 'draft'],
    ])(
      'returns %i and leaves a %s race unchanged',
      async (expectedStatus, status) => {
        const race = await createRace(server, organizer, {status});

        await otherOrganizer.api[method](`/races/${race.id}${subpath}`)
          .send(body)
          .expect(expectedStatus);

        const response = await organizer.api.get(`/races/${race.id}`);
        expect(response.body).toEqual(race);
      },
    );
  },
);

describe.each([
  {callerName: 'its organizer', caller: organizer, isVisible: true},
  {callerName: 'another organizer', caller: otherOrganizer, isVisible: false},
  {
    callerName: 'a visitor',
    caller: {api: server.api, token: undefined},
    isVisible: false,
  },
])(
  'visibility of a draft to $callerName is $isVisible',
  ({caller, isVisible}) => {
    it('by id', async () => {
      const race = await createRace(server, organizer, {status: 'draft'});

      const response = await caller.api.get(`/races/${race.id}`);

      expect(response.status).toBe(isVisible ? 200 : 404);
    });

    it('in the list', async () => {
      await createRace(server, organizer, {status: 'draft'});

      const response = await caller.api
        .get('/races')
        .query({status: 'draft', organizerId: organizer.organizerId});

      expect(response.body.items.length > 0).toBe(isVisible);
    });

    it('in its socket room', async () => {
      const race = await createRace(server, organizer, {status: 'draft'});
      const socket = await connectSocket(server.url, caller.token);

      expect(await socket.emitWithAck('race:join', race.id)).toBe(isVisible);
    });
  },
);
