import {v4 as createUuid} from 'uuid';
import {getPlatform} from '../../platform/appPlatform';
import {
  deleteUnusedPhotos,
  storePhoto,
  type Photo,
} from '../../services/photos';
import {removeById} from '../../utils/collections';
import type {ActionInput, QueuedAction} from '../actions/queuedAction';
import {createPersistedStore} from '../persistedStore';
import {getUserId} from '../sessionStore';

/** Holds the unsent actions of every account that has used this phone, oldest first. */
export const useActionQueueStore = createPersistedStore<{
  actions: QueuedAction[];
}>('actionQueue', {actions: []});

export function listActions(): QueuedAction[] {
  return useActionQueueStore.getState().actions;
}

export function findAction(actionId: string): QueuedAction | undefined {
  return listActions().find(action => action.id === actionId);
}

/** Stores `input` and its photos for the signed-in user, and returns the action's id. */
export async function enqueueAction(input: ActionInput): Promise<string> {
  const userId = getUserId();
  if (!userId) {
    throw new Error(`action ${input.type} requires a signed-in user`);
  }
  const photos = await Promise.all((input.photos ?? []).map(storePhoto));
  const createdAt = new Date(getPlatform().clock.getTimeMs()).toISOString();
  const action: QueuedAction = {
    ...input,
    id: createUuid(),
    userId,
    createdAt,
    photos,
  };
  await useActionQueueStore.saveState({actions: [...listActions(), action]});
  return action.id;
}

export async function updateAction(
  actionId: string,
  update: Partial<Pick<QueuedAction, 'photos' | 'failure'>>,
): Promise<void> {
  await useActionQueueStore.saveState({
    actions: listActions().map(action =>
      action.id === actionId ? {...action, ...update} : action,
    ),
  });
}

/** Removes the action and its photo files, except those in another action or in `retainedPhotos`. */
export async function removeAction(
  actionId: string,
  retainedPhotos: Photo[] = [],
): Promise<void> {
  const photos = findAction(actionId)?.photos ?? [];
  await useActionQueueStore.saveState({
    actions: removeById(listActions(), actionId),
  });
  await deleteUnusedPhotos(photos, [
    ...retainedPhotos,
    ...listActions().flatMap(action => action.photos),
  ]);
}
