import {Linking, Platform} from 'react-native';
import Geolocation, {
  PositionError,
  type GeoError,
  type GeoOptions,
  type GeoPosition,
  type GeoWatchOptions,
} from 'react-native-geolocation-service';
import type {
  LocationFailure,
  LocationService,
  PositionResult,
} from '../location';

const MIN_HEADING_SPEED_MPS = 2;
/** iOS uses one error code for disabled location services and for a lost signal. */
const IOS_SERVICES_OFF_MESSAGE = 'Location service is turned off';

const SINGLE_FIX_OPTIONS: GeoOptions = {
  accuracy: {android: 'high', ios: 'best'},
  timeout: 20_000,
  maximumAge: 10_000,
  forceRequestLocation: true,
};

const WATCH_OPTIONS: GeoWatchOptions = {
  accuracy: {android: 'high', ios: 'bestForNavigation'},
  // The default of 100 m can skip the arrival radius.
  distanceFilter: 0,
  interval: 2000,
  fastestInterval: 1000,
  showsBackgroundLocationIndicator: true,
  forceRequestLocation: true,
  // Android's dialog pauses the app, so a watch that restarts on resume would reopen it endlessly.
  showLocationDialog: false,
};

function convertPosition({coords}: GeoPosition): PositionResult {
  const {latitude, longitude, accuracy, heading, speed} = coords;
  // iOS marks an invalid coordinate or heading with a negative value; Android's unknown heading is 0.
  if (accuracy < 0) {
    return {failure: 'unavailable'};
  }
  const hasHeading =
    heading !== null && heading > 0 && (speed ?? 0) >= MIN_HEADING_SPEED_MPS;
  return {
    fix: {
      lat: latitude,
      lng: longitude,
      accuracyM: accuracy,
      headingDeg: hasHeading ? heading : undefined,
    },
  };
}

function convertError({code, message}: GeoError): LocationFailure {
  switch (code) {
    case PositionError.PERMISSION_DENIED:
      return 'permissionDenied';
    case PositionError.SETTINGS_NOT_SATISFIED:
      return 'servicesOff';
    case PositionError.POSITION_UNAVAILABLE:
      return Platform.OS === 'android' || message === IOS_SERVICES_OFF_MESSAGE
        ? 'servicesOff'
        : 'unavailable';
    default:
      return 'unavailable';
  }
}

export const locationService: LocationService = {
  getPosition: () =>
    new Promise(resolve => {
      Geolocation.getCurrentPosition(
        position => resolve(convertPosition(position)),
        error => resolve({failure: convertError(error)}),
        SINGLE_FIX_OPTIONS,
      );
    }),

  watchPosition(listener) {
    const watchId = Geolocation.watchPosition(
      position => listener(convertPosition(position)),
      error => listener({failure: convertError(error)}),
      WATCH_OPTIONS,
    );
    return () => Geolocation.clearWatch(watchId);
  },

  // Map apps in China can read coordinates as GCJ-02, hundreds of metres off, so the point only centres the search.
  async openMapApp(address, {lat, lng}) {
    const query = encodeURIComponent(address);
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?q=${query}&sll=${lat},${lng}`
        : `geo:${lat},${lng}?q=${query}`,
    );
  },
};
