import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {MapLabel} from '../../../components/map/mapPins';
import {HeadingGlyph} from '../../../components/venueNavigation/navigationGlyphs';
import {PALETTES} from '../../../constants/colors';

const COLORS = PALETTES.light;

export function VehiclePin({hasHeading}: {hasHeading: boolean}): ReactNode {
  return (
    <View className="h-[76px] w-[76px] items-center justify-center rounded-full bg-overlayBorder">
      <View className="h-[46px] w-[46px] items-center justify-center rounded-full bg-onOverlay">
        {hasHeading ? (
          <HeadingGlyph size={32} color={COLORS.textAccent} />
        ) : (
          <View className="h-6 w-6 rounded-full bg-loftMarker" />
        )}
      </View>
    </View>
  );
}

/** Points up. Its outline is open at the base, where it joins the arrow's line. */
export function ArrowHead(): ReactNode {
  return (
    <Svg width={32} height={32} viewBox="0 0 32 32">
      <Path
        d="M11.25 24v-4H4L16 2l12 18h-7.25v4"
        fill={COLORS.primary}
        stroke={COLORS.onPrimary}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function RoadLabel({name}: {name: string}): ReactNode {
  return (
    <View className="px-5 pb-1">
      <MapLabel label={name} />
    </View>
  );
}
