import {platform} from '../support/environment';
import {
  advanceClock,
  getEnding,
  getNotificationTitles,
  getWatchCount,
  MINUTE_MS,
  setForeground,
  startSession,
} from './sessionHarness';
import {getResources, NO_RESOURCES} from './sessionResources';

it('continues after 2 h 59 min', async () => {
  await startSession();

  await advanceClock(179 * MINUTE_MS);

  expect(getWatchCount()).toBe(1);
});

it('releases everything after 3 h, without a new fix', async () => {
  await startSession();

  await advanceClock(180 * MINUTE_MS);

  expect(getEnding()).toBe('timedOut');
  expect(getResources()).toEqual(NO_RESOURCES);
});

it('posts a notification when it times out in the background', async () => {
  await startSession();
  await setForeground(false);

  await advanceClock(180 * MINUTE_MS);

  expect(getNotificationTitles()).toEqual(['Navigation ended']);
});

it('ends on return to an app that was suspended for 3 h', async () => {
  await startSession({isBackgroundAllowed: false});
  await setForeground(false);
  platform.device.setState({clockOffsetMs: 180 * MINUTE_MS});

  await setForeground(true);

  expect(getEnding()).toBe('timedOut');
  expect(getResources()).toEqual(NO_RESOURCES);
});
