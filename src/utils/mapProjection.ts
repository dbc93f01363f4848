import {degreesToRadians, radiansToDegrees} from '@turf/helpers';
import type {GeoPoint} from './greatCircle';

/** Google Maps draws the Web Mercator world this wide at zoom 0. */
const WORLD_SIZE = 256;
const MAX_FITTED_ZOOM = 15;
const MAX_MERCATOR_LAT = 85;

export interface MapCamera {
  center: GeoPoint;
  zoom: number;
  headingDeg?: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The size that a map view is assumed to have until it has been measured. */
export const MAP_SIZE_BEFORE_LAYOUT: Size = {width: 390, height: 400};

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Padding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

function projectToWorld({lat, lng}: GeoPoint): ScreenPoint {
  const latRad = degreesToRadians(
    Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, lat)),
  );
  return {x: lng / 360, y: -Math.asinh(Math.tan(latRad)) / (2 * Math.PI)};
}

/** Returns `x` moved by whole world widths into the range -0.5 to 0.5. */
function wrapWorldX(x: number): number {
  return x - Math.round(x);
}

function unprojectFromWorld({x, y}: ScreenPoint): GeoPoint {
  return {
    lat: radiansToDegrees(Math.atan(Math.sinh(-y * 2 * Math.PI))),
    lng: wrapWorldX(x) * 360,
  };
}

function rotateClockwise({x, y}: ScreenPoint, angleDeg: number): ScreenPoint {
  const angleRad = degreesToRadians(angleDeg);
  return {
    x: x * Math.cos(angleRad) - y * Math.sin(angleRad),
    y: x * Math.sin(angleRad) + y * Math.cos(angleRad),
  };
}

/** Returns the position of `point` in a map view of `size`. */
export function projectPoint(
  point: GeoPoint,
  {center, zoom, headingDeg = 0}: MapCamera,
  size: Size,
): ScreenPoint {
  const scale = WORLD_SIZE * 2 ** zoom;
  const worldCenter = projectToWorld(center);
  const {x, y} = projectToWorld(point);
  const offset = rotateClockwise(
    {x: wrapWorldX(x - worldCenter.x), y: y - worldCenter.y},
    -headingDeg,
  );
  return {
    x: size.width / 2 + offset.x * scale,
    y: size.height / 2 + offset.y * scale,
  };
}

/** The inverse of `projectPoint`. */
export function unprojectPoint(
  {x, y}: ScreenPoint,
  {center, zoom, headingDeg = 0}: MapCamera,
  size: Size,
): GeoPoint {
  const scale = WORLD_SIZE * 2 ** zoom;
  const worldCenter = projectToWorld(center);
  const offset = rotateClockwise(
    {x: x - size.width / 2, y: y - size.height / 2},
    headingDeg,
  );
  return unprojectFromWorld({
    x: worldCenter.x + offset.x / scale,
    y: worldCenter.y + offset.y / scale,
  });
}

/** Returns the closest camera that shows every point inside `padding`. `points` must not be empty. */
export function fitCamera(
  points: GeoPoint[],
  size: Size,
  padding: Padding,
): MapCamera {
  const worldPoints = points.map(projectToWorld);
  // Measuring from the first point keeps a line across the antimeridian contiguous.
  const originX = worldPoints[0]?.x ?? 0;
  const xValues = worldPoints.map(({x}) => originX + wrapWorldX(x - originX));
  const yValues = worldPoints.map(({y}) => y);
  const [minX, maxX] = [Math.min(...xValues), Math.max(...xValues)];
  const [minY, maxY] = [Math.min(...yValues), Math.max(...yValues)];
  const scale = Math.min(
    Math.max(1, size.width - padding.left - padding.right) / (maxX - minX),
    Math.max(1, size.height - padding.top - padding.bottom) / (maxY - minY),
    WORLD_SIZE * 2 ** MAX_FITTED_ZOOM,
  );
  const center = unprojectFromWorld({
    x: (minX + maxX + (padding.right - padding.left) / scale) / 2,
    y: (minY + maxY + (padding.bottom - padding.top) / scale) / 2,
  });
  return {center, zoom: Math.log2(scale / WORLD_SIZE)};
}

/** Returns a regional view around `loft`, or around the North China Plain for a user without one. */
export function getOverviewCamera(
  loft: GeoPoint | null | undefined,
): MapCamera {
  return {center: loft ?? {lat: 38, lng: 116}, zoom: 6.5};
}
