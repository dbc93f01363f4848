import Gallery from 'iconsax-react-nativejs/dist/esm/Gallery';
import {useEffect, type ReactNode} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Icon} from '../../../components/icons/Icon';
import {getPhotoUri, type PhotoSize} from '../../../services/photos';
import type {Size} from '../../../utils/mapProjection';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;
const MAX_TAP_DISTANCE = 16;

/** The thumbnail is usually cached, and shows until the full image loads over it. */
const LAYER_SIZES: PhotoSize[] = ['thumbnail', 'full'];

interface ZoomablePhotoProps {
  url: string;
  label: string;
  size: Size;
  /** Setting this to false returns the photo to its fitted size. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Limits `offset` so that a frame of `length`, enlarged by `scale`, still covers the viewport. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Zooms by pinch or double tap, and pans while zoomed. */
export function ZoomablePhoto({
  url,
  label,
  size,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps): ReactNode {
  const {width, height} = size;
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1));
      offsetX.set(withTiming(0));
      offsetY.set(withTiming(0));
    }
  }, [isZoomed, scale, offsetX, offsetY]);

  const moveBy = (changeX: number, changeY: number): void => {
    'worklet';
    offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
    offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
  };
  const pinch = Gesture.Pinch()
    .onChange(({scaleChange}) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
      moveBy(0, 0);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({changeX, changeY}) => moveBy(changeX, changeY));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({x, y}) => {
      if (!isZoomed) {
        // These offsets keep the tapped point under the finger.
        scale.set(withTiming(DOUBLE_TAP_SCALE));
        offsetX.set(withTiming((width / 2 - x) * (DOUBLE_TAP_SCALE - 1)));
        offsetY.set(withTiming((height / 2 - y) * (DOUBLE_TAP_SCALE - 1)));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: offsetX.get()},
      {translateY: offsetY.get()},
      {scale: scale.get()},
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={size}
        className="items-center justify-center overflow-hidden">
        <Icon icon={Gallery} size={40} color="iconInactive" />
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
          {LAYER_SIZES.map(layerSize => (
            <Image
              key={layerSize}
              source={{uri: getPhotoUri(url, layerSize)}}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
