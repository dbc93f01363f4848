import {focusManager, onlineManager} from '@tanstack/react-query';
import type {Unsubscribe} from '../../platform/device';
import type {QueuedAction} from '../actions/queuedAction';
import {getUserId} from '../sessionStore';
import {listActions} from './actionQueueStore';
import {sendAction, useSendProgressStore} from './sendAction';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

let lastReplay: Promise<void> = Promise.resolve();
let retryTimer: ReturnType<typeof setTimeout> | undefined;
let retryDelayMs = FIRST_RETRY_DELAY_MS;

function findNextAction(): QueuedAction | undefined {
  return listActions().find(
    action => action.userId === getUserId() && !action.failure,
  );
}

async function sendPendingActions(): Promise<void> {
  clearTimeout(retryTimer);
  for (
    let action = findNextAction();
    action && onlineManager.isOnline();
    action = findNextAction()
  ) {
    const isRetrying = (await sendAction(action)) === 'retry';
    useSendProgressStore.setState({isRetrying});
    if (isRetrying) {
      retryTimer = setTimeout(() => void replayActions(), retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      return;
    }
    retryDelayMs = FIRST_RETRY_DELAY_MS;
  }
}

/**
 * Sends the signed-in user's actions in order, and resolves when none is left or one must be retried later.
 * Calls run in sequence, so an action is never in flight twice.
 */
export function replayActions(): Promise<void> {
  lastReplay = lastReplay.then(sendPendingActions, sendPendingActions);
  return lastReplay;
}

/** Replays now, after each reconnection and after each return to the foreground. */
export function startActionReplay(): Unsubscribe {
  const requestReplay = (): void => void replayActions();
  const subscriptions = [
    onlineManager.subscribe(requestReplay),
    focusManager.subscribe(requestReplay),
  ];
  retryDelayMs = FIRST_RETRY_DELAY_MS;
  requestReplay();
  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    clearTimeout(retryTimer);
  };
}
