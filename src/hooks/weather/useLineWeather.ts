import {useQuery} from '@tanstack/react-query';
import {getLineWeatherOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import type {GeoLine} from '../../utils/greatCircle';
import {convertToLineCoordinates} from '../../utils/lineGeometry';
import {
  useWeatherState,
  WEATHER_QUERY_OPTIONS,
  type WeatherState,
} from './useWeatherState';

const HOUR_COUNT = 120;

/** Loads five days in one request. The query has no start time, so its cached forecast stays usable offline. */
export function useLineWeather(line: GeoLine): {
  state: WeatherState;
  refetch: () => Promise<unknown>;
} {
  const query = useQuery({
    ...getLineWeatherOptions({
      query: {...convertToLineCoordinates(line), hours: HOUR_COUNT},
    }),
    ...WEATHER_QUERY_OPTIONS,
  });
  return {state: useWeatherState(query.data, query), refetch: query.refetch};
}
