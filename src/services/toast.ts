import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {describeError} from './errorMessages';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'error' | 'notification';
  action?: {label: string; onPress: () => void};
}

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

export function showToast(options: ToastOptions): void {
  const visibilityTime =
    options.action || options.tone === 'error'
      ? LONG_DURATION_MS
      : SHORT_DURATION_MS;
  Toast.show({type: 'message', props: options, visibilityTime});
  AccessibilityInfo.announceForAccessibility(options.message);
}

export function showErrorToast(error: unknown): void {
  showToast({message: describeError(error), tone: 'error'});
}
