import MinusCirlce from 'iconsax-react-nativejs/dist/esm/MinusCirlce';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {AppText} from '../../../components/base/AppText';
import {Icon} from '../../../components/icons/Icon';
import {useUnfollowRace} from '../../../hooks/follows/useUnfollowRace';
import type {FollowedRace} from '../../../hooks/myRaces/useMyRaces';
import {MyRaceCard} from './MyRaceCard';

/** Includes the gap to the card. */
const ACTION_WIDTH = 104;

const styles = StyleSheet.create({
  container: {overflow: 'visible'},
  action: {width: ACTION_WIDTH},
});

/** Moves with the card, which is translucent and would show an action beneath it. */
function UnfollowAction({
  translationX,
}: {
  translationX: SharedValue<number>;
}): ReactNode {
  const {t} = useTranslation();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, (-2 * translationX.get()) / ACTION_WIDTH),
    transform: [{translateX: translationX.get() + ACTION_WIDTH}],
  }));
  return (
    <Animated.View aria-hidden style={[styles.action, animatedStyle]}>
      <View className="ml-2 flex-1 items-center justify-center gap-1 rounded-large bg-danger">
        <Icon icon={MinusCirlce} size={26} color="onDanger" />
        <AppText
          variant="bodyStrong"
          color="onDanger"
          maxFontSizeMultiplier={1.2}>
          {t('follow.unfollow')}
        </AppText>
      </View>
    </Animated.View>
  );
}

function renderUnfollowAction(
  _progress: SharedValue<number>,
  translationX: SharedValue<number>,
): ReactNode {
  return <UnfollowAction translationX={translationX} />;
}

/** Unfollows the race when the card is released with its whole action revealed. */
export function SwipeableRaceCard({myRace}: {myRace: FollowedRace}): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  // A live update can give this recycled row another race during the swipe.
  const [swipedRace, setSwipedRace] = useState<FollowedRace>();
  const unfollowRace = useUnfollowRace();
  const shownRace = swipedRace ?? myRace;

  function handleOpen(): void {
    unfollowRace(shownRace.race);
    swipeableRef.current?.reset();
    setSwipedRace(undefined);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={styles.container}
      rightThreshold={ACTION_WIDTH}
      renderRightActions={renderUnfollowAction}
      onSwipeableOpenStartDrag={() => setSwipedRace(myRace)}
      onSwipeableClose={() => setSwipedRace(undefined)}
      onSwipeableOpen={handleOpen}>
      <MyRaceCard
        myRace={shownRace}
        isDisabled={swipedRace !== undefined}
        onUnfollow={() => unfollowRace(myRace.race)}
      />
    </Swipeable>
  );
}
