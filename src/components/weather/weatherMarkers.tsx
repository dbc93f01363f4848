import type {MapMarker} from '../../platform/views';
import type {LineSample} from '../../services/api/generated';
import {
  describeSample,
  formatTailwind,
  formatTemperature,
} from '../../services/weatherFormat';
import {
  createSquare,
  expandRect,
  positionCallout,
  type Rect,
} from '../../utils/calloutLayout';
import type {GeoLine, GeoPoint} from '../../utils/greatCircle';
import {computeMidpoint} from '../../utils/lineGeometry';
import {
  projectPoint,
  type MapCamera,
  type ScreenPoint,
  type Size,
} from '../../utils/mapProjection';
import {LoftPin, MapLabel, ReleaseRing} from '../map/mapPins';
import {
  createCalloutMarker,
  type Callout,
  type PositionedCallout,
} from './calloutMarker';
import {
  estimateLabelSize,
  estimateNoticeSize,
  estimateSampleChipSize,
} from './calloutSizes';
import {NoticeChip, SampleChip, type MapNotice} from './mapChips';

const CHIP_GAP = 18;
/** Free space around a chip, which leaves the map readable. */
const CHIP_SPACING = 12;
const LABEL_GAP = 7;
const RELEASE_PIN_RADIUS = 9;
const LOFT_PIN_RADIUS = 17;

export interface WeatherMapContent {
  line: GeoLine;
  startLabel: string;
  endLabel: string;
  /** One for each sample point, both ends included. */
  samples: LineSample[];
  isGreyed: boolean;
  notice: MapNotice | undefined;
}

export interface MapFrame {
  camera: MapCamera;
  size: Size;
  /** The visible part of the map. */
  bounds: Rect;
  /** The controls that are drawn over the map. */
  controls: Rect[];
}

function createLabelCallout(
  id: string,
  label: string,
  point: GeoPoint,
  pinRadius: number,
): Callout {
  return {
    id: `${id}:${label}`,
    point,
    size: estimateLabelSize(label),
    gap: pinRadius + LABEL_GAP,
    content: <MapLabel label={label} />,
    hasConnector: false,
  };
}

/** Returns alternatives at a half, a quarter and three quarters of the line. */
function createNoticeCallouts(
  notice: MapNotice,
  {start, end}: GeoLine,
): Callout[] {
  const midpoint = computeMidpoint({start, end});
  return [
    midpoint,
    computeMidpoint({start, end: midpoint}),
    computeMidpoint({start: midpoint, end}),
  ].map(point => ({
    id: `weather-notice:${notice.text}`,
    point,
    size: estimateNoticeSize(notice.text),
    gap: CHIP_GAP,
    content: <NoticeChip {...notice} />,
    accessibilityLabel: notice.text,
    hasConnector: true,
  }));
}

/** The ends carry labels, so a line without inner points shows its release weather at the midpoint. */
function createSampleCallouts({
  line,
  samples,
  isGreyed,
}: WeatherMapContent): Callout[] {
  const chipSamples =
    samples.length > 2
      ? samples.slice(1, -1)
      : samples
          .slice(0, 1)
          .map(sample => ({...sample, ...computeMidpoint(line)}));
  return chipSamples.map(sample => ({
    id: `weather-chip:${[sample.lat, sample.lng, sample.symbol, isGreyed, describeSample(sample)].join()}`,
    point: {lat: sample.lat, lng: sample.lng},
    size: estimateSampleChipSize(
      formatTemperature(sample.tempC) + formatTailwind(sample.tailwindMps),
    ),
    gap: CHIP_GAP,
    content: <SampleChip sample={sample} isGreyed={isGreyed} />,
    accessibilityLabel: describeSample(sample),
    hasConnector: true,
  }));
}

/**
 * Positions the notice, the end labels and then each chip that still fits. No two overlap,
 * and none covers the line, a pin or a control, or leaves `bounds`.
 */
export function positionWeatherCallouts(
  content: WeatherMapContent,
  {camera, size, bounds, controls}: MapFrame,
): PositionedCallout[] {
  const {line, notice} = content;
  const project = (point: GeoPoint): ScreenPoint =>
    projectPoint(point, camera, size);
  const path = [line.start, computeMidpoint(line), line.end].map(project);
  const obstacles = [
    ...controls,
    createSquare(project(line.start), RELEASE_PIN_RADIUS),
    createSquare(project(line.end), LOFT_PIN_RADIUS),
  ];
  const callouts = [
    ...(notice ? createNoticeCallouts(notice, line) : []),
    createLabelCallout(
      'release-label',
      content.startLabel,
      line.start,
      RELEASE_PIN_RADIUS,
    ),
    createLabelCallout(
      'loft-label',
      content.endLabel,
      line.end,
      LOFT_PIN_RADIUS,
    ),
    ...createSampleCallouts(content),
  ];

  const positionedCallouts = new Map<string, PositionedCallout>();
  for (const callout of callouts) {
    const anchor = project(callout.point);
    const rect = positionCallout(
      {...callout, anchor},
      {bounds, obstacles, path},
    );
    if (rect && !positionedCallouts.has(callout.id)) {
      positionedCallouts.set(callout.id, {...callout, anchor, rect});
      obstacles.push(
        callout.hasConnector ? expandRect(rect, CHIP_SPACING) : rect,
      );
    }
  }
  return [...positionedCallouts.values()];
}

export function createWeatherMarkers(
  {start, end}: GeoLine,
  callouts: PositionedCallout[],
): MapMarker[] {
  return [
    ...callouts.map(createCalloutMarker),
    {id: 'release', point: start, content: <ReleaseRing />},
    {id: 'loft', point: end, content: <LoftPin />},
  ];
}
