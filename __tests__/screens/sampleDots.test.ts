import {listSampleDots} from '../../src/screens/lines/sampleDots';

const METERS_PER_DEGREE = 111_195;

function listDotDistancesKm(lineDistanceKm: number) {
  return listSampleDots({
    start: {lat: 0, lng: 116},
    end: {lat: (lineDistanceKm * 1000) / METERS_PER_DEGREE, lng: 116},
  }).map(({lat}) => Math.round((lat * METERS_PER_DEGREE) / 1000));
}

it('puts a dot at every 50 km between the ends', () => {
  expect(listDotDistancesKm(220)).toEqual([50, 100, 150, 200]);
});

it('omits a dot within 1 km of the end', () => {
  expect(listDotDistancesKm(100.5)).toEqual([50]);
});

it('limits a long line to 18 dots', () => {
  expect(listDotDistancesKm(1900)).toHaveLength(18);
});
