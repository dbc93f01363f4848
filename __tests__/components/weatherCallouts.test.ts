import fastCheck from 'fast-check';
import {positionWeatherCallouts} from '../../src/components/weather/weatherMarkers';
import {
  isInside,
  isOverlapping,
  positionCallout,
} from '../../src/utils/calloutLayout';
import {fitCamera} from '../../src/utils/mapProjection';

const START = {lat: 37, lng: 115};
const SIZE = {width: 320, height: 400};
const BOUNDS = {x: 0, y: 0, ...SIZE};
const PADDING = {top: 40, right: 40, bottom: 40, left: 40};
const PROPERTY_OPTIONS = {seed: 1, numRuns: 200};
const offsetDegArbitrary = fastCheck.double({min: -8, max: 8, noNaN: true});

/** Returns the rectangles of the labels and chips of a line with 20 sample points. */
function listCalloutRects(latOffsetDeg: number, lngOffsetDeg: number) {
  const end = {lat: START.lat + latOffsetDeg, lng: START.lng + lngOffsetDeg};
  const samples = Array.from({length: 20}, (_, index) => ({
    lat: START.lat + (latOffsetDeg * index) / 19,
    lng: START.lng + (lngOffsetDeg * index) / 19,
    time: '2026-11-14T00:00:00.000Z',
    tempC: -12,
    windMs: 14,
    windFromDeg: 0,
    symbol: 'snow',
    tailwindMps: -12.5,
  }));
  return positionWeatherCallouts(
    {
      line: {start: START, end},
      startLabel: 'Hebi, Henan',
      endLabel: 'Loft',
      samples,
      isGreyed: false,
      notice: undefined,
    },
    {
      camera: fitCamera([START, end], SIZE, PADDING),
      size: SIZE,
      bounds: BOUNDS,
      controls: [],
    },
  ).map(callout => callout.rect);
}

it('never overlaps two callouts', () => {
  fastCheck.assert(
    fastCheck.property(
      offsetDegArbitrary,
      offsetDegArbitrary,
      (latOffsetDeg, lngOffsetDeg) => {
        const rects = listCalloutRects(latOffsetDeg, lngOffsetDeg);

        expect(
          rects.filter(rect =>
            rects.some(other => other !== rect && isOverlapping(rect, other)),
          ),
        ).toEqual([]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('keeps every callout on the map', () => {
  fastCheck.assert(
    fastCheck.property(
      offsetDegArbitrary,
      offsetDegArbitrary,
      (latOffsetDeg, lngOffsetDeg) => {
        const rects = listCalloutRects(latOffsetDeg, lngOffsetDeg);

        expect(rects.filter(rect => !isInside(rect, BOUNDS))).toEqual([]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('moves a callout to the left of an anchor at the right edge', () => {
  const rect = positionCallout(
    {anchor: {x: 300, y: 200}, size: {width: 100, height: 30}, gap: 20},
    {bounds: BOUNDS, obstacles: [], path: []},
  );

  expect(rect).toMatchObject({x: 180, y: 185});
});

it('moves a callout above a horizontal line', () => {
  const path = [
    {x: 0, y: 200},
    {x: 320, y: 200},
  ];

  const rect = positionCallout(
    {anchor: {x: 160, y: 200}, size: {width: 100, height: 30}, gap: 20},
    {bounds: BOUNDS, obstacles: [], path},
  );

  expect(rect).toMatchObject({x: 110, y: 150});
});
