import type {ReactNode} from 'react';
import {CenteredLabel} from './ChartLabels';
import {
  estimateLabelWidth,
  LABEL_HEIGHT,
  MARKER_INSET,
  type ChartLayout,
  type ChartPoint,
} from './chartLayout';

export interface SignLabelTexts {
  positive: string;
  negative: string;
}

interface SignLabelsProps {
  texts: SignLabelTexts;
  points: ChartPoint[];
  layout: ChartLayout;
}

/** Names each sign that occurs, above the zero line and at the end that is nearer to its extreme value. */
export function SignLabels({
  texts,
  points,
  layout: {plot, scaleY},
}: SignLabelsProps): ReactNode {
  const values = points.map(({y}) => y);
  const [minValue, maxValue] = [Math.min(...values), Math.max(...values)];
  const isPositiveFirst = values.indexOf(maxValue) <= values.indexOf(minValue);
  const signs = [
    {
      label: texts.positive,
      color: 'textPositive',
      isPresent: maxValue > 0,
      isFirst: isPositiveFirst,
    },
    {
      label: texts.negative,
      color: 'textWarning',
      isPresent: minValue < 0,
      isFirst: !isPositiveFirst,
    },
  ] as const;
  const topAboveZero = scaleY(0) - LABEL_HEIGHT - 1;
  return signs
    .filter(sign => sign.isPresent)
    .map(({label, color, isFirst}) => {
      const width = estimateLabelWidth(label);
      return (
        <CenteredLabel
          key={color}
          label={label}
          variant="badge"
          color={color}
          left={
            isFirst
              ? plot.left + MARKER_INSET
              : plot.right - MARKER_INSET - width
          }
          top={topAboveZero < 0 ? scaleY(0) + 1 : topAboveZero}
          width={width}
        />
      );
    });
}
