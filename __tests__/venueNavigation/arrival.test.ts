import {getStatus} from '../../src/store/venueNavigation/navigationRules';
import {api} from '../support/environment';
import {getEnding, getSession, moveTo, startSession} from './sessionHarness';
import {
  getResources,
  NO_RESOURCES,
  SESSION_RESOURCES,
} from './sessionResources';
import {createPoint, VENUE} from './testRoute';

it('continues 51 m from the venue', async () => {
  await startSession();

  moveTo(500, 1449);

  expect(getResources()).toEqual(SESSION_RESOURCES);
});

it('releases everything 50 m from the venue', async () => {
  await startSession();

  moveTo(500, 1450);

  expect(getEnding()).toBe('arrived');
  expect(getResources()).toEqual(NO_RESOURCES);
});

it('releases everything when it starts at the venue', async () => {
  moveTo(500, 1500);

  await startSession();

  expect(getEnding()).toBe('arrived');
  expect(getResources()).toEqual(NO_RESOURCES);
});

it('ignores an inaccurate fix at the venue', async () => {
  await startSession();

  moveTo(500, 1500, {accuracyM: 900});

  expect(getResources()).toEqual(SESSION_RESOURCES);
});

it('continues when the nearest road to a distant user is the one at the venue', async () => {
  api.routing.records.route = {
    points: [createPoint(500, 1500)],
    steps: [],
    distanceM: 0,
    etaS: 0,
  };

  await startSession();

  expect(getResources()).toEqual(SESSION_RESOURCES);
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
