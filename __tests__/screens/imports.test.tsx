import {screen} from '@testing-library/react-native';
import {createImportReport} from '../../dev/api/importApi';
import {createRace} from '../../dev/api/raceApi';
import type {
  ImportProblem,
  ImportReport,
} from '../../src/services/api/generated';
import {
  api,
  createPickedFile,
  platform,
  requestLog,
} from '../support/environment';
import {storeOrganizerSession} from '../support/organizerSession';
import {pressControl, renderApp, setDeviceState} from '../support/renderApp';

const REPORT_WITH_ABSENT_ROW = createImportReport({
  absentCount: 1,
  absentRows: [{ringNumber: '2024-10-0000009', ownerName: 'Ma Jun'}],
  resultsVersion: 7,
});

beforeEach(storeOrganizerSession);

function createRefusal(
  code: string,
  fields: Partial<ImportProblem> = {},
): ImportProblem {
  return {title: code, status: 422, code, detail: code, ...fields};
}

async function openImport(target = 'results') {
  const race = createRace();
  api.races.records.races.push(race);
  await renderApp(`console/races/${race.id}/import/${target}`);
}

async function pickFile(outcome: ImportReport | ImportProblem, sizeBytes = 3) {
  api.imports.records.importOutcome = outcome;
  platform.pickers.setNextSelection([
    createPickedFile({name: 'final.csv', sizeBytes}),
  ]);
  await pressControl('Choose a file');
}

function listImportRequests() {
  return requestLog
    .filter(entry => entry.includes('/import?'))
    .map(entry => entry.replace(/^POST \/races\/[^/]+\//, ''));
}

it('previews a basketing list before it saves it', async () => {
  await openImport('entries');
  await pickFile(createImportReport());

  await pressControl('Import 1 row');

  await screen.findByText('1 row imported');
  expect(listImportRequests()).toEqual([
    'entries/import?dryRun=true&encoding=utf-8',
    'entries/import?mode=merge&encoding=utf-8',
  ]);
});

it('waits for Keep or Remove when stored rows are absent', async () => {
  await openImport();

  await pickFile(REPORT_WITH_ABSENT_ROW);

  expect(
    await screen.findByRole('button', {name: 'Import 1 row'}),
  ).toBeDisabled();
});

it('removes rows only from the previewed version', async () => {
  await openImport();
  await pickFile(REPORT_WITH_ABSENT_ROW);

  await pressControl('Remove', 'radio');
  await pressControl('Import and remove 1');

  await screen.findByText('1 row imported');
  expect(listImportRequests()[1]).toBe(
    'results/import?mode=replace&expectedVersion=7&encoding=utf-8',
  );
});

it('continues with one tap after an encoding refusal', async () => {
  await openImport();
  await pickFile(createRefusal('invalidEncoding'));
  await screen.findByText('Where was this file saved?');
  api.imports.records.importOutcome = createImportReport();

  await pressControl('Chinese Excel or WPS (GBK)');

  await screen.findByText('As we read it');
  expect(listImportRequests()[1]).toBe(
    'results/import?dryRun=true&encoding=gb18030',
  );
});

it('shows the value and cause of a refused line', async () => {
  await openImport();

  await pickFile(
    createRefusal('invalidRows', {
      errors: [
        {
          lineNumber: 14,
          column: 'arrival',
          code: 'arrivalBeforeRelease',
          value: '05:52:10',
        },
      ],
    }),
  );

  expect(
    await screen.findByText(
      '05:52:10 should be later than 06:00:00 on 14 Nov 2026',
    ),
  ).toBeOnTheScreen();
});

it('asks about night hours for arrivals after the release day', async () => {
  await openImport();

  await pickFile(createImportReport({laterDayArrivalCount: 1}));

  expect(
    await screen.findByText('Are night hours taken off?'),
  ).toBeOnTheScreen();
});

it('refuses a file over 20 MiB without uploading it', async () => {
  await openImport();

  await pickFile(createImportReport(), 20 * 1024 * 1024 + 1);

  await screen.findByText(/^A file can be up to 20 MB/);
  expect(listImportRequests()).toEqual([]);
});

it('disables the picker while offline', async () => {
  await openImport();
  await screen.findByText('What the file looks like');

  await setDeviceState({isOnline: false});

  expect(screen.getByRole('button', {name: 'Choose a file'})).toBeDisabled();
});
