import {useEffect, useRef, useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {PROVIDER_GOOGLE, type MapPressEvent} from 'react-native-maps';
import type {MapViewProps} from '../views';
import {convertToGeoPoint, convertToNativeCamera} from './mapCoordinates';
import {NativeMapMarker} from './NativeMapMarker';
import {NativeMapPolyline} from './NativeMapPolyline';

const CAMERA_ANIMATION = {duration: 350};

export function NativeMapView({
  camera,
  polylines,
  markers,
  isInteractive,
  attributionInset,
  attributionLeftInset = 0,
  onPress,
  onCameraChange,
  onTilesLoaded,
}: MapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const isPannedRef = useRef(false);

  useEffect(() => {
    isPannedRef.current = false;
    mapRef.current?.animateCamera(
      convertToNativeCamera(camera),
      CAMERA_ANIMATION,
    );
  }, [camera]);

  // Android recreates the map when its screen is uncovered, with the camera that it had when it was covered.
  function handleMapReady(): void {
    setIsReady(true);
    if (!isPannedRef.current) {
      mapRef.current?.setCamera(convertToNativeCamera(camera));
    }
  }

  function handlePress({nativeEvent}: MapPressEvent): void {
    // Android also sends a polyline's press to the map, with its own action.
    if (nativeEvent.action === 'press') {
      onPress?.(convertToGeoPoint(nativeEvent.coordinate));
    }
  }

  async function reportCamera(isGesture: boolean): Promise<void> {
    // getCamera rejects when the map is removed before it answers.
    const nativeCamera = await mapRef.current
      ?.getCamera()
      .catch(() => undefined);
    if (nativeCamera) {
      const {center, zoom = camera.zoom, heading} = nativeCamera;
      onCameraChange?.(
        {center: convertToGeoPoint(center), zoom, headingDeg: heading},
        isGesture,
      );
    }
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      // In China, Google's road layer is offset from WGS-84; its satellite layer is not.
      mapType="satellite"
      initialCamera={convertToNativeCamera(camera)}
      // Symmetric padding keeps the camera's centre at the centre of the view.
      mapPadding={
        isReady
          ? {
              top: attributionInset,
              bottom: attributionInset,
              left: attributionLeftInset,
              right: attributionLeftInset,
            }
          : undefined
      }
      paddingAdjustmentBehavior="never"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleMapReady}
      onMapLoaded={onTilesLoaded}
      onPress={handlePress}
      // A screen that follows the position must stop moving the camera as soon as a drag starts.
      onRegionChangeStart={(_region, {isGesture}) => {
        if (isGesture) {
          isPannedRef.current = true;
          void reportCamera(true);
        }
      }}
      onRegionChangeComplete={(_region, {isGesture = false}) =>
        void reportCamera(isGesture)
      }>
      {polylines.map((polyline, index) => (
        <NativeMapPolyline
          key={polyline.id}
          polyline={polyline}
          zIndex={index}
        />
      ))}
      {/* Android reads a marker's zIndex only at mount. Counted from the top, it stays valid when markers are added below. */}
      {markers.map((marker, index) => (
        <NativeMapMarker
          key={marker.id}
          marker={marker}
          zIndex={index - markers.length}
        />
      ))}
    </MapView>
  );
}
