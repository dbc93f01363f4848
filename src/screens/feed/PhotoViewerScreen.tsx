import {useNavigation} from '@react-navigation/native';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ThemeScope} from '../../components/base/ThemeScope';
import {IconButton} from '../../components/buttons/IconButton';
import {CloseGlyph} from '../../components/icons/glyphs';
import {ScreenFooter} from '../../components/layout/ScreenFooter';
import {useLayoutSize} from '../../hooks/device/useLayoutSize';
import type {ScreenProps} from '../screenProps';
import {PhotoPager} from './components/PhotoPager';
import {ZoomablePhoto} from './components/ZoomablePhoto';

/** The visible photo and its neighbours; a decoded photo takes up to 16 MB. */
const MOUNTED_PHOTO_COUNT = 3;

/** Leaves two-finger gestures to the photo's pinch. */
function configureSwipe(gesture: CarouselPanGesture): void {
  gesture.maxPointers(1);
}

export function PhotoViewerScreen({
  route,
}: ScreenProps<'PhotoViewer'>): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const {photos, initialIndex = 0} = route.params;
  // A link can carry any index.
  const defaultIndex = initialIndex in photos ? initialIndex : 0;
  const [activeIndex, setActiveIndex] = useState(defaultIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const [size, handleLayout] = useLayoutSize();
  const carouselRef = useRef<CarouselRef>(null);

  function showPhoto(index: number): void {
    setIsZoomed(false);
    setActiveIndex(index);
    carouselRef.current?.scrollTo({index, animated: true});
  }

  return (
    <ThemeScope colorScheme="dark" className="flex-1">
      <StatusBar barStyle="light-content" />
      <View className="flex-1 bg-overlay" style={{paddingTop: insets.top}}>
        <View className="h-14 justify-center px-4">
          <IconButton
            icon={CloseGlyph}
            label={t('common.close')}
            variant="overlay"
            onPress={() => navigation.goBack()}
          />
        </View>
        <View className="flex-1" onLayout={handleLayout}>
          {size && (
            <Carousel
              ref={carouselRef}
              style={size}
              data={photos}
              defaultIndex={defaultIndex}
              loop={false}
              scrollEnabled={!isZoomed}
              renderWindowSize={MOUNTED_PHOTO_COUNT}
              onConfigurePanGesture={configureSwipe}
              onSnapToItem={setActiveIndex}
              renderItem={({item, index}) => (
                <ZoomablePhoto
                  url={item}
                  label={t('feed.photoPosition', {
                    position: index + 1,
                    total: photos.length,
                  })}
                  size={size}
                  isZoomed={isZoomed && index === activeIndex}
                  onZoomChange={setIsZoomed}
                />
              )}
            />
          )}
        </View>
        <ScreenFooter hasDivider={false}>
          <PhotoPager
            index={activeIndex}
            count={photos.length}
            onChange={showPhoto}
          />
        </ScreenFooter>
      </View>
    </ThemeScope>
  );
}
