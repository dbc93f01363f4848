import {randomUUID} from 'node:crypto';
import type {Page} from '@playwright/test';
import {TEST_EMAILS} from '../../dev/testAccounts';
import {API_URL} from '../support/addresses';
import {createSession} from '../support/api';
import {
  getButton,
  getField,
  getVisibleText,
  openApp,
  setDeviceState,
  test,
} from '../support/app';
import {saveScreenshot, translateKey} from '../support/screenshots';
import {SEEDED_RACE_IDS} from '../support/seededRaces';

const RACE_PATHS = {
  live: `races/${SEEDED_RACE_IDS.liveFinal}`,
  upcoming: `races/${SEEDED_RACE_IDS.clubClassic}`,
  distant: 'races/00000000-0000-4000-8000-000000000207',
  finished: `races/${SEEDED_RACE_IDS.semiFinal}`,
};
const WEATHER_URL_PATTERN = `${API_URL}/weather/**`;

function pressButton(page: Page, key: string, values = {}) {
  return getButton(page, translateKey(key, values)).click();
}

function waitForChips(page: Page) {
  return page
    .getByTestId(/weather-chip/)
    .filter({visible: true})
    .first()
    .waitFor();
}

async function openWeatherTable(page: Page) {
  await pressButton(page, 'weather.open');
  await page.getByRole('row').first().waitFor();
}

for (const status of ['live', 'upcoming', 'finished'] as const) {
  test(`weather of the ${status} race`, async ({page}) => {
    await openApp(page, RACE_PATHS[status]);
    await waitForChips(page);
    await saveScreenshot(page, `weather-chips-${status}`);
    await openWeatherTable(page);
    await saveScreenshot(page, `weather-race-${status}`);
  });
}

test('weather beyond the forecast', async ({page}) => {
  await openApp(page, RACE_PATHS.distant);
  await getButton(page, translateKey('weather.open')).waitFor();
  await getVisibleText(page, translateKey('weather.loading')).waitFor({
    state: 'hidden',
  });
  await saveScreenshot(page, 'weather-chips-beyond');
  await pressButton(page, 'weather.open');
  await saveScreenshot(page, 'weather-beyond');
});

test('weather loading', async ({page}) => {
  await page.route(WEATHER_URL_PATTERN, () => undefined);
  await openApp(page, RACE_PATHS.live);
  await getVisibleText(page, translateKey('weather.loading')).waitFor();
  await saveScreenshot(page, 'weather-chips-loading');
  await pressButton(page, 'weather.open');
  await page.getByRole('progressbar').waitFor();
  await saveScreenshot(page, 'weather-loading', {isLoading: true});
});

test('weather unavailable', async ({page}) => {
  await page.route(WEATHER_URL_PATTERN, route => route.abort());
  await openApp(page, RACE_PATHS.live);
  await getVisibleText(page, translateKey('weather.unavailable')).waitFor();
  await saveScreenshot(page, 'weather-chips-unavailable');
  await openApp(page, `${RACE_PATHS.live}/weather`);
  await getVisibleText(page, translateKey('weather.unavailable')).waitFor();
  await saveScreenshot(page, 'weather-unavailable');
});

test('weather older than three hours', async ({page}) => {
  await page.route(WEATHER_URL_PATTERN, async route => {
    const response = await route.fetch();
    const json = await response.json();
    json.weather.fetchedAt = new Date(Date.now() - 4 * 3_600_000).toISOString();
    await route.fulfill({response, json});
  });
  await openApp(page, RACE_PATHS.upcoming);
  await waitForChips(page);
  await saveScreenshot(page, 'weather-chips-stale');
  await openWeatherTable(page);
  await saveScreenshot(page, 'weather-stale');
});

test('saved lines', async ({page}) => {
  await openApp(page, 'lines', await createSession(TEST_EMAILS.fancier));
  await saveScreenshot(page, 'lines');
  await getVisibleText(page, 'Datong west line').click();
  await waitForChips(page);
  await saveScreenshot(page, 'line-detail-east');
  await pressButton(page, 'common.back');
  await getVisibleText(page, 'Julu long toss').click();
  await waitForChips(page);
  await saveScreenshot(page, 'line-detail');
  await openWeatherTable(page);
  await saveScreenshot(page, 'weather-along-line');
  await page.getByRole('radio', {name: /18:00/}).first().click();
  await saveScreenshot(page, 'weather-along-line-evening');
  await page.getByRole('slider').click();
  await pressButton(page, 'weather.showMap');
  await saveScreenshot(page, 'weather-along-line-map');
  await pressButton(page, 'common.back');
  await pressButton(page, 'lines.options', {name: 'Julu long toss'});
  await saveScreenshot(page, 'line-options');
  await pressButton(page, 'lines.adjust');
  await saveScreenshot(page, 'line-draw');
  await pressButton(page, 'lines.save');
  await saveScreenshot(page, 'line-name');
});

test('a first line', async ({page}) => {
  await openApp(page, 'lines', await createSession(TEST_EMAILS.newcomer));
  await saveScreenshot(page, 'lines-empty');
  await pressButton(page, 'lines.drawFirst');
  await saveScreenshot(page, 'line-draw-empty');
  for (const latitude of ['39.68', '39.6845']) {
    await page
      .getByRole('button', {name: translateKey('lines.typeCoordinates')})
      .first()
      .click();
    await getField(page, translateKey('pointPicker.axes.lat')).fill(latitude);
    await getField(page, translateKey('pointPicker.axes.lng')).fill('116.4');
    await pressButton(page, 'pointPicker.confirm');
  }
  await saveScreenshot(page, 'line-draw-too-short');
});

test('training releases', async ({page}) => {
  const session = await createSession(TEST_EMAILS.fancier);
  const releasePath = `/me/training-releases/${randomUUID()}`;
  await session.api.put(releasePath, {
    data: {
      releaseLat: 38.87,
      releaseLng: 115.46,
      releasedAt: new Date(Date.now() - 84 * 60_000).toISOString(),
      birdCount: 38,
    },
  });
  await openApp(page, 'training-releases', session);
  await saveScreenshot(page, 'training-releases');
  await setDeviceState(page, {isOnline: false});
  await session.api.delete(releasePath);
  await pressButton(page, 'trainingReleases.recordArrival');
  await page
    .getByRole('tab', {
      name: translateKey('trainingReleases.metrics.distanceM'),
    })
    .click();
  await saveScreenshot(page, 'training-releases-offline');
});

test('training release form', async ({page}) => {
  await openApp(
    page,
    'training-releases',
    await createSession(TEST_EMAILS.fancier),
  );
  await page.getByRole('button', {name: 'High cloud'}).click();
  await saveScreenshot(page, 'training-release-form');
});

test('a first training release', async ({page}) => {
  await openApp(
    page,
    'training-releases',
    await createSession(TEST_EMAILS.newcomer),
  );
  await saveScreenshot(page, 'training-releases-empty');
  await pressButton(page, 'trainingReleases.addFirst');
  await getField(page, translateKey('trainingReleases.birdCount')).fill('612');
  await pressButton(page, 'trainingReleases.save');
  await saveScreenshot(page, 'training-release-form-errors');
});
