import {
  startNavigation,
  stopNavigation,
} from '../../src/store/venueNavigation/navigationController';
import {api, platform} from '../support/environment';
import {
  advanceClock,
  getEnding,
  getNotifications,
  MINUTE_MS,
  moveTo,
  setForeground,
  startSession,
} from './sessionHarness';
import {
  getResources,
  NO_RESOURCES,
  SESSION_RESOURCES,
} from './sessionResources';
import {VENUE} from './testRoute';

it('releases everything on Stop', async () => {
  await startSession();

  await stopNavigation();

  expect(getEnding()).toBe('stopped');
  expect(getResources()).toEqual(NO_RESOURCES);
});

it("releases everything on the notification's Stop in the background", async () => {
  await startSession();
  await setForeground(false);

  await platform.notifications.pressAction('stopNavigation');

  expect(getEnding()).toBe('stopped');
  expect(getResources()).toEqual(NO_RESOURCES);
});

it('removes the stationary question as well', async () => {
  await startSession();
  await advanceClock(15 * MINUTE_MS);

  await platform.notifications.pressAction('stopNavigation');

  expect(getResources()).toEqual(NO_RESOURCES);
});

it('stays released after a stop during a route request', async () => {
  startNavigation(VENUE, {isBackgroundAllowed: true});
  moveTo(0, 10);

  await stopNavigation();
  await advanceClock(MINUTE_MS);

  expect(getResources()).toEqual(NO_RESOURCES);
});

it('keeps one watch and one notification when another venue replaces the session', async () => {
  await startSession();

  await startSession({venue: {...VENUE, id: 'other', name: 'Daxing Club'}});

  expect(getResources()).toEqual(SESSION_RESOURCES);
  expect(getNotifications()[0]?.body).toContain('To Daxing Club');
});

it('stops by itself when no route exists', async () => {
  api.routing.records.route = undefined;

  await startSession();

  expect(getEnding()).toBe('noRoute');
  expect(getResources()).toEqual(NO_RESOURCES);
});
