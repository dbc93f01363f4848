import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {SHADOWS} from '../../constants/shadows';
import {
  TAB_BAR_HEIGHT,
  useTabBarOffset,
} from '../../hooks/device/useBottomInsets';
import {useKeyboardHeight} from '../../hooks/device/useKeyboardHeight';
import type {ToastOptions} from '../../services/toast';
import {AppText, COMPACT_FONT_SCALE} from '../base/AppText';
import {ThemeScope} from '../base/ThemeScope';
import {Touchable} from '../base/Touchable';
import {Icon} from '../icons/Icon';

const BOTTOM_GAP = 12;
const SLIDE_DURATION_MS = 220;
const ICONS_BY_TONE = {
  success: {icon: TickCircle, color: 'primary'},
  error: {icon: Danger, color: 'textDanger'},
  notification: {icon: Notification, color: 'textAccent'},
} as const;

function ToastMessage({
  message,
  tone = 'success',
  action,
}: ToastOptions): ReactNode {
  return (
    <ThemeScope colorScheme="dark" className="w-full px-4">
      <View
        style={SHADOWS.tabBar}
        className="min-h-[52px] flex-row items-center gap-3 rounded-large border border-overlayBorder bg-overlay px-4">
        <Icon {...ICONS_BY_TONE[tone]} variant="Bold" />
        <AppText variant="bodyMedium" className="flex-1 py-3">
          {message}
        </AppText>
        {action && (
          <Touchable
            className="min-h-11 min-w-11 items-end justify-center"
            onPress={() => {
              Toast.hide();
              action.onPress();
            }}>
            <AppText
              variant="bodyStrong"
              color="primary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </ThemeScope>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where screen readers would still find it.
  message: ({props, isVisible}: ToastConfigParams<ToastOptions>) => (
    <View aria-hidden={!isVisible} className="w-full">
      <ToastMessage {...props} />
    </View>
  ),
};

export function ToastHost(): ReactNode {
  const tabBarTop = useTabBarOffset() + TAB_BAR_HEIGHT;
  const bottomOffset = Math.max(tabBarTop, useKeyboardHeight()) + BOTTOM_GAP;
  const duration = useReducedMotion() ? 0 : SLIDE_DURATION_MS;
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      animationConfig={{type: 'timing', duration}}
      // The library avoids the keyboard only on iOS.
      avoidKeyboard={false}
      bottomOffset={bottomOffset}
    />
  );
}
