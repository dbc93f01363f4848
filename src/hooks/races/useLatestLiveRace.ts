import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Race} from '../../services/api/generated';
import {listRacesOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {useLiveRefetch} from './useLiveRefetch';

/** For a visitor; a signed-in user gets this race through `useMyRaces`. */
export function useLatestLiveRace(): {
  latestLiveRace: Race | undefined;
  query: UseQueryResult;
} {
  const options = listRacesOptions({query: {status: 'live', limit: 1}});
  const query = useQuery(options);
  const latestLiveRace = query.data?.items[0];
  // The room is joined right after the fetch, so a second request would return the same race.
  useLiveRefetch(
    latestLiveRace ? [latestLiveRace.id] : [],
    options.queryKey,
    ({type}) => type === 'raceJoined' && !query.isStale,
  );
  return {latestLiveRace, query};
}
