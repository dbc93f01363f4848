import type {Camera, LatLng} from 'react-native-maps';
import type {GeoPoint} from '../../utils/greatCircle';
import type {MapCamera} from '../../utils/mapProjection';

export function convertToLatLng({lat, lng}: GeoPoint): LatLng {
  return {latitude: lat, longitude: lng};
}

export function convertToGeoPoint({latitude, longitude}: LatLng): GeoPoint {
  return {lat: latitude, lng: longitude};
}

export function convertToNativeCamera({
  center,
  zoom,
  headingDeg = 0,
}: MapCamera): Camera {
  return {center: convertToLatLng(center), zoom, heading: headingDeg, pitch: 0};
}
