import {randomUUID} from 'node:crypto';
import {TEST_EMAILS} from '../../dev/testAccounts';
import {createSession} from '../support/api';
import {getField, openApp, setDeviceState, test} from '../support/app';
import {
  pressButton,
  saveScreenshot,
  translateKey,
} from '../support/screenshots';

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
