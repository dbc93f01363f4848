import {clsx} from 'clsx';
import InfoCircle from 'iconsax-react-nativejs/dist/esm/InfoCircle';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/device/useAnnouncement';
import {useIsNarrowScreen} from '../../hooks/device/useIsNarrowScreen';
import {AppText} from '../base/AppText';
import {TONES, type Tone} from '../base/tones';
import {Touchable} from '../base/Touchable';
import {Icon, type IconComponent} from '../icons/Icon';

interface BannerProps {
  /** Nothing is rendered without a message. */
  message: string | undefined;
  tone?: Tone;
  icon?: IconComponent;
  link?: {label: string; onPress: () => void};
}

export function Banner({
  message,
  tone = 'warning',
  icon = InfoCircle,
  link,
}: BannerProps): ReactNode {
  const isNarrowScreen = useIsNarrowScreen();
  useAnnouncement(tone === 'danger' ? message : undefined);
  if (!message) {
    return null;
  }
  const {className, color} = TONES[tone];
  return (
    <View
      className={clsx(
        'flex-row items-center gap-3 rounded-medium px-3.5',
        className,
      )}>
      <Icon icon={icon} size={24} color={color} />
      <View
        className={clsx(
          'flex-1',
          isNarrowScreen
            ? 'items-start'
            : 'flex-row items-center justify-between gap-3',
        )}>
        <AppText
          role="alert"
          variant="bodyMedium"
          color={color}
          className="shrink py-3">
          {message}
        </AppText>
        {link && (
          <Touchable
            role="link"
            onPress={link.onPress}
            className={clsx(
              'min-h-11 min-w-11 justify-center',
              isNarrowScreen && '-mt-3',
            )}>
            <AppText variant="bodyStrong" color={color} className="underline">
              {link.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}
