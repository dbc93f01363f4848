import {clsx} from 'clsx';
import {useId, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {
  Defs,
  Ellipse,
  RadialGradient,
  Stop,
  type EllipseProps,
} from 'react-native-svg';
import type {ColorName, ColorScheme} from '../../constants/colors';
import {useTheme} from '../../hooks/theme/useTheme';

export interface Gradient extends Pick<
  EllipseProps,
  'cx' | 'cy' | 'rx' | 'ry'
> {
  color: ColorName;
  /** At the centre; it falls to 0 at the edge. */
  opacity: Record<ColorScheme, number>;
}

interface RadialGradientsProps {
  gradients: Gradient[];
  className?: string;
}

/** Fills its parent. */
export function RadialGradients({
  gradients,
  className,
}: RadialGradientsProps): ReactNode {
  const id = useId();
  const {colorScheme, colors} = useTheme();
  return (
    <View
      aria-hidden
      className={clsx(
        'pointer-events-none absolute inset-0 overflow-hidden',
        className,
      )}>
      <Svg width="100%" height="100%">
        <Defs>
          {gradients.map(({color, opacity}, index) => (
            <RadialGradient key={index} id={`${id}${index}`}>
              <Stop
                offset={0}
                stopColor={colors[color]}
                stopOpacity={opacity[colorScheme]}
              />
              <Stop
                offset={0.45}
                stopColor={colors[color]}
                stopOpacity={opacity[colorScheme] * 0.62}
              />
              <Stop offset={1} stopColor={colors[color]} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {gradients.map(({cx, cy, rx, ry}, index) => (
          <Ellipse
            key={index}
            cx={cx}
            cy={cy}
            rx={rx}
            ry={ry}
            fill={`url(#${id}${index})`}
          />
        ))}
      </Svg>
    </View>
  );
}
