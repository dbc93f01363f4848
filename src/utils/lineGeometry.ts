import {
  degreesToRadians,
  lengthToRadians,
  radiansToDegrees,
} from '@turf/helpers';
import {computeDistanceM, type GeoLine, type GeoPoint} from './greatCircle';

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

/** Returns the point at `fraction`, from 0 to 1, of the way along the great circle. */
export function interpolateLine(
  {start, end}: GeoLine,
  fraction: number,
): GeoPoint {
  const arcRad = lengthToRadians(computeDistanceM(start, end), 'meters');
  if (arcRad === 0) {
    return start;
  }
  const startWeight = Math.sin((1 - fraction) * arcRad);
  const endWeight = Math.sin(fraction * arcRad);
  const startVector = convertToUnitVector(start);
  const endVector = convertToUnitVector(end);
  const x = startWeight * startVector.x + endWeight * endVector.x;
  const y = startWeight * startVector.y + endWeight * endVector.y;
  const z = startWeight * startVector.z + endWeight * endVector.z;
  return {
    lat: radiansToDegrees(Math.atan2(z, Math.hypot(x, y))),
    lng: radiansToDegrees(Math.atan2(y, x)),
  };
}
