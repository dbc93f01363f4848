import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {
  getArrivalCurve,
  type ArrivalCurve,
  type Race,
} from '../../services/api/generated';
import {getArrivalCurveQueryKey} from '../../services/api/generated/@tanstack/react-query.gen';

/** The curve has a resolution of one minute, so it follows the race less often than the rows do. */
const REFETCH_INTERVAL_MS = 5000;

export function useArrivalCurve({
  id,
  resultsVersion,
}: Race): UseQueryResult<ArrivalCurve> {
  return useQuery({
    queryKey: getArrivalCurveQueryKey({path: {id}}),
    async queryFn({signal}) {
      const {data} = await getArrivalCurve({
        path: {id},
        query: {minVersion: resultsVersion},
        signal,
      });
      return data;
    },
    refetchInterval: ({state}) =>
      (state.data?.resultsVersion ?? 0) < resultsVersion && REFETCH_INTERVAL_MS,
  });
}
