import {expect, type Page} from '@playwright/test';
import {API_URL} from '../support/addresses';
import {createNewUserSession, type TestSession} from '../support/api';
import {
  getButton,
  getField,
  getVisibleText,
  openApp,
  setDeviceState,
  test,
} from '../support/app';
import {chooseSamplePhotos, getPostCard, publishPost} from '../support/feed';

/** Also blocks the API, so that no request can succeed by ignoring the connection state. */
async function setAirplaneMode(page: Page, isEnabled: boolean) {
  if (isEnabled) {
    await page.route(`${API_URL}/**`, route => route.abort());
  } else {
    await page.unroute(`${API_URL}/**`);
  }
  await setDeviceState(page, {isOnline: !isEnabled});
}

/** The query cache is written to storage at most once a second. */
async function waitForStoredCache(page: Page, expectedText: string) {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('queryCache') ?? ''))
    .toContain(expectedText);
}

async function listOwnPosts({api, user}: TestSession) {
  const response = await api.get(`/posts?authorUserId=${user.id}`);
  return (await response.json()).items;
}

test('acceptance check 9: the tenth photo is refused, and a post with nine appears at the top of All', async ({
  page,
}) => {
  const session = await createNewUserSession();
  await openApp(page, 'circle', session);
  await getButton(page, 'New post').click();
  await getField(page, 'Text').fill('Nine of the best');

  await chooseSamplePhotos(getButton(page, 'Add photos'), 10);

  await expect(
    getVisibleText(
      page,
      'A post can have up to 9 photos. The last one was not added.',
    ),
  ).toBeVisible();
  await expect(getButton(page, /^Remove photo/)).toHaveCount(9);

  await getButton(page, 'Post').click();

  const topCard = page.getByRole('article').first();
  await expect(topCard).toContainText('Nine of the best');
  await expect(
    topCard.getByRole('button', {name: 'Like, 0 likes'}),
  ).toBeVisible();
  await expect(topCard).toBeInViewport({ratio: 1});
  await expect(
    topCard.getByRole('button', {name: /^Photo \d of 9/}),
  ).toHaveCount(9);
  expect(await listOwnPosts(session)).toHaveLength(1);
});

test('acceptance check 12: a like in airplane mode shows at once, survives a reload and is saved after reconnecting', async ({
  page,
}) => {
  const author = await createNewUserSession('Gao Ling');
  await publishPost(author, 'Home before the rain');
  await openApp(page, 'circle', await createNewUserSession());
  const card = getPostCard(page, 'Home before the rain');
  const likedButton = card.getByRole('button', {name: 'Remove like, 1 like'});
  await waitForStoredCache(page, 'Home before the rain');
  await setAirplaneMode(page, true);

  await card.getByRole('button', {name: 'Like, 0 likes'}).click();

  await expect(likedButton).toBeVisible();

  await page.reload();

  await expect(likedButton).toBeVisible();
  expect(await listOwnPosts(author)).toMatchObject([{likeCount: 0}]);

  await setAirplaneMode(page, false);

  await expect.poll(() => listOwnPosts(author)).toMatchObject([{likeCount: 1}]);
  await expect(likedButton).toBeVisible();
});

test('a post written offline keeps its photos through a reload and publishes once', async ({
  page,
}) => {
  const session = await createNewUserSession();
  await openApp(page, 'compose', session);
  await setAirplaneMode(page, true);
  await getField(page, 'Text').fill('Written at the release site');
  await chooseSamplePhotos(getButton(page, 'Add photos'), 2);
  await getButton(page, 'Remove photo 2').waitFor();
  await getButton(page, 'Post').click();
  const card = getPostCard(page, 'Written at the release site');
  await expect(card).toContainText('Waiting to send');

  await page.reload();
  await expect(card).toContainText('Waiting to send');
  await setAirplaneMode(page, false);

  await expect(card.getByRole('button', {name: 'Like, 0 likes'})).toBeVisible();
  expect(await listOwnPosts(session)).toMatchObject([
    {photoUrls: [expect.any(String), expect.any(String)]},
  ]);
});
