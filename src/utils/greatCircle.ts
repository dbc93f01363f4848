import {bearing} from '@turf/bearing';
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

function convertToPosition({lat, lng}: GeoPoint): number[] {
  return [lng, lat];
}

/** Returns the haversine distance, rounded to the metre. */
export function computeDistanceM(start: GeoPoint, end: GeoPoint): number {
  return Math.round(
    distance(convertToPosition(start), convertToPosition(end), {
      units: 'meters',
    }),
  );
}

/** Returns the initial bearing from `start`, from 0 up to 360. */
export function computeBearingDeg(start: GeoPoint, end: GeoPoint): number {
  return bearingToAzimuth(
    bearing(convertToPosition(start), convertToPosition(end)),
  );
}

export function getRaceLine(race: {
  releaseLat: number;
  releaseLng: number;
  endLat: number;
  endLng: number;
}): GeoLine {
  return {
    start: {lat: race.releaseLat, lng: race.releaseLng},
    end: {lat: race.endLat, lng: race.endLng},
  };
}
