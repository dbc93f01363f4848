import {useRef} from 'react';
import type {
  GestureResponderEvent,
  GestureResponderHandlers,
} from 'react-native';
import type {ScreenPoint} from '../../../src/utils/mapProjection';

const TAP_TOLERANCE = 4;

interface DragOptions<Origin> {
  /** The value when the gesture starts is passed to `onDrag`. */
  origin: Origin;
  onDragStart?: () => void;
  onDrag?: (origin: Origin, offset: ScreenPoint) => void;
  onTap?: (location: ScreenPoint) => void;
}

export function useDragResponder<Origin>({
  origin,
  onDragStart,
  onDrag,
  onTap,
}: DragOptions<Origin>): GestureResponderHandlers {
  const gestureRef = useRef({origin, pageX: 0, pageY: 0, isDrag: false});
  return {
    onStartShouldSetResponder: () => Boolean(onDrag ?? onTap),
    onResponderTerminationRequest: () => false,
    onResponderGrant({nativeEvent: {pageX, pageY}}: GestureResponderEvent) {
      gestureRef.current = {origin, pageX, pageY, isDrag: false};
    },
    onResponderMove({nativeEvent}: GestureResponderEvent) {
      const gesture = gestureRef.current;
      const offset = {
        x: nativeEvent.pageX - gesture.pageX,
        y: nativeEvent.pageY - gesture.pageY,
      };
      if (!gesture.isDrag && Math.hypot(offset.x, offset.y) > TAP_TOLERANCE) {
        gesture.isDrag = true;
        onDragStart?.();
      }
      if (gesture.isDrag) {
        onDrag?.(gesture.origin, offset);
      }
    },
    onResponderRelease({nativeEvent}: GestureResponderEvent) {
      if (!gestureRef.current.isDrag) {
        onTap?.({x: nativeEvent.locationX, y: nativeEvent.locationY});
      }
    },
  };
}
