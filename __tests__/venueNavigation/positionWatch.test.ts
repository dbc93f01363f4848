import {getStatus} from '../../src/store/venueNavigation/navigationRules';
import {platform} from '../support/environment';
import {
  advanceClock,
  getNotificationTitles,
  getSession,
  getWatchCount,
  MINUTE_MS,
  moveTo,
  setForeground,
  startSession,
} from './sessionHarness';

describe('in the background', () => {
  it('continues to guide with the permission', async () => {
    await startSession();
    await setForeground(false);

    moveTo(0, 900);

    expect(getNotificationTitles()).toEqual([
      '100 m · Turn right onto Xiji Road',
    ]);
  });

  it('stops location without the permission', async () => {
    await startSession({isBackgroundAllowed: false});

    await setForeground(false);

    expect(getWatchCount()).toBe(0);
    expect(getNotificationTitles()).toEqual([
      'Navigation paused · Open the app to continue.',
    ]);
  });

  it('resumes from the new position on return', async () => {
    await startSession({isBackgroundAllowed: false});
    await setForeground(false);
    moveTo(500, 1200);

    await setForeground(true);

    expect(getNotificationTitles()).toEqual(['300 m · Arrive at the venue']);
  });

  it('uses a permission that was granted in Settings during the session', async () => {
    await startSession({isBackgroundAllowed: false});
    await setForeground(false);
    platform.location.store.setState({backgroundPermission: 'granted'});
    await setForeground(true);

    await setForeground(false);

    expect(getWatchCount()).toBe(1);
  });
});

it('recovers when a watch was refused because location services were off', async () => {
  jest
    .spyOn(platform.location, 'watchPosition')
    .mockImplementationOnce(listener => {
      setTimeout(() => listener({failure: 'servicesOff'}), 0);
      return () => undefined;
    });
  await startSession();
  expect(getSession().locationFailure).toBe('servicesOff');

  await advanceClock(5000);

  expect(getStatus(getSession())).toBe('guiding');
});

it('keeps the same watch while the signal is lost', async () => {
  await startSession();
  const watchPosition = jest.spyOn(platform.location, 'watchPosition');
  platform.location.store.setState({failure: 'unavailable'});

  await advanceClock(MINUTE_MS);

  expect(watchPosition).not.toHaveBeenCalled();
});
