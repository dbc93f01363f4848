import {useMemo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {createLinePolylines} from '../../../components/map/linePolylines';
import {LoftPin, ReleaseRing} from '../../../components/map/mapPins';
import {SatelliteMap} from '../../../components/map/SatelliteMap';
import {useTheme} from '../../../hooks/theme/useTheme';
import {getPlatform} from '../../../platform/appPlatform';
import type {Race} from '../../../services/api/generated';
import {getRaceLine} from '../../../utils/greatCircle';

/** Keeps the line in the upper right corner, clear of the card's text and button. */
const LINE_PADDING = {top: 30, right: 30, bottom: 68, left: 152};

const styles = StyleSheet.create({
  leftGradient: {position: 'absolute', top: 0, bottom: 0, left: 0, width: 136},
  bottomGradient: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    height: 52,
  },
});

/** Shows the race line in the upper right of its parent, and fades into the card at the left and the bottom. */
export function FeaturedRaceMap({race}: {race: Race}): ReactNode {
  const {Gradient} = getPlatform();
  const {colors} = useTheme();
  const {releaseLat, releaseLng, endLat, endLng} = race;
  const line = useMemo(
    () => getRaceLine({releaseLat, releaseLng, endLat, endLng}),
    [releaseLat, releaseLng, endLat, endLng],
  );
  const viewport = useMemo(
    () => ({fitPoints: [line.start, line.end], padding: LINE_PADDING}),
    [line],
  );
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute right-0 top-0 h-[190px] w-[230px]">
      <SatelliteMap
        viewport={viewport}
        isInteractive={false}
        attributionInset={40}
        attributionLeftInset={90}
        polylines={createLinePolylines(line)}
        markers={[
          {id: 'release', point: line.start, content: <ReleaseRing />},
          {id: 'loft', point: line.end, content: <LoftPin size={26} />},
        ]}
        className="flex-1"
      />
      <Gradient
        colors={[colors.overlay, colors.mapScrim, colors.mapScrimClear]}
        direction="right"
        style={styles.leftGradient}
      />
      <Gradient
        colors={[colors.mapScrimClear, colors.overlay]}
        direction="down"
        style={styles.bottomGradient}
      />
    </View>
  );
}
