import {StackActions, useNavigation} from '@react-navigation/native';
import Wind from 'iconsax-react-nativejs/dist/esm/Wind';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {Button} from '../../../components/buttons/Button';
import {IconButton} from '../../../components/buttons/IconButton';
import {Banner} from '../../../components/feedback/Banner';
import {createStrokeGlyph} from '../../../components/icons/glyphs';
import {StatusBars} from '../../../components/layout/Screen';
import {ScreenFooter} from '../../../components/layout/ScreenFooter';
import {MapHeader} from '../../../components/map/MapHeader';
import {MapPanel} from '../../../components/map/MapPanel';
import {PositionFailureBanner} from '../../../components/map/PositionFailureBanner';
import {useDiscardGuard} from '../../../hooks/forms/useDiscardGuard';
import type {MyLine} from '../../../hooks/lines/useSavedLines';
import {computeDistanceM} from '../../../utils/greatCircle';
import {convertToLineCoordinates} from '../../../utils/lineGeometry';
import {getCompleteLine} from '../lineDraft';
import {useLineEditor} from '../useLineEditor';
import {DrawingMap} from './DrawingMap';
import {LineEndsCard} from './LineEndsCard';
import {LineMeasurements} from './LineMeasurements';
import {LineNameSheet} from './LineNameSheet';

const MIN_DISTANCE_M = 1000;
const WARNING_DISTANCE_M = 2_000_000;
const UndoGlyph = createStrokeGlyph(
  'M8.5 4.5 4.5 8.5l4 4M4.5 8.5H14a5.25 5.25 0 0 1 0 10.5H8',
);

interface LineEditorProps {
  initialLine: Partial<MyLine>;
  failedActionId?: string;
}

export function LineEditor({
  initialLine,
  failedActionId,
}: LineEditorProps): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [id] = useState(() => initialLine.id ?? createUuid());
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  const editor = useLineEditor(initialLine);
  const line = getCompleteLine(editor.points);
  const distanceM = line ? computeDistanceM(line.start, line.end) : 0;
  const isUsable = distanceM >= MIN_DISTANCE_M;
  const closeEditor = useDiscardGuard(editor.hasChanges && line !== undefined);

  function showSavedLine(): void {
    // Returns to the line's detail screen, which replaces the editor when it is not open.
    closeEditor(() =>
      navigation.dispatch(StackActions.popTo('LineDetail', {lineId: id})),
    );
  }

  function openWeather(): void {
    if (line) {
      navigation.navigate('LineWeather', convertToLineCoordinates(line));
    }
  }

  return (
    <View className="flex-1 bg-surfaceSheet">
      <DrawingMap editor={editor} />
      <MapHeader
        title={t('lines.drawTitle')}
        action={
          <IconButton
            icon={UndoGlyph}
            label={t('common.undo')}
            variant="overlay"
            isDisabled={!editor.hasChanges}
            onPress={() => editor.dispatch({type: 'undo'})}
          />
        }
      />
      <MapPanel>
        <ScrollView contentContainerClassName="px-4 pb-1 pt-5">
          <StatusBars />
          <View className="gap-2">
            <LineMeasurements line={line} />
            {line && !isUsable && (
              <Banner tone="danger" message={t('errors.lineTooShort')} />
            )}
            {distanceM > WARNING_DISTANCE_M && (
              <Banner message={t('lines.longLineWarning')} />
            )}
            <PositionFailureBanner failure={editor.positionFailure} />
            <LineEndsCard
              points={editor.points}
              onPick={lineEnd => void editor.pickEnd(lineEnd)}
            />
          </View>
        </ScrollView>
        <ScreenFooter hasDivider={false}>
          <View className="flex-row gap-2">
            <Button
              label={t('weather.open')}
              icon={Wind}
              variant="outline"
              isDisabled={!isUsable}
              onPress={openWeather}
              className="flex-1"
            />
            <Button
              label={t('lines.save')}
              isDisabled={!isUsable}
              onPress={() => setIsNameSheetOpen(true)}
              className="flex-1"
            />
          </View>
        </ScreenFooter>
      </MapPanel>
      {line && (
        <LineNameSheet
          isOpen={isNameSheetOpen}
          onOpenChange={setIsNameSheetOpen}
          line={{id, name: initialLine.name ?? '', ...line}}
          failedActionId={failedActionId}
          onSaved={showSavedLine}
        />
      )}
    </View>
  );
}
