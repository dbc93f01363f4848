import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {getCareer, type Career} from '../../services/api/generated';
import {getCareerOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {createOperationKey, queryClient} from '../../services/queryClient';
import {isRaceActive} from '../../services/raceState';
import {useLiveRefetch} from '../races/useLiveRefetch';

const MAX_RECENT_CAREER_COUNT = 8;

export function useCareer(ringNumber: string): UseQueryResult<Career> {
  const options = getCareerOptions({path: {ringNumber}});
  const query = useQuery(options);
  useLiveRefetch(
    query.data?.races.filter(isRaceActive).map(race => race.id) ?? [],
    options.queryKey,
    event =>
      event.type === 'resultAdded' &&
      event.entry.ringNumber !== query.data?.ringNumber,
  );
  return query;
}

/** Looks up a ring as it was typed, and caches the career under the ring's stored form. */
export function useRingLookup(): UseMutationResult<Career, Error, string> {
  return useMutation({
    async mutationFn(typedRingNumber: string) {
      const {data: career} = await getCareer({
        path: {ringNumber: typedRingNumber},
      });
      queryClient.setQueryData(
        getCareerOptions({path: {ringNumber: career.ringNumber}}).queryKey,
        career,
      );
      return career;
    },
  });
}

/** Returns the careers in the query cache, which can be opened offline, latest first. */
export function listRecentCareers(): Career[] {
  const careers = queryClient
    .getQueryCache()
    .findAll({queryKey: createOperationKey('getCareer')})
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .flatMap(({queryKey}) => queryClient.getQueryData<Career>(queryKey) ?? []);
  // A link can cache the same ring under another spelling.
  const careersByRing = new Map(
    careers.map(career => [career.ringNumber, career]),
  );
  return [...careersByRing.values()].slice(0, MAX_RECENT_CAREER_COUNT);
}
