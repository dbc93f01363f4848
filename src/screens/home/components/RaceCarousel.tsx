import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
} from 'react-native-reanimated-carousel';
import {MAX_FONT_SCALE} from '../../../components/base/AppText';
import {useLayoutSize} from '../../../hooks/device/useLayoutSize';
import type {Race} from '../../../services/api/generated';
import {UpcomingRaceCard} from './UpcomingRaceCard';

const MAX_ITEM_WIDTH = 302;
/** Leaves the edge of the next card visible on a narrow phone. */
const MIN_REMAINING_WIDTH = 34;
/** With the 5 points beside each card, this gives the screen margin. */
const EDGE_PADDING = 11;
const CARD_HEIGHT = 102;
const PAN_THRESHOLD = 10;

const styles = StyleSheet.create({unclipped: {overflow: 'visible'}});

/** Leaves vertical drags to the screen's scroll view. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture
    .activeOffsetX([-PAN_THRESHOLD, PAN_THRESHOLD])
    .failOffsetY([-PAN_THRESHOLD, PAN_THRESHOLD]);
  gesture.config.touchAction = 'pan-y';
}

export function RaceCarousel({races}: {races: Race[]}): ReactNode {
  const {width: windowWidth, fontScale} = useWindowDimensions();
  const [size, handleLayout] = useLayoutSize();
  const width = size?.width ?? windowWidth;
  // The carousel cannot size itself from its items, so it grows with the system text size.
  const scale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  const carouselWidth = width - 2 * EDGE_PADDING;
  const itemWidth = Math.min(
    MAX_ITEM_WIDTH * scale,
    width - MIN_REMAINING_WIDTH,
  );
  return (
    <View
      onLayout={handleLayout}
      className="-mx-4 items-center overflow-hidden">
      <Carousel
        data={races}
        keyExtractor={race => race.id}
        loop={false}
        overscrollEnabled={false}
        itemSize={races.length === 1 ? carouselWidth : itemWidth}
        style={[
          styles.unclipped,
          {width: carouselWidth, height: CARD_HEIGHT * scale},
        ]}
        contentContainerStyle={styles.unclipped}
        onConfigurePanGesture={configurePanGesture}
        renderItem={({item}) => (
          <View className="flex-1 px-[5px]">
            <UpcomingRaceCard race={item} />
          </View>
        )}
      />
    </View>
  );
}
