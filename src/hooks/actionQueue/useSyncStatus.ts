import {useSendProgressStore} from '../../store/actionQueue/sendAction';
import type {QueuedAction} from '../../store/actions/queuedAction';
import {useIsOnline} from '../device/useIsOnline';
import {useQueuedActions} from './useQueuedActions';

interface SyncStatus {
  /** Undefined while the app is online and its actions are being accepted. */
  problem: 'offline' | 'failed' | 'retrying' | undefined;
  actions: QueuedAction[];
  failedCount: number;
}

export function useSyncStatus(): SyncStatus {
  const isOnline = useIsOnline();
  const actions = useQueuedActions();
  const isRetrying = useSendProgressStore(state => state.isRetrying);
  const failedCount = actions.filter(action => action.failure).length;
  if (!isOnline) {
    return {problem: 'offline', actions, failedCount};
  }
  if (failedCount > 0) {
    return {problem: 'failed', actions, failedCount};
  }
  return {
    problem: isRetrying && actions.length > 0 ? 'retrying' : undefined,
    actions,
    failedCount,
  };
}
