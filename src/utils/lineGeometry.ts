import {degreesToRadians, radiansToDegrees} from '@turf/helpers';
import type {GeoLine, GeoPoint} from './greatCircle';

/** A line as the API and the route parameters spell it. */
export interface LineCoordinates {
  startLat: number;
  startLng: number;
  endLat: number;
  endLng: number;
}

export function convertToGeoLine({
  startLat,
  startLng,
  endLat,
  endLng,
}: LineCoordinates): GeoLine {
  return {
    start: {lat: startLat, lng: startLng},
    end: {lat: endLat, lng: endLng},
  };
}

export function convertToLineCoordinates({
  start,
  end,
}: GeoLine): LineCoordinates {
  return {
    startLat: start.lat,
    startLng: start.lng,
    endLat: end.lat,
    endLng: end.lng,
  };
}

export function isSamePoint(
  first: GeoPoint,
  second: GeoPoint | null | undefined,
): boolean {
  return first.lat === second?.lat && first.lng === second.lng;
}

function convertToUnitVector({lat, lng}: GeoPoint): {
  x: number;
  y: number;
  z: number;
} {
  const [latRad, lngRad] = [degreesToRadians(lat), degreesToRadians(lng)];
  return {
    x: Math.cos(latRad) * Math.cos(lngRad),
    y: Math.cos(latRad) * Math.sin(lngRad),
    z: Math.sin(latRad),
  };
}

/** Returns the point halfway along the great circle. */
export function computeMidpoint({start, end}: GeoLine): GeoPoint {
  const [first, second] = [
    convertToUnitVector(start),
    convertToUnitVector(end),
  ];
  const [x, y, z] = [
    first.x + second.x,
    first.y + second.y,
    first.z + second.z,
  ];
  return {
    lat: radiansToDegrees(Math.atan2(z, Math.hypot(x, y))),
    lng: radiansToDegrees(Math.atan2(y, x)),
  };
}
