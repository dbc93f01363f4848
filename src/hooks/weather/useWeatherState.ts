import type {UseQueryResult} from '@tanstack/react-query';
import {millisecondsInHour} from 'date-fns/constants';
import type {LineWeather} from '../../services/api/generated';
import {useCurrentTimeMs} from '../device/useCurrentTimeMs';

const MAX_FRESH_AGE_MS = 3 * millisecondsInHour;

/** The server refreshes a forecast about every 30 minutes. */
export const WEATHER_QUERY_OPTIONS = {
  staleTime: 5 * 60_000,
  refetchInterval: 15 * 60_000,
};

/** A stored forecast is a finished race's record, so it never counts as stale. */
export interface LoadedWeatherState {
  status: 'fresh' | 'stale' | 'stored';
  weather: LineWeather;
}

export type WeatherState =
  | LoadedWeatherState
  | {status: 'beyondForecast'; availableAt: string}
  | {status: 'loading' | 'unavailable' | 'notStored'};

/** A cached forecast takes precedence over a failed or paused request. */
export function useWeatherState(
  weather: LineWeather | null | undefined,
  {isFetching}: Pick<UseQueryResult, 'isFetching'>,
): WeatherState {
  const nowMs = useCurrentTimeMs();
  if (!weather?.arrivalEstimates.length) {
    return {status: isFetching ? 'loading' : 'unavailable'};
  }
  const isStale = nowMs - Date.parse(weather.fetchedAt) > MAX_FRESH_AGE_MS;
  return {status: isStale ? 'stale' : 'fresh', weather};
}
