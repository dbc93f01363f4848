import {expect, it} from 'vitest';
import {listSamplePoints} from '../../src/modules/weather/samplePoints.js';
import {createNorthboundLine} from '../factories/forecasts.js';

function listDistancesKm(lineDistanceM: number) {
  return listSamplePoints(createNorthboundLine(lineDistanceM)).map(
    point => point.distanceM / 1000,
  );
}

it('samples a 300 km line at seven points', () => {
  expect(listDistancesKm(300_000)).toEqual([0, 50, 100, 150, 200, 250, 300]);
});

it('samples only the ends of a 1 km line', () => {
  expect(listDistancesKm(1000)).toEqual([0, 1]);
});

it('drops an inner point that is 1 km from the end', () => {
  expect(listDistancesKm(101_000)).toEqual([0, 50, 101]);
});

it('keeps an inner point that is just over 1 km from the end', () => {
  expect(listDistancesKm(101_001)).toEqual([0, 50, 100, 101.001]);
});

it('keeps the 50 km interval while 20 points suffice', () => {
  expect(listDistancesKm(920_000).slice(17)).toEqual([850, 900, 920]);
});

it('spaces 20 points evenly on a longer line', () => {
  expect(listDistancesKm(1_900_000)).toEqual(
    Array.from({length: 20}, (_, index) => index * 100),
  );
});

it('crosses the antimeridian by the short way', () => {
  // One degree of the equator is 111.195 km, so 50 km is 0.45 degrees.
  const points = listSamplePoints({
    start: {lat: 0, lng: 179.5},
    end: {lat: 0, lng: -179.5},
  });

  expect(points.map(({distanceM, lng}) => [distanceM, lng.toFixed(2)])).toEqual(
    [
      [0, '179.50'],
      [50_000, '179.95'],
      [100_000, '-179.60'],
      [111_195, '-179.50'],
    ],
  );
});
