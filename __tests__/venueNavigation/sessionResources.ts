import {sessionRecordStore} from '../../src/store/venueNavigation/navigationStore';
import {platform} from '../support/environment';
import {getNotifications, getWatchCount} from './sessionHarness';

export const NO_RESOURCES = {
  watchCount: 0,
  isServiceRunning: false,
  notificationCount: 0,
  hasRecord: false,
};
export const SESSION_RESOURCES = {
  watchCount: 1,
  isServiceRunning: true,
  notificationCount: 1,
  hasRecord: true,
};

export function getResources() {
  return {
    watchCount: getWatchCount(),
    isServiceRunning:
      platform.notifications.store.getState().isForegroundServiceRunning,
    notificationCount: getNotifications().length,
    hasRecord: sessionRecordStore.getState().record !== null,
  };
}
