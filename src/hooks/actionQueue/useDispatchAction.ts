import {useCallback} from 'react';
import {showErrorToast} from '../../services/toast';
import {enqueueAction} from '../../store/actionQueue/actionQueueStore';
import {replayActions} from '../../store/actionQueue/replayActions';
import type {ActionInput} from '../../store/actions/queuedAction';
import {useRequireSignIn} from '../account/useRequireSignIn';

/** Returns a function that queues a one-tap action. A visitor signs in first and returns to find it done. */
export function useDispatchAction(): (input: ActionInput) => void {
  const requireSignIn = useRequireSignIn();
  return useCallback(
    input => {
      async function dispatchAction(): Promise<void> {
        if (await requireSignIn()) {
          await enqueueAction(input);
          await replayActions();
        }
      }
      dispatchAction().catch(showErrorToast);
    },
    [requireSignIn],
  );
}
