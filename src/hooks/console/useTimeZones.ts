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
