import {View} from 'react-native';
import {
  createSquare,
  expandRect,
  positionCallout,
  type Rect,
} from '../../utils/calloutLayout';
import type {GeoLine, GeoPoint} from '../../utils/greatCircle';
import {interpolateLine} from '../../utils/lineGeometry';
import {
  projectPoint,
  type MapCamera,
  type ScreenPoint,
  type Size,
} from '../../utils/mapProjection';
import type {Callout, PositionedCallout} from './calloutMarker';
import {estimateLabelSize, estimateNoticeSize} from './calloutSizes';
import {NoticeChip, type MapNotice} from './mapChips';
import {MapLabel} from './mapPins';

export const CHIP_GAP = 18;
/** Free space around a chip, which leaves the map readable. */
const CHIP_SPACING = 4;
const LABEL_GAP = 7;
const EDGE_MARGIN = 6;
/** The map provider's logo, in the bottom-left corner. */
const ATTRIBUTION_SIZE = {width: 72, height: 16};

/** The heights that a header and a panel cover. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface MapFrame {
  camera: MapCamera;
  size: Size;
  insets: MapInsets;
  /** The size of the controls in the bottom-right corner, margins included. */
  controlsSize: Size;
}

interface Pin {
  point: GeoPoint;
  radius: number;
}

export function createLabelCallout(
  id: string,
  label: string,
  pin: Pin,
): Callout {
  return {
    id: `${id}:${label}`,
    point: pin.point,
    size: estimateLabelSize(label),
    gap: pin.radius + LABEL_GAP,
    content: (
      <View className="items-center">
        <MapLabel label={label} />
      </View>
    ),
    hasConnector: false,
  };
}

/** Returns alternatives at a half, a quarter and three quarters of the line; the last ones may cover it. */
export function createNoticeCallouts(
  notice: MapNotice,
  line: GeoLine,
): Callout[] {
  const points = [0.5, 0.25, 0.75].map(fraction =>
    interpolateLine(line, fraction),
  );
  return [false, true].flatMap(mayCoverLine =>
    points.map(point => ({
      id: `notice:${notice.text}`,
      point,
      size: estimateNoticeSize(notice),
      gap: CHIP_GAP,
      content: <NoticeChip {...notice} />,
      accessibilityLabel: notice.text,
      hasConnector: true,
      mayCoverLine,
    })),
  );
}

/**
 * Positions `callouts` in order and omits each one that would leave the visible map or cover an earlier one,
 * a pin, a control, one of `reservedRects` or the line between the pins.
 * Of callouts with the same id, only the first that fits is kept.
 */
export function positionCallouts(
  callouts: Callout[],
  [startPin, endPin]: [Pin, Pin],
  {camera, size, insets, controlsSize}: MapFrame,
  reservedRects: Rect[] = [],
): PositionedCallout[] {
  const project = (point: GeoPoint): ScreenPoint =>
    projectPoint(point, camera, size);
  const midpoint = interpolateLine(
    {start: startPin.point, end: endPin.point},
    0.5,
  );
  const linePath = [startPin.point, midpoint, endPin.point].map(project);
  const bottomY = size.height - insets.bottom;
  const bounds = expandRect(
    {x: 0, y: insets.top, width: size.width, height: bottomY - insets.top},
    -EDGE_MARGIN,
  );
  const obstacles: Rect[] = [
    ...reservedRects,
    {x: 0, y: bottomY - ATTRIBUTION_SIZE.height, ...ATTRIBUTION_SIZE},
    {
      x: size.width - controlsSize.width,
      y: bottomY - controlsSize.height,
      ...controlsSize,
    },
    ...[startPin, endPin].map(pin =>
      createSquare(project(pin.point), pin.radius),
    ),
  ];

  const positionedCallouts = new Map<string, PositionedCallout>();
  for (const callout of callouts) {
    const anchor = project(callout.point);
    const path = callout.mayCoverLine ? [] : linePath;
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
