import {renderHook} from '@testing-library/react-native';
import {useNavigationViewport} from '../../src/screens/venueNavigation/useNavigationViewport';
import {useRouteOverlays} from '../../src/screens/venueNavigation/useRouteOverlays';
import {projectPoint} from '../../src/utils/mapProjection';
import {getSession, moveTo, startSession} from './sessionHarness';
import {createPoint} from './testRoute';

// The map of a phone that is 320 by 690 points.
const SIZE = {width: 320, height: 480};
const LAYOUT = {height: 480, contentTop: 210};

beforeEach(() => startSession());

function getScreenPoint(eastM: number, northM: number) {
  const {result} = renderHook(() =>
    useNavigationViewport(getSession(), LAYOUT),
  );
  const {x, y} = projectPoint(
    createPoint(eastM, northM),
    result.current.viewport,
    SIZE,
  );
  return {x: Math.round(x), y: Math.round(y)};
}

it('keeps an eastbound vehicle at the bottom centre', () => {
  moveTo(100, 1000);

  expect(getScreenPoint(100, 1000)).toEqual({x: 160, y: 372});
});

it('shows a turn that is 350 m ahead below the maneuver card', () => {
  moveTo(0, 650);

  expect(getScreenPoint(0, 1000).y).toBeGreaterThan(250);
});

it('draws the trail through the turn that the vehicle has passed', () => {
  moveTo(100, 1000);

  const {result} = renderHook(() => useRouteOverlays(getSession(), true));

  const trail = result.current.polylines.find(({id}) => id === 'trail');
  expect(trail.points.slice(0, -1)).toEqual([
    createPoint(0, 0),
    createPoint(0, 1000),
  ]);
});
