import {area, curveLinear, curveMonotoneX} from 'd3-shape';
import {useId, type ReactNode} from 'react';
import {
  ClipPath,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import {useTheme} from '../../hooks/theme/useTheme';
import {MARKER_INSET, type ChartLayout, type ChartPoint} from './chartLayout';

const STROKE_PROPS = {
  fill: 'none',
  strokeWidth: 2.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

interface SeriesProps {
  points: ChartPoint[];
  layout: ChartLayout;
  isSmooth: boolean;
}

function createPaths(
  {points, layout, isSmooth}: SeriesProps,
  baselineY: number,
): {areaPath: string; linePath: string} {
  const generateArea = area<ChartPoint>()
    .x(({x}) => layout.scaleX(x))
    .y0(baselineY)
    .y1(({y}) => layout.scaleY(y))
    .curve(isSmooth ? curveMonotoneX : curveLinear);
  return {
    areaPath: generateArea(points) ?? '',
    linePath: generateArea.lineY1()(points) ?? '',
  };
}

/** A periwinkle line over a fading fill. */
export function AreaSeries(props: SeriesProps): ReactNode {
  const gradientId = useId();
  const {colors} = useTheme();
  const {left, right, bottom} = props.layout.plot;
  const {areaPath, linePath} = createPaths(props, bottom);
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.secondary} stopOpacity={0.4} />
          <Stop offset={1} stopColor={colors.secondary} stopOpacity={0.04} />
        </LinearGradient>
      </Defs>
      <Line
        x1={left}
        x2={right}
        y1={bottom}
        y2={bottom}
        stroke={colors.divider}
      />
      <Path d={areaPath} fill={`url(#${gradientId})`} />
      <Path d={linePath} stroke={colors.secondary} {...STROKE_PROPS} />
    </>
  );
}

/** A line that is lime above zero and orange below it. */
export function SignedSeries(props: SeriesProps): ReactNode {
  const clipId = useId();
  const {colors} = useTheme();
  const {width, plot, scaleY} = props.layout;
  const zeroY = scaleY(0);
  const {areaPath, linePath} = createPaths(props, zeroY);
  const regions = [
    {y: 0, height: zeroY, fill: colors.primary, stroke: colors.chartTailwind},
    {
      y: zeroY,
      height: plot.bottom + MARKER_INSET - zeroY,
      fill: colors.chartHeadwindFill,
      stroke: colors.chartHeadwind,
    },
  ];
  return (
    <>
      <Defs>
        {regions.map(({y, height}, index) => (
          <ClipPath key={index} id={`${clipId}${index}`}>
            <Rect y={y} width={width} height={height} />
          </ClipPath>
        ))}
      </Defs>
      <Line
        x1={plot.left + MARKER_INSET}
        x2={plot.right}
        y1={zeroY}
        y2={zeroY}
        stroke={colors.borderControl}
      />
      {regions.map(({fill, stroke}, index) => (
        <G key={index} clipPath={`url(#${clipId}${index})`}>
          <Path d={areaPath} fill={fill} fillOpacity={0.4} />
          <Path d={linePath} stroke={stroke} {...STROKE_PROPS} />
        </G>
      ))}
    </>
  );
}
