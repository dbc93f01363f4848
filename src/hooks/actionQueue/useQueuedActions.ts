import {useShallow} from 'zustand/react/shallow';
import {useActionQueueStore} from '../../store/actionQueue/actionQueueStore';
import type {ActionType, QueuedAction} from '../../store/actions/queuedAction';
import {useUserId} from '../account/useUserId';

function useUserActions(
  isSelected: (action: QueuedAction) => boolean,
): QueuedAction[] {
  const userId = useUserId();
  return useActionQueueStore(
    useShallow(state =>
      state.actions.filter(
        action => action.userId === userId && isSelected(action),
      ),
    ),
  );
}

/** Returns the signed-in user's waiting and failed actions, oldest first. */
export function useQueuedActions(): QueuedAction[] {
  return useUserActions(() => true);
}

/** Returns the waiting actions of `types`, oldest first, for applying on top of server data. */
export function usePendingActions<Type extends ActionType>(
  ...types: Type[]
): QueuedAction<Type>[] {
  return useUserActions(
    action => !action.failure && types.some(type => type === action.type),
  ) as QueuedAction<Type>[];
}

/** Returns the failed action that a form was opened to edit. */
export function useFailedAction<Type extends ActionType>(
  type: Type,
  actionId: string | undefined,
): QueuedAction<Type> | undefined {
  const actions = useUserActions(
    action => action.id === actionId && action.type === type,
  );
  return (actions as QueuedAction<Type>[])[0];
}
