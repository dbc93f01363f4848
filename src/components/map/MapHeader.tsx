import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, COMPACT_FONT_SCALE} from '../base/AppText';
import {BackButton} from '../layout/BackButton';

export const MAP_HEADER_HEIGHT = 56;

/** Makes the status bar light while the screen of a full-bleed map is focused. */
export function MapStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar barStyle="light-content" />;
}

/** The controls over the top of a full-bleed map. Render it after the map. */
export function MapHeader({
  title,
  action,
}: {
  title?: string;
  action?: ReactNode;
}): ReactNode {
  const top = useSafeAreaInsets().top + 6;
  return (
    <>
      <MapStatusBar />
      {title !== undefined && (
        <View
          className="pointer-events-none absolute inset-x-[68px] h-11 justify-center"
          style={{top}}>
          <AppText
            role="heading"
            variant="titleSmall"
            color="onOverlay"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            className="text-center">
            {title}
          </AppText>
        </View>
      )}
      <View className="absolute left-4" style={{top}}>
        <BackButton variant="overlay" />
      </View>
      <View className="absolute right-4 flex-row gap-2" style={{top}}>
        {action}
      </View>
    </>
  );
}
