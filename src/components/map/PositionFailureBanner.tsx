import GpsSlash from 'iconsax-react-nativejs/dist/esm/GpsSlash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {PositionFailure} from '../../hooks/device/useCurrentPosition';
import {Banner} from '../feedback/Banner';
import {createLocationSettingsLink} from './locationSettingsLink';

export function PositionFailureBanner({
  failure,
}: {
  failure: PositionFailure | undefined;
}): ReactNode {
  const {t} = useTranslation();
  if (!failure) {
    return null;
  }
  return (
    <Banner
      icon={GpsSlash}
      message={t(`map.positionFailure.${failure}`)}
      link={
        failure === 'unavailable'
          ? undefined
          : createLocationSettingsLink(failure)
      }
    />
  );
}
