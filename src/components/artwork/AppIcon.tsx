import type {ReactNode} from 'react';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {PALETTES} from '../../constants/colors';
import {BrandGradient} from './BrandGradient';

const {primary, secondary, onOverlay} = PALETTES.light;

export function AppIcon({size}: {size: number}): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 128 128">
      <BrandGradient width={128} height={128} radius={30} />
      <G transform="translate(17 13.5) scale(1.03)">
        <Path
          d="M43 5c12 8 18 21 14 37l-15 2c-4-13-4-27 1-39Z"
          fill={secondary}
        />
        <Path
          fillRule="evenodd"
          d="M6 54l38-1 18.4-25.5a10 10 0 0 1 18.3 3.3L87 35.5l-6.3 2C84 54 72 68 53 68c-6 0-11-1-16-3L14 73a26 26 0 0 1-8-19ZM73 29.5a2 2 0 1 0 0 4 2 2 0 0 0 0-4Z"
          fill={onOverlay}
        />
        <Path
          d="M13 13c26 0 46 14 47 33a11 11 0 0 1-11 11c-9 0-16-6-17-15-7-2-11-7-11-14-5-3-8-8-8-15Z"
          fill={primary}
        />
        <Path
          d="M21 86l57-7"
          stroke={onOverlay}
          strokeWidth={3.6}
          strokeLinecap="round"
        />
        <Circle
          cx={16}
          cy={86.6}
          r={4.4}
          fill="none"
          stroke={onOverlay}
          strokeWidth={3.2}
        />
        <Circle cx={79} cy={78.9} r={6} fill={secondary} />
      </G>
    </Svg>
  );
}
