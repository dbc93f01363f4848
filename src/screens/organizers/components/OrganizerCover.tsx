import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {LoftIllustration} from '../../../components/artwork/LoftIllustration';
import {StatusBars} from '../../../components/layout/Screen';
import {ScreenBackground} from '../../../components/layout/ScreenBackground';
import {useTheme} from '../../../hooks/theme/useTheme';
import {getPlatform} from '../../../platform/appPlatform';

/** The height of the illustration below the status bar, including the part that the panel covers. */
const COVER_HEIGHT = 216;

/** A full-bleed illustration with `children` on a panel that overlaps it. It undoes the side margins of a QueryList. */
export function OrganizerCover({children}: {children: ReactNode}): ReactNode {
  const {Gradient} = getPlatform();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View className="-mx-4">
      <View style={{height: insets.top + COVER_HEIGHT}}>
        <LoftIllustration />
      </View>
      <View className="-mt-6 overflow-hidden rounded-t-large bg-background">
        <ScreenBackground />
        <View className="pointer-events-none absolute inset-x-0 bottom-0 h-32">
          <Gradient
            colors={[`${colors.background}00`, colors.background]}
            direction="down"
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View className="px-4 pt-5">
          <StatusBars />
          <View className="gap-2.5 pb-2.5">{children}</View>
        </View>
      </View>
    </View>
  );
}
