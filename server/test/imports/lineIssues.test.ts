import {expect, it} from 'vitest';
import {
  createRaceConsole,
  createResultsCsv,
  createRing,
} from '../support/raceConsole.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();
const {importResults} = await createRaceConsole(server);

const LINE = '1,2024-10-0123456,Li Wei,14:20:00';

async function previewFile(csv: string) {
  return (await importResults(csv, {dryRun: true})).body;
}

it.each([
  [
    'missingColumn',
    'Final\nrank,ring,arrival\n1',
    {lineNumber: 2, column: 'owner'},
  ],
  [
    'duplicateColumn',
    `rank,ring,owner,arrival,名次\n${LINE},2`,
    {lineNumber: 1, value: '名次'},
  ],
  [
    'unsupportedSpeedUnit',
    `rank,ring,owner,arrival,Speed (km/h)\n${LINE},60`,
    {value: 'Speed (km/h)'},
  ],
  [
    'unsupportedSpeedUnit',
    `rank,ring,owner,arrival,velocity_ypm\n${LINE},1093`,
    {value: 'velocity_ypm'},
  ],
  [
    'unsupportedDistanceUnit',
    `rank,ring,owner,arrival,Distance (miles)\n${LINE},310`,
    {value: 'Distance (miles)'},
  ],
  [
    'unbalancedQuote',
    createResultsCsv(LINE, '2,2024-10-0123457,"Ma Jun,14:21'),
    {lineNumber: 3, value: '"Ma Jun,14:21'},
  ],
  [
    'extraCells',
    `rank,ring,owner,arrival,distance\n${LINE},512,25`,
    {lineNumber: 2, value: '25'},
  ],
  [
    'missingValue',
    createResultsCsv('1,2024-10-0123456,,14:20'),
    {column: 'owner', relatedValue: '2024-10-0123456'},
  ],
  [
    'missingValue',
    'owner,ring,rank,arrival\nMa Jun,,1,14:20',
    {column: 'ring'},
  ],
  [
    'invalidRank',
    createResultsCsv('0,2024-10-0123456,Li Wei,14:20'),
    {value: '0'},
  ],
  [
    'invalidRingNumber',
    `sep=,\n${createResultsCsv('1,24-000965,Li Wei,14:20')}`,
    {lineNumber: 2, value: '24-000965'},
  ],
  [
    'roundedRingNumber',
    createResultsCsv('1,2.0241E+12,Li Wei,14:20'),
    {value: '2.0241E+12'},
  ],
  [
    'duplicateRing',
    createResultsCsv(
      '1,NL141234567,"Li\nWei",14:20',
      '2,NL-14-1234567,Li Wei,14:21',
    ),
    {lineNumber: 3, relatedValue: '2'},
  ],
  [
    'ownerTooLong',
    createResultsCsv(`1,2024-10-0123456,${'李'.repeat(101)},14:20`),
    {column: 'owner'},
  ],
  [
    'arrivalBeforeRelease',
    createResultsCsv('1,2024-10-0123456,Li Wei,05:52:10'),
    {lineNumber: 2, value: '05:52:10'},
  ],
  [
    'dateRequired',
    createResultsCsv('2,2024-10-0123457,Ma Jun,07:30:00', LINE),
    {lineNumber: 2, relatedValue: '1'},
  ],
  [
    'invalidSpeed',
    `rank,ring,owner,arrival,speed\n${LINE},#DIV/0!`,
    {value: '#DIV/0!'},
  ],
])('refuses a file with %s', async (code, csv, expected) => {
  expect((await previewFile(csv)).errors).toMatchObject([{code, ...expected}]);
});

it.each([
  [
    'speedMismatch',
    `rank,ring,owner,arrival,speed\n${LINE},1001.1`,
    {value: '1001.100', relatedValue: '1000.000'},
  ],
  [
    'speedTooHigh',
    createResultsCsv('1,2024-10-0123456,Li Wei,08:05:00'),
    {value: '4000.000'},
  ],
  [
    'fasterThanBetterRank',
    createResultsCsv(LINE, '2,2024-10-0123457,Ma Jun,2026-11-14 14:00'),
    {lineNumber: 3},
  ],
  [
    'distanceMissing',
    `rank,ring,owner,arrival,distance\n${LINE},500\n2,2024-10-0123457,Ma Jun,14:21,`,
    {lineNumber: 3},
  ],
  [
    'footerIgnored',
    createResultsCsv(LINE, '裁判长：王强,,制表：李伟'),
    {value: '裁判长：王强 制表：李伟'},
  ],
  [
    'secondsMissing',
    createResultsCsv(
      ...[1, 2, 3, 4, 5].map(
        rank => `${rank},${createRing(rank)},Li Wei,14:2${rank}`,
      ),
    ),
    {value: '14:21'},
  ],
])('warns of %s', async (code, csv, expected) => {
  expect((await previewFile(csv)).warnings).toMatchObject([
    {code, ...expected},
  ]);
});

it.each([
  [
    'a published speed within 0.1%',
    `rank,ring,owner,arrival,speed\n${LINE},1000.9`,
  ],
  [
    'a worse rank that is under 1% faster',
    createResultsCsv(LINE, '2,2024-10-0123457,Ma Jun,14:16:00'),
  ],
  [
    'a faster row of the same rank',
    createResultsCsv(LINE, '1,2024-10-0123457,Ma Jun,14:00:00'),
  ],
])('accepts %s without a warning', async (_description, csv) => {
  expect((await previewFile(csv)).warnings).toEqual([]);
});

it('lists the first 500 errors and the totals', async () => {
  const lines = Array.from(
    {length: 600},
    (_, index) => `1,${createRing(index)},Li Wei,05:00`,
  );

  const problem = await previewFile(createResultsCsv(LINE, ...lines));

  expect(problem).toMatchObject({
    errors: {length: 500},
    errorCount: 600,
    invalidLineCount: 600,
    rowCount: 601,
  });
});
