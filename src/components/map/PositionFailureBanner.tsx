import GpsSlash from 'iconsax-react-nativejs/dist/esm/GpsSlash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PositionFailure} from '../../hooks/device/useCurrentPosition';
import {getPlatform} from '../../platform/appPlatform';
import {Banner} from '../feedback/Banner';

export function PositionFailureBanner({
  failure,
}: {
  failure: PositionFailure | undefined;
}): ReactNode {
  const {t} = useTranslation();
  if (!failure) {
    return null;
  }
  const {permissions} = getPlatform();
  const settingsLink = {
    label: t('common.settings'),
    onPress: () =>
      void (failure === 'servicesOff'
        ? permissions.openLocationSettings()
        : permissions.openSettings()),
  };
  return (
    <Banner
      icon={GpsSlash}
      message={t(`map.positionFailure.${failure}`)}
      link={failure === 'unavailable' ? undefined : settingsLink}
    />
  );
}
