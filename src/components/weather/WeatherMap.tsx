import {useMemo, type ReactNode} from 'react';
import {View} from 'react-native';
import {useLayoutSize} from '../../hooks/device/useLayoutSize';
import {useVisibleCamera} from '../../hooks/map/useVisibleCamera';
import type {WeatherState} from '../../hooks/weather/useWeatherState';
import {findHour, listWeatherHours} from '../../services/weatherHours';
import type {GeoLine} from '../../utils/greatCircle';
import {
  convertToGeoLine,
  convertToLineCoordinates,
} from '../../utils/lineGeometry';
import {MAP_SIZE_BEFORE_LAYOUT} from '../../utils/mapProjection';
import {ThemeScope} from '../base/ThemeScope';
import type {MapInsets} from '../map/lineCallouts';
import {createLinePolylines} from '../map/linePolylines';
import {NoticeChip} from '../map/mapChips';
import {SatelliteMap} from '../map/SatelliteMap';
import {fitLineCamera} from './lineCamera';
import {createWeatherMarkers, positionWeatherCallouts} from './weatherMarkers';
import {createWeatherNotice} from './weatherNotice';

const CAPTION_HEIGHT = 34;
const EMPTY_SIZE = {width: 0, height: 0};

export interface WeatherMapProps {
  line: GeoLine;
  startLabel: string;
  endLabel: string;
  state: WeatherState;
  /** Selects the hour that the chips show. */
  timeMs: number;
  utcOffset?: string;
  /** Given for a full-bleed map. */
  insets?: MapInsets;
  /** Where the forecast's age and the notice about failed tiles appear. */
  noticeTop: number;
  /** Shown in the bottom-right corner. */
  action?: ReactNode;
  className: string;
}

/** A satellite map of `line` with its end labels and weather chips, which are thinned again after each gesture. */
export function WeatherMap({
  line,
  state,
  timeMs,
  utcOffset,
  insets,
  noticeTop,
  action,
  className,
  ...labels
}: WeatherMapProps): ReactNode {
  const [size = MAP_SIZE_BEFORE_LAYOUT, handleLayout] = useLayoutSize();
  const [controlsSize = EMPTY_SIZE, handleControlsLayout] = useLayoutSize();
  const {top = noticeTop + CAPTION_HEIGHT, bottom = 0} = insets ?? {};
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
  const [camera, handleCameraChange] = useVisibleCamera(fittedCamera);

  const notice = createWeatherNotice(state, utcOffset);
  const hour =
    'weather' in state
      ? findHour(listWeatherHours(state.weather), timeMs)
      : undefined;
  // Beside the line, a notice would take the room that the chips need.
  const caption = hour && notice;
  const callouts = positionWeatherCallouts(
    {
      line,
      ...labels,
      notice: hour ? undefined : notice,
      samples: hour?.samples ?? [],
      isGreyed: state.status === 'stale',
    },
    {camera, size, insets: {top, bottom}, controlsSize},
  );

  return (
    <View onLayout={handleLayout} className={className}>
      <SatelliteMap
        viewport={fittedCamera}
        polylines={createLinePolylines(line)}
        markers={createWeatherMarkers(line, callouts)}
        onCameraChange={handleCameraChange}
        noticeTop={caption ? noticeTop + CAPTION_HEIGHT : noticeTop}
        hasScrim={insets !== undefined}
        attributionInset={bottom}
        className="flex-1"
      />
      {caption && (
        <View
          className="pointer-events-none absolute self-center"
          style={{top: noticeTop}}>
          <ThemeScope colorScheme="dark">
            <NoticeChip {...caption} />
          </ThemeScope>
        </View>
      )}
      <View
        onLayout={handleControlsLayout}
        className="absolute right-0 pb-2.5 pr-4"
        style={{bottom}}>
        {action}
      </View>
    </View>
  );
}
