import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../hooks/theme/useTheme';
import {getPlatform} from '../../platform/appPlatform';
import {MAP_HEADER_HEIGHT} from './MapHeader';

/** How far the fade continues below the header. Fitted pins lie lower, so the scrim does not dim them. */
const FADE_OVERFLOW = 12;

/** Darkens the top of a full-bleed map behind the status bar and the header. */
export function MapScrim(): ReactNode {
  const {Gradient} = getPlatform();
  const {colors} = useTheme();
  const height = useSafeAreaInsets().top + MAP_HEADER_HEIGHT + FADE_OVERFLOW;
  return (
    <View
      className="pointer-events-none absolute inset-x-0 top-0 opacity-80"
      style={{height}}>
      <Gradient
        colors={[colors.mapScrim, colors.mapScrim, colors.mapScrimClear]}
        direction="down"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
