import {expect, it} from 'vitest';
import {
  createRaceConsole,
  createRaceWithResults,
  createRow,
} from '../support/raceConsole.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();

it('previews the rank and speed of an arrival', async () => {
  const {api, path} = await createRaceWithResults(server);

  const {body} = await api
    .get(`${path}/results/preview`)
    .query({arrivalAt: '2026-11-14T14:20:00+08:00', distanceM: 495_000});

  expect(body).toEqual({rank: 2, speedMpm: 990, isSpeedTooHigh: false});
});

it.each([
  ['before every provisional row', '14:10:00', 2],
  ['together with two tied rows', '14:20:00', 2],
  ['after two tied rows', '14:25:00', 4],
])(
  'previews the rank of an arrival %s',
  async (_position, time, expectedRank) => {
    const {api, path, addResults} = await createRaceConsole(server);
    await addResults(
      createRow(1, '14:00:00', {rank: 1}),
      createRow(2, '14:20:00'),
      createRow(3, '14:20:00'),
    ).expect(200);

    const {body} = await api
      .get(`${path}/results/preview`)
      .query({arrivalAt: `2026-11-14T${time}+08:00`});

    expect(body.rank).toBe(expectedRank);
  },
);
