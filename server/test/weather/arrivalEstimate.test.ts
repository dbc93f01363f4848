import {describe, expect, it} from 'vitest';
import {estimateArrival} from '../../src/modules/weather/arrivalEstimate.js';
import type {LineForecast} from '../../src/modules/weather/lineForecast.js';
import {computeLineWeather} from '../../src/modules/weather/lineWeather.js';
import {createLineForecast} from '../factories/forecasts.js';

function estimateArrivalAt(forecast: LineForecast, time: string) {
  return estimateArrival(forecast, Date.parse(`2026-03-20T${time}Z`));
}

function listBestTimes(forecast: LineForecast) {
  return computeLineWeather(forecast, Date.parse('2026-03-20T00:00Z'), 24)
    .arrivalEstimates.filter(estimate => estimate.isBest)
    .map(estimate => estimate.releaseAt.slice(11, 16));
}

describe('arrival window', () => {
  it('takes 244 to 275 minutes for 300 km in still air', () => {
    // 300,000 m at 1,230 and at 1,090 m/min.
    expect(
      estimateArrivalAt(createLineForecast(300_000), '08:00').window,
    ).toEqual({
      earliestAt: '2026-03-20T12:04:00.000Z',
      latestAt: '2026-03-20T12:35:00.000Z',
    });
  });

  it('adds 300 m/min for a 5 m/s tailwind', () => {
    const forecast = createLineForecast(300_000, () => ({
      windMs: 5,
      windFromDeg: 180,
    }));

    // 300,000 m at 1,530 and at 1,390 m/min.
    expect(estimateArrivalAt(forecast, '08:00').window).toEqual({
      earliestAt: '2026-03-20T11:16:00.000Z',
      latestAt: '2026-03-20T11:36:00.000Z',
    });
  });

  it('uses the wind of the hour in which the birds reach each point', () => {
    const forecast = createLineForecast(100_000, hour =>
      hour >= 9 ? {windMs: 10, windFromDeg: 0} : {},
    );

    // 50 km at 1,230 m/min take 41 minutes, and 50 km at 630 m/min take 79.
    expect(estimateArrivalAt(forecast, '08:30').window?.earliestAt).toBe(
      '2026-03-20T10:30:00.000Z',
    );
  });

  it('is absent when the wind exceeds the slower airspeed', () => {
    const forecast = createLineForecast(100_000, () => ({
      windMs: 19,
      windFromDeg: 90,
    }));

    expect(estimateArrivalAt(forecast, '08:00')).toMatchObject({
      status: 'windTooStrong',
      window: null,
    });
  });

  it('is absent when the flight outlasts the forecast', () => {
    expect(
      estimateArrivalAt(createLineForecast(300_000), '22:00'),
    ).toMatchObject({
      status: 'beyondForecast',
      window: null,
    });
  });
});

describe('hazards', () => {
  it.each([
    {symbol: 'cloudy', expected: []},
    {symbol: 'fog', expected: ['fog']},
    {symbol: 'lightrainshowers_day', expected: ['precipitation']},
    {
      symbol: 'lightssnowshowersandthunder_day',
      expected: ['thunder', 'precipitation'],
    },
  ])('are $expected under $symbol', ({symbol, expected}) => {
    const forecast = createLineForecast(100_000, () => ({symbol}));

    expect(estimateArrivalAt(forecast, '08:00').hazards).toEqual(expected);
  });

  it('include darkness when the birds arrive after sunset', () => {
    expect(
      estimateArrivalAt(createLineForecast(300_000), '15:00').hazards,
    ).toEqual(['darkness']);
  });
});

describe('best release hour', () => {
  it('is the first daylight hour when all flights are equal', () => {
    expect(listBestTimes(createLineForecast(40_000))).toEqual(['07:00']);
  });

  it('is the hour with the shortest flight', () => {
    const forecast = createLineForecast(40_000, hour =>
      hour === 11 ? {windMs: 5, windFromDeg: 180} : {},
    );

    expect(listBestTimes(forecast)).toEqual(['11:00']);
  });

  it('ignores a tailwind at night', () => {
    const forecast = createLineForecast(40_000, hour =>
      hour === 20 ? {windMs: 5, windFromDeg: 180} : {},
    );

    expect(listBestTimes(forecast)).toEqual(['07:00']);
  });

  it('waits for fog to lift', () => {
    const forecast = createLineForecast(40_000, hour =>
      hour < 10 ? {symbol: 'fog'} : {},
    );

    expect(listBestTimes(forecast)).toEqual(['10:00']);
  });

  it('is absent on a day of rain', () => {
    expect(
      listBestTimes(createLineForecast(40_000, () => ({symbol: 'rain'}))),
    ).toEqual([]);
  });
});
