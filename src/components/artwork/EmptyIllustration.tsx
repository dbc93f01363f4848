import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useIsNarrowScreen} from '../../hooks/device/useIsNarrowScreen';
import {useTheme} from '../../hooks/theme/useTheme';
import {StandingPigeonShape} from './StandingPigeon';

const CLOUD_PATH =
  'M0 22a11 11 0 0 1 13-11 16 16 0 0 1 30 1 10 10 0 0 1 14 10Z';

export function EmptyIllustration(): ReactNode {
  const {colors} = useTheme();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <View
      aria-hidden
      className={clsx(
        'w-full max-w-80',
        isNarrowScreen ? 'h-44' : 'mt-8 h-[250px]',
      )}>
      <Svg width="100%" height="100%" viewBox="0 0 320 250">
        <Circle
          cx={160}
          cy={128}
          r={116}
          fill={colors.surface}
          stroke={colors.border}
        />
        <Path
          d={CLOUD_PATH}
          fill={colors.border}
          transform="translate(13 66)"
        />
        <Path
          d={CLOUD_PATH}
          fill={colors.border}
          transform="translate(245 127)"
        />
        <Path
          d="M35 200C42 70 150 2 266 55"
          fill="none"
          stroke={colors.secondary}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="0.5 9"
        />
        <Circle
          cx={34}
          cy={213}
          r={7}
          fill={colors.surfaceRaised}
          stroke={colors.textPrimary}
          strokeWidth={4}
        />
        <Circle
          cx={282}
          cy={63}
          r={21}
          fill={colors.loftMarker}
          stroke={colors.onOverlay}
          strokeWidth={3}
        />
        <Path
          d="M275 61l7-5.5 7 5.5v8.5h-14Z"
          fill={colors.onOverlay}
          stroke={colors.onOverlay}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        <Path
          d="M282 65v3"
          stroke={colors.loftMarker}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
        <Rect
          x={96}
          y={215}
          width={137}
          height={10}
          rx={5}
          fill={colors.primary}
        />
        <G transform="translate(72 47) scale(0.92)">
          <StandingPigeonShape />
        </G>
      </Svg>
    </View>
  );
}
