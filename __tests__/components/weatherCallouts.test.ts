import {degreesToRadians} from '@turf/helpers';
import type {MapNotice} from '../../src/components/map/mapChips';
import {fitLineCamera} from '../../src/components/weather/lineCamera';
import {positionWeatherCallouts} from '../../src/components/weather/weatherMarkers';
import {createWeatherNotice} from '../../src/components/weather/weatherNotice';
import {initializeTranslations} from '../../src/services/translations';
import {isInside, isOverlapping} from '../../src/utils/calloutLayout';

// The map of Race Detail on a phone that is 320 points wide.
const SIZE = {width: 320, height: 350};
const INSETS = {top: 106, bottom: 32};
const VISIBLE_AREA = {x: 0, y: 106, width: 320, height: 212};
const DIRECTIONS_DEG = Array.from({length: 72}, (_, index) => index * 5);

beforeAll(() => initializeTranslations('en'));

/** Positions the labels and chips of a line with 11 sample points. */
function listCallouts(directionDeg: number, notice?: MapNotice) {
  const computePoint = (fraction: number) => ({
    lat: 4.5 * fraction * Math.cos(degreesToRadians(directionDeg)),
    lng: 4.5 * fraction * Math.sin(degreesToRadians(directionDeg)),
  });
  const line = {start: computePoint(0), end: computePoint(1)};
  const samples = Array.from({length: 11}, (_, index) => ({
    ...computePoint(index / 10),
    time: '2026-11-14T00:00:00.000Z',
    tempC: -12,
    windMs: 14,
    windFromDeg: 0,
    symbol: 'snow',
    tailwindMps: -12.5,
  }));
  return positionWeatherCallouts(
    {
      line,
      startLabel: 'Hebi, Henan',
      endLabel: 'Loft',
      samples,
      isGreyed: false,
      notice,
    },
    {
      camera: fitLineCamera(line, SIZE, INSETS),
      size: SIZE,
      insets: INSETS,
      controlsSize: {width: 146, height: 56},
    },
  );
}

describe('for a line in any direction', () => {
  it('overlaps no two callouts', () => {
    const failingDirections = DIRECTIONS_DEG.filter(directionDeg => {
      const rects = listCallouts(directionDeg).map(callout => callout.rect);
      return rects.some(rect =>
        rects.some(other => other !== rect && isOverlapping(rect, other)),
      );
    });

    expect(failingDirections).toEqual([]);
  });

  it('keeps every callout in the visible area', () => {
    const failingDirections = DIRECTIONS_DEG.filter(directionDeg =>
      listCallouts(directionDeg).some(
        ({rect}) => !isInside(rect, VISIBLE_AREA),
      ),
    );

    expect(failingDirections).toEqual([]);
  });

  it('shows at least one weather chip', () => {
    const failingDirections = DIRECTIONS_DEG.filter(
      directionDeg =>
        !listCallouts(directionDeg).some(({id}) =>
          id.startsWith('weather-chip'),
        ),
    );

    expect(failingDirections).toEqual([]);
  });

  it('shows the notice', () => {
    const notice = createWeatherNotice({status: 'unavailable'}, undefined);

    const failingDirections = DIRECTIONS_DEG.filter(
      directionDeg =>
        !listCallouts(directionDeg, notice).some(({id}) =>
          id.startsWith('notice'),
        ),
    );

    expect(failingDirections).toEqual([]);
  });
});
