import {useMemo, type ReactNode} from 'react';
import {View} from 'react-native';
import {createLinePolylines} from '../../../components/map/linePolylines';
import {LoftPin, MapLabel, ReleaseRing} from '../../../components/map/mapPins';
import {SatelliteMap} from '../../../components/map/SatelliteMap';
import {formatDistance} from '../../../services/distanceFormat';
import {computeDistanceM, type GeoLine} from '../../../utils/greatCircle';

const PADDING = {top: 26, right: 32, bottom: 22, left: 32};

/** Shows the line and its length, so that a mistyped coordinate is noticed before saving. */
export function LinePreview({start, end}: GeoLine): ReactNode {
  const viewport = useMemo(
    () => ({fitPoints: [start, end], padding: PADDING}),
    [start, end],
  );
  return (
    <View>
      <SatelliteMap
        viewport={viewport}
        polylines={createLinePolylines({start, end})}
        markers={[
          {id: 'release', point: start, content: <ReleaseRing />},
          {id: 'loft', point: end, content: <LoftPin size={30} />},
        ]}
        isInteractive={false}
        className="h-44 rounded-medium"
      />
      <View className="absolute bottom-2 right-2">
        <MapLabel label={formatDistance(computeDistanceM(start, end), 3)} />
      </View>
    </View>
  );
}
