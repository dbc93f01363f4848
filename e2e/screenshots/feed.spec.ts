import type {Page} from '@playwright/test';
import {TEST_EMAILS} from '../../dev/testAccounts';
import type {Post} from '../../src/services/api/generated';
import {API_URL} from '../support/addresses';
import {createNewUserSession, createSession} from '../support/api';
import {
  getButton,
  getField,
  getVisibleText,
  openApp,
  setDeviceState,
  test,
} from '../support/app';
import {chooseSamplePhotos} from '../support/feed';
import {saveScreenshot, translateKey} from '../support/screenshots';

function pressButton(page: Page, key: string, values = {}) {
  return getButton(page, translateKey(key, values)).first().click();
}

function selectFollowing(page: Page) {
  return page
    .getByRole('tab', {name: translateKey('feed.tabs.following')})
    .click();
}

async function findSeededPost(photoCount: number): Promise<Post> {
  const {items} = await (await fetch(`${API_URL}/posts`)).json();
  return items.findLast((post: Post) => post.photoUrls.length === photoCount);
}

test('circle', async ({page}) => {
  await openApp(page, 'circle', await createSession(TEST_EMAILS.fancier));
  await saveScreenshot(page, 'circle');
  await pressButton(page, 'feed.photoPosition', {position: 2, total: 3});
  await saveScreenshot(page, 'photo-viewer');
  await pressButton(page, 'common.close');
  await pressButton(page, 'comments.count', {count: 4});
  await saveScreenshot(page, 'post-detail');
  await setDeviceState(page, {isOnline: false});
  await getField(page, translateKey('comments.placeholder')).fill(
    'Two more of mine have just trapped.',
  );
  await pressButton(page, 'comments.send');
  await saveScreenshot(page, 'post-detail-offline');
});

test('circle states', async ({page}) => {
  await page.route(`${API_URL}/posts?*`, () => undefined);
  await openApp(page, 'circle');
  await saveScreenshot(page, 'circle-loading', {isLoading: true});
  await selectFollowing(page);
  await saveScreenshot(page, 'circle-following-visitor');
  await page.route(`${API_URL}/posts?*`, route => route.abort());
  await openApp(page, 'circle', await createSession(TEST_EMAILS.newcomer));
  await saveScreenshot(page, 'circle-error');
  await page.unrouteAll();
  await selectFollowing(page);
  await saveScreenshot(page, 'circle-following-empty');
});

test('photo grids', async ({page}) => {
  for (const photoCount of [1, 4, 7, 9]) {
    await openApp(page, `posts/${(await findSeededPost(photoCount)).id}`);
    await saveScreenshot(page, `post-photos-${photoCount}`);
  }
});

test('compose', async ({page}) => {
  await openApp(page, 'circle', await createSession(TEST_EMAILS.fancier));
  await pressButton(page, 'compose.title');
  await saveScreenshot(page, 'compose-empty');
  await getField(page, translateKey('compose.text')).fill(
    'Silver Arrow is home, 4th!',
  );
  await chooseSamplePhotos(
    getButton(page, translateKey('compose.addPhotos')),
    2,
  );
  await page
    .getByRole('button', {name: translateKey('compose.tagPigeon')})
    .click();
  await saveScreenshot(page, 'compose-pigeons');
  await page.getByRole('searchbox').fill('silver');
  await page.getByRole('radio', {name: 'Silver Arrow'}).click();
  await saveScreenshot(page, 'compose');
  await setDeviceState(page, {isOnline: false});
  await pressButton(page, 'compose.submit');
  await getVisibleText(page, translateKey('offline.waitingToSend')).waitFor();
  await saveScreenshot(page, 'circle-waiting');
  await page.route(`${API_URL}/posts/*`, () => undefined);
  const publication = page.waitForRequest(`${API_URL}/posts/*`);
  await setDeviceState(page, {isOnline: true});
  await publication;
  await saveScreenshot(page, 'circle-publishing', {isLoading: true});
});

test('compose as an organizer', async ({page}) => {
  await openApp(page, 'compose', await createSession(TEST_EMAILS.organizer));
  await pressButton(page, 'compose.postAs');
  await page.getByRole('radio', {name: 'Jingyun One-Loft'}).click();
  await chooseSamplePhotos(
    getButton(page, translateKey('compose.addPhotos')),
    10,
  );
  await getVisibleText(page, '9 / 9').waitFor();
  await saveScreenshot(page, 'compose-photo-limit');
});

test('profile and moderation', async ({page}) => {
  const {author} = await findSeededPost(5);
  await openApp(page, `users/${author.id}`, await createNewUserSession());
  await saveScreenshot(page, 'user-profile');
  await pressButton(page, 'moderation.menu.user', {name: author.displayName});
  await saveScreenshot(page, 'content-menu');
  await pressButton(page, 'moderation.report.user');
  await saveScreenshot(page, 'report-reasons');
  await page.getByRole('radio').first().click();
  await pressButton(page, 'moderation.menu.user', {name: author.displayName});
  await pressButton(page, 'moderation.blockPerson');
  await saveScreenshot(page, 'block-confirmation');
  await pressButton(page, 'moderation.block');
  await getVisibleText(page, translateKey('profile.blockedTitle')).waitFor();
  await saveScreenshot(page, 'user-profile-blocked');
  await openApp(page, 'me/blocked');
  await saveScreenshot(page, 'blocked-users');
});

test('account and legal pages', async ({page}) => {
  await openApp(page, 'me/edit', await createSession(TEST_EMAILS.organizer));
  await saveScreenshot(page, 'edit-profile');
  await pressButton(page, 'accountDeletion.title');
  await saveScreenshot(page, 'delete-account');
  await openApp(page, 'rules');
  await saveScreenshot(page, 'community-rules');
  await openApp(page, 'privacy');
  await getVisibleText(
    page,
    translateKey('legal.writeToUs'),
  ).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'privacy-notice');
});
