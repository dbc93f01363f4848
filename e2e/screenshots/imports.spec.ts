import {randomUUID} from 'node:crypto';
import {expect, type Page} from '@playwright/test';
import {TEST_EMAILS} from '../../dev/testAccounts';
import {createNewUserSession, createSession} from '../support/api';
import {
  getButton,
  getField,
  getVisibleText,
  openApp,
  setDeviceState,
  test,
} from '../support/app';
import {chooseFile} from '../support/files';
import {createPublishedRace, importCsv} from '../support/races';
import {saveScreenshot, translateKey} from '../support/screenshots';

const OWNER_NAMES = [
  'Zhao Guiying',
  'Harbor Loft',
  '东岭鸽舍',
  'Van den Büsche & Daughters Racing Lofts',
  'Ma Jun',
];
const LINES = Array.from({length: 186}, (_, index) => {
  const time = new Date(Date.UTC(2025, 10, 15, 12, 20, 5 + index * 7))
    .toISOString()
    .slice(11, 19);
  return `${index + 1},2025-32-0${772_400 + index * 3},${OWNER_NAMES[index % OWNER_NAMES.length]},${time}`;
});
const GBK_TEXT = Buffer.from('c3fbb4ce', 'hex');

function createCsv(lines: string[]) {
  return ['rank,ring,owner,arrival', ...lines].join('\n');
}

function getTranslatedButton(page: Page, key: string) {
  return getButton(page, translateKey(key));
}

async function createRaceWithResults(resultCount: number) {
  const organizer = await createSession(TEST_EMAILS.organizer);
  const race = await createPublishedRace(organizer, {
    name: 'Hebi Autumn Final',
  });
  await importCsv(organizer, race.id, 'entries', createCsv(LINES));
  if (resultCount > 0) {
    await importCsv(
      organizer,
      race.id,
      'results',
      createCsv(LINES.slice(0, resultCount)),
    );
  }
  return {organizer, race, linkPath: `console/races/${race.id}`};
}

test('import refusal', async ({page}) => {
  const {organizer, linkPath} = await createRaceWithResults(0);
  await openApp(page, `${linkPath}/import/results`, organizer);
  await saveScreenshot(page, 'import-pick');
  const lines = [...LINES];
  lines[12] = '13,2025-32-0918001,Ma Jun,05:52:10';
  lines[85] = '86,2026-1-48213,Ma Jun,12:30:00';
  lines[140] = '141,2026-03-0918264,,12:36:25';
  await chooseFile(
    getTranslatedButton(page, 'imports.chooseFile'),
    createCsv(lines),
  );
  await page.getByRole('dialog').waitFor();
  await saveScreenshot(page, 'import-refused');
  await chooseFile(
    getTranslatedButton(page, 'imports.chooseAnotherFile'),
    GBK_TEXT,
  );
  await getVisibleText(page, translateKey('imports.encodingTitle')).waitFor();
  await saveScreenshot(page, 'import-encoding');
  await chooseFile(
    getTranslatedButton(page, 'imports.chooseAnotherFile'),
    Buffer.from('d0cf11e0', 'hex'),
    'final.xls',
  );
  await getTranslatedButton(page, 'common.close').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await saveScreenshot(page, 'import-refused-file');
});

test('import preview', async ({page}) => {
  const {organizer, linkPath} = await createRaceWithResults(40);
  await openApp(page, `${linkPath}/import/results`, organizer);
  await chooseFile(
    getTranslatedButton(page, 'imports.chooseFile'),
    createCsv(LINES),
  );
  await getVisibleText(page, translateKey('imports.rowsTitle')).waitFor();
  await saveScreenshot(page, 'import-preview');
  const lines = [
    ...LINES.slice(1),
    '187,2025-32-0918001,Ma Jun,2025-11-16 07:15:03',
  ];
  await chooseFile(
    getTranslatedButton(page, 'imports.chooseAnotherFile'),
    createCsv(lines),
  );
  await getVisibleText(page, translateKey('imports.night.title')).waitFor();
  await saveScreenshot(page, 'import-questions');
  await getTranslatedButton(page, 'imports.night.decline').click();
  await page
    .getByRole('radio', {name: translateKey('imports.modes.replace')})
    .click();
  await saveScreenshot(page, 'import-warnings');
  // The request is left pending, so the progress stays on the screen.
  await page.route('**/results/import?*', () => undefined);
  await chooseFile(
    getTranslatedButton(page, 'imports.chooseAnotherFile'),
    createCsv(LINES),
  );
  await getTranslatedButton(page, 'common.cancel').waitFor();
  await saveScreenshot(page, 'import-uploading', {isLoading: true});
});

test('manual arrival', async ({page}) => {
  const {organizer, linkPath} = await createRaceWithResults(5);
  await openApp(page, linkPath, organizer);
  await getField(page, translateKey('pigeons.ringNumber')).fill('7241');
  await expect(getButton(page, /^2025-32-0772418/)).toBeInViewport();
  await saveScreenshot(page, 'arrival-suggestions');
  await getButton(page, /^2025-32-0772415/).click();
  await getField(page, translateKey('arrivals.time')).fill('122402');
  await getVisibleText(
    page,
    translateKey('arrivals.rankNumber', {rank: 6}),
  ).waitFor();
  await saveScreenshot(page, 'arrival-typed');
  await getTranslatedButton(page, 'arrivals.add').click();
  await page
    .getByRole('button', {name: translateKey('arrivals.moreFields')})
    .click();
  await getVisibleText(
    page,
    translateKey('arrivals.lastAdded', {rank: 6}),
  ).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'arrival-added');
});

test('manage results', async ({page}) => {
  const {organizer, race, linkPath} = await createRaceWithResults(40);
  const fancier = await createNewUserSession();
  await fancier.api.put(`/me/pigeons/${randomUUID()}`, {
    data: {ringNumber: '2025-32-0772403'},
  });
  const {items} = await (
    await organizer.api.get(`/races/${race.id}/results/managed`)
  ).json();
  await fancier.api.put(`/results/${items[1].id}/claim`);
  await openApp(page, `${linkPath}/results`, organizer);
  await getButton(page, /2025-32-0772403/).waitFor();
  await saveScreenshot(page, 'console-results');
  await getButton(page, /2025-32-0772403/).click();
  await getTranslatedButton(page, 'consoleResults.save').waitFor();
  await saveScreenshot(page, 'console-result');
  await setDeviceState(page, {isOnline: false});
  await saveScreenshot(page, 'console-result-offline');
});

test('manage results, empty', async ({page}) => {
  const {organizer, linkPath} = await createRaceWithResults(0);
  await openApp(page, `${linkPath}/results`, organizer);
  await getVisibleText(
    page,
    translateKey('consoleResults.emptyTitle'),
  ).waitFor();
  await saveScreenshot(page, 'console-results-empty');
});
