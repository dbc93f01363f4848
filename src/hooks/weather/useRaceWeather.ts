import {useQuery} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import type {
  ArrivalEstimate,
  Race,
  RaceWeather,
} from '../../services/api/generated';
import {getRaceWeatherOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {
  useWeatherState,
  WEATHER_QUERY_OPTIONS,
  type WeatherState,
} from './useWeatherState';

interface RaceWeatherResult {
  state: WeatherState;
  /** From the release on, the estimate that was stored at the release. */
  arrivalEstimate: ArrivalEstimate | undefined;
  refetch: () => Promise<unknown>;
}

/** Returns the states that only a race can have, and undefined for a current forecast. */
function getRaceOnlyState({
  status,
  weather,
  availableAt,
}: RaceWeather): WeatherState | undefined {
  if (availableAt !== null) {
    return {status: 'beyondForecast', availableAt};
  }
  if (!weather) {
    return {status: 'notStored'};
  }
  return status === 'stored' ? {status, weather} : undefined;
}

export function useRaceWeather(race: Race): RaceWeatherResult {
  // A cached answer can predate a postponement, so it keeps the default stale time.
  const query = useQuery({
    ...getRaceWeatherOptions({path: {id: race.id}}),
    refetchInterval: WEATHER_QUERY_OPTIONS.refetchInterval,
  });
  const {data, refetch} = query;
  const state = useWeatherState(data?.weather, query);

  // These fields stay out of the query key, so that the cached forecast survives a change during an outage.
  const releaseKey = [
    race.status,
    race.releaseAt,
    race.releaseLat,
    race.releaseLng,
    race.endLat,
    race.endLng,
  ].join();
  const fetchedKeyRef = useRef(releaseKey);
  useEffect(() => {
    if (fetchedKeyRef.current !== releaseKey) {
      fetchedKeyRef.current = releaseKey;
      void refetch();
    }
  }, [releaseKey, refetch]);

  return {
    state: (data && getRaceOnlyState(data)) ?? state,
    arrivalEstimate: data?.arrivalEstimate ?? undefined,
    refetch,
  };
}
