import {degreesToRadians} from '@turf/helpers';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Line} from 'react-native-svg';
import {PALETTES} from '../../constants/colors';
import {computeBearingDeg, type GeoLine} from '../../utils/greatCircle';
import {BrandGradient} from '../artwork/BrandGradient';

const {primary, loftMarker, overlay, onOverlay} = PALETTES.light;
const INSET = 19;
const RANGE_RING_RADII = [18, 38, 58, 78];

interface LineThumbnailProps {
  line: GeoLine;
  width: number;
  height: number;
}

/** Draws `line` at its true bearing without mounting a native map. */
export function LineThumbnail({
  line,
  width,
  height,
}: LineThumbnailProps): ReactNode {
  const bearingRad = degreesToRadians(computeBearingDeg(line.start, line.end));
  const [east, north] = [Math.sin(bearingRad), Math.cos(bearingRad)];
  const halfLength = Math.min(
    (width / 2 - INSET) / Math.abs(east),
    (height / 2 - INSET) / Math.abs(north),
  );
  const start = {
    x: width / 2 - east * halfLength,
    y: height / 2 + north * halfLength,
  };
  const end = {
    x: width / 2 + east * halfLength,
    y: height / 2 - north * halfLength,
  };
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-medium"
      style={{width, height}}>
      <Svg width={width} height={height}>
        <BrandGradient width={width} height={height} radius={0} />
        {RANGE_RING_RADII.map(radius => (
          <Circle
            key={radius}
            cx={end.x}
            cy={end.y}
            r={radius}
            fill="none"
            stroke={onOverlay}
            strokeOpacity={0.08}
          />
        ))}
        <Line
          x1={start.x}
          y1={start.y}
          x2={end.x}
          y2={end.y}
          stroke={primary}
          strokeWidth={2.5}
        />
        <Circle
          cx={start.x}
          cy={start.y}
          r={4.6}
          fill={overlay}
          stroke={onOverlay}
          strokeWidth={2}
        />
        <Circle
          cx={end.x}
          cy={end.y}
          r={5.6}
          fill={loftMarker}
          stroke={onOverlay}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
