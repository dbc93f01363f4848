import {createProblemResponse, handleOperation} from '../../dev/api/handler';
import {setLanguage} from '../../src/store/settingsStore';
import {getStatus} from '../../src/store/venueNavigation/navigationRules';
import {
  describeRemainingTrip,
  formatRoadDistance,
} from '../../src/store/venueNavigation/navigationText';
import {
  api,
  apiServer,
  platform,
  requestLog,
  setClock,
} from '../support/environment';
import {
  advanceClock,
  getNotifications,
  getNotificationTitles,
  getSession,
  MINUTE_MS,
  moveTo,
  startSession,
  waitForRouteResponse,
} from './sessionHarness';

async function leaveRoute() {
  [-100, -150, -200].forEach(eastM => moveTo(eastM, 500, {headingDeg: 270}));
  await waitForRouteResponse();
}

describe('on the route', () => {
  it('posts the next turn, the battery warning and Stop', async () => {
    await startSession();

    moveTo(0, 650);

    expect(getNotifications()).toMatchObject([
      {
        isOngoing: true,
        title: '350 m · Turn right onto Xiji Road',
        body: 'To Jingyun One-Loft\nBackground navigation drains the battery. Stop it when you are done.',
        linkPath: 'navigation',
        actions: [{label: 'Stop'}],
      },
    ]);
  });

  it('advances to the next maneuver after a turn', async () => {
    await startSession();

    moveTo(100, 1000);

    expect(getNotificationTitles()).toEqual([
      '400 m · Turn left onto Chaobai Road',
    ]);
  });

  it('does not post a notification whose text is unchanged', async () => {
    await startSession();
    const showNotification = jest.spyOn(
      platform.notifications,
      'showOngoingNotification',
    );

    [645, 650, 655].forEach(northM => moveTo(0, northM));

    expect(showNotification).toHaveBeenCalledTimes(1);
  });

  it('estimates the arrival from the speed of each remaining step', async () => {
    setClock('2026-11-14T13:24:00');
    await startSession();

    moveTo(0, 480);

    expect(describeRemainingTrip(getSession())).toEqual({
      distance: '1.5 km',
      duration: '10 min',
      arrivalTime: '13:34',
    });
  });

  it('continues to guide without a network', async () => {
    await startSession();
    platform.device.setState({isOnline: false});

    moveTo(0, 900);

    expect(getNotificationTitles()).toEqual([
      '100 m · Turn right onto Xiji Road',
    ]);
  });

  it('requests instructions in the language of the app', async () => {
    await setLanguage('zh-Hans');

    await startSession();

    expect(requestLog).toEqual([expect.stringContaining('language=zh-Hans')]);
  });

  it.each([
    [84, '80 m'],
    [362, '350 m'],
    [980, '1.0 km'],
    [8420, '8.4 km'],
    [126_400, '126 km'],
  ])('formats %d m as %s', (distanceM, expected) => {
    expect(formatRoadDistance(distanceM)).toBe(expected);
  });
});

describe('off the route', () => {
  beforeEach(async () => {
    await startSession();
    await advanceClock(MINUTE_MS);
  });

  it('tolerates two unmatched fixes', () => {
    moveTo(-200, 500);
    moveTo(-200, 510);

    expect(getStatus(getSession())).toBe('guiding');
  });

  it('requests a route from the position and heading of the third unmatched fix', async () => {
    await leaveRoute();

    expect(requestLog.slice(1).map(decodeURIComponent)).toEqual([
      'GET /route?from=0.004497,-0.001799&to=0.013490,0.004497&headingDeg=270&language=en',
    ]);
  });

  it('requests a route when the user drives the wrong way along it', async () => {
    [700, 650, 600].forEach(northM => moveTo(0, northM, {headingDeg: 180}));
    await waitForRouteResponse();

    expect(requestLog).toHaveLength(2);
  });

  it('does not repeat a request within 10 s', async () => {
    api.routing.records.route = undefined;
    await leaveRoute();

    await leaveRoute();

    expect(requestLog).toHaveLength(2);
  });

  it('keeps the old route when no new one exists', async () => {
    api.routing.records.route = undefined;
    await leaveRoute();

    moveTo(0, 900);

    expect(getNotificationTitles()).toEqual([
      '100 m · Turn right onto Xiji Road',
    ]);
  });

  it('sends no request while offline', async () => {
    platform.device.setState({isOnline: false});

    await leaveRoute();

    expect(getStatus(getSession())).toBe('offRoute');
    expect(requestLog).toHaveLength(1);
  });

  it('requests a route when the network returns', async () => {
    platform.device.setState({isOnline: false});
    await leaveRoute();

    platform.device.setState({isOnline: true});
    await waitForRouteResponse();

    expect(requestLog).toHaveLength(2);
  });
});

it('does not reroute a user who starts away from any road', async () => {
  moveTo(-400, 0);
  await startSession();

  await advanceClock(MINUTE_MS);

  expect(getStatus(getSession())).toBe('joiningRoute');
  expect(requestLog).toHaveLength(1);
});

it('retries the first route after a server failure', async () => {
  apiServer.use(
    handleOperation('get', '/route', () =>
      createProblemResponse(503, 'routingUnavailable'),
    ),
  );
  await startSession();
  expect(getStatus(getSession())).toBe('routeUnavailable');
  apiServer.use(...api.routing.handlers);

  await advanceClock(10_000);

  expect(getStatus(getSession())).toBe('guiding');
});
