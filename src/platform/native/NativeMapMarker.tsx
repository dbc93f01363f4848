import {useEffect, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {Marker, type MarkerDragStartEndEvent} from 'react-native-maps';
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
    onDrag,
  } = marker;
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  function handleDrag(event: MarkerDragStartEndEvent): void {
    onDrag?.(convertToGeoPoint(event.nativeEvent.coordinate));
  }

  return (
    <Marker
      coordinate={convertToLatLng(point)}
      anchor={anchor}
      flat={rotationDeg !== undefined}
      rotation={rotationDeg}
      zIndex={zIndex}
      accessibilityLabel={accessibilityLabel}
      tracksViewChanges={isTracking}
      draggable={onDrag !== undefined}
      onDrag={handleDrag}
      onDragEnd={handleDrag}
      onPress={() => onPress?.()}>
      {/* The marker takes its size from one native child, which view flattening would otherwise remove. */}
      <View collapsable={false}>{content}</View>
    </Marker>
  );
}
