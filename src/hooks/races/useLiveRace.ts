import type {UseQueryResult} from '@tanstack/react-query';
import {useEffect} from 'react';
import type {Race, ResultAddedEvent} from '../../services/api/generated';
import {getRaceOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {createOperationKey, queryClient} from '../../services/queryClient';
import {applyArrivalToRace, hasVersionGap} from '../../services/raceState';
import {cancelOutdatedReminders} from '../../store/arrivalReminderStore';
import {useLiveRefetch} from './useLiveRefetch';
import {useRace} from './useRace';

/** Counts an arrival without a request. Returns false when the race must be refetched instead. */
function cacheArrival(event: ResultAddedEvent): boolean {
  const {queryKey} = getRaceOptions({path: {id: event.raceId}});
  const race = queryClient.getQueryData(queryKey);
  // The response of a running request would overwrite the update.
  const isFetching = queryClient.isFetching({queryKey}) > 0;
  if (!race || isFetching || hasVersionGap(race, event)) {
    return false;
  }
  queryClient.setQueryData(queryKey, applyArrivalToRace(race, event));
  return true;
}

/** Returns the race, whose status, counts and `resultsVersion` follow the server's events. */
export function useLiveRace(raceId: string): UseQueryResult<Race> {
  useLiveRefetch(
    [raceId],
    getRaceOptions({path: {id: raceId}}).queryKey,
    event => event.type === 'resultAdded' && cacheArrival(event),
  );
  useLiveRefetch(
    [raceId],
    createOperationKey('listRaces'),
    event => event.type !== 'raceStatus',
  );
  const query = useRace(raceId);
  const race = query.data;
  useEffect(() => cancelOutdatedReminders(race ? [race] : []), [race]);
  return query;
}
