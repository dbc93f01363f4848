import {beforeEach, expect, it} from 'vitest';
import type {Organizer} from '../../src/modules/organizers/schemas.js';
import {createOrganizerUser, createUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

beforeEach(async () => {
  await server.database.query('DELETE FROM organizers');
});

async function listNames(query = {}) {
  const response = await server.api.get('/organizers').query(query).expect(200);
  return response.body.items.map((organizer: Organizer) => organizer.name);
}

async function createFollowedOrganizer(name: string, followerCount: number) {
  const {organizerId} = await createOrganizerUser(server, {name});
  await server.database.query(
    'UPDATE organizers SET follower_count = $2 WHERE id = $1',
    [organizerId, followerCount],
  );
}

it('lists the most followed organizer first', async () => {
  await createFollowedOrganizer('Small', 3);
  await createFollowedOrganizer('Large', 900);
  await createFollowedOrganizer('Medium', 40);

  expect(await listNames()).toEqual(['Large', 'Medium', 'Small']);
});

it('pages through organizers with equal follower counts', async () => {
  for (const name of ['A', 'B', 'C']) {
    await createFollowedOrganizer(name, 5);
  }
  const {body} = await server.api.get('/organizers?limit=1');

  const remainingNames = await listNames({cursor: body.nextCursor});

  expect([body.items[0].name, ...remainingNames].sort()).toEqual([
    'A',
    'B',
    'C',
  ]);
});

it('counts the matches on all pages', async () => {
  await createOrganizerUser(server, {type: 'club'});
  await createOrganizerUser(server, {type: 'club'});
  await createOrganizerUser(server, {type: 'oneLoft'});

  const response = await server.api.get('/organizers?type=club&limit=1');

  expect(response.body.totalCount).toBe(2);
});

it.each(['pending', 'rejected', 'suspended'])(
  'leaves out a %s organizer',
  async status => {
    await createOrganizerUser(server, {status});

    expect(await listNames()).toEqual([]);
  },
);

it('filters by several provinces', async () => {
  await createOrganizerUser(server, {name: 'A', province: 'Hebei'});
  await createOrganizerUser(server, {name: 'B', province: 'Tianjin'});
  await createOrganizerUser(server, {name: 'C', province: 'Henan'});

  const names = await listNames({province: ['Hebei', 'Tianjin']});

  expect(names.sort()).toEqual(['A', 'B']);
});

it('filters by another spelling of a province', async () => {
  await createOrganizerUser(server, {name: 'A', province: 'Hebei'});
  await createOrganizerUser(server, {name: 'B', province: 'Henan'});

  expect(await listNames({province: '河北省'})).toEqual(['A']);
});

it.each([
  ['one Chinese character', '翔', '齐鲁翔宇公棚'],
  ['two Chinese characters', '公棚', '齐鲁翔宇公棚'],
  ['a city', '济南', '齐鲁翔宇公棚'],
  ['a province in Chinese', '山东', '齐鲁翔宇公棚'],
  ['another letter case', 'JINGYUN', 'Jingyun One-Loft'],
  ['full-width letters', 'ｙｕｎ', 'Jingyun One-Loft'],
  ['words in any order', 'tongzhou loft', 'Jingyun One-Loft'],
])('finds an organizer by %s', async (_description, search, expected) => {
  await createOrganizerUser(server, {
    name: 'Jingyun One-Loft',
    city: 'Tongzhou',
  });
  await createOrganizerUser(server, {
    name: '齐鲁翔宇公棚',
    province: 'Shandong',
    city: '济南',
  });

  expect(await listNames({search})).toEqual([expected]);
});

it('searches for a percent sign literally', async () => {
  await createOrganizerUser(server, {name: '100% Flyers'});
  await createOrganizerUser(server, {name: 'Langfang Flyers'});

  expect(await listNames({search: '%'})).toEqual(['100% Flyers']);
});

it('counts regions that differ only in letter case as one', async () => {
  await createOrganizerUser(server, {province: 'Limburg'});
  await createOrganizerUser(server, {province: 'limburg'});

  const response = await server.api.get('/organizer-provinces');

  expect(response.body.items).toEqual([
    {province: 'Limburg', organizerCount: 2},
  ]);
});

it('offers no province whose only organizer is pending', async () => {
  await createOrganizerUser(server, {status: 'pending'});

  const response = await server.api.get('/organizer-provinces');

  expect(response.body.items).toEqual([]);
});

it('tells a follower that the count includes them', async () => {
  const {organizerId} = await createOrganizerUser(server);
  const user = await createUser(server);
  await user.api.put(`/me/follows/organizer/${organizerId}`);

  const response = await user.api.get(`/organizers/${organizerId}`);

  expect(response.body).toMatchObject({followerCount: 1, isFollowed: true});
});

it.each(['pending', 'rejected'])(
  'returns 404 for a %s organizer',
  async status => {
    const {organizerId} = await createOrganizerUser(server, {status});

    const response = await server.api.get(`/organizers/${organizerId}`);

    expect(response.status).toBe(404);
  },
);
