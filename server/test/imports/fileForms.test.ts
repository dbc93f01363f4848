import {readFileSync} from 'node:fs';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import iconv from 'iconv-lite';
import {expect, it} from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import {createRaceConsole, createResultsCsv} from '../support/raceConsole.js';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer();
const {importResults} = await createRaceConsole(server);

const HEADER = ['rank', 'ring', 'owner', 'arrival'];
const LINE = '1,2024-10-0123456,Büsche,14:20:00';
const CLEAN_CSV = createResultsCsv(LINE);
const EXPECTED_ROWS = [
  {
    ringNumber: '2024-10-0123456',
    ownerName: 'Büsche',
    result: {
      rank: 1,
      arrivalAt: '2026-11-14T06:20:00.000Z',
      distanceM: null,
      speedMpm: 1000,
    },
  },
];

async function previewFile(file: string | Buffer, query = {}) {
  return (await importResults(file, {dryRun: true, ...query})).body;
}

function createWorkbook(
  arrival: string | {value: Date | number; format: string} = '14:20:00',
) {
  return writeExcelFile([
    HEADER,
    [1, '2024-10-0123456', 'Büsche', arrival],
  ]).toBuffer();
}

async function createEditedWorkbook(editSheet: (xml: string) => string) {
  const sheetPath = 'xl/worksheets/sheet1.xml';
  const files = unzipSync(await createWorkbook());
  const xml = editSheet(strFromU8(files[sheetPath] as Uint8Array));
  return Buffer.from(
    zipSync({...files, [sheetPath]: strToU8(xml)}, {level: 1}),
  );
}

it.each([
  ['CRLF line ends', CLEAN_CSV.replace('\n', '\r\n')],
  ['CR line ends', CLEAN_CSV.replace('\n', '\r')],
  ['a byte order mark', `\ufeff${CLEAN_CSV}`],
  ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  [
    'a title with commas above semicolons',
    `Final, Hebi, 2026, 500 km\n\n${CLEAN_CSV.replaceAll(',', ';')}`,
  ],
  [
    'other header spellings',
    `ＰＯＳ.,Ring No.,OWNER_NAME,Arrival Time (hh:mm:ss)\n${LINE}`,
  ],
  ['empty rows', createResultsCsv('', ',,,', LINE, '  ', '')],
  ['a repeated header', createResultsCsv(LINE, HEADER.join())],
  ['a total below the rows', createResultsCsv(LINE, 'Total: 1 bird')],
  [
    'cells guarded as text',
    createResultsCsv(`1,="2024-10-0123456",Büsche,'14:20:00`),
  ],
  [
    'decomposed and invisible characters',
    createResultsCsv('1,\u200e2024-10-0123456,Bu\u0308sche\u00a0,14:20:00'),
  ],
  [
    "a pigeon's name beside the owner",
    `name,${HEADER.join()}\nSilver Arrow,${LINE}`,
  ],
  [
    'a UTC arrival column',
    'rank,ring,owner,arrival (UTC)\n1,2024-10-0123456,Büsche,06:20:00',
  ],
])('reads the same rows from a file with %s', async (_form, csv) => {
  expect((await previewFile(csv)).previewRows).toEqual(EXPECTED_ROWS);
});

it.each(['windows-1252', 'windows-1250', 'gb18030', 'utf-16'])(
  'decodes a file declared as %s',
  async encoding => {
    const report = await previewFile(
      Buffer.from(iconv.encode(CLEAN_CSV, encoding)),
      {encoding},
    );

    expect(report.previewRows).toEqual(EXPECTED_ROWS);
  },
);

it('takes the day from an arrival date column', async () => {
  const report = await previewFile(
    `归巢日期,${HEADER.join()}\n2026/11/15,${LINE}`,
  );

  expect(report.previewRows[0].result.arrivalAt).toBe(
    '2026-11-15T06:20:00.000Z',
  );
});

it.each([
  [
    'a date cell',
    {value: new Date('2026-11-14T14:20:00Z'), format: 'yyyy-mm-dd hh:mm:ss'},
  ],
  ['a time cell', {value: 860 / 1440, format: 'hh:mm:ss'}],
])('reads %s of a workbook as local time', async (_form, cell) => {
  expect((await previewFile(await createWorkbook(cell))).previewRows).toEqual(
    EXPECTED_ROWS,
  );
});

it('refuses a date cell without a time', async () => {
  const problem = await previewFile(
    await createWorkbook({value: new Date('2026-11-15'), format: 'yyyy-mm-dd'}),
  );

  expect(problem.errors).toMatchObject([
    {code: 'invalidArrival', value: '2026-11-15'},
  ]);
});

it('names the sheet that it read when several have results', async () => {
  const data = [HEADER, LINE.split(',')];
  const workbook = await writeExcelFile([
    {sheet: 'Cover', data: [['Autumn Final']]},
    {sheet: 'Day 1', data},
    {sheet: 'Day 2', data},
  ]).toBuffer();

  expect((await previewFile(workbook)).warnings).toMatchObject([
    {code: 'otherSheetsIgnored', value: 'Day 1'},
  ]);
});

it.each([
  ['an empty file', '', 'emptyFile'],
  ['a header without rows', createResultsCsv(), 'emptyFile'],
  ['rows without a header', LINE, 'headerNotFound'],
  ['binary data', Buffer.from([1, 0, 0, 2]), 'unsupportedFile'],
  ['a truncated archive', Buffer.from('504b030414', 'hex'), 'unsupportedFile'],
  [
    'an archive that is no workbook',
    Buffer.from(zipSync({'notes.txt': strToU8('notes')})),
    'unsupportedFile',
  ],
  ['an .xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'legacyWorkbook'],
  [
    'an HTML table saved as .xls',
    '<html><table></table></html>',
    'legacyWorkbook',
  ],
  ['200,001 rows', createResultsCsv('1\n'.repeat(200_001)), 'tooManyRows'],
  ['a file over 20 MiB', Buffer.alloc(20 * 1024 * 1024 + 1), 'fileTooLarge'],
])('refuses %s', async (_description, file, code) => {
  expect((await previewFile(file)).code).toBe(code);
});

it('refuses a workbook that expands past 80 MiB', async () => {
  const workbook = readFileSync(
    new URL('../fixtures/imports/expands-to-81-mib.xlsx', import.meta.url),
  );

  expect((await previewFile(workbook)).code).toBe('workbookTooLarge');
});

it('refuses a workbook with a value in its last cell', async () => {
  const workbook = await createEditedWorkbook(xml =>
    xml.replace(
      '</sheetData>',
      '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>',
    ),
  );

  expect((await previewFile(workbook)).code).toBe('workbookTooLarge');
});
