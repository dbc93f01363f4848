import {waitFor} from '@testing-library/react-native';
import type {PositionFix} from '../../src/platform/location';
import {initializeApp} from '../../src/store/initializeApp';
import {
  startNavigation,
  stopNavigation,
} from '../../src/store/venueNavigation/navigationController';
import {
  dismissOutcome,
  useVenueNavigationStore,
} from '../../src/store/venueNavigation/navigationStore';
import {api, platform} from '../support/environment';
import {createPoint, ROUTE, VENUE} from './testRoute';

export const MINUTE_MS = 60_000;
const CLOCK_INTERVAL_MS = 5000;

beforeEach(async () => {
  await initializeApp(platform);
  api.routing.records.route = ROUTE;
  moveTo(0, 0);
});

afterEach(async () => {
  await stopNavigation();
  dismissOutcome();
});

export function getSession() {
  const {session} = useVenueNavigationStore.getState();
  if (!session) {
    throw new Error('no navigation session is running');
  }
  return session;
}

export function getEnding() {
  return useVenueNavigationStore.getState().outcome?.ending;
}

export function getNotifications() {
  return platform.notifications.store.getState().notifications;
}

export function getNotificationTitles() {
  return getNotifications().map(notification => notification.title);
}

export function getWatchCount() {
  return platform.location.store.getState().watchCount;
}

export function moveTo(
  eastM: number,
  northM: number,
  fields: Partial<PositionFix> = {},
) {
  platform.location.store.setState({
    fix: {...createPoint(eastM, northM), accuracyM: 5, ...fields},
  });
}

export async function waitForRouteResponse() {
  await waitFor(() =>
    expect(
      useVenueNavigationStore.getState().session?.isRoutePending,
    ).toBeFalsy(),
  );
}

/** Starts a session and waits for its first fix and the response to its first route request. */
export async function startSession({
  venue = VENUE,
  isBackgroundAllowed = true,
} = {}) {
  startNavigation(venue, {isBackgroundAllowed});
  await jest.advanceTimersByTimeAsync(0);
  await waitForRouteResponse();
}

/** Moves the platform clock and lets the session's timer fire once. */
export async function advanceClock(durationMs: number) {
  platform.device.setState(state => ({
    clockOffsetMs: state.clockOffsetMs + durationMs,
  }));
  await jest.advanceTimersByTimeAsync(CLOCK_INTERVAL_MS + 1);
  await waitForRouteResponse();
}

export async function setForeground(isForeground: boolean) {
  platform.device.setState({isForeground});
  await jest.advanceTimersByTimeAsync(0);
}
