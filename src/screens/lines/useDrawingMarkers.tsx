import {scaleLinear} from 'd3-scale';
import {createCalloutMarker} from '../../components/map/calloutMarker';
import {
  createLabelCallout,
  createNoticeCallouts,
  positionCallouts,
  type MapFrame,
} from '../../components/map/lineCallouts';
import {LineDot, LoftPin, ReleaseHandle} from '../../components/map/mapPins';
import {useLineLabels} from '../../hooks/lines/useLineLabels';
import type {MapMarker} from '../../platform/views';
import {formatBearing, formatLineDistance} from '../../services/lineFormat';
import {
  computeBearingDeg,
  computeDistanceM,
  type GeoLine,
} from '../../utils/greatCircle';
import {interpolateLine} from '../../utils/lineGeometry';
import {projectPoint} from '../../utils/mapProjection';
import {
  BEARING_DIAL_ANCHOR,
  BearingDial,
  computeNorthBadgeRect,
} from './components/BearingDial';
import {getCompleteLine} from './lineDraft';
import type {LineEditorState} from './useLineEditor';

const PIN_SIZE = 44;
const TICK_COUNT = 5;
/** On a narrower map, a chip with the bearing does not fit between the line and the buttons. */
const MIN_WIDTH_FOR_CHIP_BEARING = 360;

/** Returns dots at round distances from the release point, such as every 50 km. */
function createTickMarkers(line: GeoLine): MapMarker[] {
  const fractionScale = scaleLinear(
    [0, computeDistanceM(line.start, line.end)],
    [0, 1],
  );
  return fractionScale.ticks(TICK_COUNT).map((distanceM, index) => ({
    id: `tick:${index}`,
    point: interpolateLine(line, fractionScale(distanceM)),
    content: <LineDot />,
  }));
}

/** Returns the bearing dial, the ticks, the end's label and the distance chip. */
function createAnnotationMarkers(
  line: GeoLine,
  endLabel: string,
  frame: MapFrame,
): MapMarker[] {
  const bearingDeg = Math.round(computeBearingDeg(line.start, line.end));
  const startPin = {point: line.start, radius: PIN_SIZE / 2};
  const endPin = {point: line.end, radius: PIN_SIZE / 2};
  const chipText =
    frame.size.width < MIN_WIDTH_FOR_CHIP_BEARING
      ? formatLineDistance(line)
      : `${formatLineDistance(line)} · ${formatBearing(bearingDeg)}`;
  const callouts = [
    createLabelCallout('end-label', endLabel, endPin),
    // A connector's dot would read as a tick.
    ...createNoticeCallouts({text: chipText}, line).map(callout => ({
      ...callout,
      hasConnector: false,
    })),
  ];
  const northBadgeRect = computeNorthBadgeRect(
    projectPoint(line.start, frame.camera, frame.size),
  );
  return [
    {
      id: `bearing:${bearingDeg}`,
      point: line.start,
      anchor: BEARING_DIAL_ANCHOR,
      content: <BearingDial bearingDeg={bearingDeg} />,
    },
    ...createTickMarkers(line),
    ...positionCallouts(callouts, [startPin, endPin], frame, [
      northBadgeRect,
    ]).map(createCalloutMarker),
  ];
}

/** `frame` is undefined until the map has been measured. */
export function useDrawingMarkers(
  {points, dispatch}: LineEditorState,
  frame: MapFrame | undefined,
): MapMarker[] {
  const {startLabel, endLabel} = useLineLabels(points.end);
  const line = getCompleteLine(points);
  const markers =
    line && frame ? createAnnotationMarkers(line, endLabel, frame) : [];
  if (points.start) {
    markers.push({
      id: 'start',
      point: points.start,
      content: <ReleaseHandle size={PIN_SIZE} />,
      accessibilityLabel: startLabel,
      onDragStart: () => dispatch({type: 'startDrag'}),
      onDrag: point => dispatch({type: 'drag', lineEnd: 'start', point}),
    });
  }
  if (points.end) {
    markers.push({
      id: 'end',
      point: points.end,
      content: <LoftPin size={PIN_SIZE} />,
      accessibilityLabel: endLabel,
      onDragStart: () => dispatch({type: 'startDrag'}),
      onDrag: point => dispatch({type: 'drag', lineEnd: 'end', point}),
    });
  }
  return markers;
}
