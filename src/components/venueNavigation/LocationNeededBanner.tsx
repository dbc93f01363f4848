import GpsSlash from 'iconsax-react-nativejs/dist/esm/GpsSlash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PermissionFailure} from '../../store/venueNavigation/navigationPermissions';
import {Banner} from '../feedback/Banner';
import {createLocationSettingsLink} from '../map/locationSettingsLink';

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
      link={createLocationSettingsLink(failure)}
    />
  );
}
