import {readFileSync} from 'node:fs';
import {expect, it} from 'vitest';
import {createRaceConsole} from '../support/raceConsole.js';
import {startTestServer} from '../support/testServer.js';

interface SampleCase {
  file: string;
  race: object;
  query?: object;
  expectedRows?: {arrivalAt: string; speedMpm: number}[];
  expectedErrorLineNumbers?: number[];
  expectedErrorCode?: string;
}

const server = await startTestServer();

function readFixture(name: string) {
  return readFileSync(new URL(`../fixtures/imports/${name}`, import.meta.url));
}

async function importSample({file, race, query}: SampleCase) {
  const raceConsole = await createRaceConsole(server, {
    officialDistanceM: null,
    ...race,
  });
  const {body} = await raceConsole.importResults(readFixture(file), query);
  return {body, results: await raceConsole.listResults()};
}

const cases: SampleCase[] = JSON.parse(readFixture('cases.json').toString());

it.each(cases.filter(sample => sample.expectedRows))(
  'stores the expected rows of $file',
  async sample => {
    const {results} = await importSample(sample);

    expect(results).toMatchObject(
      (sample.expectedRows ?? []).map(row => ({
        ...row,
        arrivalAt: new Date(row.arrivalAt).toISOString(),
        speedMpm: expect.closeTo(row.speedMpm, 4),
      })),
    );
  },
);

it.each(cases.filter(sample => sample.expectedErrorLineNumbers))(
  'names the invalid lines of $file',
  async sample => {
    const {body} = await importSample(sample);

    expect(body.errors).toMatchObject(
      (sample.expectedErrorLineNumbers ?? []).map(lineNumber => ({lineNumber})),
    );
  },
);

it.each(cases.filter(sample => sample.expectedErrorCode))(
  'refuses $file with $expectedErrorCode',
  async sample => {
    const {body} = await importSample(sample);

    expect(body.code).toBe(sample.expectedErrorCode);
  },
);

it.each(cases.filter(sample => !sample.expectedRows))(
  'stores nothing of the refused $file',
  async sample => {
    const {results} = await importSample(sample);

    expect(results).toEqual([]);
  },
);
