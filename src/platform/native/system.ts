import {Appearance, AppState, Share} from 'react-native';
import type {AppStateSource, SystemAppearance} from '../device';
import type {ShareSheet} from '../files';

// iOS reports "inactive" behind a permission dialog, while the app is still on screen.
export const appStateSource: AppStateSource = {
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};

export const systemAppearance: SystemAppearance = {
  setColorScheme: colorScheme =>
    Appearance.setColorScheme(
      colorScheme === 'system' ? 'unspecified' : colorScheme,
    ),
};

export const shareSheet: ShareSheet = {
  async shareText(message) {
    await Share.share({message});
  },
};
