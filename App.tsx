import './global.css';
import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ThemeScope} from './src/components/base/ThemeScope';
import {ErrorBoundary} from './src/components/feedback/ErrorBoundary';
import {ToastHost} from './src/components/feedback/ToastHost';
import {ConfirmationSheet} from './src/components/sheets/ConfirmationSheet';
import {usePreferredColorScheme} from './src/hooks/theme/useTheme';
import {NavigationRoot} from './src/navigation/NavigationRoot';
import {RootNavigator} from './src/navigation/RootNavigator';
import type {AppPlatform} from './src/platform/appPlatform';
import {queryClient} from './src/services/queryClient';
import {initializeApp} from './src/store/initializeApp';

export function App({platform}: {platform: AppPlatform}): ReactNode {
  const colorScheme = usePreferredColorScheme();
  const [isInitialized, setIsInitialized] = useState(false);

  useEffect(() => {
    void initializeApp(platform)
      // The app can run without its stored state, so a storage error must not block it.
      .catch((error: unknown) => platform.crashReporter.reportError(error))
      .then(() => setIsInitialized(true));
  }, [platform]);

  if (!isInitialized) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <platform.SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeScope colorScheme={colorScheme} className="flex-1">
            <StatusBar
              barStyle={
                colorScheme === 'dark' ? 'light-content' : 'dark-content'
              }
            />
            <ErrorBoundary>
              <NavigationRoot>
                <BottomSheetModalProvider>
                  <RootNavigator />
                  <ConfirmationSheet />
                </BottomSheetModalProvider>
              </NavigationRoot>
            </ErrorBoundary>
            <ToastHost />
          </ThemeScope>
        </QueryClientProvider>
      </platform.SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
