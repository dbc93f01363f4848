import {useId, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Defs, Ellipse, RadialGradient, Stop} from 'react-native-svg';
import {useTheme} from '../../hooks/theme/useTheme';

const BRAND_GRADIENTS = [
  {
    color: 'primary',
    cx: '5%',
    cy: 40,
    rx: 280,
    ry: 270,
    opacity: {light: 0.5, dark: 0.16},
  },
  {
    color: 'loftMarker',
    cx: '103%',
    cy: 170,
    rx: 270,
    ry: 330,
    opacity: {light: 0.28, dark: 0.26},
  },
  {
    color: 'loftMarker',
    cx: '0%',
    cy: 690,
    rx: 260,
    ry: 260,
    opacity: {light: 0.12, dark: 0.12},
  },
] as const;
const DANGER_GRADIENTS = [
  {
    color: 'danger',
    cx: '50%',
    cy: 20,
    rx: 230,
    ry: 150,
    opacity: {light: 0.16, dark: 0.3},
  },
] as const;

/** Fills its parent with the lime and periwinkle radial gradients, or with a red one for the "danger" tone. */
export function ScreenBackground({tone}: {tone?: 'danger'}): ReactNode {
  const id = useId();
  const {colorScheme, colors} = useTheme();
  const gradients = tone === 'danger' ? DANGER_GRADIENTS : BRAND_GRADIENTS;
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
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
