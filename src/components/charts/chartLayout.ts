import {scaleLinear, type ScaleLinear} from 'd3-scale';

export interface ChartPoint {
  x: number;
  y: number;
}

export interface ChartMarker extends ChartPoint {
  /** Defaults to hollow. */
  variant?: 'hollow' | 'highlight' | 'current';
  /** Shown above the marker, unless it would overlap a later label. */
  label?: string;
}

export interface ChartTick {
  value: number;
  label: string;
  isEmphasized?: boolean;
}

export interface ChartData {
  /** In ascending order of x. */
  points: ChartPoint[];
  /** In ascending order. A label that would overlap a later one is omitted. */
  xTicks: ChartTick[];
  markers?: ChartMarker[];
  /** Adds the y axis and its grid. */
  formatYTick?: (value: number) => string;
  /** Defaults to left. */
  yAxisSide?: 'left' | 'right';
  /** Defaults to the range of `points`, extended to include 0. */
  yDomain?: [number, number];
  /** Includes the axis labels. */
  height: number;
}

export interface ChartLayout {
  width: number;
  plot: {left: number; right: number; top: number; bottom: number};
  scaleX: ScaleLinear<number, number>;
  scaleY: ScaleLinear<number, number>;
  yTicks: ChartTick[];
}

export const LABEL_HEIGHT = 18;
/** Keeps the largest marker inside the chart. */
export const MARKER_INSET = 9;
const LATIN_CHARACTER_WIDTH = 8;
const WIDE_CHARACTER_WIDTH = 13;
const WIDE_CHARACTER_PATTERN = /[%MWmw\u2e80-\uffff]/;
const LABEL_GAP = 4;
const Y_TICK_SPACING = 26;

export function estimateLabelWidth(label: string): number {
  return Array.from(label).reduce(
    (width, character) =>
      width +
      (WIDE_CHARACTER_PATTERN.test(character)
        ? WIDE_CHARACTER_WIDTH
        : LATIN_CHARACTER_WIDTH),
    LABEL_GAP,
  );
}

function computeExtent(values: number[]): [number, number] {
  return [Math.min(...values), Math.max(...values)];
}

export function computeChartLayout(
  {
    points,
    xTicks,
    markers = [],
    formatYTick,
    yAxisSide = 'left',
    yDomain,
    height,
  }: ChartData,
  width: number,
): ChartLayout {
  const hasMarkerLabels = markers.some(marker => marker.label !== undefined);
  const top = MARKER_INSET + (hasMarkerLabels ? LABEL_HEIGHT : 0);
  const bottom = height - LABEL_HEIGHT - MARKER_INSET;
  const scaleY = scaleLinear(
    yDomain ?? computeExtent([0, ...points.map(({y}) => y)]),
    [bottom, top],
  );
  const yTicks = formatYTick
    ? scaleY
        .ticks(Math.max(2, Math.floor((bottom - top) / Y_TICK_SPACING)))
        .map(value => ({value, label: formatYTick(value)}))
    : [];
  const axisWidth = Math.max(
    0,
    ...yTicks.map(({label}) => estimateLabelWidth(label)),
  );
  const left = yAxisSide === 'left' ? axisWidth : 0;
  const right = yAxisSide === 'left' ? width : width - axisWidth;
  const inset = hasMarkerLabels ? 2.5 * MARKER_INSET : MARKER_INSET;
  const scaleX = scaleLinear(
    computeExtent([
      ...points.map(({x}) => x),
      ...xTicks.map(({value}) => value),
    ]),
    [left + inset, right - inset],
  );
  return {width, plot: {left, right, top, bottom}, scaleX, scaleY, yTicks};
}

/** Centres each label on its value, inside the chart, and omits one that would overlap a later label. */
export function positionLabels<Label extends ChartTick>(
  labels: Label[],
  layout: ChartLayout,
): (Label & {left: number; width: number})[] {
  const positionedLabels: (Label & {left: number; width: number})[] = [];
  for (const label of [...labels].reverse()) {
    const width = estimateLabelWidth(label.label);
    const left = Math.max(
      0,
      Math.min(layout.width - width, layout.scaleX(label.value) - width / 2),
    );
    if (left + width <= (positionedLabels[0]?.left ?? Infinity)) {
      positionedLabels.unshift({...label, left, width});
    }
  }
  return positionedLabels;
}
