import {useEffect, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {ARRIVAL_HIGHLIGHT_DURATION_MS} from '../../../hooks/results/useRecentArrivals';

const INITIAL_OPACITY = 0.45;

/** A lime background that fades out once after mounting. Reanimated skips it under Reduce Motion. */
export function ArrivalHighlight(): ReactNode {
  const opacity = useSharedValue(INITIAL_OPACITY);
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  useEffect(
    () => opacity.set(withTiming(0, {duration: ARRIVAL_HIGHLIGHT_DURATION_MS})),
    [opacity],
  );
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <View className="flex-1 rounded-[18px] bg-primary" />
    </Animated.View>
  );
}
