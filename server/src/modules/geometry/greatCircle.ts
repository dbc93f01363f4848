import {bearing} from '@turf/bearing';
import {distance} from '@turf/distance';
import {bearingToAzimuth} from '@turf/helpers';

export interface GeoPoint {
  lat: number;
  lng: number;
}

/** Returns the haversine distance, rounded to the metre. */
export function computeDistanceM(start: GeoPoint, end: GeoPoint): number {
  return Math.round(
    distance([start.lng, start.lat], [end.lng, end.lat], {units: 'meters'}),
  );
}

/** Returns the initial bearing from `start`, from 0 up to 360. */
export function computeBearingDeg(start: GeoPoint, end: GeoPoint): number {
  return bearingToAzimuth(bearing([start.lng, start.lat], [end.lng, end.lat]));
}
