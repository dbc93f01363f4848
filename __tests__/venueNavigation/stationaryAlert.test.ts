import {platform} from '../support/environment';
import {
  advanceClock,
  getNotificationTitles,
  MINUTE_MS,
  moveTo,
  setForeground,
  startSession,
} from './sessionHarness';

describe('while stationary', () => {
  beforeEach(() => startSession());

  it('asks nothing after 14 minutes', async () => {
    await advanceClock(14 * MINUTE_MS);

    expect(getNotificationTitles()).not.toContain('Stop navigation?');
  });

  it('asks after 15 minutes despite GPS jitter', async () => {
    for (const northM of [30, -25, 40, -35, 20]) {
      moveTo(10, northM);
      await advanceClock(3 * MINUTE_MS);
    }

    expect(getNotificationTitles()).toContain('Stop navigation?');
  });

  it('does not count a distant inaccurate fix as movement', async () => {
    await advanceClock(10 * MINUTE_MS);
    moveTo(0, 900, {accuracyM: 600});

    await advanceClock(5 * MINUTE_MS);

    expect(getNotificationTitles()).toContain('Stop navigation?');
  });

  it('asks only once', async () => {
    const showNotification = jest.spyOn(
      platform.notifications,
      'showNotification',
    );

    await advanceClock(15 * MINUTE_MS);
    await advanceClock(15 * MINUTE_MS);

    expect(showNotification).toHaveBeenCalledTimes(1);
  });

  it('withdraws the question when the user moves', async () => {
    await advanceClock(15 * MINUTE_MS);

    moveTo(0, 200);

    expect(getNotificationTitles()).not.toContain('Stop navigation?');
  });

  it('withdraws the question on Keep going', async () => {
    await advanceClock(15 * MINUTE_MS);

    await platform.notifications.pressAction('continueNavigation');

    expect(getNotificationTitles()).toEqual([
      '1.0 km · Turn right onto Xiji Road',
    ]);
  });

  it('asks again 15 minutes after Keep going', async () => {
    await advanceClock(15 * MINUTE_MS);
    await platform.notifications.pressAction('continueNavigation');

    await advanceClock(15 * MINUTE_MS);

    expect(getNotificationTitles()).toContain('Stop navigation?');
  });
});

it('does not count a pause as stationary time', async () => {
  const showNotification = jest.spyOn(
    platform.notifications,
    'showNotification',
  );
  await startSession({isBackgroundAllowed: false});
  await setForeground(false);

  await advanceClock(20 * MINUTE_MS);
  await setForeground(true);

  expect(showNotification).not.toHaveBeenCalled();
});
