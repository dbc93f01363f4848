import {isAxiosError} from 'axios';
import {create} from 'zustand';
import {getPlatform} from '../../platform/appPlatform';
import {getPermanentProblem} from '../../services/api/problem';
import {uploadPhoto, type Photo} from '../../services/photos';
import {
  cancelOperations,
  invalidateOperations,
} from '../../services/queryClient';
import {
  getActionDefinition,
  type ActionFailure,
  type QueuedAction,
} from '../actions/queuedAction';
import {getUserId} from '../sessionStore';
import {removeAction, updateAction} from './actionQueueStore';

interface SendProgress {
  /** The action whose requests are in flight. */
  actionId?: string;
  /** From 0 to 1, over all of the action's photos. */
  uploadFraction: number;
  /** True from a transient failure until an action is next settled. */
  isRetrying: boolean;
}

export const useSendProgressStore = create<SendProgress>(() => ({
  uploadFraction: 0,
  isRetrying: false,
}));

class AccountChangedError extends Error {}
class MissingPhotoError extends Error {}

function assertSameAccount(action: QueuedAction): void {
  if (getUserId() !== action.userId) {
    throw new AccountChangedError(
      `action ${action.id} belongs to a user who is signed out`,
    );
  }
}

async function assertPhotoExists(photo: Photo): Promise<void> {
  if (
    photo.kind === 'stored' &&
    !photo.url &&
    !(await getPlatform().fileStorage.hasFile(photo.fileName))
  ) {
    throw new MissingPhotoError(`file ${photo.fileName} does not exist`);
  }
}

/** Records each URL as it arrives, so that a retry uploads only the remaining photos. */
async function uploadActionPhotos(action: QueuedAction): Promise<string[]> {
  const photos = [...action.photos];
  const urls: string[] = [];
  for (const [index, photo] of action.photos.entries()) {
    await assertPhotoExists(photo);
    assertSameAccount(action);
    const url = await uploadPhoto(photo, fraction => {
      useSendProgressStore.setState({
        uploadFraction: (index + fraction) / photos.length,
      });
    });
    urls.push(url);
    if (photo.kind === 'stored') {
      photos[index] = {...photo, url};
      await updateAction(action.id, {photos: [...photos]});
    }
  }
  return urls;
}

async function executeAction(action: QueuedAction): Promise<void> {
  const definition = getActionDefinition(action.type);
  const photoUrls = await uploadActionPhotos(action);
  assertSameAccount(action);
  const {data} = await definition.sendRequest(action.payload, photoUrls);
  // After a sign-out the cache belongs to another account.
  if (getUserId() === action.userId) {
    await cancelOperations(definition.affectedOperations);
    await definition.updateCache(action.payload, data);
    void invalidateOperations(definition.affectedOperations);
  }
  await removeAction(action.id);
}

/** Returns undefined when sending the action again can succeed. */
function convertToFailure(error: unknown): ActionFailure | undefined {
  if (error instanceof AccountChangedError) {
    return undefined;
  }
  if (error instanceof MissingPhotoError) {
    return {code: 'photoMissing'};
  }
  if (isAxiosError(error)) {
    const problem = getPermanentProblem(error);
    return problem && {code: problem.code, fieldErrors: problem.fieldErrors};
  }
  getPlatform().crashReporter.reportError(error);
  return {code: 'unknown'};
}

/** Resolves with "settled" when the action was sent or marked as failed, and with "retry" when it stays queued. */
export async function sendAction(
  action: QueuedAction,
): Promise<'settled' | 'retry'> {
  useSendProgressStore.setState({actionId: action.id, uploadFraction: 0});
  try {
    await executeAction(action);
    return 'settled';
  } catch (error) {
    const failure = convertToFailure(error);
    if (!failure) {
      return 'retry';
    }
    // The server deletes unreferenced uploads, so an edited action must upload its files again.
    const photos = action.photos.map(photo =>
      photo.kind === 'stored' ? {...photo, url: undefined} : photo,
    );
    await updateAction(action.id, {failure, photos});
    return 'settled';
  } finally {
    useSendProgressStore.setState({actionId: undefined});
  }
}
