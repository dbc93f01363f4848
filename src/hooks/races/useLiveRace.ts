import type {UseQueryResult} from '@tanstack/react-query';
import type {Race} from '../../services/api/generated';
import {getRaceOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {createOperationKey, queryClient} from '../../services/queryClient';
import type {RealtimeEvent} from '../../services/socket';
import {useLiveRefetch} from './useLiveRefetch';
import {useRace} from './useRace';

/** Counts an arrival without a request. Returns false for other events and after a version gap. */
function applyArrival(event: RealtimeEvent): boolean {
  if (event.type !== 'resultAdded') {
    return false;
  }
  const {raceId, resultsVersion, entry} = event;
  const {queryKey} = getRaceOptions({path: {id: raceId}});
  const race = queryClient.getQueryData(queryKey);
  // The response of a running request would overwrite the update.
  if (!race || queryClient.isFetching({queryKey}) > 0) {
    return false;
  }
  if (resultsVersion === race.resultsVersion + 1) {
    queryClient.setQueryData(queryKey, {
      ...race,
      resultsVersion,
      arrivalCount: race.arrivalCount + 1,
      firstArrivalAt:
        race.firstArrivalAt && race.firstArrivalAt < entry.arrivalAt
          ? race.firstArrivalAt
          : entry.arrivalAt,
    });
  }
  return resultsVersion <= race.resultsVersion + 1;
}

/** Returns the race, whose status, counts and `resultsVersion` follow the server's events. */
export function useLiveRace(raceId: string): UseQueryResult<Race> {
  useLiveRefetch(
    [raceId],
    getRaceOptions({path: {id: raceId}}).queryKey,
    applyArrival,
  );
  useLiveRefetch(
    [raceId],
    createOperationKey('listRaces'),
    event => event.type !== 'raceStatus',
  );
  return useRace(raceId);
}
