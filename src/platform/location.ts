import type {GeoPoint} from '../utils/greatCircle';
import type {Unsubscribe} from './device';

export interface PositionFix extends GeoPoint {
  accuracyM: number;
  /** The direction of travel, clockwise from north. Undefined at low speed, where it is unreliable. */
  headingDeg?: number;
}

export type LocationFailure =
  'permissionDenied' | 'servicesOff' | 'unavailable';

export type PositionResult = {fix: PositionFix} | {failure: LocationFailure};

export interface LocationService {
  getPosition(): Promise<PositionResult>;
  /**
   * Continues in the background until it is unsubscribed, with or without the background permission.
   * On Android a watch that starts with location services off never recovers; start a new one.
   */
  watchPosition(listener: (result: PositionResult) => void): Unsubscribe;
  /** Searches the phone's map app for `address` near `point`. Rejects when no map app is installed. */
  openMapApp(address: string, point: GeoPoint): Promise<void>;
}

/** Only iOS reports "servicesOff" here; on Android it is the failure of a position request. */
export type ForegroundPermission =
  'precise' | 'approximate' | 'denied' | 'servicesOff';

/** "blocked" means that only Settings can grant it. Android reports that as "requestable". */
export type BackgroundPermission = 'granted' | 'requestable' | 'blocked';

export interface PermissionService {
  requestForegroundLocation(): Promise<ForegroundPermission>;
  checkBackgroundLocation(): Promise<BackgroundPermission>;
  /** Requires the foreground permission. Resolves with whether background location is allowed. */
  requestBackgroundLocation(): Promise<boolean>;
  /** Opens this app's page in Settings. */
  openSettings(): Promise<void>;
  /** Opens the Settings page that is closest to the phone's location switch. */
  openLocationSettings(): Promise<void>;
}
