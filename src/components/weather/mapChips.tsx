import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {ColorName} from '../../constants/colors';
import type {LineSample} from '../../services/api/generated';
import {
  formatTailwind,
  formatTemperature,
  isHeadwind,
} from '../../services/weatherFormat';
import {AppText} from '../base/AppText';
import {Icon, type IconComponent} from '../icons/Icon';
import {SkyIcon} from './SkyIcon';
import {WindArrow} from './weatherGlyphs';

export interface MapNotice {
  text: string;
  icon: IconComponent;
  iconColor: ColorName;
}

const CHIP_CLASS_NAME =
  'h-8 flex-row items-center justify-center gap-1 rounded-full border border-overlayBorder bg-overlayTranslucent px-2';

/** A chip's width is computed before it renders, so its text does not follow the system text size. */
function ChipText({text, color}: {text: string; color: ColorName}): ReactNode {
  return (
    <AppText
      variant="label"
      color={color}
      numberOfLines={1}
      allowFontScaling={false}>
      {text}
    </AppText>
  );
}

export function SampleChip({
  sample,
  isGreyed,
}: {
  sample: LineSample;
  isGreyed: boolean;
}): ReactNode {
  const signColor = isHeadwind(sample.tailwindMps)
    ? 'textWarning'
    : 'textPositive';
  const windColor = isGreyed ? 'iconInactive' : signColor;
  return (
    <View className={CHIP_CLASS_NAME}>
      <SkyIcon symbol={sample.symbol} size={18} isGreyed={isGreyed} />
      <ChipText
        text={formatTemperature(sample.tempC)}
        color={isGreyed ? 'iconInactive' : 'onOverlay'}
      />
      <WindArrow windFromDeg={sample.windFromDeg} color={windColor} />
      <ChipText text={formatTailwind(sample.tailwindMps)} color={windColor} />
    </View>
  );
}

export function NoticeChip({text, icon, iconColor}: MapNotice): ReactNode {
  return (
    <View className={CHIP_CLASS_NAME}>
      <Icon icon={icon} size={18} color={iconColor} />
      <ChipText text={text} color="onOverlay" />
    </View>
  );
}
