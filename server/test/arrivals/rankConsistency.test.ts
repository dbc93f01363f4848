import fc from 'fast-check';
import {expect, it} from 'vitest';
import {
  createRaceConsole,
  createResultsCsv,
  createRing,
  createRow,
} from '../support/raceConsole.js';
import {startTestServer} from '../support/testServer.js';

type RaceConsole = Awaited<ReturnType<typeof createRaceConsole>>;

const server = await startTestServer();

/** Checks the stored rows against the rank rule and the race's totals against the stored rows. */
async function expectConsistentRace({listResults, getRace}: RaceConsole) {
  const results = await listResults();
  const provisionalResults = results.filter(result => result.isProvisional);
  const lastGivenRank = Math.max(
    0,
    ...results
      .filter(result => !result.isProvisional)
      .map(result => result.rank),
  );
  expect(provisionalResults.map(result => result.rank)).toEqual(
    provisionalResults.map(
      result =>
        lastGivenRank +
        1 +
        provisionalResults.filter(other => other.speedMpm > result.speedMpm)
          .length,
    ),
  );
  expect(await getRace()).toMatchObject({
    arrivalCount: results.length,
    firstArrivalAt: results.map(result => result.arrivalAt).sort()[0] ?? null,
  });
}

function createRangeCsv(firstRank: number, rowCount: number) {
  const ranks = Array.from({length: rowCount}, (_, index) => firstRank + index);
  return createResultsCsv(
    ...ranks.map(
      rank =>
        `${rank},${createRing(rank)},Li Wei,14:20:00.${String(rank).padStart(3, '0')}`,
    ),
  );
}

it('keeps given ranks and ranks the rest by speed after any sequence of writes', async () => {
  const writeArbitrary = fc.record({
    ringIndex: fc.nat(7),
    minute: fc.nat(4),
    rank: fc.oneof(
      {arbitrary: fc.constant(null), weight: 3},
      fc.integer({min: 1, max: 20}),
    ),
    isDeletion: fc.constantFrom(false, false, true),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(writeArbitrary, {minLength: 6, maxLength: 10}),
      async writes => {
        const raceConsole = await createRaceConsole(server);
        const writtenRows = new Map<
          number,
          {id: string; rank: number | null}
        >();
        for (const {ringIndex, minute, rank, isDeletion} of writes) {
          const writtenRow = writtenRows.get(ringIndex);
          if (isDeletion && writtenRow) {
            await raceConsole.api
              .delete(`/results/${writtenRow.id}`)
              .expect(204);
            writtenRows.delete(ringIndex);
          } else {
            const {body} = await raceConsole
              .addResults(createRow(ringIndex, `14:2${minute}:00`, {rank}))
              .expect(200);
            writtenRows.set(ringIndex, {id: body.items[0].id, rank});
          }
          await expectConsistentRace(raceConsole);
        }

        const storedRows = (await raceConsole.listResults()).map(
          ({id, rank, isProvisional}) => ({
            id,
            rank: isProvisional ? null : rank,
          }),
        );
        expect(new Set(storedRows)).toEqual(new Set(writtenRows.values()));
      },
    ),
    {seed: 20261114, numRuns: 8},
  );
});

it('stays consistent when two overlapping imports run at once', async () => {
  const raceConsole = await createRaceConsole(server);

  await Promise.all(
    [createRangeCsv(1, 80), createRangeCsv(41, 80)].map(csv =>
      raceConsole.importResults(csv).expect(200),
    ),
  );

  await expectConsistentRace(raceConsole);
  expect(await raceConsole.getRace()).toMatchObject({
    arrivalCount: 120,
    resultsVersion: 2,
  });
});

it('keeps exactly one file when two replacing imports run at once', async () => {
  const raceConsole = await createRaceConsole(server);

  await Promise.all(
    [createRangeCsv(1, 60), createRangeCsv(101, 60)].map(csv =>
      raceConsole.importResults(csv, {mode: 'replace'}).expect(200),
    ),
  );

  await expectConsistentRace(raceConsole);
  expect(await raceConsole.listResults()).toHaveLength(60);
});

it('stays consistent when an import and manual rows run at once', async () => {
  const raceConsole = await createRaceConsole(server);
  const addRow = (minute: number) =>
    raceConsole
      .addResults(createRow(900 + minute, `15:0${minute}:00`))
      .expect(200);

  await Promise.all([
    ...[4, 1, 6].map(addRow),
    raceConsole.importResults(createRangeCsv(1, 80)).expect(200),
    ...[3, 5, 2].map(addRow),
  ]);

  await expectConsistentRace(raceConsole);
  expect(await raceConsole.getRace()).toMatchObject({
    arrivalCount: 86,
    resultsVersion: 7,
  });
});
