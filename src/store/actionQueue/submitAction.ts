import type {ActionFailure, ActionInput} from '../actions/queuedAction';
import {enqueueAction, findAction, removeAction} from './actionQueueStore';
import {replayActions} from './replayActions';

export type SubmissionResult =
  {status: 'sent' | 'queued'} | {status: 'refused'; failure: ActionFailure};

/**
 * Queues a form's action and, when online, awaits its first response. A refused action leaves the queue,
 * because the form still holds its values. `replacedActionId` is the failed action that the form edits.
 */
export async function submitAction(
  input: ActionInput,
  replacedActionId?: string,
): Promise<SubmissionResult> {
  const actionId = await enqueueAction(input);
  await replayActions();
  const action = findAction(actionId);
  if (action?.failure) {
    await removeAction(actionId, input.photos);
    return {status: 'refused', failure: action.failure};
  }
  if (replacedActionId) {
    await removeAction(replacedActionId);
  }
  return {status: action ? 'queued' : 'sent'};
}
