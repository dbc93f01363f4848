import {Linking, Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  type PermissionStatus,
} from 'react-native-permissions';
import type {
  BackgroundPermission,
  ForegroundPermission,
  PermissionService,
} from '../location';

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const ACCURACY_PURPOSE_KEY = 'PreciseLocation';

const BACKGROUND_LOCATION =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.LOCATION_ALWAYS
    : PERMISSIONS.ANDROID.ACCESS_BACKGROUND_LOCATION;

async function requestIosLocation(): Promise<ForegroundPermission> {
  if ((await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)) !== 'granted') {
    // react-native-permissions reports disabled services as "blocked". After an answer this call shows no prompt.
    const authorization = await Geolocation.requestAuthorization('whenInUse');
    return authorization === 'disabled' ? 'servicesOff' : 'denied';
  }
  // Resolves without a prompt when the accuracy is already full.
  const accuracy = await requestLocationAccuracy({
    purposeKey: ACCURACY_PURPOSE_KEY,
  });
  return accuracy === 'full' ? 'precise' : 'approximate';
}

async function requestAndroidLocation(): Promise<ForegroundPermission> {
  const {ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION} = PERMISSIONS.ANDROID;
  const statuses = await requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  if (statuses[ACCESS_FINE_LOCATION] === 'granted') {
    return 'precise';
  }
  return statuses[ACCESS_COARSE_LOCATION] === 'granted'
    ? 'approximate'
    : 'denied';
}

function convertBackgroundStatus(
  status: PermissionStatus,
): BackgroundPermission {
  // Below Android 10 the permission does not exist, and the foreground permission covers the background.
  const isImplied = Platform.OS === 'android' && status === 'unavailable';
  if (status === 'granted' || isImplied) {
    return 'granted';
  }
  return status === 'denied' ? 'requestable' : 'blocked';
}

export const permissionService: PermissionService = {
  requestForegroundLocation:
    Platform.OS === 'ios' ? requestIosLocation : requestAndroidLocation,
  checkBackgroundLocation: async () =>
    convertBackgroundStatus(await check(BACKGROUND_LOCATION)),
  requestBackgroundLocation: async () =>
    convertBackgroundStatus(await request(BACKGROUND_LOCATION)) === 'granted',
  openSettings: () => openSettings('application'),
  openLocationSettings: () =>
    Platform.OS === 'ios'
      ? openSettings('application')
      : Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
};
