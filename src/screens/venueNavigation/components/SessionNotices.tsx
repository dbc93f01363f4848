import BatteryCharging from 'iconsax-react-nativejs/dist/esm/BatteryCharging';
import Map1 from 'iconsax-react-nativejs/dist/esm/Map1';
import PauseCircle from 'iconsax-react-nativejs/dist/esm/PauseCircle';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {Banner} from '../../../components/feedback/Banner';
import {OfflineGlyph} from '../../../components/icons/glyphs';
import {createLocationSettingsLink} from '../../../components/map/locationSettingsLink';
import {LocationNeededBanner} from '../../../components/venueNavigation/LocationNeededBanner';
import {getStatus} from '../../../store/venueNavigation/navigationRules';
import type {NavigationSession} from '../../../store/venueNavigation/navigationSession';
import {openVenueInMapApp} from '../mapApp';

export function SessionNotices({
  session,
}: {
  session: NavigationSession;
}): ReactNode {
  const {t} = useTranslation();
  const {locationFailure, guidance, isOnline, isBackgroundAllowed} = session;
  return (
    <>
      {locationFailure && locationFailure !== 'unavailable' && (
        <LocationNeededBanner failure={locationFailure} />
      )}
      {getStatus(session) === 'routeUnavailable' && (
        <Button
          label={t('navigation.openMapApp')}
          icon={Map1}
          size="medium"
          onPress={() => void openVenueInMapApp(session.venue)}
        />
      )}
      {guidance && !isOnline && (
        <Banner
          icon={OfflineGlyph}
          tone="neutral"
          message={t('navigation.offline')}
        />
      )}
      {!isBackgroundAllowed && (
        <Banner
          icon={PauseCircle}
          tone="accent"
          message={t('navigation.foregroundOnly')}
          link={createLocationSettingsLink('permissionDenied')}
        />
      )}
      <Banner icon={BatteryCharging} message={t('navigation.batteryWarning')} />
    </>
  );
}
