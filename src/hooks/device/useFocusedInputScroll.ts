import {useEffect, useRef, type RefObject} from 'react';
import {
  Keyboard,
  TextInput,
  type HostInstance,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Room below the input for its hint or error. */
const BOTTOM_MARGIN = 36;

/**
 * Scrolls a focused input inside `contentRef` back into view after the keyboard has shortened the scroll view,
 * which iOS does not do by itself. Pass the returned props to the scroll view.
 */
export function useFocusedInputScroll(
  scrollRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'scrollEventThrottle'> {
  const viewportRef = useRef({offset: 0, height: 0});

  useEffect(() => {
    function revealInput(
      _x: number,
      y: number,
      _width: number,
      height: number,
    ): void {
      const offset = y + height + BOTTOM_MARGIN - viewportRef.current.height;
      if (offset > viewportRef.current.offset) {
        scrollRef.current?.scrollTo({y: Math.min(offset, y)});
      }
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input =
        TextInput.State.currentlyFocusedInput() as HostInstance | null;
      if (contentRef.current) {
        // The measurement fails for an input outside the content.
        input?.measureLayout(contentRef.current, revealInput, () => undefined);
      }
    });
    return () => subscription.remove();
  }, [scrollRef, contentRef]);

  return {
    scrollEventThrottle: 100,
    onLayout(event) {
      viewportRef.current.height = event.nativeEvent.layout.height;
    },
    onScroll(event) {
      viewportRef.current.offset = event.nativeEvent.contentOffset.y;
    },
  };
}
