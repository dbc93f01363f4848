import {millisecondsInHour} from 'date-fns/constants';
import type {
  ArrivalEstimate,
  LineSample,
  LineWeather,
  Race,
} from './api/generated';

export interface PointSample extends LineSample {
  distanceM: number;
}

/** The whole line in one hour. */
export interface WeatherHour {
  timeMs: number;
  estimate: ArrivalEstimate;
  samples: PointSample[];
}

export function listWeatherHours({
  arrivalEstimates,
  points,
}: LineWeather): WeatherHour[] {
  return arrivalEstimates.map((estimate, hourIndex) => ({
    timeMs: Date.parse(estimate.releaseAt),
    estimate,
    samples: points.flatMap(({distanceM, samples}) => {
      const sample = samples[hourIndex];
      return sample ? {...sample, distanceM} : [];
    }),
  }));
}

/** Returns the hour that contains `timeMs`, or the nearest one. */
export function findHour(
  hours: WeatherHour[],
  timeMs: number,
): WeatherHour | undefined {
  return (
    hours.find(hour => timeMs < hour.timeMs + millisecondsInHour) ??
    hours.at(-1)
  );
}

/** Returns the first best release hour that starts at or after `timeMs`. */
export function findNextBestHour(
  hours: WeatherHour[],
  timeMs: number,
): WeatherHour | undefined {
  return hours.find(hour => hour.estimate.isBest && hour.timeMs >= timeMs);
}

/** Returns the time whose weather a race shows: `nowMs` while it is live, and otherwise its release. */
export function getRaceWeatherTimeMs(
  race: Pick<Race, 'status' | 'releaseAt'>,
  nowMs: number,
): number {
  return race.status === 'live' ? nowMs : Date.parse(race.releaseAt);
}
