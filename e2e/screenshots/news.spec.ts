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

test("an organizer's article", async ({page}) => {
  await openApp(page, 'news');
  await saveScreenshot(page, 'news-list');
  await getButton(page, /^Autumn Final: what visitors/).click();
  await getButton(page, translateKey('common.share')).waitFor();
  await saveScreenshot(page, 'news-detail');
  await page.mouse.wheel(0, 5000);
  await saveScreenshot(page, 'news-detail-end');
});

test('a guide', async ({page}) => {
  await openApp(page, 'news');
  await page
    .getByRole('tab', {name: translateKey('news.filters.guide')})
    .click();
  await saveScreenshot(page, 'news-guides');
  await page
    .getByRole('button', {name: translateKey('news.sources.guide')})
    .first()
    .click();
  await getButton(page, translateKey('common.share')).waitFor();
  await saveScreenshot(page, 'news-guide');
  await page.mouse.wheel(0, 950);
  await saveScreenshot(page, 'news-guide-body');
});

test('news editor', async ({page}) => {
  await openApp(
    page,
    'console/news',
    await createSession(TEST_EMAILS.organizer),
  );
  await saveScreenshot(page, 'news-console');
  await getButton(page, /^Autumn Final/).click();
  await getField(page, translateKey('newsEditor.headline')).waitFor();
  await saveScreenshot(page, 'news-form');
  await page
    .getByRole('tab', {name: translateKey('newsEditor.modes.preview')})
    .click();
  await saveScreenshot(page, 'news-form-preview');
});

test('news editor without articles', async ({page}) => {
  await page.route(`${API_URL}/news?*`, route =>
    route.fulfill({json: {items: [], nextCursor: null}}),
  );
  await openApp(
    page,
    'console/news',
    await createSession(TEST_EMAILS.organizer),
  );
  await saveScreenshot(page, 'news-console-empty');
  await getButton(page, translateKey('newsEditor.writeFirst')).click();
  await setDeviceState(page, {isOnline: false});
  await getVisibleText(page, translateKey('offline.needsConnection')).waitFor();
  await saveScreenshot(page, 'news-form-offline');
});
