import {useMemo, type ReactNode} from 'react';
import type {GeoPoint} from '../../utils/greatCircle';
import {LoftPin} from './mapPins';
import {SatelliteMap} from './SatelliteMap';

/** A non-interactive map with a pin on `point`. It mounts a native map, so keep it out of list rows. */
export function LoftThumbnail({
  point: {lat, lng},
  className,
}: {
  point: GeoPoint;
  className: string;
}): ReactNode {
  const viewport = useMemo(() => ({center: {lat, lng}, zoom: 14}), [lat, lng]);
  return (
    <SatelliteMap
      viewport={viewport}
      isInteractive={false}
      markers={[
        {id: 'loft', point: viewport.center, content: <LoftPin size={28} />},
      ]}
      className={className}
    />
  );
}
