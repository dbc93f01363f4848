import {PALETTES} from '../../constants/colors';
import type {MapPolyline} from '../../platform/views';
import type {GeoLine} from '../../utils/greatCircle';

/** Returns the lime race line above its dark outline. */
export function createLinePolylines(
  {start, end}: GeoLine,
  id = 'line',
): MapPolyline[] {
  const points = [start, end];
  return [
    {id: `${id}-outline`, points, color: PALETTES.dark.lineOutline, width: 8},
    {id, points, color: PALETTES.dark.primary, width: 4},
  ];
}
