import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Line} from 'react-native-svg';
import {useLayoutSize} from '../../hooks/device/useLayoutSize';
import {useTheme} from '../../hooks/theme/useTheme';
import {ChartLabels} from './ChartLabels';
import {
  computeChartLayout,
  type ChartData,
  type ChartLayout,
  type ChartMarker,
} from './chartLayout';
import {AreaSeries, SignedSeries} from './ChartSeries';
import {SignLabels, type SignLabelTexts} from './SignLabels';

interface LineChartProps extends ChartData {
  /** States what the chart shows; screen readers read nothing else of it. */
  accessibilityLabel: string;
  isSmooth?: boolean;
  /** Colours the line by the sign of y and names both signs. */
  signLabels?: SignLabelTexts;
}

interface MarkerDotProps {
  marker: ChartMarker;
  layout: ChartLayout;
  isSigned: boolean;
}

function MarkerDot({
  marker: {x, y, variant = 'hollow'},
  layout,
  isSigned,
}: MarkerDotProps): ReactNode {
  const {colors} = useTheme();
  const center = {cx: layout.scaleX(x), cy: layout.scaleY(y)};
  const signColor = y < 0 ? colors.chartHeadwind : colors.chartTailwind;
  const lineColor = isSigned ? signColor : colors.secondary;
  switch (variant) {
    case 'hollow':
      return (
        <Circle
          {...center}
          r={3.75}
          fill={colors.surfaceRaised}
          stroke={lineColor}
          strokeWidth={2}
        />
      );
    case 'highlight':
      return (
        <Circle
          {...center}
          r={5.25}
          fill={colors.primary}
          stroke={colors.onPrimary}
          strokeWidth={1.5}
        />
      );
    case 'current':
      return (
        <>
          <Circle {...center} r={9} fill={lineColor} fillOpacity={0.25} />
          <Circle {...center} r={4.5} fill={lineColor} />
        </>
      );
  }
}

function ChartContent({
  width,
  isSmooth = false,
  signLabels,
  ...data
}: Omit<LineChartProps, 'accessibilityLabel'> & {width: number}): ReactNode {
  const {colors} = useTheme();
  const layout = computeChartLayout(data, width);
  const {plot, scaleY, yTicks} = layout;
  const Series = signLabels ? SignedSeries : AreaSeries;
  return (
    <View aria-hidden>
      <Svg width={width} height={data.height}>
        {yTicks.map(({value}) => (
          <Line
            key={value}
            x1={plot.left}
            x2={plot.right}
            y1={scaleY(value)}
            y2={scaleY(value)}
            stroke={colors.divider}
            strokeDasharray="3 4"
          />
        ))}
        <Series points={data.points} layout={layout} isSmooth={isSmooth} />
        {data.markers?.map((marker, index) => (
          <MarkerDot
            key={index}
            marker={marker}
            layout={layout}
            isSigned={signLabels !== undefined}
          />
        ))}
      </Svg>
      <ChartLabels data={data} layout={layout} />
      {signLabels && (
        <SignLabels texts={signLabels} points={data.points} layout={layout} />
      )}
    </View>
  );
}

/** Fills its parent's width. Without points it is an empty box of `height`. */
export function LineChart({
  accessibilityLabel,
  ...chartProps
}: LineChartProps): ReactNode {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={handleLayout}
      style={{height: chartProps.height}}>
      {size && chartProps.points.length > 0 && (
        <ChartContent width={size.width} {...chartProps} />
      )}
    </View>
  );
}
