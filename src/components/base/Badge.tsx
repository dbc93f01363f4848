import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Icon, type IconComponent} from '../icons/Icon';
import {AppText, COMPACT_FONT_SCALE} from './AppText';
import {TONES, type Tone} from './tones';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconComponent;
  hasDot?: boolean;
}

export function Badge({label, tone, icon, hasDot}: BadgeProps): ReactNode {
  const {className, color} = TONES[tone];
  return (
    <View
      className={clsx(
        'min-h-[26px] flex-row items-center gap-1.5 rounded-full px-2.5',
        className,
      )}>
      {hasDot && <View className="h-[7px] w-[7px] rounded-full bg-onPrimary" />}
      {icon && <Icon icon={icon} variant="Bold" size={15} color={color} />}
      <AppText
        variant="badge"
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}
