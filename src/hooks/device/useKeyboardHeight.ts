import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Returns the height of the screen that the keyboard covers, or 0 while it is hidden. */
export function useKeyboardHeight(): number {
  const insets = useSafeAreaInsets();
  // Unlike iOS, Android emits no event when the focus moves while the keyboard is open.
  const [height, setHeight] = useState(() =>
    Platform.OS === 'android' ? (Keyboard.metrics()?.height ?? 0) : 0,
  );
  useEffect(() => {
    // Android emits no "will" events.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, event =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  // Android reports the height without the navigation bar below the keyboard.
  return height > 0 && Platform.OS === 'android'
    ? height + insets.bottom
    : height;
}
