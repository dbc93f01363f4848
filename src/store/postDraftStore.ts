import {getPlatform} from '../platform/appPlatform';
import {listStoredFileNames, type Photo} from '../services/photos';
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

const usePostDraftStore = createPersistedStore<{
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
  const usedFileNames = listStoredFileNames([
    ...(draft?.photos ?? []),
    ...listActions().flatMap(action => action.photos),
  ]);
  const unusedFileNames = listStoredFileNames(
    findPostDraft(userId)?.photos ?? [],
  ).filter(fileName => !usedFileNames.includes(fileName));
  await usePostDraftStore.saveState({
    draftsByUserId: {
      ...usePostDraftStore.getState().draftsByUserId,
      [userId]: draft,
    },
  });
  await Promise.all(
    unusedFileNames.map(fileName =>
      getPlatform().fileStorage.deleteFile(fileName),
    ),
  );
}

export function deletePostDraft(userId: string): Promise<void> {
  return savePostDraft(userId, undefined);
}

export function useHasPostDraft(userId: string): boolean {
  return usePostDraftStore(state => state.draftsByUserId[userId] !== undefined);
}
