import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, COMPACT_FONT_SCALE} from '../../../components/base/AppText';
import {Button} from '../../../components/buttons/Button';
import {IconButton} from '../../../components/buttons/IconButton';
import {
  ChevronLeftGlyph,
  ChevronRightGlyph,
} from '../../../components/icons/glyphs';
import {createLinePolylines} from '../../../components/map/linePolylines';
import {LoftPin, ReleaseRing} from '../../../components/map/mapPins';
import {
  SatelliteMap,
  type MapViewport,
} from '../../../components/map/SatelliteMap';
import {RaceCard} from '../../../components/races/RaceCard';
import {PALETTES} from '../../../constants/colors';
import {useContentBottomPadding} from '../../../hooks/device/useBottomInsets';
import type {MapMarker, MapPolyline} from '../../../platform/views';
import type {Race} from '../../../services/api/generated';
import {getRaceLine, type GeoPoint} from '../../../utils/greatCircle';

const MAP_PADDING = {top: 36, right: 36, bottom: 60, left: 36};

interface RaceMapProps {
  races: Race[];
  /** Undefined when every race is loaded. */
  onLoadMore: (() => void) | undefined;
}

function createUnselectedPolyline(
  race: Race,
  onPress: () => void,
): MapPolyline {
  const {start, end} = getRaceLine(race);
  return {
    id: race.id,
    points: [start, end],
    color: PALETTES.dark.onOverlaySecondary,
    width: 2.5,
    onPress,
  };
}

function createMarkers(
  race: Race,
  isSelected: boolean,
  onPress: () => void,
): MapMarker[] {
  const {start, end} = getRaceLine(race);
  if (isSelected) {
    return [
      {
        id: `${race.id}-selected-release`,
        point: start,
        content: <ReleaseRing />,
      },
      {id: `${race.id}-selected-loft`, point: end, content: <LoftPin />},
    ];
  }
  const releaseDot = (
    <View className="h-3 w-3 rounded-full border-2 border-onOverlay bg-overlay" />
  );
  const loftDot = (
    <View className="h-3.5 w-3.5 rounded-full border-2 border-onOverlay bg-loftMarker" />
  );
  return [
    {id: `${race.id}-release`, point: start, content: releaseDot, onPress},
    {
      id: `${race.id}-loft`,
      point: end,
      content: loftDot,
      accessibilityLabel: race.name,
      onPress,
    },
  ];
}

/** The viewport changes only with the lines, so a refetched arrival count does not undo the user's zoom. */
function useLinesViewport(races: Race[]): MapViewport {
  const serializedPoints = JSON.stringify(
    races.map(getRaceLine).flatMap(({start, end}) => [start, end]),
  );
  return useMemo(
    () => ({
      fitPoints: JSON.parse(serializedPoints) as GeoPoint[],
      padding: MAP_PADDING,
    }),
    [serializedPoints],
  );
}

/** Draws every race's line on one map, above the card of the selected race. */
export function RaceMap({races, onLoadMore}: RaceMapProps): ReactNode {
  const {t} = useTranslation();
  const paddingBottom = useContentBottomPadding();
  const [selectedId, setSelectedId] = useState<string>();
  const viewport = useLinesViewport(races);
  const selectedRace = races.find(race => race.id === selectedId) ?? races[0];
  if (!selectedRace) {
    return null;
  }
  const selectedIndex = races.indexOf(selectedRace);
  const otherRaces = races.filter(race => race !== selectedRace);
  const moveSelection = (step: number): void =>
    setSelectedId(races.at((selectedIndex + step) % races.length)?.id);

  return (
    <View className="flex-1 gap-2.5 px-4" style={{paddingBottom}}>
      <View className="flex-1">
        <SatelliteMap
          viewport={viewport}
          noticeTop={12}
          className="flex-1 rounded-large"
          polylines={[
            ...otherRaces.map(race =>
              createUnselectedPolyline(race, () => setSelectedId(race.id)),
            ),
            ...createLinePolylines(getRaceLine(selectedRace)),
          ]}
          markers={[...otherRaces, selectedRace].flatMap(race =>
            createMarkers(race, race === selectedRace, () =>
              setSelectedId(race.id),
            ),
          )}
        />
        {onLoadMore && (
          <Button
            label={t('common.loadMore')}
            variant="overlay"
            size="small"
            className="absolute left-2 top-2"
            onPress={onLoadMore}
          />
        )}
        {otherRaces.length > 0 && (
          <View className="absolute bottom-2 right-2 flex-row items-center gap-2.5 rounded-full bg-overlayTranslucent">
            <IconButton
              icon={ChevronLeftGlyph}
              label={t('raceList.previousRace')}
              variant="overlay"
              onPress={() => moveSelection(-1)}
            />
            <AppText
              variant="labelStrong"
              color="onOverlay"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {selectedIndex + 1} / {races.length}
            </AppText>
            <IconButton
              icon={ChevronRightGlyph}
              label={t('raceList.nextRace')}
              variant="overlay"
              onPress={() => moveSelection(1)}
            />
          </View>
        )}
      </View>
      <RaceCard race={selectedRace} />
    </View>
  );
}
