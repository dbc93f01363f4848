import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {deleteMe} from '../../services/api/generated';
import {
  listActions,
  removeAction,
} from '../../store/actionQueue/actionQueueStore';
import {deletePostDraft} from '../../store/postDraftStore';
import {clearSession} from '../../store/sessionStore';

/** Sign-out keeps this data for the account's next sign-in. */
async function deleteUnsentData(userId: string): Promise<void> {
  for (const action of listActions()) {
    if (action.userId === userId) {
      await removeAction(action.id);
    }
  }
  await deletePostDraft(userId);
}

/** The mutation takes the user's id. `onDeleted` runs although the sign-out has unmounted the calling screen. */
export function useDeleteAccount(
  onDeleted: () => void,
): UseMutationResult<void, Error, string> {
  return useMutation({
    async mutationFn(userId: string) {
      await deleteMe();
      await deleteUnsentData(userId);
      await clearSession();
    },
    onSuccess: onDeleted,
  });
}
