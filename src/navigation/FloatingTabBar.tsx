import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {Route} from '@react-navigation/native';
import Cup from 'iconsax-react-nativejs/dist/esm/Cup';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Home2 from 'iconsax-react-nativejs/dist/esm/Home2';
import Messages2 from 'iconsax-react-nativejs/dist/esm/Messages2';
import Profile from 'iconsax-react-nativejs/dist/esm/Profile';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {AppText} from '../components/base/AppText';
import {Touchable} from '../components/base/Touchable';
import {Icon} from '../components/icons/Icon';
import {SHADOWS} from '../constants/shadows';
import {TAB_BAR_HEIGHT, useTabBarOffset} from '../hooks/device/useBottomInsets';
import {useTheme} from '../hooks/theme/useTheme';
import {getPlatform} from '../platform/appPlatform';

const TAB_ICONS = {
  Home: Home2,
  Races: Flag,
  MyRaces: Cup,
  Feed: Messages2,
  Me: Profile,
};
const PILL_TIMING = {duration: 180};

export type TabName = keyof typeof TAB_ICONS;

interface TabButtonProps {
  name: TabName;
  isActive: boolean;
  onPress: () => void;
}

function TabButton({name, isActive, onPress}: TabButtonProps): ReactNode {
  const {t} = useTranslation();
  // withTiming skips the animation when the system asks for reduced motion.
  const pillStyle = useAnimatedStyle(() => ({
    transform: [{scale: withTiming(isActive ? 1 : 0.7, PILL_TIMING)}],
  }));
  return (
    <Touchable
      role="tab"
      aria-label={t(`tabs.${name}`)}
      aria-selected={isActive}
      onPress={onPress}
      className={
        isActive
          ? 'h-[50px] grow flex-row items-center justify-center gap-1.5 px-2.5'
          : 'h-[50px] w-11 shrink grow items-center justify-center'
      }
      hitSlop={4}>
      <Animated.View style={[StyleSheet.absoluteFill, pillStyle]}>
        {isActive && <View className="flex-1 rounded-full bg-action" />}
      </Animated.View>
      <Icon
        icon={TAB_ICONS[name]}
        variant="Bold"
        size={isActive ? 24 : 26}
        color={isActive ? 'onAction' : 'iconInactive'}
      />
      {isActive && (
        <AppText
          variant="bodyStrong"
          color="onAction"
          numberOfLines={1}
          allowFontScaling={false}
          className="shrink">
          {t(`tabs.${name}`)}
        </AppText>
      )}
    </Touchable>
  );
}

export function FloatingTabBar({
  state,
  navigation,
}: BottomTabBarProps): ReactNode {
  const {Gradient} = getPlatform();
  const {colors} = useTheme();
  const bottom = useTabBarOffset();

  function selectTab({key, name, params}: Route<string>): void {
    // useScrollToTop listens for this event.
    navigation.emit({type: 'tabPress', target: key, canPreventDefault: true});
    navigation.navigate(name, params);
  }

  return (
    <>
      <View
        className="pointer-events-none absolute inset-x-0 bottom-0"
        style={{height: bottom + TAB_BAR_HEIGHT}}>
        <Gradient
          colors={[
            colors.backgroundClear,
            colors.background,
            colors.background,
          ]}
          direction="down"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View
        role="tablist"
        style={[SHADOWS.tabBar, {bottom, height: TAB_BAR_HEIGHT}]}
        className="absolute inset-x-4 flex-row items-center rounded-full border border-divider bg-surfaceRaised px-1.5">
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isActive={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </>
  );
}
