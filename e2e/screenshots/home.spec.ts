import {TEST_EMAILS} from '../../dev/testAccounts';
import {createSession} from '../support/api';
import {openApp, setDeviceState, test} from '../support/app';
import {saveScreenshot} from '../support/screenshots';

const LIST_URL_PATTERN = /\/(races|news)\?/;

test('home', async ({page}) => {
  await openApp(page, '', await createSession(TEST_EMAILS.fancier));
  await saveScreenshot(page, 'home');
  await setDeviceState(page, {isOnline: false});
  await saveScreenshot(page, 'home-offline');
});

test('home of a visitor', async ({page}) => {
  await openApp(page, '');
  await saveScreenshot(page, 'home-visitor');
});

test('home of a newcomer', async ({page}) => {
  await openApp(page, '', await createSession(TEST_EMAILS.newcomer));
  await saveScreenshot(page, 'home-newcomer');
});

test('home on a new server', async ({page}) => {
  await page.route(LIST_URL_PATTERN, route =>
    route.fulfill({json: {items: [], nextCursor: null}}),
  );
  await openApp(page, '');
  await saveScreenshot(page, 'home-empty');
});

test('home while loading', async ({page}) => {
  await page.route(LIST_URL_PATTERN, () => undefined);
  await openApp(page, '');
  await saveScreenshot(page, 'home-loading', {isLoading: true});
});

test('home with an unreachable server', async ({page}) => {
  await page.route(LIST_URL_PATTERN, route => route.abort());
  await openApp(page, '');
  await saveScreenshot(page, 'home-error');
});
