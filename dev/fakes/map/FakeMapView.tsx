import {useEffect, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Polyline} from 'react-native-svg';
import {useStore} from 'zustand';
import {useLayoutSize} from '../../../src/hooks/device/useLayoutSize';
import {useVisibleCamera} from '../../../src/hooks/map/useVisibleCamera';
import type {MapViewProps} from '../../../src/platform/views';
import {
  MAP_SIZE_BEFORE_LAYOUT,
  projectPoint,
  unprojectPoint,
  type MapCamera,
  type ScreenPoint,
} from '../../../src/utils/mapProjection';
import type {FakeDevice} from '../fakeDevice';
import {FakeMapBackdrop} from './FakeMapBackdrop';
import {FakeMapMarker} from './FakeMapMarker';
import {useDragResponder} from './useDragResponder';

const POLYLINE_TAP_DISTANCE = 14;
const ZOOM_PER_WHEEL_UNIT = -0.004;

function isNearPath(tap: ScreenPoint, path: ScreenPoint[]): boolean {
  return path.some((start, index) => {
    const end = path[index + 1] ?? start;
    const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
    const projection =
      ((tap.x - start.x) * deltaX + (tap.y - start.y) * deltaY) /
      (deltaX ** 2 + deltaY ** 2 || 1);
    const fraction = Math.min(1, Math.max(0, projection));
    return (
      Math.hypot(
        start.x + fraction * deltaX - tap.x,
        start.y + fraction * deltaY - tap.y,
      ) < POLYLINE_TAP_DISTANCE
    );
  });
}

/** A map that pans by dragging and zooms with the mouse wheel. */
export function FakeMapView({
  device,
  ...props
}: MapViewProps & {device: FakeDevice}): ReactNode {
  const {polylines, markers, onPress, onCameraChange, onTilesLoaded} = props;
  const hasMapTiles = useStore(device, state => state.hasMapTiles);
  const [size = MAP_SIZE_BEFORE_LAYOUT, handleLayout] = useLayoutSize();
  const [camera, setCamera] = useVisibleCamera(props.camera);
  const paths = polylines.map(polyline => ({
    ...polyline,
    path: polyline.points.map(point => projectPoint(point, camera, size)),
  }));

  useEffect(() => {
    if (hasMapTiles) {
      onTilesLoaded();
    }
  }, [hasMapTiles, onTilesLoaded]);

  function moveCamera(nextCamera: MapCamera): void {
    setCamera(nextCamera);
    onCameraChange?.(nextCamera, true);
  }

  const responder = useDragResponder({
    origin: camera,
    onDrag(origin, {x, y}) {
      moveCamera({
        ...origin,
        center: unprojectPoint(
          {x: size.width / 2 - x, y: size.height / 2 - y},
          origin,
          size,
        ),
      });
    },
    onTap(location) {
      const pressPolyline = paths.findLast(
        ({path, onPress: handler}) => handler && isNearPath(location, path),
      )?.onPress;
      (pressPolyline ?? onPress)?.(unprojectPoint(location, camera, size));
    },
  });
  const wheelProps = {
    onWheel: ({deltaY}: WheelEvent) =>
      moveCamera({...camera, zoom: camera.zoom + deltaY * ZOOM_PER_WHEEL_UNIT}),
  };

  return (
    <View
      testID="map"
      style={StyleSheet.absoluteFill}
      onLayout={handleLayout}
      {...responder}
      {...wheelProps}>
      <Svg width={size.width} height={size.height}>
        {hasMapTiles && <FakeMapBackdrop camera={camera} size={size} />}
        {paths.map(({id, path, color, width}) => (
          <Polyline
            key={id}
            testID={`map-polyline-${id}`}
            points={path.map(({x, y}) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={color}
            strokeWidth={width}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {markers.map(marker => (
        <FakeMapMarker
          key={marker.id}
          marker={marker}
          camera={camera}
          size={size}
        />
      ))}
    </View>
  );
}
