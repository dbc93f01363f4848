import {restorePersistedStores} from '../../src/store/restorePersistedStores';
import {
  cleanUpInterruptedSession,
  startNavigation,
  stopNavigation,
} from '../../src/store/venueNavigation/navigationController';
import {getStatus} from '../../src/store/venueNavigation/navigationRules';
import {sessionRecordStore} from '../../src/store/venueNavigation/navigationStore';
import {api, platform} from '../support/environment';
import {
  advanceClock,
  getEnding,
  getNotifications,
  getNotificationTitles,
  getSession,
  getWatchCount,
  MINUTE_MS,
  moveTo,
  setForeground,
  startSession,
} from './sessionHarness';
import {createPoint, VENUE} from './testRoute';

const RELEASED = {
  watchCount: 0,
  isServiceRunning: false,
  notificationCount: 0,
  hasRecord: false,
};
const HELD = {
  watchCount: 1,
  isServiceRunning: true,
  notificationCount: 1,
  hasRecord: true,
};

function getResources() {
  return {
    watchCount: getWatchCount(),
    isServiceRunning:
      platform.notifications.store.getState().isForegroundServiceRunning,
    notificationCount: getNotifications().length,
    hasRecord: sessionRecordStore.getState().record !== null,
  };
}

describe('stopping', () => {
  it('releases everything on Stop', async () => {
    await startSession();

    await stopNavigation();

    expect(getEnding()).toBe('stopped');
    expect(getResources()).toEqual(RELEASED);
  });

  it("releases everything on the notification's Stop in the background", async () => {
    await startSession();
    await setForeground(false);

    await platform.notifications.pressAction('stopNavigation');

    expect(getEnding()).toBe('stopped');
    expect(getResources()).toEqual(RELEASED);
  });

  it('removes the stationary question as well', async () => {
    await startSession();
    await advanceClock(15 * MINUTE_MS);

    await platform.notifications.pressAction('stopNavigation');

    expect(getResources()).toEqual(RELEASED);
  });

  it('stays released after a stop during a route request', async () => {
    startNavigation(VENUE, {isBackgroundAllowed: true});
    moveTo(0, 10);

    await stopNavigation();
    await advanceClock(MINUTE_MS);

    expect(getResources()).toEqual(RELEASED);
  });

  it('keeps one watch and one notification when another venue replaces the session', async () => {
    await startSession();

    await startSession({venue: {...VENUE, id: 'other', name: 'Daxing Club'}});

    expect(getResources()).toEqual(HELD);
    expect(getNotifications()[0]?.body).toContain('To Daxing Club');
  });
});

describe('arrival', () => {
  it('continues 51 m from the venue', async () => {
    await startSession();

    moveTo(500, 1449);

    expect(getResources()).toEqual(HELD);
  });

  it('releases everything 50 m from the venue', async () => {
    await startSession();

    moveTo(500, 1450);

    expect(getEnding()).toBe('arrived');
    expect(getResources()).toEqual(RELEASED);
  });

  it('releases everything when it starts at the venue', async () => {
    moveTo(500, 1500);

    await startSession();

    expect(getEnding()).toBe('arrived');
    expect(getResources()).toEqual(RELEASED);
  });

  it('ignores an inaccurate fix at the venue', async () => {
    await startSession();

    moveTo(500, 1500, {accuracyM: 900});

    expect(getResources()).toEqual(HELD);
  });

  it('continues when the nearest road to a distant user is the one at the venue', async () => {
    api.routing.records.route = {
      points: [createPoint(500, 1500)],
      steps: [],
      distanceM: 0,
      etaS: 0,
    };

    await startSession();

    expect(getResources()).toEqual(HELD);
  });

  it('arrives at the end of a route that stops 200 m short of the venue', async () => {
    await startSession({venue: {...VENUE, ...createPoint(700, 1500)}});

    moveTo(500, 1490);

    expect(getEnding()).toBe('arrived');
  });

  it('continues past the end of a route that stops 1 km short of the venue', async () => {
    await startSession({venue: {...VENUE, ...createPoint(1500, 1500)}});

    [500, 600, 700, 800, 1300].forEach(eastM => moveTo(eastM, 1500));

    expect(getStatus(getSession())).toBe('pastRouteEnd');
  });
});

describe('timeout', () => {
  it('continues after 2 h 59 min', async () => {
    await startSession();

    await advanceClock(179 * MINUTE_MS);

    expect(getWatchCount()).toBe(1);
  });

  it('releases everything after 3 h, without a new fix', async () => {
    await startSession();

    await advanceClock(180 * MINUTE_MS);

    expect(getEnding()).toBe('timedOut');
    expect(getResources()).toEqual(RELEASED);
  });

  it('tells a user who is not looking at the app', async () => {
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
    expect(getResources()).toEqual(RELEASED);
  });
});

it('releases everything when no route exists', async () => {
  api.routing.records.route = undefined;

  await startSession();

  expect(getEnding()).toBe('noRoute');
  expect(getResources()).toEqual(RELEASED);
});

describe('launch', () => {
  async function storeKilledSession(ageMs: number) {
    const record = {venue: VENUE, startedAtMs: Date.now() - ageMs};
    await platform.keyValueStorage.setItem(
      'navigationSession',
      JSON.stringify({version: 1, state: {record}}),
    );
    await platform.notifications.showOngoingNotification({
      id: 'navigation',
      title: '350 m',
      body: '',
      channel: {id: 'navigation', name: 'Navigation'},
    });
    await restorePersistedStores();
  }

  it('releases what a killed app left behind', async () => {
    await storeKilledSession(MINUTE_MS);

    await cleanUpInterruptedSession();

    expect(getEnding()).toBe('interrupted');
    expect(getResources()).toEqual(RELEASED);
  });

  it('cleans up silently when the killed session is over 3 h old', async () => {
    await storeKilledSession(181 * MINUTE_MS);

    await cleanUpInterruptedSession();

    expect(getEnding()).toBeUndefined();
    expect(getResources()).toEqual(RELEASED);
  });

  it('keeps a session that outlived the Android activity', async () => {
    await startSession();
    await restorePersistedStores();

    await cleanUpInterruptedSession();

    expect(getResources()).toEqual(HELD);
  });
});
