import {NavigationContainerRefContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';

export function useIsNavigationReady(): boolean {
  const container = useContext(NavigationContainerRefContext);
  if (!container) {
    throw new Error(
      'useIsNavigationReady must be called inside a NavigationContainer',
    );
  }
  const subscribe = useCallback(
    (listener: () => void) => container.addListener('ready', listener),
    [container],
  );
  return useSyncExternalStore(subscribe, () => container.isReady());
}
