import {t} from 'i18next';
import {getPlatform} from '../../platform/appPlatform';
import {requestConfirmation} from '../confirmationStore';

export type PermissionFailure =
  'permissionDenied' | 'approximate' | 'servicesOff';

type PermissionResult =
  {isBackgroundAllowed: boolean} | {failure: PermissionFailure};

/** Google Play requires the app's own disclosure before the system's request. */
async function requestBackgroundLocation(): Promise<boolean> {
  const {permissions} = getPlatform();
  const permission = await permissions.checkBackgroundLocation();
  if (permission !== 'requestable') {
    return permission === 'granted';
  }
  const isAccepted = await requestConfirmation({
    title: t('navigation.disclosure.title'),
    message: t('navigation.disclosure.message'),
    confirmLabel: t('common.continue'),
    cancelLabel: t('navigation.disclosure.decline'),
  });
  return isAccepted && permissions.requestBackgroundLocation();
}

function waitForForeground(): Promise<void> {
  const {appState} = getPlatform();
  if (appState.isForeground()) {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const unsubscribe = appState.subscribe(isForeground => {
      if (isForeground) {
        unsubscribe();
        resolve();
      }
    });
  });
}

/** Asks for foreground location, background location and notifications. Only the first is required. */
export async function requestNavigationPermissions(): Promise<PermissionResult> {
  const {permissions, notifications} = getPlatform();
  const permission = await permissions.requestForegroundLocation();
  if (permission !== 'precise') {
    return {failure: permission === 'denied' ? 'permissionDenied' : permission};
  }
  const isBackgroundAllowed = await requestBackgroundLocation();
  await notifications.requestPermission();
  // Android asks on a Settings page, and a location service that starts from the background can crash the app.
  await waitForForeground();
  return {isBackgroundAllowed};
}
