import {expect, type Page} from '@playwright/test';
import {
  getButton,
  getVisibleText,
  openApp,
  setDeviceState,
  test,
} from '../support/app';
import {
  getRouteLine,
  moveTo,
  setLocationState,
  VENUE_PATH,
} from '../support/venueNavigation';

const BATTERY_WARNING =
  'Background navigation drains the battery. Stop it when you are done.';
const RELEASED = {
  watchCount: 0,
  isForegroundServiceRunning: false,
  notifications: [],
};

function readResources(page: Page) {
  return page.evaluate(() => ({
    ...window.fakePlatform.location.store.getState(),
    ...window.fakePlatform.notifications.store.getState(),
  }));
}

async function startNavigation(page: Page) {
  await getButton(page, 'Navigate').click();
  await getButton(page, 'Continue').click();
  await expect(getRouteLine(page)).toBeVisible();
}

test('acceptance check 10: navigation continues in the background until Stop', async ({
  page,
}) => {
  await openApp(page, VENUE_PATH);
  await startNavigation(page);

  await setDeviceState(page, {isForeground: false});

  await expect(getVisibleText(page, BATTERY_WARNING)).toBeVisible();
  expect(await readResources(page)).toMatchObject({
    watchCount: 1,
    isForegroundServiceRunning: true,
    notifications: [
      {
        isOngoing: true,
        title: '350 m · Turn right onto Xiji Road',
        body: expect.stringContaining(BATTERY_WARNING),
      },
    ],
  });

  await setDeviceState(page, {isForeground: true});
  await getButton(page, 'Stop').click();

  await expect(getButton(page, 'Navigate')).toBeVisible();
  expect(await readResources(page)).toMatchObject(RELEASED);
});

test('acceptance check 11: a denied permission shows the Settings link and no route', async ({
  page,
}) => {
  await openApp(page, VENUE_PATH);
  await setLocationState(page, {foregroundPermission: 'denied'});

  await getButton(page, 'Navigate').click();

  await expect(
    getVisibleText(page, 'Location needed to navigate'),
  ).toBeVisible();
  await expect(getRouteLine(page)).toHaveCount(0);
  await page.getByRole('link', {name: 'Settings'}).click();
  expect(await readResources(page)).toMatchObject({
    ...RELEASED,
    settingsOpenCount: 1,
  });
});

test.describe('with the control panel', () => {
  test.use({viewport: {width: 900, height: 900}, isMobile: false});

  test('a simulated drive reaches the venue and stops by itself', async ({
    page,
  }) => {
    await openApp(page, VENUE_PATH);
    await moveTo(page, 39.794, 116.797);
    await startNavigation(page);

    await page.getByLabel('Drive the route').selectOption('Fast-forward');

    await expect(getVisibleText(page, 'You have arrived')).toBeVisible();
    expect(await readResources(page)).toMatchObject(RELEASED);
  });
});
