import type {GeoPoint} from '../utils/greatCircle';
import type {Unsubscribe} from './device';

export interface PositionFix extends GeoPoint {
  accuracyM: number;
}

export type LocationFailure =
  'permissionDenied' | 'servicesOff' | 'unavailable';

export type PositionResult = {fix: PositionFix} | {failure: LocationFailure};

export interface LocationService {
  getPosition(): Promise<PositionResult>;
  watchPosition(listener: (result: PositionResult) => void): Unsubscribe;
}

export type ForegroundPermission =
  'precise' | 'approximate' | 'denied' | 'servicesOff';

export interface PermissionService {
  requestForegroundLocation(): Promise<ForegroundPermission>;
  openSettings(): Promise<void>;
}
