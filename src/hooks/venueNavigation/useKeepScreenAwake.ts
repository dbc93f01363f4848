import {useFocusEffect} from '@react-navigation/native';
import {getPlatform} from '../../platform/appPlatform';

function keepScreenAwake(): () => void {
  const {screenLock} = getPlatform();
  screenLock.setKeepAwake(true);
  return () => screenLock.setKeepAwake(false);
}

/** Prevents the display from sleeping while the calling component's screen is focused. */
export function useKeepScreenAwake(): void {
  useFocusEffect(keepScreenAwake);
}
