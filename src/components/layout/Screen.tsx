import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardHeight} from '../../hooks/device/useKeyboardHeight';
import {OfflineBar} from '../feedback/OfflineBar';
import {ActiveNavigationBar} from '../venueNavigation/ActiveNavigationBar';
import {ScreenBackground} from './ScreenBackground';

interface ScreenProps {
  header: ReactNode;
  children: ReactNode;
}

/** The app-wide bars. A screen that does not use `Screen` renders them itself. */
export function StatusBars(): ReactNode {
  return (
    <>
      <ActiveNavigationBar />
      <OfflineBar />
    </>
  );
}

/** The frame of a screen. Its content stays below the status bar and above the keyboard. */
export function Screen({header, children}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return (
    <View
      className="flex-1 bg-background"
      style={{paddingTop: insets.top, paddingBottom: keyboardHeight}}>
      <ScreenBackground />
      {header}
      <View className="px-4 pt-1.5">
        <StatusBars />
      </View>
      {children}
    </View>
  );
}
