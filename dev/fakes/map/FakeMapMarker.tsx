import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {MapMarker} from '../../../src/platform/views';
import {
  projectPoint,
  unprojectPoint,
  type MapCamera,
  type ScreenPoint,
  type Size,
} from '../../../src/utils/mapProjection';
import {useDragResponder} from './useDragResponder';

const styles = StyleSheet.create({
  marker: {position: 'absolute', left: 0, top: 0},
});

interface FakeMapMarkerProps {
  marker: MapMarker;
  camera: MapCamera;
  size: Size;
}

export function FakeMapMarker({
  marker,
  camera,
  size,
}: FakeMapMarkerProps): ReactNode {
  const {anchor = {x: 0.5, y: 0.5}, rotationDeg, onDrag, onPress} = marker;
  const screenRotationDeg =
    rotationDeg === undefined ? 0 : rotationDeg - (camera.headingDeg ?? 0);
  const position = projectPoint(marker.point, camera, size);
  const responder = useDragResponder<ScreenPoint>({
    origin: position,
    onDragStart: marker.onDragStart,
    onDrag:
      onDrag &&
      (({x, y}, offset) =>
        onDrag(
          unprojectPoint({x: x + offset.x, y: y + offset.y}, camera, size),
        )),
    onTap: onPress,
  });
  const transform = [
    {translateX: position.x},
    {translateY: position.y},
    {translateX: `${-anchor.x * 100}%` as const},
    {translateY: `${-anchor.y * 100}%` as const},
    {rotate: `${screenRotationDeg}deg`},
  ];
  return (
    <View
      testID={`map-marker-${marker.id}`}
      aria-label={marker.accessibilityLabel}
      style={[styles.marker, {transform}]}
      {...responder}>
      {marker.content}
    </View>
  );
}
