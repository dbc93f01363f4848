import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {MyRaceDetail} from '../../services/api/generated';
import {getMyRaceOptions} from '../../services/api/generated/@tanstack/react-query.gen';
import {applyClaimToResult} from '../../services/myRaceChanges';
import {useIsSignedIn} from '../account/useUserId';
import {useLiveRefetch} from '../races/useLiveRefetch';
import {
  useClaimActions,
  usePendingClaimChanges,
  type ClaimActions,
} from './useClaims';

const EMPTY_DETAIL: MyRaceDetail = {results: [], pendingEntries: []};

export interface MyRaceState extends MyRaceDetail, ClaimActions {
  claimableCount: number;
  query: UseQueryResult<MyRaceDetail>;
}

/** Returns the user's pigeons in a race, with queued claims applied. A visitor has none. */
export function useMyRace(raceId: string): MyRaceState {
  const options = getMyRaceOptions({path: {id: raceId}});
  const query = useQuery({...options, enabled: useIsSignedIn()});
  // An added result changes no other row, and the user's own arrives with a notification, which refetches.
  useLiveRefetch(
    [raceId],
    options.queryKey,
    ({type}) => type === 'resultAdded',
  );
  const detail = query.data ?? EMPTY_DETAIL;
  const claimChanges = usePendingClaimChanges();
  const results = useMemo(
    () =>
      detail.results.map(result =>
        claimChanges.reduce(applyClaimToResult, result),
      ),
    [detail.results, claimChanges],
  );
  return {
    ...useClaimActions(),
    results,
    pendingEntries: detail.pendingEntries,
    claimableCount: results.filter(result => result.claimState === 'claimable')
      .length,
    query,
  };
}
