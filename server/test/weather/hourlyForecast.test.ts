import {expect, it} from 'vitest';
import {findHourlyEntry} from '../../src/modules/weather/hourlyForecast.js';
import {createForecastEntry} from '../factories/forecasts.js';

const ENTRIES = [
  createForecastEntry('2026-03-20T06:00Z', {tempC: 6, symbol: 'rain'}),
  createForecastEntry('2026-03-20T12:00Z', {tempC: 18, symbol: 'cloudy'}),
];

it('returns the entry of the hour that contains the time', () => {
  expect(findHourlyEntry(ENTRIES, Date.parse('2026-03-20T06:59Z'))?.tempC).toBe(
    6,
  );
});

it('interpolates the temperature between six-hourly entries', () => {
  expect(findHourlyEntry(ENTRIES, Date.parse('2026-03-20T08:00Z'))?.tempC).toBe(
    10,
  );
});

it('keeps a symbol for the whole period that it describes', () => {
  expect(
    findHourlyEntry(ENTRIES, Date.parse('2026-03-20T11:00Z'))?.symbol,
  ).toBe('rain');
});

it.each(['2026-03-20T05:59Z', '2026-03-20T13:00Z'])(
  'has no entry for %s, outside the forecast',
  time => {
    expect(findHourlyEntry(ENTRIES, Date.parse(time))).toBeUndefined();
  },
);
