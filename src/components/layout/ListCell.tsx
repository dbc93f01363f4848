import {useLayoutEffect, useRef, type ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';

/**
 * A FlashList cell that sends a late layout event to its current handler, or drops it after unmounting.
 * The handler of a removed row throws, because its index has no layout.
 */
export function ListCell({onLayout, ...viewProps}: ViewProps): ReactNode {
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return (
    <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />
  );
}
