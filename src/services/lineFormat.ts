import {t} from 'i18next';
import {
  computeBearingDeg,
  computeDistanceM,
  type GeoLine,
} from '../utils/greatCircle';
import {formatKilometers} from '../utils/numberFormat';
import {formatDistance} from './distanceFormat';

const COMPASS_POINTS = [
  'N',
  'NNE',
  'NE',
  'ENE',
  'E',
  'ESE',
  'SE',
  'SSE',
  'S',
  'SSW',
  'SW',
  'WSW',
  'W',
  'WNW',
  'NW',
  'NNW',
] as const;

export function formatCompassPoint(bearingDeg: number): string {
  // A bearing just west of north rounds to the index after the last point.
  return t(
    `weather.compass.${COMPASS_POINTS[Math.round(bearingDeg / 22.5)] ?? 'N'}`,
  );
}

export function formatBearing(bearingDeg: number): string {
  return `${Math.round(bearingDeg) % 360}°`;
}

/** A distance under 10 km has one decimal. */
function getDecimalCount(distanceM: number): number {
  return distanceM > 0 && distanceM < 10_000 ? 1 : 0;
}

/** Returns "298". */
export function formatLineKilometers(distanceM: number): string {
  return formatKilometers(distanceM, getDecimalCount(distanceM));
}

/** Returns "298 km". */
export function formatLineDistance({start, end}: GeoLine): string {
  const distanceM = computeDistanceM(start, end);
  return formatDistance(distanceM, getDecimalCount(distanceM));
}

/** Returns "298 km NNE". */
export function formatCourse(line: GeoLine): string {
  return `${formatLineDistance(line)} ${formatCompassPoint(computeBearingDeg(line.start, line.end))}`;
}
