import {scaleLinear, type ScaleLinear} from 'd3-scale';

export interface ChartPoint {
  x: number;
  y: number;
}

export interface ChartMarker extends ChartPoint {
  /** Defaults to hollow. */
  variant?: 'hollow' | 'highlight' | 'current';
  /** Shown above the marker, unless it would overlap another label. */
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
  /** In ascending order. A label that would overlap another is omitted. */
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

interface LabelBox {
  left: number;
  width: number;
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

function areOverlapping(first: LabelBox, second: LabelBox): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width
  );
}

/** Centres each label on its value, inside the chart. Of two that would overlap it keeps an end label, or else the later. */
export function positionLabels<Label extends ChartTick>(
  labels: Label[],
  layout: ChartLayout,
): (Label & LabelBox)[] {
  const boxes = labels.map(label => {
    const width = estimateLabelWidth(label.label);
    const centeredLeft = layout.scaleX(label.value) - width / 2;
    const left = Math.max(0, Math.min(layout.width - width, centeredLeft));
    return {...label, left, width};
  });
  const boxesByPriority = [
    ...boxes.slice(-1),
    ...boxes.slice(0, 1),
    ...boxes.slice(1, -1).reverse(),
  ];
  const keptBoxes: (Label & LabelBox)[] = [];
  for (const box of boxesByPriority) {
    if (!keptBoxes.some(keptBox => areOverlapping(keptBox, box))) {
      keptBoxes.push(box);
    }
  }
  return keptBoxes.sort((first, second) => first.left - second.left);
}
