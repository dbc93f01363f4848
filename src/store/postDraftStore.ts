import {deleteUnusedPhotos, type Photo} from '../services/photos';
import {listActions} from './actionQueue/actionQueueStore';
import {createPersistedStore} from './persistedStore';

export interface PostDraft {
  /** The id of the future post, so a draft that is submitted twice publishes once. */
  id: string;
  text: string;
  photos: Photo[];
  pigeonId: string | null;
  /** Ignored unless the user has an approved organizer. */
  isOrganizerPost: boolean;
}

export const usePostDraftStore = createPersistedStore<{
  draftsByUserId: Record<string, PostDraft | undefined>;
}>('postDrafts', {draftsByUserId: {}});

export function findPostDraft(userId: string): PostDraft | undefined {
  return usePostDraftStore.getState().draftsByUserId[userId];
}

/** Also deletes the files of the previous draft that neither `draft` nor a queued action uses. */
export async function savePostDraft(
  userId: string,
  draft: PostDraft | undefined,
): Promise<void> {
  const previousPhotos = findPostDraft(userId)?.photos ?? [];
  await usePostDraftStore.saveState({
    draftsByUserId: {
      ...usePostDraftStore.getState().draftsByUserId,
      [userId]: draft,
    },
  });
  await deleteUnusedPhotos(previousPhotos, [
    ...(draft?.photos ?? []),
    ...listActions().flatMap(action => action.photos),
  ]);
}

export function deletePostDraft(userId: string): Promise<void> {
  return savePostDraft(userId, undefined);
}

export function useHasPostDraft(userId: string): boolean {
  return usePostDraftStore(state => state.draftsByUserId[userId] !== undefined);
}
