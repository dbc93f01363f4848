import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {createRace} from '../factories/races.js';
import {createResult, createResults} from '../factories/results.js';
import {createOrganizerUser, createUser} from '../factories/users.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();
const organizer = await createOrganizerUser(server);

function requestResults(race: {id: string}, query = {}) {
  return server.api.get(`/races/${race.id}/results`).query(query);
}

async function listRingsOfAllPages(race: {id: string}, query = {}) {
  const ringNumbers: string[] = [];
  let cursor = '';
  do {
    const {body} = await requestResults(race, {...query, cursor}).expect(200);
    ringNumbers.push(
      ...body.items.map((entry: {ringNumber: string}) => entry.ringNumber),
    );
    cursor = body.nextCursor;
  } while (cursor);
  return ringNumbers;
}

describe('order and paging', () => {
  it('orders by rank, then by ring, across a page boundary inside a tie', async () => {
    const race = await createRace(server, organizer);
    await createResults(server, race, [
      {rank: 10, ringNumber: '2024-10-0000001'},
      {rank: 2, ringNumber: '2024-10-0000004'},
      {rank: 2, ringNumber: '2024-10-0000002'},
      {rank: 2, ringNumber: '2024-10-0000003'},
      {rank: 1, ringNumber: '2024-10-0000005'},
    ]);

    expect(await listRingsOfAllPages(race, {limit: 2})).toEqual([
      '2024-10-0000005',
      '2024-10-0000002',
      '2024-10-0000003',
      '2024-10-0000004',
      '2024-10-0000001',
    ]);
  });

  it('returns an empty page for a race without results', async () => {
    const response = await requestResults(await createRace(server, organizer));

    expect(response.body).toEqual({
      items: [],
      nextCursor: null,
      resultsVersion: 0,
    });
  });

  it('refuses a cursor whose rank exceeds the column type', async () => {
    const cursor = Buffer.from('[3000000000,"2024100000001"]').toString(
      'base64url',
    );

    const response = await requestResults(await createRace(server, organizer), {
      cursor,
    });

    expect(response.body).toMatchObject({
      status: 422,
      fieldErrors: [{field: 'cursor'}],
    });
  });
});

describe('search', () => {
  it.each([
    ['3456', ['2024-10-0123456']],
    ['10-012', ['2024-10-0123456']],
    ['CHN 24-10-0123456', ['2024-10-0123456']],
    ['３４５６', ['2024-10-0123456']],
    ['nl14', ['NL-14-7654321']],
    ['li w', ['2024-10-0123456']],
    ['德', ['2025-03-0999888']],
    ['德龙', ['2025-03-0999888']],
    ['龙A', ['2025-03-0999888']],
    ['孙龙', []],
    ['%', ['NL-14-7654321']],
    ['_', []],
  ])('finds %s in %j', async (search, expectedRings) => {
    const race = await createRace(server, organizer);
    await createResults(server, race, [
      {ringNumber: '2024-10-0123456', ownerName: 'Li Wei'},
      {ringNumber: '2025-03-0999888', ownerName: '孙德龙A组'},
      {ringNumber: 'NL-14-7654321', ownerName: '100% Janssen'},
    ]);

    expect(await listRingsOfAllPages(race, {search})).toEqual(expectedRings);
  });
});

describe('access', () => {
  it('returns 404 for a draft, even to its organizer', async () => {
    const race = await createRace(server, organizer, {status: 'draft'});

    const response = await organizer.api.get(`/races/${race.id}/results`);

    expect(response.status).toBe(404);
  });

  it('forbids caching the 404 of an unknown race', async () => {
    const response = await requestResults({id: randomUUID()}).expect(404);

    expect(response.headers['cache-control']).toBe('no-store');
  });

  it('does not reveal who claimed a result', async () => {
    const race = await createRace(server, organizer);
    const user = await createUser(server);
    await createResult(server, race, {claimedByUserId: user.id});

    const response = await user.api
      .get(`/races/${race.id}/results`)
      .expect(200);

    expect(response.text).not.toContain(user.id);
  });
});

describe('HTTP caching', () => {
  it('lets a shared cache reuse a page for one second', async () => {
    const response = await requestResults(await createRace(server, organizer));

    expect(response.headers).toMatchObject({
      'cache-control': 'public, max-age=0, s-maxage=1',
      vary: 'Accept-Encoding',
    });
  });

  it.each([
    ['gzip, br', 'gzip'],
    ['identity', undefined],
  ])(
    'answers Accept-Encoding %s with Content-Encoding %s',
    async (acceptedEncodings, expectedEncoding) => {
      const race = await createRace(server, organizer);

      const response = await requestResults(race).set(
        'Accept-Encoding',
        acceptedEncodings,
      );

      expect(response.headers['content-encoding']).toBe(expectedEncoding);
      expect(response.body.items).toEqual([]);
    },
  );

  it('returns 304 for the ETag of an unchanged page', async () => {
    const race = await createRace(server, organizer);
    const {headers} = await requestResults(race);

    const response = await requestResults(race).set(
      'If-None-Match',
      String(headers.etag),
    );

    expect(response.status).toBe(304);
  });

  it('returns the new page for the ETag of an earlier version', async () => {
    const race = await createRace(server, organizer);
    const {headers} = await requestResults(race);
    await createResult(server, race);

    const response = await requestResults(race, {minVersion: 1}).set(
      'If-None-Match',
      String(headers.etag),
    );

    expect(response.body).toMatchObject({
      resultsVersion: 1,
      items: [{rank: 1}],
    });
  });

  it('refuses a minVersion that the race has not reached', async () => {
    const response = await requestResults(await createRace(server, organizer), {
      minVersion: 1,
    });

    expect(response.body).toMatchObject({
      status: 422,
      fieldErrors: [{field: 'minVersion', limit: 0}],
    });
  });
});
