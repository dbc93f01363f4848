import {View} from 'react-native';
import Svg, {Circle, Line} from 'react-native-svg';
import {PALETTES} from '../../constants/colors';
import type {MapMarker} from '../../platform/views';
import type {CalloutRequest, Rect} from '../../utils/calloutLayout';
import {ThemeScope} from '../base/ThemeScope';

/** Includes the stroke. */
const DOT_RADIUS = 6;

/** A label or chip beside a point on the map. */
export interface Callout
  extends
    Pick<MapMarker, 'id' | 'point' | 'content' | 'accessibilityLabel'>,
    Omit<CalloutRequest, 'anchor'> {
  /** Draws a dot on the point and joins it to the content. */
  hasConnector: boolean;
  mayCoverLine?: boolean;
}

export interface PositionedCallout extends Callout, CalloutRequest {
  rect: Rect;
}

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns a marker that spans the point and its callout, because a marker's anchor must lie inside its content. */
export function createCalloutMarker({
  id,
  point,
  anchor,
  rect,
  content,
  accessibilityLabel,
  hasConnector,
}: PositionedCallout): MapMarker {
  const offset = {
    x: Math.round(rect.x - anchor.x),
    y: Math.round(rect.y - anchor.y),
  };
  const dot = {
    x: Math.max(DOT_RADIUS, -offset.x),
    y: Math.max(DOT_RADIUS, -offset.y),
  };
  const [left, top] = [dot.x + offset.x, dot.y + offset.y];
  const width = Math.max(dot.x + DOT_RADIUS, left + rect.width);
  const height = Math.max(dot.y + DOT_RADIUS, top + rect.height);
  const {overlay, onOverlay} = PALETTES.dark;
  return {
    id: `${id}:${offset.x},${offset.y}`,
    point,
    anchor: {x: dot.x / width, y: dot.y / height},
    accessibilityLabel,
    content: (
      <ThemeScope colorScheme="dark">
        <View style={{width, height}}>
          {hasConnector && (
            <Svg width={width} height={height} stroke={onOverlay}>
              <Line
                x1={dot.x}
                y1={dot.y}
                x2={clampNumber(dot.x, left, left + rect.width)}
                y2={clampNumber(dot.y, top, top + rect.height)}
                strokeWidth={1.5}
              />
              <Circle
                cx={dot.x}
                cy={dot.y}
                r={4}
                fill={overlay}
                strokeWidth={2}
              />
            </Svg>
          )}
          <View className="absolute" style={{left, top, width: rect.width}}>
            {content}
          </View>
        </View>
      </ThemeScope>
    ),
  };
}
