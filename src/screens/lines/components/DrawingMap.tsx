import Gps from 'iconsax-react-nativejs/dist/esm/Gps';
import Home2 from 'iconsax-react-nativejs/dist/esm/Home2';
import Maximize4 from 'iconsax-react-nativejs/dist/esm/Maximize4';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../../components/buttons/IconButton';
import {createLinePolylines} from '../../../components/map/linePolylines';
import {MAP_HEADER_HEIGHT} from '../../../components/map/MapHeader';
import {MapMessage} from '../../../components/map/MapMessage';
import {MAP_PANEL_OVERLAP} from '../../../components/map/MapPanel';
import {SatelliteMap} from '../../../components/map/SatelliteMap';
import {useProfile} from '../../../hooks/account/useProfile';
import {useLayoutSize} from '../../../hooks/device/useLayoutSize';
import {useVisibleCamera} from '../../../hooks/map/useVisibleCamera';
import {fitCamera, getOverviewCamera} from '../../../utils/mapProjection';
import {getCompleteLine} from '../lineDraft';
import {useDrawingMarkers} from '../useDrawingMarkers';
import type {LineEditorState} from '../useLineEditor';

const INSTRUCTION_HEIGHT = 40;
const PIN_PADDING = 46;
const SIDE_PADDING = 88;
const CONTROLS_SIZE = {width: 60, height: 160};

export function DrawingMap({editor}: {editor: LineEditorState}): ReactNode {
  const {t} = useTranslation();
  const {points, framedPoints} = editor;
  const profile = useProfile();
  const [initialLoft] = useState(profile?.loft);
  const headerBottom = useSafeAreaInsets().top + MAP_HEADER_HEIGHT;
  const [size, handleLayout] = useLayoutSize();
  const line = getCompleteLine(points);
  const unsetEnd = points.start ? 'end' : 'start';

  // A resize refits the line only until a pin is moved, so a banner that appears during a drag does not move the map.
  const [framedSize, setFramedSize] = useState(size);
  const isFramed =
    points.start === framedPoints.start && points.end === framedPoints.end;
  if (line && isFramed && framedSize !== size) {
    setFramedSize(size);
  }

  const camera = useMemo(() => {
    const {start, end} = framedPoints;
    if (!start || !end || !framedSize) {
      return getOverviewCamera(start ?? end ?? initialLoft);
    }
    return fitCamera([start, end], framedSize, {
      top: headerBottom + INSTRUCTION_HEIGHT + PIN_PADDING,
      right: SIDE_PADDING,
      bottom: MAP_PANEL_OVERLAP + PIN_PADDING,
      left: SIDE_PADDING,
    });
  }, [framedPoints, framedSize, initialLoft, headerBottom]);
  const [visibleCamera, handleCameraChange] = useVisibleCamera(camera);
  const markers = useDrawingMarkers(
    editor,
    size && {
      camera: visibleCamera,
      size,
      insets: {
        top: headerBottom + INSTRUCTION_HEIGHT,
        bottom: MAP_PANEL_OVERLAP,
      },
      controlsSize: CONTROLS_SIZE,
    },
  );

  return (
    <View onLayout={handleLayout} className="min-h-[344px] flex-1">
      <SatelliteMap
        viewport={camera}
        polylines={line ? createLinePolylines(line) : []}
        markers={markers}
        onCameraChange={handleCameraChange}
        onPress={point => editor.dispatch({type: 'tap', point})}
        noticeTop={headerBottom + INSTRUCTION_HEIGHT}
        hasScrim
        attributionInset={MAP_PANEL_OVERLAP}
        className="flex-1"
      />
      <MapMessage
        text={t(`lines.instructions.${line ? 'adjust' : unsetEnd}`)}
        top={headerBottom}
      />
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
