import GpsSlash from 'iconsax-react-nativejs/dist/esm/GpsSlash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getPlatform} from '../../platform/appPlatform';
import {showErrorToast} from '../../services/toast';
import type {PermissionFailure} from '../../store/venueNavigation/navigationPermissions';
import {Banner} from '../feedback/Banner';

function openSettings(failure: PermissionFailure): Promise<void> {
  const {permissions} = getPlatform();
  return failure === 'servicesOff'
    ? permissions.openLocationSettings()
    : permissions.openSettings();
}

export function LocationNeededBanner({
  failure,
}: {
  failure: PermissionFailure;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <Banner
      icon={GpsSlash}
      tone="danger"
      message={t(`navigation.locationNeeded.${failure}`)}
      link={{
        label: t('common.settings'),
        onPress: () => void openSettings(failure).catch(showErrorToast),
      }}
    />
  );
}
