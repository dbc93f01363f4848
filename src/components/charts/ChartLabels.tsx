import type {ReactNode} from 'react';
import {AppText, type AppTextProps} from '../base/AppText';
import {
  LABEL_HEIGHT,
  MARKER_INSET,
  positionLabels,
  type ChartData,
  type ChartLayout,
} from './chartLayout';

/** Widths are estimates, so each text box is wider than its label on both sides. */
const TEXT_BOX_MARGIN = 8;

interface CenteredLabelProps extends Pick<AppTextProps, 'variant' | 'color'> {
  label: string;
  left: number;
  top: number;
  width: number;
}

export function CenteredLabel({
  label,
  left,
  top,
  width,
  variant = 'labelSmall',
  color = 'textSecondary',
}: CenteredLabelProps): ReactNode {
  return (
    <AppText
      variant={variant}
      color={color}
      numberOfLines={1}
      allowFontScaling={false}
      className="absolute text-center"
      style={{
        top,
        left: left - TEXT_BOX_MARGIN,
        width: width + 2 * TEXT_BOX_MARGIN,
      }}>
      {label}
    </AppText>
  );
}

export function ChartLabels({
  data: {xTicks, markers = [], yAxisSide},
  layout,
}: {
  data: ChartData;
  layout: ChartLayout;
}): ReactNode {
  const {plot, scaleY, yTicks} = layout;
  const yAxisBox =
    yAxisSide === 'right'
      ? {left: plot.right, width: layout.width - plot.right}
      : {left: 0, width: plot.left};
  const markerLabels = markers.flatMap(({x, y, label}) =>
    label === undefined
      ? []
      : {value: x, label, top: scaleY(y) - LABEL_HEIGHT - MARKER_INSET},
  );
  return (
    <>
      {yTicks.map(({value, label}) => (
        <CenteredLabel
          key={value}
          label={label}
          top={scaleY(value) - LABEL_HEIGHT / 2}
          {...yAxisBox}
        />
      ))}
      {positionLabels(xTicks, layout).map(tick => (
        <CenteredLabel
          key={tick.value}
          top={plot.bottom + MARKER_INSET}
          variant={tick.isEmphasized ? 'badge' : 'labelSmall'}
          color={tick.isEmphasized ? 'textAccent' : 'textSecondary'}
          {...tick}
        />
      ))}
      {positionLabels(markerLabels, layout).map(markerLabel => (
        <CenteredLabel
          key={markerLabel.value}
          variant="badge"
          color="textPrimary"
          {...markerLabel}
        />
      ))}
    </>
  );
}
