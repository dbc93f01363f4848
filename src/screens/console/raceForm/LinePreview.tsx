import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createLinePolylines} from '../../../components/map/linePolylines';
import {LoftPin, MapLabel, ReleaseRing} from '../../../components/map/mapPins';
import {SatelliteMap} from '../../../components/map/SatelliteMap';
import {computeDistanceM, type GeoLine} from '../../../utils/greatCircle';
import {formatKilometers} from '../../../utils/numberFormat';

const PADDING = {top: 26, right: 32, bottom: 22, left: 32};

/** Shows the line and its length, so that a mistyped coordinate is noticed before saving. */
export function LinePreview({start, end}: GeoLine): ReactNode {
  const {t} = useTranslation();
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
        <MapLabel
          label={`${formatKilometers(computeDistanceM(start, end), 3)} ${t('units.km')}`}
        />
      </View>
    </View>
  );
}
