import {round} from '@turf/helpers';
import {estimateArrival} from './arrivalEstimate.js';
import {markBestReleases} from './bestRelease.js';
import {
  convertToSample,
  listHourlyEntries,
  listHourStartsMs,
} from './hourlyForecast.js';
import {isHourCovered, type LineForecast} from './lineForecast.js';
import type {LineWeather} from './schemas.js';
import {computeTailwindMps} from './wind.js';

/** Omits each hour that the forecast of any sample point does not cover. */
export function computeLineWeather(
  forecast: LineForecast,
  fromMs: number,
  hourCount: number,
): LineWeather {
  const hourStartsMs = listHourStartsMs(fromMs, hourCount).filter(timeMs =>
    isHourCovered(forecast, timeMs),
  );
  return {
    points: forecast.points.map(({distanceM, lat, lng, entries}) => ({
      distanceM,
      lat,
      lng,
      samples: listHourlyEntries(entries, hourStartsMs).map(entry => {
        const sample = convertToSample({lat, lng}, entry);
        return {
          ...sample,
          tailwindMps: round(
            computeTailwindMps(sample, forecast.bearingDeg),
            2,
          ),
        };
      }),
    })),
    arrivalEstimates: markBestReleases(
      hourStartsMs.map(timeMs => estimateArrival(forecast, timeMs)),
      forecast.line.start.lng,
    ),
    fetchedAt: forecast.fetchedAt,
  };
}
