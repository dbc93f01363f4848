import {useEffect} from 'react';
import {
  createOperationKey,
  queryClient,
  type OperationId,
} from '../../services/queryClient';
import {addRealtimeListener} from '../../services/socket';
import {scheduleRefetch} from '../../services/throttledRefetch';
import {useUserId} from '../account/useUserId';

const NOTIFIED_OPERATIONS: OperationId[] = [
  'listMyRaces',
  'getMyRace',
  'listMyNotifications',
  'listMyFollows',
  'getCareer',
];

/** Refetches the user's race data after a notification, and after a reconnection, which can have missed one. */
export function useNotificationRefetch(): void {
  const userId = useUserId();
  useEffect(() => {
    const queryKeys = NOTIFIED_OPERATIONS.map(createOperationKey);
    let isFirstConnection = true;
    return addRealtimeListener(({type}) => {
      if (type === 'connected' && isFirstConnection) {
        isFirstConnection = false;
        // The first connection normally opens together with the first requests, whose data is then fresh.
        queryKeys.forEach(
          queryKey =>
            void queryClient.refetchQueries(
              {queryKey, type: 'active', stale: true},
              {cancelRefetch: false},
            ),
        );
      } else if (type === 'connected' || type === 'notificationsChanged') {
        queryKeys.forEach(scheduleRefetch);
      }
    });
  }, [userId]);
}
