import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useKeyboardHeight} from '../../hooks/device/useKeyboardHeight';

const MIN_BOTTOM_PADDING = 12;

interface ScreenFooterProps {
  /** Pass false when no content scrolls under the footer. */
  hasDivider?: boolean;
  children: ReactNode;
}

/** Holds a screen's main buttons above the home indicator or the keyboard. */
export function ScreenFooter({
  hasDivider = true,
  children,
}: ScreenFooterProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(
    MIN_BOTTOM_PADDING,
    useKeyboardHeight() > 0 ? 0 : insets.bottom + 2,
  );
  return (
    <View
      className={clsx(
        'gap-2 px-4 pt-2.5',
        hasDivider && 'border-t border-divider',
      )}
      style={{paddingBottom}}>
      {children}
    </View>
  );
}
