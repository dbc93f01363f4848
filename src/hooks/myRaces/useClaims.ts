import {useMemo} from 'react';
import type {Race} from '../../services/api/generated';
import type {ClaimChange} from '../../services/myRaceChanges';
import type {ClaimTarget} from '../../store/actions/claimActions';
import {useDispatchAction} from '../actionQueue/useDispatchAction';
import {usePendingActions} from '../actionQueue/useQueuedActions';

export interface ClaimActions {
  claimResult: (result: ClaimTarget) => void;
  releaseClaim: (result: ClaimTarget) => void;
  claimAllResults: (race: Pick<Race, 'id' | 'name'>) => void;
}

/** The returned functions keep their identity across renders. */
export function useClaimActions(): ClaimActions {
  const dispatchAction = useDispatchAction();
  return useMemo(
    () => ({
      claimResult: ({id, raceId, rank, ringNumber}) =>
        dispatchAction({
          type: 'claimResult',
          payload: {id, raceId, rank, ringNumber},
        }),
      releaseClaim: ({id, raceId, rank, ringNumber}) =>
        dispatchAction({
          type: 'releaseClaim',
          payload: {id, raceId, rank, ringNumber},
        }),
      claimAllResults: ({id, name}) =>
        dispatchAction({
          type: 'claimRaceResults',
          payload: {raceId: id, raceName: name},
        }),
    }),
    [dispatchAction],
  );
}

/** Returns the claims and releases that wait in the queue, oldest first. */
export function usePendingClaimChanges(): ClaimChange[] {
  const actions = usePendingActions(
    'claimResult',
    'claimRaceResults',
    'releaseClaim',
  );
  return useMemo(
    () =>
      actions.map(action => ({
        raceId: action.payload.raceId,
        result: action.type === 'claimRaceResults' ? undefined : action.payload,
        isClaimed: action.type !== 'releaseClaim',
      })),
    [actions],
  );
}
