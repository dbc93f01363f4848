import type {Page} from '@playwright/test';
import {TEST_EMAILS} from '../../dev/testAccounts';
import {API_URL} from '../support/addresses';
import {createSession} from '../support/api';
import {
  getButton,
  getVisibleText,
  openApp,
  setDeviceState,
  test,
} from '../support/app';
import {saveScreenshot, translateKey} from '../support/screenshots';
import {SEEDED_RACE_IDS} from '../support/seededRaces';

async function openAsFancier(page: Page, linkPath: string) {
  await openApp(page, linkPath, await createSession(TEST_EMAILS.fancier));
}

function selectTab(page: Page, labelKey: string) {
  return page
    .getByRole('tab', {name: translateKey(labelKey), exact: true})
    .click();
}

test('races', async ({page}) => {
  await openApp(page, 'races');
  await saveScreenshot(page, 'races');
  await selectTab(page, 'raceStatus.finished');
  await saveScreenshot(page, 'races-finished');
  await getButton(page, translateKey('raceList.map')).click();
  await saveScreenshot(page, 'races-map');
});

test('race detail', async ({page}) => {
  await openAsFancier(page, `races/${SEEDED_RACE_IDS.liveFinal}`);
  await saveScreenshot(page, 'race-detail-live');
  await openApp(page, `races/${SEEDED_RACE_IDS.clubClassic}`);
  await getVisibleText(
    page,
    translateKey('raceDetail.firstArrivals'),
  ).waitFor();
  await saveScreenshot(page, 'race-detail-upcoming');
  await getButton(page, translateKey('results.title')).click();
  await saveScreenshot(page, 'results-empty');
  await openApp(page, `races/${SEEDED_RACE_IDS.cancelled}`);
  await saveScreenshot(page, 'race-detail-cancelled');
});

test('race detail of its organizer', async ({page}) => {
  await openApp(
    page,
    `races/${SEEDED_RACE_IDS.semiFinal}`,
    await createSession(TEST_EMAILS.organizer),
  );
  await saveScreenshot(page, 'race-detail-organizer');
  await setDeviceState(page, {isOnline: false, hasMapTiles: false});
  await saveScreenshot(page, 'race-detail-offline');
});

test('race detail while loading', async ({page}) => {
  await page.route(`${API_URL}/races/*`, () => undefined);
  await openApp(page, `races/${SEEDED_RACE_IDS.liveFinal}`);
  await saveScreenshot(page, 'race-detail-loading', {isLoading: true});
});

test('live results', async ({page}) => {
  await openAsFancier(page, `races/${SEEDED_RACE_IDS.liveFinal}/results`);
  await getVisibleText(page, translateKey('results.yourBirds')).waitFor();
  await saveScreenshot(page, 'results-live');
  await selectTab(page, 'results.filters.mine');
  await saveScreenshot(page, 'results-mine');
  await selectTab(page, 'results.filters.all');
  await page.getByRole('searchbox').fill('0123467');
  await getVisibleText(page, translateKey('results.noMatchTitle')).waitFor();
  await saveScreenshot(page, 'results-no-match');
  await openApp(page, `races/${SEEDED_RACE_IDS.liveSprint}/results`);
  await saveScreenshot(page, 'results-prize-line');
});

test('finished results', async ({page}) => {
  await openAsFancier(
    page,
    `races/${SEEDED_RACE_IDS.grandNational}/results?search=Li Wei`,
  );
  await getVisibleText(page, translateKey('results.yourBirds')).waitFor();
  await saveScreenshot(page, 'results-search');
  await getVisibleText(page, '2025-01-0871219').click();
  await page.getByRole('dialog').waitFor();
  await saveScreenshot(page, 'results-sheet');
});

test('basketing list', async ({page}) => {
  await openApp(page, `races/${SEEDED_RACE_IDS.liveFinal}/entries`);
  await saveScreenshot(page, 'race-entries');
  await getVisibleText(page, '2026-01-0123456').click();
  await page.getByRole('dialog').waitFor();
  await saveScreenshot(page, 'race-entries-sheet');
  await page
    .getByRole('button', {
      name: translateKey('raceEntries.ownerBirds', {owner: 'Li Wei'}),
    })
    .click();
  await page.getByRole('dialog').waitFor({state: 'hidden'});
  await saveScreenshot(page, 'race-entries-owner');
});
