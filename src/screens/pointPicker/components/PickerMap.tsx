import type {ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAP_HEADER_HEIGHT} from '../../../components/map/MapHeader';
import {MAP_PANEL_OVERLAP} from '../../../components/map/MapPanel';
import {LoftPin, ReleaseHandle} from '../../../components/map/mapPins';
import {SatelliteMap} from '../../../components/map/SatelliteMap';
import type {PointPurpose} from '../../../hooks/forms/usePickPoint';
import type {GeoPoint} from '../../../utils/greatCircle';
import type {MapCamera} from '../../../utils/mapProjection';

interface PickerMapProps {
  purpose: PointPurpose;
  camera: MapCamera;
  point: GeoPoint | undefined;
  onSelect: (point: GeoPoint) => void;
}

export function PickerMap({
  purpose,
  camera,
  point,
  onSelect,
}: PickerMapProps): ReactNode {
  const insets = useSafeAreaInsets();
  const content =
    purpose === 'release' ? <ReleaseHandle /> : <LoftPin size={44} />;
  return (
    <SatelliteMap
      viewport={camera}
      markers={point ? [{id: purpose, point, content, onDrag: onSelect}] : []}
      onPress={onSelect}
      noticeTop={insets.top + MAP_HEADER_HEIGHT}
      hasScrim
      attributionInset={MAP_PANEL_OVERLAP}
      className="min-h-36 flex-1"
    />
  );
}
