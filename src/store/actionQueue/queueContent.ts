import type {ActionInput} from '../actions/queuedAction';
import {enqueueAction, removeAction} from './actionQueueStore';
import {replayActions} from './replayActions';

/**
 * Resolves once a post or comment is stored on the phone, without awaiting the server: its list shows it at once.
 * `replacedActionId` is the failed action that the form edits.
 */
export async function queueContent(
  input: ActionInput<'savePost' | 'saveComment'>,
  replacedActionId: string | undefined,
): Promise<void> {
  await enqueueAction(input);
  if (replacedActionId) {
    await removeAction(replacedActionId);
  }
  void replayActions();
}
