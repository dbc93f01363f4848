import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardHeight} from '../../hooks/device/useKeyboardHeight';

const MIN_BOTTOM_PADDING = 12;

/** Holds a screen's main buttons above the home indicator or the keyboard. */
export function ScreenFooter({children}: {children: ReactNode}): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(
    MIN_BOTTOM_PADDING,
    useKeyboardHeight() > 0 ? 0 : insets.bottom + 2,
  );
  return (
    <View
      className="gap-2 border-t border-divider px-4 pt-2.5"
      style={{paddingBottom}}>
      {children}
    </View>
  );
}
