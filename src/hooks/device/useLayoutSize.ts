import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Size} from '../../utils/mapProjection';

/** Returns a view's size, undefined until its first layout, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [
  Size | undefined,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size>();
  const handleLayout = useCallback((event: LayoutChangeEvent) => {
    const {width, height} = event.nativeEvent.layout;
    // A hidden screen reports a width of 0.
    if (width > 0) {
      setSize(current =>
        current?.width === width && current.height === height
          ? current
          : {width, height},
      );
    }
  }, []);
  return [size, handleLayout];
}
