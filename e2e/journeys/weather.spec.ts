import {randomUUID} from 'node:crypto';
import {expect, type Page} from '@playwright/test';
import {TEST_EMAILS} from '../../dev/testAccounts';
import {API_URL} from '../support/addresses';
import {createNewUserSession, createSession} from '../support/api';
import {
  completeSignIn,
  getButton,
  getField,
  getVisibleText,
  openApp,
  test,
  typePoint,
} from '../support/app';
import {createPublishedRace} from '../support/races';

// One degree of latitude is 111,195 m.
const LATITUDES = {
  origin: 37,
  after500M: 37.004497,
  after1Km: 37.008993,
  after300Km: 39.697961,
};

async function typeLineEnd(page: Page, rowName: RegExp, latitude: number) {
  await getButton(page, rowName).click();
  await typePoint(page, String(latitude), '116');
}

async function saveLineAs(page: Page, name: string) {
  await getButton(page, 'Save line').click();
  await getField(page, 'Line name').fill(name);
  await getButton(page, 'Save').click();
}

test('acceptance check 3: a 1 km line is saved and a 0.5 km line is refused', async ({
  page,
}) => {
  const session = await createNewUserSession();
  await openApp(page, 'lines/draw', session);

  await typeLineEnd(page, /^Release:/, LATITUDES.origin);
  await typeLineEnd(page, /^End point:/, LATITUDES.after500M);

  await expect(
    getVisibleText(page, 'Points must be at least 1 km apart.'),
  ).toBeVisible();
  await expect(getButton(page, 'Save line')).toBeDisabled();

  await typeLineEnd(page, /^End point:/, LATITUDES.after1Km);
  await saveLineAs(page, 'One kilometre');

  await expect(
    page.getByRole('heading', {name: 'One kilometre'}),
  ).toBeVisible();
  const response = await session.api.get('/me/lines');
  expect((await response.json()).items).toMatchObject([
    {name: 'One kilometre', distanceM: 1000},
  ]);
});

test('acceptance check 4: a saved 300 km line has seven sample rows', async ({
  page,
}) => {
  const session = await createNewUserSession();
  await session.api.put(`/me/lines/${randomUUID()}`, {
    data: {
      name: 'Long toss',
      startLat: LATITUDES.origin,
      startLng: 116,
      endLat: LATITUDES.after300Km,
      endLng: 116,
    },
  });
  await openApp(page, 'lines', session);

  await getButton(page, /^Long toss/).click();
  await getButton(page, 'Weather').click();

  const distanceCells = page.getByRole('row').locator('> :first-child');
  await expect(distanceCells).toHaveText([
    '0',
    '50',
    '100',
    '150',
    '200',
    '250',
    '300',
  ]);
});

test('a visitor draws a line, signs in and sees its weather', async ({
  page,
}) => {
  await openApp(page, 'lines/draw');
  await page
    .getByTestId('map')
    .last()
    .click({position: {x: 120, y: 420}});
  await page
    .getByTestId('map')
    .last()
    .click({position: {x: 200, y: 200}});
  await saveLineAs(page, 'First line');

  await completeSignIn(page, (await createNewUserSession()).user.authSubject);

  await expect(page.getByRole('heading', {name: 'First line'})).toBeVisible();
  await expect(page.getByTestId(/weather-chip/).first()).toBeVisible();
});

test('dragging a pin changes the bearing', async ({page}) => {
  await openApp(page, 'lines/draw');
  const map = page.getByTestId('map').last();
  await map.click({position: {x: 100, y: 400}});
  await map.click({position: {x: 200, y: 200}});

  await page
    .getByTestId('map-marker-start')
    .dragTo(map, {targetPosition: {x: 200, y: 400}});

  await expect(getVisibleText(page, '0°')).toBeVisible();
});

test('the point picker splits a coordinate pair when its field loses focus', async ({
  page,
}) => {
  await openApp(page, 'pick-point/release');

  await getField(page, 'Latitude').fill('37.22, 115.04');
  await getField(page, 'Latitude').blur();

  await expect(getField(page, 'Longitude')).toHaveValue('115.040000');
});

test.describe('while the forecast source fails', () => {
  test.beforeEach(({request}) =>
    request.put(`${API_URL}/dev/forecast`, {data: {isAvailable: false}}),
  );
  test.afterEach(({request}) =>
    request.put(`${API_URL}/dev/forecast`, {data: {isAvailable: true}}),
  );

  test('acceptance check 5: Race Detail draws the line and says that weather is unavailable', async ({
    page,
  }) => {
    // No other race starts here, so the server has no stored forecast to fall back on.
    const race = await createPublishedRace(
      await createSession(TEST_EMAILS.organizer),
      {releaseLat: 35.31, releaseLng: 116.07},
    );

    await openApp(page, `races/${race.id}`);

    await expect(getVisibleText(page, 'Weather unavailable')).toBeVisible();
    await expect(page.getByTestId('map-polyline-line').last()).toBeVisible();
  });
});
