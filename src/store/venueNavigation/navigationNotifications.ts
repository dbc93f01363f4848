import {t} from 'i18next';
import {getPlatform} from '../../platform/appPlatform';
import type {LocalNotification} from '../../platform/notifications';
import {isPaused, isStationary, type NavigationEnding} from './navigationRules';
import type {NavigationSession} from './navigationSession';
import {describeGuidance} from './navigationText';

export const STOP_ACTION_ID = 'stopNavigation';
export const CONTINUE_ACTION_ID = 'continueNavigation';
const ONGOING_ID = 'navigation';
const ALERT_ID = 'navigationAlert';
const LINK_PATH = 'navigation';

function createOngoingNotification(
  session: NavigationSession,
): LocalNotification {
  const {title, detail} = describeGuidance(session);
  const destination = t('navigation.destination', {name: session.venue.name});
  return {
    id: ONGOING_ID,
    title: `${title} · ${detail}`,
    body: isPaused(session)
      ? destination
      : `${destination}\n${t('navigation.batteryWarning')}`,
    channel: {id: ONGOING_ID, name: t('navigation.title')},
    linkPath: LINK_PATH,
    actions: [{id: STOP_ACTION_ID, label: t('navigation.stop')}],
  };
}

function showAlert(
  content: Pick<LocalNotification, 'title' | 'body' | 'actions'>,
): Promise<void> {
  return getPlatform().notifications.showNotification({
    id: ALERT_ID,
    channel: {id: ALERT_ID, name: t('navigation.alertChannel')},
    linkPath: LINK_PATH,
    ...content,
  });
}

async function updateOngoingNotification(
  session: NavigationSession,
  previous: NavigationSession | undefined,
): Promise<void> {
  const notification = createOngoingNotification(session);
  const previousTitle = previous && createOngoingNotification(previous).title;
  // iOS removes a notification when it is pressed, so it is posted again when the app leaves the screen.
  const hasAppStateChanged = session.isForeground !== previous?.isForeground;
  if (notification.title !== previousTitle || hasAppStateChanged) {
    await getPlatform().notifications.showOngoingNotification(notification);
  }
}

async function updateStationaryAlert(
  session: NavigationSession,
  previous: NavigationSession | undefined,
): Promise<void> {
  if (previous && isStationary(previous) === isStationary(session)) {
    return;
  }
  if (!isStationary(session)) {
    await getPlatform().notifications.cancelNotification(ALERT_ID);
    return;
  }
  await showAlert({
    title: t('navigation.stationary.title'),
    body: t('navigation.stationary.message'),
    actions: [
      {id: STOP_ACTION_ID, label: t('navigation.stop')},
      {id: CONTINUE_ACTION_ID, label: t('navigation.stationary.continue')},
    ],
  });
}

/** Posts what differs from `previous`, or everything for a new session. */
export async function updateNotifications(
  session: NavigationSession,
  previous?: NavigationSession,
): Promise<void> {
  await Promise.all([
    updateOngoingNotification(session, previous),
    updateStationaryAlert(session, previous),
  ]);
}

export async function cancelNotifications(): Promise<void> {
  const {notifications} = getPlatform();
  await Promise.all([
    notifications.cancelOngoingNotification(ONGOING_ID),
    notifications.cancelNotification(ALERT_ID),
  ]);
}

export function showOutcomeAlert(ending: NavigationEnding): Promise<void> {
  return showAlert({
    title: t(`navigation.endings.${ending}.title`),
    body: t(`navigation.endings.${ending}.message`),
  });
}
