import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Race} from '../../services/api/generated';
import {getRaceOptions} from '../../services/api/generated/@tanstack/react-query.gen';

export function useRace(raceId: string): UseQueryResult<Race> {
  return useQuery(getRaceOptions({path: {id: raceId}}));
}
