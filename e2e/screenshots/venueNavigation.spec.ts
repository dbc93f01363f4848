import type {Page} from '@playwright/test';
import {
  getButton,
  getVisibleText,
  openApp,
  setDeviceState,
  test,
} from '../support/app';
import {
  pressButton,
  saveScreenshot,
  translateKey,
} from '../support/screenshots';
import {
  getRouteLine,
  moveTo,
  setLocationState,
  VENUE_PATH,
} from '../support/venueNavigation';

async function saveState(page: Page, textKey: string, name: string) {
  await getVisibleText(page, translateKey(`navigation.${textKey}`)).waitFor();
  await saveScreenshot(page, `navigation-${name}`);
}

test.beforeEach(async ({page}) => {
  await openApp(page, VENUE_PATH);
  await setLocationState(page, {backgroundPermission: 'granted'});
});

test('guidance', async ({page}) => {
  await pressButton(page, 'navigation.navigate');
  await getRouteLine(page).waitFor();
  await moveTo(page, 39.7461, 116.7648);
  await saveState(page, 'then', 'guidance');
  await pressButton(page, 'navigation.showWholeRoute');
  await saveState(page, 'then', 'overview');
  await pressButton(page, 'navigation.directions');
  await saveState(page, 'directions', 'directions');
  await pressButton(page, 'common.close');
  await moveTo(page, 39.8, 116.8);
  await saveState(page, 'endings.arrived.title', 'arrived');
});

test('other screens', async ({page}) => {
  await pressButton(page, 'navigation.navigate');
  await getRouteLine(page).waitFor();
  await pressButton(page, 'common.back');
  await saveState(page, 'resume', 'bar-organizer');
  await pressButton(page, 'common.back');
  await saveScreenshot(page, 'navigation-bar-home');
  await openApp(page, 'me');
  await saveState(page, 'endings.interrupted.title', 'interrupted');
  await openApp(page, 'navigation');
  await saveState(page, 'noSession.title', 'no-session');
});

test('permissions', async ({page}) => {
  await setLocationState(page, {foregroundPermission: 'denied'});
  await pressButton(page, 'navigation.navigate');
  await saveState(page, 'locationNeeded.permissionDenied', 'denied');
  await setLocationState(page, {
    foregroundPermission: 'precise',
    backgroundPermission: 'requestable',
    failure: 'servicesOff',
  });
  await pressButton(page, 'navigation.navigate');
  await getButton(page, translateKey('navigation.disclosure.decline')).click({
    trial: true,
  });
  await saveScreenshot(page, 'navigation-disclosure', {isLoading: true});
  await pressButton(page, 'navigation.disclosure.decline');
  await saveState(page, 'locationNeeded.servicesOff', 'location-off');
});

test('without a route', async ({page}) => {
  await getButton(page, translateKey('navigation.navigate')).waitFor();
  await setDeviceState(page, {isOnline: false});
  await pressButton(page, 'navigation.navigate');
  await saveState(page, 'status.routeUnavailable.title', 'route-unavailable');
  await moveTo(page, 51.5, -0.12);
  await setDeviceState(page, {isOnline: true});
  await saveState(page, 'endings.noRoute.title', 'no-route');
});

test('off the route, stationary and timed out', async ({page}) => {
  await pressButton(page, 'navigation.navigate');
  await getRouteLine(page).waitFor();
  await setDeviceState(page, {clockOffsetMs: 16 * 60_000});
  await moveTo(page, 39.745, 116.765);
  await saveState(page, 'stationary.title', 'stationary');
  await pressButton(page, 'navigation.stationary.continue');
  await setDeviceState(page, {isOnline: false});
  for (const lng of [116.7638, 116.7636, 116.7634]) {
    await moveTo(page, 39.747, lng, 320);
  }
  await saveState(page, 'status.offRoute.title', 'offline');
  // The handler never responds, so the request stays pending.
  await page.route('**/route?*', () => undefined);
  await setDeviceState(page, {isOnline: true});
  await saveState(page, 'status.rerouting.title', 'rerouting');
  await setDeviceState(page, {clockOffsetMs: 180 * 60_000});
  await saveState(page, 'endings.timedOut.title', 'timed-out');
});
