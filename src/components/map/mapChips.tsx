import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {ColorName} from '../../constants/colors';
import {AppText} from '../base/AppText';
import {Icon, type IconComponent} from '../icons/Icon';

export interface MapNotice {
  text: string;
  icon?: IconComponent;
  iconColor?: ColorName;
}

export function MapChip({children}: {children: ReactNode}): ReactNode {
  return (
    <View className="h-8 flex-row items-center justify-center gap-1 rounded-full border border-overlayBorder bg-overlayTranslucent px-2">
      {children}
    </View>
  );
}

/** A chip's width is computed before it renders, so its text does not follow the system text size. */
export function MapChipText({
  text,
  color = 'onOverlay',
}: {
  text: string;
  color?: ColorName;
}): ReactNode {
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

export function NoticeChip({text, icon, iconColor}: MapNotice): ReactNode {
  return (
    <MapChip>
      {icon && <Icon icon={icon} size={18} color={iconColor} />}
      <MapChipText text={text} />
    </MapChip>
  );
}
