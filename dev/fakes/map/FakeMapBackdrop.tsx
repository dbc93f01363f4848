import type {ReactNode} from 'react';
import {Image, Rect} from 'react-native-svg';
import {
  projectPoint,
  type MapCamera,
  type Size,
} from '../../../src/utils/mapProjection';
import farmlandUrl from '../../assets/preview-farmland.jpg';
import terrainUrl from '../../assets/preview-terrain.jpg';

const TERRAIN_NORTH_WEST = {lat: 43.5, lng: 109};
const TERRAIN_SOUTH_EAST = {lat: 32, lng: 123};
const MIN_FARMLAND_ZOOM = 10;

/** Drawn images that stand in for satellite tiles. */
export function FakeMapBackdrop({
  camera,
  size,
}: {
  camera: MapCamera;
  size: Size;
}): ReactNode {
  if (camera.zoom >= MIN_FARMLAND_ZOOM) {
    return (
      <Image
        href={farmlandUrl}
        width={size.width}
        height={size.height}
        preserveAspectRatio="xMidYMid slice"
      />
    );
  }
  const {x, y} = projectPoint(TERRAIN_NORTH_WEST, camera, size);
  const southEast = projectPoint(TERRAIN_SOUTH_EAST, camera, size);
  return (
    <>
      <Rect width={size.width} height={size.height} fill="#3f4d30" />
      <Image
        href={terrainUrl}
        x={x}
        y={y}
        width={Math.abs(southEast.x - x)}
        height={southEast.y - y}
        preserveAspectRatio="none"
      />
    </>
  );
}
