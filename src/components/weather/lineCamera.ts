import {degreesToRadians} from '@turf/helpers';
import {computeBearingDeg, type GeoLine} from '../../utils/greatCircle';
import {fitCamera, type MapCamera, type Size} from '../../utils/mapProjection';
import type {MapInsets} from '../map/lineCallouts';

const TOP_PADDING = 24;
const PIN_PADDING = 38;
const CHIP_COLUMN_WIDTH = 186;
/** A line within about 53° of the meridian. */
const MIN_STEEP_COSINE = 0.6;

/** A steep line is moved to the left, which leaves room for a column of chips; any other clears the corner button. */
export function fitLineCamera(
  {start, end}: GeoLine,
  size: Size,
  {top, bottom}: MapInsets,
): MapCamera {
  const bearingRad = degreesToRadians(computeBearingDeg(start, end));
  const isSteep = Math.abs(Math.cos(bearingRad)) > MIN_STEEP_COSINE;
  return fitCamera([start, end], size, {
    top: top + TOP_PADDING,
    right: isSteep ? CHIP_COLUMN_WIDTH : PIN_PADDING,
    bottom: bottom + (isSteep ? PIN_PADDING : 2 * PIN_PADDING),
    left: PIN_PADDING,
  });
}
