import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../base/AppText';
import {Icon} from '../icons/Icon';

/** Marks a row whose change is still in the action queue. */
export function QueuedLabel({label}: {label?: string}): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={Clock} size={17} color="textWarning" />
      <AppText variant="label" color="textWarning" className="shrink">
        {label ?? t('offline.waitingToSend')}
      </AppText>
    </View>
  );
}
