import {useEffect, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {Marker, type MarkerDragStartEndEvent} from 'react-native-maps';
import type {GeoPoint} from '../../utils/greatCircle';
import type {MapMarker} from '../views';
import {convertToGeoPoint, convertToLatLng} from './mapCoordinates';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};
/** Tracking redraws the marker's bitmap on every frame, so it lasts only until the content has rendered. */
const TRACKING_DURATION_MS = 800;

export function NativeMapMarker({
  marker,
  zIndex,
}: {
  marker: MapMarker;
  zIndex: number;
}): ReactNode {
  const {
    point,
    content,
    anchor = CENTER_ANCHOR,
    rotationDeg,
    accessibilityLabel,
    onPress,
    onDragStart,
    onDrag,
  } = marker;
  const [isTracking, setIsTracking] = useState(true);
  // `point` lags behind the finger, so passing it during a drag would pull the marker back.
  const [dragOrigin, setDragOrigin] = useState<GeoPoint>();

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  function handleDragStart(): void {
    setDragOrigin(point);
    onDragStart?.();
  }

  function handleDrag(event: MarkerDragStartEndEvent): void {
    onDrag?.(convertToGeoPoint(event.nativeEvent.coordinate));
  }

  function handleDragEnd(event: MarkerDragStartEndEvent): void {
    setDragOrigin(undefined);
    handleDrag(event);
  }

  return (
    <Marker
      coordinate={convertToLatLng(dragOrigin ?? point)}
      anchor={anchor}
      flat={rotationDeg !== undefined}
      rotation={rotationDeg}
      zIndex={zIndex}
      accessibilityLabel={accessibilityLabel}
      tracksViewChanges={isTracking}
      // On iOS a tappable marker takes the tap from the map and centres the camera on itself.
      tappable={onPress !== undefined || onDrag !== undefined}
      draggable={onDrag !== undefined}
      onDragStart={handleDragStart}
      onDrag={handleDrag}
      onDragEnd={handleDragEnd}
      onPress={() => onPress?.()}>
      {/* The marker takes its size from one native child, which view flattening would otherwise remove. */}
      <View collapsable={false}>{content}</View>
    </Marker>
  );
}
