import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import Home2 from 'iconsax-react-nativejs/dist/esm/Home2';
import Maximize4 from 'iconsax-react-nativejs/dist/esm/Maximize4';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../../components/base/AppText';
import {IconButton} from '../../../components/buttons/IconButton';
import {createLinePolylines} from '../../../components/map/linePolylines';
import {MAP_HEADER_HEIGHT} from '../../../components/map/MapHeader';
import {MAP_PANEL_OVERLAP} from '../../../components/map/MapPanel';
import {LoftPin, ReleaseHandle} from '../../../components/map/mapPins';
import {SatelliteMap} from '../../../components/map/SatelliteMap';
import {useProfile} from '../../../hooks/account/useProfile';
import {useLayoutSize} from '../../../hooks/device/useLayoutSize';
import {useLineLabels} from '../../../hooks/lines/useLineLabels';
import type {MapMarker} from '../../../platform/views';
import {computeBearingDeg} from '../../../utils/greatCircle';
import {fitCamera, getOverviewCamera} from '../../../utils/mapProjection';
import {getCompleteLine} from '../lineDraft';
import type {LineEditorState} from '../useLineEditor';
import {BEARING_DIAL_ANCHOR, BearingDial} from './BearingDial';

const INSTRUCTION_HEIGHT = 36;
const PIN_PADDING = 48;
const SIDE_PADDING = 88;

function useDrawingMarkers({
  points: {start, end},
  dispatch,
}: LineEditorState): MapMarker[] {
  const {startLabel, endLabel} = useLineLabels(end);
  const markers: MapMarker[] = [];
  if (start && end) {
    const bearingDeg = Math.round(computeBearingDeg(start, end));
    markers.push({
      id: `bearing:${bearingDeg}`,
      point: start,
      anchor: BEARING_DIAL_ANCHOR,
      content: <BearingDial bearingDeg={bearingDeg} />,
    });
  }
  if (start) {
    markers.push({
      id: 'start',
      point: start,
      content: <ReleaseHandle />,
      accessibilityLabel: startLabel,
      onDrag: point => dispatch({type: 'drag', lineEnd: 'start', point}),
    });
  }
  if (end) {
    markers.push({
      id: 'end',
      point: end,
      content: <LoftPin size={44} />,
      accessibilityLabel: endLabel,
      onDrag: point => dispatch({type: 'drag', lineEnd: 'end', point}),
    });
  }
  return markers;
}

export function DrawingMap({editor}: {editor: LineEditorState}): ReactNode {
  const {t} = useTranslation();
  const {points, framedPoints} = editor;
  const profile = useProfile();
  const [initialLoft] = useState(profile?.loft);
  const headerBottom = useSafeAreaInsets().top + MAP_HEADER_HEIGHT;
  // Only the first layout counts: a banner that resizes the map must not move the camera during a drag.
  const [size, handleLayout] = useLayoutSize();
  const markers = useDrawingMarkers(editor);
  const line = getCompleteLine(points);
  const unsetEnd = points.start ? 'end' : 'start';

  const camera = useMemo(() => {
    const {start, end} = framedPoints;
    if (!start || !end || !size) {
      return getOverviewCamera(start ?? end ?? initialLoft);
    }
    return fitCamera([start, end], size, {
      top: headerBottom + INSTRUCTION_HEIGHT + PIN_PADDING,
      right: SIDE_PADDING,
      bottom: MAP_PANEL_OVERLAP + PIN_PADDING,
      left: SIDE_PADDING,
    });
  }, [framedPoints, size, initialLoft, headerBottom]);

  return (
    <View
      onLayout={size ? undefined : handleLayout}
      className="min-h-[300px] flex-1">
      <SatelliteMap
        viewport={camera}
        polylines={line ? createLinePolylines(line) : []}
        markers={markers}
        onPress={point => editor.dispatch({type: 'tap', point})}
        noticeTop={headerBottom + INSTRUCTION_HEIGHT}
        attributionInset={MAP_PANEL_OVERLAP}
        className="flex-1"
      />
      <View
        className="pointer-events-none absolute inset-x-4 items-center"
        style={{top: headerBottom}}>
        <View className="rounded-medium border border-overlayBorder bg-overlayTranslucent px-3 py-1.5">
          <AppText
            aria-live="polite"
            variant="labelSmall"
            color="onOverlay"
            maxFontSizeMultiplier={1.3}
            className="text-center">
            {t(`lines.instructions.${line ? 'adjust' : unsetEnd}`)}
          </AppText>
        </View>
      </View>
      <View className="absolute bottom-11 right-4 gap-2">
        {line && (
          <IconButton
            icon={Maximize4}
            label={t('lines.fitLine')}
            variant="overlay"
            onPress={editor.frameLine}
          />
        )}
        {profile && (
          <IconButton
            icon={Home2}
            label={t('lines.endAtMyLoft')}
            variant="overlay"
            onPress={() => void editor.endAtLoft()}
          />
        )}
        <IconButton
          icon={Gps}
          label={t('lines.releaseAtMyPosition')}
          variant="overlay"
          isLoading={editor.isLocating}
          onPress={() => void editor.startAtPosition()}
        />
      </View>
    </View>
  );
}
