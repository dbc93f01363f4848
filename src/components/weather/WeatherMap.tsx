import {degreesToRadians} from '@turf/helpers';
import {useMemo, useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {useLayoutSize} from '../../hooks/device/useLayoutSize';
import type {WeatherState} from '../../hooks/weather/useWeatherState';
import {findHour, listWeatherHours} from '../../services/weatherHours';
import type {Rect} from '../../utils/calloutLayout';
import {computeBearingDeg, type GeoLine} from '../../utils/greatCircle';
import {
  convertToGeoLine,
  convertToLineCoordinates,
} from '../../utils/lineGeometry';
import {fitCamera, type MapCamera, type Size} from '../../utils/mapProjection';
import {createLinePolylines} from '../map/linePolylines';
import {MAP_HEADER_HEIGHT} from '../map/MapHeader';
import {SatelliteMap} from '../map/SatelliteMap';
import {createWeatherMarkers, positionWeatherCallouts} from './weatherMarkers';
import {createWeatherNotice} from './weatherNotice';

const SIZE_BEFORE_LAYOUT = {width: 390, height: 400};
const EMPTY_SIZE = {width: 0, height: 0};
const EDGE_MARGIN = 6;
const SCREEN_MARGIN = 16;
/** The width that a MapHeader button takes in each top corner. */
const HEADER_CONTROL_WIDTH = 60;
const PIN_PADDING = 38;
const CHIP_COLUMN_WIDTH = 176;

/** The heights that the status bar and the panel cover. */
interface MapInsets {
  top: number;
  bottom: number;
}

export interface WeatherMapProps {
  line: GeoLine;
  startLabel: string;
  endLabel: string;
  state: WeatherState;
  /** Selects the hour that the chips show. */
  timeMs: number;
  utcOffset?: string;
  /** For a full-bleed map under a MapHeader, whose buttons the chips then avoid. */
  insets?: MapInsets;
  /** Shown in the bottom-right corner. */
  action?: ReactNode;
  className: string;
}

/** A steep line is moved to the left, which leaves room for a column of chips. */
function fitLineCamera(
  {start, end}: GeoLine,
  size: Size,
  {top, bottom}: MapInsets,
): MapCamera {
  const isSteep =
    Math.abs(Math.cos(degreesToRadians(computeBearingDeg(start, end)))) > 0.8;
  return fitCamera([start, end], size, {
    top: top + (top > 0 ? MAP_HEADER_HEIGHT + PIN_PADDING / 2 : PIN_PADDING),
    right: isSteep ? CHIP_COLUMN_WIDTH : PIN_PADDING,
    bottom: bottom + (isSteep ? PIN_PADDING : 2 * PIN_PADDING),
    left: PIN_PADDING,
  });
}

function listHeaderControls({width}: Size, top: number): Rect[] {
  return [0, width - HEADER_CONTROL_WIDTH].map(x => ({
    x,
    y: top,
    width: HEADER_CONTROL_WIDTH,
    height: MAP_HEADER_HEIGHT - EDGE_MARGIN,
  }));
}

/** A satellite map of `line` with its end labels and weather chips, which are thinned again after each gesture. */
export function WeatherMap({
  line,
  state,
  timeMs,
  utcOffset,
  insets,
  action,
  className,
  ...labels
}: WeatherMapProps): ReactNode {
  const [size = SIZE_BEFORE_LAYOUT, handleLayout] = useLayoutSize();
  const [actionSize = EMPTY_SIZE, handleActionLayout] = useLayoutSize();
  const {top = 0, bottom = 0} = insets ?? {};
  const {startLat, startLng, endLat, endLng} = convertToLineCoordinates(line);
  const fittedCamera = useMemo(
    () =>
      fitLineCamera(
        convertToGeoLine({startLat, startLng, endLat, endLng}),
        size,
        {top, bottom},
      ),
    [startLat, startLng, endLat, endLng, size, top, bottom],
  );
  const [movement, setMovement] = useState<{
    origin: MapCamera;
    camera: MapCamera;
  }>();

  const notice = createWeatherNotice(state, utcOffset);
  const hour =
    'weather' in state
      ? findHour(listWeatherHours(state.weather), timeMs)
      : undefined;
  const actionBottom = bottom + 2 * EDGE_MARGIN;
  const actionRect = {
    x: size.width - SCREEN_MARGIN - actionSize.width,
    y: size.height - actionBottom - actionSize.height,
    ...actionSize,
  };
  const callouts = positionWeatherCallouts(
    {
      line,
      ...labels,
      notice,
      samples: hour?.samples ?? [],
      isGreyed: state.status === 'stale',
    },
    {
      camera:
        movement?.origin === fittedCamera ? movement.camera : fittedCamera,
      size,
      bounds: {
        x: EDGE_MARGIN,
        y: top + EDGE_MARGIN,
        width: size.width - 2 * EDGE_MARGIN,
        height: size.height - top - bottom - 2 * EDGE_MARGIN,
      },
      controls: [actionRect, ...(insets ? listHeaderControls(size, top) : [])],
    },
  );

  return (
    <View onLayout={handleLayout} className={className}>
      <SatelliteMap
        viewport={fittedCamera}
        polylines={createLinePolylines(line)}
        markers={createWeatherMarkers(line, callouts)}
        onCameraChange={camera => setMovement({origin: fittedCamera, camera})}
        noticeTop={top + 2 * EDGE_MARGIN}
        attributionInset={bottom}
        className="flex-1"
      />
      <View
        onLayout={handleActionLayout}
        className="absolute"
        style={{right: SCREEN_MARGIN, bottom: actionBottom}}>
        {action}
      </View>
    </View>
  );
}
