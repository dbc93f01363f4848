import type {ReactNode} from 'react';
import {Image} from 'react-native-svg';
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
  const northWest = projectPoint(TERRAIN_NORTH_WEST, camera, size);
  const southEast = projectPoint(TERRAIN_SOUTH_EAST, camera, size);
  // Where the view extends past the drawn area, the image stretches to fill it.
  const x = Math.min(0, northWest.x);
  const y = Math.min(0, northWest.y);
  return (
    <Image
      href={terrainUrl}
      x={x}
      y={y}
      width={Math.max(size.width, southEast.x) - x}
      height={Math.max(size.height, southEast.y) - y}
      preserveAspectRatio="none"
    />
  );
}
