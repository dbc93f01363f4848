import {bearing} from '@turf/bearing';
import {destination} from '@turf/destination';
import {distance} from '@turf/distance';
import {bearingToAzimuth} from '@turf/helpers';

export interface GeoPoint {
  lat: number;
  lng: number;
}

export interface GeoLine {
  start: GeoPoint;
  end: GeoPoint;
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

/** Returns the point `distanceM` from `start` on the great circle to `end`, with a longitude from -180 up to 180. */
export function computePointAlongLine(
  {start, end}: GeoLine,
  distanceM: number,
): GeoPoint {
  const [lng, lat] = destination(
    [start.lng, start.lat],
    distanceM,
    computeBearingDeg(start, end),
    {units: 'meters'},
  ).geometry.coordinates as [number, number];
  return {lat, lng: ((lng + 540) % 360) - 180};
}

export function convertToGeoLine(fields: {
  startLat: number;
  startLng: number;
  endLat: number;
  endLng: number;
}): GeoLine {
  return {
    start: {lat: fields.startLat, lng: fields.startLng},
    end: {lat: fields.endLat, lng: fields.endLng},
  };
}
