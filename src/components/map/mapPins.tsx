import Home2 from 'iconsax-react-nativejs/dist/esm/Home2';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../base/AppText';
import {PigeonGlyph} from '../icons/glyphs';
import {Icon} from '../icons/Icon';

export function LoftPin({size = 34}: {size?: number}): ReactNode {
  return (
    <View
      className="items-center justify-center rounded-full border-[3px] border-onOverlay bg-loftMarker"
      style={{width: size, height: size}}>
      <Icon icon={Home2} variant="Bold" size={size / 2} color="onOverlay" />
    </View>
  );
}

/** The release point of a fixed line. */
export function ReleaseRing(): ReactNode {
  return (
    <View className="h-[18px] w-[18px] rounded-full border-[3px] border-onOverlay bg-overlay" />
  );
}

export function LineDot(): ReactNode {
  return (
    <View className="h-2.5 w-2.5 rounded-full border-2 border-onOverlay bg-overlay" />
  );
}

/** The release point while it can be dragged. */
export function ReleaseHandle({size = 44}: {size?: number}): ReactNode {
  return (
    <View
      className="items-center justify-center rounded-full border-[3px] border-onOverlay bg-overlay"
      style={{width: size, height: size}}>
      <Icon icon={PigeonGlyph} size={size * 0.55} color="primary" />
    </View>
  );
}

export function MapLabel({label}: {label: string}): ReactNode {
  return (
    <View className="h-7 max-w-36 justify-center rounded-small bg-onOverlay px-2.5">
      <AppText
        variant="badge"
        color="onPrimary"
        numberOfLines={1}
        allowFontScaling={false}>
        {label}
      </AppText>
    </View>
  );
}
