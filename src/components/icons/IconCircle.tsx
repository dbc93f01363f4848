import {clsx} from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {TONES, type Tone} from '../base/tones';
import {Icon, type IconComponent} from './Icon';

interface IconCircleProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'accent',
  size = 38,
}: IconCircleProps): ReactNode {
  const {className, color} = TONES[tone];
  return (
    <View
      className={clsx('items-center justify-center rounded-full', className)}
      style={{width: size, height: size}}>
      <Icon
        icon={icon}
        variant="Bold"
        size={Math.round(size * 0.53)}
        color={color}
      />
    </View>
  );
}
