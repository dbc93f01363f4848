import {useMemo, type ReactNode} from 'react';
import {Polyline} from 'react-native-maps';
import type {MapPolyline} from '../views';
import {convertToLatLng} from './mapCoordinates';

export function NativeMapPolyline({
  polyline,
  zIndex,
}: {
  polyline: MapPolyline;
  zIndex: number;
}): ReactNode {
  const {points, color, width, onPress} = polyline;
  const coordinates = useMemo(() => points.map(convertToLatLng), [points]);
  // On iOS, a polyline whose coordinates become empty keeps its old path.
  if (coordinates.length < 2) {
    return null;
  }
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      geodesic
      zIndex={zIndex}
      tappable={onPress !== undefined}
      onPress={() => onPress?.()}
    />
  );
}
