import type {ReactNode} from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '../views';

const START = {x: 0, y: 0};
const END_BY_DIRECTION = {down: {x: 0, y: 1}, right: {x: 1, y: 0}};

/** Takes no children: the library runs through the interop layer, which lays them out incorrectly. */
export function NativeGradient({
  colors,
  direction,
  style,
}: GradientProps): ReactNode {
  return (
    <LinearGradient
      colors={colors}
      start={START}
      end={END_BY_DIRECTION[direction]}
      style={style}
    />
  );
}
