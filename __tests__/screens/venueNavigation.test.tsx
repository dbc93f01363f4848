import {act, screen} from '@testing-library/react-native';
import {createOrganizer} from '../../dev/api/organizerApi';
import {stopNavigation} from '../../src/store/venueNavigation/navigationController';
import {dismissOutcome} from '../../src/store/venueNavigation/navigationStore';
import {api, platform, requestLog, setClock} from '../support/environment';
import {pressControl, renderApp, setDeviceState} from '../support/renderApp';
import {createPoint, ROUTE, VENUE} from '../venueNavigation/testRoute';

beforeEach(() => {
  api.organizers.records.organizers = [createOrganizer(VENUE)];
  api.routing.records.route = ROUTE;
  platform.location.store.setState({
    fix: {...createPoint(0, 0), accuracyM: 5},
    backgroundPermission: 'granted',
  });
});

afterEach(() =>
  act(async () => {
    await stopNavigation();
    dismissOutcome();
  }),
);

async function pressNavigate() {
  await renderApp(`organizers/${VENUE.id}`);
  await pressControl('Navigate');
}

async function startGuidance() {
  await pressNavigate();
  await screen.findByText('Turn right onto Xiji Road');
}

function moveTo(eastM: number, northM: number) {
  return act(async () =>
    platform.location.store.setState({
      fix: {...createPoint(eastM, northM), accuracyM: 5},
    }),
  );
}

it('shows the next two turns, the distance left and the arrival time', async () => {
  setClock('2026-11-14T13:24:00');

  await startGuidance();

  expect(screen.getByText('1.0 km')).toBeOnTheScreen();
  expect(screen.getByText('Turn left onto Chaobai Road')).toBeOnTheScreen();
  expect(screen.getByText('12 min')).toBeOnTheScreen();
  expect(screen.getByText(/^2\.0 km left · arrive 13:3\d$/)).toBeOnTheScreen();
});

it('stops location from the question that follows 15 stationary minutes', async () => {
  await startGuidance();
  await setDeviceState({clockOffsetMs: 15 * 60_000});
  await moveTo(0, 0);

  await pressControl('Stop navigation');

  expect(platform.location.store.getState().watchCount).toBe(0);
});

it('keeps the display awake only while the Navigation screen is open', async () => {
  await startGuidance();
  expect(platform.device.getState().isScreenAwake).toBe(true);

  await pressControl('Back');

  expect(platform.device.getState().isScreenAwake).toBe(false);
});

it.each([/^Back to navigation/, 'Resume'])(
  'returns to the same session through %s',
  async name => {
    await startGuidance();
    await pressControl('Back');

    await pressControl(name);

    expect(await screen.findByText('12 min')).toBeOnTheScreen();
    expect(
      requestLog.filter(entry => entry.startsWith('GET /route')),
    ).toHaveLength(1);
  },
);

it('asks for precise location when only approximate is allowed', async () => {
  platform.location.store.setState({foregroundPermission: 'approximate'});

  await pressNavigate();

  expect(
    await screen.findByText('Precise location needed to navigate'),
  ).toBeOnTheScreen();
});

it("links to the phone's location switch when location services are off", async () => {
  platform.location.store.setState({failure: 'servicesOff'});
  await pressNavigate();

  await pressControl('Settings', 'link');

  expect(platform.location.store.getState().locationSettingsOpenCount).toBe(1);
});

it('says that navigation pauses without the background permission', async () => {
  platform.location.store.setState({backgroundPermission: 'blocked'});

  await startGuidance();

  expect(
    screen.getByText('Navigation pauses when you leave the app.'),
  ).toBeOnTheScreen();
});

describe('without a route', () => {
  beforeEach(() => {
    api.routing.records.route = undefined;
  });

  it('says so and draws no line', async () => {
    await pressNavigate();

    expect(await screen.findByText('No route found')).toBeOnTheScreen();
    expect(screen.queryByTestId(/^map-polyline/)).toBeNull();
  });

  it('passes the address to the map app', async () => {
    await pressNavigate();

    await pressControl('Open in my map app');

    expect(platform.location.store.getState().mapAppAddresses).toEqual([
      '18 Chaobai Road, Tongzhou',
    ]);
  });

  it('reports a phone without a map app', async () => {
    jest
      .spyOn(platform.location, 'openMapApp')
      .mockRejectedValue(new Error('no activity'));
    await pressNavigate();

    await pressControl('Open in my map app');

    expect(
      await screen.findByText('No map app could be opened on this phone.'),
    ).toBeOnTheScreen();
  });
});

it('stops location when the map app takes over offline', async () => {
  await renderApp(`organizers/${VENUE.id}`);
  await screen.findByRole('button', {name: 'Navigate'});
  await setDeviceState({isOnline: false});
  await pressControl('Navigate');

  await pressControl('Open in my map app');

  expect(platform.location.store.getState().watchCount).toBe(0);
});

it('offers to restart a navigation that a killed app interrupted', async () => {
  const record = {venue: VENUE, startedAtMs: Date.now()};
  await platform.keyValueStorage.setItem(
    'navigationSession',
    JSON.stringify({version: 1, state: {record}}),
  );
  await renderApp('me');

  await pressControl(/Navigation interrupted/);
  await pressControl('Navigate again');

  expect(
    await screen.findByText('Turn right onto Xiji Road'),
  ).toBeOnTheScreen();
});

it('explains a link that opens the screen without a session', async () => {
  await renderApp('navigation');

  expect(await screen.findByText('You are not navigating')).toBeOnTheScreen();
});
