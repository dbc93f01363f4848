import {API_URL} from '../support/addresses';
import {getButton, getVisibleText, openApp, test} from '../support/app';
import {
  pressButton,
  saveScreenshot,
  translateKey,
} from '../support/screenshots';
import {SEEDED_RACE_IDS} from '../support/seededRaces';
import {openWeatherTable, waitForChips} from '../support/weather';

const RACE_PATHS = {
  live: `races/${SEEDED_RACE_IDS.liveFinal}`,
  upcoming: `races/${SEEDED_RACE_IDS.clubClassic}`,
  distant: 'races/00000000-0000-4000-8000-000000000207',
  finished: `races/${SEEDED_RACE_IDS.semiFinal}`,
};
const WEATHER_URL_PATTERN = `${API_URL}/weather/**`;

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
