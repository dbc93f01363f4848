import {degreesToRadians} from '@turf/helpers';
import {arc} from 'd3-shape';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Circle, Line, Path} from 'react-native-svg';
import {AppText} from '../../../components/base/AppText';
import {PALETTES} from '../../../constants/colors';
import {createSquare, type Rect} from '../../../utils/calloutLayout';
import type {ScreenPoint} from '../../../utils/mapProjection';

const RING_RADIUS = 38;
const WEDGE_RADIUS = 62;
const NORTH_LENGTH = 104;
const NORTH_BADGE_RADIUS = 12;
const WIDTH = 2 * WEDGE_RADIUS;
const HEIGHT = NORTH_LENGTH + WEDGE_RADIUS;

export const BEARING_DIAL_ANCHOR = {x: 0.5, y: NORTH_LENGTH / HEIGHT};

export function computeNorthBadgeRect({x, y}: ScreenPoint): Rect {
  return createSquare(
    {x, y: y - NORTH_LENGTH + NORTH_BADGE_RADIUS},
    NORTH_BADGE_RADIUS,
  );
}

/** Shows north and the angle from it to the line, around the release point. */
export function BearingDial({bearingDeg}: {bearingDeg: number}): ReactNode {
  const {t} = useTranslation();
  const color = PALETTES.dark.onOverlay;
  const wedgePath = arc()({
    innerRadius: RING_RADIUS,
    outerRadius: WEDGE_RADIUS,
    startAngle: 0,
    endAngle: degreesToRadians(bearingDeg),
  });
  return (
    <View aria-hidden className="items-center">
      <Svg
        width={WIDTH}
        height={HEIGHT}
        viewBox={`${-WEDGE_RADIUS} ${-NORTH_LENGTH} ${WIDTH} ${HEIGHT}`}>
        <Circle
          r={RING_RADIUS}
          fill={color}
          fillOpacity={0.16}
          stroke={color}
          strokeOpacity={0.7}
        />
        <Path d={wedgePath ?? ''} fill={color} fillOpacity={0.26} />
        <Line
          y2={-NORTH_LENGTH}
          stroke={color}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
      </Svg>
      <View className="absolute top-0 h-6 w-6 items-center justify-center rounded-full bg-overlay">
        <AppText variant="badge" color="onOverlay" allowFontScaling={false}>
          {t('weather.compass.N')}
        </AppText>
      </View>
    </View>
  );
}
