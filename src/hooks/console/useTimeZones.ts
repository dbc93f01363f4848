import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {TimeZone} from '../../services/api/generated';
import {listTimeZonesOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {getLanguage} from '../../services/translations';

export function useTimeZones(): UseQueryResult<TimeZone[]> {
  return useQuery({
    ...listTimeZonesOptions({query: {language: getLanguage()}}),
    staleTime: Infinity,
  });
}

/** Returns "China Standard Time" for Asia/Shanghai, or `timeZone` itself until the names have loaded. */
export function useTimeZoneLabel(
  timeZone: string | undefined,
): string | undefined {
  const {data: timeZones} = useTimeZones();
  return (
    timeZones?.find(({name}) => name === timeZone)?.displayName ?? timeZone
  );
}
