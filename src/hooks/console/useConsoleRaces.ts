import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import type {Race} from '../../services/api/generated';
import {useRaces} from '../races/useRaces';

interface ConsoleRaces {
  /** Live, upcoming, draft, then finished and cancelled races. Undefined until each status has loaded. */
  races: Race[] | undefined;
  /** The query that decides the list's state: the first without data, else the first with a next page. */
  query: UseInfiniteQueryResult<Race[]>;
}

export function useConsoleRaces(organizerId: string): ConsoleRaces {
  const liveQuery = useRaces({organizerId, status: 'live'});
  const upcomingQuery = useRaces({organizerId, status: 'upcoming'});
  const draftQuery = useRaces({organizerId, status: 'draft'});
  const finishedQuery = useRaces({organizerId, status: 'finished'});
  const queries = [liveQuery, upcomingQuery, draftQuery, finishedQuery];
  const unloadedQuery = queries.find(query => query.data === undefined);
  if (unloadedQuery) {
    return {races: undefined, query: unloadedQuery};
  }
  return {
    races: queries.flatMap(query => query.data ?? []),
    query: queries.find(query => query.hasNextPage) ?? finishedQuery,
  };
}
