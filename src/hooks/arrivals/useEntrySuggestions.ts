import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useDebounce} from 'use-debounce';
import type {RaceEntry} from '../../services/api/generated';
import {listRaceEntriesOptions} from '../../services/api/generated/@tanstack/react-query.gen';

const DEBOUNCE_MS = 150;
const MAX_SUGGESTION_COUNT = 4;

/** Returns the first rows of the basketing list that match `text`, or undefined until they have loaded. */
export function useEntrySuggestions(
  raceId: string,
  text: string,
): RaceEntry[] | undefined {
  const [search] = useDebounce(text, DEBOUNCE_MS);
  const {data} = useQuery({
    ...listRaceEntriesOptions({
      path: {id: raceId},
      query: {search, limit: MAX_SUGGESTION_COUNT},
    }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data?.items;
}
