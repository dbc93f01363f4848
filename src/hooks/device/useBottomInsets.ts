import {TabBarLayoutContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 64;
const CONTENT_GAP = 18;
const MIN_EDGE_GAP = 12;

/** Returns the distance from the screen's bottom edge to the floating tab bar. */
export function useTabBarOffset(): number {
  const {bottom} = useSafeAreaInsets();
  // The iOS home indicator leaves part of its inset free; Android's navigation buttons fill theirs.
  return Math.max(
    MIN_EDGE_GAP,
    Platform.OS === 'android' ? bottom + 4 : bottom - 12,
  );
}

/** Returns the padding that keeps the end of a screen's content above the tab bar or the home indicator. */
export function useContentBottomPadding(): number {
  const {bottom} = useSafeAreaInsets();
  const tabBarOffset = useTabBarOffset();
  const isTabScreen = useContext(TabBarLayoutContext) !== undefined;
  return CONTENT_GAP + (isTabScreen ? tabBarOffset + TAB_BAR_HEIGHT : bottom);
}
