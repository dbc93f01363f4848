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
import {createPublishedRace, importCsv, setRaceStatus} from '../support/races';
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

test('races while loading', async ({page}) => {
  await page.route(`${API_URL}/races?*`, () => undefined);
  await openApp(page, 'races');
  await saveScreenshot(page, 'races-loading', {isLoading: true});
});

test('races on a new server', async ({page}) => {
  await page.route(`${API_URL}/races?*`, route =>
    route.fulfill({json: {items: [], nextCursor: null}}),
  );
  await openApp(page, 'races');
  await saveScreenshot(page, 'races-empty');
});

test('race detail', async ({page}) => {
  await openAsFancier(page, `races/${SEEDED_RACE_IDS.liveFinal}`);
  await page.getByText(translateKey('units.mps')).first().waitFor();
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
  await getVisibleText(
    page,
    translateKey('claims.claimable', {count: 3}),
  ).waitFor();
  await saveScreenshot(page, 'results-search');
  await getVisibleText(page, '2025-01-0871219').click();
  await page.getByRole('dialog').waitFor();
  await saveScreenshot(page, 'results-sheet');
});

test('provisional results with long names', async ({page}) => {
  const organizer = await createSession(TEST_EMAILS.organizer);
  const race = await createPublishedRace(organizer, {
    name: 'Beijing–Tianjin–Hebei International Invitational Autumn Final',
    releaseSiteName: 'Hebi Qibin Motorway Service Area',
    prizeCount: 4,
    speedDecimalCount: 4,
  });
  await importCsv(
    organizer,
    race.id,
    'results',
    'rank,ring,owner,arrival\n1,NL14-1234567,Van den Berg and Sons Racing Partnership,12:40\n2,2024-10-0700002,Chen Lei,12:50',
  );
  await organizer.api.post(`/races/${race.id}/results`, {
    data: {
      rows: Array.from({length: 40}, (_, index) => ({
        ringNumber: `2024-10-08000${10 + index}`,
        ownerName: 'Wang Fang',
        arrivalAt: `2025-11-15T13:${10 + index}:00+08:00`,
      })),
    },
  });
  await setRaceStatus(organizer, race.id, 'finished');
  await openApp(page, `races/${race.id}`);
  await saveScreenshot(page, 'race-detail-long-name');
  await getButton(page, translateKey('results.title')).click();
  await getVisibleText(page, 'NL-14-1234567').waitFor();
  await saveScreenshot(page, 'results-provisional');
  await getVisibleText(page, 'NL-14-1234567').hover();
  await page.mouse.wheel(0, 1800);
  await getButton(page, translateKey('results.scrollToTop')).waitFor();
  await saveScreenshot(page, 'results-scrolled');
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
